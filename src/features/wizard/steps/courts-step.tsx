import { useState } from 'react';

import type { Facility } from '@/api';
import { Button, FieldMessage } from '@/components/ui';
import { getUsualSurface } from '@/components/volleyball';
import { translate } from '@/i18n';

import { FacilityCard } from '../venues/facility-card';
import { FacilitySearch } from '../venues/facility-search';
import { StepHeading } from './step-heading';
import { getLockReason, type StepProps } from './step-props';

const listCourtIds = (facility: Facility) => facility.courts.map((court) => court.id);

export function CourtsStep({ values, errors, saved, onChange }: StepProps) {
  const { facilities, courtIds } = values;
  const [isAddingAnother, setIsAddingAnother] = useState(false);
  const lockReason = getLockReason(saved, 'courtIds');
  const isSearching = isAddingAnother || facilities.length === 0;

  /** Orders the ids by facility, because the API takes the first court's facility as the venue. */
  function selectCourts(newFacilities: Facility[], selectedIds: string[]) {
    onChange({
      facilities: newFacilities,
      courtIds: newFacilities.flatMap(listCourtIds).filter((id) => selectedIds.includes(id)),
    });
  }

  function addFacility(facility: Facility) {
    setIsAddingAnother(false);
    selectCourts([...facilities, facility], [...courtIds, ...listCourtIds(facility)]);
  }

  function changeCourts(facility: Facility, selectedIds: string[]) {
    const replaceFacility = (listed: Facility) => (listed.id === facility.id ? facility : listed);
    selectCourts(facilities.map(replaceFacility), selectedIds);
  }

  return (
    <>
      <StepHeading
        title={translate('wizard.courts.title')}
        intro={translate('wizard.courts.intro')}
        lockReason={lockReason}
      />
      {facilities.map((facility) => (
        <FacilityCard
          key={facility.id}
          facility={facility}
          courtIds={courtIds}
          disabled={Boolean(lockReason)}
          onChange={changeCourts}
          onRemove={() =>
            selectCourts(
              facilities.filter(({ id }) => id !== facility.id),
              courtIds,
            )
          }
        />
      ))}
      <FieldMessage error={errors.courtIds} />
      {isSearching && (
        <FacilitySearch
          selectedFacilities={facilities}
          defaultSurface={getUsualSurface(values.discipline)}
          onSelect={addFacility}
        />
      )}
      {!isSearching && !lockReason && (
        <Button
          label={translate('wizard.courts.addAnother')}
          icon="add"
          variant="text"
          onPress={() => setIsAddingAnother(true)}
        />
      )}
    </>
  );
}
