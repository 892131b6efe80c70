import { getErrorMessage, type Tournament } from '@/api';
import { ConfirmDialog, showToast, useGoBack } from '@/components/ui';
import { translate } from '@/i18n';
import { useCancelTournamentMutation, useDeleteTournamentMutation } from '@/queries/tournaments';

type DialogProps = { tournament: Tournament; onClose: () => void };

/** Success needs no handler: the cancelled tournament replaces the menu that owns this dialog. */
export function CancelTournamentDialog({ tournament, onClose }: DialogProps) {
  const { mutate, isPending, error } = useCancelTournamentMutation(tournament.id);
  return (
    <ConfirmDialog
      isDestructive
      title={translate('tournament.cancelDialog.title', { name: tournament.settings.name })}
      message={translate('tournament.cancelDialog.message')}
      confirmLabel={translate('tournament.actions.cancel')}
      cancelLabel={translate('tournament.keep')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate()}
      onCancel={onClose}
    />
  );
}

export function DeleteDraftDialog({ tournament, onClose }: DialogProps) {
  const goBack = useGoBack('/my-games');
  const { mutateAsync, isPending, error } = useDeleteTournamentMutation(tournament.id);

  // The socket can report the deletion first and unmount this dialog, which drops the callbacks
  // passed to `mutate`.
  async function deleteDraft() {
    const [result] = await Promise.allSettled([mutateAsync()]);
    if (result.status === 'rejected') return;
    onClose();
    showToast(translate('tournament.deleteDialog.done'));
    goBack();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={translate('tournament.deleteDialog.title', { name: tournament.settings.name })}
      message={translate('tournament.deleteDialog.message')}
      confirmLabel={translate('tournament.actions.deleteDraft')}
      cancelLabel={translate('tournament.keep')}
      isLoading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={deleteDraft}
      onCancel={onClose}
    />
  );
}
