import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Facility } from '@/api';
import {
  buildAccount,
  buildErrorResponse,
  buildTournament,
  createFakeApi,
  createMemoryStorage,
  FAKE_POSITION,
  renderScreen,
} from '@dev/testing';
import { fillInput, pressControl } from '@dev/testing/interactions';

import { createDraftStore, getDraftKey } from './draft-store';
import { NewTournamentScreen } from './new-tournament-screen';
import { toWizardValues, type WizardValues } from './values';

const ARENA: Facility = {
  id: 'facility-2',
  name: 'Marina Arena',
  address: 'Via del Porto 1',
  lat: 44.1,
  lng: 12.5,
  surface: 'sand',
  courts: [{ id: 'arena-court', label: 'Court 1' }],
  distanceKm: 3.2,
};
const NO_COURTS = { facilities: [], courtIds: [] };

/** Returns storage holding user-1's valid draft, left at `step`, which counts from 1. */
async function storeDraft(step: number, overrides: Partial<WizardValues> = {}) {
  const storage = createMemoryStorage();
  const store = createDraftStore(storage, 'user-1');
  await store.persist.rehydrate();
  const values = { ...toWizardValues(buildTournament()), ...overrides };
  store.getState().updateDraft({ stepIndex: step - 1, values });
  return storage;
}

async function renderDraft(step: number, overrides: Partial<WizardValues> = {}) {
  const api = createFakeApi()
    .on('GET', '/facilities', [ARENA])
    .on('POST', '/facilities', ARENA)
    .on('POST', '/tournaments', buildTournament());
  const storage = await storeDraft(step, overrides);
  return renderScreen(NewTournamentScreen, { api, adapters: { storage } });
}

test('Next is disabled and says what the empty first step needs', async () => {
  await renderScreen(NewTournamentScreen);

  await fillInput('Name', 'Sunset Cup');

  expect(screen.getByText('Choose when it is played')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the time zone defaults to the device’s', async () => {
  await renderScreen(NewTournamentScreen);

  expect(
    await screen.findByRole('button', { name: 'Venue time zone, New York' }),
  ).toBeOnTheScreen();
});

test('a one-set match has no deciding set', async () => {
  await renderDraft(2);

  await pressControl('One set', 'radio');

  expect(screen.queryByLabelText('Deciding set')).toBeNull();
});

test('the system’s back action returns to the previous step', async () => {
  await renderDraft(2);
  await screen.findByText('Match rules');
  act(() => router.replace('/'));
  act(() => router.push('/screen-under-test'));
  await screen.findByText('Match rules');

  act(() => router.back());

  expect(await screen.findByText('The basics')).toBeOnTheScreen();
});

test('another user does not see the draft', async () => {
  const storage = await storeDraft(5);

  await renderScreen(NewTournamentScreen, {
    account: buildAccount({ id: 'user-2' }),
    adapters: { storage },
  });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('signing out deletes the draft', async () => {
  const { adapters, services } = await renderDraft(5);
  await screen.findByText('We kept your draft.');

  await act(() => services.sessionStore.getState().endSession());

  expect(await adapters.storage.getItem(getDraftKey('user-1'))).toBeNull();
});

test('an unreadable draft gives an empty form', async () => {
  const storage = createMemoryStorage(new Map([[getDraftKey('user-1'), '{']]));

  await renderScreen(NewTournamentScreen, { adapters: { storage } });

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('Start over clears a resumed draft', async () => {
  await renderDraft(3);

  await pressControl('Start over');
  await pressControl('Clear the draft');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('a retried Publish repeats its requestId', async () => {
  const { api, getPathname } = await renderDraft(5);
  api.on('POST', '/tournaments', buildErrorResponse(500, 'internal_error'));
  await pressControl('Publish');
  await screen.findByText('Not published yet');

  api.on('POST', '/tournaments', buildTournament());
  await pressControl('Publish');

  await waitFor(() => expect(getPathname()).toBe('/tournaments/tournament-1'));
  const [first, second] = api.getRequests('POST', '/tournaments');
  expect(second?.query).toEqual({ requestId: first?.query.requestId });
});

test('a 422 returns to the step and the field at fault', async () => {
  const { api } = await renderDraft(5);
  const fields = [{ name: 'rules.timeoutSeconds', code: 'too_large', limit: 20 } as const];
  api.on('POST', '/tournaments', buildErrorResponse(422, 'validation_failed', { fields }));

  await pressControl('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter 20 or less');
  expect(screen.getByText('Match rules')).toBeOnTheScreen();
});

test('Publish returns to an earlier step that has become invalid', async () => {
  await renderDraft(5, { dates: { startDate: '2020-07-01', endDate: '2020-07-01' } });

  await pressControl('Publish');

  expect(await screen.findByRole('alert')).toHaveTextContent('These dates have passed');
});

test('choosing a venue picks all of its courts', async () => {
  await renderDraft(4, NO_COURTS);

  await pressControl(/^Marina Arena/);

  expect(screen.getByRole('checkbox', { name: 'Court 1' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
});

describe('adding a venue', () => {
  async function fillVenue() {
    const environment = await renderDraft(4, NO_COURTS);
    await fillInput('Search venues', 'Lido Azzurro');
    await pressControl('Add a venue');
    await fillInput('Address', 'Lungomare 5');
    return environment;
  }

  test('needs a position', async () => {
    const { api } = await fillVenue();

    await pressControl('Add venue');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Set where it is/);
    expect(api.getRequests('POST', '/facilities')).toEqual([]);
  });

  test('takes the searched name and the current position', async () => {
    const { api } = await fillVenue();

    await pressControl('I’m there now');
    await screen.findByText('At your current position');
    await pressControl('Add venue');

    await screen.findByText('1 court picked');
    expect(api.getRequests('POST', '/facilities')[0]?.body).toEqual({
      ...FAKE_POSITION,
      name: 'Lido Azzurro',
      address: 'Lungomare 5',
      surface: 'sand',
      courtCount: 2,
    });
  });

  test('takes a pin on the map', async () => {
    const { api } = await fillVenue();
    await pressControl('I’m there now');

    fireEvent.press(await screen.findByTestId('map'), { lat: 44.2, lng: 12.4 });
    await pressControl('Add venue');

    await screen.findByText('1 court picked');
    expect(api.getRequests('POST', '/facilities')[0]?.body).toMatchObject({ lat: 44.2, lng: 12.4 });
  });
});
