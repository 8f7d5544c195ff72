import config from "../playwright.config.js";

export default {
    ...config,
    testDir: ".",
    testMatch: ["soak.js", "faultSoak.js", "motionSoak.js"],
    outputDir: "../test-results/soak",
    timeout: 0
};
