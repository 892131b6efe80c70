import { readFile } from 'node:fs/promises';

import {
  completeProfile,
  createEmail,
  createTournament,
  createUser,
  expect,
  getInvite,
  locateAt,
  signIn,
  test,
  unwrap,
  type TestUser,
  type TournamentOptions,
} from './support';

/** No other test has a tournament near it. */
const LISBON = { lat: 38.72, lng: -9.14 };
const MARKUP_NAME = '<script>alert(1)</script> "Été" 🏐';

async function createPrivateInvite(organizer: TestUser, options: TournamentOptions = {}) {
  const { id } = await createTournament(organizer, {
    name: 'Secret Slam',
    visibility: 'private',
    ...options,
  });
  return { tournamentId: id, ...(await getInvite(organizer, id)) };
}

test('acceptance check 10: a private tournament is not listed, and its invite link opens it', async ({
  openDevice,
  user,
}) => {
  const organizer = await createUser();
  await createTournament(organizer, { name: 'Tejo Open', facility: LISBON });
  const invite = await createPrivateInvite(organizer, { facility: LISBON });
  const { page } = await openDevice(user, locateAt(LISBON));

  await page.goto('/');
  await expect(page.getByText('Tejo Open')).toBeVisible();
  await expect(page.getByText('Secret Slam')).toHaveCount(0);

  await page.goto(new URL(invite.url).pathname);
  await expect(page).toHaveURL(`/tournaments/${invite.tournamentId}`);
  await expect(page.getByRole('heading', { name: 'Secret Slam' })).toBeVisible();
});

test('an invite survives sign-in and the first profile form', async ({ openDevice }) => {
  const { code } = await createPrivateInvite(await createUser());
  const { page } = await openDevice(null);

  await page.goto(`/invite/${code}`);
  await signIn(page, createEmail());
  await completeProfile(page, 'Nina');

  await expect(page.getByRole('heading', { name: 'Secret Slam' })).toBeVisible();
});

test('a typed code opens the tournament and adds it to My games', async ({ page }) => {
  const { code } = await createPrivateInvite(await createUser());
  await page.goto('/');

  await page.getByRole('button', { name: 'Have an invite?' }).click();
  await page.getByLabel('Code or link').fill(`${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase());
  await page.getByRole('button', { name: 'Open invite' }).click();
  await expect(page.getByRole('heading', { name: 'Secret Slam' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My games' }).click();
  await expect(page.getByRole('button', { name: 'Secret Slam' })).toBeVisible();
});

test('a typed team code leads to joining the team', async ({ page }) => {
  const { api } = await createUser();
  const team = await unwrap(
    api.POST('/teams', { body: { name: 'Dig Deep', discipline: 'green' } }),
  );
  const params = { path: { teamId: team.id } };
  const { code } = await unwrap(api.GET('/teams/{teamId}/invite', { params }));
  await page.goto('/invite');

  await page.getByLabel('Code or link').fill(code);
  await page.getByRole('button', { name: 'Open invite' }).click();
  await page.getByRole('button', { name: 'Join the team' }).click();

  await expect(page).toHaveURL(`/teams/${team.id}`);
});

test('a new link removes a link holder, kills the old link, and works itself', async ({
  page,
  user,
  openDevice,
}) => {
  const oldInvite = await createPrivateInvite(user);
  const { page: holderPage } = await openDevice(await createUser());
  const heading = holderPage.getByRole('heading', { name: 'Secret Slam' });
  await holderPage.goto(`/invite/${oldInvite.code}`);
  await expect(heading).toBeVisible();

  await page.goto(`/tournaments/${oldInvite.tournamentId}/share`);
  await page.getByRole('button', { name: 'Make a new link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Make a new link' }).click();
  await expect(page.getByText('New link ready.')).toBeVisible();
  await expect(heading).toBeHidden();

  await holderPage.goto(`/invite/${oldInvite.code}`);
  await expect(
    holderPage.getByRole('heading', { name: 'This link no longer works' }),
  ).toBeVisible();
  const newLink = await page.getByText(/\/invite\//).innerText();
  await holderPage.goto(newLink.slice(newLink.indexOf('/invite/')));
  await expect(heading).toBeVisible();
});

test('the QR code is shared as a PNG image', async ({ page, user }) => {
  const { tournamentId } = await createPrivateInvite(user);
  await page.goto(`/tournaments/${tournamentId}/share`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share the QR as an image' }).click();

  const image = await readFile(await (await download).path());
  expect(image.subarray(1, 4).toString()).toBe('PNG');
});

test('a name with markup shows as typed in the app and on the invite page', async ({ page }) => {
  const { code, url } = await createPrivateInvite(await createUser(), { name: MARKUP_NAME });

  await page.goto(`/invite/${code}`);
  await expect(page.getByRole('heading', { name: MARKUP_NAME })).toHaveText(MARKUP_NAME, {
    useInnerText: true,
  });

  await page.goto(url);
  await expect(page.locator('h1')).toHaveText(MARKUP_NAME, { useInnerText: true });
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', MARKUP_NAME);
  await expect(page.locator('script')).toHaveCount(0);
});
