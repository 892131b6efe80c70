import { screen } from '@testing-library/react-native';

import { buildEndedMatch, buildErrorResponse, buildMatch } from '@dev/testing';
import { fillInput, pressControl } from '@dev/testing/interactions';
import {
  buildLiveMatch,
  chooseMatchAction,
  DECISION_PATH,
  renderDashboard,
} from '@dev/testing/render-dashboard';
import { buildBracketMatch } from '@dev/testing/schedule-builders';

async function fillSet(setNumber: number, home: string, away: string) {
  await fillInput(`Set ${setNumber}, Reef Sharks`, home);
  await fillInput(`Set ${setNumber}, Net Gains`, away);
}

async function openResultSheet(match = buildMatch()) {
  const environment = await renderDashboard([match]);
  await chooseMatchAction('Enter result');
  return environment;
}

test('refuses a set without a 2-point lead', async () => {
  await openResultSheet();

  await fillSet(1, '21', '20');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Set 1 isn’t over/);
  expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
});

test('records a forfeit of both teams without scores', async () => {
  const { api } = await openResultSheet(buildLiveMatch());

  await pressControl('Forfeit', 'radio');
  await pressControl('Neither team played', 'radio');
  await pressControl('Save result');

  await screen.findByText('Result saved');
  expect(api.getRequests('POST', DECISION_PATH)[0]?.body).toEqual({
    action: 'enter',
    resultType: 'forfeit',
    concedingSide: 'both',
  });
});

test.each([
  ['a match that is already won', ['21', '10']],
  ['a set with one side’s points missing', ['7', '']],
] as const)('refuses a retirement from %s', async (_description, [home, away]) => {
  await openResultSheet();
  await pressControl('Retired', 'radio');
  await pressControl('Net Gains', 'radio');

  await fillSet(1, '21', '15');
  await fillSet(2, home, away);

  expect(screen.getByRole('button', { name: 'Save result' })).toBeDisabled();
});

test('keeps the typed score when saving fails', async () => {
  const { api } = await openResultSheet();
  await fillSet(1, '21', '15');
  await fillSet(2, '21', '10');
  api.isReachable = false;

  await pressControl('Save result');

  expect(await screen.findByText(/^We can’t reach Sideout/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Set 2, Net Gains')).toHaveDisplayValue('10');
});

test('asks before closing on a typed score', async () => {
  await openResultSheet();
  await fillSet(1, '21', '15');

  await pressControl('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('names the started match that blocks a correction', async () => {
  const { api } = await renderDashboard(
    [buildEndedMatch({ status: 'final', resultType: 'played' })],
    { status: 'finished' },
  );
  const conflictingMatch = buildBracketMatch({ round: 1, roundCount: 1, slot: 1 });
  api.on(
    'POST',
    DECISION_PATH,
    buildErrorResponse(409, 'dependent_match_started', { conflictingMatch }),
  );
  await pressControl(/^Reef Sharks v Net Gains, Finished/);
  await pressControl('Correct result');

  await fillInput('Why it changes', 'The teams were swapped.');
  await pressControl('Save result');

  expect(await screen.findByText(/replace a team in 1st Pool A v 2nd Pool B/)).toBeOnTheScreen();
});
