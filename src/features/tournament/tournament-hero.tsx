import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tournament } from '@/api';
import {
  Column,
  DetailLine,
  IconButton,
  Row,
  Tag,
  Text,
  Touchable,
  useGoBack,
} from '@/components/ui';
import { CourtArtwork, TournamentStatusTag } from '@/components/volleyball';
import { formatDateRange, formatVenueTime, joinDetails, translate } from '@/i18n';
import { colors, sizes, spacing, useLayout } from '@/theme';

import { contentStyles } from './content-layout';
import { openDirections } from './directions';

const LONG_NAME_LENGTH = 36;
const MAX_ARTWORK_HEIGHT = 240;

type TournamentHeroProps = {
  tournament: Tournament;
  firstMatchAt: string | undefined;
  /** Shown over the artwork, opposite Back. */
  buttons: ReactNode;
};

export function TournamentHero({ tournament, firstMatchAt, buttons }: TournamentHeroProps) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const { height, isTablet } = useLayout();
  const { name, discipline, ageCategory, visibility, startDate, endDate } = tournament.settings;
  const [venue] = tournament.facilities;
  const dates = joinDetails(
    formatDateRange(startDate, endDate, 'long'),
    firstMatchAt && translate('tournament.firstMatchTime', { time: formatVenueTime(firstMatchAt) }),
  );

  return (
    <>
      <CourtArtwork
        surface={venue?.surface ?? 'sand'}
        framing="hero"
        height={
          insets.top + Math.round(Math.min(MAX_ARTWORK_HEIGHT, height * (isTablet ? 0.24 : 0.17)))
        }
      >
        <Column style={[styles.statusBarScrim, { height: insets.top }]} />
        <Row justify="space-between" style={[contentStyles.padded, styles.buttons]}>
          <IconButton
            variant="overlay"
            icon="chevron-back"
            label={translate('common.back')}
            onPress={goBack}
          />
          {buttons}
        </Row>
      </CourtArtwork>
      <Column gap="sm" style={[contentStyles.padded, styles.summary]}>
        <Row wrap>
          <TournamentStatusTag status={tournament.status} />
          <Tag label={translate(`labels.discipline.${discipline}`)} />
          {ageCategory !== 'open' && <Tag label={translate(`labels.ageCategory.${ageCategory}`)} />}
          {visibility === 'private' && (
            <Tag icon="lock-closed" label={translate('labels.visibility.private')} />
          )}
        </Row>
        <Text
          role="heading"
          variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
          preserveCase
        >
          {name}
        </Text>
        <Column gap="none">
          <DetailLine icon="calendar-outline" text={dates} />
          {venue && (
            <Touchable
              role="link"
              aria-label={translate('tournament.directionsTo', { venue: venue.name })}
              onPress={() => openDirections(venue)}
              style={styles.venue}
            >
              <DetailLine icon="location-outline" text={venue.name} numberOfLines={2} />
              <Text variant="captionStrong" color="accent">
                {translate('tournament.directions')}
              </Text>
            </Touchable>
          )}
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The status bar's white text would not be readable on sand.
  statusBarScrim: { backgroundColor: colors.scrim, opacity: 0.6 },
  buttons: { paddingTop: spacing.md },
  summary: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  venue: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
