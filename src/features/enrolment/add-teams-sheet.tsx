import { useState } from 'react';

import { getErrorMessage, getFieldErrors, type FieldError, type Tournament } from '@/api';
import { Button, Sheet, showToast, TextField } from '@/components/ui';
import { translate, translateFieldError } from '@/i18n';
import { useAddOrganizerTeamsMutation } from '@/queries/enrolments';

function describeFieldError(fieldError: FieldError): string {
  const { code, limit, value } = fieldError;
  if (code === 'too_many' && limit !== undefined)
    return translate('enrolment.addTeams.tooMany', { count: limit });
  if (code === 'too_long' && limit !== undefined && value) {
    return translate('enrolment.addTeams.nameTooLong', { name: value, limit });
  }
  return translateFieldError(fieldError);
}

function describeError(error: Error): string {
  const fieldErrors = getFieldErrors(error);
  if (fieldErrors.length === 0) return getErrorMessage(error);
  return [...new Set(fieldErrors.map(describeFieldError))].join('\n');
}

type AddTeamsSheetProps = { isVisible: boolean; tournament: Tournament; onClose: () => void };

/** Stays mounted while hidden, so that closing it by accident keeps the typed list. */
export function AddTeamsSheet({ isVisible, tournament, onClose }: AddTeamsSheetProps) {
  const mutation = useAddOrganizerTeamsMutation(tournament.id);
  const [names, setNames] = useState('');
  const lineCount = names.split(/[\r\n]/).filter((line) => line.trim() !== '').length;

  function submit() {
    mutation.mutate(names, {
      onSuccess(enrolments) {
        setNames('');
        onClose();
        showToast(translate('enrolment.addTeams.done', { count: enrolments.length }));
      },
    });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={translate('enrolment.addTeams.title')}
      subtitle={translate('labels.openSpots', { count: tournament.openSpots })}
      isSaving={mutation.isPending}
      onClose={onClose}
      footer={
        <Button
          label={translate('enrolment.addTeams.submit', { count: lineCount })}
          isLoading={mutation.isPending}
          onPress={submit}
        />
      }
    >
      <TextField
        multiline
        numberOfLines={6}
        label={translate('enrolment.addTeams.label')}
        placeholder={translate('enrolment.addTeams.placeholder')}
        hint={translate('enrolment.addTeams.hint')}
        autoCapitalize="words"
        autoCorrect={false}
        value={names}
        error={mutation.isError ? describeError(mutation.error) : undefined}
        onChangeText={setNames}
      />
    </Sheet>
  );
}
