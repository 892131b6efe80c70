import type { ReactNode } from 'react';
import { Animated, Easing, StyleSheet, View, type DimensionValue } from 'react-native';

import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { ListCard } from './card';
import { Column, Row } from './stack';
import { useAnimationProgress } from './use-animation-progress';

const PULSE_ANIMATION = { durationMs: 1800, easing: Easing.linear, isLooping: true };

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** One block of a loading screen. */
export function Skeleton({ width = '100%', height = 16, radius = radii.tag }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its skeleton blocks and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const progress = useAnimationProgress(PULSE_ANIMATION);
  const opacity = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.group, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius={radii.inner} />
          <Column fill gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.surfaceRaised },
  group: { gap: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
