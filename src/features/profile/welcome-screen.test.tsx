import { screen, userEvent } from '@testing-library/react-native';

import { buildAccount, renderScreen } from '@dev/testing';

import { WelcomeScreen } from './welcome-screen';

test('asks for the name, birth date and gender before it saves', async () => {
  const { api } = await renderScreen(WelcomeScreen, {
    account: buildAccount({ profile: undefined }),
  });

  await userEvent.press(screen.getByRole('button', { name: 'Let’s play' }));

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
  expect(api.getRequests('PUT', '/me/profile')).toEqual([]);
});
