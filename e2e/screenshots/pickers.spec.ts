import {
  addOrganizerTeams,
  captureScreen,
  createTournament,
  pressButton,
  SMALL_PHONE_VIEWPORT,
  test,
} from '../support';

// Target sizes are checked at the page's own viewport, and a grid's cells are smallest here.
test.beforeEach(({ page }) => page.setViewportSize(SMALL_PHONE_VIEWPORT));

test('calendar', async ({ page }) => {
  await page.goto('/tournaments/new');
  await pressButton(page, /^Dates/);
  await pressButton(page, 'Next month');
  await pressButton(page, /^15 /);
  await pressButton(page, /^18 /);
  await captureScreen(page, 'pickers/calendar');
});

test('time picker', async ({ page, user }) => {
  const tournament = await createTournament(user);
  await addOrganizerTeams(user, tournament.id, ['Reef Sharks', 'Net Gains']);
  await page.goto(`/tournaments/${tournament.id}/schedule`);
  await pressButton(page, /^First match/);
  await captureScreen(page, 'pickers/time');
});
