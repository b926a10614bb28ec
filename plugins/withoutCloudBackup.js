const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `<exclude domain="${domain}" path="." />`).join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

const LAUNCH_RETURN = 'return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUDE_DOCUMENTS = `var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var exclusion = URLResourceValues()
    exclusion.isExcludedFromBackup = true
    do { try documents.setResourceValues(exclusion) } catch { NSLog("%@", "Not excluded from backup: \\(error)") }

    `;

// From Android 12, allowBackup alone no longer stops a transfer to another phone.
function withExtractionRules(config) {
  const withFile = withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(path.join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withFile, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

// expo-file-system cannot set this flag. Documents holds the database and the media.
function withoutICloud(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    if (!contents.includes(LAUNCH_RETURN)) {
      throw new Error('AppDelegate has changed, so Documents cannot be excluded from iCloud.');
    }
    mod.modResults.contents = contents.replace(LAUNCH_RETURN, EXCLUDE_DOCUMENTS + LAUNCH_RETURN);
    return mod;
  });
}

module.exports = (config) => withoutICloud(withExtractionRules(config));
