import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { ROOT } from "./shell.js";

const filesIn = (path, leftOut) => {
    if (leftOut.includes(path)) return [];
    return statSync(path).isDirectory()
        ? readdirSync(path).flatMap((name) => filesIn(join(path, name), leftOut))
        : [path];
};

/**
 * Does `work` unless the stamp file says it was done for these inputs' present contents. `outputs`
 * are the paths among the inputs that the work itself writes.
 */
export const whenStale = ({ stamp, inputs, outputs = [] }, work) => {
    const hash = createHash("sha1");
    const leftOut = outputs.map((output) => join(ROOT, output));
    for (const file of inputs
        .flatMap((input) => filesIn(join(ROOT, input), leftOut))
        .sort()) {
        hash.update(file).update(readFileSync(file));
    }
    const digest = hash.digest("hex");
    const path = join(ROOT, stamp);
    if (existsSync(path) && readFileSync(path, "utf8") === digest) return;
    work();
    writeFileSync(path, digest);
};
