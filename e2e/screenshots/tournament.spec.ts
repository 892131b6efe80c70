import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Match } from '@/api';
import { formatRallies } from '@dev/cases/event-notation';

import {
  addOrganizerTeams,
  assignScorer,
  captureScreen,
  createTournament,
  createUser,
  enrolTeam,
  enterResults,
  expect,
  formatSets,
  generateSchedule,
  holdRequests,
  LONG_NAME,
  scoreEvents,
  TEAM_NAMES,
  test,
  type TestUser,
} from '../support';

async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function scrollPastHero(page: Page, distance: number) {
  await page.mouse.move(195, 420);
  await page.mouse.wheel(0, distance);
  await expect(page.getByRole('link', { name: /^Directions/ })).toBeHidden();
}

async function startMatches(organizer: TestUser, matches: Match[]) {
  for (const { id } of matches) {
    await assignScorer(organizer, id, organizer);
    await scoreEvents(organizer, id, formatSets([21, 17]) + formatRallies(9, 11));
  }
}

test('tournament before its schedule, for the organizer', async ({ page, user }) => {
  const tournament = await createTournament(user, { isDraft: true, visibility: 'private' });
  const releaseRequests = await holdRequests(page, '/tournaments');
  await page.goto(`/tournaments/${tournament.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'tournament/loading');

  releaseRequests();
  await expect(page.getByText('No teams yet.')).toBeAttached();
  await captureScreen(page, 'tournament/draft');

  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'tournament/menu');
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await captureScreen(page, 'tournament/delete-dialog');
  await page.getByRole('button', { name: 'Keep it' }).click();

  await page.getByRole('button', { name: 'Open enrolment', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Share invite' })).toBeVisible();
  await captureScreen(page, 'tournament/open-organizer');
  await selectTab(page, 'Pools');
  await captureScreen(page, 'tournament/not-scheduled');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Cancel tournament' }).click();
  await page.getByRole('button', { name: 'Cancel tournament' }).click();
  await expect(page.getByText('The organizer cancelled')).toBeVisible();
  await captureScreen(page, 'tournament/cancelled');
});

test('open tournament with long names, for a player', async ({ page }) => {
  const organizer = await createUser({ displayName: 'Olga Ferri' });
  const tournament = await createTournament(organizer, {
    name: 'Campionato Amatoriale della Riviera Romagnola, Edizione 2030',
    discipline: 'indoor6',
    ageCategory: 'over35',
    minWomenOnCourt: 2,
    rosterMin: 6,
    rosterMax: 12,
    requiresApproval: true,
    facility: {
      name: 'Palazzetto dello Sport Comunale Flaminio, Palestra Due',
      surface: 'indoor',
    },
  });
  await addOrganizerTeams(organizer, tournament.id, TEAM_NAMES.slice(0, 6));
  await page.goto(`/tournaments/${tournament.id}`);
  await expect(page.getByText('2 spots left')).toBeVisible();
  await captureScreen(page, 'tournament/open-player');
  await scrollPastHero(page, 700);
  await captureScreen(page, 'tournament/rules');
});

test('running tournament, for a captain', async ({ device: { page, connection }, user }) => {
  const organizer = await createUser({ displayName: 'Olga Ferri' });
  const tournament = await createTournament(organizer);
  await enrolTeam(user, tournament, 'Reef Sharks');
  await addOrganizerTeams(organizer, tournament.id, [...TEAM_NAMES.slice(1, 7), LONG_NAME]);
  const { matches } = await generateSchedule(organizer, tournament, { hasThirdPlaceMatch: true });
  await enterResults(organizer, matches.slice(0, 8));
  await startMatches(organizer, matches.slice(8, 10));

  await page.goto(`/tournaments/${tournament.id}`);
  await expect(page.getByRole('heading', { name: 'Pool A' })).toBeVisible();
  await captureScreen(page, 'tournament/pools');
  await page.getByRole('button', { name: /^1\. / }).first().click();
  await captureScreen(page, 'tournament/pool-totals');
  await selectTab(page, 'Info');
  await captureScreen(page, 'tournament/own-team');
  await selectTab(page, 'Matches');
  await captureScreen(page, 'tournament/matches');
  await page.getByRole('button', { name: 'Team', exact: true }).click();
  await captureScreen(page, 'tournament/team-picker');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('checkbox', { name: 'Still to play' }).click();
  await scrollPastHero(page, 300);
  await captureScreen(page, 'tournament/matches-to-play');

  await enterResults(organizer, matches.slice(8, 13));
  await startMatches(organizer, matches.slice(13, 14));
  await selectTab(page, 'Bracket');
  await expect(page.getByRole('button', { name: /^Semi-final.*Live/ })).toBeVisible();
  await captureScreen(page, 'tournament/bracket');

  await enterResults(organizer, matches.slice(13));
  await expect(page.getByText('Champions')).toBeVisible();
  await captureScreen(page, 'tournament/champion');

  await connection.cut();
  await page.reload();
  await expect(page.getByRole('status').getByText('No connection.')).toBeVisible();
  await captureScreen(page, 'tournament/offline');
});

test('large bracket with byes', async ({ page, user }) => {
  const tournament = await createTournament(user, {
    capacity: 48,
    poolCount: 12,
    advancePerPool: 4,
    facility: { courtCount: 16, surface: 'grass' },
    discipline: 'green',
  });
  const names = Array.from({ length: 48 }, (_, index) => `Team ${index + 1}`);
  await addOrganizerTeams(user, tournament.id, names);
  await generateSchedule(user, tournament);
  await page.goto(`/tournaments/${tournament.id}`);
  await selectTab(page, 'Bracket');
  await expect(page.getByRole('checkbox', { name: 'Round of 64' })).toBeVisible();
  await scrollPastHero(page, 260);
  await captureScreen(page, 'tournament/large-bracket');
});

test('tournament that cannot be loaded', async ({ device: { page, connection } }) => {
  await page.goto(`/tournaments/${randomUUID()}`);
  await expect(page.getByText('no longer have access')).toBeVisible();
  await captureScreen(page, 'tournament/not-found');

  await connection.cut();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'tournament/no-connection');
});
