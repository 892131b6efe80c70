import { createStore } from 'zustand';

import type { Account, Session } from '@/api';
import type { DeviceAdapters } from '@/device';

import { REDIRECT_PATH_KEY, SESSION_KEY } from './storage-keys';

export interface SessionState {
  /** The account is stored with the token so that the app starts signed in while offline. */
  session: Session | null;
  /** The path to open after sign-in and the first profile form, such as an invite. */
  redirectPath: string | null;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  endSession(): Promise<void>;
  setAccount(account: Account): Promise<void>;
  setRedirectPath(redirectPath: string | null): void;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore({
  storage,
  secureStorage,
}: Pick<DeviceAdapters, 'storage' | 'secureStorage'>) {
  return createStore<SessionState>()((set, get) => ({
    session: null,
    redirectPath: null,

    async restoreSession() {
      const [storedSession, redirectPath] = await Promise.all([
        secureStorage.getItem(SESSION_KEY),
        storage.getItem(REDIRECT_PATH_KEY),
      ]);
      set({ session: storedSession ? JSON.parse(storedSession) : null, redirectPath });
    },

    async startSession(session) {
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
      set({ session });
    },

    async endSession() {
      set({ session: null });
      await secureStorage.removeItem(SESSION_KEY);
    },

    async setAccount(account) {
      const { session } = get();
      if (session?.account.id !== account.id) return;
      const updatedSession = { ...session, account };
      set({ session: updatedSession });
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(updatedSession));
    },

    // Stored because the system may close the app while the user reads the code in their mail.
    setRedirectPath(redirectPath) {
      set({ redirectPath });
      const write = redirectPath
        ? storage.setItem(REDIRECT_PATH_KEY, redirectPath)
        : storage.removeItem(REDIRECT_PATH_KEY);
      write.catch(console.warn);
    },
  }));
}
