import type { Match, MatchRules, PointEvent, Side } from '@/api';
import { getSideName } from '@/components/volleyball';
import { joinDetails, translate } from '@/i18n';
import {
  getEventSide,
  getMatchPointSide,
  getSetPointSide,
  getSetScores,
  isPoint,
  isTimeout,
} from '@/scoring/rules/match-state';
import { getMatchWinner, getOpponent, getSetWinner } from '@/scoring/rules/sets';
import type { MatchState } from '@/scoring/rules/types';

export interface Banner {
  kind: 'setPoint' | 'matchPoint' | 'setWon' | 'matchWon';
  side: Side;
}

const BANNER_KEYS = {
  setPoint: 'labels.setPoint',
  matchPoint: 'labels.matchPoint',
  setWon: 'console.setWon',
  matchWon: 'console.matchWon',
} as const;

export function findBanner(rules: MatchRules, state: MatchState): Banner | null {
  const setWinner = getSetWinner(rules, state.previousSets.length, state.currentSet);
  if (setWinner) {
    const isMatchWon = getMatchWinner(rules, getSetScores(state)) !== null;
    return { kind: isMatchWon ? 'matchWon' : 'setWon', side: setWinner };
  }
  const side = getSetPointSide(rules, state);
  return side && { kind: getMatchPointSide(rules, state) ? 'matchPoint' : 'setPoint', side };
}

export function getBannerTitle({ kind }: Banner): string {
  return translate(BANNER_KEYS[kind]);
}

export function describeBanner(match: Match, banner: Banner): string {
  const team = getSideName(match, banner.side);
  return translate('console.bannerFor', { banner: getBannerTitle(banner), team });
}

/** "Point Reef Sharks", "Timeout Net Gains" or "End of set". */
export function describeEvent(match: Match, { type }: PointEvent): string {
  const side = getEventSide(type);
  if (!side) return translate('console.undo.setEnd');
  const team = getSideName(match, side);
  if (isPoint(type)) return translate('console.point', { team });
  return translate(isTimeout(type) ? 'console.timeout.label' : 'console.undo.firstServe', { team });
}

/** The score as a referee calls it, serving team first, and then any banner. */
export function describeScore(match: Match, state: MatchState): string {
  const receivingSide = getOpponent(state.servingSide);
  const banner = findBanner(match.rules, state);
  const score = translate('console.score', {
    firstTeam: getSideName(match, state.servingSide),
    firstPoints: state.currentSet[state.servingSide],
    secondTeam: getSideName(match, receivingSide),
    secondPoints: state.currentSet[receivingSide],
  });
  return joinDetails(score, banner && describeBanner(match, banner));
}
