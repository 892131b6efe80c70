import { StyleSheet, View } from 'react-native';

import type { EventType, Match } from '@/api';
import { Icon, Row, Text, type IconName } from '@/components/ui';
import { getSideName } from '@/components/volleyball';
import { formatScore, formatVenueTimeWithSeconds, toVenueTimestamp, translate } from '@/i18n';
import type { TimelineEntry } from '@/scoring/rules/timeline';
import { spacing, type ColorName } from '@/theme';

interface EventAppearance {
  icon: IconName;
  color: ColorName;
  getLabel(teamNames: { home: string; away: string }): string;
}

const describeTimeout = (team: string) => translate('results.log.timeout', { team });
const describeServe = (team: string) => translate('results.log.firstServe', { team });

const APPEARANCES: Record<EventType, EventAppearance> = {
  point_home: { icon: 'ellipse', color: 'home', getLabel: ({ home }) => home },
  point_away: { icon: 'ellipse', color: 'away', getLabel: ({ away }) => away },
  timeout_home: {
    icon: 'timer-outline',
    color: 'home',
    getLabel: ({ home }) => describeTimeout(home),
  },
  timeout_away: {
    icon: 'timer-outline',
    color: 'away',
    getLabel: ({ away }) => describeTimeout(away),
  },
  first_serve_home: { icon: 'play', color: 'home', getLabel: ({ home }) => describeServe(home) },
  first_serve_away: { icon: 'play', color: 'away', getLabel: ({ away }) => describeServe(away) },
  set_end: {
    icon: 'flag',
    color: 'textSecondary',
    getLabel: () => translate('results.log.setEnd'),
  },
  undo: { icon: 'arrow-undo', color: 'warning', getLabel: () => translate('results.log.undo') },
};

export function PointLogRow({ match, entry }: { match: Match; entry: TimelineEntry }) {
  const { event, score, isUndone } = entry;
  const { icon, color, getLabel } = APPEARANCES[event.type];
  const label = getLabel({ home: getSideName(match, 'home'), away: getSideName(match, 'away') });
  const time = formatVenueTimeWithSeconds(toVenueTimestamp(event.deviceTime, match.scheduledAt));
  const textColor = isUndone ? 'textSecondary' : 'text';
  const isUndo = event.type === 'undo';
  const description = [
    time,
    label,
    formatScore(score),
    isUndone && translate('results.log.undone'),
  ];

  return (
    <Row
      accessible
      role="group"
      aria-label={description.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Text variant="caption" color="textSecondary" style={styles.time}>
        {time}
      </Text>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={icon === 'ellipse' ? 10 : 16} />
      </View>
      <Text
        variant={isUndo ? 'bodyStrong' : 'body'}
        color={isUndo ? 'warning' : textColor}
        numberOfLines={1}
        style={[styles.label, isUndone && styles.undone]}
      >
        {label}
      </Text>
      <Text variant="score" color={textColor}>
        {formatScore(score)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 41, paddingHorizontal: spacing.lg },
  time: { fontVariant: ['tabular-nums'] },
  icon: { width: 18, alignItems: 'center' },
  label: { flex: 1 },
  undone: { textDecorationLine: 'line-through' },
});
