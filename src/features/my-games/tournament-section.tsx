import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { MyTournament } from '@/api';
import { Card, Column, Row, SectionLabel, Tag, Text } from '@/components/ui';
import { CourtArtwork, TournamentStatusTag } from '@/components/volleyball';
import { formatDateRange, formatRelativeDate, getToday, joinDetails, translate } from '@/i18n';
import { spacing, useLayout } from '@/theme';

function isPast({ summary }: MyTournament): boolean {
  return summary.status === 'finished' || summary.status === 'cancelled';
}

function MyTournamentCard({ summary, role }: MyTournament) {
  const { id, name, startDate, endDate, status, surface } = summary;
  const { isCompact } = useLayout();
  const dates =
    startDate === endDate ? formatRelativeDate(startDate) : formatDateRange(startDate, endDate);

  return (
    <Card isFlush onPress={() => router.navigate(`/tournaments/${id}`)}>
      <Row gap="none" align="stretch">
        <View style={isCompact ? styles.compactArtwork : styles.artwork}>
          <CourtArtwork surface={surface} style={StyleSheet.absoluteFill} />
        </View>
        <Row fill wrap style={styles.body}>
          <Column gap="none" style={styles.details}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(dates, translate(`myGames.roles.${role}`))}
            </Text>
          </Column>
          <View>
            {status === 'running' && startDate > getToday() ? (
              <Tag label={translate('labels.matchStatus.scheduled')} />
            ) : (
              <TournamentStatusTag status={status} />
            )}
          </View>
        </Row>
      </Row>
    </Card>
  );
}

function TournamentGroup({ title, tournaments }: { title: string; tournaments: MyTournament[] }) {
  if (tournaments.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      {tournaments.map((tournament) => (
        <MyTournamentCard key={tournament.summary.id} {...tournament} />
      ))}
    </>
  );
}

export function TournamentSection({ tournaments }: { tournaments: MyTournament[] }) {
  return (
    <>
      <TournamentGroup
        title={translate('myGames.sections.tournaments')}
        tournaments={tournaments.filter((tournament) => !isPast(tournament))}
      />
      <TournamentGroup
        title={translate('myGames.sections.pastTournaments')}
        tournaments={tournaments.filter(isPast)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 76 },
  compactArtwork: { width: 52 },
  body: { minHeight: 68, alignContent: 'center', padding: spacing.md },
  // The status tag wraps below once less than this width is left for the name.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
