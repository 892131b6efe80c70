import type { BracketPosition, Match, MatchSnapshot, Side, SlotSource, TeamLabel } from '@/api';
import { formatOrdinal, formatScore, formatVenueStart, joinDetails, translate } from '@/i18n';

const NAMED_ROUNDS = ['final', 'semiFinal', 'quarterFinal'] as const;

function translateRound(
  form: 'round' | 'match' | 'shortMatch',
  { round, roundCount, slot = 1 }: { round: number; roundCount: number; slot?: number },
): string {
  const remainingRoundCount = roundCount - round;
  const name = NAMED_ROUNDS[remainingRoundCount] ?? 'early';
  return translate(`labels.bracket.${form}.${name}`, {
    slot,
    teamCount: 2 ** (remainingRoundCount + 1),
  });
}

/** "Round of 16", "Quarter-finals", "Semi-finals" or "Final". */
export function getRoundName(round: number, roundCount: number): string {
  return translateRound('round', { round, roundCount });
}

export function getPoolName(poolLetter: string): string {
  return translate('labels.pool', { name: poolLetter });
}

/** "Pool A", "Semi-final 1", "Third place" or "Final". */
export function getStageName({ bracket, poolName = '' }: Pick<Match, 'bracket' | 'poolName'>) {
  if (!bracket) return getPoolName(poolName);
  if (bracket.isThirdPlace) return translate('labels.bracket.thirdPlace');
  return translateRound('match', bracket);
}

/** "SF 1" or "Final": the form that the placeholders of later rounds refer to. */
export function getShortStageName(bracket: BracketPosition): string {
  if (bracket.isThirdPlace) return translate('labels.bracket.thirdPlace');
  return translateRound('shortMatch', bracket);
}

function getSourceName(source: SlotSource, { roundCount }: BracketPosition): string {
  const { type, rank = 1, poolName = '', round = 1, slot } = source;
  if (type === 'pool_rank') return `${formatOrdinal(rank)} ${getPoolName(poolName)}`;
  const match = translateRound('shortMatch', { round, roundCount, slot });
  return translate(`labels.bracket.${type}`, { match });
}

type MatchSides = Pick<Match, 'homeTeam' | 'awayTeam' | 'bracket'>;

export function getSideTeam(match: MatchSides, side: Side): TeamLabel | undefined {
  return side === 'home' ? match.homeTeam : match.awayTeam;
}

export function hasBothTeams({ homeTeam, awayTeam }: MatchSides): boolean {
  return homeTeam !== undefined && awayTeam !== undefined;
}

/** The team's name or, while a bracket slot is unfilled, its source: "1st Pool A". */
export function getSideName(match: MatchSides, side: Side): string {
  const team = getSideTeam(match, side);
  if (team || !match.bracket) return team?.name ?? '';
  const { homeSource, awaySource } = match.bracket;
  return getSourceName(side === 'home' ? homeSource : awaySource, match.bracket);
}

/** "Reef Sharks v Net Gains". */
export function getMatchName(match: MatchSides): string {
  return translate('labels.versus', {
    home: getSideName(match, 'home'),
    away: getSideName(match, 'away'),
  });
}

/** "Forfeit" or "Retired" for such a result; otherwise the status. */
export function getStatusName({ status, resultType }: MatchSnapshot): string {
  if (status === 'final' && resultType && resultType !== 'played') {
    return translate(`labels.resultType.${resultType}`);
  }
  return translate(`labels.matchStatus.${status}`);
}

/** "Set 2" while the match is live. */
export function getCurrentSetName({ status, setScores }: MatchSnapshot): string | undefined {
  if (status !== 'live') return undefined;
  return translate('labels.setNumber', { number: Math.max(1, setScores.length) });
}

/** "Reef Sharks v Net Gains, Live, 21–17, 4–2", as a match's accessible name. */
export function describeMatch(match: MatchSides, snapshot: MatchSnapshot): string {
  const setScores = snapshot.setScores.map(formatScore);
  return [getMatchName(match), getStatusName(snapshot), ...setScores].join(', ');
}

/** "High Tide 2–0 Dune Crew". */
export function formatResult(match: MatchSides, { setsWon }: MatchSnapshot): string {
  return [getSideName(match, 'home'), formatScore(setsWon), getSideName(match, 'away')].join(' ');
}

/** "Pool A · 11:00 · Court 1". */
export function formatBooking(match: Match): string {
  return joinDetails(getStageName(match), formatVenueStart(match.scheduledAt), match.court.label);
}
