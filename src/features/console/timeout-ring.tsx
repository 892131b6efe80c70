import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Match } from '@/api';
import { Column, Row } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, spacing } from '@/theme';

import { ConsoleText } from './console-text';
import type { RunningTimeout } from './use-running-timeout';

const RING = { cx: 50, cy: 50, r: 44, strokeWidth: 11, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface TimeoutRingProps {
  match: Match;
  timeout: RunningTimeout;
  size: number;
  /** False when the ring shares its row with a banner or a prompt. */
  hasCaption: boolean;
}

export function TimeoutRing({ match, timeout, size, hasCaption }: TimeoutRingProps) {
  const { side, remainingSeconds: seconds } = timeout;
  const team = getSideName(match, side);
  const elapsedFraction = 1 - seconds / match.rules.timeoutSeconds;

  return (
    <Row
      accessible
      role="timer"
      aria-label={translate('console.timeout.countdown', { team, seconds })}
      gap="lg"
      style={hasCaption && styles.captioned}
    >
      <View style={[styles.ring, { width: size, height: size }]}>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.border} />
          <Circle
            {...RING}
            stroke={colors[side]}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
            transform="rotate(-90 50 50)"
          />
        </Svg>
        <ConsoleText variant="score" size={size * 0.42} color="white">
          {seconds}
        </ConsoleText>
      </View>
      {hasCaption && (
        <Column fill gap="none">
          <ConsoleText variant="title" size={size * 0.46} align="left" numberOfLines={1}>
            {translate('console.timeout.title')}
          </ConsoleText>
          <ConsoleText
            variant="control"
            size={size * 0.22}
            color={side}
            align="left"
            numberOfLines={1}
          >
            {team}
          </ConsoleText>
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  captioned: { flex: 1, paddingHorizontal: spacing.sm },
  ring: { alignItems: 'center', justifyContent: 'center' },
});
