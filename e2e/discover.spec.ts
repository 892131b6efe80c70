import type { Page } from '@playwright/test';

import {
  completeProfile,
  createEmail,
  createTournament,
  createUser,
  expect,
  getDateAfter,
  locateAt,
  signIn,
  test,
} from './support';

// All tests share one database, so each searches around a city that no other test uses.
const HOBART = { lat: -42.88, lng: 147.33 };
const MUNICH = { lat: 48.14, lng: 11.58 };
const OSLO = { lat: 59.91, lng: 10.75 };
const DUBLIN = { lat: 53.35, lng: -6.26 };
const LIMA = { lat: -12.05, lng: -77.04 };
const PERTH = { lat: -31.95, lng: 115.86 };
const NAIROBI = { lat: -1.29, lng: 36.82 };

const getCard = (page: Page, name: string) => page.getByRole('button', { name });

test('acceptance check 1: a new account with location granted sees the empty state', async ({
  openDevice,
}) => {
  const { page } = await openDevice(null, locateAt(HOBART));
  await page.goto('/');
  await signIn(page, createEmail());
  await completeProfile(page, 'Giulia');

  await expect(page.getByRole('heading', { name: 'No tournaments nearby' })).toBeVisible();
  await expect(page.getByText('Nothing within 50 km of Hobart yet.')).toBeVisible();
  await page.getByRole('button', { name: 'Create one' }).click();
  await expect(page).toHaveURL('/tournaments/new');
});

test('a user who refuses location access finds a tournament by typing a city', async ({ page }) => {
  await createTournament(await createUser(), { name: 'Isar Cup', facility: MUNICH });
  await page.goto('/');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Type a city' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill(' münchen ');
  await page.getByRole('button', { name: 'Munich Germany' }).click();
  await getCard(page, 'Isar Cup').click();

  await expect(page.getByRole('heading', { name: 'Isar Cup' })).toBeVisible();
});

test('filters narrow the list, and the map opens a tournament', async ({ openDevice, user }) => {
  const organizer = await createUser();
  await createTournament(organizer, { name: 'Fjord Beach', facility: OSLO });
  await createTournament(organizer, { name: 'Fjord Hall', discipline: 'indoor6', facility: OSLO });
  const { page } = await openDevice(user, locateAt(OSLO));
  await page.goto('/');
  await expect(getCard(page, 'Fjord Beach')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Indoor' }).click();
  await expect(getCard(page, 'Fjord Beach')).toBeHidden();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Fjord Hall, Bagno 26' }).click();
  await page.getByRole('button', { name: /Fjord Hall.*spots left/ }).click();

  await expect(page.getByRole('heading', { name: 'Fjord Hall' })).toBeVisible();
});

test('a cold start without a connection shows the last list under a banner', async ({
  openDevice,
  user,
}) => {
  await createTournament(await createUser(), { name: 'Liffey Open', facility: DUBLIN });
  const { page, context, connection } = await openDevice(user, locateAt(DUBLIN));
  await page.goto('/');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Liffey Open'));

  await connection.cut();
  await context.setGeolocation({ latitude: DUBLIN.lat + 0.1, longitude: DUBLIN.lng });
  await page.reload();

  await expect(page.getByText('No connection. Showing what was last saved.')).toBeVisible();
  await expect(getCard(page, 'Liffey Open')).toBeVisible();
});

test('scrolling loads the next page', async ({ openDevice, user }) => {
  const organizer = await createUser();
  for (let day = 1; day <= 23; day++) {
    await createTournament(organizer, {
      name: `Copa ${day}`,
      startDate: getDateAfter(day),
      facility: LIMA,
    });
  }
  const { page } = await openDevice(user, locateAt(LIMA));
  await page.goto('/');
  await page.getByText('Copa 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getCard(page, 'Copa 23')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('widening the radius finds a tournament 110 km away', async ({ openDevice, user }) => {
  const facility = { ...PERTH, lat: PERTH.lat + 1 };
  await createTournament(await createUser(), { name: 'Lancelin Slam', facility });
  const { page } = await openDevice(user, locateAt(PERTH));
  await page.goto('/');

  await page.getByRole('button', { name: 'Search within 200 km' }).click();

  await expect(getCard(page, 'Lancelin Slam')).toContainText('111 km');
});

test('a one-day tournament shows the same date in every time zone', async ({
  openDevice,
  user,
}) => {
  const { id } = await createTournament(await createUser(), {
    name: 'Sunset Cup',
    startDate: '2099-06-12',
    timeZone: 'Africa/Nairobi',
    facility: NAIROBI,
  });

  for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const { page } = await openDevice(user, { ...locateAt(NAIROBI), timezoneId });
    await page.goto('/');
    await expect(getCard(page, 'Sunset Cup')).toContainText('Fri 12 Jun 2099');
    await page.goto(`/tournaments/${id}`);
    await expect(page.getByText('Fri 12 June 2099').first()).toBeVisible();
  }
});
