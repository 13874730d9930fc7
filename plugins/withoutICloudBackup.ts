import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The two folders under Documents that services/device writes to.
const EXCLUDE_FOLDERS = `    for name in ["SQLite", "kept"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

/** iOS copies Documents to iCloud unless a folder is marked, and none of our libraries can mark one. */
const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'suvadi-without-icloud-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

export default withoutICloudBackup;
