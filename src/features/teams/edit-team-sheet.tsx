import type { Team } from '@/api';
import { TeamFields, useTeamForm } from '@/components/roster';
import { Button, Sheet } from '@/components/ui';
import { translate } from '@/i18n';
import { useUpdateTeamMutation } from '@/queries/teams';

export function EditTeamSheet({ team, onClose }: { team: Team; onClose: () => void }) {
  const mutation = useUpdateTeamMutation(team.id);
  const teamForm = useTeamForm({
    defaultValues: { name: team.name, discipline: team.discipline },
    mutation,
    onSaved: onClose,
  });

  return (
    <Sheet
      title={translate('teams.form.editTitle')}
      hasChanges={teamForm.form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={translate('common.save')}
          isLoading={mutation.isPending}
          onPress={teamForm.submit}
        />
      }
    >
      <TeamFields {...teamForm} />
    </Sheet>
  );
}
