import { StyleSheet } from 'react-native';

import { Card, Column, DetailLine, Text } from '@/components/ui';
import { CourtArtwork } from '@/components/volleyball';
import { formatDateRange, joinDetails, translate } from '@/i18n';
import { spacing } from '@/theme';

import type { WizardValues } from '../values';

/** The choices of the earlier steps, to check before publishing. */
export function PublishSummary({ values }: { values: WizardValues }) {
  const { dates, facilities, courtIds } = values;
  const venue = facilities.find(({ courts }) => courts.some(({ id }) => id === courtIds[0]));
  if (!dates || !venue) return null;

  return (
    <Card isFlush>
      <CourtArtwork surface={venue.surface} height={72} framing="banner" />
      <Column gap="xs" style={styles.details}>
        <Text variant="heading" preserveCase>
          {values.name.trim()}
        </Text>
        <DetailLine
          icon="calendar-outline"
          text={joinDetails(
            formatDateRange(dates.startDate, dates.endDate),
            translate(`labels.discipline.${values.discipline}`),
            translate(`labels.ageCategory.${values.ageCategory}`),
          )}
        />
        <DetailLine
          icon="location-outline"
          text={joinDetails(venue.name, translate('labels.courtCount', { count: courtIds.length }))}
        />
        <DetailLine icon="eye-off-outline" text={translate('wizard.format.draftHint')} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { padding: spacing.lg } });
