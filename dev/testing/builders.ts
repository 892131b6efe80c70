import type {
  Account,
  Match,
  MatchDetail,
  MatchSnapshot,
  Tournament,
  TournamentInput,
  TournamentSummary,
} from '@/api';

export const BEACH_RULES = {
  bestOf: 3,
  setPoints: 21,
  decidingSetPoints: 15,
  timeoutsPerSet: 1,
  timeoutSeconds: 30,
} as const;

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'user-1',
    email: 'giulia@example.com',
    profile: { displayName: 'Giulia Rossi', birthDate: '1996-04-18', gender: 'female' },
    notificationPreferences: { results: true, schedule: true, scoring: true, email: true },
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<MatchSnapshot> = {}): MatchSnapshot {
  return {
    matchId: 'match-1',
    tournamentId: 'tournament-1',
    matchVersion: 1,
    scoringEpoch: 0,
    eventCount: 0,
    status: 'scheduled',
    setScores: [],
    setsWon: { home: 0, away: 0 },
    ...overrides,
  };
}

type MatchOverrides = Partial<Omit<Match, 'snapshot'>> & { snapshot?: Partial<MatchSnapshot> };

export function buildMatch({ id = 'match-1', snapshot, ...overrides }: MatchOverrides = {}): Match {
  return {
    id,
    tournamentId: 'tournament-1',
    tournamentName: 'Riviera Summer Open',
    discipline: 'beach2',
    ...(overrides.bracket ? {} : { poolId: 'pool-a', poolName: 'A' }),
    homeTeam: { id: 'team-home', name: 'Reef Sharks' },
    awayTeam: { id: 'team-away', name: 'Net Gains' },
    court: { id: 'court-1', label: 'Court 1' },
    scheduledAt: '2030-06-15T11:00:00+02:00',
    rules: BEACH_RULES,
    snapshot: buildSnapshot({ ...snapshot, matchId: id }),
    ...overrides,
  };
}

/** A match that the home team has won 21–18, 21–15, awaiting confirmation. */
export function buildEndedMatch(snapshot: Partial<MatchSnapshot> = {}): Match {
  return buildMatch({
    snapshot: {
      status: 'awaiting_confirmation',
      setScores: [
        { home: 21, away: 18 },
        { home: 21, away: 15 },
      ],
      setsWon: { home: 2, away: 0 },
      winnerSide: 'home',
      endedAt: '2030-06-15T09:45:00Z',
      ...snapshot,
    },
  });
}

export function buildMatchDetail(overrides: Partial<MatchDetail> = {}): MatchDetail {
  return {
    match: buildMatch(),
    isOrganizer: false,
    isScorer: false,
    isConfirmer: false,
    isCaptain: false,
    ...overrides,
  };
}

export function buildTournamentInput(overrides: Partial<TournamentInput> = {}): TournamentInput {
  return {
    name: 'Riviera Summer Open',
    discipline: 'beach2',
    visibility: 'public',
    startDate: '2030-06-15',
    endDate: '2030-06-15',
    timeZone: 'Europe/Rome',
    rules: BEACH_RULES,
    rankingRule: 'points_first',
    ageCategory: 'open',
    rosterMin: 2,
    rosterMax: 3,
    minWomenOnCourt: 0,
    requiresApproval: false,
    courtIds: ['court-1'],
    capacity: 8,
    poolCount: 2,
    advancePerPool: 2,
    ...overrides,
  };
}

type TournamentOverrides = Partial<Omit<Tournament, 'settings'>> & {
  settings?: Partial<TournamentInput>;
};

export function buildTournament({ settings, ...overrides }: TournamentOverrides = {}): Tournament {
  return {
    id: 'tournament-1',
    status: 'open',
    settings: buildTournamentInput(settings),
    facilities: [
      {
        id: 'facility-1',
        name: 'Bagno 26',
        address: 'Lungomare Tintori 30, Rimini',
        lat: 44.07,
        lng: 12.58,
        surface: 'sand',
        courts: [{ id: 'court-1', label: 'Court 1' }],
      },
    ],
    confirmedCount: 0,
    openSpots: 8,
    isOrganizer: false,
    lockedFields: [],
    ...overrides,
  };
}

export function buildTournamentSummary(
  overrides: Partial<TournamentSummary> = {},
): TournamentSummary {
  return {
    id: 'tournament-1',
    name: 'Riviera Summer Open',
    discipline: 'beach2',
    visibility: 'public',
    status: 'open',
    startDate: '2030-06-15',
    endDate: '2030-06-15',
    ageCategory: 'open',
    minWomenOnCourt: 0,
    capacity: 8,
    openSpots: 2,
    venueName: 'Bagno 26',
    surface: 'sand',
    lat: 44.07,
    lng: 12.58,
    ...overrides,
  };
}
