import type { Discipline, Profile, Team } from '@/api';
import { unwrap } from '@/api/client';

import { createUser, type TestUser } from './users';

interface TeamOptions {
  name?: string;
  discipline?: Discipline;
  teammates?: TestUser[];
  guestNames?: string[];
}

/** Creates a user who is `age` on every day of the coming months. */
export function createPlayer(displayName: string, age: number, gender: Profile['gender']) {
  const birthDate = new Date();
  birthDate.setUTCFullYear(birthDate.getUTCFullYear() - age, birthDate.getUTCMonth() - 1);
  return createUser({ displayName, gender, birthDate: birthDate.toISOString().slice(0, 10) });
}

/** Creates a team of `captain`, then its teammates, then its guests. */
export async function createTeam(
  { api }: TestUser,
  {
    name = 'Block Party',
    discipline = 'beach2',
    teammates = [],
    guestNames = [],
  }: TeamOptions = {},
): Promise<Team> {
  const { id: teamId } = await unwrap(api.POST('/teams', { body: { name, discipline } }));
  const params = { path: { teamId } };
  const { code } = await unwrap(api.GET('/teams/{teamId}/invite', { params }));
  for (const teammate of teammates) {
    await teammate.api.POST('/team-invites/{code}', { params: { path: { code } } });
  }
  for (const guestName of guestNames) {
    await api.POST('/teams/{teamId}/guests', { params, body: { name: guestName } });
  }
  return unwrap(api.GET('/teams/{teamId}', { params }));
}
