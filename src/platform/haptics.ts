import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** Many tablets have no motor. */
const ignoreFailure = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  selected: (): void => ignoreFailure(selectionAsync()),
  confirmed: (): void => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  refused: (): void => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
};
