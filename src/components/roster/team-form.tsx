import type { UseMutationResult } from '@tanstack/react-query';
import { Controller, useForm, type UseFormReturn } from 'react-hook-form';

import { getFieldErrors, type Team, type TeamInput } from '@/api';
import { FieldMessage, Select, TextField } from '@/components/ui';
import { DISCIPLINES } from '@/components/volleyball';
import { translate } from '@/i18n';
import { applyFormError, validateName } from '@/queries/form-errors';

type TeamFormOptions = {
  defaultValues: TeamInput;
  mutation: UseMutationResult<Team, Error, TeamInput>;
  onSaved?: (team: Team) => void;
};

export function useTeamForm({ defaultValues, mutation, onSaved }: TeamFormOptions) {
  const form = useForm<TeamInput>({ defaultValues });

  function showError(error: Error) {
    if (getFieldErrors(error).some(({ code }) => code === 'locked')) {
      form.setError('discipline', { message: translate('teams.form.disciplineLocked') });
    } else {
      applyFormError(error, form.setError, ['name']);
    }
  }

  const submit = form.handleSubmit((values) => {
    if (!mutation.isPending) mutation.mutate(values, { onSuccess: onSaved, onError: showError });
  });
  return { form, submit, errorMessage: form.formState.errors.root?.message };
}

type TeamFieldsProps = {
  form: UseFormReturn<TeamInput>;
  submit: () => void;
  errorMessage: string | undefined;
  /** Hides the discipline, where a tournament has already decided it. */
  isDisciplineFixed?: boolean;
};

export function TeamFields({ form, submit, errorMessage, isDisciplineFixed }: TeamFieldsProps) {
  return (
    <>
      <Controller
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        render={({ field, fieldState }) => (
          <TextField
            label={translate('teams.form.name')}
            placeholder={translate('teams.form.namePlaceholder')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={field.value === ''}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={isDisciplineFixed ? submit : undefined}
          />
        )}
      />
      {!isDisciplineFixed && (
        <Controller
          control={form.control}
          name="discipline"
          render={({ field, fieldState }) => (
            <Select
              label={translate('teams.form.discipline')}
              options={DISCIPLINES.map((value) => ({
                value,
                label: translate(`labels.discipline.${value}`),
              }))}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FieldMessage error={errorMessage} />
    </>
  );
}
