import Emm from '@mattermost/react-native-emm';

/** Android's app restrictions, which device management fills in. */
export const managedConfig = (): Record<string, unknown> => Emm.getManagedConfig();
