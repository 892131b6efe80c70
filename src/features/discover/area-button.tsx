import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDistance } from '@/components/location';
import { Icon, Text, Touchable } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';
import type { SearchArea } from '@/queries/search-area';
import { sizes, spacing } from '@/theme';

import { AreaSheet } from './area-sheet';

/** What fits beside the view toggle on a phone. */
const MAX_LABEL_LENGTH = 23;

export function AreaButton({ area }: { area: SearchArea }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = area.cityName ?? translate('discover.area.nearYou');
  const label = joinDetails(
    name,
    translate('discover.area.withinRadius', { radiusKm: area.radiusKm }),
  );
  const shortLabel = joinDetails(name, formatDistance(area.radiusKm));

  return (
    <>
      <Touchable
        aria-label={translate('discover.area.change', { area: label })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name={area.source === 'device' ? 'navigate' : 'location'} size={14} color="accent" />
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {label.length > MAX_LABEL_LENGTH ? shortLabel : label}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
      </Touchable>
      {isSheetVisible && <AreaSheet area={area} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    // The target overlaps the title, so the line takes only the height of its text.
    marginTop: -26,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 26,
  },
  label: { flexShrink: 1 },
});
