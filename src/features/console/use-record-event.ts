import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { EventType, MatchRules } from '@/api';
import { useDevice, type HapticPattern } from '@/device';
import { useUserScoring } from '@/scoring';
import { isPoint } from '@/scoring/rules/match-state';
import type { MatchState } from '@/scoring/rules/types';

import { describeScore, findBanner } from './match-descriptions';

export type RecordEvent = (type: EventType) => void;

function getHapticPattern(type: EventType, rules: MatchRules, state: MatchState): HapticPattern {
  if (type === 'undo') return 'undo';
  if (!isPoint(type)) return 'selection';
  if (state.phase === 'set_won') return 'success';
  return findBanner(rules, state) ? 'setPoint' : 'point';
}

/** Returns a stable function that appends an event and confirms it by touch and by speech. */
export function useRecordEvent(matchId: string): RecordEvent {
  const { appendEvent, store } = useUserScoring();
  const { playHaptic } = useDevice();

  return useCallback(
    (type) => {
      const state = appendEvent(matchId, type);
      const match = store.getState().logs[matchId]?.match;
      if (!state || !match) return;
      playHaptic(getHapticPattern(type, match.rules, state));
      AccessibilityInfo.announceForAccessibility(describeScore(match, state));
    },
    [appendEvent, matchId, playHaptic, store],
  );
}
