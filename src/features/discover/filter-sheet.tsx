import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { AgeCategory } from '@/api';
import {
  Button,
  Chip,
  Field,
  ListCard,
  Row,
  SegmentedControl,
  Select,
  Sheet,
  SwitchRow,
} from '@/components/ui';
import { AGE_CATEGORIES, DISCIPLINES } from '@/components/volleyball';
import { translate } from '@/i18n';
import { RADIUS_KM, useSearchAreaActions } from '@/queries/search-area';

import { hasDisciplines, NO_FILTERS, toggleDisciplines, type Filters } from './filters';
import { RadiusSlider } from './radius-slider';

type FilterSheetProps = {
  initialFilters: Filters;
  initialRadiusKm: number;
  onApply: (filters: Filters) => void;
  onClose: () => void;
};

export function FilterSheet({
  initialFilters,
  initialRadiusKm,
  onApply,
  onClose,
}: FilterSheetProps) {
  const { setRadius } = useSearchAreaActions();
  const [filters, setFilters] = useState(initialFilters);
  const [radiusKm, setRadiusKm] = useState(initialRadiusKm);

  function handleReset() {
    setFilters(NO_FILTERS);
    setRadiusKm(RADIUS_KM.default);
  }

  async function handleApply() {
    await setRadius(radiusKm);
    onApply(filters);
    onClose();
  }

  return (
    <Sheet
      title={translate('discover.filters.title')}
      onClose={onClose}
      footer={
        <Row>
          <Button
            label={translate('discover.filters.reset')}
            variant="secondary"
            onPress={handleReset}
          />
          <Button fill label={translate('discover.filters.apply')} onPress={handleApply} />
        </Row>
      }
    >
      <DisciplineChips filters={filters} onChange={setFilters} />
      <AgeCategorySelect filters={filters} onChange={setFilters} />
      <WomenQuotaControl filters={filters} onChange={setFilters} />
      <ListCard>
        <SwitchRow
          title={translate('discover.filters.openSpots')}
          subtitle={translate('discover.filters.openSpotsHint')}
          value={filters.hasOpenSpots}
          onChange={(hasOpenSpots) => setFilters({ ...filters, hasOpenSpots })}
        />
      </ListCard>
      <RadiusSlider radiusKm={radiusKm} onChange={setRadiusKm} />
    </Sheet>
  );
}

type FilterFieldProps = { filters: Filters; onChange: (filters: Filters) => void };

function DisciplineChips({ filters, onChange }: FilterFieldProps) {
  return (
    <Field label={translate('discover.filters.discipline')}>
      <Row wrap style={styles.chips}>
        {DISCIPLINES.map((discipline) => (
          <Chip
            key={discipline}
            label={translate(`labels.discipline.${discipline}`)}
            isSelected={hasDisciplines(filters, [discipline])}
            onPress={() => onChange(toggleDisciplines(filters, [discipline]))}
          />
        ))}
      </Row>
    </Field>
  );
}

function AgeCategorySelect({ filters, onChange }: FilterFieldProps) {
  return (
    <Select<AgeCategory | 'any'>
      label={translate('discover.filters.ageCategory')}
      options={[
        { value: 'any', label: translate('discover.filters.anyAge') },
        ...AGE_CATEGORIES.map((value) => ({
          value,
          label: translate(`labels.ageCategory.${value}`),
        })),
      ]}
      value={filters.ageCategory ?? 'any'}
      onChange={(value) =>
        onChange({ ...filters, ageCategory: value === 'any' ? undefined : value })
      }
    />
  );
}

function WomenQuotaControl({ filters, onChange }: FilterFieldProps) {
  const label = translate('discover.filters.womenQuota');
  return (
    <Field label={label}>
      <SegmentedControl<boolean | 'any'>
        label={label}
        options={[
          { value: 'any', label: translate('discover.filters.quota.any') },
          { value: true, label: translate('discover.filters.quota.with') },
          { value: false, label: translate('discover.filters.quota.without') },
        ]}
        value={filters.hasWomenQuota ?? 'any'}
        onChange={(value) =>
          onChange({ ...filters, hasWomenQuota: value === 'any' ? undefined : value })
        }
      />
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
