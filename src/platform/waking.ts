import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { addNotificationReceivedListener } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import type { Surroundings } from '../container/ports';
import { reportCrash } from './crash-reports';
import { isOwnNotice } from './notices';

const taskName = 'satchel-refresh';
const minimumMinutes = 15;
const startUpMs = 10_000;

const listeners = new Set<() => Promise<void>>();
let announceListener = () => {};
const firstListener = new Promise<void>((resolve) => (announceListener = resolve));

async function wake(): Promise<boolean> {
  const outcomes = await Promise.allSettled([...listeners].map((listener) => listener()));
  return outcomes.length > 0 && outcomes.every(({ status }) => status === 'fulfilled');
}

// At module load, because the system may start the app with no screen, just for this task, and
// unregisters a task that it then finds undefined. The container may still be starting.
defineTask(taskName, async () => {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, startUpMs);
    void firstListener.then(() => (clearTimeout(timer), resolve()));
  });
  return (await wake()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

addNotificationReceivedListener(({ request }) => {
  if (!isOwnNotice(request.identifier)) void wake();
});

export const onWake = ((listener) => {
  listeners.add(listener);
  announceListener();
  registerTaskAsync(taskName, { minimumInterval: minimumMinutes }).catch(reportCrash);
  return () => void listeners.delete(listener);
}) satisfies Surroundings['onWake'];
