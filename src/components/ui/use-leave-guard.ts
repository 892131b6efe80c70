import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

/** While `isEnabled`, holds any navigation that would remove the screen until `leave` or `stay`. */
export function useLeaveGuard(isEnabled: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isBlocked: blockedAction !== null,
    stay: () => setBlockedAction(null),
    leave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
