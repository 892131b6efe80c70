import { useDevice } from '@/device';
import { useUserScoring } from '@/scoring';
import type { LocalLog } from '@/scoring/log/local-log';
import { findLatestSideSwitch, isSideSwitchAnswered } from '@/scoring/rules/side-switch';
import type { MatchState } from '@/scoring/rules/types';

/** Tells whether a change of ends is waiting for an answer. Swapping the halves answers it too. */
export function useSideSwitch({ match, answeredSideSwitch }: LocalLog, state: MatchState) {
  const scoring = useUserScoring();
  const { playHaptic } = useDevice();
  const sideSwitch = findLatestSideSwitch(match.rules, match.discipline, state);
  const isPrompted = sideSwitch !== null && !isSideSwitchAnswered(sideSwitch, answeredSideSwitch);

  function keepHalves() {
    if (isPrompted) scoring.answerSideSwitch(match.id, sideSwitch);
  }

  function swapHalves() {
    keepHalves();
    scoring.swapHalves(match.id);
    playHaptic('selection');
  }

  return { isPrompted, keepHalves, swapHalves };
}
