package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// enrolledPair is a pairTeam with both members enrolled in an open tournament, whose invite only the captain opened.
type enrolledPair struct {
	pairTeam
	organizer  *apptest.User
	tournament api.Tournament
	enrolment  api.Enrolment
}

func createEnrolledPair(t *testing.T, overrides ...func(*api.TournamentInput)) enrolledPair {
	t.Helper()
	team := enrolledPair{pairTeam: createPairTeam(t)}
	team.organizer = team.server.CreateUser("Olivia")
	team.tournament = team.organizer.CreateOpenTournament(overrides...)
	team.captain.OpenTournamentInvite(team.organizer.GetTournamentInvite(team.tournament.ID).Code)
	team.enrolment = team.captain.EnrolTeam(team.tournament.ID, team.Team)
	return team
}

func (team enrolledPair) updatePlayers(members ...api.TeamMember) *apptest.Response {
	var input api.EnrolmentPlayersInput
	for _, member := range members {
		input.MemberIds = append(input.MemberIds, member.ID)
	}
	return team.captain.Put(apptest.GetEnrolmentPath(team.enrolment.ID, "players"), input)
}

func (team enrolledPair) postAction(user *apptest.User, action string) *apptest.Response {
	return user.Post(apptest.GetEnrolmentPath(team.enrolment.ID, action), nil)
}

func requireApproval(input *api.TournamentInput) {
	input.RequiresApproval = true
}

func listEnrolledNames(user *apptest.User, tournament api.Tournament) []string {
	var names []string
	for _, enrolment := range user.ListEnrolments(tournament.ID) {
		names = append(names, enrolment.Team.Name)
	}
	return names
}

func TestEligibleEnrolmentIsConfirmedAndTakesASpot(t *testing.T) {
	t.Parallel()

	team := createEnrolledPair(t)

	assert.Equal(t, api.EnrolmentStatusConfirmed, team.enrolment.Status)
	assert.Equal(t, team.tournament.OpenSpots-1, team.captain.GetTournament(team.tournament.ID).OpenSpots)
}

func TestEnrolmentDetailsDependOnTheReader(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	type details struct{ hasPlayers, hasEligibility bool }
	readDetails := func(user *apptest.User) details {
		enrolment := user.ListEnrolments(team.tournament.ID)[0]
		return details{enrolment.Players != nil, enrolment.Eligibility != nil}
	}

	assert.Equal(t, details{hasPlayers: true, hasEligibility: true}, readDetails(team.organizer))
	assert.Equal(t, details{hasPlayers: true, hasEligibility: true}, readDetails(team.captain))
	assert.Equal(t, details{hasPlayers: true}, readDetails(team.teammate))
	assert.Equal(t, details{}, readDetails(team.server.CreateUser("Sam")))
}

func TestRepeatedEnrolmentIsReportedAsSuchInAFullTournament(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, apptest.SetFormat(2, 1, 1))
	team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep")

	response := team.captain.Post("/enrolments", apptest.BuildEnrolmentInput(team.tournament.ID, team.Team))

	response.RequireError(http.StatusConflict, api.ErrorCodeTeamAlreadyEnrolled)
}

func TestEnrolmentIsClosedUnlessTheTournamentIsOpen(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	draft := team.captain.CreateDraftTournament()
	running := team.captain.CreateFullTournament()
	team.captain.GenerateSchedule(running)

	for _, tournament := range []api.Tournament{draft, running} {
		response := team.captain.Post("/enrolments", apptest.BuildEnrolmentInput(tournament.ID, team.Team))

		response.RequireError(http.StatusConflict, api.ErrorCodeEnrolmentClosed)
	}
}

func TestPendingEnrolmentIsHiddenFromOthersUntilApproved(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, requireApproval)
	spectator := team.server.CreateUser("Sam")
	require.Equal(t, api.EnrolmentStatusPending, team.enrolment.Status)
	require.Empty(t, spectator.ListEnrolments(team.tournament.ID))

	team.postAction(team.organizer, "approve").RequireSuccess()

	assert.Equal(t, []string{"Block Party"}, listEnrolledNames(spectator, team.tournament))
}

func TestCaptainCannotApproveTheirOwnTeam(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, requireApproval)

	team.postAction(team.captain, "approve").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestApprovalIsRefusedInAFullTournament(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, requireApproval, apptest.SetFormat(2, 1, 1))
	team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep", "High Tide")

	team.postAction(team.organizer, "approve").RequireError(http.StatusConflict, api.ErrorCodeTournamentFull)
}

func TestOrganizerDeclinesAPendingTeam(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, requireApproval)

	team.postAction(team.organizer, "withdraw").RequireSuccess()

	assert.Empty(t, team.captain.ListEnrolments(team.tournament.ID))
}

func TestTeammateCannotWithdrawTheTeam(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	team.postAction(team.teammate, "withdraw").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestWithdrawalLetsThePlayersEnrolWithAnotherTeam(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	team.postAction(team.captain, "withdraw").RequireSuccess()

	team.teammate.EnrolNewTeam(team.tournament, "Dig Deep", team.captain)
	assert.Equal(t, []string{"Dig Deep"}, listEnrolledNames(team.organizer, team.tournament))
}

func TestWithdrawnTeamEnrolsAgainAtTheEndOfTheOrder(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep")
	team.postAction(team.captain, "withdraw").RequireSuccess()

	team.captain.EnrolTeam(team.tournament.ID, team.Team)

	assert.Equal(t, []string{"Dig Deep", "Block Party"}, listEnrolledNames(team.organizer, team.tournament))
}

func TestCaptainCannotWithdrawOnceTheScheduleExists(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, apptest.SetFormat(2, 1, 1))
	team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep")
	team.organizer.GenerateSchedule(team.tournament)

	team.postAction(team.captain, "withdraw").RequireError(http.StatusConflict, api.ErrorCodeEnrolmentClosed)
}

func TestPlayersCannotChangeInACancelledTournament(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	team.organizer.Post(apptest.GetTournamentPath(team.tournament.ID)+"/cancel", nil).RequireSuccess()

	team.updatePlayers(team.Members[0]).RequireError(http.StatusConflict, api.ErrorCodeEnrolmentClosed)
}

func TestEnrolmentIsAnnouncedToTheTournamentRoom(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	tournament := team.teammate.CreateOpenTournament()
	socket := team.teammate.WatchTournament(tournament.ID)

	team.captain.EnrolTeam(tournament.ID, team.Team)

	assert.Equal(t, "tournament_changed", socket.ReadNext().Type)
}

func TestDeselectedPlayerLosesAccessToAPrivateTournament(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, apptest.MakePrivate)
	socket := team.teammate.WatchTournament(team.tournament.ID)

	team.updatePlayers(team.Members[0]).RequireSuccess()

	socket.ReadUntil("refused")
	team.teammate.Get(apptest.GetTournamentPath(team.tournament.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
