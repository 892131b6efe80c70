import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '@/theme';

/**
 * Returns a list's `refreshControl`. It spins only for a pull, not for background refetches.
 * `topInset` moves the spinner below the status bar, for a list that extends under it.
 */
export function useRefreshControl(onRefresh: (() => unknown) | undefined, topInset?: number) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={topInset}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
