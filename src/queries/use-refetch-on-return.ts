import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

/** Calls `refetch` whenever the user comes back to a screen that stayed mounted below another. */
export function useRefetchOnReturn(refetch: () => unknown) {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
