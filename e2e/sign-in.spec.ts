import {
  completeProfile,
  createEmail,
  createTournament,
  createUser,
  expect,
  getInvite,
  readSignInCode,
  requestSignInCode,
  signIn,
  test,
} from './support';

test('a new user signs in, makes a profile, and stays signed in after a restart', async ({
  openDevice,
}) => {
  const { page } = await openDevice(null);
  await page.goto('/');

  await signIn(page, createEmail());
  await completeProfile(page, 'Zoë Müller');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.reload();

  await expect(page.getByText('Zoë Müller')).toBeVisible();
  await expect(page.getByText('18 April 2000 · Female')).toBeVisible();
});

test('a returning user skips the profile form, however the address is typed', async ({
  openDevice,
}) => {
  const email = createEmail();
  await createUser({ email });
  const { page } = await openDevice(null);
  await page.goto('/');

  await requestSignInCode(page, ` ${email.toUpperCase()} `);
  await page.getByRole('textbox', { name: 'Code' }).fill(await readSignInCode(email));

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('five wrong codes lock the address for 15 minutes', async ({ openDevice }) => {
  const email = createEmail();
  const { page } = await openDevice(null);
  await page.goto('/');
  await requestSignInCode(page, email);
  const code = await readSignInCode(email);
  const codeField = page.getByRole('textbox', { name: 'Code' });

  for (let attempt = 0; attempt < 5; attempt++) {
    await codeField.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toBeVisible();
    await codeField.clear();
  }
  await codeField.fill(code);

  await expect(page.getByText('Too many wrong codes. Try again in 15 min.')).toBeVisible();
});

test('sign-in can be retried after the server was unreachable', async ({ openDevice }) => {
  const { page, connection } = await openDevice(null);
  await page.goto('/');
  await connection.cut();
  await page.getByLabel('E-mail').fill(createEmail());
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByText(/can’t reach Sideout/)).toBeVisible();

  await connection.restore();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});

test('a revoked session leads back to sign-in', async ({ page, user }) => {
  await user.api.DELETE('/auth/session');

  await page.goto('/profile');

  await expect(page.getByRole('button', { name: 'Send my code' })).toBeVisible();
});

test('an invite survives sign-in, a restart and the first profile form', async ({
  openDevice,
  user,
}) => {
  const tournament = await createTournament(user, { name: 'Friends Cup', visibility: 'private' });
  const { code } = await getInvite(user, tournament.id);
  const { page } = await openDevice(null);
  await page.goto(`/invite/${code}`);

  await signIn(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await page.reload();
  await completeProfile(page, 'Zoë Müller');

  await expect(page.getByRole('heading', { name: 'Friends Cup' })).toBeVisible();
});
