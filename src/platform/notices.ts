// Local notifications. With no handler set, the system shows one only while the app is not in front.
import * as Notifications from 'expo-notifications';
import { reportCrash } from './crash-reports';

export type NoticeKind = 'blocked' | 'wiped' | 'stale' | 'mention';

const prefix = 'satchel-notice-';
const channelId = 'notices';

export const isOwnNotice = (identifier: string) => identifier.startsWith(prefix);

/** Android needs a channel before it will ask for permission or show anything. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Satchel',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export async function askToNotify(): Promise<void> {
  try {
    await openChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  } catch (error) {
    reportCrash(error);
  }
}

/** Replaces the last notice of its kind. The text shows on the lock screen: name no file in it. */
export async function raiseNotice(
  kind: NoticeKind,
  content: { title: string; body: string },
  at?: number,
): Promise<void> {
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  try {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + kind,
      content,
      trigger: at !== undefined && at > Date.now() ? { type, date: at, channelId } : { channelId },
    });
  } catch (error) {
    reportCrash(error);
  }
}

export async function withdrawNotice(kind: NoticeKind): Promise<void> {
  await Promise.all([
    Notifications.cancelScheduledNotificationAsync(prefix + kind),
    Notifications.dismissNotificationAsync(prefix + kind),
  ]).catch(reportCrash);
}
