import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, createFakeApi, renderScreen, type FakeApi } from '@dev/testing';

import { SignInScreen } from './sign-in-screen';

async function requestCode(api: FakeApi, email = 'giulia@example.com') {
  const rendered = await renderScreen(SignInScreen, { api, account: null });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send my code' }));
  return rendered;
}

test('requests a code for the trimmed address and opens the code screen', async () => {
  const api = createFakeApi().on('POST', '/auth/code');

  const { getPathname } = await requestCode(api, ' giulia@example.com ');

  await waitFor(() => expect(getPathname()).toBe('/sign-in-code'));
  expect(api.getRequests('POST', '/auth/code')[0]?.body).toEqual({ email: 'giulia@example.com' });
});

test('points out an incomplete address without a request', async () => {
  const api = createFakeApi();

  await requestCode(api, 'giulia@example');

  expect(await screen.findByText('Enter an address like you@example.com')).toBeOnTheScreen();
  expect(api.getRequests('POST', '/auth/code')).toEqual([]);
});

test('offers to try again when the server is unreachable', async () => {
  await requestCode(createFakeApi());

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByText(/can’t reach Sideout/)).toBeOnTheScreen();
});

test('says how long a rate limit lasts', async () => {
  const refusal = buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 130 });

  await requestCode(createFakeApi().on('POST', '/auth/code', refusal));

  expect(await screen.findByText(/Try again in 3 min/)).toBeOnTheScreen();
});
