import { Controller, useForm } from 'react-hook-form';

import type { GuestInput, Team, TeamMember } from '@/api';
import { Button, DateField, FieldMessage, Select, Sheet, TextField } from '@/components/ui';
import { GENDERS } from '@/components/volleyball';
import { getToday, translate } from '@/i18n';
import { applyFormError, validateName } from '@/queries/form-errors';
import { useSaveGuestMutation } from '@/queries/teams';

type GuestSheetProps = {
  teamId: string;
  /** Without a guest, the sheet adds one. */
  guest?: TeamMember;
  /** A personal detail is shown only when a tournament's rule needs it or it is already stored. */
  needsBirthDate?: boolean;
  needsGender?: boolean;
  onSaved?: (team: Team) => void;
  onClose: () => void;
};

export function GuestSheet({
  teamId,
  guest,
  needsBirthDate,
  needsGender,
  onSaved,
  onClose,
}: GuestSheetProps) {
  const mutation = useSaveGuestMutation(teamId, guest?.id);
  const { control, handleSubmit, setError, formState } = useForm<GuestInput>({
    defaultValues: {
      name: guest?.name ?? '',
      birthDate: guest?.guestBirthDate,
      gender: guest?.guestGender,
    },
  });
  const hasBirthDateField = needsBirthDate || guest?.guestBirthDate !== undefined;
  const hasGenderField = needsGender || guest?.guestGender !== undefined;

  const submit = handleSubmit((values) => {
    if (mutation.isPending) return;
    mutation.mutate(values, {
      onSuccess(team) {
        onSaved?.(team);
        onClose();
      },
      onError: (error) => applyFormError(error, setError, ['name', 'birthDate']),
    });
  });

  return (
    <Sheet
      title={translate(guest ? 'teams.guest.edit' : 'teams.guest.add')}
      subtitle={translate('teams.guest.addHint')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={formState.errors.root?.message} />
          <Button
            label={translate(guest ? 'common.save' : 'teams.guest.submit')}
            isLoading={mutation.isPending}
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
            label={translate('teams.guest.name')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!guest}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={hasBirthDateField || hasGenderField ? undefined : submit}
          />
        )}
      />
      {hasBirthDateField && (
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <DateField
              label={translate('teams.guest.birthDate')}
              startsWithYear
              maxDate={getToday()}
              value={field.value ?? null}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {hasGenderField && (
        <Controller
          control={control}
          name="gender"
          render={({ field }) => (
            <Select
              label={translate('teams.guest.gender')}
              options={GENDERS.map((value) => ({
                value,
                label: translate(`labels.gender.${value}`),
              }))}
              value={field.value ?? null}
              onChange={field.onChange}
            />
          )}
        />
      )}
      {(hasBirthDateField || hasGenderField) && (
        <FieldMessage hint={translate('teams.guest.detailsNote')} />
      )}
    </Sheet>
  );
}
