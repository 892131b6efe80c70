import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildErrorResponse, buildTournament, renderScreen } from '@dev/testing';
import { pressControl } from '@dev/testing/interactions';
import { buildEnrolment } from '@dev/testing/schedule-builders';
import { createTournamentApi, type TournamentData } from '@dev/testing/tournament-api';

import { TournamentScreen } from './tournament-screen';

async function renderTournament(data: TournamentData = {}) {
  const api = createTournamentApi(data);
  const params = { tournamentId: 'tournament-1' };
  const result = await renderScreen(TournamentScreen, { api, params });
  await screen.findByText('Teams');
  return { ...result, api };
}

describe('for a player', () => {
  it('leads to enrolment', async () => {
    const { getPathname } = await renderTournament();
    await pressControl('Enrol');
    expect(getPathname()).toBe('/tournaments/tournament-1/enrol');
  });

  it.each([
    [{ status: 'draft' }, 'Enrolment opens soon'],
    [{ openSpots: 0, confirmedCount: 8 }, 'Every spot is taken.'],
  ] as const)('disables Enrol for %j and says why', async (overrides, reason) => {
    await renderTournament({ tournament: buildTournament(overrides) });
    expect(screen.getByRole('button', { name: 'Enrol' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('replaces Enrol with the captain’s own enrolment', async () => {
    const enrolment = buildEnrolment({ status: 'pending', isMember: true, isCaptain: true });
    await renderTournament({ enrolments: [enrolment] });
    expect(screen.getByText('Awaiting approval')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enrol' })).toBeNull();
  });

  it('flags an enrolment that has become ineligible', async () => {
    const eligibility = { isEligible: false, playerFailures: [], teamChecks: [] };
    await renderTournament({
      enrolments: [buildEnrolment({ isMember: true, isCaptain: true, eligibility })],
    });
    expect(screen.getByText('Reef Sharks no longer meets the rules')).toBeOnTheScreen();
  });

  it('opens directions to the venue’s coordinates', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderTournament();
    fireEvent.press(screen.getByRole('link', { name: 'Directions to Bagno 26' }));
    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining('44.07,12.58'));
  });

  it('has no organizer menu', async () => {
    await renderTournament();
    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
  });

  it('stops showing a cached tournament once access is lost', async () => {
    const { api, socket } = await renderTournament();
    api.on('GET', '/tournaments/{tournamentId}', buildErrorResponse(404, 'not_found'));

    act(() => {
      socket.accept();
      socket.deliver({ type: 'refused', room: 'tournament:tournament-1', code: 'not_found' });
    });

    expect(await screen.findByText(/no longer have access/)).toBeOnTheScreen();
    expect(screen.queryByText('Riviera Summer Open')).toBeNull();
  });
});

describe('for the organizer', () => {
  const draft = buildTournament({ isOrganizer: true, status: 'draft' });

  it('leads from Open enrolment to Share invite', async () => {
    const { api } = await renderTournament({ tournament: draft });
    const opened = { ...draft, status: 'open' };
    api.on('POST', '/tournaments/{tournamentId}/open-enrolment', opened);
    api.on('GET', '/tournaments/{tournamentId}', opened);

    await pressControl('Open enrolment');

    expect(await screen.findByRole('button', { name: 'Share invite' })).toBeOnTheScreen();
  });

  it('deletes a draft after confirming it by name', async () => {
    const { api, getPathname } = await renderTournament({ tournament: draft });
    api.on('DELETE', '/tournaments/{tournamentId}');

    await pressControl('More actions');
    await pressControl('Delete draft');
    await screen.findByText('Delete Riviera Summer Open?');
    await pressControl('Delete draft');

    await waitFor(() => expect(getPathname()).toBe('/my-games'));
  });

  it('shows why a cancellation failed', async () => {
    await renderTournament({ tournament: draft });

    await pressControl('More actions');
    await pressControl('Cancel tournament');
    await screen.findByText('Cancel Riviera Summer Open?');
    await pressControl('Cancel tournament');

    expect(await screen.findByText(/can’t reach Sideout/)).toBeOnTheScreen();
  });

  it('cannot delete a tournament that is open', async () => {
    await renderTournament({ tournament: buildTournament({ isOrganizer: true }) });
    await pressControl('More actions');
    expect(screen.queryByRole('button', { name: 'Delete draft' })).toBeNull();
  });
});
