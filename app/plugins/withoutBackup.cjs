const atLaunch = require("./atLaunch.cjs");

/**
 * Keeps Documents, which holds the database and every photo and clip, out of the phone's backups.
 * A mark on the folders inside it would be lost whenever the app removes and remakes one.
 */
module.exports = atLaunch(`
    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents was not excluded from backups: %@", error.localizedDescription)
    }
`);
