import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// expo-sqlite keeps its files in Documents/SQLite. Marking the folder covers their journals too.
const EXCLUDE_DATABASE_FOLDER = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not leave the database out of backups: %@", error.localizedDescription)
    }`;

/** Leaves the database out of iOS backups, at each launch and before React Native starts. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE_FOLDER,
      tag: 'ponderoo-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
