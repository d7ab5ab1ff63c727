import { AndroidConfig, type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';
import { withApplication } from './android-resources';

const usageUploader = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Turns off the push services that expo-notifications brings, and the scanner's usage reports. */
export const withNoOutsideServices: ConfigPlugin<{ crashReports: boolean }> = (
  config,
  { crashReports },
) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withApplication(config, (application) => {
    const { addMetaDataItemToMainApplication: addMetaData } = AndroidConfig.Manifest;
    addMetaData(application, 'firebase_messaging_auto_init_enabled', 'false');
    const others =
      application.service?.filter(({ $ }) => $['android:name'] !== usageUploader) ?? [];
    const removal = { $: { 'android:name': usageUploader, 'tools:node': 'remove' } };
    // Crashlytics sends its reports through the same uploader.
    application.service = crashReports ? others : [...others, removal];
  });
};
