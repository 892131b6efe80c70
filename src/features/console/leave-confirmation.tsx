import { Button, ConfirmDialog, useLeaveGuard } from '@/components/ui';
import { translate } from '@/i18n';

interface LeaveConfirmationProps {
  hasStarted: boolean;
  isMatchWon: boolean;
  onSendResult(): void;
}

/** Asks before any navigation removes the console, Android's back gesture included. */
export function LeaveConfirmation({
  hasStarted,
  isMatchWon,
  onSendResult,
}: LeaveConfirmationProps) {
  const { isBlocked, leave, stay } = useLeaveGuard(hasStarted);
  if (!isBlocked) return null;

  return isMatchWon ? (
    <ConfirmDialog
      title={translate('console.leaving.unsentTitle')}
      message={translate('console.leaving.unsentMessage')}
      confirmLabel={translate('console.sendResult')}
      cancelLabel={translate('console.leaving.stay')}
      onConfirm={onSendResult}
      onCancel={stay}
    >
      <Button
        variant="dangerText"
        label={translate('console.leaving.withoutSending')}
        onPress={leave}
      />
    </ConfirmDialog>
  ) : (
    <ConfirmDialog
      title={translate('console.leaving.title')}
      message={translate('console.leaving.message')}
      confirmLabel={translate('console.leaving.confirm')}
      cancelLabel={translate('console.leaving.stay')}
      onConfirm={leave}
      onCancel={stay}
    />
  );
}
