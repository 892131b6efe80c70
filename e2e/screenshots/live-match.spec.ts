import { randomUUID } from 'node:crypto';

import { formatRallies } from '@dev/cases/event-notation';

import {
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

const RALLIES_TO_20_18 = 'AAHAAHHAHHHAHHAHAAAAAHHAHHAHHAHAHAHAHH';

test('live match', async ({ device: { page, connection } }) => {
  const { match, scorer } = await createAssignedMatch();
  const releaseRequests = await holdRequests(page, '/matches');
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'live-match/loading');

  releaseRequests();
  await expect(page.getByText('Scheduled')).toBeVisible();
  await captureScreen(page, 'live-match/scheduled');

  await scoreEvents(scorer, match.id, formatSets([21, 17]) + RALLIES_TO_20_18);
  await expect(page.getByText('Match point')).toBeVisible();
  await captureScreen(page, 'live-match/match-point');

  await connection.cut();
  await expect(page.getByText('may be behind')).toBeVisible();
  await captureScreen(page, 'live-match/stale');
});

test('live match with long names', async ({ openDevice }) => {
  const { match, scorer } = await createAssignedMatch({
    name: 'Campionato Amatoriale della Riviera Romagnola, Edizione 2030',
    homeName: LONG_NAME,
    awayName: 'Die Unaussprechlichen Strandvolleyballfreunde aus Warnemünde',
    rules: {
      bestOf: 5,
      setPoints: 25,
      decidingSetPoints: 15,
      timeoutsPerSet: 2,
      timeoutSeconds: 300,
    },
  });
  const finishedSets = formatSets([25, 20], [23, 25], [29, 31], [25, 18]);
  await scoreEvents(scorer, match.id, `${finishedSets}${formatRallies(8, 11)}h`);
  const { page } = await openDevice(scorer);
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByText(/^Timeout/)).toBeVisible();
  await captureScreen(page, 'live-match/long-names');
});

test('finished match', async ({ openDevice }) => {
  const { match, scorer, organizer, awayCaptain } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, formatSets([21, 18], [19, 21], [16, 14]));
  const { page } = await openDevice(awayCaptain);
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByText('To confirm')).toBeVisible();
  await captureScreen(page, 'live-match/to-confirm');

  await decideResult(organizer, match.id, {
    action: 'enter',
    resultType: 'forfeit',
    concedingSide: 'away',
  });
  await expect(page.getByText('forfeited')).toBeVisible();
  await captureScreen(page, 'live-match/forfeit');
});

test('missing match', async ({ page }) => {
  await page.goto(`/matches/${randomUUID()}`);
  await expect(page.getByText('no longer on the schedule')).toBeVisible();
  await captureScreen(page, 'live-match/not-found');
});
