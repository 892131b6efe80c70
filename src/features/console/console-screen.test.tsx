import { act, screen, waitFor } from '@testing-library/react-native';

import { formatRallies } from '@dev/cases/event-notation';
import { buildEndedMatch, createMemoryStorage } from '@dev/testing';
import type { MatchRecord } from '@dev/testing/scoring/fake-scoring-server';
import {
  createAssignedMatch,
  getShownScore,
  HOME_HALF,
  pressButtons,
  renderConsole,
  renderScoreboard,
} from '@dev/testing/scoring/render-console';

const WON_MATCH = `${formatRallies(25, 20)}E${formatRallies(25, 18)}`;

describe('the sync indicator', () => {
  test('reads Offline without a connection and without pending points', async () => {
    const { setOnline } = await renderScoreboard();

    await act(async () => setOnline(false));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('counts pending points while Wi-Fi is up and the server is stopped', async () => {
    const { api } = await renderScoreboard();
    api.isReachable = false;

    await pressButtons(HOME_HALF, HOME_HALF);

    expect(screen.getByText('Pending 2')).toBeOnTheScreen();
  });
});

test('a failed write shows an error', async () => {
  const storage = createMemoryStorage();
  await renderConsole(createAssignedMatch(), { adapters: { storage } });
  await screen.findByText('Synced');
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk is full'));

  await pressButtons(HOME_HALF);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t save on this phone/);
});

describe('leaving', () => {
  test('a match in play asks first', async () => {
    const { getPathname } = await renderScoreboard('H');
    await pressButtons('Leave scoring');
    expect(getPathname()).not.toBe('/my-games');

    await pressButtons('Leave');

    await waitFor(() => expect(getPathname()).toBe('/my-games'));
  });

  test('a won match offers to send its result', async () => {
    await renderScoreboard(WON_MATCH);

    await pressButtons('Leave scoring');

    expect(screen.getByText('Send the result first?')).toBeOnTheScreen();
  });
});

describe('the result summary', () => {
  test('says that the result is not sent until the server has it', async () => {
    const { setOnline } = await renderScoreboard(WON_MATCH);
    await act(async () => setOnline(false));

    await pressButtons('Send result');
    expect(await screen.findByText('Result not sent yet')).toBeOnTheScreen();

    await act(async () => setOnline(true));
    expect(await screen.findByText('Result sent')).toBeOnTheScreen();
  });

  test('reopens the last set to correct the score', async () => {
    await renderConsole(createAssignedMatch(`${WON_MATCH}E`));
    await screen.findByText('Result sent');

    await pressButtons(/^Correct the score/);

    expect(getShownScore()).toBe('25–18');
  });

  test('follows the confirmation', async () => {
    const server = createAssignedMatch(`${WON_MATCH}E`);
    const { socket } = await renderConsole(server);
    await screen.findByText('Result sent');

    server.finalise();
    act(() => {
      socket.accept();
      socket.deliver({ type: 'match_status', snapshot: server.getSnapshot() });
    });

    expect(await screen.findByText('Result confirmed')).toBeOnTheScreen();
  });

  test('an organizer who scores makes the result final and leaves in one tap', async () => {
    const server = createAssignedMatch(`${WON_MATCH}E`);
    const { api, getPathname } = await renderConsole(server, { isOrganizer: true });
    api.on('POST', '/matches/{matchId}/decision', buildEndedMatch({ status: 'final' }));
    await screen.findByRole('button', { name: 'Make it final' });

    await pressButtons('Make it final');

    await waitFor(() => expect(getPathname()).toBe('/my-games'));
    expect(api.getRequests('POST', '/matches/{matchId}/decision')[0]?.body).toEqual({
      action: 'finalise',
      expectedMatchVersion: server.record.matchVersion,
    });
  });
});

describe('refusals', () => {
  test.each<[string, Partial<MatchRecord>]>([
    ['Another scorer is active', { boundDeviceId: 'another-phone' }],
    ['Another scorer is active', { scorerId: 'another-user' }],
    ['This match is closed', { finalisedAt: '2030-06-15T12:00:00Z' }],
    ['Tournament cancelled', { isTournamentCancelled: true }],
    ['Match not found', { isDiscarded: true }],
  ])('"%s" shows before any tap for %j', async (title, record) => {
    const server = createAssignedMatch('HA');
    server.update(record);

    await renderConsole(server);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('a result that the organizer enters closes the scoreboard without a tap', async () => {
    const { server, socket } = await renderScoreboard('HHA');

    server.finalise();
    act(() => {
      socket.accept();
      socket.deliver({ type: 'match_status', snapshot: server.getSnapshot() });
    });

    expect(await screen.findByText('This match is closed')).toBeOnTheScreen();
  });

  test('a bracket match without its teams cannot be scored yet', async () => {
    await renderConsole(createAssignedMatch('', { awayTeam: undefined }));

    expect(await screen.findByText('Teams not known yet')).toBeOnTheScreen();
  });

  test('a match that was never stored needs a connection', async () => {
    await renderConsole(createAssignedMatch(), { isReachable: false });

    expect(await screen.findByText(/isn’t saved on your phone yet/)).toBeOnTheScreen();
  });

  test('a tap after a hand-over shows the score that was set aside', async () => {
    const { server } = await renderScoreboard('HHA');
    server.handOver();

    await pressButtons(HOME_HALF);

    expect(await screen.findByText('This phone had 3–1')).toBeOnTheScreen();
    expect(screen.getByText('Another scorer is active')).toBeOnTheScreen();
  });

  test("after a reset the scorer continues from the server's score", async () => {
    const { server } = await renderScoreboard('HHA');
    server.reset();
    await pressButtons(HOME_HALF);
    await screen.findByText('Continue from 0–0');

    await pressButtons('Continue from 0–0');

    expect(getShownScore()).toBe('0–0');
  });

  test('a discarded match shows its score until it is dismissed', async () => {
    const { server, getPathname, adapters } = await renderScoreboard('HHA');
    server.update({ isDiscarded: true });
    await pressButtons(HOME_HALF);
    expect(await screen.findByLabelText('Set 1, 3–1')).toBeOnTheScreen();

    await pressButtons('Dismiss this score', 'Dismiss');

    await waitFor(async () =>
      expect((await adapters.storage.getAllKeys()).join()).not.toContain(server.match.id),
    );
    expect(getPathname()).toBe('/my-games');
  });
});
