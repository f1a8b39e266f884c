const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The key to the sign-in token never leaves the phone, so a copy of the token would be unreadable.
const ALL_BUT_THE_TOKEN = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

/** For Android 11 and earlier, and for 12 and later. */
const RULES = {
  backup_rules: `<full-backup-content>${ALL_BUT_THE_TOKEN}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${ALL_BUT_THE_TOKEN}</cloud-backup>
  <device-transfer>${ALL_BUT_THE_TOKEN}</device-transfer>
</data-extraction-rules>`,
};

/**
 * Puts charts and photos in the customer's own backup, which expo-secure-store's rules leave them out of,
 * and lets a trial build reach a server on plain HTTP.
 * @type {import('expo/config-plugins').ConfigPlugin<{ plainHttp: boolean }>}
 */
module.exports = (config, { plainHttp }) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
        'android:fullBackupContent': '@xml/backup_rules',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
        ...(plainHttp && { 'android:usesCleartextTraffic': 'true' }),
      });
      return mod;
    }),
    [
      'android',
      (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        mkdirSync(folder, { recursive: true });
        for (const [name, xml] of Object.entries(RULES)) writeFileSync(join(folder, `${name}.xml`), xml);
        return mod;
      },
    ],
  );
