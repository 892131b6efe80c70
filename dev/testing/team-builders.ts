import type { Eligibility, PlayerFailure, Team, TeamCheck, TeamMember } from '@/api';

export function buildMember(overrides: Partial<TeamMember> = {}): TeamMember {
  return {
    id: 'member-teammate',
    name: 'Marco Riva',
    role: 'any',
    isCaptain: false,
    isGuest: false,
    isSelf: false,
    ...overrides,
  };
}

export const CAPTAIN = buildMember({
  id: 'member-captain',
  name: 'Giulia Conti',
  isCaptain: true,
  isSelf: true,
});
export const TEAMMATE = buildMember();
export const GUEST = buildMember({ id: 'member-guest', name: 'Tom Weber', isGuest: true });

/** Returns a beach pair as its captain sees it. */
export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: 'team-1',
    name: 'Block Party',
    discipline: 'beach2',
    isCaptain: true,
    members: [CAPTAIN, TEAMMATE],
    ...overrides,
  };
}

export function buildEligibility(
  teamChecks: TeamCheck[] = [{ rule: 'roster_size', isMet: true, count: 2 }],
  playerFailures: PlayerFailure[] = [],
): Eligibility {
  return { isEligible: teamChecks.every(({ isMet }) => isMet), playerFailures, teamChecks };
}
