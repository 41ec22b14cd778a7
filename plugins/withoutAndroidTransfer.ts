import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'data_extraction_rules';
// Android walks each of these by itself, so excluding "root" does not exclude the others.
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
      await XML.writeXMLAsync({
        path: join(mod.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_NAME}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
        },
      });
      return mod;
    },
  ]);

/** From Android 12, `allowBackup: false` no longer stops the copy to a new phone. These rules do. */
const withoutAndroidTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

export default withoutAndroidTransfer;
