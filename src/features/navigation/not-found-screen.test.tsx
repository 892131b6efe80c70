import { renderScreen } from '@dev/testing';
import { screen, userEvent } from '@testing-library/react-native';

import { NotFoundScreen } from './not-found-screen';

test('leads a signed-in user to Discover', async () => {
  const { getPathname } = await renderScreen(NotFoundScreen);

  await userEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(getPathname()).toBe('/');
});

test('leads a signed-out user to sign-in', async () => {
  const { getPathname } = await renderScreen(NotFoundScreen, { account: null });

  await userEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(getPathname()).toBe('/sign-in');
});
