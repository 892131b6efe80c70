import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { Match } from '@/api';
import {
  buildMatch,
  buildMatchDetail,
  buildSnapshot,
  createFakeApi,
  renderScreen,
} from '@dev/testing';

import { useMatchQuery } from './matches';
import { SILENCE_TIMEOUT_MS, useMatchRoom } from './rooms';
import { useMatchSnapshot } from './snapshots';

const ROOM = 'match:match-1';

function Version({ match }: { match: Match }) {
  return <Text>Version {useMatchSnapshot(match).matchVersion}</Text>;
}

function MatchFollower() {
  const { data } = useMatchQuery('match-1');
  const { isStale } = useMatchRoom('match-1');
  return (
    <>
      {data && <Version match={data.match} />}
      {isStale && <Text>Stale</Text>}
    </>
  );
}

async function followMatch(matchVersion: number) {
  const api = createFakeApi();
  const setServerVersion = (version: number) =>
    api.on(
      'GET',
      '/matches/{matchId}',
      buildMatchDetail({ match: buildMatch({ snapshot: { matchVersion: version } }) }),
    );
  setServerVersion(matchVersion);
  const { socket } = await renderScreen(MatchFollower, { api });
  await screen.findByText(`Version ${matchVersion}`);
  act(socket.accept);

  const deliverPoint = (version: number) =>
    act(() =>
      socket.deliver({ type: 'point', snapshot: buildSnapshot({ matchVersion: version }) }),
    );
  return { api, socket, setServerVersion, deliverPoint };
}

afterEach(() => jest.useRealTimers());

test('a point updates the match without a request', async () => {
  const { api, deliverPoint } = await followMatch(5);

  deliverPoint(6);

  expect(await screen.findByText('Version 6')).toBeOnTheScreen();
  expect(api.getRequests('GET', '/matches/{matchId}')).toHaveLength(1);
});

test('a late message does not replace a newer one', async () => {
  const { deliverPoint } = await followMatch(5);

  deliverPoint(8);
  deliverPoint(7);

  expect(await screen.findByText('Version 8')).toBeOnTheScreen();
});

test('joining refetches what was missed', async () => {
  const { socket, setServerVersion } = await followMatch(5);
  setServerVersion(9);

  act(() => socket.deliver({ type: 'joined', room: ROOM }));

  expect(await screen.findByText('Version 9')).toBeOnTheScreen();
});

test('after a new connection, a restored backup’s lower version is accepted', async () => {
  const { socket, setServerVersion, deliverPoint } = await followMatch(5);
  deliverPoint(20);
  await screen.findByText('Version 20');
  setServerVersion(3);

  act(socket.accept);
  act(() => socket.deliver({ type: 'joined', room: ROOM }));

  expect(await screen.findByText('Version 3')).toBeOnTheScreen();
});

test('a dropped socket marks the score as stale', async () => {
  const { socket } = await followMatch(5);

  act(socket.drop);

  expect(screen.getByText('Stale')).toBeOnTheScreen();
});

test('a minute without a message refetches the match', async () => {
  const { setServerVersion, deliverPoint } = await followMatch(5);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  deliverPoint(6);
  setServerVersion(9);

  await act(() => jest.advanceTimersByTimeAsync(SILENCE_TIMEOUT_MS));

  expect(await screen.findByText('Version 9')).toBeOnTheScreen();
});
