import type { Page } from '@playwright/test';

import { formatRallies } from '@dev/cases/event-notation';
import { readScoringCases } from '@dev/cases/scoring-cases';

import {
  createAssignedMatch,
  expect,
  expectConsoleScore,
  expectLiveScore,
  expectSyncStatus,
  openConsole,
  tapEvents,
  test,
  unwrap,
} from './support';

function waitUntilStored(page: Page, matchId: string) {
  return page.waitForFunction(
    (keySuffix) => Object.keys(localStorage).some((key) => key.endsWith(keySuffix)),
    `:log:${matchId}`,
  );
}

test('acceptance check 7: points scored offline sync and reach the live view', async ({
  openDevice,
}) => {
  const { scorer, homeCaptain, match } = await createAssignedMatch();
  const { page, context, connection } = await openDevice(scorer);
  const spectator = await openDevice(homeCaptain);
  await openConsole(page, match.id);
  await spectator.page.goto(`/matches/${match.id}`);

  await context.setOffline(true);
  await connection.cut();
  await expectSyncStatus(page, 'Offline');
  await tapEvents(page, 'HAHHA');
  await expectSyncStatus(page, 'Pending 5');

  await connection.restore();
  await context.setOffline(false);
  await expectSyncStatus(page, 'Synced');
  await expectLiveScore(spectator.page, 3, 2);
});

test('a cold start in airplane mode reaches the console from My games', async ({ openDevice }) => {
  const { scorer, match } = await createAssignedMatch();
  const { page, connection } = await openDevice(scorer);
  await page.goto('/');
  await waitUntilStored(page, match.id);
  await connection.cut();

  await page.goto('/');
  await page.getByRole('tab', { name: /^My games/ }).click();
  await page.getByRole('button', { name: /^Start scoring/ }).click();
  await tapEvents(page, 'HA');

  await expectSyncStatus(page, 'Pending 2');
});

test('an app killed after 5 offline taps starts on the console with them pending', async ({
  openDevice,
}) => {
  const { scorer, match } = await createAssignedMatch();
  const { page, context, connection } = await openDevice(scorer);
  await openConsole(page, match.id);
  await connection.cut();
  await tapEvents(page, 'HAHHA');

  await page.close();
  const restartedPage = await context.newPage();
  await restartedPage.goto('/');

  await expectConsoleScore(restartedPage, 3, 2);
  await expectSyncStatus(restartedPage, 'Pending 5');
});

test('a batch whose response is lost counts once', async ({ openDevice }) => {
  const { scorer, match } = await createAssignedMatch();
  const { page } = await openDevice(scorer);
  await openConsole(page, match.id);
  await page.route(
    `**/matches/${match.id}/events`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 2 },
  );

  await tapEvents(page, 'HHA');

  await expectSyncStatus(page, 'Synced');
  const params = { path: { matchId: match.id } };
  const { events } = await unwrap(scorer.api.GET('/matches/{matchId}/events', { params }));
  expect(events.map((event) => event.type)).toEqual(['point_home', 'point_home', 'point_away']);
});

test('a second phone takes over at 17–15 after a hand-over', async ({ openDevice }) => {
  const { scorer, organizer, match } = await createAssignedMatch();
  const params = { path: { matchId: match.id } };
  const firstPhone = await openDevice(scorer);
  await openConsole(firstPhone.page, match.id);
  await tapEvents(firstPhone.page, formatRallies(17, 15));
  await expectSyncStatus(firstPhone.page, 'Synced');
  await firstPhone.connection.cut();
  await tapEvents(firstPhone.page, 'HH');

  const secondPhone = await openDevice(scorer);
  await secondPhone.page.goto(`/matches/${match.id}/console`);
  await expect(secondPhone.page.getByText('Another scorer is active')).toBeVisible();
  await organizer.api.POST('/matches/{matchId}/hand-over', { params });
  await expectConsoleScore(secondPhone.page, 17, 15);
  await tapEvents(secondPhone.page, 'A');
  await expectSyncStatus(secondPhone.page, 'Synced');

  await firstPhone.connection.restore();
  await firstPhone.page.reload();
  await expect(firstPhone.page.getByText('Another scorer is active')).toBeVisible();
  await expect
    .poll(() => unwrap(organizer.api.GET('/matches/{matchId}/history', { params })))
    .toMatchObject({ rejectedLogs: [{ setScores: [{ home: 19, away: 15 }] }] });
  const detail = await unwrap(organizer.api.GET('/matches/{matchId}', { params }));
  expect(detail.match.snapshot.setScores).toEqual([{ home: 17, away: 16 }]);
});

test('a five-set match scored through an outage and reloads ends right on the live view', async ({
  openDevice,
}) => {
  test.slow();
  const fiveSetCase = readScoringCases('server/internal/rules/testdata').find(
    ({ id }) => id === 'synthetic-indoor-five-sets',
  );
  if (!fiveSetCase) throw new Error('The five-set case is missing from rally-logs.json');
  const { rules, events, expected } = fiveSetCase;
  const { scorer, homeCaptain, match } = await createAssignedMatch({
    discipline: 'indoor6',
    rules,
  });
  const { page, connection } = await openDevice(scorer);
  const spectator = await openDevice(homeCaptain);
  await openConsole(page, match.id);
  await spectator.page.goto(`/matches/${match.id}`);

  await tapEvents(page, events.slice(0, 60));
  await connection.cut();
  await tapEvents(page, events.slice(60, 110));
  await page.reload();
  await tapEvents(page, events.slice(110, 160));
  await connection.restore();
  await tapEvents(page, events.slice(160, 200));
  await page.reload();
  await tapEvents(page, events.slice(200));

  await expect(page.getByText('Result sent')).toBeVisible();
  const setTable = spectator.page.getByTestId('set-scores');
  await expect(setTable).toContainText(
    `Reef Sharks${expected.setScores?.map(({ home }) => home).join('')}`,
  );
  await expect(setTable).toContainText(
    `Net Gains${expected.setScores?.map(({ away }) => away).join('')}`,
  );
});
