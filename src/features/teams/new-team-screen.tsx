import { useRouter } from 'expo-router';

import { TeamFields, useTeamForm } from '@/components/roster';
import { Button, Column, Notice, Screen } from '@/components/ui';
import { translate } from '@/i18n';
import { useCreateTeamMutation } from '@/queries/teams';

export function NewTeamScreen() {
  const router = useRouter();
  const mutation = useCreateTeamMutation();
  const teamForm = useTeamForm({
    defaultValues: { name: '', discipline: 'indoor6' },
    mutation,
    onSaved: (team) => router.replace(`/teams/${team.id}`),
  });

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
    </Screen>
  );
}
