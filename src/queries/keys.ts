/**
 * Every query key, so that one resource's mutation can invalidate another's data. Keys nest:
 * invalidating `tournament(id)`, `teams` or `match(id)` covers everything under it.
 */
export const queryKeys = {
  account: ['account'],
  deletionPreview: ['deletion-preview'],
  myGames: ['my-games'],
  discover: ['discover'],
  places: ['places'],
  searchArea: ['search-area'],
  openedInvite: (code: string) => ['opened-invite', code],

  tournaments: ['tournament'],
  tournament: (tournamentId: string) => ['tournament', tournamentId],
  tournamentDetail: (tournamentId: string) => ['tournament', tournamentId, 'detail'],
  tournamentInvite: (tournamentId: string) => ['tournament', tournamentId, 'invite'],
  enrolments: (tournamentId: string) => ['tournament', tournamentId, 'enrolments'],
  eligibility: (tournamentId: string) => ['tournament', tournamentId, 'eligibility'],
  schedule: (tournamentId: string) => ['tournament', tournamentId, 'schedule'],
  schedulePreview: (tournamentId: string) => ['tournament', tournamentId, 'schedule-preview'],
  disputes: (tournamentId: string) => ['tournament', tournamentId, 'disputes'],
  scorerCandidates: (tournamentId: string) => ['tournament', tournamentId, 'scorers'],

  teams: ['teams'],
  teamList: ['teams', 'list'],
  team: (teamId: string) => ['teams', teamId, 'detail'],
  teamInvite: (teamId: string) => ['teams', teamId, 'invite'],
  teamInvitePreview: (code: string) => ['team-invite-preview', code],

  matches: ['match'],
  match: (matchId: string) => ['match', matchId],
  matchDetail: (matchId: string) => ['match', matchId, 'detail'],
  matchLog: (matchId: string) => ['match', matchId, 'log'],
  matchHistory: (matchId: string) => ['match', matchId, 'history'],
  matchSnapshots: ['match-snapshots'],
} as const;
