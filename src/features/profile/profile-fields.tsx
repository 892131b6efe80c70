import { Controller, type Control } from 'react-hook-form';

import { CheckRow, Column, DateField, Field, ListCard, Notice, TextField } from '@/components/ui';
import { GENDERS } from '@/components/volleyball';
import { getToday, translate } from '@/i18n';
import { validateName } from '@/queries/form-errors';

import type { ProfileFormValues } from './use-profile-form';

export function ProfileFields({ control }: { control: Control<ProfileFormValues> }) {
  return (
    <Column gap="lg">
      <Controller
        control={control}
        name="displayName"
        rules={{ validate: validateName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={translate('profile.details.displayName')}
            hint={translate('profile.details.displayNameHint')}
            icon="person-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoComplete="name"
            autoCapitalize="words"
            returnKeyType="done"
          />
        )}
      />
      <Controller
        control={control}
        name="birthDate"
        rules={{ required: translate('profile.details.birthDateRequired') }}
        render={({ field, fieldState }) => (
          <DateField
            label={translate('profile.details.birthDate')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            maxDate={getToday()}
            startsWithYear
          />
        )}
      />
      <Controller
        control={control}
        name="gender"
        rules={{ required: translate('profile.details.genderRequired') }}
        render={({ field, fieldState }) => (
          <Field label={translate('profile.details.gender')} error={fieldState.error?.message}>
            <ListCard>
              {GENDERS.map((gender) => (
                <CheckRow
                  key={gender}
                  role="radio"
                  title={translate(`labels.gender.${gender}`)}
                  isChecked={field.value === gender}
                  onChange={() => field.onChange(gender)}
                />
              ))}
            </ListCard>
          </Field>
        )}
      />
      <Notice icon="lock-closed-outline" message={translate('profile.details.privacy')} />
    </Column>
  );
}
