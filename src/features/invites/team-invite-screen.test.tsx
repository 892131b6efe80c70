import { buildErrorResponse, createFakeApi, renderScreen } from '@dev/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Team, TeamInvitePreview } from '@/api';

import { TeamInviteScreen } from './team-invite-screen';

const TEAM: Team = {
  id: 'team-1',
  name: 'Block Party',
  discipline: 'indoor6',
  isCaptain: false,
  members: [],
};

async function openInvite(acceptReply: object, { isMember = false } = {}) {
  const preview: TeamInvitePreview = {
    team: { id: TEAM.id, name: TEAM.name },
    discipline: TEAM.discipline,
    captainName: 'Marco',
    memberCount: 5,
    isMember,
  };
  const api = createFakeApi()
    .on('GET', '/team-invites/{code}', preview)
    .on('POST', '/team-invites/{code}', acceptReply);
  const environment = await renderScreen(TeamInviteScreen, { api, params: { code: 'K7M2QX9PDA' } });
  await screen.findByText(TEAM.name);
  return environment;
}

const joinTeam = () => userEvent.press(screen.getByRole('button', { name: 'Join the team' }));

test('says what the captain will see before anything is accepted', async () => {
  const { api } = await openInvite(TEAM);

  expect(screen.getByText(/captain will see whether you meet/)).toBeOnTheScreen();
  expect(api.getRequests('POST', '/team-invites/{code}')).toEqual([]);
});

test('opens the team after joining', async () => {
  const { getPathname } = await openInvite(TEAM);

  await joinTeam();

  await waitFor(() => expect(getPathname()).toBe('/teams/team-1'));
});

test('offers a member the team instead of joining again', async () => {
  await openInvite(TEAM, { isMember: true });

  expect(screen.getByRole('button', { name: 'Open the team' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join the team' })).toBeNull();
});

test('shows why joining was refused', async () => {
  await openInvite(buildErrorResponse(409, 'roster_full'));

  await joinTeam();

  expect(await screen.findByRole('alert')).toHaveTextContent(/30/);
});

test('explains a link that was replaced while the screen was open', async () => {
  await openInvite(buildErrorResponse(404, 'invite_not_found'));

  await joinTeam();

  expect(await screen.findByText('This link no longer works')).toBeOnTheScreen();
});
