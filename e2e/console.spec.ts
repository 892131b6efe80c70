import { formatRallies, INDOOR_RULES } from '@dev/cases/event-notation';

import {
  createAssignedMatch,
  expect,
  expectConsoleScore,
  expectSyncStatus,
  openConsole,
  tapEvents,
  test as base,
} from './support';

const test = base.extend({
  page: async ({ openDevice }, use) => {
    const { scorer, match } = await createAssignedMatch({ rules: INDOOR_RULES });
    const { page } = await openDevice(scorer);
    await openConsole(page, match.id);
    await use(page);
  },
});

test('acceptance check 5: undo reopens a set that ended at 25–23', async ({ page }) => {
  await tapEvents(page, formatRallies(24, 23));

  await tapEvents(page, 'H');
  await expectConsoleScore(page, 25, 23);
  await expect(page.getByText('Set won', { exact: true })).toBeVisible();

  await tapEvents(page, 'U');
  await expectConsoleScore(page, 24, 23);
  await expect(page.getByRole('button', { name: 'End set' })).toBeHidden();
  await expect(page.getByTestId('half-home')).toBeEnabled();
  await expectSyncStatus(page, 'Synced');
});

test('acceptance check 6: 25–25 ends no set, and the next point is a set point', async ({
  page,
}) => {
  await tapEvents(page, formatRallies(25, 25));
  await expectConsoleScore(page, 25, 25);
  await expect(page.getByRole('button', { name: 'End set' })).toBeHidden();
  await expect(page.getByText('Set point')).toBeHidden();

  await tapEvents(page, 'A');

  await expect(page.getByLabel('Set point, Net Gains')).toBeVisible();
});

test('acceptance check 8: a team that has used its timeouts cannot take another', async ({
  page,
}) => {
  await tapEvents(page, 'hHh');

  await expect(page.getByRole('button', { name: /^Timeout Reef Sharks/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Timeout Net Gains/ })).toBeEnabled();
});

test('a double tap is two points', async ({ page }) => {
  await page.getByTestId('half-home').dblclick();

  await expectConsoleScore(page, 2, 0);
});

test('a countdown goes on after a restart', async ({ page }) => {
  await tapEvents(page, 'Ha');
  await expectSyncStatus(page, 'Synced');

  await page.reload();

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Timeout Net Gains, \d+ seconds/);
});

test('swapping the halves at 4–3 moves each tap area with its team', async ({ page }) => {
  await tapEvents(page, formatRallies(4, 3));

  await page.getByRole('button', { name: 'Swap the teams’ sides' }).click();
  await page.mouse.click(80, 500);

  await expectConsoleScore(page, 4, 4);
  await expect(page.getByRole('button', { name: /^Timeout/ }).first()).toHaveAccessibleName(
    /Net Gains/,
  );
});

test('the controls stay in place as banners and prompts come and go', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const undo = page.getByRole('button', { name: /^Undo/ });
  const awayTimeout = page.getByRole('button', { name: /^Timeout Net Gains/ });
  await tapEvents(page, 'H');
  const expected = [await undo.boundingBox(), await awayTimeout.boundingBox()];

  await tapEvents(page, 'H'.repeat(24));

  const endSet = page.getByRole('button', { name: 'End set' });
  expect([await undo.boundingBox(), await endSet.boundingBox()]).toEqual(expected);
});
