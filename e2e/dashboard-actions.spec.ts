import {
  chooseCourtAction,
  chooseMenuAction,
  createAssignedMatch,
  createTypedTournament,
  createUser,
  decideResult,
  expect,
  expectConsoleScore,
  fillSetScores,
  getCourtTile,
  getMatchAt,
  inviteUser,
  openConsole,
  openDashboard,
  pressButton,
  pressDialogButton,
  scoreEvents,
  TEAM_NAMES,
  test,
} from './support';

const FOUR_TEAMS = TEAM_NAMES.slice(0, 4);

test('starting a match without a scorer opens the organizer’s console, and a reset undoes it', async ({
  page,
  user,
}) => {
  const { tournament } = await createTypedTournament(user, FOUR_TEAMS);
  await openDashboard(page, tournament.id);

  await getCourtTile(page, 1).getByRole('button', { name: 'Start' }).click();
  await expectConsoleScore(page, 0, 0);
  await openDashboard(page, tournament.id);
  await chooseCourtAction(page, 1, 'Reset match');
  await pressDialogButton(page, 'Reset match');

  await expect(getCourtTile(page, 1).getByText('Idle')).toBeVisible();
});

test('one scorer can take all of a court’s matches', async ({ page, user }) => {
  const { tournament } = await createTypedTournament(user, TEAM_NAMES);
  await inviteUser(user, tournament.id, await createUser({ displayName: 'Sara Bellini' }));
  await openDashboard(page, tournament.id);

  await getCourtTile(page, 2).getByRole('button', { name: 'Assign scorer' }).click();
  await page.getByRole('switch', { name: 'All remaining matches on Court 2' }).click();
  await page.getByRole('radio', { name: 'Sara Bellini' }).click();

  await expect(page.getByText('Sara Bellini scores 7 matches on Court 2.')).toBeVisible();
  await expect(getCourtTile(page, 2)).toContainText('Sara Bellini scores');
  await expect(getCourtTile(page, 1)).toContainText('no scorer');
});

test('after a hand-over, another phone continues from the same score', async ({ openDevice }) => {
  const { organizer, scorer, tournament, match } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, 'HHA');
  const { page } = await openDevice(organizer);
  await openDashboard(page, tournament.id);

  await chooseCourtAction(page, 1, 'Hand over scoring');
  await pressDialogButton(page, 'Hand over');
  await expect(page.getByText('Scoring can carry on from another phone')).toBeVisible();

  const { page: scorerPage } = await openDevice(scorer);
  await openConsole(scorerPage, match.id);
  await scorerPage.getByTestId('half-away').click();
  await expect(getCourtTile(page, 1).getByRole('button', { name: /Live, 2–2$/ })).toBeVisible();
});

test('a move onto a booked court names the clash, and a free time is accepted', async ({
  page,
  user,
}) => {
  const { tournament, matches } = await createTypedTournament(user, FOUR_TEAMS, {
    advancePerPool: 1,
  });
  const { homeTeam, awayTeam } = getMatchAt(matches, 0);
  await openDashboard(page, tournament.id);
  await chooseCourtAction(page, 2, 'Reschedule');
  await pressDialogButton(page, /^Court, /);
  await page.getByRole('radio', { name: 'Court 1' }).click();

  await pressDialogButton(page, 'Move match');
  await expect(page.getByRole('alert')).toContainText(
    `clashes with ${homeTeam?.name} v ${awayTeam?.name}`,
  );
  await pressDialogButton(page, /^Time, /);
  await page.getByRole('radio', { name: 'Hour 08' }).click();
  await pressDialogButton(page, 'Done');
  await pressDialogButton(page, 'Move match');

  await expect(getCourtTile(page, 1)).toContainText(/Next (\w{3} )?08:00 · Pool B/);
});

test('a shift moves the matches that have not started', async ({ page, user }) => {
  const { tournament } = await createTypedTournament(user, FOUR_TEAMS);
  await openDashboard(page, tournament.id);

  await chooseMenuAction(page, 'Shift the schedule');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('25');
  await pressDialogButton(page, 'Shift matches');

  await expect(getCourtTile(page, 1)).toContainText(/Next (\w{3} )?09:25/);
});

test('a retirement keeps the points played and awards the rest', async ({ openDevice }) => {
  const { organizer, scorer, tournament, match } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, 'HA'.repeat(20));
  const { page } = await openDevice(organizer);
  await openDashboard(page, tournament.id);

  await chooseCourtAction(page, 1, 'Enter result');
  await page.getByRole('radio', { name: 'Retired' }).click();
  await page.getByRole('radio', { name: 'Net Gains' }).click();
  await pressDialogButton(page, 'Save result');

  await expect(page.getByText('Retired · 22–20, 21–0')).toBeVisible();
});

test('a withdrawn team forfeits its matches and ranks last', async ({ page, user }) => {
  const { tournament } = await createTypedTournament(user, FOUR_TEAMS, { poolCount: 1 });
  await openDashboard(page, tournament.id);

  await chooseMenuAction(page, 'Withdraw a team');
  await pressDialogButton(page, /^Reef Sharks/);
  await pressDialogButton(page, 'Withdraw team');

  await page.getByRole('tab', { name: 'Played' }).click();
  await expect(page.getByRole('button', { name: /Reef Sharks.*Forfeit/ })).toHaveCount(3);
  await page.getByRole('tab', { name: 'Standings' }).click();
  await expect(page.getByRole('button', { name: /^4\. Reef Sharks.*Withdrawn/ })).toBeVisible();
});

test('a corrected result changes who is in the bracket', async ({ page, user }) => {
  const { tournament, matches } = await createTypedTournament(user, FOUR_TEAMS, {
    advancePerPool: 1,
  });
  const { id, homeTeam, awayTeam } = getMatchAt(matches, 0);
  await decideResult(user, id, { action: 'enter', resultType: 'forfeit', concedingSide: 'away' });
  await openDashboard(page, tournament.id);
  await expect(getCourtTile(page, 1)).toContainText(`${homeTeam?.name}`);

  await page.getByRole('tab', { name: 'Played' }).click();
  await pressButton(page, /Forfeit/);
  await pressDialogButton(page, 'Correct result');
  await page.getByRole('radio', { name: 'Played', exact: true }).click();
  await fillSetScores(page, [15, 21], [17, 21]);
  await page.getByRole('textbox', { name: 'Why it changes' }).fill('They turned up and played.');
  await pressDialogButton(page, 'Save result');

  await expect(getCourtTile(page, 1)).toContainText(`${awayTeam?.name}`);
});
