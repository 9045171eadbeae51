const { withAppDelegate } = require('expo/config-plugins');

const END_OF_LAUNCH = /^ {4}return super\.application\(application, didFinishLaunching/m;

const EXCLUDE_DOCUMENTS = `\
    var documents = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)
`;

/** Keeps the database and the photos out of iCloud backups, as `allowBackup` does on Android. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!END_OF_LAUNCH.test(contents)) throw new Error('AppDelegate.swift has no launch to extend');
    mod.modResults.contents = contents.replace(END_OF_LAUNCH, `${EXCLUDE_DOCUMENTS}\n$&`);
    return mod;
  });
