import { StyleSheet, View } from 'react-native';

import type { Match } from '@/api';
import { Card, Row, Text } from '@/components/ui';
import { getCurrentScore, getCurrentSetName, getSideName } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors } from '@/theme';

import { computeLeads } from './leads';

const HALF_HEIGHT = 54;
const MIN_LEAD_SCALE = 3;

/** One bar per rally of the current set: up while home leads, down while away leads. */
export function LeadChart({ match, rallyWinners }: { match: Match; rallyWinners: string }) {
  const score = getCurrentScore(match.snapshot);
  const leads = score ? computeLeads(rallyWinners, score) : [];
  const pointHeight = HALF_HEIGHT / Math.max(MIN_LEAD_SCALE, ...leads.map(Math.abs));
  // Reserving a typical set's length keeps the bars in position as rallies are added.
  const slotCount = Math.max(leads.length, Math.round(match.rules.setPoints * 1.6));
  const leadText = describeLead(match, leads.at(-1) ?? 0);

  return (
    <Card>
      <Row justify="space-between">
        <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
          {translate('liveMatch.leadChart.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {getCurrentSetName(match.snapshot)}
        </Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={translate('liveMatch.leadChart.description', { lead: leadText })}
        style={styles.chart}
      >
        <View style={styles.axis} />
        {leads.map((lead, index) => (
          <View key={index} style={{ width: `${100 / slotCount}%` }}>
            <View style={[styles.bar, getBarStyle(lead, pointHeight)]} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {leads.length > 0 ? leadText : translate('liveMatch.leadChart.empty')}
      </Text>
    </Card>
  );
}

function getBarStyle(lead: number, pointHeight: number) {
  if (lead === 0) return styles.levelBar;
  const height = Math.abs(lead) * pointHeight;
  return lead > 0
    ? { top: HALF_HEIGHT - height, height, backgroundColor: colors.home }
    : { top: HALF_HEIGHT, height, backgroundColor: colors.away };
}

function describeLead(match: Match, lead: number): string {
  if (lead === 0) return translate('liveMatch.leadChart.level');
  const team = getSideName(match, lead > 0 ? 'home' : 'away');
  return translate('liveMatch.leadChart.lead', { team, count: Math.abs(lead) });
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  chart: { height: 2 * HALF_HEIGHT, flexDirection: 'row' },
  axis: {
    position: 'absolute',
    top: HALF_HEIGHT,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  bar: { position: 'absolute', left: 0, width: '70%', borderRadius: 3 },
  levelBar: { top: HALF_HEIGHT - 1, height: 2, backgroundColor: colors.borderStrong },
});
