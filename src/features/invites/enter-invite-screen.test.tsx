import {
  buildErrorResponse,
  buildTournament,
  createFakeAdapters,
  createFakeApi,
  renderScreen,
} from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EnterInviteScreen } from './enter-invite-screen';

const CODE = 'K7M2QX9PDA';
const NOT_FOUND = buildErrorResponse(404, 'invite_not_found');

async function submitText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Code or link'), text);
  await pressControl('Open invite');
}

async function scanText(text: string) {
  await pressControl('Scan a QR code');
  fireEvent(await screen.findByTestId('scanner'), 'scan', text);
}

test('opens a typed tournament code', async () => {
  const api = createFakeApi().on('POST', '/invites/{code}', buildTournament());
  const { getPathname } = await renderScreen(EnterInviteScreen, { api });

  await submitText('k7m2q x9pda');

  await waitFor(() => expect(getPathname()).toBe(`/invite/${CODE}`));
});

test('opens a typed team code', async () => {
  const api = createFakeApi()
    .on('POST', '/invites/{code}', NOT_FOUND)
    .on('GET', '/team-invites/{code}', {});
  const { getPathname } = await renderScreen(EnterInviteScreen, { api });

  await submitText(CODE);

  await waitFor(() => expect(getPathname()).toBe(`/team-invite/${CODE}`));
});

test('keeps an unknown code in the field, with the reason', async () => {
  const api = createFakeApi()
    .on('POST', '/invites/{code}', NOT_FOUND)
    .on('GET', '/team-invites/{code}', NOT_FOUND);
  await renderScreen(EnterInviteScreen, { api });

  await submitText(CODE);

  expect(await screen.findByText(/This invite doesn’t work/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code or link')).toHaveDisplayValue(CODE);
});

test('says how long a code is when the text holds none', async () => {
  await renderScreen(EnterInviteScreen);

  await submitText('K7M2Q');

  expect(screen.getByText(/A code has 10 letters and numbers/)).toBeOnTheScreen();
});

test('opens a pasted message in one tap', async () => {
  const readText = async () => `Join my team.\nhttps://sideout.example/team-invite/${CODE}`;
  const { getPathname } = await renderScreen(EnterInviteScreen, {
    adapters: { clipboard: { ...createFakeAdapters().clipboard, readText } },
  });

  await pressControl('Paste');

  await waitFor(() => expect(getPathname()).toBe(`/team-invite/${CODE}`));
});

test('opens a scanned link', async () => {
  const { getPathname } = await renderScreen(EnterInviteScreen);

  await scanText(`https://sideout.example/invite/${CODE}`);

  expect(getPathname()).toBe(`/invite/${CODE}`);
});

test('keeps scanning after a QR code that is not an invite', async () => {
  await renderScreen(EnterInviteScreen);

  await scanText('https://example.com/menu');

  expect(screen.getByText('That QR code isn’t a Sideout invite.')).toBeOnTheScreen();
  expect(screen.getByTestId('scanner')).toBeOnTheScreen();
});

test('leads to the system settings when the camera is blocked', async () => {
  const { adapters } = await renderScreen(EnterInviteScreen, {
    adapters: {
      scanner: { ...createFakeAdapters().scanner, requestPermission: async () => 'blocked' },
    },
  });

  await pressControl('Scan a QR code');
  await pressControl('Open settings');

  expect(adapters.openSettings).toHaveBeenCalled();
});
