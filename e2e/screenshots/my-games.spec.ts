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
  holdRequests,
  LONG_NAME,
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
