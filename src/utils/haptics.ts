import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: (): Promise<void> => selectionAsync(),
  light: (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light),
  medium: (): Promise<void> => impactAsync(ImpactFeedbackStyle.Medium),
  success: (): Promise<void> => notificationAsync(NotificationFeedbackType.Success),
  error: (): Promise<void> => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[effect]();
}
