import { StyleSheet } from 'react-native';

import type { Facility } from '@/api';
import { Card, Chip, Column, IconButton, Row, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { useFacilitySearchQuery } from '@/queries/places';

import { SurfaceThumbnail } from './surface-thumbnail';

interface FacilityCardProps {
  facility: Facility;
  /** The selected courts of every facility. */
  courtIds: string[];
  disabled: boolean;
  onChange: (facility: Facility, courtIds: string[]) => void;
  onRemove: () => void;
}

export function FacilityCard({
  facility,
  courtIds,
  disabled,
  onChange,
  onRemove,
}: FacilityCardProps) {
  // A saved tournament lists only the courts in use; the registry has the rest.
  const { data: matches } = useFacilitySearchQuery(facility.name, facility);
  const fullFacility = matches?.find(({ id }) => id === facility.id) ?? facility;
  const selectedCount = fullFacility.courts.filter(({ id }) => courtIds.includes(id)).length;

  function toggleCourt(courtId: string) {
    const otherIds = courtIds.filter((id) => id !== courtId);
    onChange(fullFacility, courtIds.includes(courtId) ? otherIds : [...otherIds, courtId]);
  }

  return (
    <Card aria-label={facility.name}>
      <Row gap="md">
        <SurfaceThumbnail surface={facility.surface} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{facility.name}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {facility.address}
          </Text>
        </Column>
        {!disabled && (
          <IconButton
            icon="close"
            label={translate('wizard.courts.remove', { name: facility.name })}
            onPress={onRemove}
          />
        )}
      </Row>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {translate('wizard.courts.selected', { count: selectedCount })}
        </Text>
        <Row wrap style={styles.courts}>
          {fullFacility.courts.map(({ id, label }) => (
            <Chip
              key={id}
              label={label}
              icon={courtIds.includes(id) ? 'checkmark' : 'add'}
              isSelected={courtIds.includes(id)}
              disabled={disabled}
              onPress={() => toggleCourt(id)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ courts: { rowGap: 0 } });
