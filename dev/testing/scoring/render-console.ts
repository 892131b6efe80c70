import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Match } from '@/api';
import type { DeviceAdapters } from '@/device';
import { ConsoleScreen } from '@/features/console/console-screen';

import { parseEvents } from '../../cases/event-notation';
import { buildAccount, buildMatchDetail } from '../builders';
import { createFakeApi } from '../fake-api';
import { renderScreen } from '../render-screen';
import type { FakeScoringServer } from './fake-scoring-server';
import { createScoringServer } from './scoring-match';

export const HOME_HALF = /^Point Reef Sharks,/;
export const AWAY_HALF = /^Point Net Gains,/;

const SCORING_PATH = /\/(events|rejected-logs|scoring-assignments)/;

interface ConsoleOptions {
  isReachable?: boolean;
  isOrganizer?: boolean;
  adapters?: Partial<DeviceAdapters>;
}

/** Returns a server whose match is assigned to the signed-in test user and holds `notation`. */
export function createAssignedMatch(notation = '', overrides: Partial<Match> = {}) {
  const server = createScoringServer(overrides, buildAccount().id);
  server.update({ events: parseEvents(notation) });
  return server;
}

export async function renderConsole(
  server: FakeScoringServer,
  { isReachable = true, isOrganizer = false, adapters }: ConsoleOptions = {},
) {
  const { match } = server;
  const api = createFakeApi().on(
    'GET',
    '/matches/{matchId}',
    buildMatchDetail({ match, isOrganizer }),
  );
  api.isReachable = isReachable;
  const fetch = (request: Request) =>
    api.isReachable && SCORING_PATH.test(request.url)
      ? server.handleRequest(request, buildAccount().id)
      : api.fetch(request);
  return renderScreen(ConsoleScreen, {
    api,
    params: { matchId: match.id },
    adapters: { fetch, ...adapters },
  });
}

/** Renders the console with `notation` already scored, and waits for the scoreboard. */
export async function renderScoreboard(notation = '', overrides: Partial<Match> = {}) {
  const server = createAssignedMatch(notation, overrides);
  const environment = await renderConsole(server);
  await screen.findByTestId('score-home');
  return { server, ...environment };
}

/** Presses the buttons with no pause between them, then lets the writes and requests finish. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
  await act(async () => {});
}

/** Returns the score on screen, left half first: "24–23". */
export function getShownScore(): string {
  return screen
    .getAllByTestId(/^score-/)
    .map((score) => score.props.children)
    .join('–');
}
