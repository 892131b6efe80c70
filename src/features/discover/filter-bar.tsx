import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';
import { spacing } from '@/theme';

import { FilterSheet } from './filter-sheet';
import { countFilters, hasDisciplines, toggleDisciplines, type Filters } from './filters';

const DISCIPLINE_GROUPS = [
  { name: 'beach', disciplines: ['beach2', 'beach3', 'beach4'] },
  { name: 'indoor', disciplines: ['indoor6'] },
  { name: 'green', disciplines: ['green'] },
] as const;

type FilterBarProps = { filters: Filters; radiusKm: number; onChange: (filters: Filters) => void };

export function FilterBar({ filters, radiusKm, onChange }: FilterBarProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const filterCount = countFilters(filters);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="options-outline"
          label={joinDetails(
            translate('discover.filters.title'),
            filterCount > 0 && String(filterCount),
          )}
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip
          label={translate('discover.filters.openSpots')}
          isSelected={filters.hasOpenSpots}
          onPress={() => onChange({ ...filters, hasOpenSpots: !filters.hasOpenSpots })}
        />
        {DISCIPLINE_GROUPS.map(({ name, disciplines }) => (
          <Chip
            key={name}
            label={translate(`discover.filters.${name}`)}
            isSelected={hasDisciplines(filters, disciplines)}
            onPress={() => onChange(toggleDisciplines(filters, disciplines))}
          />
        ))}
      </ScrollView>
      {isSheetVisible && (
        <FilterSheet
          initialFilters={filters}
          initialRadiusKm={radiusKm}
          onApply={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
