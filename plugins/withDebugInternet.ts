import { join } from 'node:path';
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const { Manifest, Permissions } = AndroidConfig;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET = 'android.permission.INTERNET';

/**
 * app.json blocks the internet for every Android build, but debug builds load their code from
 * Metro. A build type's manifest outranks the main one, so its entry replaces the block.
 */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const path = join(sources, buildType, 'AndroidManifest.xml');
        const file = await Manifest.readAndroidManifestAsync(path);
        Permissions.removePermissions(file, [INTERNET]);
        (file.manifest['uses-permission'] ??= []).push({
          $: { 'android:name': INTERNET, 'tools:node': 'replace' },
        });
        await Manifest.writeAndroidManifestAsync(path, file);
      }
      return mod;
    },
  ]);

export default withDebugInternet;
