import { buildErrorResponse, buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { screen, userEvent, within } from '@testing-library/react-native';

import { ShareTeamScreen, ShareTournamentScreen } from './share-screens';

const INVITE_PATH = '/tournaments/{tournamentId}/invite';

const buildInvite = (code: string) => ({ code, url: `https://sideout.example/invite/${code}` });
const INVITE = buildInvite('K7M2QX9PDA');

async function renderShareTournament() {
  const api = createFakeApi()
    .on('GET', '/tournaments/{tournamentId}', buildTournament())
    .on('GET', INVITE_PATH, INVITE);
  const params = { tournamentId: 'tournament-1' };
  const environment = await renderScreen(ShareTournamentScreen, { api, params });
  await screen.findByText('K7M2Q X9PDA');
  return environment;
}

async function confirmRegeneration() {
  await pressControl('Make a new link');
  const dialog = within(screen.getByLabelText('Make a new link for Riviera Summer Open?'));
  await userEvent.press(dialog.getByRole('button', { name: 'Make a new link' }));
}

test('shares the link with the name, date and venue', async () => {
  const { adapters } = await renderShareTournament();

  await pressControl('Share invite');

  expect(adapters.sharing.shareLink).toHaveBeenCalledWith({
    message: expect.stringMatching(
      /^Join Riviera Summer Open on Sideout: Sat 15 June.*, Bagno 26\.$/,
    ),
    url: INVITE.url,
  });
});

test('copies the whole link', async () => {
  const { adapters } = await renderShareTournament();

  await pressControl('Copy link');

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith(INVITE.url);
});

test('shows the new code after a confirmed regeneration', async () => {
  const { api } = await renderShareTournament();
  api.on('POST', INVITE_PATH, buildInvite('AAAAABBBBB'));
  api.on('GET', INVITE_PATH, buildInvite('AAAAABBBBB'));

  await confirmRegeneration();

  expect(await screen.findByText('AAAAA BBBBB')).toBeOnTheScreen();
});

test('keeps the link when regeneration is declined', async () => {
  const { api } = await renderShareTournament();

  await pressControl('Make a new link');
  await pressControl('Keep this one');

  expect(api.getRequests('POST', INVITE_PATH)).toEqual([]);
});

test('shows a failed regeneration in the dialog', async () => {
  await renderShareTournament();

  await confirmRegeneration();

  expect(await screen.findByText(/We can’t reach Sideout/)).toBeOnTheScreen();
});

test('offers nothing to share to a member who is not the captain', async () => {
  const api = createFakeApi().on(
    'GET',
    '/teams/{teamId}/invite',
    buildErrorResponse(403, 'forbidden'),
  );
  await renderScreen(ShareTeamScreen, { api, params: { teamId: 'team-1' } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();
});
