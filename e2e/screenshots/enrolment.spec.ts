import {
  addOrganizerTeams,
  captureScreen,
  createPlayer,
  createTeam,
  createTournament,
  createUser,
  enrolTeam,
  expect,
  holdRequests,
  LONG_NAME,
  test,
  unwrap,
} from '../support';

test('enrolment with failures', async ({ user: organizer, openDevice }) => {
  const tournament = await createTournament(organizer, {
    name: 'Junior Sand Cup',
    discipline: 'beach4',
    ageCategory: 'u18',
    minWomenOnCourt: 2,
    rosterMin: 4,
    rosterMax: 4,
  });
  const captain = await createPlayer('Giulia Conti', 17, 'female');
  const teammates = await Promise.all([
    createPlayer('Marco Riva', 19, 'male'),
    createPlayer('Luca Serra', 16, 'male'),
    createPlayer('Tom Weber', 16, 'male'),
  ]);
  await createTeam(captain, { name: LONG_NAME, discipline: 'indoor6' });
  await createTeam(captain, { discipline: 'beach4', teammates, guestNames: ['Sara Bellini'] });
  const { page, connection } = await openDevice(captain);
  const releaseRequests = await holdRequests(page, '/teams');
  await page.goto(`/tournaments/${tournament.id}/enrol`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'enrolment/loading');
  releaseRequests();
  await expect(page.getByText('1 player too old')).toBeVisible();
  await captureScreen(page, 'enrolment/failures');

  await page.getByRole('button', { name: /change team/ }).click();
  await captureScreen(page, 'enrolment/choose-team');
  await page.keyboard.press('Escape');

  await page.getByRole('checkbox', { name: /Marco Riva/ }).click();
  await page.getByRole('checkbox', { name: /Sara Bellini/ }).click();
  await expect(page.getByText('1 birth date needed')).toBeVisible();
  await captureScreen(page, 'enrolment/guest-needs-details');
  await page.getByRole('button', { name: 'Add details of Sara Bellini' }).click();
  await captureScreen(page, 'enrolment/guest-details');
  await page.keyboard.press('Escape');

  await connection.cut();
  await page.getByRole('checkbox', { name: /Sara Bellini/ }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'enrolment/offline');
});

test('enrolment from no team to pending', async ({ page, user }) => {
  const tournament = await createTournament(await createUser(), {
    name: LONG_NAME,
    requiresApproval: true,
  });
  await page.goto(`/tournaments/${tournament.id}/enrol`);
  await expect(page.getByText('You need a team')).toBeVisible();
  await captureScreen(page, 'enrolment/no-team');
  await page.getByRole('button', { name: 'Create a team' }).click();
  await captureScreen(page, 'enrolment/create-team');

  await createTeam(user, { name: LONG_NAME, guestNames: [LONG_NAME] });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();
  await captureScreen(page, 'enrolment/eligible');

  await page.getByRole('button', { name: 'Submit' }).click();
  await page.getByRole('button', { name: 'Change players or withdraw' }).click();
  await expect(page.getByRole('status', { name: /Team size/ })).toBeVisible();
  await captureScreen(page, 'enrolment/pending');
});

test('enrolment that is not possible', async ({ page, user }) => {
  const draft = await createTournament(user, { isDraft: true });
  await page.goto(`/tournaments/${draft.id}/enrol`);
  await expect(page.getByText('Enrolment opens soon')).toBeVisible();
  await captureScreen(page, 'enrolment/not-open');

  const tournament = await createTournament(user, { capacity: 2, poolCount: 1 });
  await addOrganizerTeams(user, tournament.id, ['Reef Sharks', 'Net Gains']);
  await createTeam(user, { guestNames: ['Tom Weber'] });
  await page.goto(`/tournaments/${tournament.id}/enrol`);
  await expect(page.getByRole('status', { name: /Team size/ })).toBeVisible();
  await captureScreen(page, 'enrolment/full');
});

test('the organizer’s team list', async ({ page, user }) => {
  const tournament = await createTournament(user, { requiresApproval: true, minWomenOnCourt: 1 });
  await page.goto(`/tournaments/${tournament.id}/teams`);
  await expect(page.getByText('No teams yet')).toBeVisible();
  await captureScreen(page, 'enrolment/team-list-empty');

  const profile = { displayName: 'Andrea Neri', birthDate: '1996-04-18' };
  const flaggedCaptain = await createUser(profile);
  const { id: enrolmentId } = await enrolTeam(flaggedCaptain, tournament, 'Dig Deep');
  await flaggedCaptain.api.PUT('/me/profile', { body: { ...profile, gender: 'other' } });
  await unwrap(
    user.api.POST('/enrolments/{enrolmentId}/approve', { params: { path: { enrolmentId } } }),
  );
  await enrolTeam(await createUser(), tournament, 'Block Party');
  await addOrganizerTeams(user, tournament.id, ['Reef Sharks', LONG_NAME]);
  await expect(page.getByText('3 of 8')).toBeVisible();
  await captureScreen(page, 'enrolment/team-list');

  await page.getByRole('button', { name: /Dig Deep/ }).click();
  await captureScreen(page, 'enrolment/team-details');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Add teams by name' }).click();
  await page.getByLabel('Team names').fill('Net Gains\nHigh Tide\nreef sharks');
  await page.getByRole('button', { name: 'Add 3 teams' }).click();
  await expect(page.getByText(/already on the list/)).toBeVisible();
  await captureScreen(page, 'enrolment/add-teams-duplicate');
});
