import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Facility, Surface } from '@/api';
import { formatDistance } from '@/components/location';
import {
  Button,
  Column,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryContent,
  Row,
  Text,
  TextField,
} from '@/components/ui';
import { joinDetails, translate } from '@/i18n';
import { MAX_SEARCH_TEXT_LENGTH, useFacilitySearchQuery } from '@/queries/places';
import { useSearchAreaQuery } from '@/queries/search-area';

import { AddVenueSheet } from './add-venue-sheet';
import { SurfaceThumbnail } from './surface-thumbnail';

interface FacilitySearchProps {
  selectedFacilities: Facility[];
  defaultSurface: Surface;
  onSelect: (facility: Facility) => void;
}

export function FacilitySearch({
  selectedFacilities,
  defaultSurface,
  onSelect,
}: FacilitySearchProps) {
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const searchArea = useSearchAreaQuery().data ?? undefined;
  const near = selectedFacilities[0] ?? searchArea;
  const query = useFacilitySearchQuery(text, near);
  const isUnselected = (facility: Facility) =>
    selectedFacilities.every(({ id }) => id !== facility.id);

  return (
    <Column>
      <TextField
        label={translate('wizard.courts.search')}
        isLabelHidden
        icon="search"
        placeholder={translate('wizard.courts.searchPlaceholder')}
        value={text}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={setText}
      />
      <Row justify="space-between">
        <Text role="heading" variant="label" color="textSecondary">
          {translate(near ? 'wizard.courts.nearby' : 'wizard.courts.results')}
        </Text>
        <Button
          label={translate('wizard.courts.addMissing')}
          icon="add"
          variant="text"
          onPress={() => setIsAdding(true)}
        />
      </Row>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(facilities) => (
          <FacilityList
            facilities={facilities.filter(isUnselected)}
            text={text.trim()}
            onSelect={onSelect}
          />
        )}
      </QueryContent>
      <AddVenueSheet
        isVisible={isAdding}
        defaultName={text.trim()}
        defaultSurface={defaultSurface}
        near={near}
        onAdd={onSelect}
        onClose={() => setIsAdding(false)}
      />
    </Column>
  );
}

interface FacilityListProps {
  facilities: Facility[];
  text: string;
  onSelect: (facility: Facility) => void;
}

function FacilityList({ facilities, text, onSelect }: FacilityListProps) {
  if (facilities.length === 0) {
    return (
      <Text color="textSecondary" aria-live="polite">
        {translate(text ? 'wizard.courts.noMatch' : 'wizard.courts.noVenues', { text })}
      </Text>
    );
  }
  return (
    <ListCard>
      {facilities.map((facility) => (
        <ListRow
          key={facility.id}
          title={facility.name}
          subtitle={`${facility.address}\n${describeCourts(facility)}`}
          leading={<SurfaceThumbnail surface={facility.surface} />}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(facility);
          }}
        />
      ))}
    </ListCard>
  );
}

function describeCourts({ surface, courts, distanceKm }: Facility): string {
  return joinDetails(
    translate(`labels.surface.${surface}`),
    translate('labels.courtCount', { count: courts.length }),
    distanceKm !== undefined && formatDistance(distanceKm),
  );
}
