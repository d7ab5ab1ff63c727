import Constants from 'expo-constants';
import * as Device from 'expo-device';
import { Platform as System } from 'react-native';
import type { Platform } from '../container/ports';
import { managedConfig } from './managed-config';

/** A value that the device report can carry, or null. */
function reportable(value: unknown): string | null {
  const text = typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
  return text.slice(0, 255) || null;
}

export const platformName = (System.OS === 'ios' ? 'ios' : 'android') satisfies Platform['name'];

export const presetServer = (async () =>
  reportable(managedConfig().serverAddress) ??
  reportable(Constants.expoConfig?.extra?.serverAddress)) satisfies Platform['presetServer'];

/** Neither phone shows an app its hardware identifiers, but device management can pass them on. */
export const identity = (async () => {
  const managed = managedConfig();
  return {
    model: reportable(Device.modelName),
    osVersion: reportable(Device.osVersion),
    serial: reportable(managed.serial),
    imei: reportable(managed.imei),
    simId: reportable(managed.simId),
    phoneNumber: reportable(managed.phoneNumber),
    macAddress: reportable(managed.macAddress),
    ssid: reportable(managed.ssid),
    rooted: await Device.isRootedExperimentalAsync(),
  };
}) satisfies Platform['identity'];
