import { fireEvent, screen } from '@testing-library/react-native';

import type { Enrolment } from '@/api';
import { buildErrorResponse, buildTournament, createFakeApi, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { buildEnrolment } from '@dev/testing/schedule-builders';
import { buildEligibility, GUEST } from '@dev/testing/team-builders';

import { TeamListScreen } from './team-list-screen';

const ENROLMENTS_PATH = '/tournaments/{tournamentId}/enrolments';
const ADD_TEAMS_PATH = '/tournaments/{tournamentId}/organizer-teams';

async function renderTeamList(
  enrolments: Enrolment[],
  tournament = buildTournament({ isOrganizer: true }),
) {
  const api = createFakeApi()
    .on('GET', '/tournaments/{tournamentId}', tournament)
    .on('GET', ENROLMENTS_PATH, enrolments);
  return renderScreen(TeamListScreen, { api, params: { tournamentId: tournament.id } });
}

async function typeTeamNames(text: string) {
  await pressControl('Add teams by name');
  fireEvent.changeText(screen.getByLabelText('Team names'), text);
}

test('an approved team moves to the confirmed list', async () => {
  const { api } = await renderTeamList([buildEnrolment({ status: 'pending' })]);
  await screen.findByText('Awaiting approval');
  api
    .on('POST', '/enrolments/{enrolmentId}/approve', buildEnrolment())
    .on('GET', ENROLMENTS_PATH, [buildEnrolment()]);

  await pressControl('Approve Reef Sharks');

  expect(await screen.findByText('1 of 8')).toBeOnTheScreen();
  expect(screen.queryByText('Awaiting approval')).toBeNull();
});

test('a declined team leaves the list', async () => {
  const { api } = await renderTeamList([buildEnrolment({ status: 'pending' })]);
  await pressControl('Decline Reef Sharks');
  api.on('POST', '/enrolments/{enrolmentId}/withdraw').on('GET', ENROLMENTS_PATH, []);

  await pressControl('Decline team');

  expect(await screen.findByText('No teams yet')).toBeOnTheScreen();
});

test('a flagged team shows its guest and the failed rule', async () => {
  const enrolment = buildEnrolment({
    players: [{ memberId: GUEST.id, name: GUEST.name, isGuest: true }],
    eligibility: buildEligibility([{ rule: 'roster_size', isMet: false, count: 1 }]),
  });
  await renderTeamList([enrolment]);

  await pressControl(/No longer meets the rules/);

  expect(screen.getByText('Guest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team size · 2 to 3 players · failed')).toBeOnTheScreen();
});

test('a duplicate name is pointed out and the list stays', async () => {
  const { api } = await renderTeamList([]);
  const fields = [{ name: 'names', code: 'duplicate', value: 'été' }] as const;
  api.on(
    'POST',
    ADD_TEAMS_PATH,
    buildErrorResponse(422, 'validation_failed', { fields: [...fields] }),
  );
  await typeTeamNames('Été\r\n\r\nété\r\n');

  await pressControl('Add 2 teams');

  expect(await screen.findByText('“été” is already on the list')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team names').props.value).toBe('Été\r\n\r\nété\r\n');
});

test('closing the sheet keeps the typed list', async () => {
  await renderTeamList([]);
  await typeTeamNames('Reef Sharks');

  await pressControl('Close');
  await pressControl('Add teams by name');

  expect(screen.getByLabelText('Team names')).toHaveDisplayValue('Reef Sharks');
});

test('teams cannot be added or removed once the schedule exists', async () => {
  await renderTeamList(
    [buildEnrolment()],
    buildTournament({ isOrganizer: true, status: 'running' }),
  );

  await pressControl(/Reef Sharks/);

  expect(screen.queryByRole('button', { name: /Add teams|Remove team/ })).toBeNull();
});

test('the list is for the organizer alone', async () => {
  await renderTeamList([buildEnrolment()], buildTournament());

  expect(await screen.findByText('For the organizer')).toBeOnTheScreen();
});
