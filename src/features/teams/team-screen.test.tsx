import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, createFakeApi, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { buildTeam, CAPTAIN, GUEST, TEAMMATE } from '@dev/testing/team-builders';

import { TeamScreen } from './team-screen';

const TEAM_SEEN_BY_TEAMMATE = buildTeam({
  isCaptain: false,
  members: [
    { ...CAPTAIN, isSelf: false },
    { ...TEAMMATE, isSelf: true },
  ],
});

async function renderTeam({ team = buildTeam(), image = new Blob(['pixels']) } = {}) {
  const environment = await renderScreen(TeamScreen, {
    api: createFakeApi().on('GET', '/teams/{teamId}', team),
    params: { teamId: team.id },
    adapters: { pickImage: async () => image },
  });
  await screen.findByText('Roster');
  return environment;
}

test('a member can only go back or leave', async () => {
  await renderTeam({ team: TEAM_SEEN_BY_TEAMMATE });

  expect(screen.getByText(/Only Giulia Conti, the captain, can edit/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Back',
    'Leave team',
  ]);
});

test('a member who leaves returns to My teams', async () => {
  const { api, getPathname } = await renderTeam({ team: TEAM_SEEN_BY_TEAMMATE });
  api.on('DELETE', '/teams/{teamId}/members/{memberId}');

  await pressControl('Leave team');
  await pressControl('Leave');

  await waitFor(() => expect(getPathname()).toBe('/my-teams'));
  expect(api.getRequests('DELETE', '/teams/{teamId}/members/{memberId}')[0]?.pathname).toContain(
    TEAMMATE.id,
  );
});

test('a guest is added by name alone', async () => {
  const { api } = await renderTeam();
  api.on('POST', '/teams/{teamId}/guests', buildTeam({ members: [CAPTAIN, TEAMMATE, GUEST] }));

  await pressControl('Add a guest');
  expect(screen.queryByText('Birth date')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom Weber');
  await pressControl('Add guest');

  expect(await screen.findByText('Guest · Any role')).toBeOnTheScreen();
});

test('closing the guest sheet asks before a typed name is lost', async () => {
  await renderTeam();
  await pressControl('Add a guest');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom Weber');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom Weber');
});

test('renaming a guest keeps the stored details', async () => {
  const team = buildTeam({
    members: [CAPTAIN, { ...GUEST, guestBirthDate: '2011-03-04', guestGender: 'male' }],
  });
  const { api } = await renderTeam({ team });
  api.on('PUT', '/teams/{teamId}/guests/{memberId}', team);

  await pressControl(/Tom Weber/);
  await pressControl('Edit guest');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Thomas');
  await pressControl('Save');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect(api.getRequests('PUT', '/teams/{teamId}/guests/{memberId}')[0]?.body).toEqual({
    name: 'Thomas',
    birthDate: '2011-03-04',
    gender: 'male',
  });
});

test('a chosen role shows in the roster', async () => {
  const { api } = await renderTeam();
  api.on(
    'PUT',
    '/teams/{teamId}/members/{memberId}/role',
    buildTeam({ members: [CAPTAIN, { ...TEAMMATE, role: 'libero' }] }),
  );

  await pressControl(/Marco Riva/);
  await pressControl('Role, Any role');
  fireEvent.press(screen.getByRole('radio', { name: 'Libero' }));
  await pressControl('Close');

  expect(await screen.findByText('Libero')).toBeOnTheScreen();
  expect(api.getRequests('PUT', '/teams/{teamId}/members/{memberId}/role')[0]?.body).toEqual({
    role: 'libero',
  });
});

test('a save that fails after its sheet has closed is reported', async () => {
  await renderTeam();

  await pressControl(/Marco Riva/);
  await pressControl('Role, Any role');
  fireEvent.press(screen.getByRole('radio', { name: 'Libero' }));
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText(/^That didn’t go through. We can’t reach/)).toBeOnTheScreen();
});

test('passing the captaincy makes the team read-only', async () => {
  const { api } = await renderTeam();
  api.on(
    'PUT',
    '/teams/{teamId}/captain',
    buildTeam({
      isCaptain: false,
      members: [
        { ...CAPTAIN, isCaptain: false },
        { ...TEAMMATE, isCaptain: true },
      ],
    }),
  );

  await pressControl(/Marco Riva/);
  await pressControl('Make captain');
  await pressControl('Pass the captaincy');

  expect(await screen.findByText(/Only Marco Riva, the captain, can edit/)).toBeOnTheScreen();
});

test('a removed member leaves the roster', async () => {
  const { api } = await renderTeam();
  api
    .on('DELETE', '/teams/{teamId}/members/{memberId}')
    .on('GET', '/teams/{teamId}', buildTeam({ members: [CAPTAIN] }));

  await pressControl(/Marco Riva/);
  await pressControl('Remove from team');
  await pressControl('Remove');

  expect(await screen.findByText('1 player')).toBeOnTheScreen();
  expect(screen.queryByText('Marco Riva')).toBeNull();
});

test('a refused deletion says why', async () => {
  const { api } = await renderTeam();
  api.on('DELETE', '/teams/{teamId}', buildErrorResponse(409, 'team_in_running_tournament'));

  await pressControl('Delete team');
  await pressControl('Delete');

  expect(await screen.findByText(/is playing in a tournament/)).toBeOnTheScreen();
});

test('a locked discipline is explained on its field', async () => {
  const { api } = await renderTeam();
  api.on(
    'PUT',
    '/teams/{teamId}',
    buildErrorResponse(422, 'validation_failed', {
      fields: [{ name: 'discipline', code: 'locked' }],
    }),
  );

  await pressControl('Edit team');
  await pressControl('Save');

  expect(await screen.findByText(/discipline can’t change/)).toBeOnTheScreen();
});

test('a file that is not an image is explained', async () => {
  const { api } = await renderTeam();
  api.on(
    'PUT',
    '/teams/{teamId}/logo',
    buildErrorResponse(422, 'validation_failed', {
      fields: [{ name: 'logo', code: 'not_an_image' }],
    }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Add a logo' }));

  expect(await screen.findByText('Choose a JPEG or PNG picture')).toBeOnTheScreen();
});

test('a picture over 10 MB is refused without an upload', async () => {
  const { api } = await renderTeam({ image: new Blob([new Uint8Array(10 * 1024 * 1024 + 1)]) });

  fireEvent.press(screen.getByRole('button', { name: 'Add a logo' }));

  expect(await screen.findByText(/under 10 MB/)).toBeOnTheScreen();
  expect(api.getRequests('PUT', '/teams/{teamId}/logo')).toEqual([]);
});
