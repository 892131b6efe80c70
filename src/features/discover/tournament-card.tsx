import { router } from 'expo-router';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TournamentSummary } from '@/api';
import { formatDistance } from '@/components/location';
import { Card, Column, DetailLine, Row, Skeleton, Tag, Text } from '@/components/ui';
import { CourtArtwork, getOpenSpotsColor, TournamentStatusTag } from '@/components/volleyball';
import { formatDateRange, getToday, translate } from '@/i18n';
import { colors, radii, spacing, useCardColumnCount } from '@/theme';

const ARTWORK_HEIGHT = 92;
const COMPACT_ARTWORK_HEIGHT = 52;

type TournamentCardProps = {
  tournament: TournamentSummary;
  isCompact?: boolean;
  hasArtwork?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TournamentCard({
  tournament,
  isCompact,
  hasArtwork = true,
  style,
}: TournamentCardProps) {
  const { id, name, ageCategory, minWomenOnCourt, distanceKm } = tournament;
  const dates = formatDateRange(tournament.startDate, tournament.endDate);

  return (
    <Card isFlush onPress={() => router.navigate(`/tournaments/${id}`)} style={style}>
      {hasArtwork && (
        <CourtArtwork
          surface={tournament.surface}
          framing="banner"
          height={isCompact ? COMPACT_ARTWORK_HEIGHT : ARTWORK_HEIGHT}
        >
          <View style={styles.date}>
            <Text variant="tag">{dates}</Text>
          </View>
        </CourtArtwork>
      )}
      <Column gap="sm" justify="space-between" style={styles.content}>
        <Column gap="xs">
          <Text variant="heading" preserveCase numberOfLines={isCompact ? 1 : 2}>
            {name}
          </Text>
          <Row gap="xs">
            <DetailLine icon="location-outline" text={tournament.venueName} numberOfLines={1} />
            {distanceKm !== undefined && (
              <Text variant="caption" color="textSecondary" style={styles.distance}>
                · {formatDistance(distanceKm)}
              </Text>
            )}
          </Row>
        </Column>
        <Row align="flex-end">
          <Row fill wrap>
            <Tag
              label={hasArtwork ? translate(`labels.discipline.${tournament.discipline}`) : dates}
            />
            {!isCompact && (ageCategory !== 'open' || minWomenOnCourt === 0) && (
              <Tag label={translate(`labels.ageCategory.${ageCategory}`)} />
            )}
            {!isCompact && minWomenOnCourt > 0 && (
              <Tag label={translate('labels.womenQuota', { count: minWomenOnCourt })} />
            )}
          </Row>
          <Availability tournament={tournament} />
        </Row>
      </Column>
    </Card>
  );
}

function Availability({ tournament }: { tournament: TournamentSummary }) {
  const { status, startDate, openSpots } = tournament;
  // A tournament is running from the moment it is scheduled, which can be days before play.
  if (status === 'running' && startDate <= getToday())
    return <TournamentStatusTag status={status} />;

  const isOpen = status === 'open';
  return (
    <Text
      variant="captionStrong"
      color={isOpen ? getOpenSpotsColor(openSpots) : 'textSecondary'}
      style={styles.spots}
    >
      {isOpen
        ? translate('labels.openSpots', { count: openSpots })
        : translate('discover.enrolmentClosed')}
    </Text>
  );
}

export function TournamentCardsSkeleton() {
  const columnCount = useCardColumnCount();
  return Array.from({ length: 3 }, (_, rowIndex) => (
    <Row key={rowIndex} gap="lg">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Card key={columnIndex} isFlush style={styles.skeleton}>
          <Skeleton height={ARTWORK_HEIGHT} radius={0} />
          <Column style={styles.content}>
            <Skeleton width="65%" height={22} />
            <Skeleton width="45%" height={14} />
            <Skeleton width="35%" height={24} />
          </Column>
        </Card>
      ))}
    </Row>
  ));
}

const styles = StyleSheet.create({
  date: {
    alignSelf: 'flex-start',
    margin: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.tag,
    backgroundColor: colors.background,
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 14,
  },
  distance: { flexShrink: 0 },
  skeleton: { flex: 1 },
  spots: { paddingVertical: 3 },
});
