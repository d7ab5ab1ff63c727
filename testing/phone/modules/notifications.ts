import { hardware, nativeCall, subscribe } from '../hardware';
import { permission } from './permissions';

interface Request {
  identifier: string;
  content: { title: string; body: string };
  trigger: { date?: number };
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const isGranted = () =>
  hardware.notificationsAllowed && hardware.permissionsAsked.includes('notificationsAllowed');

const withdrawing = (shown: boolean) =>
  nativeCall((identifier: string) => {
    const at = hardware.notices.get(identifier)?.at ?? 0;
    if (at <= Date.now() === shown) hardware.notices.delete(identifier);
  });

export const [getPermissionsAsync, requestPermissionsAsync] = permission('notificationsAllowed');
export const setNotificationChannelAsync = nativeCall(() => null);
export const cancelScheduledNotificationAsync = withdrawing(false);
export const dismissNotificationAsync = withdrawing(true);

export const scheduleNotificationAsync = nativeCall(({ identifier, content, trigger }: Request) => {
  const at = trigger.date ?? null;
  if (at === null && hardware.appState === 'active') {
    hardware.events.emit('notification', { request: { identifier } });
  } else if (isGranted()) {
    hardware.notices.set(identifier, { ...content, at });
  }
  return identifier;
});

export const addNotificationReceivedListener = (listener: (notification: object) => void) =>
  subscribe('notification', listener);
