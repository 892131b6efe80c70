import { useLocalSearchParams } from 'expo-router';

import { parseInvite } from './parse-invite';

/** Returns the route's code in canonical form, or null when the link was cut short or mangled. */
export function useInviteCodeParam(): string | null {
  const { code } = useLocalSearchParams<{ code: string }>();
  return parseInvite(code)?.code ?? null;
}
