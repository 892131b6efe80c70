import {
  advanceToStep,
  captureScreen,
  createAssignedMatch,
  createTournament,
  expect,
  fillBasics,
  fillNewVenue,
  fillWizard,
  holdRequests,
  LONG_NAME,
  pressButton,
  test,
} from '../support';

test('wizard basics, rules and teams', async ({ page }) => {
  await page.goto('/tournaments/new');
  await expect(page.getByText('Give the tournament a name')).toBeVisible();
  await captureScreen(page, 'wizard/basics-empty');

  await fillBasics(page, 'Riviera Summer Open');
  await pressButton(page, /^Venue time zone/);
  await page.getByRole('textbox', { name: 'Search for a large city' }).fill('san');
  await captureScreen(page, 'wizard/time-zone');
  await pressButton(page, 'Close');
  await pressButton(page, /^Discipline/);
  await captureScreen(page, 'wizard/discipline');

  await advanceToStep(page, 2);
  await page.getByRole('textbox', { name: 'Points per set' }).fill('0');
  await captureScreen(page, 'wizard/rules-error');

  await page.getByRole('textbox', { name: 'Points per set' }).fill('21');
  await page.getByRole('radio', { name: 'One set' }).click();
  await page.getByRole('switch', { name: 'Different rules in the bracket' }).click();
  await captureScreen(page, 'wizard/rules-bracket');

  await advanceToStep(page, 3);
  await captureScreen(page, 'wizard/teams');
});

test('wizard venues', async ({ page, user }) => {
  await createTournament(user, {
    isDraft: true,
    facility: { name: 'Marina Beach Arena', courtCount: 6 },
  });
  await createTournament(user, { isDraft: true, facility: { name: LONG_NAME, surface: 'indoor' } });
  await page.goto('/tournaments/new');
  await fillBasics(page, 'Riviera Summer Open');
  await advanceToStep(page, 4);
  const search = page.getByRole('textbox', { name: 'Search venues' });
  await expect(page.getByRole('button', { name: /^Marina Beach Arena/ })).toBeVisible();
  await captureScreen(page, 'wizard/venue-search');

  await search.fill('Lido Azzurro');
  await expect(page.getByText('No venue matches')).toBeVisible();
  await captureScreen(page, 'wizard/venue-no-match');

  await pressButton(page, 'Add a venue');
  await pressButton(page, 'Add venue');
  await captureScreen(page, 'wizard/add-venue-errors');
  await pressButton(page, 'Close');
  await fillNewVenue(page, 'Lido Azzurro');
  await captureScreen(page, 'wizard/add-venue');
  await pressButton(page, 'Close');

  await search.fill('marina beach');
  await pressButton(page, /^Marina Beach Arena/);
  await page.getByRole('checkbox', { name: 'Court 5' }).click();
  await captureScreen(page, 'wizard/courts');
});

test('wizard format, failure and resumed draft', async ({ device: { page, connection } }) => {
  await page.goto('/tournaments/new');
  await fillWizard(page, LONG_NAME);
  await captureScreen(page, 'wizard/format');

  await connection.cut();
  await pressButton(page, 'Publish');
  await expect(page.getByText('Not published yet')).toBeVisible();
  await captureScreen(page, 'wizard/publish-failed');

  await page.reload();
  await expect(page.getByText('We kept your draft.')).toBeVisible();
  await captureScreen(page, 'wizard/resumed');
});

test('editing', async ({ openDevice }) => {
  const { organizer, tournament } = await createAssignedMatch();
  const { page } = await openDevice(organizer);
  const releaseRequests = await holdRequests(page, '/tournaments');
  await page.goto(`/tournaments/${tournament.id}/edit`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'wizard/edit-loading');

  releaseRequests();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Riviera Autumn Open');
  await captureScreen(page, 'wizard/edit');

  await advanceToStep(page, 2);
  await captureScreen(page, 'wizard/edit-locked');

  await pressButton(page, 'Back');
  await captureScreen(page, 'wizard/edit-leave');
});
