import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import type { FakeScoringServer } from '@dev/testing/scoring/fake-scoring-server';
import {
  createAssignedMatch,
  HOME_HALF,
  pressButtons,
  renderConsole,
} from '@dev/testing/scoring/render-console';

import { MyGamesScreen } from './my-games-screen';

/** Scores a point at 2–1 that `changeServer` causes to be refused, then restarts on My games. */
async function restartAfterRefusal(changeServer: (server: FakeScoringServer) => void) {
  const server = createAssignedMatch('HHA');
  const adapters = { storage: createMemoryStorage() };
  const { services } = await renderConsole(server, { adapters });
  await screen.findByText('Synced');
  changeServer(server);
  await pressButtons(HOME_HALF);
  await waitFor(() => expect(screen.queryByTestId('score-home')).not.toBeOnTheScreen());
  services.scoring.stop();
  screen.unmount();
  return renderScreen(MyGamesScreen, { adapters });
}

test('a discarded match shows its score, and opens the console', async () => {
  const { getPathname } = await restartAfterRefusal((server) =>
    server.update({ isDiscarded: true }),
  );

  await pressControl(/^This match was taken off the schedule, Reef Sharks v Net Gains · 3–1/);

  expect(getPathname()).toBe('/matches/match-1/console');
});

test('rejected points are reported, and open the console', async () => {
  const { getPathname } = await restartAfterRefusal((server) => server.handOver());

  await pressControl(/^Your points didn’t count, Reef Sharks v Net Gains/);

  expect(getPathname()).toBe('/matches/match-1/console');
});
