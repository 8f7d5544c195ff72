const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    reactNativeFactory = factory\n";

/** Returns a config plugin that runs this Swift at every launch, with `factory` in scope. */
module.exports = (swift) => (config) =>
    withAppDelegate(config, (next) => {
        const { contents } = next.modResults;
        if (contents.includes(swift)) return next;
        if (!contents.includes(ANCHOR)) {
            throw new Error("AppDelegate.swift no longer makes a React Native factory.");
        }
        next.modResults.contents = contents.replace(ANCHOR, ANCHOR + swift);
        return next;
    });
