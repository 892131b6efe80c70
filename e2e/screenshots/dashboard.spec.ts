import {
  addOrganizerTeams,
  captureScreen,
  chooseCourtAction,
  chooseMenuAction,
  createMatchDay,
  createTournament,
  createTypedTournament,
  createUser,
  decideResult,
  expect,
  fillSetScores,
  getCourtTile,
  getMatchAt,
  holdRequests,
  LONG_NAME,
  openDashboard,
  pressButton,
  pressDialogButton,
  TEAM_NAMES,
  test,
} from '../support';

const toLongName = (name: string) => `${name} ${LONG_NAME}`.slice(0, 60);

test('dashboard during the day', async ({ device: { page, connection }, user }) => {
  const { tournament } = await createMatchDay(user);
  await openDashboard(page, tournament.id);
  await expect(getCourtTile(page, 2).getByRole('button', { name: 'Assign scorer' })).toBeVisible();
  await captureScreen(page, 'dashboard/courts');

  await page.getByRole('tab', { name: 'Played' }).click();
  await captureScreen(page, 'dashboard/played');
  await page.getByRole('tab', { name: /^Disputes/ }).click();
  await expect(page.getByText('Set 2 ended')).toBeVisible();
  await captureScreen(page, 'dashboard/disputes');
  await page.getByRole('tab', { name: 'Standings' }).click();
  await captureScreen(page, 'dashboard/standings');

  await page.getByRole('tab', { name: 'Courts' }).click();
  await connection.cut();
  await expect(page.getByText('Scores may be behind')).toBeVisible();
  await captureScreen(page, 'dashboard/offline');
});

test('dashboard with long names', async ({ page, user }) => {
  const { tournament } = await createMatchDay(user, TEAM_NAMES.map(toLongName), LONG_NAME);
  await openDashboard(page, tournament.id);
  await captureScreen(page, 'dashboard/long-names');
  await chooseCourtAction(page, 1, 'Enter result');
  await captureScreen(page, 'dashboard/long-names-result');
});

test('match actions', async ({ page, user }) => {
  const { tournament } = await createMatchDay(user);
  await openDashboard(page, tournament.id);
  await getCourtTile(page, 1).getByRole('button').first().click();
  await captureScreen(page, 'dashboard/match-menu');
  await pressDialogButton(page, 'Hand over scoring');
  await captureScreen(page, 'dashboard/hand-over');
  await pressDialogButton(page, 'Cancel');

  await chooseCourtAction(page, 3, 'Enter result');
  await page.getByRole('radio', { name: 'Retired' }).click();
  await captureScreen(page, 'dashboard/retirement');
  await page.getByRole('radio', { name: 'Forfeit' }).click();
  await page.getByRole('radio', { name: 'Neither team played' }).click();
  await captureScreen(page, 'dashboard/forfeit');
  await page.getByRole('radio', { name: 'Played', exact: true }).click();
  await fillSetScores(page, [21, 18], [21, 20]);
  await captureScreen(page, 'dashboard/result-error');
  await pressDialogButton(page, 'Close');
  await pressDialogButton(page, /^Discard/);

  await chooseCourtAction(page, 2, 'Assign scorer');
  await captureScreen(page, 'dashboard/scorer');
  await pressDialogButton(page, 'Close');

  await chooseCourtAction(page, 2, 'Reschedule');
  await pressDialogButton(page, /^Court, /);
  await page.getByRole('radio', { name: 'Court 1' }).click();
  await pressDialogButton(page, 'Move match');
  await expect(page.getByText('That clashes with')).toBeVisible();
  await captureScreen(page, 'dashboard/reschedule-clash');
});

test('tournament actions', async ({ page, user }) => {
  const { tournament } = await createMatchDay(user);
  await openDashboard(page, tournament.id);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'dashboard/menu');
  await pressDialogButton(page, 'Shift the schedule');
  await captureScreen(page, 'dashboard/shift');
  await pressDialogButton(page, 'Close');

  await chooseMenuAction(page, 'Withdraw a team');
  await captureScreen(page, 'dashboard/withdraw');
  await pressDialogButton(page, 'Close');

  await chooseMenuAction(page, 'Find a match');
  await page.getByRole('textbox', { name: 'Team, pool or court' }).fill('block');
  await captureScreen(page, 'dashboard/find-match');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Finished/ })
    .click();
  await pressDialogButton(page, 'Correct result');
  await captureScreen(page, 'dashboard/correct');
});

test('schedule generation', async ({ page, user }) => {
  const tournament = await createTournament(user);
  await page.goto(`/tournaments/${tournament.id}/dashboard`);
  await expect(page.getByText('You need at least 2 teams')).toBeVisible();
  await captureScreen(page, 'dashboard/no-schedule');

  await addOrganizerTeams(user, tournament.id, TEAM_NAMES);
  await page.reload();
  await pressButton(page, 'Generate schedule');
  await expect(page.getByText('12 pool matches')).toBeVisible();
  await captureScreen(page, 'dashboard/schedule');

  await page.getByRole('textbox', { name: 'Match slot' }).fill('120');
  await expect(page.getByText('Runs over by')).toBeVisible();
  await captureScreen(page, 'dashboard/schedule-overrun');

  await page.getByRole('textbox', { name: 'Pools' }).fill('5');
  await captureScreen(page, 'dashboard/schedule-error');
});

test('dashboard of a finished tournament', async ({ page, user }) => {
  const format = { poolCount: 1, advancePerPool: 1 };
  const { tournament, matches } = await createTypedTournament(user, TEAM_NAMES.slice(0, 2), format);
  const setScores = [
    { home: 21, away: 17 },
    { home: 21, away: 19 },
  ];
  await decideResult(user, getMatchAt(matches, 0).id, { action: 'enter', setScores });
  await openDashboard(page, tournament.id);
  await captureScreen(page, 'dashboard/finished');
  await page.getByRole('tab', { name: 'Disputes' }).click();
  await captureScreen(page, 'dashboard/no-disputes');
});

test('dashboard without data', async ({ device: { page, connection } }) => {
  const tournament = await createTournament(await createUser());
  await connection.cut();
  await page.goto(`/tournaments/${tournament.id}/dashboard`);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'dashboard/error');

  await connection.restore();
  const releaseRequests = await holdRequests(page, '/tournaments');
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'dashboard/loading');

  releaseRequests();
  await expect(page.getByRole('heading', { name: 'For the organizer' })).toBeVisible();
  await captureScreen(page, 'dashboard/not-organizer');
});
