const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

// Naming any path excludes all others, so SecureStore's undecryptable preferences stay out.
const INCLUDE_DATABASES = '<include domain="file" path="SQLite" />';

const RULE_FILES = {
  // Android 11 and earlier.
  'backup_rules.xml': `<full-backup-content>
  ${INCLUDE_DATABASES}
</full-backup-content>
`,
  'data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${INCLUDE_DATABASES}</cloud-backup>
  <device-transfer>${INCLUDE_DATABASES}</device-transfer>
</data-extraction-rules>
`,
};

async function writeRuleFiles(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(directory, { recursive: true });
  for (const [fileName, rules] of Object.entries(RULE_FILES)) {
    await fs.writeFile(path.join(directory, fileName), rules);
  }
  return config;
}

function referenceRuleFiles(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return config;
}

/** Puts the databases in Android's backup and device transfer. SecureStore's rules omit them. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRuleFiles), [
    'android',
    writeRuleFiles,
  ]);
};
