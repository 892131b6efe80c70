import type { Discipline, MatchRules } from '@/api';

import { getTargetPoints, isLastPossibleSet } from './sets';
import type { MatchState } from './types';

/** Identifies a change of ends by its position, so it stays the same after an undo and a new tap. */
export interface SideSwitch {
  setIndex: number;
  /** 0 for the switch before the set, then 1, 2, ... for those during it. */
  switchIndex: number;
}

const SHORT_SET_MAXIMUM_POINTS = 15;
const SHORT_SET_SWITCH_INTERVAL = 5;
const SWITCH_INTERVAL = 7;

/** Returns the latest change of ends that the set in play has reached. */
export function findLatestSideSwitch(
  rules: MatchRules,
  discipline: Discipline,
  state: MatchState,
): SideSwitch | null {
  if (state.phase !== 'in_play') return null;
  return discipline === 'indoor6'
    ? findIndoorSwitch(rules, state)
    : findOutdoorSwitch(rules, state);
}

export function isSideSwitchAnswered(
  sideSwitch: SideSwitch,
  lastAnswered: SideSwitch | null,
): boolean {
  if (!lastAnswered) return false;
  return lastAnswered.setIndex === sideSwitch.setIndex
    ? lastAnswered.switchIndex >= sideSwitch.switchIndex
    : lastAnswered.setIndex > sideSwitch.setIndex;
}

function findIndoorSwitch(rules: MatchRules, state: MatchState): SideSwitch | null {
  const setIndex = state.previousSets.length;
  const leaderPoints = Math.max(state.currentSet.home, state.currentSet.away);
  const halfwayPoints = Math.ceil(getTargetPoints(rules, setIndex) / 2);
  if (isLastPossibleSet(rules, setIndex) && leaderPoints >= halfwayPoints) {
    return { setIndex, switchIndex: 1 };
  }
  return setIndex > 0 ? { setIndex, switchIndex: 0 } : null;
}

function findOutdoorSwitch(rules: MatchRules, state: MatchState): SideSwitch | null {
  const setIndex = state.previousSets.length;
  const isShortSet = getTargetPoints(rules, setIndex) <= SHORT_SET_MAXIMUM_POINTS;
  const interval = isShortSet ? SHORT_SET_SWITCH_INTERVAL : SWITCH_INTERVAL;
  const switchIndex = Math.floor((state.currentSet.home + state.currentSet.away) / interval);
  return switchIndex > 0 ? { setIndex, switchIndex } : null;
}
