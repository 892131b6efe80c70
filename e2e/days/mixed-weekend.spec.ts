import type { Page } from '@playwright/test';

import { INDOOR_RULES } from '@dev/cases/event-notation';

import {
  addOrganizerTeams,
  chooseCourtAction,
  chooseMenuAction,
  createTeam,
  createTournament,
  createUser,
  enterOpenResults,
  expect,
  expectChampion,
  fillSetScores,
  getCourtTile,
  getLateMorningZone,
  getSchedule,
  pressButton,
  pressDialogButton,
  tapPoints,
  test,
  type TestUser,
} from '../support';

const OTHER_TEAMS = Array.from({ length: 15 }, (_, index) => `Club ${index + 2}`);

/** Creates a tournament for today and tomorrow, at a venue where it is past 11:00. */
function createWeekend(organizer: TestUser) {
  const { timeZone, now } = getLateMorningZone();
  return createTournament(organizer, {
    name: 'Winter Mixed',
    discipline: 'indoor6',
    rules: { ...INDOOR_RULES, bestOf: 3 },
    startDate: now.format('YYYY-MM-DD'),
    endDate: now.clone().add(1, 'day').format('YYYY-MM-DD'),
    timeZone,
    capacity: 16,
    poolCount: 4,
    rosterMin: 6,
    rosterMax: 12,
    minWomenOnCourt: 2,
    requiresApproval: true,
    facility: { name: 'Palasport', surface: 'indoor', courtCount: 4 },
  });
}

async function addWoman(page: Page, name: string) {
  await pressButton(page, 'Add a guest');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await pressDialogButton(page, /^Gender/);
  await page.getByRole('radio', { name: 'Female' }).click();
  await pressDialogButton(page, 'Add guest');
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

test('16 mixed teams over two days, with a late start, an injury and a correction, reach a champion', async ({
  page,
  user,
  openDevice,
}) => {
  const tournament = await createWeekend(user);
  const captainUser = await createUser({ displayName: 'Anna Neri' });
  const guestNames = ['Carlo', 'Dino', 'Enzo', 'Fabio'];
  await createTeam(captainUser, { name: 'Mixed Nuts', discipline: 'indoor6', guestNames });
  const { page: captain } = await openDevice(captainUser);

  await test.step('a captain meets the quota, and the organizer approves the team', async () => {
    await captain.goto(`/tournaments/${tournament.id}`);
    await pressButton(captain, 'Enrol');
    await expect(captain.getByText('Women’s quota not met')).toBeVisible();
    await addWoman(captain, 'Bea');
    await pressButton(captain, 'Submit');
    await expect(captain.getByText('Sent to the organizer for approval')).toBeVisible();
    await page.goto('/my-games');
    await pressButton(page, /^1 team to approve/);
    await pressButton(page, 'Approve Mixed Nuts');
    await expect(page.getByText('Mixed Nuts approved')).toBeVisible();
    await addOrganizerTeams(user, tournament.id, OTHER_TEAMS);
  });

  await test.step('the pools fill the first day', async () => {
    await pressButton(page, 'Back');
    await pressButton(page, /^Winter Mixed/);
    await pressButton(page, 'Generate schedule');
    await pressButton(page, /^Finish by/);
    await page.getByRole('dialog').getByLabel('Hour 15').click();
    await pressDialogButton(page, 'Done');
    await expect(page.getByText(/^The first match time has passed/)).toBeVisible();
    await pressButton(page, 'Generate');
  });

  await test.step('a late start moves the first day only', async () => {
    await expect(getCourtTile(page, 1)).toContainText('Delayed');
    await chooseMenuAction(page, 'Shift the schedule');
    await page.getByRole('textbox', { name: 'Minutes' }).fill('240');
    await pressDialogButton(page, 'Shift matches');
    await expect(getCourtTile(page, 1)).toContainText('Next 13:00');
    const { matches } = await getSchedule(user, tournament.id);
    expect(matches.find((match) => match.bracket)?.scheduledAt).toContain('T09:00');
  });

  await test.step('an injury ends a match, which closes its console', async () => {
    await getCourtTile(page, 1).getByRole('button', { name: 'Assign scorer' }).click();
    await page.getByRole('radio', { name: /^Anna Neri/ }).click();
    await pressButton(captain, 'Back');
    await captain.getByRole('tab', { name: 'My games' }).click();
    await pressButton(captain, 'Start scoring');
    await tapPoints(captain, 'home', 7);
    await tapPoints(captain, 'away', 9);
    await expect(getCourtTile(page, 1).getByRole('button', { name: /Live, 7–9$/ })).toBeVisible();
    await chooseCourtAction(page, 1, 'Enter result');
    await page.getByRole('radio', { name: 'Retired' }).click();
    await page.getByRole('radio', { name: 'Mixed Nuts' }).click();
    await pressDialogButton(page, 'Save result');
    await expect(captain.getByRole('heading', { name: 'This match is closed' })).toBeVisible();
  });

  await test.step('the captain brings in a substitute', async () => {
    await pressButton(captain, 'Back');
    await pressButton(captain, /^Winter Mixed/);
    await captain.getByRole('tab', { name: 'Info' }).click();
    await pressButton(captain, 'Change players');
    await captain.getByRole('checkbox', { name: 'Bea' }).click();
    await addWoman(captain, 'Gaia');
    await pressButton(captain, 'Save players');
    await expect(captain.getByText('Players saved')).toBeVisible();
  });

  await test.step('a corrected pool result changes the quarter-finals', async () => {
    await enterOpenResults(user, tournament.id);
    await expect(getCourtTile(page, 3)).toContainText('Club 4');
    await chooseMenuAction(page, 'Find a match');
    await page.getByRole('textbox', { name: 'Team, pool or court' }).fill('Club 4 v Club 5');
    await pressDialogButton(page, /^Club 4 v Club 5, Finished/);
    await pressDialogButton(page, 'Correct result');
    await fillSetScores(page, [20, 25], [20, 25]);
    await page.getByRole('textbox', { name: 'Why it changes' }).fill('The sides were swapped.');
    await pressDialogButton(page, 'Save result');
    await expect(getCourtTile(page, 3)).toContainText('Club 5');
    await expect(getCourtTile(page, 3)).not.toContainText('Club 4');
  });

  for (let round = 1; round <= 3; round++) await enterOpenResults(user, tournament.id);
  await expectChampion(page);
});
