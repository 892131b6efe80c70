import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type EasingFunction } from 'react-native';

type AnimationOptions = { durationMs: number; easing: EasingFunction; isLooping?: boolean };

/** Returns a value that runs from 0 to 1 after mount, or jumps to 1 under reduced motion. */
export function useAnimationProgress({ durationMs, easing, isLooping }: AnimationOptions) {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    let isMounted = true;
    const config = { toValue: 1, duration: durationMs, easing, useNativeDriver: true };
    const timing = Animated.timing(progress, config);
    const animation = isLooping ? Animated.loop(timing) : timing;

    function startAnimation(isMotionReduced: boolean) {
      if (isMotionReduced) progress.setValue(1);
      else if (isMounted) animation.start();
    }
    AccessibilityInfo.isReduceMotionEnabled().then(startAnimation, () => progress.setValue(1));

    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [progress, durationMs, easing, isLooping]);

  return progress;
}
