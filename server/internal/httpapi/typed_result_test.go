package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func buildRetirement(concedingSide api.ConcedingSide) api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionEnter, ResultType: new(api.ResultTypeRetired), ConcedingSide: &concedingSide}
}

func TestTypedResultIsFinalAtOnceAndClosesTheConsole(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	device := match.Scorer.OpenConsole(match.ID)
	device.Score("H")

	typed := match.Organizer.Decide(match.ID, apptest.BuildTypedResult(29, 31, 10, 21))

	require.Equal(t, api.MatchStatusFinal, typed.Snapshot.Status)
	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeMatchClosed)
}

func TestTypedResultMustBeALegalFinishedMatch(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	match.Organizer.PostDecision(match.ID, apptest.BuildTypedResult(21, 20, 21, 10)).RequireFieldError("setScores", api.FieldErrorCodeIllegalScore)
}

func TestTypedResultNeedsBothTeams(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)

	day.organizer.PostDecision(day.findBracketMatch(1, 1).ID, apptest.BuildTypedResult(21, 10, 21, 10)).
		RequireError(http.StatusConflict, api.ErrorCodeMatchTeamsUnknown)
}

func TestCaptainCannotTypeAResult(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	match.HomeCaptain.PostDecision(match.ID, apptest.BuildTypedResult(21, 10, 21, 10)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCancelledTournamentTakesNoResult(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Organizer.Post(apptest.GetTournamentPath(match.TournamentID)+"/cancel", nil).RequireSuccess()

	match.Organizer.PostDecision(match.ID, apptest.BuildTypedResult(21, 10, 21, 10)).RequireError(http.StatusConflict, api.ErrorCodeTournamentStatusConflict)
}

func TestBeachForfeitIsStillLabelledAForfeitAfterAReload(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	match.Organizer.Decide(match.ID, buildForfeit(api.ConcedingSideHome))

	reloaded := match.AwayCaptain.GetMatch(match.ID).Match.Snapshot
	require.Equal(t, apptest.BuildSetScores(0, 21, 0, 21), reloaded.SetScores)
	require.Equal(t, new(api.ResultTypeForfeit), reloaded.ResultType)
	require.Equal(t, new(api.ConcedingSideHome), reloaded.ConcedingSide)
}

func TestNeitherTeamShowingIsALossEachAndThePoolFinishes(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	match.Organizer.Decide(match.ID, buildForfeit(api.ConcedingSideBoth))

	schedule := match.Organizer.GetSchedule(match.TournamentID)
	require.Equal(t, api.Standing{Team: *match.HomeTeam, Rank: 1, Played: 1, Lost: 1, TieBreak: new(api.TieBreakEnrolmentOrder)}, schedule.Pools[0].Standings[0])
	require.Equal(t, api.Standing{Team: *match.AwayTeam, Rank: 2, Played: 1, Lost: 1}, schedule.Pools[0].Standings[1])
	require.Equal(t, "Reef Sharks v Net Gains", describeTeams(schedule.Matches[1]))
}

func TestRetirementClosesTheLiveScore(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score(apptest.FormatRallies(20, 20))

	retired := match.Organizer.Decide(match.ID, buildRetirement(api.ConcedingSideAway))

	require.Equal(t, apptest.BuildSetScores(22, 20, 21, 0), retired.Snapshot.SetScores)
}

func TestOnlyOneTeamCanRetire(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	match.Organizer.PostDecision(match.ID, buildRetirement(api.ConcedingSideBoth)).RequireFieldError("concedingSide", api.FieldErrorCodeInvalid)
}

func TestCorrectionNeedsAReason(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Organizer.Decide(match.ID, apptest.BuildTypedResult(21, 10, 21, 10))
	correction := buildCorrection(10, 21, 10, 21)
	correction.Reason = nil

	match.Organizer.PostDecision(match.ID, correction).RequireFieldError("reason", api.FieldErrorCodeRequired)
}

func TestEveryDecisionStaysInTheHistory(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())
	match.Organizer.Decide(match.ID, api.DecisionInput{Action: api.DecisionActionResolve})

	match.Organizer.Decide(match.ID, buildCorrection(15, 21, 17, 21))

	require.Equal(t, []api.DecisionAction{api.DecisionActionDispute, api.DecisionActionResolve, api.DecisionActionCorrect}, match.listActions())
	require.Equal(t, apptest.BuildSetScores(21, 15, 21, 17), match.HomeCaptain.GetMatchHistory(match.ID).Decisions[1].SetScores)
}

func TestRejectedLogGoesToTheOrganizerAloneWithTheScoreOfItsValidPrefix(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	events := match.Scorer.OpenConsole(match.ID).Record(apptest.FormatSet(21, 5) + apptest.FormatRallies(21, 6) + "AA")
	match.Scorer.Put(apptest.GetMatchPath(match.ID, "rejected-logs", uuid.NewString()), api.RejectedLogInput{Events: events}).RequireSuccess()

	log := match.Organizer.GetMatchHistory(match.ID).RejectedLogs[0]

	require.Equal(t, apptest.BuildSetScores(21, 5, 21, 6), log.SetScores)
	require.True(t, log.IsMatchWon)
	require.Empty(t, match.HomeCaptain.GetMatchHistory(match.ID).RejectedLogs)
}

func TestOneSetEndsAPoolMatchButNotABestOfThreeSemiFinal(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals, func(input *api.TournamentInput) {
		input.BracketRules = new(input.Rules)
		input.Rules.BestOf = 1
	})
	scoreOneSet := func(match api.Match) api.MatchStatus {
		return day.organizer.OpenConsole(day.startMatch(match).ID).Score(apptest.FormatSet(21, 17)).Status
	}

	for _, match := range day.listPoolMatches() {
		require.Equal(t, api.MatchStatusAwaitingConfirmation, scoreOneSet(match))
		day.organizer.Decide(match.ID, apptest.BuildConfirmation(day.reloadMatch(match).Snapshot))
	}
	require.Equal(t, api.MatchStatusLive, scoreOneSet(day.findBracketMatch(1, 1)))
}

func TestSubstituteJoiningDuringTheTournamentIsCheckedAndResultsAreKept(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch(func(input *api.TournamentInput) { input.MinWomenOnCourt = 1 })
	match.Organizer.Decide(match.ID, apptest.BuildTypedResult(21, 10, 21, 10))
	pools := match.Organizer.GetSchedule(match.TournamentID).Pools
	members := match.HomeCaptain.AddGuest(match.HomeTeam.ID, api.GuestInput{Name: "Marco", Gender: new(api.GenderMale)}).Members
	path := apptest.GetEnrolmentPath(match.HomeCaptain.ListEnrolments(match.TournamentID)[0].ID, "players")

	match.HomeCaptain.Put(path, api.EnrolmentPlayersInput{MemberIds: []uuid.UUID{members[1].ID}}).RequireError(http.StatusConflict, api.ErrorCodeTeamNotEligible)
	match.HomeCaptain.Put(path, api.EnrolmentPlayersInput{MemberIds: []uuid.UUID{members[0].ID, members[1].ID}}).RequireSuccess()

	require.Equal(t, pools, match.Organizer.GetSchedule(match.TournamentID).Pools)
}
