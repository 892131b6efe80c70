package badinput_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/logins"
	"sideout/internal/apptest"
)

type values = map[string]any

// validRequest is a request that the server accepts, from which the bad ones are derived.
type validRequest struct {
	parameters values
	body       any
	// isSingleUse is true when a success changes the state so that the next request would be refused early.
	isSingleUse bool
}

// fixture creates the state that a request needs. user sends the request.
type fixture struct {
	server *apptest.Server
	user   *apptest.User
	t      *testing.T
}

// requestBuilders has an entry for each operation that takes a body or needs a query.
var requestBuilders = map[string]func(f fixture) validRequest{
	"requestSignInCode": func(fixture) validRequest {
		return validRequest{body: api.SignInCodeRequest{Email: uuid.NewString() + "@example.com"}}
	},
	"verifySignInCode": fixture.buildSignIn,
	"updateProfile": func(fixture) validRequest {
		return validRequest{body: api.Profile{DisplayName: "Giulia", BirthDate: apptest.NewDate(1995, time.May, 20), Gender: api.GenderFemale}}
	},
	"updateNotificationPreferences": func(fixture) validRequest { return validRequest{body: api.NotificationPreferences{}} },
	"registerPushToken":             func(fixture) validRequest { return validRequest{body: api.PushTokenInput{Token: "token"}} },

	"searchCities":           fixture.buildSearch,
	"getNearestCity":         fixture.buildSearch,
	"searchFacilities":       fixture.buildSearch,
	"discoverTournaments":    fixture.buildSearch,
	"listScoringAssignments": fixture.buildSearch,
	"createFacility":         func(fixture) validRequest { return validRequest{body: apptest.BuildFacilityInput(2)} },
	"createTournament": func(f fixture) validRequest {
		return validRequest{parameters: values{"requestId": uuid.New()}, body: f.user.BuildTournamentInput()}
	},
	"updateTournament": func(f fixture) validRequest {
		tournament := f.user.CreateOpenTournament(func(input *api.TournamentInput) { input.BracketRules = &input.Rules })
		return validRequest{parameters: values{"tournamentId": tournament.ID}, body: tournament.Settings}
	},

	"uploadTeamLogo":    func(f fixture) validRequest { return f.buildTeamRequest(nil) },
	"createTeam":        func(fixture) validRequest { return validRequest{body: teamInput} },
	"updateTeam":        func(f fixture) validRequest { return f.buildTeamRequest(teamInput) },
	"addGuest":          fixture.buildNewGuestRequest,
	"updateGuest":       func(f fixture) validRequest { return f.buildTeamRequest(guestInput) },
	"updateMemberRole":  func(f fixture) validRequest { return f.buildTeamRequest(api.MemberRoleInput{Role: api.MemberRoleAny}) },
	"transferCaptaincy": fixture.buildCaptainChange,

	"addOrganizerTeams": func(f fixture) validRequest {
		parameters := values{"tournamentId": f.user.CreateOpenTournament().ID}
		return validRequest{parameters: parameters, body: api.OrganizerTeamsInput{Names: "Reef Sharks"}, isSingleUse: true}
	},
	"checkEligibility":       func(f fixture) validRequest { return validRequest{body: f.buildEnrolmentInput()} },
	"createEnrolment":        func(f fixture) validRequest { return validRequest{body: f.buildEnrolmentInput(), isSingleUse: true} },
	"updateEnrolmentPlayers": fixture.buildPlayerChange,

	"previewSchedule":  func(f fixture) validRequest { return f.buildScheduleRequest(false) },
	"generateSchedule": func(f fixture) validRequest { return f.buildScheduleRequest(true) },
	"shiftSchedule": func(f fixture) validRequest {
		return buildMatchRequest(f.createMatch(), api.ScheduleShift{Minutes: 10})
	},
	"rescheduleMatch": func(f fixture) validRequest {
		match := f.createMatch()
		date := apptest.NewDate(match.ScheduledAt.Date())
		return buildMatchRequest(match, api.MatchSlot{CourtID: match.Court.ID, Date: date, Time: "15:00"})
	},
	"assignCourtScorer": func(f fixture) validRequest {
		return buildMatchRequest(f.createMatch(), api.CourtScorerInput{ScorerID: f.user.ID})
	},
	"assignScorer": func(f fixture) validRequest {
		return buildMatchRequest(f.createMatch(), api.ScorerInput{ScorerID: &f.user.ID, ConfirmHandOver: new(true)})
	},
	"appendEvents":      fixture.buildEventBatch,
	"uploadRejectedLog": fixture.buildRejectedLog,
	"decideResult":      fixture.buildCorrection,
}

