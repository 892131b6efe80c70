import { randomUUID } from 'node:crypto';

import {
  buildEvents,
  captureScreen,
  createAssignedMatch,
  decideResult,
  expect,
  formatSets,
  holdRequests,
  LONG_NAME,
  scoreEvents,
  test,
} from '../support';

const MATCH_WITH_UNDO = `${formatSets([21, 18], [19, 21])}HAHAUHa${'AH'.repeat(11)}AAHHE`;
const REASON = 'Our point at 2–1 in set 3 was undone by mistake.';

async function createAwaitingMatch(homeName = 'Block Party') {
  const assigned = await createAssignedMatch({ homeName, awayName: 'Dig Deep' });
  await scoreEvents(assigned.scorer, assigned.match.id, MATCH_WITH_UNDO);
  return assigned;
}

test('result confirmation', async ({ openDevice }) => {
  const { awayCaptain, match } = await createAwaitingMatch();
  const { page } = await openDevice(awayCaptain);
  const releaseRequests = await holdRequests(page, '/matches');
  await page.goto(`/matches/${match.id}/confirm`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'results/confirm-loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Confirm', exact: true })).toBeVisible();
  await captureScreen(page, 'results/confirm');

  await page.getByRole('button', { name: 'Dispute' }).click();
  await page.getByLabel('What went wrong?').fill(REASON);
  await captureScreen(page, 'results/dispute-form');

  await page.getByRole('button', { name: 'Send to organizer' }).click();
  await expect(page.getByText(/This result is disputed/)).toBeVisible();
  await captureScreen(page, 'results/disputed');

  await page.getByRole('button', { name: 'See every point' }).click();
  await expect(page.getByText('Undo', { exact: true })).toBeVisible();
  await captureScreen(page, 'results/points');
});

test('dispute review', async ({ openDevice }) => {
  const { organizer, awayCaptain, match } = await createAwaitingMatch();
  await decideResult(awayCaptain, match.id, { action: 'dispute', reason: REASON });
  const { page } = await openDevice(organizer);
  await page.goto(`/matches/${match.id}/review`);
  await expect(page.getByText(REASON)).toBeVisible();
  await expect(page.getByText('Undo', { exact: true })).toBeVisible();
  await captureScreen(page, 'results/review');

  await page.getByRole('button', { name: 'Set the score' }).click();
  await page.getByLabel('Set 3, Dig Deep').fill('15');
  await captureScreen(page, 'results/set-score');

  await page.getByLabel('Set 3, Dig Deep').fill('18');
  await page.getByRole('button', { name: 'Make it final' }).click();
  await expect(page.getByText(/^Dispute settled/)).toBeVisible();
  await captureScreen(page, 'results/history');
});

test('rejected log, long names and no connection', async ({ openDevice }) => {
  const { organizer, awayCaptain, match } = await createAwaitingMatch(LONG_NAME);
  await awayCaptain.api.PUT('/matches/{matchId}/rejected-logs/{logId}', {
    params: { path: { matchId: match.id, logId: randomUUID() } },
    body: { events: buildEvents(formatSets([21, 18], [19, 21], [13, 15])) },
  });
  const { page, context } = await openDevice(organizer);
  await page.goto(`/matches/${match.id}/confirm`);
  await expect(page.getByRole('button', { name: 'Make it final' })).toBeVisible();
  await captureScreen(page, 'results/confirm-long-names');

  await page.getByRole('button', { name: 'Review or change the score' }).click();
  await expect(page.getByRole('button', { name: 'Use this score' })).toBeVisible();
  await expect(page.getByText('Undo', { exact: true })).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'results/rejected-log-offline');
});

test('point log of an unplayed or unknown match', async ({ openDevice }) => {
  const { homeCaptain, match } = await createAssignedMatch();
  const { page } = await openDevice(homeCaptain);
  await page.goto(`/matches/${match.id}/points`);
  await expect(page.getByRole('heading', { name: 'No points yet' })).toBeVisible();
  await captureScreen(page, 'results/points-empty');

  await page.goto(`/matches/${randomUUID()}/review`);
  await expect(page.getByText(/no longer/).first()).toBeVisible();
  await captureScreen(page, 'results/not-found');
});
