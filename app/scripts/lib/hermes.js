import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";

const require = createRequire(import.meta.url);

const HERMES = join(
    dirname(require.resolve("hermes-engine-cli/package.json")),
    { darwin: "osx-bin", linux: "linux64-bin", win32: "win64-bin" }[process.platform],
    "hermes"
);

// This VM is older than the app's, and lacks this syntax and these functions.
const LOWERED = [
    "classes",
    "async-to-generator",
    "block-scoping",
    "named-capturing-groups-regex",
    "unicode-regex"
];
const MISSING = `
    import { toByteArray } from "base64-js";
    globalThis.atob = (text) => Array.from(toByteArray(text), (c) => String.fromCharCode(c)).join("");
    Object.hasOwn = (object, key) => Object.prototype.hasOwnProperty.call(object, key);
    Object.defineProperty(Array.prototype, "findLastIndex", { value(test) { return this.map(test).lastIndexOf(true); } });
    Object.defineProperty(Array.prototype, "at", { value(index) { return this.slice(index)[0]; } });`;

/**
 * Bundles the module at `url` as for a phone, runs it on Hermes and returns what it prints.
 * The `platform` "browser" is for packages that leave out their Node parts only there.
 */
export const runOnHermes = (url, platform = "neutral") => {
    const { outputFiles } = buildSync({
        stdin: {
            contents: `${MISSING} require(${JSON.stringify(fileURLToPath(url))});`,
            resolveDir: fileURLToPath(new URL(".", import.meta.url))
        },
        bundle: true,
        write: false,
        conditions: ["react-native"],
        platform,
        mainFields: ["react-native", platform, "main"],
        format: "iife",
        target: "es2019",
        supported: { "async-generator": false, "for-await": false },
        alias: { "@": fileURLToPath(new URL("../../src", import.meta.url)) }
    });
    const { code } = transformSync(outputFiles[0].text, {
        configFile: false,
        compact: true,
        plugins: LOWERED.map((name) => require.resolve(`@babel/plugin-transform-${name}`))
    });
    const folder = mkdtempSync(join(tmpdir(), "hermes-"));
    try {
        writeFileSync(join(folder, "work.js"), code);
        return execFileSync(HERMES, ["-O", "-w", join(folder, "work.js")]).toString();
    } finally {
        rmSync(folder, { recursive: true });
    }
};
