import { translate } from '@/i18n';

import { ConfirmDialog } from './confirm-dialog';
import { useLeaveGuard } from './use-leave-guard';

/** While `hasChanges`, asks before any navigation removes the screen, the back gesture included. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { isBlocked, leave, stay } = useLeaveGuard(hasChanges);
  if (!isBlocked) return null;

  return (
    <ConfirmDialog
      isDestructive
      title={translate('common.unsavedChanges.title')}
      confirmLabel={translate('common.unsavedChanges.discard')}
      cancelLabel={translate('common.unsavedChanges.keepEditing')}
      onConfirm={leave}
      onCancel={stay}
    />
  );
}
