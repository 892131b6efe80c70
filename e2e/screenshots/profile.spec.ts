import {
  captureScreen,
  createEmail,
  createTournament,
  createUser,
  enrolTeam,
  expect,
  LONG_NAME,
  test,
} from '../support';

const SUBSCREENS = {
  edit: 'Personal details',
  notifications: 'Notifications',
  credits: 'Credits',
};

test('profile', async ({ openDevice }) => {
  const { page } = await openDevice(await createUser({ email: createEmail() }));
  await page.goto('/profile');
  await expect(page.getByText('Giulia Rossi')).toBeVisible();
  await captureScreen(page, 'profile/overview');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'profile/sign-out');

  for (const [route, title] of Object.entries(SUBSCREENS)) {
    await page.goto(`/account/${route}`);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `profile/${route}`);
  }
});

test('account deletion, with long names', async ({ openDevice }) => {
  const user = await createUser({ displayName: LONG_NAME });
  await enrolTeam(user, await createTournament(user, { name: LONG_NAME }), 'Reef Sharks');
  const { page } = await openDevice(user);
  await page.goto('/profile');
  await expect(page.getByRole('button', { name: 'Delete account' })).toBeVisible();
  await captureScreen(page, 'profile/long-name');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('Will be cancelled')).toBeVisible();
  await captureScreen(page, 'profile/delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureScreen(page, 'profile/delete-confirmation');
});
