import { formatRallies } from '@dev/cases/event-notation';

import { createAssignedMatch, expect, formatSets, scoreEvents, test } from './support';

test('a spectator follows a match from match point to its result', async ({ page }) => {
  const { match, scorer } = await createAssignedMatch();
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByText('Scheduled')).toBeVisible();

  await scoreEvents(scorer, match.id, formatSets([21, 17]) + formatRallies(20, 18));
  await expect(page.getByText('Match point · Reef Sharks')).toBeVisible();
  await expect(page.getByTestId('live-score-away')).toHaveText('18');

  await scoreEvents(scorer, match.id, 'HE');
  await expect(page.getByText('This result counts once it is confirmed.')).toBeVisible();
  await expect(page.getByTestId('live-score-home')).toHaveText('2');
});

test('a live view warns while disconnected, then catches up', async ({ device }) => {
  const { page, connection } = device;
  const { match, scorer } = await createAssignedMatch();
  await scoreEvents(scorer, match.id, 'HH');
  await page.goto(`/matches/${match.id}`);
  await expect(page.getByTestId('live-score-home')).toHaveText('2');
  const warning = page.getByText('This score may be behind.');

  await connection.cut();
  await scoreEvents(scorer, match.id, 'HHH');
  await expect(warning).toBeVisible();
  await connection.restore();

  await expect(page.getByTestId('live-score-home')).toHaveText('5');
  await expect(warning).toBeHidden();
});
