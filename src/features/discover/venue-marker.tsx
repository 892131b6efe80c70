import { StyleSheet, View } from 'react-native';

import type { TournamentSummary } from '@/api';
import { Text } from '@/components/ui';
import { parseCalendarDate, translate } from '@/i18n';
import { colors, courtColors, radii, sizes, spacing } from '@/theme';

type VenueMarkerProps = { soonest: TournamentSummary; laterCount: number; isSelected: boolean };

/** The date of a venue's next tournament, and how many more follow it. */
export function VenueMarker({ soonest, laterCount, isSelected }: VenueMarkerProps) {
  const surfaceColor = courtColors[soonest.surface].court;
  return (
    <View style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <View style={[styles.surface, { backgroundColor: surfaceColor }]} />
        <Text variant="tag" color={isSelected ? 'onAccent' : 'text'}>
          {parseCalendarDate(soonest.startDate).format('D MMM')}
        </Text>
        {laterCount > 0 && (
          <Text variant="tag" color={isSelected ? 'onAccent' : 'accent'}>
            {translate('discover.map.markerCount', { count: laterCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.onAccent, backgroundColor: colors.accent },
  surface: {
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.background,
  },
});
