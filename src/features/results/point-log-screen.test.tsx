import { act, screen, userEvent } from '@testing-library/react-native';

import { formatRallies, parseEvents } from '@dev/cases/event-notation';
import {
  buildMatch,
  buildMatchDetail,
  createFakeApi,
  renderScreen,
  type FakeApi,
} from '@dev/testing';

import { PointLogScreen } from './point-log-screen';

function serveLog(api: FakeApi, notation: string) {
  const match = buildMatch({ snapshot: { status: 'live', matchVersion: notation.length } });
  api.on('GET', '/matches/{matchId}', buildMatchDetail({ match }));
  api.on('GET', '/matches/{matchId}/events', {
    match,
    events: parseEvents(notation),
    isBoundElsewhere: false,
  });
  return match;
}

function renderLog(notation: string) {
  const api = createFakeApi();
  serveLog(api, notation);
  return renderScreen(PointLogScreen, { api, params: { matchId: 'match-1' } });
}

test('opens on the last set and counts its undos', async () => {
  await renderLog(`${formatRallies(21, 3)}EHU`);

  expect(await screen.findByRole('tab', { name: 'Set 2 · 1 undo' })).toBeSelected();
});

test('shows an earlier set on request', async () => {
  await renderLog(`${formatRallies(21, 3)}EH`);

  await userEvent.press(await screen.findByRole('tab', { name: 'Set 1' }));

  expect(screen.getByLabelText(/End of set, 21–3$/)).toBeOnTheScreen();
});

test('adds a point that is scored while it is open', async () => {
  const { api, socket } = await renderLog('H');
  await screen.findByLabelText(/Reef Sharks, 1–0$/);

  const { snapshot } = serveLog(api, 'HA');
  act(socket.accept);
  act(() => socket.deliver({ type: 'point', snapshot }));

  expect(await screen.findByLabelText(/Net Gains, 1–1$/)).toBeOnTheScreen();
});

test('says when no point has been scored', async () => {
  await renderLog('');

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});
