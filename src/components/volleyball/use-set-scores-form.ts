import { useState } from 'react';

import type { MatchRules, SetScore, Side } from '@/api';
import { translate } from '@/i18n';
import { findResultError } from '@/scoring/rules/result-validation';
import { getRequiredSetCount, SIDES } from '@/scoring/rules/sets';

type SetScoreDraft = Record<Side, number | null>;

const EMPTY_SET: SetScoreDraft = { home: null, away: null };

export type SetScoresFormState = ReturnType<typeof useSetScoresForm>;

function isFilledIn(draft: SetScoreDraft): draft is SetScore {
  return draft.home !== null && draft.away !== null;
}

/** Returns the sets up to the first one that is not filled in. */
function takeFilledSets(drafts: SetScoreDraft[]): SetScore[] {
  const firstGapIndex = drafts.findIndex((draft) => !isFilledIn(draft));
  return drafts.slice(0, firstGapIndex === -1 ? undefined : firstGapIndex).filter(isFilledIn);
}

/** Holds a typed result. `setScores` is null until it is a legal finished match under `rules`. */
export function useSetScoresForm(rules: MatchRules, initialScores: readonly SetScore[] = []) {
  const [initialDrafts] = useState<SetScoreDraft[]>(() =>
    Array.from({ length: rules.bestOf }, (_, index) => initialScores[index] ?? EMPTY_SET),
  );
  const [drafts, setDrafts] = useState(initialDrafts);
  const filledSets = takeFilledSets(drafts);
  const error = findResultError(rules, filledSets);

  // Sets after the match is won are hidden and ignored, so editing never needs a set cleared.
  const isFinished = error === null || error.code === 'extra_set';
  const playedSetCount = error?.setIndex ?? filledSets.length;
  const openSetCount = Math.max(
    getRequiredSetCount(rules),
    playedSetCount + 1,
    drafts.findLastIndex((draft) => draft.home !== null || draft.away !== null) + 1,
  );

  function setPoints(setIndex: number, side: Side, points: number | null) {
    setDrafts((current) =>
      current.map((draft, index) => (index === setIndex ? { ...draft, [side]: points } : draft)),
    );
  }

  return {
    filledSets,
    isDirty: drafts.some((draft, index) =>
      SIDES.some((side) => draft[side] !== initialDrafts[index]?.[side]),
    ),
    visibleSets: drafts.slice(0, isFinished ? playedSetCount : openSetCount),
    setScores: isFinished ? filledSets.slice(0, playedSetCount) : null,
    /** The set whose typed score is illegal. A set that is still empty is not an error. */
    invalidSetIndex: isFinished || error.code === 'missing_set' ? null : error.setIndex,
    /** Why `setScores` is null, for a button's `disabledReason`. */
    problem:
      error === null || error.code === 'extra_set'
        ? undefined
        : translate(`results.setScores.${error.code}`, {
            number: error.setIndex + 1,
            points: error.targetPoints,
          }),
    setPoints,
  };
}
