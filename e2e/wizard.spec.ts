import {
  advanceToStep,
  createTournament,
  createUser,
  enrolNewCaptain,
  expect,
  fillBasics,
  fillWizard,
  pressButton,
  test,
  unwrap,
  type TestUser,
} from './support';

async function listOwnTournaments({ api }: TestUser) {
  const { tournaments } = await unwrap(api.GET('/me/games'));
  return tournaments.map(({ summary }) => summary);
}

function getTournament({ api }: TestUser, tournamentId: string) {
  return unwrap(api.GET('/tournaments/{tournamentId}', { params: { path: { tournamentId } } }));
}

test('acceptance check 2: 0 points per set shows a field error and disables Next', async ({
  page,
}) => {
  await page.goto('/tournaments/new');
  await fillBasics(page, 'Riviera Summer Open');
  await advanceToStep(page, 2);

  await page.getByRole('textbox', { name: 'Points per set' }).fill('0');

  await expect(page.getByRole('alert')).toHaveText('Enter 5 to 50 points');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('publishing makes a draft with every choice, on courts from the registry', async ({
  page,
  user,
}) => {
  const facility = { name: 'Palestra Città di Forlì', surface: 'indoor', courtCount: 3 } as const;
  await createTournament(await createUser(), { facility });
  await page.goto('/tournaments/new');
  await fillBasics(page, '  Coppa d’Inverno ');
  await pressButton(page, /^Discipline/);
  await page.getByRole('radio', { name: 'Indoor 6v6' }).click();
  await page.getByRole('radio', { name: 'Private' }).click();
  await pressButton(page, /^Venue time zone/);
  await page.getByRole('textbox', { name: 'Search for a large city' }).fill('São Paulo');
  await page.getByRole('radio', { name: /^Sao Paulo/ }).click();
  await advanceToStep(page, 2);
  await page.getByRole('radio', { name: 'One set' }).click();
  await page.getByRole('switch', { name: 'Different rules in the bracket' }).click();
  await advanceToStep(page, 3);
  await pressButton(page, 'Increase Women on court');
  await page.getByRole('switch', { name: 'Approve each team' }).click();
  await advanceToStep(page, 4);
  await page.getByRole('textbox', { name: 'Search venues' }).fill('CITTA DI FORLI');
  await page
    .getByRole('button', { name: /^Palestra Città di Forlì/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Court 2' }).click();
  await advanceToStep(page, 5);
  await page.getByRole('textbox', { name: 'Teams' }).fill('12');
  await page.getByRole('radio', { name: 'Matches won' }).click();

  await pressButton(page, 'Publish');

  await expect(page.getByRole('button', { name: 'Open enrolment', exact: true })).toBeVisible();
  const [summary] = await listOwnTournaments(user);
  expect(await getTournament(user, summary?.id ?? '')).toMatchObject({
    status: 'draft',
    facilities: [{ name: facility.name, courts: [{ label: 'Court 1' }, { label: 'Court 3' }] }],
    settings: {
      name: 'Coppa d’Inverno',
      discipline: 'indoor6',
      visibility: 'private',
      timeZone: 'America/Sao_Paulo',
      rules: { bestOf: 1, setPoints: 25, timeoutsPerSet: 2 },
      bracketRules: { bestOf: 3, setPoints: 25 },
      rosterMin: 6,
      minWomenOnCourt: 1,
      requiresApproval: true,
      capacity: 12,
      poolCount: 3,
      rankingRule: 'wins_first',
    },
  });
});

test('a draft survives a lost response and a restart, and makes one tournament', async ({
  page,
  user,
}) => {
  await page.goto('/tournaments/new');
  await fillWizard(page, 'Riviera Summer Open');
  await page.route(
    /\/tournaments\?requestId=/,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await pressButton(page, 'Publish');
  await expect(page.getByText('Not published yet')).toBeVisible();
  expect(await listOwnTournaments(user)).toHaveLength(1);

  await page.reload();
  await expect(page.getByText('We kept your draft.')).toBeVisible();
  await pressButton(page, 'Publish');

  await expect(page.getByRole('button', { name: 'Open enrolment', exact: true })).toBeVisible();
  expect(await listOwnTournaments(user)).toMatchObject([{ name: 'Riviera Summer Open' }]);
  await page.goto('/tournaments/new');
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeEmpty();
});

test('editing changes what is still open and explains what is locked', async ({ page, user }) => {
  const facility = { name: 'Lido delle Sirene', courtCount: 3 };
  const tournament = await createTournament(user, { facility });
  const body = { ...tournament.settings, courtIds: tournament.settings.courtIds.slice(0, 1) };
  const params = { path: { tournamentId: tournament.id } };
  await user.api.PUT('/tournaments/{tournamentId}', { params, body });
  await enrolNewCaptain(user, tournament, 'Reef Sharks');
  await page.goto(`/tournaments/${tournament.id}/edit`);

  await expect(page.getByRole('button', { name: /^Discipline/ })).toBeDisabled();
  await expect(page.getByText('Locked: teams have enrolled')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Riviera Autumn Open');
  await advanceToStep(page, 4);
  await page.getByRole('checkbox', { name: 'Court 3' }).click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Riviera Autumn Open' })).toBeVisible();
  expect((await getTournament(user, tournament.id)).facilities).toMatchObject([
    { courts: [{ label: 'Court 1' }, { label: 'Court 3' }] },
  ]);
});
