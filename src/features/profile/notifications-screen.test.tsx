import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAccount, createFakeApi, renderScreen } from '@dev/testing';

import { NotificationsScreen } from './notifications-screen';

const getScoringSwitch = () => screen.getByRole('switch', { name: /Scoring/ });

test('saves a switch as soon as it is flipped', async () => {
  const notificationPreferences = { results: true, schedule: true, scoring: false, email: true };
  const api = createFakeApi().on(
    'PUT',
    '/me/notification-preferences',
    buildAccount({ notificationPreferences }),
  );
  await renderScreen(NotificationsScreen, { api });

  await userEvent.press(getScoringSwitch());

  await waitFor(() => expect(getScoringSwitch()).not.toBeChecked());
  expect(api.getRequests('PUT', '/me/notification-preferences')[0]?.body).toEqual(
    notificationPreferences,
  );
});

test('puts the switch back and says why when saving fails', async () => {
  await renderScreen(NotificationsScreen);

  await userEvent.press(getScoringSwitch());

  expect(await screen.findByText(/can’t reach Sideout/)).toBeOnTheScreen();
  await waitFor(() => expect(getScoringSwitch()).toBeChecked());
});
