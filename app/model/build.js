// Bundles the model with its weights, for the browser and for the iPhone. metro.config.cjs runs it.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";

import { build } from "esbuild";

import { readModelFiles } from "./files.js";

const pathOf = (name) => fileURLToPath(new URL(name, import.meta.url));

const { topology, weights, wasmFiles } = readModelFiles();
const inlined = JSON.stringify({
    topology: JSON.stringify(topology),
    weights: weights.toString("base64"),
    wasmFiles: Object.fromEntries(
        Object.entries(wasmFiles).map(([name, bytes]) => [name, bytes.toString("base64")])
    )
});

const modelFiles = {
    name: "model-files",
    setup: ({ onResolve, onLoad }) => {
        onResolve({ filter: /^model-files$/ }, ({ path }) => ({ path, namespace: path }));
        onLoad({ filter: /./, namespace: "model-files" }, () => ({
            contents: inlined,
            loader: "json"
        }));
    }
};

const bundle = async (entry) => {
    const { outputFiles } = await build({
        entryPoints: [pathOf(entry)],
        bundle: true,
        minify: true,
        write: false,
        target: "safari15",
        plugins: [modelFiles]
    });
    return outputFiles[0].text;
};

/** Writes whole or not at all, since another build may be reading the file. */
const publish = (name, text) => {
    const path = pathOf(name);
    if (existsSync(path) && readFileSync(path, "utf8") === text) return;
    const part = pathOf(`dist/${process.pid}.part`);
    mkdirSync(dirname(part), { recursive: true });
    writeFileSync(part, text);
    renameSync(part, path);
};

const [worker, page] = await Promise.all([bundle("worker.js"), bundle("page.js")]);
publish("../public/model-worker.js", worker);
publish(
    "dist/model.html",
    `<!doctype html><meta charset="utf-8"><script>${page}</script>`
);
