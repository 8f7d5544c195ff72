const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Takes back what expo-notifications and expo-task-manager ask for by default: push, which a
 * free Apple account cannot sign, and background fetch. Listed first, so that it runs last.
 */
module.exports = (config) => {
    const withoutPush = withEntitlementsPlist(config, (next) => {
        delete next.modResults["aps-environment"];
        return next;
    });
    return withInfoPlist(withoutPush, (next) => {
        const modes = next.modResults.UIBackgroundModes;
        next.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
        return next;
    });
};
