import { showToast } from '@/components/ui';

import { useDashboard } from '../dashboard-context';

/** Returns a function that closes the open dialog and confirms its action with a toast. */
export function useFinishAction() {
  const { closeDialog } = useDashboard();
  return (message: string) => {
    closeDialog();
    showToast(message);
  };
}
