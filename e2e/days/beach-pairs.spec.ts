import type { Page } from '@playwright/test';

import {
  advanceToStep,
  chooseCourtAction,
  chooseMenuAction,
  createUser,
  enrolNewCaptain,
  enterOpenResults,
  expect,
  expectChampion,
  fillBasics,
  fillNewVenue,
  getCourtTile,
  getInvite,
  pressButton,
  pressDialogButton,
  tapPoints,
  TEAM_NAMES,
  test,
  unwrap,
  type TestUser,
} from '../support';

const OTHER_PAIRS = [...TEAM_NAMES.slice(1), 'Set Pieces', 'Salty Two', 'Dune Bugs', 'Late Risers'];

async function publishTournament(page: Page, { api }: TestUser) {
  await page.goto('/');
  await pressButton(page, 'Create');
  await fillBasics(page, 'Riviera Pairs');
  await advanceToStep(page, 2);
  await page.getByRole('radio', { name: 'One set' }).click();
  await page.getByRole('switch', { name: /^Different rules in the bracket/ }).click();
  await advanceToStep(page, 4);
  await fillNewVenue(page, 'Bagno 26');
  await pressDialogButton(page, 'Increase Courts');
  await pressButton(page, 'Add venue');
  await expect(page.getByText('3 courts picked')).toBeVisible();
  await advanceToStep(page, 5);
  await page.getByRole('textbox', { name: 'Teams' }).fill('12');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Open enrolment');
  await expect(page.getByRole('button', { name: 'Share invite', exact: true })).toBeVisible();
  const tournamentId = page.url().slice(page.url().lastIndexOf('/') + 1);
  return unwrap(api.GET('/tournaments/{tournamentId}', { params: { path: { tournamentId } } }));
}

async function enrolPair(page: Page, inviteCode: string) {
  await page.goto(`/invite/${inviteCode}`);
  await pressButton(page, 'Enrol');
  await pressButton(page, 'Create a team');
  await page.getByRole('textbox', { name: 'Team name' }).fill('Reef Sharks');
  await pressDialogButton(page, 'Create team');
  await pressButton(page, 'Add a guest');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Luca Serra');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Reef Sharks is in!')).toBeVisible();
}

/** Types `points` from the first input on, without a tap: two digits move to the next input. */
async function typeResult(page: Page, courtNumber: number, points: number[]) {
  await chooseCourtAction(page, courtNumber, 'Enter result');
  for (const [index, value] of points.entries()) {
    await expect(page.getByRole('textbox').nth(index)).toBeFocused();
    await page.keyboard.insertText(String(value));
  }
  await pressDialogButton(page, 'Save result');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('12 beach pairs on 3 courts, with one-set pools and a no-show, reach a champion', async ({
  page,
  user,
  openDevice,
}) => {
  const { page: captain } = await openDevice(await createUser({ displayName: 'Marco Riva' }));
  const tournament = await publishTournament(page, user);

  await test.step('the pairs enrol, and the organizer schedules', async () => {
    await enrolPair(captain, (await getInvite(user, tournament.id)).code);
    for (const name of OTHER_PAIRS) await enrolNewCaptain(user, tournament, name);
    await pressButton(page, 'Generate schedule');
    await expect(page.getByText('18 pool matches, then a bracket of 6 teams.')).toBeVisible();
    await pressButton(page, 'Generate');
  });

  await test.step('a pair misses its first match, and then the day', async () => {
    await chooseCourtAction(page, 1, 'Enter result');
    await page.getByRole('radio', { name: 'Forfeit' }).click();
    await page.getByRole('radio', { name: 'Late Risers' }).click();
    await pressDialogButton(page, 'Save result');
    await chooseMenuAction(page, 'Withdraw a team');
    await page.getByRole('textbox', { name: 'Search teams' }).fill('late');
    await pressDialogButton(page, /^Late Risers/);
    await pressDialogButton(page, 'Withdraw team');
    await expect(page.getByText('3/23')).toBeVisible();
    await expect(captain.getByText('Withdrawn')).toBeVisible();
  });

  await test.step('the organizer scores one match and types another', async () => {
    await getCourtTile(page, 2).getByRole('button', { name: 'Start', exact: true }).click();
    await tapPoints(page, 'away', 3);
    await tapPoints(page, 'home', 21);
    await pressButton(page, 'Send result');
    await pressButton(page, 'Make it final');
    await typeResult(page, 3, [21, 17]);
    await expect(page.getByText('5/23')).toBeVisible();
  });

  await test.step('two pool winners get a bye, and the bracket is best of 3', async () => {
    await enterOpenResults(user, tournament.id);
    await expect(getCourtTile(page, 1)).toContainText('Quarter-final 1');
    await typeResult(page, 1, [21, 18, 19, 21, 15, 13]);
    await enterOpenResults(user, tournament.id);
    await enterOpenResults(user, tournament.id);
    await enterOpenResults(user, tournament.id);
  });

  await expectChampion(page);
  await expectChampion(captain);
});
