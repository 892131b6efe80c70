import { createAssignedMatch, createEmail, createUser, expect, signIn, test } from './support';
import { expectLiveScore, expectSyncStatus, tapEvents } from './support/console';

test('leaving the personal details with a change asks first', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Personal details/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Giulia R.');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(page.getByText('Giulia R.', { exact: true })).toBeVisible();
});

test('sign-out warns about unsent points, which arrive after the next sign-in', async ({
  openDevice,
}) => {
  const { scorer, organizer, match } = await createAssignedMatch();
  const { page, connection } = await openDevice(scorer);
  await page.goto('/my-games');
  await page.getByRole('button', { name: 'Start scoring' }).click();
  await expectSyncStatus(page, 'Synced');
  await connection.cut();
  await tapEvents(page, 'HHA');
  await page.getByRole('button', { name: 'Leave scoring' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('3 taps are not sent yet')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await connection.restore();
  await signIn(page, scorer.session.account.email);

  const { page: livePage } = await openDevice(organizer);
  await livePage.goto(`/matches/${match.id}`);
  await expectLiveScore(livePage, 2, 1);
});

test('a deleted account’s address starts again as a new user', async ({ openDevice }) => {
  const email = createEmail();
  const { page } = await openDevice(await createUser({ email }));
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await signIn(page, email);

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
});
