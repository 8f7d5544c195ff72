import { toByteArray } from "base64-js";
import { topology, wasmFiles, weights } from "model-files";

/** What `loadFigureFinder` needs, from the text that build.js put into the bundle. */
export const readBundledFiles = () => ({
    topology: JSON.parse(topology),
    weights: toByteArray(weights),
    wasmFiles: Object.fromEntries(
        Object.entries(wasmFiles).map(([name, text]) => [name, toByteArray(text)])
    )
});
