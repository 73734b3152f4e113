import * as Haptics from 'expo-haptics';

export const haptics = {
  select: (): void => void Haptics.selectionAsync(),
  light: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  count: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};
