import { StyleSheet, View } from 'react-native';

import type { Tournament } from '@/api';
import { Card, Row, Text } from '@/components/ui';
import { getOpenSpotsColor } from '@/components/volleyball';
import { translate } from '@/i18n';
import { colors, radii } from '@/theme';

export function OpenSpots({ tournament }: { tournament: Tournament }) {
  const { openSpots, confirmedCount, settings } = tournament;
  const color = getOpenSpotsColor(openSpots);
  const progressText = translate('tournament.teams.progress', {
    confirmedCount,
    capacity: settings.capacity,
  });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="heading" color={color}>
          {translate('labels.openSpots', { count: openSpots })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {progressText}
        </Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            {
              width: `${(100 * confirmedCount) / settings.capacity}%`,
              backgroundColor: colors[color],
            },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  progress: { height: 6, borderRadius: radii.pill },
});
