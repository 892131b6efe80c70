import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { formatRallies, INDOOR_RULES } from '@dev/cases/event-notation';

import {
  captureScreen,
  createAssignedMatch,
  decideResult,
  expect,
  expectSyncStatus,
  formatSets,
  holdRequests,
  openConsole,
  PHONE_VIEWPORT,
  scoreEvents,
  tapEvents,
  test,
} from '../support';

const LANDSCAPE_VIEWPORTS = {
  landscape: { width: 844, height: 390 },
  'small-landscape': { width: 568, height: 320 },
};

/** The scoreboard has its own layout for a phone on its side. */
async function captureScoreboard(page: Page, state: string) {
  for (const [name, viewport] of Object.entries(LANDSCAPE_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.screenshot({ path: `screenshots/console/${state}.${name}.png` });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  await captureScreen(page, `console/${state}`, { hasFontScaling: false });
}

async function captureWhenVisible(page: Page, text: string | RegExp, state: string) {
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, `console/${state}`);
}

/** Creates a match that holds `notation` and that the next device may score. */
async function createScoredMatch(
  notation: string,
  options?: Parameters<typeof createAssignedMatch>[0],
) {
  const fixture = await createAssignedMatch(options);
  const params = { path: { matchId: fixture.match.id } };
  await scoreEvents(fixture.scorer, fixture.match.id, notation);
  await fixture.organizer.api.POST('/matches/{matchId}/hand-over', { params });
  return { ...fixture, params };
}

test('console: from the first serve to the result', async ({ openDevice }) => {
  const { scorer, awayCaptain, match } = await createScoredMatch(formatSets([21, 17]));
  const { page, connection } = await openDevice(scorer);
  const keepSides = page.getByRole('button', { name: 'Keep the sides as they are' });
  await openConsole(page, match.id);
  await captureScoreboard(page, 'first-serve');

  await tapEvents(page, 'HAHHAAHAHHHAAHAAHHAHA');
  await expectSyncStatus(page, 'Synced');
  await captureScoreboard(page, 'side-switch');
  await keepSides.click();

  await connection.cut();
  await tapEvents(page, 'HAHAH');
  await captureScoreboard(page, 'in-play-pending');
  await tapEvents(page, 'a');
  await captureScoreboard(page, 'timeout');

  await tapEvents(page, formatRallies(6, 6));
  await keepSides.click();
  await captureScoreboard(page, 'match-point');
  await tapEvents(page, 'H');
  await captureScoreboard(page, 'match-won');
  await page.getByRole('button', { name: 'Leave scoring' }).click();
  await expect(page.getByText('Send the result first?')).toBeVisible();
  await captureScoreboard(page, 'leave-unsent');
  await page.getByRole('button', { name: 'Keep scoring' }).click();

  await tapEvents(page, 'E');
  await captureWhenVisible(page, 'Result not sent yet', 'summary-unsent');
  await connection.restore();
  await page.reload();
  await captureWhenVisible(page, 'Result sent', 'summary-sent');
  await decideResult(awayCaptain, match.id, {
    action: 'dispute',
    reason: 'The last ball was out.',
  });
  await captureWhenVisible(page, 'Result disputed', 'summary-disputed');
});

test('console: set won offline, leaving, and a failed write', async ({ openDevice }) => {
  const { scorer, match } = await createScoredMatch(formatRallies(21, 17));
  const { page, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await connection.cut();
  await page.reload();
  await expectSyncStatus(page, 'Offline');
  await captureScoreboard(page, 'set-won');

  await page.getByRole('button', { name: 'Leave scoring' }).click();
  await expect(page.getByText('Leave this match?')).toBeVisible();
  await captureScoreboard(page, 'leave');
  await page.getByRole('button', { name: 'Keep scoring' }).click();

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
  await tapEvents(page, 'E');
  await captureScoreboard(page, 'storage-error');
});

test('console: long names, three digits, and every prompt at once', async ({ openDevice }) => {
  const sets = formatSets([25, 23], [23, 25], [27, 25], [24, 26]);
  const { scorer, match } = await createScoredMatch(sets + formatRallies(101, 101), {
    homeName: 'Associazione Sportiva Dilettantistica Pallavolo Villa Verucc',
    awayName: 'Donaudampfschifffahrtsgesellschaftskapitänsvolleyballverein🏐',
    rules: { ...INDOOR_RULES, bestOf: 5, timeoutSeconds: 300 },
  });
  const { page } = await openDevice(scorer);
  await openConsole(page, match.id);
  await captureScoreboard(page, 'long-names');

  await tapEvents(page, 'HAH');
  await captureScoreboard(page, 'banner-and-prompt');
  await page.getByRole('button', { name: /^Timeout Donau/ }).click();
  await captureScoreboard(page, 'timeout-banner-and-prompt');
  await tapEvents(page, 'HE');
  await captureWhenVisible(page, 'Result sent', 'summary-long-names');
});

test('console: refusals', async ({ openDevice }) => {
  const { scorer, organizer, tournament, match, params } = await createScoredMatch(
    formatRallies(17, 15),
  );
  const { page, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await connection.cut();
  await tapEvents(page, 'H');
  await scoreEvents(scorer, match.id, 'A');
  await connection.restore();
  await page.reload();
  await captureWhenVisible(page, 'This phone had 18–15', 'another-scorer');

  await organizer.api.POST('/matches/{matchId}/reset', { params });
  await captureWhenVisible(page, 'Continue from 0–0', 'reset');

  await organizer.api.POST('/tournaments/{tournamentId}/cancel', {
    params: { path: { tournamentId: tournament.id } },
  });
  await page.reload();
  await captureWhenVisible(page, 'Tournament cancelled', 'cancelled');
});

test('console: a discarded schedule', async ({ openDevice }) => {
  const { scorer, organizer, tournament, match } = await createAssignedMatch();
  const { page, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await connection.cut();
  await tapEvents(page, formatRallies(6, 4));
  await organizer.api.DELETE('/tournaments/{tournamentId}/schedule', {
    params: { path: { tournamentId: tournament.id } },
  });
  await connection.restore();
  await page.reload();
  await captureWhenVisible(page, 'No longer on the schedule', 'discarded');
});

test('console: a match that is not stored', async ({ device: { page, connection } }) => {
  const releaseRequests = await holdRequests(page, '/matches');
  await page.goto(`/matches/${randomUUID()}/console`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'console/loading');
  releaseRequests();
  await captureWhenVisible(page, 'Match not found', 'not-found');

  await connection.cut();
  await page.reload();
  await captureWhenVisible(page, /isn’t saved on your phone yet/, 'offline');
});
