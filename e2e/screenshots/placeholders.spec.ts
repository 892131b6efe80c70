import { randomUUID } from 'node:crypto';

import { captureScreen, expect, holdRequests, test } from '../support';

// No request reaches the server, so the resources do not have to exist.
const MATCH_PATH = `/matches/${randomUUID()}`;
const TEAM_PATH = `/teams/${randomUUID()}`;
const TOURNAMENT_PATH = `/tournaments/${randomUUID()}`;
const INVITE_CODE = 'K7M2QX9PDA';

/** The loading and error states that the features' own files do not capture, by screenshot name. */
const LOADING_PATHS = {
  'dashboard/schedule-loading': `${TOURNAMENT_PATH}/schedule`,
  'enrolment/team-list-loading': `${TOURNAMENT_PATH}/teams`,
  'invites/loading': `/invite/${INVITE_CODE}`,
  'invites/share-team-loading': `${TEAM_PATH}/share`,
  'invites/team-loading': `/team-invite/${INVITE_CODE}`,
  'profile/delete-loading': '/account/delete',
  'results/points-loading': `${MATCH_PATH}/points`,
  'results/review-loading': `${MATCH_PATH}/review`,
};

const ERROR_PATHS = {
  'dashboard/schedule-no-connection': `${TOURNAMENT_PATH}/schedule`,
  'enrolment/no-connection': `${TOURNAMENT_PATH}/enrol`,
  'enrolment/team-list-no-connection': `${TOURNAMENT_PATH}/teams`,
  'invites/share-no-connection': `${TOURNAMENT_PATH}/share`,
  'invites/share-team-no-connection': `${TEAM_PATH}/share`,
  'invites/team-no-connection': `/team-invite/${INVITE_CODE}`,
  'live-match/no-connection': MATCH_PATH,
  'profile/delete-no-connection': '/account/delete',
  'results/confirm-no-connection': `${MATCH_PATH}/confirm`,
  'results/points-no-connection': `${MATCH_PATH}/points`,
  'results/review-no-connection': `${MATCH_PATH}/review`,
  'teams/team-no-connection': TEAM_PATH,
  'wizard/edit-no-connection': `${TOURNAMENT_PATH}/edit`,
};

for (const [name, path] of Object.entries(LOADING_PATHS)) {
  test(`loading state: ${name}`, async ({ page }) => {
    await holdRequests(page, '/');
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, name);
  });
}

for (const [name, path] of Object.entries(ERROR_PATHS)) {
  test(`error state: ${name}`, async ({ device: { page, connection } }) => {
    await connection.cut();
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, name);
  });
}
