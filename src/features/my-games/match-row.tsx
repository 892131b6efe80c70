import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api';
import { ListRow, Text, useNow } from '@/components/ui';
import { getMatchName } from '@/components/volleyball';
import { formatVenueDay, formatVenueTime, isVenueToday, joinDetails } from '@/i18n';

interface MatchRowProps {
  match: Match;
  note: string;
  href: string;
}

export function MatchRow({ match, note, href }: MatchRowProps) {
  const now = useNow(60_000);
  const day = !isVenueToday(match.scheduledAt, now) && formatVenueDay(match.scheduledAt, now);
  return (
    <ListRow
      leading={
        <Text variant="score" style={styles.time}>
          {formatVenueTime(match.scheduledAt)}
        </Text>
      }
      title={getMatchName(match)}
      subtitle={joinDetails(day, match.court.label, note)}
      onPress={() => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create({ time: { minWidth: 48 } });
