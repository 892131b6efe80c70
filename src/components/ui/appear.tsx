import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations, spacing } from '@/theme';

const RISE_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: spacing.xl }] } },
  animationDuration: durations.normal,
  animationTimingFunction: 'ease-out',
} as const;

/** A view that fades in and rises when it mounts, unless the system asks for reduced motion. */
export function Appear({ style, ...props }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View {...props} style={[style, !isMotionReduced && RISE_ANIMATION]} />;
}
