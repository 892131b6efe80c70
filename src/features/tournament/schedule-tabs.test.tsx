import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Enrolment, Schedule } from '@/api';
import { buildMatch, buildSnapshot, buildTournament, renderScreen } from '@dev/testing';
import {
  AWAY_TEAM,
  buildEnrolment,
  buildFullBracket,
  buildSchedule,
  buildStanding,
  HOME_TEAM,
} from '@dev/testing/schedule-builders';
import { createTournamentApi } from '@dev/testing/tournament-api';

import { TournamentScreen } from './tournament-screen';

async function renderTab(name: string, schedule: Schedule, enrolments: Enrolment[] = []) {
  const tournament = buildTournament({ status: schedule.matches.length > 0 ? 'running' : 'open' });
  const api = createTournamentApi({ tournament, schedule, enrolments });
  const params = { tournamentId: tournament.id };
  const result = await renderScreen(TournamentScreen, { api, params });
  fireEvent.press(await screen.findByRole('tab', { name }));
  return { ...result, api };
}

it.each(['Pools', 'Bracket', 'Matches'])('%s says that nothing is scheduled yet', async (name) => {
  await renderTab(name, { pools: [], matches: [] });
  expect(await screen.findByText('Not scheduled yet')).toBeOnTheScreen();
});

describe('Pools', () => {
  it('shows each team’s provisional score from the socket without a request', async () => {
    const { socket, api } = await renderTab('Pools', buildSchedule());
    await screen.findByText('Pool A');
    const setScores = [{ home: 5, away: 3 }];
    const snapshot = buildSnapshot({ status: 'live', matchVersion: 2, setScores });

    act(() => {
      socket.accept();
      socket.deliver({ type: 'point', snapshot });
    });

    expect(await screen.findByRole('button', { name: /Net Gains.*3–5/ })).toBeOnTheScreen();
    expect(api.getRequests('GET', '/tournaments/{tournamentId}/schedule')).toHaveLength(1);
  });

  it('marks only the qualifying ranks as going through', async () => {
    await renderTab('Pools', buildSchedule());
    expect(await screen.findAllByRole('button', { name: /Goes through/ })).toHaveLength(1);
  });

  it('expands a team to its totals and tie-break', async () => {
    const standings = [
      buildStanding({ pointsFor: 84, pointsAgainst: 70, tieBreak: 'point_ratio' }),
      buildStanding({ team: AWAY_TEAM, rank: 2 }),
    ];
    await renderTab('Pools', buildSchedule({ pools: [{ id: 'pool-a', name: 'A', standings }] }));

    fireEvent.press(await screen.findByRole('button', { name: /Reef Sharks/ }));

    expect(screen.getByText('84:70')).toBeOnTheScreen();
    expect(screen.getByText('Ahead of Net Gains on point ratio.')).toBeOnTheScreen();
  });
});

describe('Bracket', () => {
  it('names the source of each unfilled slot', async () => {
    await renderTab('Bracket', buildSchedule({ matches: buildFullBracket(2) }));
    expect(await screen.findByText('Winner SF 1')).toBeOnTheScreen();
    expect(screen.getAllByText('2nd Pool B')).toHaveLength(2);
  });

  it('hides the rounds before the chosen one', async () => {
    await renderTab('Bracket', buildSchedule({ matches: buildFullBracket(3) }));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Semi-finals' }));
    expect(screen.queryByText('1st Pool A')).toBeNull();
    expect(screen.getByText('Winner QF 4')).toBeOnTheScreen();
  });

  it('shows the champion', async () => {
    await renderTab('Bracket', buildSchedule({ champion: HOME_TEAM }));
    expect(await screen.findByText('Champions')).toBeOnTheScreen();
  });
});

describe('Matches', () => {
  const otherMatch = buildMatch({
    id: 'match-2',
    homeTeam: { id: 'team-3', name: 'Block Party' },
    awayTeam: { id: 'team-4', name: 'Dig Deep' },
    snapshot: { status: 'final' },
  });
  const schedule = buildSchedule({ matches: [buildMatch(), otherMatch] });

  it.each(['My team', 'Still to play'])('filters by %s', async (name) => {
    await renderTab('Matches', schedule, [buildEnrolment({ isMember: true })]);
    await screen.findByText('Block Party');

    fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(screen.queryByText('Block Party')).toBeNull();
    expect(screen.getByText('Reef Sharks')).toBeOnTheScreen();
  });

  it('opens one screen on a double tap, so one Back returns', async () => {
    const { getPathname } = await renderTab('Matches', schedule);
    const card = await screen.findByRole('button', { name: /Block Party v Dig Deep/ });
    act(() => {
      fireEvent.press(card);
      fireEvent.press(card);
    });

    await act(async () => router.back());

    expect(getPathname()).toBe('/screen-under-test');
  });

  it('opens a match’s live view', async () => {
    const { getPathname } = await renderTab('Matches', schedule);
    fireEvent.press(await screen.findByRole('button', { name: /Block Party v Dig Deep/ }));
    expect(getPathname()).toBe('/matches/match-2');
  });
});
