import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// These calls reject without a vibrator or an Android activity, and no caller depends on them.
const ignoreRejection = (promise) => {
  promise.catch(() => null);
};

export const haptics = {
  playImpact: () => ignoreRejection(impactAsync(ImpactFeedbackStyle.Medium)),
  playSelection: () => ignoreRejection(selectionAsync()),
  playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Error)),
};

export const keepAwake = {
  keepScreenAwake: (tag) => {
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};
