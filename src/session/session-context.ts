import { useStore } from 'zustand';

import type { Account } from '@/api';
import { createRequiredContext } from '@/device';

import type { SessionState, SessionStore } from './session-store';

export const [SessionContext, useSessionStore] =
  createRequiredContext<SessionStore>('SessionContext');

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSessionStore(), selector);
}

/** Undefined while signed out, which a protected screen can see once as it unmounts. */
export function useAccount(): Account | undefined {
  return useSession((state) => state.session?.account);
}
