import { fileURLToPath } from "node:url";

import preset from "jest-expo/jest-preset.js";

import config from "../../../jest.config.js";

export default {
    ...config,
    rootDir: fileURLToPath(new URL("../../..", import.meta.url)),
    testMatch: ["<rootDir>/test/iphone/soak.test.js"],
    transform: {
        "/(app/(src|test)|node_modules/(mediabunny|p-limit|p-timeout))/.*\\.m?js$":
            "<rootDir>/test/iphone/soak/transform.js",
        ...preset.transform
    },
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
