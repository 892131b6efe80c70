import { Notice } from '@/components/ui';
import { translate } from '@/i18n';
import { usePendingEventCount } from '@/scoring';

/** Warns about scoring that the server does not hold yet. Renders nothing when there is none. */
export function PendingEventsNotice({ message }: { message: string }) {
  const count = usePendingEventCount();
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={translate('profile.signOut.pendingTitle', { count })}
      message={message}
    />
  );
}
