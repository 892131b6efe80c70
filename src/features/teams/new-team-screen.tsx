import { Redirect } from 'expo-router';

import { TeamFields, useTeamForm } from '@/components/roster';
import { Button, Column, Notice, Screen, UnsavedChangesGuard } from '@/components/ui';
import { translate } from '@/i18n';
import { useCreateTeamMutation } from '@/queries/teams';

export function NewTeamScreen() {
  const mutation = useCreateTeamMutation();
  const teamForm = useTeamForm({
    defaultValues: { name: '', discipline: 'indoor6' },
    mutation,
  });
  const { isDirty } = teamForm.form.formState;
  if (mutation.isSuccess) return <Redirect href={`/teams/${mutation.data.id}`} />;

  return (
    <Screen
      title={translate('teams.form.newTitle')}
      fallbackHref="/my-teams"
      footer={
        <Button
          label={translate('teams.form.create')}
          isLoading={mutation.isPending}
          onPress={teamForm.submit}
        />
      }
    >
      <Column gap="screen">
        <TeamFields {...teamForm} />
        <Notice message={translate('teams.form.captainNote')} />
      </Column>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </Screen>
  );
}
