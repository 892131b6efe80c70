import { act, screen } from '@testing-library/react-native';

import { parseEvents } from '@dev/cases/event-notation';
import { buildMatch, createFakeApi, renderScreen } from '@dev/testing';
import {
  getShownScore,
  HOME_HALF,
  pressButtons,
  renderScoreboard,
} from '@dev/testing/scoring/render-console';

import { ConsoleScreen } from './console-screen';

function renderUnassignedMatch() {
  const api = createFakeApi()
    .on('GET', '/me/scoring-assignments', [])
    .on('GET', '/matches/{matchId}/events', {
      match: buildMatch(),
      events: [],
      isBoundElsewhere: false,
      isTournamentCancelled: false,
    });
  return renderScreen(ConsoleScreen, { api, params: { matchId: 'match-1' } });
}

/** The phone holds 2–1 when it reconnects to a server whose log says 0–1. */
async function renderDivergedLog() {
  const { server, setOnline } = await renderScoreboard('HHA');
  await act(async () => setOnline(false));
  server.update({ events: parseEvents('A', (seq) => `other-event-${seq}`) });
  await act(async () => setOnline(true));
}

test('a match without a scorer says whom to ask', async () => {
  await renderUnassignedMatch();

  expect(await screen.findByText('You’re not the scorer')).toBeOnTheScreen();
  expect(screen.getByText('Ask the organizer to assign this match to you.')).toBeOnTheScreen();
});

test('a refusal leads to the live view', async () => {
  const { getPathname } = await renderUnassignedMatch();
  await screen.findByText('See the match');

  await pressButtons('See the match');

  expect(getPathname()).toBe('/matches/match-1');
});

test('a tap on a match that has been closed shows the score that was set aside', async () => {
  const { server } = await renderScoreboard('HHA');
  server.finalise();

  await pressButtons(HOME_HALF);

  expect(await screen.findByText('This match is closed')).toBeOnTheScreen();
  expect(screen.getByText('This phone had 3–1')).toBeOnTheScreen();
});

test('points that the server contradicts are reported with their score', async () => {
  await renderDivergedLog();

  expect(await screen.findByText('Your points didn’t count')).toBeOnTheScreen();
  expect(screen.getByText('This phone had 2–1')).toBeOnTheScreen();
});

test('after contradicted points the scorer continues from the server’s score', async () => {
  await renderDivergedLog();
  await screen.findByText('Continue from 0–1');

  await pressButtons('Continue from 0–1');

  expect(getShownScore()).toBe('0–1');
});
