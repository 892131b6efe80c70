import { getErrorMessage, type Enrolment } from '@/api';
import { ConfirmDialog, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { useWithdrawEnrolmentMutation } from '@/queries/enrolments';

type WithdrawDialogProps = {
  enrolment: Enrolment;
  /** A captain withdraws; the organizer declines a pending team or removes a confirmed one. */
  action: 'withdraw' | 'decline' | 'remove';
  onDone: () => void;
  onCancel: () => void;
};

export function WithdrawDialog({ enrolment, action, onDone, onCancel }: WithdrawDialogProps) {
  const mutation = useWithdrawEnrolmentMutation(enrolment.tournamentId);
  const { name } = enrolment.team;

  function handleSuccess() {
    showToast(translate(`enrolment.${action}.done`, { name }));
    onDone();
  }

  return (
    <ConfirmDialog
      isDestructive
      title={translate(`enrolment.${action}.title`, { name })}
      message={translate(`enrolment.${action}.message`)}
      confirmLabel={translate(`enrolment.${action}.confirm`)}
      isLoading={mutation.isPending}
      error={mutation.isError ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(enrolment.id, { onSuccess: handleSuccess })}
      onCancel={onCancel}
    />
  );
}
