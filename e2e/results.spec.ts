import { createAssignedMatch, expect, formatSets, scoreEvents, test } from './support';

const HOME_WIN = formatSets([21, 18], [21, 19]);
const REASON = 'The scorer had the teams the wrong way round.';

test('acceptance check 9: a dispute reaches the organizer, whose scores make the match final', async ({
  openDevice,
}) => {
  const { organizer, scorer, awayCaptain, tournament, match } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, HOME_WIN);
  const { page: organizerPage } = await openDevice(organizer);
  await organizerPage.goto(`/tournaments/${tournament.id}/dashboard`);
  const { page: captainPage } = await openDevice(awayCaptain);
  await captainPage.goto('/my-games');

  await captainPage.getByRole('button', { name: /^Confirm the result/ }).click();
  await captainPage.getByRole('button', { name: 'Dispute' }).click();
  await captainPage.getByLabel('What went wrong?').fill(REASON);
  await captainPage.getByRole('button', { name: 'Send to organizer' }).click();

  await organizerPage.getByRole('tab', { name: 'Disputes (1)' }).click();
  await expect(organizerPage.getByText(REASON)).toBeVisible();
  await organizerPage.getByRole('button', { name: /^Review.*Reef Sharks v Net Gains/ }).click();
  await organizerPage.getByRole('button', { name: 'Set the score' }).click();
  await organizerPage.getByLabel('Set 1, Net Gains').fill('23');
  await organizerPage.getByLabel('Set 2, Net Gains').fill('23');
  await organizerPage.getByRole('button', { name: 'Make it final' }).click();

  await expect(captainPage.getByText('This result is final.')).toBeVisible();
  await captainPage.getByRole('button', { name: 'See the tournament' }).click();
  await captainPage.getByRole('tab', { name: 'Pools' }).click();
  const leader = captainPage.getByRole('group', { name: 'Pool A' }).getByRole('button').first();
  await expect(leader).toHaveAccessibleName(/Net Gains.*3 points/);
});

test('a result appears in the opposing captain’s My games, and leaves it once confirmed', async ({
  openDevice,
}) => {
  const { scorer, awayCaptain, match } = await createAssignedMatch();
  const { page } = await openDevice(awayCaptain);
  await page.goto('/my-games');
  await expect(page.getByRole('heading', { name: 'Your next match' })).toBeVisible();
  const task = page.getByRole('button', { name: /^Confirm the result/ });

  await scoreEvents(scorer, match.id, HOME_WIN);
  await task.click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText('This result is final.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Past tournaments' })).toBeVisible();
  await expect(task).toBeHidden();
});
