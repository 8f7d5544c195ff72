import config from "../playwright.config.js";

export default {
    ...config,
    testDir: ".",
    testMatch: "soak.js",
    outputDir: "../test-results/soak",
    timeout: 0
};
