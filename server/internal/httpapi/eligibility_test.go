package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func setAgeCategory(category api.AgeCategory) func(*api.TournamentInput) {
	return func(input *api.TournamentInput) { input.AgeCategory = category }
}

func setWomenQuota(minWomenOnCourt int) func(*api.TournamentInput) {
	return func(input *api.TournamentInput) { input.MinWomenOnCourt = minWomenOnCourt }
}

// getBirthDateForAge returns the birth date of a player who turns age on the tournament's first day.
func getBirthDateForAge(tournament api.Tournament, age int) types.Date {
	return types.Date{Time: tournament.Settings.StartDate.AddDate(-age, 0, 0)}
}

func checkEligibility(captain *apptest.User, tournament api.Tournament, team api.Team) api.Eligibility {
	return apptest.Decode[api.Eligibility](captain.Post("/enrolments/check", apptest.BuildEnrolmentInput(tournament.ID, team)))
}

func listFailedChecks(eligibility api.Eligibility) []api.TeamCheck {
	var failedChecks []api.TeamCheck
	for _, check := range eligibility.TeamChecks {
		if !check.IsMet {
			failedChecks = append(failedChecks, check)
		}
	}
	return failedChecks
}

func TestAgeCategoriesChangeOnTheBirthday(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	captain := server.CreateUser("Giulia")
	team := captain.CreateTeam("Block Party", api.DisciplineBeach2)
	testCases := []struct {
		category             api.AgeCategory
		age                  int
		isEligibleOnBirthday bool
	}{
		{api.AgeCategoryU14, 14, false}, {api.AgeCategoryU16, 16, false}, {api.AgeCategoryU18, 18, false},
		{api.AgeCategoryU20, 20, false}, {api.AgeCategoryOver35, 35, true}, {api.AgeCategoryOver45, 45, true},
	}
	for _, testCase := range testCases {
		tournament := captain.CreateOpenTournament(setAgeCategory(testCase.category))
		isEligibleIfBornOn := func(birthDate time.Time) bool {
			profile := api.Profile{DisplayName: "Giulia", BirthDate: types.Date{Time: birthDate}, Gender: api.GenderFemale}
			captain.Put("/me/profile", profile).RequireSuccess()
			return checkEligibility(captain, tournament, team).IsEligible
		}
		birthDate := getBirthDateForAge(tournament, testCase.age)

		assert.Equal(t, testCase.isEligibleOnBirthday, isEligibleIfBornOn(birthDate.Time), testCase.category)
		assert.Equal(t, !testCase.isEligibleOnBirthday, isEligibleIfBornOn(birthDate.AddDate(0, 0, 1)), testCase.category)
	}
}

func TestOverAgePlayerIsNamedAndBlocksTheEnrolment(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	tournament := server.CreateUser("Olivia").CreateOpenTournament(setAgeCategory(api.AgeCategoryU18))
	createPlayer := func(age int) *apptest.User {
		return server.CreateUserWithProfile(api.Profile{DisplayName: "Player", BirthDate: getBirthDateForAge(tournament, age), Gender: api.GenderMale})
	}
	captain := createPlayer(17)
	team := captain.CreateTeam("Block Party", api.DisciplineBeach2, createPlayer(19))

	actual := checkEligibility(captain, tournament, team)

	assert.Equal(t, []api.PlayerFailure{{MemberID: team.Members[1].ID, Reason: api.PlayerFailureReasonTooOld}}, actual.PlayerFailures)
	captain.Post("/enrolments", apptest.BuildEnrolmentInput(tournament.ID, team)).RequireError(http.StatusConflict, api.ErrorCodeTeamNotEligible)
}

func TestGenderOtherDoesNotCountTowardTheQuota(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	tournament := team.captain.CreateOpenTournament(setWomenQuota(2))
	profile := api.Profile{DisplayName: "Marta", BirthDate: apptest.NewDate(1995, time.May, 20), Gender: api.GenderOther}
	team.teammate.Put("/me/profile", profile).RequireSuccess()

	actual := checkEligibility(team.captain, tournament, team.Team)

	assert.Equal(t, []api.TeamCheck{{Rule: api.TeamCheckRuleWomenQuota, Count: 1}}, listFailedChecks(actual))
}

func TestWomenAreCountedOnlyUpToTheQuota(t *testing.T) {
	t.Parallel()

	team := createEnrolledPair(t, setWomenQuota(1))

	assert.Contains(t, team.enrolment.Eligibility.TeamChecks, api.TeamCheck{Rule: api.TeamCheckRuleWomenQuota, IsMet: true, Count: 1})
}

func TestTeamMustHaveTheTournamentsDiscipline(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Giulia")

	actual := checkEligibility(captain, captain.CreateOpenTournament(), captain.CreateTeam("Block Party", api.DisciplineGreen))

	assert.False(t, actual.IsEligible)
	assert.Equal(t, []api.TeamCheck{{Rule: api.TeamCheckRuleDiscipline}}, listFailedChecks(actual))
}

