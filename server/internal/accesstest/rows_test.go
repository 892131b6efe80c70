package accesstest

import (
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/rules"
)

// policy lists who may call an operation and who is told that they may not.
// For every other signed-in actor the resource does not exist.
type policy struct {
	allowed   []actor
	forbidden []actor
}

var (
	anyone              = policy{allowed: allActors}
	anyUser             = policy{allowed: allActors[1:]}
	viewers             = policy{allowed: []actor{linkHolder, player, captain, organizer}}
	organizerOnly       = policy{allowed: []actor{organizer}, forbidden: []actor{linkHolder, player, captain}}
	organizerAndCaptain = policy{allowed: []actor{organizer, captain}, forbidden: []actor{linkHolder, player}}
	captainAmongViewers = policy{allowed: []actor{captain}, forbidden: []actor{linkHolder, player, organizer}}
	teamMembers         = policy{allowed: []actor{player, captain}}
	teamCaptainOnly     = policy{allowed: []actor{captain}, forbidden: []actor{player}}
)

// row is one operation, with a request that is valid for an allowed actor.
type row struct {
	operationID string
	policy      policy
	query       string
	body        any
}

// buildRows returns every operation. They run in order on one fixture, so those that destroy data come last.
func (f *fixture) buildRows() []row {
	guest := api.GuestInput{Name: "Guest"}
	team := api.TeamInput{Name: f.team.Name, Discipline: f.team.Discipline}
	enrolment := apptest.BuildEnrolmentInput(f.tournament.ID, f.team)
	settings := apptest.BuildScheduleSettings(f.tournament)
	events := []api.PointEvent{{ID: uuid.New(), Seq: 1, Type: rules.EventPointHome, DeviceTime: time.Now()}}
	organizerID := f.users[organizer].ID
	position := "lat=44.07&lng=12.58"

	return []row{
		{operationID: "requestSignInCode", policy: anyone, body: api.SignInCodeRequest{Email: "new@example.com"}},
		{operationID: "verifySignInCode", policy: anyone, body: api.SignInRequest{Email: "new@example.com", Code: "wrong"}},
		{operationID: "getAccount", policy: anyUser},
		{operationID: "updateProfile", policy: anyUser, body: api.Profile{DisplayName: "Giulia", BirthDate: apptest.NewDate(1990, time.May, 1), Gender: api.GenderOther}},
		{operationID: "updateNotificationPreferences", policy: anyUser, body: api.NotificationPreferences{}},
		{operationID: "registerPushToken", policy: anyUser, body: api.PushTokenInput{Token: "push-token"}},
		{operationID: "getAccountDeletionPreview", policy: anyUser},
		{operationID: "getMyGames", policy: anyUser},
		{operationID: "listScoringAssignments", policy: anyUser, query: "deviceId=" + uuid.NewString()},

		{operationID: "searchCities", policy: anyUser, query: "q=rimini"},
		{operationID: "getNearestCity", policy: anyUser, query: position},
		{operationID: "searchFacilities", policy: anyUser, query: "q=secret&" + position},
		{operationID: "createFacility", policy: anyUser, body: apptest.BuildFacilityInput(1)},
		{operationID: "discoverTournaments", policy: anyUser, query: position},
		{operationID: "createTournament", policy: anyUser, query: "requestId=" + uuid.NewString(), body: f.users[stranger].BuildTournamentInput(f.usePublicCourts)},
		{operationID: "getTournament", policy: viewers},
		{operationID: "updateTournament", policy: organizerOnly, body: f.tournament.Settings},
		{operationID: "openEnrolment", policy: organizerOnly},
		{operationID: "getTournamentInvite", policy: organizerOnly},
		{operationID: "openTournamentInvite", policy: viewers},

		{operationID: "listTeams", policy: anyUser},
		{operationID: "createTeam", policy: anyUser, body: team},
		{operationID: "getTeam", policy: teamMembers},
		{operationID: "updateTeam", policy: teamCaptainOnly, body: team},
		{operationID: "getLogo", policy: anyUser},
		{operationID: "uploadTeamLogo", policy: teamCaptainOnly},
		{operationID: "deleteTeamLogo", policy: teamCaptainOnly},
		{operationID: "addGuest", policy: teamCaptainOnly, body: api.GuestInput{Name: "Second Guest"}},
		{operationID: "updateGuest", policy: teamCaptainOnly, body: guest},
		{operationID: "updateMemberRole", policy: teamCaptainOnly, body: api.MemberRoleInput{Role: api.MemberRoleAny}},
		{operationID: "transferCaptaincy", policy: teamCaptainOnly, body: api.CaptainInput{MemberID: f.team.Members[0].ID}},
		{operationID: "getTeamInvite", policy: teamCaptainOnly},
		{operationID: "previewTeamInvite", policy: teamMembers},
		{operationID: "acceptTeamInvite", policy: teamMembers},

		{operationID: "listEnrolments", policy: viewers},
		{operationID: "addOrganizerTeams", policy: organizerOnly, body: api.OrganizerTeamsInput{Names: "Dig Deep"}},
		{operationID: "checkEligibility", policy: teamCaptainOnly, body: enrolment},
		{operationID: "createEnrolment", policy: teamCaptainOnly, body: enrolment},
		{operationID: "updateEnrolmentPlayers", policy: captainAmongViewers, body: api.EnrolmentPlayersInput{MemberIds: enrolment.MemberIds}},
		{operationID: "approveEnrolment", policy: organizerOnly},
		{operationID: "withdrawEnrolment", policy: organizerAndCaptain},

		{operationID: "getSchedule", policy: viewers},
		{operationID: "previewSchedule", policy: organizerOnly, body: settings},
		{operationID: "generateSchedule", policy: organizerOnly, body: settings},
		{operationID: "shiftSchedule", policy: organizerOnly, body: api.ScheduleShift{Minutes: 10}},
		{operationID: "rescheduleMatch", policy: organizerOnly, body: api.MatchSlot{CourtID: f.match.Court.ID, Date: f.tournament.Settings.StartDate, Time: "08:00"}},
		{operationID: "listDisputes", policy: organizerOnly},
		{operationID: "listScorerCandidates", policy: organizerOnly},
		{operationID: "assignCourtScorer", policy: organizerOnly, body: api.CourtScorerInput{ScorerID: organizerID}},
		{operationID: "assignScorer", policy: organizerOnly, body: api.ScorerInput{ScorerID: &organizerID}},
		{operationID: "startMatch", policy: organizerOnly},
		{operationID: "getMatch", policy: viewers},
		{operationID: "getMatchLog", policy: viewers},
		// A viewer who is not the scorer is refused with another_scorer_active.
		{operationID: "appendEvents", policy: viewers, body: api.EventBatch{DeviceID: uuid.New(), ScoringEpoch: 1, Events: events}},
		{operationID: "uploadRejectedLog", policy: viewers, body: api.RejectedLogInput{Events: events}},
		{operationID: "handOverScoring", policy: organizerOnly},
		{operationID: "resetMatch", policy: organizerOnly},
		{operationID: "decideResult", policy: organizerOnly, body: apptest.BuildTypedResult(21, 10, 21, 10)},
		{operationID: "getMatchHistory", policy: organizerAndCaptain},

		{operationID: "discardSchedule", policy: organizerOnly},
		{operationID: "withdrawRunningTeam", policy: organizerOnly},
		{operationID: "regenerateTournamentInvite", policy: organizerOnly},
		{operationID: "cancelTournament", policy: organizerOnly},
		{operationID: "deleteTournament", policy: organizerOnly},
		{operationID: "regenerateTeamInvite", policy: teamCaptainOnly},
		{operationID: "removeMember", policy: teamCaptainOnly},
		{operationID: "deleteTeam", policy: teamCaptainOnly},
		{operationID: "signOut", policy: anyUser},
		{operationID: "deleteAccount", policy: anyUser},
	}
}

// usePublicCourts picks courts that any user may use, because a public tournament already does.
func (f *fixture) usePublicCourts(input *api.TournamentInput) {
	input.CourtIds = f.server.CreateUser("Other organizer").CreateOpenTournament().Settings.CourtIds
}
