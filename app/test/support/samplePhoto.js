import { readFileSync } from "node:fs";
import { join } from "node:path";

/**
 * A JPEG of a standing person: the "body" sample that @vladmandic/human ships under the MIT
 * licence. `root` is the project's folder.
 */
export const readSamplePhoto = (root) => {
    const source = readFileSync(
        join(root, "node_modules/@vladmandic/human/src/sample.ts"),
        "utf8"
    );
    return Buffer.from(source.match(/const body = `([^`]+)`/)[1], "base64");
};
