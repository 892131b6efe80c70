import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

/**
 * While `isEnabled`, the system's back button and gesture call `onBack` and stay on the screen.
 * Returns a function that runs a navigation without being intercepted.
 */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const isBack = action.type === 'GO_BACK' || action.type === 'POP';
    if (isBack && !isLeaving.current) onBack();
    else navigation.dispatch(action);
  });

  return (navigate: () => void) => {
    isLeaving.current = true;
    navigate();
  };
}
