import { BEACH_RULES } from '@dev/testing/builders';

import {
  addOrganizerTeams,
  assignScorer,
  captureScreen,
  createAssignedMatch,
  createTournament,
  createUser,
  decideResult,
  enrolTeam,
  expect,
  formatSets,
  generateSchedule,
  getDateAfter,
  getMatchAt,
  holdRequests,
  LONG_NAME,
  openConsole,
  scoreEvents,
  test,
  type TestUser,
} from '../support';
import { expectSyncStatus, tapEvents } from '../support/console';

/** Gives `user` matches to play and to score in one tournament, and a draft of their own. */
async function addGames(user: TestUser, teamNames: string[]) {
  const organizer = await createUser();
  const tournament = await createTournament(organizer, { name: 'Coppa Adriatica', poolCount: 1 });
  await enrolTeam(user, tournament, 'Dig Deep');
  await addOrganizerTeams(organizer, tournament.id, teamNames);
  const { matches } = await generateSchedule(organizer, tournament);
  const others = matches.filter(({ homeTeam, awayTeam }) =>
    [homeTeam, awayTeam].every((team) => team && team.name !== 'Dig Deep'),
  );
  for (const match of others) await assignScorer(organizer, match.id, user);
  await createTournament(user, {
    name: teamNames.includes(LONG_NAME) ? LONG_NAME : 'Parco Green Cup',
    discipline: 'green',
    facility: { surface: 'grass' },
    startDate: getDateAfter(12),
    isDraft: true,
  });
}

test('My games without games', async ({ page, device }) => {
  const releaseRequests = await holdRequests(page, '/me/games');
  await page.goto('/my-games');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'my-games/loading');

  await device.connection.cut();
  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'my-games/error');

  await device.connection.restore();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Nothing on yet' })).toBeVisible();
  await captureScreen(page, 'my-games/empty');
});

test('My games of a busy captain', async ({ openDevice }) => {
  const { awayCaptain, scorer, match } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, formatSets([21, 18], [19, 21], [16, 14]));
  await addGames(awayCaptain, ['Block Party', 'High Tide', 'Sand Storm']);
  const { page, context } = await openDevice(awayCaptain);
  await page.goto('/my-games');
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'my-games/full');

  await page.getByText('Parco Green Cup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-games/tournaments');

  await context.setOffline(true);
  await page.getByText(/^No connection/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-games/offline');
});

test('My games of an organizer, with long names', async ({ openDevice }) => {
  const { organizer, awayCaptain, scorer, match } = await createAssignedMatch({
    homeName: LONG_NAME,
  });
  await scoreEvents(scorer, match.id, formatSets([21, 18], [21, 19]));
  await decideResult(awayCaptain, match.id, {
    action: 'dispute',
    reason: 'The last point was out.',
  });
  await addGames(organizer, [LONG_NAME, 'High Tide']);
  const { page } = await openDevice(organizer);
  await page.goto('/my-games');
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
  await captureScreen(page, 'my-games/long-names');
});

test('My games with a result that is not sent', async ({ openDevice }) => {
  const { scorer } = await createAssignedMatch({
    rules: { ...BEACH_RULES, bestOf: 1, setPoints: 5 },
  });
  const { page, connection } = await openDevice(scorer);
  await page.goto('/my-games');
  await page.getByRole('button', { name: 'Start scoring' }).click();
  await expectSyncStatus(page, 'Synced');
  await connection.cut();
  await tapEvents(page, 'HHAHHHE');
  await page.goto('/my-games');
  await expect(page.getByText('Result not sent yet')).toBeVisible();
  await captureScreen(page, 'my-games/unsent-result');
});

test('My games with points that the server refused', async ({ openDevice }) => {
  const { scorer, organizer, tournament, match } = await createAssignedMatch();
  const { page, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await connection.cut();
  await tapEvents(page, 'HHAH');
  await page.goto('/my-games');

  await organizer.api.DELETE('/tournaments/{tournamentId}/schedule', {
    params: { path: { tournamentId: tournament.id } },
  });
  await connection.restore();
  await page.reload();
  await expect(page.getByText('This match was taken off the schedule')).toBeVisible();
  await captureScreen(page, 'my-games/discarded-match');

  const { matches } = await generateSchedule(organizer, tournament);
  const { id } = await assignScorer(organizer, getMatchAt(matches, 0).id, scorer);
  await openConsole(page, id);
  await connection.cut();
  await tapEvents(page, 'AAH');
  await page.goto('/my-games');
  await assignScorer(organizer, id, organizer);
  await connection.restore();
  await page.reload();
  await expect(page.getByText('Your points didn’t count')).toBeVisible();
  await captureScreen(page, 'my-games/rejected-log');
});

// Its own context, because a test device fails on the error that React logs for a crash.
test('the crash screen, and recovery from it', async ({ browser, device }) => {
  const context = await browser.newContext({ storageState: await device.context.storageState() });
  const page = await context.newPage();
  // Without `tournaments`, the response is accepted and cached, and then fails to render.
  const json = {
    matchesToScore: [],
    resultsToConfirm: [],
    disputesToResolve: [],
    upcomingMatches: [],
  };
  await page.route('**/me/games', (route) => route.fulfill({ json }));
  await page.goto('/my-games');
  await expect(page.getByRole('heading', { name: 'Net fault' })).toBeVisible();
  await captureScreen(page, 'navigation/crash');

  await page.unroute('**/me/games');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'My games' })).toBeVisible();
  await context.close();
});
