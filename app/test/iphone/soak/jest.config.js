import { fileURLToPath } from "node:url";

import config from "../../../jest.config.js";

export default {
    ...config,
    rootDir: fileURLToPath(new URL("../../..", import.meta.url)),
    testMatch: ["<rootDir>/test/iphone/soak.test.js"],
    // Looking up a global through Jest's sandbox is slow, and these are in every inner loop.
    sandboxInjectedGlobals: [
        "Array",
        "Float32Array",
        "Int32Array",
        "Math",
        "Object",
        "Promise",
        "Uint16Array",
        "Uint8Array"
    ]
};
