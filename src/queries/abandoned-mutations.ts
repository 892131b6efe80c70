import type { QueryClient } from '@tanstack/react-query';

/**
 * Calls `onError` when a mutation fails after the component that would show its error has
 * unmounted. Returns a function that unsubscribes.
 */
export function watchAbandonedMutations(
  queryClient: QueryClient,
  onError: (error: unknown) => void,
): () => void {
  const cache = queryClient.getMutationCache();
  const abandonedMutations = new WeakSet<object>();

  return cache.subscribe((event) => {
    if (event.type === 'observerRemoved') abandonedMutations.add(event.mutation);
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    // Ending a session clears the cache, and its failures are not the next user's concern.
    const isInSession = cache.getAll().includes(event.mutation);
    if (isInSession && abandonedMutations.has(event.mutation)) onError(event.action.error);
  });
}
