import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, ConfirmDialog, showToast } from '@/components/ui';
import { translate } from '@/i18n';
import { useRegenerateInviteMutation, type InviteTarget } from '@/queries/invites';

export function RegenerateButton({ target, name }: { target: InviteTarget; name: string }) {
  const regenerate = useRegenerateInviteMutation(target);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = translate('invites.regenerate.action');

  function handleOpen() {
    regenerate.reset();
    setIsConfirming(true);
  }

  function handleSuccess() {
    setIsConfirming(false);
    showToast(translate('invites.regenerate.done'));
  }

  return (
    <>
      <Button label={label} icon="refresh" variant="text" onPress={handleOpen} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('invites.regenerate.title', { name })}
        message={translate(`invites.regenerate.${target.kind}`)}
        confirmLabel={label}
        cancelLabel={translate('invites.regenerate.keep')}
        isLoading={regenerate.isPending}
        error={regenerate.error ? getErrorMessage(regenerate.error) : undefined}
        onConfirm={() => regenerate.mutate(undefined, { onSuccess: handleSuccess })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
