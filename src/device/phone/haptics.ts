import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticPattern } from '../adapters';

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  point: () => impactAsync(ImpactFeedbackStyle.Heavy),
  undo: () => impactAsync(ImpactFeedbackStyle.Soft),
  setPoint: () => notificationAsync(NotificationFeedbackType.Warning),
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(pattern: HapticPattern) {
  PATTERNS[pattern]().catch(console.warn);
}
