import type { UseMutationResult } from '@tanstack/react-query';

import type { Match } from '@/api';
import { ConfirmDialog } from '@/components/ui';
import { describeRefusal, getMatchName } from '@/components/volleyball';
import { translate } from '@/i18n';
import { useDiscardScheduleMutation, useMatchControlMutation } from '@/queries/dashboard';

import { useDashboard } from '../dashboard-context';
import { useFinishAction } from './use-finish-action';

export function HandOverDialog({ match }: { match: Match }) {
  const mutation = useMatchControlMutation(match, 'hand-over');
  return <ActionDialog action="handOver" targetName={getMatchName(match)} mutation={mutation} />;
}

export function ResetDialog({ match }: { match: Match }) {
  const mutation = useMatchControlMutation(match, 'reset');
  return <ActionDialog action="reset" targetName={getMatchName(match)} mutation={mutation} />;
}

export function DiscardDialog() {
  const { tournament } = useDashboard();
  const mutation = useDiscardScheduleMutation(tournament.id);
  return (
    <ActionDialog action="discard" targetName={tournament.settings.name} mutation={mutation} />
  );
}

interface ActionDialogProps {
  action: 'handOver' | 'reset' | 'discard';
  targetName: string;
  mutation: UseMutationResult<unknown, Error, void>;
}

function ActionDialog({ action, targetName, mutation }: ActionDialogProps) {
  const { closeDialog } = useDashboard();
  const finishAction = useFinishAction();

  // A discard unmounts this dialog, after which the callbacks of `mutate` would not run.
  async function confirmAction() {
    const [{ status }] = await Promise.allSettled([mutation.mutateAsync()]);
    if (status === 'fulfilled') finishAction(translate(`dashboard.${action}.done`));
  }

  return (
    <ConfirmDialog
      title={translate(`dashboard.${action}.title`)}
      message={translate(`dashboard.${action}.message`, { name: targetName })}
      confirmLabel={translate(`dashboard.${action}.confirm`)}
      isDestructive={action !== 'handOver'}
      isLoading={mutation.isPending}
      error={mutation.error ? describeRefusal(mutation.error) : undefined}
      onConfirm={confirmAction}
      onCancel={closeDialog}
    />
  );
}
