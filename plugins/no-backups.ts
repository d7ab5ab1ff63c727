import type { ConfigPlugin } from 'expo/config-plugins';
import { withApplication, withXmlResource } from './android-resources';

const exclusions = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup` no longer stops the transfer to a new phone.
const xml = `<data-extraction-rules>
  <cloud-backup>\n${exclusions}\n  </cloud-backup>
  <device-transfer>\n${exclusions}\n  </device-transfer>
</data-extraction-rules>`;

/** For Android. On iOS the shelf marks its own folder. */
export const withNoBackups: ConfigPlugin = (config) =>
  withApplication(withXmlResource(config, { name: 'no_extraction', xml }), ({ $ }) => {
    $['android:allowBackup'] = 'false';
    $['android:dataExtractionRules'] = '@xml/no_extraction';
  });
