import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Facility, Surface } from '@/api';
import {
  Button,
  Field,
  FieldMessage,
  ListCard,
  NumberStepper,
  SegmentedControl,
  Sheet,
  TextField,
} from '@/components/ui';
import { isInRange } from '@/components/volleyball/pool-format';
import type { Coordinate } from '@/device';
import { translate } from '@/i18n';
import { applyFormError, validateName, validateTextLength } from '@/queries/form-errors';
import { useAddFacilityMutation } from '@/queries/places';

import { MAX_COURT_COUNT } from '../validation';
import { PositionField, type VenuePosition } from './position-field';

const SURFACES = ['sand', 'indoor', 'grass'] as const;
const COURT_COUNT_RANGE = { min: 1, max: MAX_COURT_COUNT };
const MAX_ADDRESS_LENGTH = 200;

interface VenueValues {
  name: string;
  address: string;
  surface: Surface;
  courtCount: number | null;
  position: VenuePosition | null;
}

interface AddVenueSheetProps {
  isVisible: boolean;
  defaultName: string;
  defaultSurface: Surface;
  near?: Coordinate;
  onAdd: (facility: Facility) => void;
  onClose: () => void;
}

/** Stays mounted while hidden, so that closing it by accident keeps what was typed. */
export function AddVenueSheet(props: AddVenueSheetProps) {
  const { isVisible, defaultName, defaultSurface, near, onAdd, onClose } = props;
  const addFacility = useAddFacilityMutation();
  const { control, formState, getFieldState, handleSubmit, setError, setValue } =
    useForm<VenueValues>({
      defaultValues: {
        name: '',
        address: '',
        surface: defaultSurface,
        courtCount: 2,
        position: null,
      },
    });

  useEffect(() => {
    if (!getFieldState('name').isTouched) setValue('name', defaultName);
  }, [defaultName, getFieldState, setValue]);

  const submit = handleSubmit(({ position, courtCount, ...values }) => {
    if (!position || courtCount === null) return;
    addFacility.mutate(
      { ...values, ...position.coordinate, courtCount },
      {
        onSuccess: onAdd,
        onError: (error) => applyFormError(error, setError, ['name', 'address', 'courtCount']),
      },
    );
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={translate('wizard.venue.title')}
      subtitle={translate('wizard.venue.subtitle')}
      isSaving={addFacility.isPending}
      onClose={onClose}
      footer={
        <>
          <FieldMessage
            error={formState.errors.root?.message ?? formState.errors.position?.message}
          />
          <Button
            label={translate('wizard.venue.submit')}
            isLoading={addFacility.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="name"
        rules={{ validate: validateName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('wizard.venue.name')}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <Controller
        control={control}
        name="address"
        rules={{ validate: validateTextLength(1, MAX_ADDRESS_LENGTH) }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('wizard.venue.address')}
            placeholder={translate('wizard.venue.addressPlaceholder')}
            value={field.value}
            error={fieldState.error?.message}
            autoCapitalize="words"
            autoComplete="street-address"
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="surface"
        render={({ field }) => (
          <Field label={translate('wizard.venue.surface')}>
            <SegmentedControl
              label={translate('wizard.venue.surface')}
              options={SURFACES.map((value) => ({
                value,
                label: translate(`labels.surface.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="courtCount"
        rules={{ validate: validateCourtCount }}
        render={({ field, fieldState }) => (
          <ListCard>
            <NumberStepper
              {...COURT_COUNT_RANGE}
              label={translate('wizard.venue.courtCount')}
              hint={translate('wizard.venue.courtCountHint')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          </ListCard>
        )}
      />
      <Controller
        control={control}
        name="position"
        rules={{ required: translate('wizard.venue.positionRequired') }}
        render={({ field }) => (
          <PositionField value={field.value} near={near} onChange={field.onChange} />
        )}
      />
    </Sheet>
  );
}

function validateCourtCount(courtCount: number | null): string | true {
  return (
    isInRange(courtCount, COURT_COUNT_RANGE) ||
    translate('wizard.venue.courtCountRange', COURT_COUNT_RANGE)
  );
}
