import { translate } from '@/i18n';

import { ConfirmDialog } from './confirm-dialog';

type DiscardChangesDialogProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardChangesDialog({ onDiscard, onCancel }: DiscardChangesDialogProps) {
  return (
    <ConfirmDialog
      isDestructive
      title={translate('common.unsavedChanges.title')}
      confirmLabel={translate('common.unsavedChanges.discard')}
      cancelLabel={translate('common.unsavedChanges.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
