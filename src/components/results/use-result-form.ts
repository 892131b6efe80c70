import { useState } from 'react';

import type {
  ConcedingSide,
  DecisionInput,
  Match,
  MatchSnapshot,
  ResultType,
  SetScore,
} from '@/api';
import {
  useSetScoresForm,
  type SetScoresFormState,
} from '@/components/volleyball/use-set-scores-form';
import { translate } from '@/i18n';
import { findResultError } from '@/scoring/rules/result-validation';

type Result = Pick<DecisionInput, 'resultType' | 'concedingSide' | 'setScores'>;

const CONCEDING_SIDES: Record<ResultType, ConcedingSide[]> = {
  played: [],
  forfeit: ['home', 'away', 'both'],
  retired: ['home', 'away'],
};

/** Relaxes `form` for a retirement: the last set may be unfinished, and nobody may have won yet. */
function toRetirementForm(form: SetScoresFormState, { rules }: Match): SetScoresFormState {
  const { filledSets, visibleSets, setScores } = form;
  if (setScores) {
    return { ...form, setScores: null, problem: translate('results.entry.alreadyWon') };
  }
  const error = findResultError(rules, filledSets);
  const isLastSetOpen =
    error?.code === 'set_unfinished' && error.setIndex === filledSets.length - 1;
  if (!isLastSetOpen && error?.code !== 'missing_set') return form;

  const hasStrayPoints = visibleSets
    .slice(filledSets.length)
    .some(({ home, away }) => home !== null || away !== null);
  return {
    ...form,
    invalidSetIndex: null,
    setScores: hasStrayPoints ? null : filledSets,
    problem: hasStrayPoints
      ? translate('results.setScores.missing_set', { number: filledSets.length + 1 })
      : undefined,
  };
}

/** Returns the points that were really played. A forfeit's or retirement's were awarded. */
function getPlayedScores({ eventCount, resultType, setScores }: MatchSnapshot) {
  return resultType === 'played' || (!resultType && eventCount > 0) ? setScores : [];
}

/**
 * Holds a typed result, which starts from `proposedScores` or else from the match's own result.
 * While `problem` is set, `result` is incomplete.
 */
export function useResultForm(match: Match, snapshot: MatchSnapshot, proposedScores?: SetScore[]) {
  const initialType = proposedScores ? 'played' : (snapshot.resultType ?? 'played');
  const [resultType, setResultType] = useState<ResultType>(initialType);
  const [selectedSide, selectSide] = useState(snapshot.concedingSide);
  const playedForm = useSetScoresForm(match.rules, proposedScores ?? getPlayedScores(snapshot));
  const scoresForm = resultType === 'retired' ? toRetirementForm(playedForm, match) : playedForm;
  const sideOptions = CONCEDING_SIDES[resultType];
  const concedingSide = sideOptions.find((side) => side === selectedSide);
  const hasScores = resultType !== 'forfeit';

  const result: Result = {
    resultType: resultType === 'played' ? undefined : resultType,
    concedingSide,
    setScores: hasScores ? (scoresForm.setScores ?? undefined) : undefined,
  };
  const sideProblem =
    sideOptions.length > 0 && !concedingSide ? translate('results.entry.chooseSide') : undefined;
  // The form shows an illegal set's problem beside that set.
  const scoresProblem =
    scoresForm.invalidSetIndex === null ? scoresForm.problem : translate('results.entry.fixScore');

  return {
    result,
    resultType,
    sideOptions,
    scoresForm: hasScores ? scoresForm : null,
    hasTypedScores: playedForm.isDirty,
    problem: sideProblem ?? (hasScores ? scoresProblem : undefined),
    setResultType,
    selectSide,
  };
}
