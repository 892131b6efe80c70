import path from 'node:path';

import { createTeam, expect, ROOT_DIRECTORY, test } from './support';

test('an uploaded logo shows on the team', async ({ page, user }) => {
  const team = await createTeam(user);
  await page.goto(`/teams/${team.id}`);
  const fileChooser = page.waitForEvent('filechooser');

  await page.getByRole('button', { name: 'Add a logo' }).click();
  await (await fileChooser).setFiles(path.join(ROOT_DIRECTORY, 'assets/icon.png'));

  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 256);
});

test('My teams follows a rename and a deletion', async ({ page, user }) => {
  await createTeam(user);
  await page.goto('/my-teams');
  await page.getByRole('button', { name: /Block Party/ }).click();

  await page.getByRole('button', { name: 'Edit team' }).click();
  await page.getByLabel('Team name').fill('Dig Deep');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Dig Deep/ }).click();
  await page.getByRole('button', { name: 'Delete team' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Create your first team' })).toBeVisible();
});
