import { router } from 'expo-router';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { TournamentSummary } from '@/api';
import { formatDistance } from '@/components/location';
import { Card, Column, DetailLine, Row, Skeleton, Tag, Text } from '@/components/ui';
import { CourtArtwork, getOpenSpotsColor, TournamentStatusTag } from '@/components/volleyball';
import { formatDateRange, joinDetails, translate } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

const ARTWORK_HEIGHT = 92;
const COMPACT_ARTWORK_HEIGHT = 52;

type TournamentCardProps = {
  tournament: TournamentSummary;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TournamentCard({ tournament, isCompact, style }: TournamentCardProps) {
  const { id, name, status, openSpots, ageCategory, minWomenOnCourt, distanceKm } = tournament;
  const distance = distanceKm !== undefined && formatDistance(distanceKm);

  return (
    <Card isFlush onPress={() => router.push(`/tournaments/${id}`)} style={style}>
      <CourtArtwork
        surface={tournament.surface}
        framing="banner"
        height={isCompact ? COMPACT_ARTWORK_HEIGHT : ARTWORK_HEIGHT}
      >
        <View style={styles.date}>
          <Text variant="tag">{formatDateRange(tournament.startDate, tournament.endDate)}</Text>
        </View>
      </CourtArtwork>
      <Column gap="sm" justify="space-between" style={styles.content}>
        <Column gap="xs">
          <Text variant="heading" preserveCase numberOfLines={isCompact ? 1 : 2}>
            {name}
          </Text>
          <DetailLine
            icon="location-outline"
            text={joinDetails(tournament.venueName, distance)}
            numberOfLines={isCompact ? 1 : 2}
          />
        </Column>
        <Row align="flex-end">
          <Row fill wrap>
            <Tag label={translate(`labels.discipline.${tournament.discipline}`)} />
            {(ageCategory !== 'open' || minWomenOnCourt === 0) && (
              <Tag label={translate(`labels.ageCategory.${ageCategory}`)} />
            )}
            {minWomenOnCourt > 0 && (
              <Tag label={translate('labels.womenQuota', { count: minWomenOnCourt })} />
            )}
          </Row>
          {status === 'open' ? (
            <Text variant="captionStrong" color={getOpenSpotsColor(openSpots)} style={styles.spots}>
              {translate('labels.openSpots', { count: openSpots })}
            </Text>
          ) : (
            <TournamentStatusTag status={status} />
          )}
        </Row>
      </Column>
    </Card>
  );
}

export function TournamentCardsSkeleton() {
  return Array.from({ length: 3 }, (_, index) => (
    <Card key={index} isFlush>
      <Skeleton height={ARTWORK_HEIGHT} radius={0} />
      <Column style={styles.content}>
        <Skeleton width="65%" height={22} />
        <Skeleton width="45%" height={14} />
        <Skeleton width="35%" height={24} />
      </Column>
    </Card>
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
  spots: { paddingVertical: 3 },
});
