import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, ConfirmDialog, QueryContent, Screen, showToast, Text } from '@/components/ui';
import { translate } from '@/i18n';
import { useDeleteAccountMutation, useDeletionPreviewQuery } from '@/queries/account';
import { useAccount } from '@/session';

import { DeletionEffects } from './deletion-effects';
import { PendingEventsNotice } from './pending-events-notice';

export function DeleteAccountScreen() {
  const account = useAccount();
  const previewQuery = useDeletionPreviewQuery();
  const deleteAccount = useDeleteAccountMutation(() =>
    showToast(translate('profile.deletion.done')),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  if (!account?.profile) return null;

  function cancelDeletion() {
    setIsConfirming(false);
    deleteAccount.reset();
  }

  return (
    <Screen
      title={translate('profile.deletion.title')}
      fallbackHref="/profile"
      footer={
        previewQuery.data && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={translate('profile.deletion.action')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <QueryContent query={previewQuery}>
        {(preview) => (
          <>
            <Text color="textSecondary">{translate('profile.deletion.message')}</Text>
            <PendingEventsNotice message={translate('profile.deletion.pendingMessage')} />
            <DeletionEffects preview={preview} />
          </>
        )}
      </QueryContent>
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={translate('profile.deletion.confirmTitle', { name: account.profile.displayName })}
        message={translate('profile.deletion.confirmMessage', { email: account.email })}
        confirmLabel={translate('profile.deletion.confirm')}
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
        onConfirm={() => deleteAccount.mutate()}
        onCancel={cancelDeletion}
      />
    </Screen>
  );
}
