import { screen } from '@testing-library/react-native';

import { buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { fillInput, pressControl } from '@dev/testing/interactions';

import { EditTournamentScreen } from './edit-tournament-screen';

const PATH = '/tournaments/{tournamentId}';

async function renderEditor(overrides: Parameters<typeof buildTournament>[0] = {}) {
  const tournament = buildTournament({ isOrganizer: true, ...overrides });
  const api = createFakeApi().on('GET', PATH, tournament).on('PUT', PATH, tournament);
  const params = { tournamentId: tournament.id };
  return { tournament, ...(await renderScreen(EditTournamentScreen, { api, params })) };
}

test('Save sends the change and every other setting as it was', async () => {
  const { api, tournament } = await renderEditor();

  await fillInput('Name', 'Autumn Open');
  await pressControl('Save');

  await screen.findByText('Changes saved');
  expect(api.getRequests('PUT', PATH)[0]?.body).toEqual({
    ...tournament.settings,
    name: 'Autumn Open',
  });
});

test('a failed save keeps the change', async () => {
  const { api } = await renderEditor();
  await fillInput('Name', 'Autumn Open');
  api.isReachable = false;

  await pressControl('Save');

  expect(await screen.findByText('Not saved yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Autumn Open');
});

test('locked match rules are disabled, with the reason', async () => {
  await renderEditor({ status: 'running', lockedFields: ['rules', 'bracketRules'] });

  await pressControl('Next');

  expect(screen.getByText(/^Locked: the schedule is built on it/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase Points per set' })).toBeDisabled();
});

test('leaving with a change asks first', async () => {
  await renderEditor();
  await fillInput('Name', 'Autumn Open');

  await pressControl('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test.each([
  [{ isOrganizer: false }, /^Only the organizer/],
  [{ status: 'finished' } as const, /^This tournament is over/],
])('a tournament with %o cannot be edited', async (overrides, message) => {
  await renderEditor(overrides);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
