import { expect, type Page } from '@playwright/test';
import moment from 'moment';

import type { Match } from '@/api';

import { pressButton, pressDialogButton } from './interactions';
import { assignScorer, decideResult, formatSets, scoreEvents } from './matches';
import {
  addOrganizerTeams,
  createTournament,
  enrolNewCaptain,
  generateSchedule,
  inviteUser,
  TEAM_NAMES,
  type TournamentOptions,
} from './tournaments';
import { createUser, type TestUser } from './users';

export async function openDashboard(page: Page, tournamentId: string) {
  await page.goto(`/tournaments/${tournamentId}/dashboard`);
  await expect(page.getByRole('button', { name: 'More actions' })).toBeVisible();
}

export function getCourtTile(page: Page, courtNumber: number) {
  return page.getByRole('group', { name: `Court ${courtNumber}`, exact: true });
}

/** Opens the actions of the match on a court's tile, and chooses one. */
export async function chooseCourtAction(page: Page, courtNumber: number, action: string) {
  await getCourtTile(page, courtNumber).getByRole('button').first().click();
  await pressDialogButton(page, action);
}

export async function chooseMenuAction(page: Page, action: string) {
  await pressButton(page, 'More actions');
  await pressDialogButton(page, action);
}

/** Types each set's home and away points into the open result sheet. */
export async function fillSetScores(page: Page, ...setScores: [home: number, away: number][]) {
  for (const [setIndex, points] of setScores.entries()) {
    const inputs = page.getByRole('textbox', { name: `Set ${setIndex + 1},` });
    await inputs.first().fill(String(points[0]));
    await inputs.last().fill(String(points[1]));
  }
}

export function expectChampion(page: Page) {
  return expect(page.getByText('Champions').filter({ visible: true })).toBeVisible();
}

export function getMatchAt(matches: Match[], index: number): Match {
  const match = matches[index];
  if (!match) throw new Error(`The schedule has ${matches.length} matches, none at index ${index}`);
  return match;
}

/** Creates a running tournament of `teamNames`, all added by the organizer. */
export async function createTypedTournament(
  organizer: TestUser,
  teamNames: string[],
  options: TournamentOptions = {},
) {
  const tournament = await createTournament(organizer, options);
  await addOrganizerTeams(organizer, tournament.id, teamNames);
  return { tournament, ...(await generateSchedule(organizer, tournament)) };
}

/** Returns a fixed-offset zone in which it is now between 11:00 and 12:00, whatever the hour. */
export function getLateMorningZone() {
  const offsetHours = 11 - moment.utc().hour();
  // The Etc zones have the opposite sign to their offset.
  const timeZone = `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  return { timeZone, now: moment.utc().add(offsetHours, 'hours') };
}

/**
 * Creates eight teams on four courts, 72 minutes into the day. Of the first round, two results
 * are final, one awaits confirmation and one is disputed. Of the second, courts 1 and 3 are live,
 * court 2 is 12 minutes late, and court 4's match has moved to later.
 */
export async function createMatchDay(organizer: TestUser, teamNames = TEAM_NAMES, name?: string) {
  const { timeZone, now } = getLateMorningZone();
  const date = now.format('YYYY-MM-DD');
  const tournament = await createTournament(organizer, {
    ...(name && { name }),
    startDate: date,
    timeZone,
    facility: { courtCount: 4 },
  });
  const [captainedName = '', ...typedNames] = teamNames;
  const captain = await enrolNewCaptain(organizer, tournament, captainedName);
  await addOrganizerTeams(organizer, tournament.id, typedNames);
  const scorer = await createUser({ displayName: 'Sara Bellini' });
  await inviteUser(organizer, tournament.id, scorer);
  const dayStartTime = now.clone().subtract(72, 'minutes').format('HH:mm');
  const { matches } = await generateSchedule(organizer, tournament, { dayStartTime });

  async function scoreMatch(index: number, notation: string) {
    const { id } = await assignScorer(organizer, getMatchAt(matches, index).id, scorer);
    return scoreEvents(scorer, id, notation);
  }

  const disputed = await scoreMatch(0, formatSets([21, 17], [21, 16]));
  const reason = 'Set 2 ended 21–19, not 21–16.';
  await decideResult(captain, disputed.matchId, { action: 'dispute', reason });
  await scoreMatch(1, formatSets([18, 21], [21, 19], [12, 15]));
  for (const index of [2, 3]) {
    const { matchId, matchVersion } = await scoreMatch(index, formatSets([21, 14], [21, 18]));
    await decideResult(organizer, matchId, {
      action: 'finalise',
      expectedMatchVersion: matchVersion,
    });
  }
  await scoreMatch(4, `${formatSets([21, 17])}${'HA'.repeat(18)}HH`);
  await scoreMatch(6, `${'HA'.repeat(11)}AAA`);
  const movedMatch = await assignScorer(organizer, getMatchAt(matches, 7).id, scorer);
  await organizer.api.PUT('/matches/{matchId}/slot', {
    params: { path: { matchId: movedMatch.id } },
    body: { courtId: movedMatch.court.id, date, time: '21:00' },
  });
  return { tournament, scorer, matches };
}
