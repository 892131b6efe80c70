import type { Page } from '@playwright/test';

import {
  assignScorer,
  captureScreen,
  createAssignedMatch,
  createTypedTournament,
  decideResult,
  expect,
  expectSyncStatus,
  formatSets,
  getMatchAt,
  openConsole,
  scoreEvents,
  tapEvents,
  TEAM_NAMES,
  test,
} from '../support';

async function captureConsole(page: Page, matchId: string, title: string, state: string) {
  await page.goto(`/matches/${matchId}/console`);
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, `console/${state}`);
}

test('console: no scorer, and unknown teams', async ({ page, user }) => {
  const { matches } = await createTypedTournament(user, TEAM_NAMES.slice(0, 4));
  const final = getMatchAt(matches, matches.length - 1);
  await captureConsole(page, getMatchAt(matches, 0).id, 'You’re not the scorer', 'not-scorer');

  await assignScorer(user, final.id, user);
  await captureConsole(page, final.id, 'Teams not known yet', 'teams-unknown');
});

test('console: rejected points, and a closed match', async ({ openDevice }) => {
  const { scorer, organizer, match } = await createAssignedMatch();
  const params = { path: { matchId: match.id } };
  const { page, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await tapEvents(page, 'HHA');
  await expectSyncStatus(page, 'Synced');

  await connection.cut();
  await organizer.api.POST('/matches/{matchId}/reset', { params });
  await scoreEvents(scorer, match.id, 'A');
  await organizer.api.POST('/matches/{matchId}/hand-over', { params });
  await connection.restore();
  await captureConsole(page, match.id, 'Your points didn’t count', 'points-rejected');

  await decideResult(organizer, match.id, {
    action: 'enter',
    resultType: 'forfeit',
    concedingSide: 'away',
  });
  await captureConsole(page, match.id, 'This match is closed', 'match-closed');
});

test('console: a confirmed result', async ({ openDevice }) => {
  const { scorer, awayCaptain, match } = await createAssignedMatch();
  const { matchVersion } = await scoreEvents(scorer, match.id, formatSets([21, 17], [21, 19]));
  await decideResult(awayCaptain, match.id, {
    action: 'confirm',
    expectedMatchVersion: matchVersion,
  });
  const { page } = await openDevice(scorer);

  await captureConsole(page, match.id, 'Result confirmed', 'summary-confirmed');
});
