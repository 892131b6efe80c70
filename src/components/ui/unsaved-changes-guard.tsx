import { DiscardChangesDialog } from './discard-changes-dialog';
import { useLeaveGuard } from './use-leave-guard';

/** While `hasChanges`, asks before any navigation removes the screen, the back gesture included. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { isBlocked, leave, stay } = useLeaveGuard(hasChanges);
  if (!isBlocked) return null;

  return <DiscardChangesDialog onDiscard={leave} onCancel={stay} />;
}
