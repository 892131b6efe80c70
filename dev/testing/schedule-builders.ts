import type { BracketPosition, Enrolment, Schedule, SlotSource, Standing } from '@/api';

import { buildMatch } from './builders';

export const HOME_TEAM = { id: 'team-home', name: 'Reef Sharks' };
export const AWAY_TEAM = { id: 'team-away', name: 'Net Gains' };

export function buildStanding(overrides: Partial<Standing> = {}): Standing {
  return {
    team: HOME_TEAM,
    rank: 1,
    played: 0,
    won: 0,
    lost: 0,
    setsFor: 0,
    setsAgainst: 0,
    pointsFor: 0,
    pointsAgainst: 0,
    rankPoints: 0,
    isWithdrawn: false,
    ...overrides,
  };
}

/** One pool of Reef Sharks and Net Gains, whose winner goes through, and their match. */
export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  const standings = [buildStanding(), buildStanding({ team: AWAY_TEAM, rank: 2 })];
  return {
    settings: {
      poolCount: 1,
      advancePerPool: 1,
      dayStartTime: '09:00',
      dayEndTime: '19:00',
      slotMinutes: 60,
      hasThirdPlaceMatch: false,
    },
    pools: [{ id: 'pool-a', name: 'A', standings }],
    matches: [buildMatch()],
    ...overrides,
  };
}

/** A bracket match without teams. By default its sources are the two matches that feed its slot. */
export function buildBracketMatch(
  position: Pick<BracketPosition, 'round' | 'roundCount' | 'slot'> & Partial<BracketPosition>,
) {
  const { round, slot } = position;
  const buildSource = (offset: number): SlotSource =>
    round === 1
      ? { type: 'pool_rank', poolName: offset === 0 ? 'A' : 'B', rank: offset + 1 }
      : { type: 'winner', round: round - 1, slot: 2 * slot - 1 + offset };
  const bracket = {
    isThirdPlace: false,
    homeSource: buildSource(0),
    awaySource: buildSource(1),
    ...position,
  };
  const id = `round-${round}-slot-${slot}`;
  return { ...buildMatch({ id, bracket, homeTeam: undefined, awayTeam: undefined }), bracket };
}

/** Every match of a bracket without byes. */
export function buildFullBracket(roundCount: number) {
  return Array.from({ length: roundCount }, (_, index) => index + 1).flatMap((round) =>
    Array.from({ length: 2 ** (roundCount - round) }, (_, index) =>
      buildBracketMatch({ round, roundCount, slot: index + 1 }),
    ),
  );
}

export function buildEnrolment(overrides: Partial<Enrolment> = {}): Enrolment {
  return {
    id: 'enrolment-1',
    tournamentId: 'tournament-1',
    team: HOME_TEAM,
    status: 'confirmed',
    isOrganizerAdded: false,
    isMember: false,
    isCaptain: false,
    ...overrides,
  };
}
