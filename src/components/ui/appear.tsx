import { Animated, Easing, type ViewProps } from 'react-native';

import { durations, spacing } from '@/theme';

import { useAnimationProgress } from './use-animation-progress';

const RISE_ANIMATION = { durationMs: durations.normal, easing: Easing.out(Easing.quad) };

/** A view that fades in and rises when it mounts, unless the system asks for reduced motion. */
export function Appear({ style, ...props }: ViewProps) {
  const progress = useAnimationProgress(RISE_ANIMATION);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [spacing.xl, 0] });
  const animatedStyle = { opacity: progress, transform: [{ translateY }] };
  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
