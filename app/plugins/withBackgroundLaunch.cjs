const atLaunch = require("./atLaunch.cjs");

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
module.exports = atLaunch(START);
