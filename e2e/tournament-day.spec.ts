import type { Page } from '@playwright/test';

import { BEACH_RULES } from '@dev/testing/builders';

import {
  advanceToStep,
  createTournament,
  createUser,
  expect,
  expectLiveScore,
  fillBasics,
  fillNewVenue,
  fillSetScores,
  formatSets,
  getCourtTile,
  pressButton,
  pressDialogButton,
  tapEvents,
  TABLET_LANDSCAPE_VIEWPORT,
  TEAM_NAMES,
  test,
} from './support';

/** Publishes a private tournament of one-set matches to 5, and returns its invite's path. */
async function publishTournament(page: Page): Promise<string> {
  await page.goto('/tournaments/new');
  await fillBasics(page, 'Sunset Cup');
  await page.getByRole('radio', { name: 'Private' }).click();
  await advanceToStep(page, 2);
  await page.getByRole('radio', { name: 'One set' }).click();
  await page.getByRole('textbox', { name: 'Points per set' }).fill('5');
  await advanceToStep(page, 3);
  await page.getByRole('textbox', { name: 'Fewest players' }).fill('1');
  await advanceToStep(page, 4);
  await fillNewVenue(page, 'Bagno 26');
  await pressButton(page, 'Add venue');
  await expect(page.getByText('2 courts picked')).toBeVisible();
  await advanceToStep(page, 5);
  await page.getByRole('textbox', { name: 'Teams' }).fill('2');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Open enrolment');
  await pressButton(page, 'Share invite');
  const link = await page.getByText(/\/invite\/\w+/).innerText();
  await pressButton(page, 'Back');
  return link.slice(link.indexOf('/invite/'));
}

async function enrolNewTeam(page: Page, invitePath: string, teamName: string) {
  await page.goto(invitePath);
  await pressButton(page, 'Enrol');
  await pressButton(page, /^Create/);
  await page.getByRole('textbox', { name: 'Team name' }).fill(teamName);
  await pressDialogButton(page, /^Create/);
  await pressButton(page, 'Submit');
  await expect(page.getByText(`${teamName} is in!`)).toBeVisible();
}

async function generateWithDefaults(page: Page) {
  await pressButton(page, 'Generate schedule');
  await pressButton(page, 'Generate');
  await expect(getCourtTile(page, 1)).toBeVisible();
}

async function openScoringTask(page: Page) {
  await page.goto('/my-games');
  await page
    .getByRole('button', { name: /^(Start|Continue) scoring/ })
    .first()
    .click();
}

test('a tournament runs from the wizard to its champion, with every role on its own device', async ({
  openDevice,
}) => {
  test.slow();
  const openPage = async (displayName: string, options = {}) =>
    (await openDevice(await createUser({ displayName }), options)).page;
  const organizer = await openPage('Olga Ferri', { viewport: TABLET_LANDSCAPE_VIEWPORT });
  const sharksCaptain = await openPage('Marco Riva');
  const gainsCaptain = await openPage('Luca Serra');
  const scorer = await openPage('Sara Bellini');
  const spectator = await openPage('Tom Weber');

  await test.step('the organizer publishes, and the others open the invite', async () => {
    const invitePath = await publishTournament(organizer);
    await enrolNewTeam(sharksCaptain, invitePath, 'Reef Sharks');
    await enrolNewTeam(gainsCaptain, invitePath, 'Net Gains');
    for (const page of [scorer, spectator]) {
      await page.goto(invitePath);
      await pressButton(page, 'See the tournament');
      await expect(page.getByRole('heading', { name: 'Sunset Cup' })).toBeVisible();
    }
  });

  await test.step('the organizer schedules, and gives the court to the scorer', async () => {
    await generateWithDefaults(organizer);
    await getCourtTile(organizer, 1).getByRole('button', { name: 'Assign scorer' }).click();
    await organizer.getByRole('switch', { name: /^All remaining matches/ }).click();
    await organizer.getByRole('radio', { name: 'Sara Bellini' }).click();
    await getCourtTile(organizer, 1).getByRole('button', { name: 'Start now' }).click();
  });

  await test.step('the pool match is followed live, and the losing captain confirms it', async () => {
    await openScoringTask(scorer);
    await spectator.getByRole('tab', { name: 'Matches' }).click();
    await spectator.getByRole('button', { name: /Reef Sharks v Net Gains, Live/ }).click();
    await tapEvents(scorer, 'HHAH');
    await expectLiveScore(spectator, 3, 1);
    await expect(
      getCourtTile(organizer, 1).getByRole('button', { name: /Live, 3–1$/ }),
    ).toBeVisible();
    await tapEvents(scorer, 'HHE');
    await gainsCaptain.goto('/my-games');
    await pressButton(gainsCaptain, /^Confirm the result/);
    await pressButton(gainsCaptain, 'Confirm');
    await expect(organizer.getByRole('button', { name: /^1\. Reef Sharks, won 1/ })).toBeVisible();
  });

  await test.step('the final is disputed, and the organizer upholds it', async () => {
    await openScoringTask(scorer);
    await tapEvents(scorer, formatSets([3, 5]));
    await sharksCaptain.goto('/my-games');
    await pressButton(sharksCaptain, /^Confirm the result/);
    await pressButton(sharksCaptain, 'Dispute');
    await sharksCaptain.getByLabel('What went wrong?').fill('The last ball was out.');
    await pressButton(sharksCaptain, 'Send to organizer');
    await expect(organizer.getByText('“The last ball was out.”')).toBeVisible();
    await pressButton(organizer, 'Review Reef Sharks v Net Gains');
    await pressButton(organizer, /^Uphold/);
    await pressDialogButton(organizer, 'Uphold the result');
  });

  await pressButton(spectator, 'Back');
  await spectator.getByRole('tab', { name: 'Bracket' }).click();
  await expect(spectator.getByText('Champions').locator('..')).toHaveText('ChampionsNet Gains');
});

test('one account takes 7 typed teams to a champion, a result at a time', async ({
  page,
  user,
}) => {
  const rules = { ...BEACH_RULES, bestOf: 1 } as const;
  const tournament = await createTournament(user, { rules });
  await page.goto(`/tournaments/${tournament.id}/dashboard`);
  await pressButton(page, /^Teams/);
  await pressButton(page, 'Add teams by name');
  await page.getByRole('textbox', { name: 'Team names' }).fill(TEAM_NAMES.slice(0, 7).join('\n'));
  await pressDialogButton(page, 'Add 7 teams');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');
  await generateWithDefaults(page);

  const matchCount = 12;
  for (let playedCount = 0; playedCount < matchCount; playedCount++) {
    await expect(page.getByText(`${playedCount}/${matchCount}`)).toBeVisible();
    await page.getByRole('button', { name: 'Enter result' }).first().click();
    await fillSetScores(page, [21, playedCount]);
    await pressDialogButton(page, 'Save result');
  }

  await expect(page.getByText('Champions')).toBeVisible();
});
