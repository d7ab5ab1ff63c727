import { hardware, nativeCall } from '../hardware';

export default {
  getItem: nativeCall((key: string) => hardware.asyncStorage.get(key) ?? null),
  setItem: nativeCall((key: string, value: string) => void hardware.asyncStorage.set(key, value)),
  removeItem: nativeCall((key: string) => void hardware.asyncStorage.delete(key)),
};
