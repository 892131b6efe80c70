import type { Locator } from '@playwright/test';

import {
  addOrganizerTeams,
  chooseMenuAction,
  createAssignedMatch,
  createMatchDay,
  createTournament,
  createTypedTournament,
  expect,
  getCourtTile,
  openDashboard,
  pressButton,
  pressDialogButton,
  scoreEvents,
  TABLET_LANDSCAPE_VIEWPORT,
  TEAM_NAMES,
  test,
  unwrap,
} from './support';

async function getBounds(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { top: box.y, left: box.x, right: box.x + box.width };
}

test('acceptance check 11: a tablet shows the dashboard in columns, with court tiles', async ({
  openDevice,
  user,
}) => {
  const { tournament } = await createMatchDay(user);
  const { page } = await openDevice(user, { viewport: TABLET_LANDSCAPE_VIEWPORT });

  await openDashboard(page, tournament.id);

  await expect(getCourtTile(page, 1).getByText('Live', { exact: true })).toBeVisible();
  await expect(getCourtTile(page, 2).getByText(/^Delayed 1\d min$/)).toBeVisible();
  await expect(getCourtTile(page, 4).getByText('Idle')).toBeVisible();
  const firstCourt = await getBounds(getCourtTile(page, 1));
  const secondCourt = await getBounds(getCourtTile(page, 2));
  const disputes = await getBounds(page.getByRole('group', { name: 'Disputes' }));
  const standings = await getBounds(page.getByRole('group', { name: 'Pool A' }));
  expect([secondCourt.top, disputes.top]).toEqual([firstCourt.top, firstCourt.top]);
  expect(secondCourt.left).toBeGreaterThan(firstCourt.right);
  expect(disputes.left).toBeGreaterThan(secondCourt.right);
  expect(standings.left).toBe(disputes.left);
});

test('acceptance check 12: eight teams in two pools make 12 pool matches and a 4-team bracket', async ({
  page,
  user,
}) => {
  const tournament = await createTournament(user, { poolCount: 2, advancePerPool: 2 });
  await addOrganizerTeams(user, tournament.id, TEAM_NAMES);
  await page.goto(`/tournaments/${tournament.id}/dashboard`);

  await pressButton(page, 'Generate schedule');
  await expect(page.getByText('12 pool matches, then a bracket of 4 teams.')).toBeVisible();
  await pressButton(page, 'Generate');

  await pressButton(page, 'Show 7 more');
  const matches = page.getByRole('group', { name: 'Matches' });
  await expect(matches.getByRole('button', { name: /Scheduled, Pool [AB]/ })).toHaveCount(12);
  for (const name of [
    '1st Pool A v 2nd Pool B',
    '1st Pool B v 2nd Pool A',
    'Winner SF 1 v Winner SF 2',
  ]) {
    await expect(matches.getByText(name)).toBeVisible();
  }
  const params = { path: { tournamentId: tournament.id } };
  const schedule = await unwrap(user.api.GET('/tournaments/{tournamentId}/schedule', { params }));
  expect(schedule.matches).toHaveLength(15);
});

test('a point reaches its court tile through the socket', async ({ openDevice }) => {
  const { organizer, scorer, tournament, match } = await createAssignedMatch();
  const { page } = await openDevice(organizer);
  await openDashboard(page, tournament.id);

  await scoreEvents(scorer, match.id, 'HHA');
  await expect(getCourtTile(page, 1).getByRole('button', { name: /Live, 2–1$/ })).toBeVisible();
  await scoreEvents(scorer, match.id, 'A');

  await expect(getCourtTile(page, 1).getByRole('button', { name: /Live, 2–2$/ })).toBeVisible();
});

test('discarding the schedule reopens enrolment', async ({ page, user }) => {
  const { tournament } = await createTypedTournament(user, TEAM_NAMES);
  await openDashboard(page, tournament.id);

  await chooseMenuAction(page, 'Discard the schedule');
  await expect(page.getByText('already scoring without signal')).toBeVisible();
  await pressDialogButton(page, 'Discard schedule');

  await expect(page.getByRole('button', { name: 'Generate schedule' })).toBeEnabled();
});
