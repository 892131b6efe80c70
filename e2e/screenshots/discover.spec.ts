import type { Page } from '@playwright/test';

import {
  addOrganizerTeams,
  captureScreen,
  createTournament,
  createUser,
  expect,
  generateSchedule,
  getDateAfter,
  holdRequests,
  locateAt,
  LONG_NAME,
  TEAM_NAMES,
  test,
} from '../support';

// All tests share one database, so each searches around a city that no other test uses.
const BARCELONA = { lat: 41.39, lng: 2.16 };
const REYKJAVIK = { lat: 64.14, lng: -21.9 };

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function createBarcelonaTournaments() {
  const organizer = await createUser();
  const beach = { name: 'Platja del Bogatell', lat: 41.394, lng: 2.207 };
  const open = await createTournament(organizer, { name: 'Bogatell Summer Open', facility: beach });
  await addOrganizerTeams(organizer, open.id, TEAM_NAMES.slice(0, 6));
  await createTournament(organizer, {
    name: 'Copa Mixta del Vallès',
    discipline: 'indoor6',
    minWomenOnCourt: 2,
    startDate: getDateAfter(8),
    endDate: getDateAfter(9),
    facility: { name: 'Pavelló Sant Cugat', surface: 'indoor', lat: 41.47, lng: 2.08 },
  });
  const running = await createTournament(organizer, {
    name: 'Llobregat Green Cup',
    discipline: 'green',
    startDate: getDateAfter(15),
    facility: { name: 'Parc de Torreblanca', surface: 'grass', lat: 41.38, lng: 2.05 },
  });
  await addOrganizerTeams(organizer, running.id, TEAM_NAMES);
  await generateSchedule(organizer, running);
  await createTournament(organizer, {
    name: LONG_NAME,
    ageCategory: 'over35',
    minWomenOnCourt: 1,
    startDate: getDateAfter(22),
    facility: { ...beach, name: LONG_NAME },
  });
}

test('Discover with results', async ({ openDevice, user }) => {
  await createBarcelonaTournaments();
  const { page, connection } = await openDevice(user, locateAt(BARCELONA));
  await page.goto('/');
  await expect(page.getByText('Bogatell Summer Open')).toBeVisible();
  await captureScreen(page, 'discover/list');

  await page.getByRole('tab', { name: 'Map' }).click();
  await clickButton(page, '2 tournaments at Platja del Bogatell');
  await captureScreen(page, 'discover/map');
  await page.getByRole('tab', { name: 'List' }).click();

  await clickButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Beach 2v2' }).click();
  await page.getByRole('radio', { name: 'With', exact: true }).click();
  await captureScreen(page, 'discover/filters');
  await clickButton(page, 'Show tournaments');
  await expect(page.getByText('Bogatell Summer Open')).toBeHidden();
  await captureScreen(page, 'discover/long-names');

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Bogatell Summer Open'));
  await connection.cut();
  await page.reload();
  await expect(page.getByText('Showing what was last saved')).toBeVisible();
  await captureScreen(page, 'discover/offline');
});

test('Discover without results', async ({ openDevice, user }) => {
  const { page, connection } = await openDevice(user, locateAt(REYKJAVIK));
  const releaseRequests = await holdRequests(page, '/tournaments');
  await page.goto('/');
  await expect(page.getByText('Reykjavík')).toBeVisible();
  await captureScreen(page, 'discover/loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Create one' })).toBeVisible();
  await captureScreen(page, 'discover/empty');

  await clickButton(page, /Change where to look/);
  await captureScreen(page, 'discover/area');
  await clickButton(page, 'Done');

  await page.getByRole('checkbox', { name: 'Open spots' }).click();
  await expect(page.getByRole('button', { name: 'Clear the filters' })).toBeVisible();
  await captureScreen(page, 'discover/empty-filtered');

  await connection.cut();
  await page.getByRole('checkbox', { name: 'Beach' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'discover/error');
});

test('Discover without a location', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeVisible();
  await captureScreen(page, 'discover/location-prompt');

  await clickButton(page, 'Use my location');
  await expect(page.getByText('Sideout can’t see your location.')).toBeVisible();
  await captureScreen(page, 'discover/location-denied');

  await clickButton(page, 'Type a city');
  await page.getByRole('textbox', { name: 'City' }).fill('portl');
  await expect(page.getByText('Oregon, United States')).toBeVisible();
  await captureScreen(page, 'discover/city-search');

  await page.getByRole('textbox', { name: 'City' }).fill('qqqq');
  await expect(page.getByText('We can’t find that place.')).toBeVisible();
  await captureScreen(page, 'discover/city-not-found');
});
