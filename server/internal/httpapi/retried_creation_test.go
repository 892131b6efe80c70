package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestConcurrentRetriesCreateOneTeam(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Hanna")
	input := api.TeamInput{Name: "Block Party", Discipline: api.DisciplineBeach2}

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response { return captain.Post("/teams", input) })

	for _, response := range responses {
		assert.Equal(t, apptest.Decode[api.Team](responses[0]), apptest.Decode[api.Team](response))
	}
}

func TestTeamNameCanBeUsedAgainInAnotherDiscipline(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Hanna")
	beachTeam := captain.CreateTeam("Block Party", api.DisciplineBeach2)

	indoorTeam := captain.CreateTeam("Block Party", api.DisciplineIndoor6)

	assert.NotEqual(t, beachTeam.ID, indoorTeam.ID)
}

func TestTeamNameCanBeUsedAgainAfterADeletion(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Hanna")
	deletedTeam := captain.CreateTeam("Block Party", api.DisciplineBeach2)
	captain.Delete(apptest.GetTeamPath(deletedTeam.ID)).RequireSuccess()

	newTeam := captain.CreateTeam("Block Party", api.DisciplineBeach2)

	assert.NotEqual(t, deletedTeam.ID, newTeam.ID)
}

func TestConcurrentRetriesCreateOneFacility(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")

	responses := apptest.SendConcurrently(4, func(int) *apptest.Response { return organizer.Post("/facilities", apptest.BuildFacilityInput(2)) })

	for _, response := range responses {
		assert.Equal(t, apptest.Decode[api.Facility](responses[0]), apptest.Decode[api.Facility](response))
	}
}

func TestGuestAddedTwiceIsRefusedByName(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Hanna")
	team := captain.AddGuest(captain.CreateTeam("Block Party", api.DisciplineBeach2).ID, api.GuestInput{Name: "Tom"})

	response := captain.Post(apptest.GetTeamPath(team.ID, "guests"), api.GuestInput{Name: "tom"})

	response.RequireFieldError("name", api.FieldErrorCodeDuplicate)
}
