// expo-task-manager and expo-background-task. A registration outlives the app; a definition does not.
import { hardware, nativeCall, subscribe } from '../hardware';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const defineTask = (name: string, task: () => unknown) =>
  void subscribe(`task ${name}`, task);

export const registerTaskAsync = nativeCall((name: string) => {
  if (!hardware.events.listenerCount(`task ${name}`)) throw new Error(`${name} is not defined.`);
  hardware.registeredTasks.add(name);
});
