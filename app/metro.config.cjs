const { execFileSync } = require("node:child_process");

const { getDefaultConfig } = require("expo/metro-config");

// Every way to build the app loads this file, Xcode's too, so the model is always bundled first.
execFileSync(process.execPath, [require.resolve("./model/build.js")], {
    stdio: "inherit"
});

module.exports = getDefaultConfig(__dirname);
