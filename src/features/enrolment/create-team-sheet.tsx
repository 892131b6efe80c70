import type { TournamentInput } from '@/api';
import { TeamFields, useTeamForm } from '@/components/roster';
import { Button, Sheet } from '@/components/ui';
import { joinDetails, translate } from '@/i18n';
import { useCreateTeamMutation } from '@/queries/teams';

type CreateTeamSheetProps = {
  settings: TournamentInput;
  onCreated: (teamId: string) => void;
  onClose: () => void;
};

export function CreateTeamSheet({ settings, onCreated, onClose }: CreateTeamSheetProps) {
  const mutation = useCreateTeamMutation();
  const teamForm = useTeamForm({
    defaultValues: { name: '', discipline: settings.discipline },
    mutation,
    onSaved(team) {
      onCreated(team.id);
      onClose();
    },
  });

  return (
    <Sheet
      title={translate('teams.form.newTitle')}
      subtitle={joinDetails(
        translate(`labels.discipline.${settings.discipline}`),
        translate('enrolment.forTournament', { name: settings.name }),
      )}
      hasChanges={teamForm.form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={translate('teams.form.create')}
          isLoading={mutation.isPending}
          onPress={teamForm.submit}
        />
      }
    >
      <TeamFields {...teamForm} isDisciplineFixed />
    </Sheet>
  );
}
