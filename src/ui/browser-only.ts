import { Platform } from 'react-native';

/** Props or styles that react-native-web takes and React Native's types lack. Phones get none. */
export function browserOnly(values: Record<string, unknown>): object {
  return Platform.OS === 'web' ? values : {};
}
