import { ConfirmDialog } from '@/components/ui';
import { translate } from '@/i18n';
import { useSignOutMutation } from '@/queries/account';

import { PendingEventsNotice } from './pending-events-notice';

interface SignOutDialogProps {
  email: string;
  onCancel: () => void;
}

export function SignOutDialog({ email, onCancel }: SignOutDialogProps) {
  const signOut = useSignOutMutation();
  return (
    <ConfirmDialog
      title={translate('profile.signOut.title')}
      message={translate('profile.signOut.message', { email })}
      confirmLabel={translate('profile.signOut.action')}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onCancel}
    >
      <PendingEventsNotice message={translate('profile.signOut.pendingMessage')} />
    </ConfirmDialog>
  );
}
