import { transformSync } from "esbuild";

/** Changes only modules and JSX. Babel also rewrites classes and `async`, which then run slowly. */
export default {
    process: (source, sourcefile) =>
        transformSync(source, {
            sourcefile,
            loader: "jsx",
            jsx: "automatic",
            format: "cjs",
            sourcemap: true
        })
};
