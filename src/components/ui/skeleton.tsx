import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { ListCard } from './card';
import { Column, Row } from './stack';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** One block of a loading screen. */
export function Skeleton({ width = '100%', height = 16, radius = radii.tag }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its skeleton blocks and presents them to screen readers as one progress indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={[styles.group, !isMotionReduced && PULSE_ANIMATION]}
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
