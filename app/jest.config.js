import { readdirSync } from "node:fs";

// test/doubles/NAME.js stands in for the npm package NAME in every test.
const doubles = readdirSync(new URL("test/doubles", import.meta.url))
    .filter((file) => file.endsWith(".js"))
    .map((file) => [`^${file.slice(0, -3)}$`, `<rootDir>/test/doubles/${file}`]);

const untranspiled = [
    "@?react-native",
    "@?expo",
    "@exodus",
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

export default {
    preset: "jest-expo",
    resolver: "react-native-worklets/jest/resolver",
    testMatch: ["<rootDir>/test/**/*.test.js"],
    maxWorkers: "100%",
    testTimeout: 120_000,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    moduleNameMapper: {
        ...Object.fromEntries(doubles),
        "^@react-native-async-storage/async-storage$":
            "@react-native-async-storage/async-storage/jest/async-storage-mock",
        "^lucide-react-native/icons/(.*)$":
            "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
        "^d3-(geo|array)$": "<rootDir>/../node_modules/d3-$1/dist/d3-$1.js",
        "^@/(.*)$": "<rootDir>/src/$1"
    },
    transformIgnorePatterns: [
        `/node_modules/(?!${untranspiled.join("|")})`,
        "/node_modules/react-native-reanimated/plugin/",
        "/node_modules/@react-native/babel-preset/"
    ]
};
