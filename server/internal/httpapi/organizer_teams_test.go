package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestPastedTeamListIsCleaned(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	expectedNamesByText := map[string][]string{
		"\ufeffReef Sharks\r\n\r\n  Net   Gains \t\r\n\u00a0\r\nCitta\u0300 Alta\r\nÉté 🏐\r\n": {"Reef Sharks", "Net Gains", "Città Alta", "Été 🏐"},
		"Zebras\rAces":                    {"Zebras", "Aces"},
		"1. Reef Sharks\n2) Net Gains":    {"Reef Sharks", "Net Gains"},
		"• Reef Sharks\n- Net Gains":      {"Reef Sharks", "Net Gains"},
		"1. VC Wiesbaden\nNet Gains":      {"1. VC Wiesbaden", "Net Gains"},
		"Conti, Riva\n{\"NULL\"}\\\nNULL": {"Conti, Riva", "{\"NULL\"}\\", "NULL"},
	}
	for text, expected := range expectedNamesByText {
		tournament := organizer.CreateDraftTournament()

		organizer.PostOrganizerTeams(tournament.ID, text).RequireSuccess()

		assert.Equal(t, expected, listEnrolledNames(organizer, tournament))
	}
}

func TestOrganizerTeamsAreConfirmedWithoutAnEligibilityCheck(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, setWomenQuota(2), requireApproval)

	actual := team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep")

	expected := api.Enrolment{
		ID: actual[0].ID, TournamentID: team.tournament.ID, Team: api.TeamLabel{ID: actual[0].Team.ID, Name: "Dig Deep"},
		Status: api.EnrolmentStatusConfirmed, IsOrganizerAdded: true,
	}
	assert.Equal(t, []api.Enrolment{expected}, actual)
}

func TestDuplicateInAPastedListIsNamedAndNoTeamIsAdded(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament()

	field := organizer.PostOrganizerTeams(tournament.ID, "Été\nNet Gains\n E\u0301TÉ ").RequireFieldError("names", api.FieldErrorCodeDuplicate)

	assert.Equal(t, new("ÉTÉ"), field.Value)
	assert.Empty(t, organizer.ListEnrolments(tournament.ID))
}

func TestNameOfAnEnrolledTeamIsADuplicate(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	team.organizer.PostOrganizerTeams(team.tournament.ID, "block party").RequireFieldError("names", api.FieldErrorCodeDuplicate)
}

func TestPastedListOutsideItsLimitsNamesTheCause(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament(apptest.SetFormat(2, 1, 1))
	expectedCodesByText := map[string]api.FieldErrorCode{
		" \r\n\r\n":             api.FieldErrorCodeRequired,
		"A\nB\nC":               api.FieldErrorCodeTooMany,
		strings.Repeat("a", 61): api.FieldErrorCodeTooLong,
		"A\x00B":                api.FieldErrorCodeInvalid,
	}

	for text, expected := range expectedCodesByText {
		organizer.PostOrganizerTeams(tournament.ID, text).RequireFieldError("names", expected)
	}
}

func TestTeamsCannotBeAddedOnceTheScheduleExists(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch(apptest.SetFormat(4, 1, 2))

	match.Organizer.PostOrganizerTeams(match.TournamentID, "Dig Deep").RequireError(http.StatusConflict, api.ErrorCodeEnrolmentClosed)
}
