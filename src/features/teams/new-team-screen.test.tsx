import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi, renderScreen } from '@dev/testing';
import { buildTeam } from '@dev/testing/team-builders';

import { NewTeamScreen } from './new-team-screen';

function submitName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Team name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create team' }));
}

test('a created team opens in the editor', async () => {
  const api = createFakeApi().on('POST', '/teams', buildTeam());
  const { getPathname } = await renderScreen(NewTeamScreen, { api });

  submitName('Block Party');

  await waitFor(() => expect(getPathname()).toBe('/teams/team-1'));
  expect(api.getRequests('POST', '/teams')[0]?.body).toEqual({
    name: 'Block Party',
    discipline: 'indoor6',
  });
});

test('a name of spaces is refused without a request', async () => {
  const { api } = await renderScreen(NewTeamScreen);

  submitName('   ');

  expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/teams')).toEqual([]);
});

test('a failed save is shown and keeps the typed name', async () => {
  await renderScreen(NewTeamScreen);

  submitName('Block Party');

  expect(await screen.findByText(/can’t reach Sideout/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Block Party');
});
