const { execFileSync } = require("node:child_process");

const { getDefaultConfig } = require("expo/metro-config");

// Every way to build the app loads this file, Xcode's too, so the model is always bundled first.
execFileSync(process.execPath, [require.resolve("./model/build.js")], {
    stdio: "inherit"
});

const config = getDefaultConfig(__dirname);

// feedsmith's own file would stop the feed parser from loading on iOS 15.
config.resolver.resolveRequest = (context, name, platform) =>
    /\/trousse\/dist\/urls\.[cm]js$/.test(name)
        ? {
              type: "sourceFile",
              filePath: require.resolve("./src/utils/feed/feedsmithUrls.js")
          }
        : context.resolveRequest(context, name, platform);

module.exports = config;
