import { createHash } from "node:crypto";
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { ROOT } from "./shell.js";

const filesIn = (path) =>
    statSync(path).isDirectory()
        ? readdirSync(path).flatMap((name) => filesIn(join(path, name)))
        : [path];

/** Does `work` unless the stamp file says it was done for these inputs' present contents. */
export const whenStale = ({ stamp, inputs }, work) => {
    const hash = createHash("sha1");
    for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input))).sort()) {
        hash.update(file).update(readFileSync(file));
    }
    const digest = hash.digest("hex");
    const path = join(ROOT, stamp);
    if (existsSync(path) && readFileSync(path, "utf8") === digest) return;
    work();
    writeFileSync(path, digest);
};
