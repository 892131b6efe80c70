import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Button, ConfirmDialog } from '@/components/ui';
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasStarted, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const stay = () => setBlockedAction(null);
  const leave = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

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
