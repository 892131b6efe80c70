import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/device';

import { createDefaultValues, type WizardValues } from './values';

export interface WizardProgress {
  values: WizardValues;
  stepIndex: number;
}

interface Draft extends WizardProgress {
  /** Sent with every Publish of this draft, so that retries make one tournament. */
  requestId: string;
}

interface DraftState {
  draft: Draft;
  isRestored: boolean;
  updateDraft(changes: Partial<WizardProgress>): void;
  resetDraft(): void;
  finishRestore(): void;
}

export type DraftStore = ReturnType<typeof createDraftStore>;

export const getDraftKey = (userId: string) => `wizard-draft:${userId}`;

function createDraft(): Draft {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  return { requestId: randomUUID(), stepIndex: 0, values: createDefaultValues(timeZone) };
}

/** Holds the unpublished tournament of `userId`, and writes every change to `storage`. */
export function createDraftStore(storage: KeyValueStorage, userId: string) {
  return createStore<DraftState>()(
    persist(
      (set) => ({
        draft: createDraft(),
        isRestored: false,
        updateDraft: (changes) => set(({ draft }) => ({ draft: { ...draft, ...changes } })),
        resetDraft: () => set({ draft: createDraft() }),
        finishRestore: () => set({ isRestored: true }),
      }),
      {
        name: getDraftKey(userId),
        storage: createJSONStorage(() => storage),
        partialize: ({ draft }) => ({ draft }),
        // Also called after a failed read, which then leaves the empty draft.
        onRehydrateStorage: (state) => state.finishRestore,
      },
    ),
  );
}