func TestGuestPassesOnceTheMissingDetailsAreEntered(t *testing.T) {
	t.Parallel()
	captain := apptest.Start(t).CreateUser("Giulia")
	tournament := captain.CreateOpenTournament(setAgeCategory(api.AgeCategoryOver35), setWomenQuota(1))
	team := captain.AddGuest(captain.CreateTeam("Block Party", api.DisciplineBeach2).ID, api.GuestInput{Name: "Sara"})
	team.Members = team.Members[1:]
	guestID := team.Members[0].ID
	require.Equal(t, []api.PlayerFailure{
		{MemberID: guestID, Reason: api.PlayerFailureReasonBirthDateMissing},
		{MemberID: guestID, Reason: api.PlayerFailureReasonGenderMissing},
	}, checkEligibility(captain, tournament, team).PlayerFailures)

	details := api.GuestInput{Name: "Sara", BirthDate: new(getBirthDateForAge(tournament, 40)), Gender: new(api.GenderFemale)}
	captain.Put(apptest.GetTeamPath(team.ID, "guests", guestID.String()), details).RequireSuccess()

	assert.True(t, checkEligibility(captain, tournament, team).IsEligible)
}

func TestPlayerOfAnotherEnrolledTeamIsNamed(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	otherCaptain := team.server.CreateUser("Luca")
	otherTeam := otherCaptain.CreateTeam("Dig Deep", api.DisciplineBeach2, team.teammate)

	actual := checkEligibility(otherCaptain, team.tournament, otherTeam)

	assert.Equal(t, []api.PlayerFailure{{MemberID: otherTeam.Members[1].ID, Reason: api.PlayerFailureReasonInOtherTeam}}, actual.PlayerFailures)
}

func TestUserCaptainsOneTeamInATournament(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	secondTeam := team.captain.CreateTeam("Dig Deep", api.DisciplineBeach2, team.server.CreateUser("Luca"))
	secondTeam.Members = secondTeam.Members[1:]

	response := team.captain.Post("/enrolments", apptest.BuildEnrolmentInput(team.tournament.ID, secondTeam))

	response.RequireError(http.StatusConflict, api.ErrorCodeCaptainAlreadyEnrolled)
}

func TestSelectionHoldsEachMemberOfTheTeamAtMostOnce(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)

	team.updatePlayers(team.Members[0], team.Members[0]).RequireFieldError("memberIds", api.FieldErrorCodeInvalid)
	team.updatePlayers(api.TeamMember{ID: uuid.New()}).RequireFieldError("memberIds", api.FieldErrorCodeInvalid)
}

func TestEnrolmentStandsAndIsFlaggedWhenAPlayerLeaves(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, func(input *api.TournamentInput) { input.RosterMin = 2 })

	team.teammate.Delete(team.getMemberPath(1)).RequireSuccess()

	for _, reader := range []*apptest.User{team.captain, team.organizer} {
		enrolment := reader.ListEnrolments(team.tournament.ID)[0]
		assert.Equal(t, api.EnrolmentStatusConfirmed, enrolment.Status)
		assert.Equal(t, []api.TeamCheck{{Rule: api.TeamCheckRuleRosterSize, Count: 1}}, listFailedChecks(*enrolment.Eligibility))
	}
}

func TestEnrolmentIsFlaggedAfterAProfileChange(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, setWomenQuota(2))

	profile := api.Profile{DisplayName: "Marta", BirthDate: apptest.NewDate(1995, time.May, 20), Gender: api.GenderMale}
	team.teammate.Put("/me/profile", profile).RequireSuccess()

	assert.False(t, team.organizer.ListEnrolments(team.tournament.ID)[0].Eligibility.IsEligible)
}

func TestSubstituteIsCheckedAndResultsAreKept(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, setWomenQuota(2), apptest.SetFormat(2, 1, 2))
	team.organizer.AddOrganizerTeams(team.tournament.ID, "Dig Deep")
	poolMatch := team.organizer.GenerateSchedule(team.tournament).Matches[0]
	team.organizer.Decide(poolMatch.ID, apptest.BuildTypedResult(21, 15, 21, 10))
	expectedSchedule := team.organizer.GetSchedule(team.tournament.ID)
	man := team.captain.AddGuest(team.ID, api.GuestInput{Name: "Tom", Gender: new(api.GenderMale)}).Members[2]
	woman := team.captain.AddGuest(team.ID, api.GuestInput{Name: "Sara", Gender: new(api.GenderFemale)}).Members[3]

	team.updatePlayers(team.Members[0], man).RequireError(http.StatusConflict, api.ErrorCodeTeamNotEligible)
	enrolment := apptest.Decode[api.Enrolment](team.updatePlayers(team.Members[0], woman))

	expectedPlayers := []api.EnrolledPlayer{{MemberID: team.Members[0].ID, Name: "Giulia"}, {MemberID: woman.ID, Name: "Sara", IsGuest: true}}
	assert.Equal(t, &expectedPlayers, enrolment.Players)
	assert.Equal(t, expectedSchedule, team.organizer.GetSchedule(team.tournament.ID))
}
