package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/database"
)

// enrolConcurrently has teamCount new captains each enrol a team with teammates, all at once.
func enrolConcurrently(server *apptest.Server, tournament api.Tournament, teamCount int, teammates ...*apptest.User) []*apptest.Response {
	captains := make([]*apptest.User, teamCount)
	inputs := make([]api.EnrolmentInput, teamCount)
	for index := range teamCount {
		captains[index] = server.CreateUser("Captain")
		team := captains[index].CreateTeam(fmt.Sprint("Team ", index), api.DisciplineBeach2, teammates...)
		inputs[index] = apptest.BuildEnrolmentInput(tournament.ID, team)
	}
	return apptest.SendConcurrently(teamCount, func(index int) *apptest.Response {
		return captains[index].Post("/enrolments", inputs[index])
	})
}

func requireOneEnrolmentSucceeds(t *testing.T, responses []*apptest.Response, expectedRefusal api.ErrorCode) {
	t.Helper()
	assert.Equal(t, 1, apptest.CountStatusCodes(responses)[http.StatusCreated])
	for _, response := range responses {
		if !response.IsSuccess() {
			response.RequireError(http.StatusConflict, expectedRefusal)
		}
	}
}

func TestOneOfTwentyCaptainsGetsTheLastSpot(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament(apptest.SetFormat(2, 1, 1))
	organizer.AddOrganizerTeams(tournament.ID, "Dig Deep")

	responses := enrolConcurrently(server, tournament, 20)

	requireOneEnrolmentSucceeds(t, responses, api.ErrorCodeTournamentFull)
	assert.Len(t, organizer.ListEnrolments(tournament.ID), 2)
}

func TestOneOfTwoTeamsGetsASharedPlayer(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	tournament := server.CreateUser("Olivia").CreateOpenTournament()

	responses := enrolConcurrently(server, tournament, 2, server.CreateUser("Marta"))

	requireOneEnrolmentSucceeds(t, responses, api.ErrorCodePlayerAlreadyEnrolled)
}

func TestDatabaseRefusesAnEnrolmentPastTheCapacity(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	tournament := team.captain.CreateFullTournament()

	_, err := database.New(team.server.Pool).InsertEnrolment(t.Context(), database.InsertEnrolmentParams{
		TournamentID: tournament.ID, TeamID: team.ID, Status: api.EnrolmentStatusConfirmed,
	})

	assert.ErrorContains(t, err, "tournaments_within_capacity")
}

func TestDatabaseRefusesAPlayerInTwoTeams(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	otherCaptain := team.server.CreateUser("Luca")
	otherEnrolment := otherCaptain.EnrolNewTeam(team.tournament, "Dig Deep")
	otherTeam := apptest.Decode[api.Team](team.teammate.Post("/team-invites/"+otherCaptain.GetTeamInvite(otherEnrolment.Team.ID).Code, nil))
	otherTeam.Members = otherTeam.Members[1:]

	err := database.New(team.server.Pool).InsertEnrolmentPlayers(t.Context(), database.InsertEnrolmentPlayersParams{
		EnrolmentID: otherEnrolment.ID, MemberIds: apptest.BuildEnrolmentInput(team.tournament.ID, otherTeam).MemberIds,
	})

	assert.ErrorContains(t, err, "enrolment_players_one_team_per_user")
}

func TestTeamDeletedWhileItEnrolsIsNotLeftEnrolled(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Giulia")
	tournament := captain.CreateOpenTournament()

	for range 10 {
		team := captain.CreateTeam("Block Party", api.DisciplineBeach2)
		responses := apptest.SendConcurrently(2, func(index int) *apptest.Response {
			if index == 0 {
				return captain.Delete(apptest.GetTeamPath(team.ID))
			}
			return captain.Post("/enrolments", apptest.BuildEnrolmentInput(tournament.ID, team))
		})

		responses[0].RequireSuccess()
		assert.Contains(t, []int{http.StatusCreated, http.StatusNotFound}, responses[1].StatusCode)
		assert.Empty(t, captain.ListEnrolments(tournament.ID))
	}
}
