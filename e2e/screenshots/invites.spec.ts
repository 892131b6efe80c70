import type { Page } from '@playwright/test';

import {
  addOrganizerTeams,
  API_URL,
  captureScreen,
  createTournament,
  createUser,
  expect,
  getInvite,
  holdRequests,
  LONG_NAME,
  TEAM_NAMES,
  test,
  unwrap,
  type TestUser,
} from '../support';

const UNKNOWN_CODE = '0000000000';

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `invites/${name}`);
}

async function createTeamInvite({ api }: TestUser, name: string) {
  const team = await unwrap(api.POST('/teams', { body: { name, discipline: 'indoor6' } }));
  const params = { path: { teamId: team.id } };
  return { teamId: team.id, ...(await unwrap(api.GET('/teams/{teamId}/invite', { params }))) };
}

test('sharing an invite', async ({ page, user }) => {
  const { id } = await createTournament(user, { visibility: 'private' });
  const releaseRequests = await holdRequests(page, '/tournaments');
  await page.goto(`/tournaments/${id}/share`);
  await captureWithText(page, 'Invite teams', 'share-loading');
  releaseRequests();
  await captureWithText(page, 'Only people with this link', 'share');

  await page.getByRole('button', { name: 'Make a new link' }).click();
  await captureWithText(page, 'Keep this one', 'regenerate');

  const { teamId } = await createTeamInvite(user, LONG_NAME);
  await page.goto(`/teams/${teamId}/share`);
  await captureWithText(page, LONG_NAME, 'share-team');
});

test('entering an invite', async ({ page }) => {
  await page.goto('/invite');
  await captureWithText(page, 'Scan a QR code', 'enter');

  await page.getByLabel('Code or link').fill(UNKNOWN_CODE);
  await page.getByRole('button', { name: 'Open invite' }).click();
  await page.getByRole('button', { name: 'Scan a QR code' }).click();
  await captureWithText(page, 'This invite doesn’t work.', 'scan-and-wrong-code');
});

test('opening an invite', async ({ page, device }) => {
  const organizer = await createUser();
  const { id } = await createTournament(organizer, { name: LONG_NAME, visibility: 'private' });
  const { code } = await getInvite(organizer, id);
  await addOrganizerTeams(organizer, id, TEAM_NAMES);
  await page.goto(`/invite/${code}`);
  await captureWithText(page, 'Every spot is taken', 'full');

  await organizer.api.POST('/tournaments/{tournamentId}/cancel', {
    params: { path: { tournamentId: id } },
  });
  await page.reload();
  await captureWithText(page, 'Tournament cancelled', 'cancelled');

  await page.goto(`/invite/${UNKNOWN_CODE}`);
  await captureWithText(page, 'This link no longer works', 'dead-link');

  await page.goto(`/team-invite/${(await createTeamInvite(organizer, 'Block Party')).code}`);
  await captureWithText(page, 'Join the team', 'team');

  await device.connection.cut();
  await page.goto(`/invite/${code}`);
  await captureWithText(page, 'No connection', 'offline');
});

test('the invite page', async ({ page, user }) => {
  const { id } = await createTournament(user, { visibility: 'private' });
  const { url } = await getInvite(user, id);
  await page.goto(url);
  await captureWithText(page, 'Open in Sideout', 'page');

  await user.api.POST('/tournaments/{tournamentId}/cancel', {
    params: { path: { tournamentId: id } },
  });
  await page.reload();
  await captureWithText(page, 'has been cancelled', 'page-cancelled');

  await page.goto((await createTeamInvite(user, LONG_NAME)).url);
  await captureWithText(page, 'Open in Sideout', 'page-team');

  await page.goto(`${API_URL}/invite/${UNKNOWN_CODE}`);
  await captureWithText(page, 'This link no longer works', 'page-dead-link');
});
