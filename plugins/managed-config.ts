import { AndroidConfig, type ConfigPlugin, withStringsXml } from 'expo/config-plugins';
import { withApplication, withXmlResource } from './android-resources';

/** The keys that `src/platform/` reads, with their titles in a management console. */
const fields = {
  serverAddress: 'Server address',
  enrolmentToken: 'Enrolment token',
  serial: 'Serial number',
  imei: 'IMEI',
  simId: 'SIM identifier',
  phoneNumber: 'Phone number',
  macAddress: 'MAC address',
  ssid: 'Wi-Fi name',
};

const restriction = (key: string) =>
  `  <restriction android:key="${key}" android:title="@string/managed_${key}" android:restrictionType="string" />`;

const xml = `<restrictions xmlns:android="http://schemas.android.com/apk/res/android">
${Object.keys(fields).map(restriction).join('\n')}
</restrictions>`;

/** Android wants the keys declared. iOS passes on whatever it is given. */
export const withManagedConfig: ConfigPlugin = (config) => {
  config = withXmlResource(config, { name: 'app_restrictions', xml });
  config = withStringsXml(config, (mod) => {
    const titles = Object.entries(fields).map(([key, value]) =>
      AndroidConfig.Resources.buildResourceItem({
        name: `managed_${key}`,
        value,
        translatable: false,
      }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(titles, mod.modResults);
    return mod;
  });
  return withApplication(config, (application) =>
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.content.APP_RESTRICTIONS',
      '@xml/app_restrictions',
      'resource',
    ),
  );
};
