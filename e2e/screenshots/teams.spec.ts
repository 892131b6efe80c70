import {
  captureScreen,
  createPlayer,
  createTeam,
  expect,
  holdRequests,
  LONG_NAME,
  test,
} from '../support';

test('My teams', async ({ page, user, device }) => {
  const releaseRequests = await holdRequests(page, '/teams');
  await page.goto('/my-teams');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'teams/list-loading');
  releaseRequests();
  await expect(page.getByText('Create your first team')).toBeVisible();
  await captureScreen(page, 'teams/list-empty');

  const guestNames = [
    'Marco Riva',
    'Luca Serra',
    'Tom Weber',
    'Sara Bellini',
    'Ines Moreau',
    'Pia Lang',
  ];
  await createTeam(user, { name: LONG_NAME, discipline: 'green' });
  await createTeam(await createPlayer('Anna Ferri', 30, 'female'), {
    name: 'Reef Sharks',
    teammates: [user],
  });
  await createTeam(user, { discipline: 'indoor6', guestNames });
  await page.reload();
  await expect(page.getByText('Block Party')).toBeVisible();
  await captureScreen(page, 'teams/list');

  await device.connection.cut();
  await page.getByRole('button', { name: /Block Party/ }).click();
  await expect(page.getByText(/Showing what was last saved/)).toBeVisible();
  await captureScreen(page, 'teams/team-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/Showing what was last saved/)).toBeVisible();
  await captureScreen(page, 'teams/list-offline');
});

test('My teams without a connection or a cache', async ({ page, device }) => {
  await device.connection.cut();
  await page.goto('/my-teams');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'teams/list-error');
});

test('new team', async ({ page }) => {
  await page.goto('/teams/new');
  await page.getByRole('button', { name: 'Create team' }).click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await captureScreen(page, 'teams/new');
});

test('team editor', async ({ page, user }) => {
  const teammates = [
    await createPlayer('Marco Riva', 25, 'male'),
    await createPlayer('Sara Bellini', 25, 'female'),
  ];
  const team = await createTeam(user, {
    discipline: 'beach4',
    teammates,
    guestNames: ['Tom Weber'],
  });
  const releaseRequests = await holdRequests(page, '/teams');
  await page.goto(`/teams/${team.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'teams/team-loading');
  releaseRequests();
  await expect(page.getByText('Roster')).toBeVisible();
  await captureScreen(page, 'teams/editor');

  const overlays = {
    'Edit team': 'edit',
    'Add a guest': 'add-guest',
    'Marco Riva': 'member',
    'Delete team': 'delete',
  };
  for (const [buttonName, stateName] of Object.entries(overlays)) {
    await page.getByRole('button', { name: buttonName }).click();
    await captureScreen(page, `teams/${stateName}`);
    await page.keyboard.press('Escape');
  }
});

test('a member’s view, with long names', async ({ page, user }) => {
  const captain = await createPlayer(LONG_NAME, 25, 'male');
  const team = await createTeam(captain, {
    name: LONG_NAME,
    discipline: 'indoor6',
    teammates: [user],
  });
  await page.goto(`/teams/${team.id}`);
  await expect(page.getByText('Roster')).toBeVisible();
  await captureScreen(page, 'teams/read-only');

  await captain.api.DELETE('/teams/{teamId}', { params: { path: { teamId: team.id } } });
  await page.reload();
  await expect(page.getByText(/no longer have access/)).toBeVisible();
  await captureScreen(page, 'teams/team-not-found');
});