var (
	teamInput  = api.TeamInput{Name: "Reef Sharks", Discipline: api.DisciplineBeach2}
	guestInput = api.GuestInput{Name: "Marta", BirthDate: new(apptest.NewDate(2001, time.March, 3)), Gender: new(api.GenderFemale)}
)

func (f fixture) buildSignIn() validRequest {
	email := uuid.NewString() + "@example.com"
	f.user.Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireSuccess()
	code, err := logins.FindCode(f.server.Inbox, email)
	require.NoError(f.t, err)
	return validRequest{body: api.SignInRequest{Email: email, Code: code}, isSingleUse: true}
}

func (f fixture) buildSearch() validRequest {
	f.user.CreateOpenTournament()
	return validRequest{parameters: values{
		"q": "rimini", "lat": 44.07, "lng": 12.58, "radius": 50, "discipline": []any{"beach2"}, "ageCategory": "open",
		"hasWomenQuota": false, "hasOpenSpots": true, "deviceId": uuid.New(),
	}}
}

func (f fixture) buildNewGuestRequest() validRequest {
	request := f.buildTeamRequest(guestInput)
	request.isSingleUse = true
	return request
}

func (f fixture) buildTeamRequest(body any) validRequest {
	team := f.user.AddGuest(f.user.CreateTeam(uuid.NewString(), teamInput.Discipline).ID, api.GuestInput{Name: "Tom"})
	return validRequest{parameters: values{"teamId": team.ID, "memberId": team.Members[1].ID}, body: body}
}

func (f fixture) buildCaptainChange() validRequest {
	team := f.user.CreateTeam(uuid.NewString(), teamInput.Discipline, f.server.CreateUser("Marta"))
	return validRequest{parameters: values{"teamId": team.ID}, body: api.CaptainInput{MemberID: team.Members[1].ID}, isSingleUse: true}
}

func (f fixture) buildEnrolmentInput() api.EnrolmentInput {
	return apptest.BuildEnrolmentInput(f.user.CreateOpenTournament().ID, f.user.CreateTeam(uuid.NewString(), teamInput.Discipline))
}

func (f fixture) buildPlayerChange() validRequest {
	input := f.buildEnrolmentInput()
	enrolment := apptest.Decode[api.Enrolment](f.user.Post("/enrolments", input))
	return validRequest{parameters: values{"enrolmentId": enrolment.ID}, body: api.EnrolmentPlayersInput{MemberIds: input.MemberIds}}
}

func (f fixture) buildScheduleRequest(isSingleUse bool) validRequest {
	tournament := f.user.CreateFullTournament()
	return validRequest{values{"tournamentId": tournament.ID}, apptest.BuildScheduleSettings(tournament), isSingleUse}
}

// createMatch returns a match that the user both organizes and scores.
func (f fixture) createMatch() api.Match {
	schedule := f.user.GenerateSchedule(f.user.CreateFullTournament(apptest.SetFormat(2, 1, 1)))
	return f.user.AssignScorer(schedule.Matches[0].ID, f.user)
}

func buildMatchRequest(match api.Match, body any) validRequest {
	parameters := values{"tournamentId": match.TournamentID, "matchId": match.ID, "courtId": match.Court.ID, "logId": uuid.New()}
	return validRequest{parameters: parameters, body: body}
}

// recordEvents returns a point and its undo, with the undo first, because only an array's first item is mutated.
func (f fixture) recordEvents(match api.Match) []api.PointEvent {
	events := f.user.OpenConsole(match.ID).Record("HU")
	return []api.PointEvent{events[1], events[0]}
}

func (f fixture) buildEventBatch() validRequest {
	match := f.createMatch()
	request := buildMatchRequest(match, api.EventBatch{DeviceID: uuid.New(), ScoringEpoch: match.Snapshot.ScoringEpoch, Events: f.recordEvents(match)})
	request.isSingleUse = true
	return request
}

func (f fixture) buildRejectedLog() validRequest {
	match := f.createMatch()
	request := buildMatchRequest(match, api.RejectedLogInput{Events: f.recordEvents(match)})
	request.isSingleUse = true
	return request
}

func (f fixture) buildCorrection() validRequest {
	match := f.createMatch()
	f.user.Decide(match.ID, apptest.BuildTypedResult(21, 15, 21, 10))
	return buildMatchRequest(match, api.DecisionInput{
		Action: api.DecisionActionCorrect, Reason: new("The away team retired."), ExpectedMatchVersion: new(1),
		ResultType: new(api.ResultTypeRetired), ConcedingSide: new(api.ConcedingSideAway), SetScores: new(apptest.BuildSetScores(21, 15, 3, 4)),
	})
}
