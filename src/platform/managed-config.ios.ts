import { Settings } from 'react-native';
import type * as Android from './managed-config';

/** Device management leaves its settings in the user defaults. */
export const managedConfig: typeof Android.managedConfig = () =>
  Settings.get('com.apple.configuration.managed') ?? {};
