package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// pairTeam is the beach team Block Party: its captain Giulia, then her teammate Marta.
type pairTeam struct {
	api.Team
	server            *apptest.Server
	captain, teammate *apptest.User
}

func createPairTeam(t *testing.T) pairTeam {
	t.Helper()
	server := apptest.Start(t)
	team := pairTeam{server: server, captain: server.CreateUser("Giulia"), teammate: server.CreateUser("Marta")}
	team.Team = team.captain.CreateTeam("Block Party", api.DisciplineBeach2, team.teammate)
	return team
}

func (team pairTeam) getMemberPath(memberIndex int) string {
	return apptest.GetTeamPath(team.ID, "members", team.Members[memberIndex].ID.String())
}

func listTeams(user *apptest.User) []api.Team {
	return apptest.Decode[[]api.Team](user.Get("/teams"))
}

func TestCreatorOfATeamIsItsCaptainAndOnlyMember(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	team := user.CreateTeam("  Città  🏐 ", api.DisciplineIndoor6)

	assert.Equal(t, "Città 🏐", team.Name)
	expected := api.TeamMember{ID: team.Members[0].ID, Name: "Giulia", Role: api.MemberRoleAny, IsCaptain: true, IsSelf: true}
	assert.Equal(t, []api.TeamMember{expected}, team.Members)
	assert.Equal(t, []api.Team{team}, listTeams(user))
}

func TestTeamNameHasOneToSixtyCharacters(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")
	createTeam := func(name string) *apptest.Response {
		return user.Post("/teams", api.TeamInput{Name: name, Discipline: api.DisciplineGreen})
	}

	createTeam("   ").RequireFieldError("name", api.FieldErrorCodeRequired)
	createTeam(strings.Repeat("é", 61)).RequireFieldError("name", api.FieldErrorCodeTooLong)
	createTeam(strings.Repeat("é", 60)).RequireSuccess()
}

func TestCaptainEditsNameAndDiscipline(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)

	team.captain.Put(apptest.GetTeamPath(team.ID), api.TeamInput{Name: "Dig Deep", Discipline: api.DisciplineBeach4}).RequireSuccess()

	actual := team.teammate.GetTeam(team.ID)
	assert.Equal(t, "Dig Deep", actual.Name)
	assert.Equal(t, api.DisciplineBeach4, actual.Discipline)
}

func TestOnlyTheCaptainChangesATeam(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	stranger := team.server.CreateUser("Sam")
	sendChanges := func(user *apptest.User) []*apptest.Response {
		return []*apptest.Response{
			user.Put(apptest.GetTeamPath(team.ID), api.TeamInput{Name: "Dig Deep", Discipline: api.DisciplineBeach2}),
			user.Post(apptest.GetTeamPath(team.ID, "guests"), api.GuestInput{Name: "Tom"}),
			user.Put(team.getMemberPath(1)+"/role", api.MemberRoleInput{Role: api.MemberRoleSetter}),
			user.Put(apptest.GetTeamPath(team.ID, "captain"), api.CaptainInput{MemberID: team.Members[1].ID}),
			user.Post(apptest.GetTeamPath(team.ID, "invite"), nil),
			user.Delete(team.getMemberPath(0)),
			user.UploadLogo(team.ID, nil),
			user.Delete(apptest.GetTeamPath(team.ID)),
		}
	}

	assert.Equal(t, map[int]int{http.StatusForbidden: 8}, apptest.CountStatusCodes(sendChanges(team.teammate)))
	assert.Equal(t, map[int]int{http.StatusNotFound: 8}, apptest.CountStatusCodes(sendChanges(stranger)))
}

func TestDisciplineIsLockedWhileTheTeamIsEnrolled(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	response := team.captain.Put(apptest.GetTeamPath(team.ID), api.TeamInput{Name: team.Name, Discipline: api.DisciplineGreen})

	response.RequireFieldError("discipline", api.FieldErrorCodeLocked)
}

func TestDeletedTeamIsGoneForItsMembersAndItsInvite(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invite := team.captain.GetTeamInvite(team.ID)

	team.captain.Delete(apptest.GetTeamPath(team.ID)).RequireSuccess()

	assert.Empty(t, listTeams(team.teammate))
	team.captain.Get(apptest.GetTeamPath(team.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	team.teammate.Get("/team-invites/"+invite.Code).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
}

func TestDeletingATeamWithdrawsItsOpenEnrolment(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	team.captain.Delete(apptest.GetTeamPath(team.ID)).RequireSuccess()

	assert.Empty(t, team.organizer.ListEnrolments(team.tournament.ID))
	assert.Zero(t, team.organizer.GetTournament(team.tournament.ID).ConfirmedCount)
}

func TestTeamInARunningTournamentCannotBeDeleted(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	response := match.HomeCaptain.Delete(apptest.GetTeamPath(match.HomeTeam.ID))

	response.RequireError(http.StatusConflict, api.ErrorCodeTeamInRunningTournament)
}

func TestDeletedTeamStaysInAFinishedTournament(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	for _, scheduledMatch := range match.Organizer.GetSchedule(match.TournamentID).Matches {
		match.Organizer.Decide(scheduledMatch.ID, apptest.BuildTypedResult(21, 15, 21, 10))
	}

	match.HomeCaptain.Delete(apptest.GetTeamPath(match.HomeTeam.ID)).RequireSuccess()

	champion := match.HomeCaptain.GetSchedule(match.TournamentID).Champion
	require.NotNil(t, champion)
	assert.Equal(t, "Reef Sharks", champion.Name)
	assert.Equal(t, []string{"Reef Sharks", "Net Gains"}, listEnrolledNames(match.Scorer, match.Tournament))
}
