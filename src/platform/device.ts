import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform as System } from 'react-native';
import type { Platform } from '../container/ports';
import { managedConfig } from './managed-config';
import { managedIdentity, reportable } from './managed-identity';

export const platformName = (System.OS === 'ios' ? 'ios' : 'android') satisfies Platform['name'];

export const presetServer = (async () =>
  reportable(managedConfig().serverAddress) ??
  reportable(Constants.expoConfig?.extra?.serverAddress)) satisfies Platform['presetServer'];

/** Neither phone shows an app its hardware identifiers, but device management can pass them on. */
export const identity = (async () => ({
  ...managedIdentity(managedConfig()),
  model: reportable(Device.modelName),
  osVersion: reportable(Device.osVersion),
  rooted: await Device.isRootedExperimentalAsync(),
})) satisfies Platform['identity'];
