// @mattermost/react-native-emm 1.6.2 predates React Native's move to Kotlin, and no longer compiles:
// a listener's activity cannot be null now, and a module has no `currentActivity` property.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

export const managementModule =
  'node_modules/@mattermost/react-native-emm/android/src/newarch/java/com/EmmModule.kt';

const amended = (source: string) =>
  source
    .replace('onActivityResult(activity: Activity?,', 'onActivityResult(activity: Activity,')
    .replace(/(?<!\.)\bcurrentActivity\b/g, 'reactApplicationContext.currentActivity');

/** Amends the installed file, which is the one that Gradle compiles. */
export const withManagementLibrary: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(mod.modRequest.projectRoot, managementModule);
      const source = await readFile(file, 'utf8');
      if (amended(source) !== source) await writeFile(file, amended(source));
      return mod;
    },
  ]);
