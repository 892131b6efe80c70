import {
  completeProfile,
  createEmail,
  createPlayer,
  createTeam,
  createTournament,
  createUser,
  enrolTeam,
  expect,
  getInvite,
  signIn,
  test,
} from './support';

test('acceptance check 3: an over-age player is flagged and blocks the enrolment', async ({
  user: organizer,
  openDevice,
}) => {
  const tournament = await createTournament(organizer, { ageCategory: 'u18' });
  const captain = await createPlayer('Giulia Conti', 17, 'female');
  const teammates = [
    await createPlayer('Marco Riva', 19, 'male'),
    await createPlayer('Luca Serra', 16, 'male'),
  ];
  await createTeam(captain, { teammates });
  const { page } = await openDevice(captain);

  await page.goto(`/tournaments/${tournament.id}`);
  await page.getByRole('button', { name: 'Enrol', exact: true }).click();

  const overAgePlayer = page.getByRole('checkbox', { name: /Marco Riva/ });
  await expect(overAgePlayer).toContainText('Too old for U18');
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();

  await overAgePlayer.click();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('acceptance check 4: one woman does not meet a quota of two', async ({
  user: organizer,
  openDevice,
}) => {
  const tournament = await createTournament(organizer, { minWomenOnCourt: 2 });
  const captain = await createPlayer('Giulia Conti', 25, 'female');
  await createTeam(captain, { teammates: [await createPlayer('Marco Riva', 25, 'male')] });
  const { page } = await openDevice(captain);

  await page.goto(`/tournaments/${tournament.id}/enrol`);

  await expect(page.getByRole('status', { name: 'Women’s quota not met · 1 of 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a new team gains a signed-out player by link and enrols in a private tournament', async ({
  page,
  openDevice,
}) => {
  const organizer = await createUser({ displayName: 'Olivia Neri' });
  const tournament = await createTournament(organizer, { visibility: 'private' });
  const { page: teammatePage } = await openDevice(null);

  await test.step('the captain creates the team and opens its invite', async () => {
    await page.goto('/my-teams');
    await page.getByRole('button', { name: 'Create a team' }).click();
    await page.getByLabel('Team name').fill('Block Party');
    await page.getByRole('button', { name: /^Discipline/ }).click();
    await page.getByRole('radio', { name: 'Beach 2v2' }).click();
    await page.getByRole('button', { name: 'Create team' }).click();
    await page.getByRole('button', { name: 'Invite players' }).click();
  });

  await test.step('the teammate opens the link, signs up and joins', async () => {
    const link = await page.getByText(/\/team-invite\//).innerText();
    await teammatePage.goto(link.slice(link.indexOf('/team-invite/')));
    await signIn(teammatePage, createEmail());
    await completeProfile(teammatePage, 'Sara Bellini');
    await teammatePage.getByRole('button', { name: 'Join the team' }).click();
    await expect(teammatePage.getByText(/Only Giulia Rossi, the captain/)).toBeVisible();
  });

  await test.step('the captain enrols both from the tournament’s invite', async () => {
    await page.goto(`/invite/${(await getInvite(organizer, tournament.id)).code}`);
    await page.getByRole('button', { name: 'Enrol', exact: true }).click();
    await expect(page.getByRole('checkbox', { name: /Sara Bellini/ })).toBeChecked();
    await page.getByRole('button', { name: 'Submit' }).click();
    await expect(page.getByText('Confirmed · 2 players')).toBeVisible();
  });

  await teammatePage.goto(`/tournaments/${tournament.id}`);
  await expect(teammatePage.getByText('Confirmed · 2 players')).toBeVisible();
});

test('a user without a team creates one and adds a guest while enrolling', async ({ page }) => {
  const tournament = await createTournament(await createUser(), { minWomenOnCourt: 2 });
  await page.goto(`/tournaments/${tournament.id}/enrol`);

  await page.getByRole('button', { name: 'Create a team' }).click();
  await page.getByLabel('Team name').fill('Block Party');
  await page.getByRole('button', { name: 'Create team' }).click();
  await page.getByRole('button', { name: 'Add a guest' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sara Bellini');
  await page.getByRole('button', { name: /^Gender/ }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: 'Add guest' }).click();
  await page.getByRole('button', { name: 'Submit' }).click();

  await expect(page.getByText('Confirmed · 2 players')).toBeVisible();
});

test('a captain with unsaved changes is asked before leaving, but not after withdrawing', async ({
  page,
  user,
}) => {
  const tournament = await createTournament(await createUser());
  await enrolTeam(user, tournament, 'Block Party');
  await page.goto(`/tournaments/${tournament.id}`);
  await page.getByRole('button', { name: 'Change players or withdraw' }).click();
  await page.getByRole('checkbox', { name: /Guest 1/ }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Withdraw team' }).click();
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Enrol', exact: true })).toBeEnabled();
});

test('the organizer approves a request as it arrives and pastes more teams', async ({
  page,
  user,
}) => {
  const tournament = await createTournament(user, { requiresApproval: true });
  await page.goto(`/tournaments/${tournament.id}/teams`);
  await expect(page.getByText('No teams yet')).toBeVisible();

  await enrolTeam(await createUser(), tournament, 'Block Party');
  await page.getByRole('button', { name: 'Approve Block Party' }).click();
  await page.getByRole('button', { name: 'Add teams by name' }).click();
  await page.getByLabel('Team names').fill('  Città  Alta \r\n\r\nNet Gains\r\n');
  await page.getByRole('button', { name: 'Add 2 teams' }).click();

  await expect(page.getByText('3 of 8')).toBeVisible();
  await expect(page.getByRole('button', { name: /Città Alta/ })).toContainText('Added by you');
});
