import {
  captureScreen,
  createEmail,
  createUserWithoutProfile,
  expect,
  requestSignInCode,
  test,
} from '../support';

test('sign-in', async ({ openDevice }) => {
  const { page, connection } = await openDevice(null);
  await page.goto('/');
  await page.getByLabel('E-mail').fill('giulia@example.com');
  await captureScreen(page, 'sign-in/email');

  await connection.cut();
  await page.getByRole('button', { name: 'Send my code' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'sign-in/unreachable');
});

test('sign-in code', async ({ openDevice }) => {
  const { page } = await openDevice(null);
  await page.goto('/');
  await requestSignInCode(page, createEmail());
  await captureScreen(page, 'sign-in/code');

  await page.getByRole('textbox', { name: 'Code' }).fill('481516');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in/wrong-code');
});

test('first profile form', async ({ openDevice }) => {
  const { page } = await openDevice(await createUserWithoutProfile());
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await captureScreen(page, 'sign-in/welcome');

  await page.getByRole('button', { name: 'Let’s play' }).click();
  await expect(page.getByText('Choose your birth date')).toBeVisible();
  await captureScreen(page, 'sign-in/welcome-errors');
});

test('unknown link', async ({ page }) => {
  await page.goto('/no-such-screen');
  await expect(page.getByRole('heading', { name: 'Out of bounds' })).toBeVisible();
  await captureScreen(page, 'sign-in/not-found');
});
