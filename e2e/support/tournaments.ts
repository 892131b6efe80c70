import { randomUUID } from 'node:crypto';

import moment from 'moment';

import type { FacilityInput, ScheduleSettings, Tournament, TournamentInput } from '@/api';
import { unwrap } from '@/api/client';
import { buildTournamentInput } from '@dev/testing/builders';

import { createUser, type TestUser } from './users';

/** A name at the 60-character limit. */
export const LONG_NAME = 'Associazione Sportiva Dilettantistica Pallavolo San Giuliano';

export const TEAM_NAMES = [
  'Reef Sharks',
  'Net Gains',
  'Block Party',
  'Dig Deep',
  'High Tide',
  'Sand Storm',
  'Ace Ventura',
  'Spike Club',
];

/** Returns the calendar date `dayCount` days from now. */
export function getDateAfter(dayCount: number): string {
  return moment.utc().add(dayCount, 'days').format('YYYY-MM-DD');
}

export interface TournamentOptions extends Partial<TournamentInput> {
  facility?: Partial<FacilityInput>;
  /** Leaves the tournament a draft instead of opening its enrolment. */
  isDraft?: boolean;
}

/** Creates a public beach tournament for tomorrow, at a new facility with two courts. */
export async function createTournament(
  { api }: TestUser,
  { facility: facilityOverrides, isDraft, ...settings }: TournamentOptions = {},
): Promise<Tournament> {
  const facility = await unwrap(
    api.POST('/facilities', {
      body: {
        name: 'Bagno 26',
        address: 'Lungomare Tintori 30, Rimini',
        lat: 44.07,
        lng: 12.58,
        surface: 'sand',
        courtCount: 2,
        ...facilityOverrides,
      },
    }),
  );
  const startDate = settings.startDate ?? getDateAfter(1);
  const courtIds = facility.courts.map((court) => court.id);
  const draft = await unwrap(
    api.POST('/tournaments', {
      params: { query: { requestId: randomUUID() } },
      body: buildTournamentInput({ startDate, endDate: startDate, courtIds, ...settings }),
    }),
  );
  if (isDraft) return draft;
  const params = { path: { tournamentId: draft.id } };
  return unwrap(api.POST('/tournaments/{tournamentId}/open-enrolment', { params }));
}

export function getInvite({ api }: TestUser, tournamentId: string) {
  return unwrap(
    api.GET('/tournaments/{tournamentId}/invite', { params: { path: { tournamentId } } }),
  );
}

/** Gives `user` access to the tournament, which also makes them a possible scorer. */
export async function inviteUser(organizer: TestUser, tournamentId: string, user: TestUser) {
  const { code } = await getInvite(organizer, tournamentId);
  await user.api.POST('/invites/{code}', { params: { path: { code } } });
}

export function addOrganizerTeams({ api }: TestUser, tournamentId: string, names: string[]) {
  return unwrap(
    api.POST('/tournaments/{tournamentId}/organizer-teams', {
      params: { path: { tournamentId } },
      body: { names: names.join('\n') },
    }),
  );
}

/** Enrols a new team of `captain` and enough guests, in a tournament that `captain` can see. */
export async function enrolTeam({ api }: TestUser, tournament: Tournament, name: string) {
  const { discipline, rosterMin } = tournament.settings;
  let team = await unwrap(api.POST('/teams', { body: { name, discipline } }));
  while (team.members.length < rosterMin) {
    team = await unwrap(
      api.POST('/teams/{teamId}/guests', {
        params: { path: { teamId: team.id } },
        body: { name: `Guest ${team.members.length}` },
      }),
    );
  }
  const memberIds = team.members.map((member) => member.id);
  return unwrap(
    api.POST('/enrolments', { body: { tournamentId: tournament.id, teamId: team.id, memberIds } }),
  );
}

/** Enrols a team under a new user, and returns that captain. */
export async function enrolNewCaptain(
  organizer: TestUser,
  tournament: Tournament,
  teamName: string,
) {
  const captain = await createUser({ displayName: 'Marco Bianchi', gender: 'male' });
  await inviteUser(organizer, tournament.id, captain);
  await enrolTeam(captain, tournament, teamName);
  return captain;
}

export function generateSchedule(
  { api }: TestUser,
  { id, settings }: Tournament,
  overrides: Partial<ScheduleSettings> = {},
) {
  return unwrap(
    api.POST('/tournaments/{tournamentId}/schedule', {
      params: { path: { tournamentId: id } },
      body: {
        poolCount: settings.poolCount,
        advancePerPool: settings.advancePerPool,
        dayStartTime: '09:00',
        dayEndTime: '22:00',
        slotMinutes: 60,
        hasThirdPlaceMatch: false,
        ...overrides,
      },
    }),
  );
}
