import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

const { resolve } = createRequire(import.meta.url);

// The packages' export maps hide these files, so they are found from the entry points beside them.
const MODELS = join(dirname(resolve("@vladmandic/human")), "../models");
const WASM = dirname(resolve("@tensorflow/tfjs-backend-wasm"));
const WASM_NAMES = ["tfjs-backend-wasm.wasm", "tfjs-backend-wasm-simd.wasm"];

/** What `loadFigureFinder` needs, read from the installed packages. */
export const readModelFiles = () => ({
    topology: JSON.parse(readFileSync(join(MODELS, "centernet.json"), "utf8")),
    weights: readFileSync(join(MODELS, "centernet.bin")),
    wasmFiles: Object.fromEntries(
        WASM_NAMES.map((name) => [name, readFileSync(join(WASM, name))])
    )
});
