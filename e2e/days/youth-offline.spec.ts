import type { Page } from '@playwright/test';

import { INDOOR_RULES } from '@dev/cases/event-notation';

import {
  createTournament,
  createUser,
  expect,
  expectChampion,
  getCourtTile,
  inviteUser,
  pressButton,
  pressDialogButton,
  tapPoints,
  TEAM_NAMES,
  test,
  type Device,
} from '../support';

const SET_POINTS = 5;

async function setSignal({ context, connection }: Device, hasSignal: boolean) {
  await (hasSignal ? connection.restore() : connection.cut());
  await context.setOffline(!hasSignal);
}

async function scoreNextMatch(page: Page) {
  await pressButton(page, 'Start scoring');
  await tapPoints(page, 'home', SET_POINTS);
  await pressButton(page, 'Send result');
  await pressButton(page, 'Done');
}

/** Scores the round's stored matches from My games without a signal, and then reconnects. */
async function scoreRoundOffline(scorer: Device, matchCount: number) {
  const { page } = scorer;
  const unsentResults = page.getByRole('button', { name: /^Result not sent yet/ });
  await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
  await setSignal(scorer, false);
  for (let scoredCount = 0; scoredCount < matchCount; scoredCount++) await scoreNextMatch(page);
  await expect(unsentResults).toHaveCount(matchCount);
  await setSignal(scorer, true);
  await expect(unsentResults).toHaveCount(0);
}

async function finaliseAll(page: Page, resultCount: number) {
  await pressButton(page, `Finalise all ${resultCount}`);
  await pressDialogButton(page, 'Make them final');
  await expect(page.getByText(`${resultCount} results are final`)).toBeVisible();
}

test('7 typed under-16 teams, scored without a signal, reach a champion', async ({
  page,
  user,
  openDevice,
}) => {
  const tournament = await createTournament(user, {
    discipline: 'indoor6',
    ageCategory: 'u16',
    visibility: 'private',
    rules: { ...INDOOR_RULES, bestOf: 1, setPoints: SET_POINTS },
    capacity: 7,
    facility: { name: 'School gym', surface: 'indoor', courtCount: 1 },
    isDraft: true,
  });
  const scorerUser = await createUser({ displayName: 'Sara Bellini' });
  await inviteUser(user, tournament.id, scorerUser);
  const scorer = await openDevice(scorerUser);

  await test.step('the organizer types the teams, schedules, and assigns the court', async () => {
    await page.goto(`/tournaments/${tournament.id}`);
    await pressButton(page, /^Manage teams/);
    await pressButton(page, 'Add teams by name');
    await page.getByRole('textbox', { name: 'Team names' }).fill(TEAM_NAMES.slice(0, 7).join('\n'));
    await pressDialogButton(page, 'Add 7 teams');
    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Back');
    await pressButton(page, 'Open enrolment');
    await pressButton(page, 'Generate schedule');
    await pressButton(page, 'Generate');
    await getCourtTile(page, 1).getByRole('button', { name: 'Assign scorer' }).click();
    await page.getByRole('switch', { name: /^All remaining matches/ }).click();
    await page.getByRole('radio', { name: 'Sara Bellini' }).click();
    await expect(page.getByText('Sara Bellini scores 12 matches on Court 1.')).toBeVisible();
  });

  await test.step('the pools', async () => {
    await scorer.page.goto('/my-games');
    await scoreRoundOffline(scorer, 9);
    await finaliseAll(page, 9);
  });

  await test.step('the semi-finals', async () => {
    await scoreRoundOffline(scorer, 2);
    await finaliseAll(page, 2);
  });

  await test.step('the final', async () => {
    await scoreRoundOffline(scorer, 1);
    await pressButton(page, /^Finalise .+ v /);
  });

  await expectChampion(page);
});
