const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The mark covers everything inside the folder: the database and the images.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** iOS backs up the Documents folder unless the app marks it, which it does at every launch. Android has `allowBackup`. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: "without-cloud-backup",
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "    //",
    }).contents;
    return mod;
  });
