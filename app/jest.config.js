import { readdirSync } from "node:fs";

import expoPreset from "jest-expo/jest-preset.js";

// test/doubles/NAME.js stands in for the npm package NAME in every test.
const doubles = readdirSync(new URL("test/doubles", import.meta.url), { recursive: true })
    .filter((file) => file.endsWith(".js"))
    .map((file) => [`^${file.slice(0, -3)}$`, `<rootDir>/test/doubles/${file}`]);

const untranspiled = [
    "@?react-native",
    "@?expo",
    "@exodus",
    "@noble",
    "@reduxjs",
    "home-camera-server",
    "immer",
    "lucide-react-native",
    "mediabunny",
    "p-limit",
    "p-timeout",
    "react-redux",
    "sonner-native",
    "standard-navigation",
    "uuid",
    "yocto-queue"
];

const common = {
    // The iOS check's copy of the app, which comes and goes while these tests run.
    modulePathIgnorePatterns: ["<rootDir>/\\.ios-check-"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    moduleNameMapper: {
        ...Object.fromEntries(doubles),
        "^@react-native-async-storage/async-storage$":
            "@react-native-async-storage/async-storage/jest/async-storage-mock",
        "^lucide-react-native/icons/(.*)$":
            "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
        "^d3-(geo|array)$": "<rootDir>/../node_modules/d3-$1/dist/d3-$1.js",
        "/model\\.html$": "<rootDir>/test/support/phone/modelPage.js",
        "^@/(.*)$": "<rootDir>/src/$1"
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${untranspiled.join("|")})`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/"
    ],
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

const ESBUILD = "<rootDir>/test/support/transform.js";
const ENGINE_TESTS = "<rootDir>/test/(detection|capture)/";

// Babel is needed only for React Native, for worklets and for hoisting `jest.mock`.
const WITHOUT_BABEL = [
    "app/src/(detection|capture)",
    "app/test/(doubles|iphone|support/phone)",
    "node_modules/(mediabunny|p-limit|p-timeout)"
];

export default {
    maxWorkers: "100%",
    // `npm test` runs these behind the browser tests, which may leave them little of the processor.
    testTimeout: 300_000,
    projects: [
        {
            ...common,
            displayName: "engine",
            testMatch: [`${ENGINE_TESTS}*.test.js`],
            transform: { "\\.m?js$": ESBUILD }
        },
        {
            ...common,
            displayName: "iPhone",
            preset: "jest-expo",
            resolver: "react-native-worklets/jest/resolver",
            testMatch: ["<rootDir>/test/**/*.test.js"],
            testPathIgnorePatterns: [ENGINE_TESTS],
            setupFiles: ["react-native-gesture-handler/jestSetup"],
            transform: {
                [`/(${WITHOUT_BABEL.join("|")})/.*\\.m?js$`]: ESBUILD,
                ...expoPreset.transform
            }
        }
    ]
};
