import * as Haptics from "expo-haptics";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  primary: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof HAPTIC_EFFECTS;

export function triggerHaptic(kind: HapticKind): void {
  void HAPTIC_EFFECTS[kind]();
}
