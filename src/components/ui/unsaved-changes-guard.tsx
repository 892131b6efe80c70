import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { translate } from '@/i18n';

import { ConfirmDialog } from './confirm-dialog';

/** While `hasChanges`, asks before any navigation removes the screen, the back gesture included. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      isDestructive
      title={translate('common.unsavedChanges.title')}
      confirmLabel={translate('common.unsavedChanges.discard')}
      cancelLabel={translate('common.unsavedChanges.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
