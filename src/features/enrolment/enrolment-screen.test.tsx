import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Eligibility, Enrolment, Team, Tournament } from '@/api';
import { buildErrorResponse, buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { buildEnrolment } from '@dev/testing/schedule-builders';
import { buildEligibility, buildTeam, CAPTAIN, GUEST, TEAMMATE } from '@dev/testing/team-builders';

import { EnrolmentScreen } from './enrolment-screen';

const U18_TOURNAMENT = buildTournament({ settings: { ageCategory: 'u18' } });
const FAILED_AGE_CHECK = { rule: 'age', isMet: false, count: 1 } as const;
const OWN_ENROLMENT = buildEnrolment({
  team: buildTeam(),
  isCaptain: true,
  isMember: true,
  players: [{ memberId: CAPTAIN.id, name: CAPTAIN.name, isGuest: false }],
  eligibility: buildEligibility(),
});

type Scenario = {
  tournament?: Tournament;
  teams?: Team[];
  enrolments?: Enrolment[];
  eligibility?: Eligibility | Response;
};

function renderEnrolment({
  tournament = buildTournament(),
  teams = [buildTeam()],
  enrolments = [],
  eligibility = buildEligibility(),
}: Scenario = {}) {
  const api = createFakeApi()
    .on('GET', '/tournaments/{tournamentId}', tournament)
    .on('GET', '/tournaments/{tournamentId}/enrolments', enrolments)
    .on('GET', '/teams', teams)
    .on('POST', '/enrolments/check', eligibility);
  return renderScreen(EnrolmentScreen, { api, params: { tournamentId: tournament.id } });
}

async function pressWhenEnabled(name: string) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Submit' });

test('an eligible team is submitted with its selected players', async () => {
  const { api, getPathname } = await renderEnrolment();
  api.on('POST', '/enrolments', OWN_ENROLMENT);

  await pressWhenEnabled('Submit');

  await waitFor(() => expect(getPathname()).toBe('/tournaments/tournament-1'));
  expect(api.getRequests('POST', '/enrolments')[0]?.body).toEqual({
    tournamentId: 'tournament-1',
    teamId: 'team-1',
    memberIds: [CAPTAIN.id, TEAMMATE.id],
  });
});

test('a failure shows beside its player and disables Submit', async () => {
  const eligibility = buildEligibility(
    [FAILED_AGE_CHECK],
    [{ memberId: TEAMMATE.id, reason: 'too_old' }],
  );
  await renderEnrolment({ tournament: U18_TOURNAMENT, eligibility });

  await screen.findByText('1 player too old');

  expect(screen.getByRole('checkbox', { name: /Marco Riva/ })).toHaveTextContent(
    /Too old for U18 on 15 June/,
  );
  expect(getSubmitButton()).toBeDisabled();
});

test('Submit is disabled until a changed selection has been checked', async () => {
  const { api } = await renderEnrolment();
  await screen.findByRole('button', { name: 'Submit', disabled: false });
  api.on(
    'POST',
    '/enrolments/check',
    buildEligibility([{ rule: 'roster_size', isMet: false, count: 1 }]),
  );

  fireEvent.press(screen.getByRole('checkbox', { name: /Marco Riva/ }));

  expect(getSubmitButton()).toBeDisabled();
  expect(await screen.findByLabelText('Team size · 2 to 3 players · failed')).toBeOnTheScreen();
});

test.each([
  ['roster_size', 1, 'Select 1 more player.'],
  ['roster_size', 5, 'Untick 2 players.'],
  ['women_quota', 0, 'Select 2 more women.'],
] as const)('a failed %s check with a count of %d says “%s”', async (rule, count, expected) => {
  const tournament = buildTournament({ settings: { minWomenOnCourt: 2 } });

  await renderEnrolment({
    tournament,
    eligibility: buildEligibility([{ rule, isMet: false, count }]),
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a guest is asked only for the detail that a rule needs', async () => {
  await renderEnrolment({
    tournament: U18_TOURNAMENT,
    teams: [buildTeam({ members: [CAPTAIN, GUEST] })],
    eligibility: buildEligibility(
      [FAILED_AGE_CHECK],
      [{ memberId: GUEST.id, reason: 'birth_date_missing' }],
    ),
  });

  await pressWhenEnabled('Add details of Tom Weber');

  expect(screen.getByText('Birth date')).toBeOnTheScreen();
  expect(screen.queryByText('Gender')).toBeNull();
});

test('a guest added to an enrolled team is selected', async () => {
  const { api } = await renderEnrolment({ enrolments: [OWN_ENROLMENT] });
  const team = buildTeam({ members: [CAPTAIN, TEAMMATE, GUEST] });
  await pressWhenEnabled('Add a guest');
  api.on('POST', '/teams/{teamId}/guests', team).on('GET', '/teams', [team]);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Tom Weber');
  await pressWhenEnabled('Add guest');

  expect(await screen.findByRole('checkbox', { name: /Tom Weber/ })).toBeChecked();
});

test('a team is created in the tournament’s discipline without leaving the screen', async () => {
  const { api } = await renderEnrolment({
    teams: [buildTeam({ id: 'team-2', discipline: 'indoor6' })],
  });
  await pressWhenEnabled('Create a team');
  api.on('POST', '/teams', buildTeam()).on('GET', '/teams', [buildTeam()]);

  fireEvent.changeText(screen.getByLabelText('Team name'), 'Block Party');
  await pressWhenEnabled('Create team');

  expect(await screen.findByRole('button', { name: 'Submit', disabled: false })).toBeOnTheScreen();
  expect(api.getRequests('POST', '/teams')[0]?.body).toEqual({
    name: 'Block Party',
    discipline: 'beach2',
  });
});

test('choosing another team lists its players', async () => {
  await renderEnrolment({
    teams: [buildTeam(), buildTeam({ id: 'team-2', name: 'Dig Deep', members: [CAPTAIN, GUEST] })],
  });

  await pressWhenEnabled('Block Party, change team');
  fireEvent.press(screen.getByRole('radio', { name: /Dig Deep/ }));

  await screen.findByText('Team size');
  expect(screen.getByRole('checkbox', { name: /Tom Weber/ })).toBeChecked();
});

test('losing the last spot is explained', async () => {
  const { api } = await renderEnrolment();
  await screen.findByText('Team size');
  api.on('POST', '/enrolments', buildErrorResponse(409, 'tournament_full'));
  api.on('GET', '/tournaments/{tournamentId}', buildTournament({ openSpots: 0 }));

  await pressWhenEnabled('Submit');

  expect(await screen.findByText('No spots left')).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('a check that failed to run can be retried', async () => {
  const { api } = await renderEnrolment({ eligibility: buildErrorResponse(500, 'internal_error') });
  await screen.findByText('We couldn’t check your line-up.');
  api.on('POST', '/enrolments/check', buildEligibility());

  await pressWhenEnabled('Retry');

  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
});

test('a captain changes the players in a running tournament', async () => {
  const tournament = buildTournament({ status: 'running' });
  const { api, getPathname } = await renderEnrolment({ tournament, enrolments: [OWN_ENROLMENT] });
  api.on('PUT', '/enrolments/{enrolmentId}/players', OWN_ENROLMENT);

  fireEvent.press(await screen.findByRole('checkbox', { name: /Marco Riva/ }));
  await pressWhenEnabled('Save players');

  await waitFor(() => expect(getPathname()).toBe('/tournaments/tournament-1'));
  expect(api.getRequests('PUT', '/enrolments/{enrolmentId}/players')[0]?.body).toEqual({
    memberIds: [CAPTAIN.id, TEAMMATE.id],
  });
});

test('a captain withdraws after confirming', async () => {
  const { api } = await renderEnrolment({ enrolments: [OWN_ENROLMENT] });
  api.on('POST', '/enrolments/{enrolmentId}/withdraw');

  await pressWhenEnabled('Withdraw team');
  await pressWhenEnabled('Withdraw');

  expect(await screen.findByText('Block Party withdrawn')).toBeOnTheScreen();
});

test('a running tournament takes no new team', async () => {
  await renderEnrolment({ tournament: buildTournament({ status: 'running' }) });

  expect(await screen.findByText('Enrolment is closed')).toBeOnTheScreen();
});
