import type { Page } from '@playwright/test';

import { formatRallies } from '@dev/cases/event-notation';

import {
  addOrganizerTeams,
  createAssignedMatch,
  createTournament,
  createUser,
  enterResults,
  expect,
  generateSchedule,
  scoreEvents,
  TEAM_NAMES,
  test,
  type TestUser,
} from './support';

/** Resolves after the fetch on mount and the refetch that follows joining the socket's room. */
async function openTournament(page: Page, tournamentId: string) {
  let responseCount = 0;
  const refetched = page.waitForResponse(
    (response) => response.url().endsWith('/schedule') && ++responseCount === 2,
  );
  await page.goto(`/tournaments/${tournamentId}`);
  await refetched;
}

/** 128 teams in 8 pools, with 64 qualifiers: 960 pool matches and 63 bracket matches. */
async function createLargestTournament(organizer: TestUser) {
  const tournament = await createTournament(organizer, {
    capacity: 128,
    poolCount: 8,
    advancePerPool: 8,
    facility: { courtCount: 32 },
  });
  const names = Array.from({ length: 128 }, (_, index) => `Team ${index + 1}`);
  await addOrganizerTeams(organizer, tournament.id, names);
  await generateSchedule(organizer, tournament, { slotMinutes: 15 });
  return tournament;
}

test('a name with markup, accents and emoji shows exactly as typed', async ({ page, user }) => {
  const name = '<script>alert(1)</script> "Été" 🏐';
  const tournament = await createTournament(user, { name });

  await page.goto(`/tournaments/${tournament.id}`);

  // innerText, unlike textContent, reflects upper-casing by a style.
  await expect(page.getByRole('heading', { name })).toHaveText(name, { useInnerText: true });
});

for (const timezoneId of ['Pacific/Kiritimati', 'America/Los_Angeles', 'Pacific/Pago_Pago']) {
  test(`an evening tournament keeps its date and time in ${timezoneId}`, async ({
    user,
    openDevice,
  }) => {
    const year = new Date().getFullYear() + 1;
    const tournament = await createTournament(user, {
      startDate: `${year}-06-12`,
      timeZone: 'America/Los_Angeles',
      poolCount: 1,
      advancePerPool: 1,
    });
    await addOrganizerTeams(user, tournament.id, TEAM_NAMES.slice(0, 2));
    await generateSchedule(user, tournament, { dayStartTime: '20:30', dayEndTime: '23:30' });
    const { page } = await openDevice(user, { timezoneId });

    await page.goto(`/tournaments/${tournament.id}`);
    await page.getByRole('tab', { name: 'Matches' }).click();

    await expect(page.getByText(`12 June ${year} · from 20:30`)).toBeVisible();
    await expect(page.getByRole('heading', { name: /^20:30 \w{3} 12 Jun$/ })).toBeVisible();
  });
}

test('a point moves the pool table and the match list without a request', async ({ page }) => {
  const { tournament, match, scorer } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, formatRallies(4, 2));
  await openTournament(page, tournament.id);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await scoreEvents(scorer, match.id, 'A');

  await expect(page.getByRole('button', { name: /Net Gains.*Playing now 3–4/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Matches' }).click();
  await expect(page.getByRole('button', { name: /Net Gains, Live, 4–3/ })).toBeVisible();
  expect(requestUrls.filter((url) => url.includes(tournament.id))).toEqual([]);
});

test('the bracket fills up to its champion while a spectator watches', async ({ page }) => {
  const organizer = await createUser();
  const tournament = await createTournament(organizer);
  await addOrganizerTeams(organizer, tournament.id, TEAM_NAMES.slice(0, 4));
  const { matches } = await generateSchedule(organizer, tournament);
  await page.goto(`/tournaments/${tournament.id}`);
  await page.getByRole('tab', { name: 'Bracket' }).click();
  await expect(page.getByRole('button', { name: /Winner SF 1 v Winner SF 2/ })).toBeVisible();

  await enterResults(organizer, matches);

  await expect(page.getByText('Champions')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Final, .*Finished/ })).toBeVisible();
});

test('a list of 1,023 matches renders only those near the viewport', async ({ page, user }) => {
  const tournament = await createLargestTournament(user);
  await page.goto(`/tournaments/${tournament.id}`);

  await page.getByRole('tab', { name: 'Matches' }).click();

  const cards = page.getByRole('button', { name: /, Scheduled,/ });
  await expect(cards.first()).toBeVisible();
  expect(await cards.count()).toBeLessThan(40);
});

test('a 64-team bracket narrows to the chosen round', async ({ page, user }) => {
  const tournament = await createLargestTournament(user);
  await page.goto(`/tournaments/${tournament.id}`);
  await page.getByRole('tab', { name: 'Bracket' }).click();
  const cards = page.getByRole('button', { name: /, Scheduled,/ });
  await expect(cards).toHaveCount(63);

  await page.getByRole('checkbox', { name: 'Quarter-finals' }).click();

  await expect(cards).toHaveCount(7);
});

test('Back leads to Discover from a tournament opened by a link', async ({ page, user }) => {
  const tournament = await createTournament(user);
  await page.goto(`/tournaments/${tournament.id}`);
  await expect(page.getByRole('tab', { name: 'Info' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
