import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, createFakeApi, renderScreen } from '@dev/testing';
import { buildTeam } from '@dev/testing/team-builders';

import { MyTeamsScreen } from './my-teams-screen';

test('a user without a team is led to create one', async () => {
  const api = createFakeApi().on('GET', '/teams', []);
  const { getPathname } = await renderScreen(MyTeamsScreen, { api });

  expect(await screen.findByText('Create your first team')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Create a team' }));

  expect(getPathname()).toBe('/teams/new');
});

test('a team card opens its team', async () => {
  const api = createFakeApi().on('GET', '/teams', [buildTeam()]);
  const { getPathname } = await renderScreen(MyTeamsScreen, { api });

  fireEvent.press(await screen.findByText('Beach 2v2 · 2 players'));

  expect(getPathname()).toBe('/teams/team-1');
});

test('Retry loads the teams after an error', async () => {
  const api = createFakeApi().on('GET', '/teams', buildErrorResponse(500, 'internal_error'));
  await renderScreen(MyTeamsScreen, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.on('GET', '/teams', [buildTeam()]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Block Party')).toBeOnTheScreen();
});
