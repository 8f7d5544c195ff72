const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    reactNativeFactory = factory\n";

// expo-task-manager keeps its registered tasks under this key.
const START = `
    if UserDefaults.standard.dictionary(forKey: "EXTaskService")?.isEmpty == false {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
`;

/**
 * With scenes, Expo starts JavaScript only when a window connects, and a launch for the
 * geofence has none. This starts it at launch on a phone that has a geofence.
 */
module.exports = (config) =>
    withAppDelegate(config, (next) => {
        const { contents } = next.modResults;
        if (contents.includes(START)) return next;
        if (!contents.includes(ANCHOR)) {
            throw new Error("AppDelegate.swift no longer makes a React Native factory.");
        }
        next.modResults.contents = contents.replace(ANCHOR, ANCHOR + START);
        return next;
    });
