import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SESSION_KEY } from '@/session/storage-keys';
import {
  buildAccount,
  buildErrorResponse,
  createFakeApi,
  renderScreen,
  type FakeApi,
} from '@dev/testing';

import { RESEND_COOLDOWN_MS } from './resend-button';
import { SignInCodeScreen } from './sign-in-code-screen';

const EMAIL = 'giulia@example.com';
const SESSION = { token: 'new-token', account: buildAccount() };

const renderCodeScreen = (api: FakeApi) =>
  renderScreen(SignInCodeScreen, { api, account: null, params: { email: EMAIL } });

const typeCode = (text: string) => fireEvent.changeText(screen.getByLabelText('Code'), text);

afterEach(() => jest.useRealTimers());

test('stores the session in the secure store once the sixth digit is typed', async () => {
  const { adapters } = await renderCodeScreen(createFakeApi().on('POST', '/auth/verify', SESSION));

  typeCode('481516');

  await waitFor(async () =>
    expect(await adapters.secureStorage.getItem(SESSION_KEY)).toContain('new-token'),
  );
});

test.each([' 481 516\n', 'Valid for 10 minutes: 481516'])(
  'reads the code pasted as %j',
  async (text) => {
    const api = createFakeApi().on('POST', '/auth/verify', SESSION);
    await renderCodeScreen(api);

    typeCode(text);

    await waitFor(() =>
      expect(api.getRequests('POST', '/auth/verify')[0]?.body).toEqual({
        email: EMAIL,
        code: '481516',
      }),
    );
  },
);

test('shows a wrong code on the field', async () => {
  const refusal = buildErrorResponse(401, 'invalid_sign_in_code');
  await renderCodeScreen(createFakeApi().on('POST', '/auth/verify', refusal));

  typeCode('000000');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

test('says how long a lockout lasts', async () => {
  const refusal = buildErrorResponse(429, 'sign_in_locked', { retryAfterSeconds: 899 });
  await renderCodeScreen(createFakeApi().on('POST', '/auth/verify', refusal));

  typeCode('000000');

  expect(await screen.findByText('Too many wrong codes. Try again in 15 min.')).toBeOnTheScreen();
});

test('sends a new code only after the cooldown', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await renderCodeScreen(createFakeApi().on('POST', '/auth/code'));
  expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  act(() => jest.advanceTimersByTime(RESEND_COOLDOWN_MS));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
});
