const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

// The mark covers everything inside the folder: the database and the images.
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/** iOS backs up the Documents folder unless the app marks it, which it does at every launch. */
const withDocumentsExcluded = (config) =>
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

// `allowBackup` stops Android's cloud backup, but from Android 12 not its phone-to-phone transfer. That would bring the
// PIN's encrypted hash without the key that reads it, and lock the owner out. With no hash, they set a new PIN.
const RULES_NAME = "data_extraction_rules";
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withRulesNamed = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    attributes["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });

module.exports = (config) => withPlugins(config, [withDocumentsExcluded, withRulesFile, withRulesNamed]);
