package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// awaitingMatch was won 21-15, 21-17 by the home team, so the away captain confirms.
type awaitingMatch struct {
	apptest.AssignedMatch
	device *apptest.ScoringDevice
}

func createAwaitingMatch(server *apptest.Server) awaitingMatch {
	return scoreHomeWin(server.CreateAssignedMatch())
}

func scoreHomeWin(match apptest.AssignedMatch) awaitingMatch {
	device := match.Scorer.OpenConsole(match.ID)
	match.Snapshot = device.Score(apptest.FormatSet(21, 15) + apptest.FormatSet(21, 17))
	return awaitingMatch{AssignedMatch: match, device: device}
}

func (match awaitingMatch) getSnapshot() api.MatchSnapshot {
	return match.Organizer.GetMatch(match.ID).Match.Snapshot
}

func (match awaitingMatch) getPool() api.Pool {
	return match.Organizer.GetSchedule(match.TournamentID).Pools[0]
}

func (match awaitingMatch) listDisputes() []api.Decision {
	return apptest.Decode[[]api.Decision](match.Organizer.Get(apptest.GetTournamentPath(match.TournamentID) + "/disputes"))
}

func (match awaitingMatch) listActions() []api.DecisionAction {
	actions := []api.DecisionAction{}
	for _, decision := range match.Organizer.GetMatchHistory(match.ID).Decisions {
		actions = append(actions, decision.Action)
	}
	return actions
}

func TestResultCountsOnlyOnceConfirmed(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	require.Zero(t, match.getPool().Standings[0].Played)

	match.AwayCaptain.Decide(match.ID, apptest.BuildConfirmation(match.Snapshot))

	expected := api.Standing{Team: *match.HomeTeam, Rank: 1, Played: 1, Won: 1, SetsFor: 2, PointsFor: 42, PointsAgainst: 32, RankPoints: 3}
	require.Equal(t, expected, match.getPool().Standings[0])
}

func TestConfirmationReachesTheTournamentRoom(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	socket := match.HomeCaptain.WatchTournament(match.TournamentID)

	match.AwayCaptain.Decide(match.ID, apptest.BuildConfirmation(match.Snapshot))

	var messageTypes []string
	for _, message := range socket.ReadPending() {
		messageTypes = append(messageTypes, message.Type)
	}
	require.ElementsMatch(t, []string{"match_status", "tournament_changed"}, messageTypes)
}

func TestOnlyTheLosingCaptainConfirmsANeutralScorersResult(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))

	for _, user := range []*apptest.User{match.HomeCaptain, match.Scorer, match.Organizer} {
		user.PostDecision(match.ID, apptest.BuildConfirmation(match.Snapshot)).RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
	}
}

func TestWinningCaptainConfirmsWhenTheLosersScored(t *testing.T) {
	t.Parallel()
	assigned := apptest.Start(t).CreateAssignedMatch()
	assigned.Scorer = assigned.AwayCaptain
	assigned.Organizer.AssignScorer(assigned.ID, assigned.Scorer)
	match := scoreHomeWin(assigned)

	confirmed := match.HomeCaptain.Decide(match.ID, apptest.BuildConfirmation(match.Snapshot))

	require.Equal(t, api.MatchStatusFinal, confirmed.Snapshot.Status)
}

func TestScoreThatChangedSinceItWasSeenCannotBeConfirmed(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	match.device.Score("UUAHE")

	match.AwayCaptain.PostDecision(match.ID, apptest.BuildConfirmation(match.Snapshot)).RequireError(http.StatusConflict, api.ErrorCodeMatchVersionConflict)
}

func TestConfirmationNeedsTheVersionThatWasSeen(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))

	match.AwayCaptain.PostDecision(match.ID, api.DecisionInput{Action: api.DecisionActionConfirm}).
		RequireFieldError("expectedMatchVersion", api.FieldErrorCodeRequired)
}

func TestOrganizerFinalisesForASilentCaptainAndTheBracketFills(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))

	match.Organizer.Decide(match.ID, api.DecisionInput{Action: api.DecisionActionFinalise, ExpectedMatchVersion: &match.Snapshot.MatchVersion})

	require.Equal(t, "Reef Sharks v Net Gains", describeTeams(match.Organizer.GetSchedule(match.TournamentID).Matches[1]))
}

func TestDisputeJoinsTheOrganizersQueue(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := createAwaitingMatch(server)

	match.AwayCaptain.Decide(match.ID, api.DecisionInput{Action: api.DecisionActionDispute, Reason: new("  Set 2 was 21–19 for us 🏐\n")})

	disputes := match.listDisputes()
	require.Len(t, disputes, 1)
	require.Equal(t, new("Set 2 was 21–19 for us 🏐"), disputes[0].Reason)
	require.Equal(t, new(api.SideAway), disputes[0].AuthorSide)
	require.Contains(t, server.WaitForMail(match.Organizer, "A result is disputed").Body, "Reef Sharks")
}

func TestDisputeReasonHasTenToFiveHundredCharacters(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	codesByReason := map[string]api.FieldErrorCode{
		"            ":           api.FieldErrorCodeRequired,
		" too short ":            api.FieldErrorCodeTooShort,
		strings.Repeat("é", 501): api.FieldErrorCodeTooLong,
	}

	for reason, code := range codesByReason {
		match.AwayCaptain.PostDecision(match.ID, api.DecisionInput{Action: api.DecisionActionDispute, Reason: &reason}).RequireFieldError("reason", code)
	}
}

func TestMatchThatHasNeverEndedCannotBeDisputed(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("H")

	match.AwayCaptain.PostDecision(match.ID, apptest.BuildDispute()).RequireError(http.StatusConflict, api.ErrorCodeMatchStatusConflict)
}

func TestScorerCannotBlockADisputeWithUndo(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	match.device.Score("U")

	disputed := match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	require.Equal(t, api.MatchStatusDisputed, disputed.Snapshot.Status)
}

func TestResolvingWithNewScoresUpdatesTheStandingsAndEmptiesTheQueue(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := createAwaitingMatch(server)
	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	match.Organizer.Decide(match.ID, api.DecisionInput{Action: api.DecisionActionResolve, SetScores: new(apptest.BuildSetScores(21, 15, 19, 21, 10, 15))})

	require.Equal(t, []string{"Net Gains", "Reef Sharks"}, listRankedNames(match.getPool()))
	require.Empty(t, match.listDisputes())
	require.Contains(t, server.WaitForPush(match.HomeCaptain, "The dispute is decided").Body, "Reef Sharks 1–2 Net Gains")
}

func TestResolvingWithoutScoresUpholdsTheSubmittedScore(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	match.HomeCaptain.Decide(match.ID, apptest.BuildDispute())

	upheld := match.Organizer.Decide(match.ID, api.DecisionInput{Action: api.DecisionActionResolve}).Snapshot

	require.Equal(t, api.MatchStatusFinal, upheld.Status)
	require.Equal(t, apptest.BuildSetScores(21, 15, 21, 17), upheld.SetScores)
}

func TestUnfinishedScoreCannotBeUpheld(t *testing.T) {
	t.Parallel()
	match := createAwaitingMatch(apptest.Start(t))
	match.device.Score("UU")
	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	match.Organizer.PostDecision(match.ID, api.DecisionInput{Action: api.DecisionActionResolve}).RequireFieldError("setScores", api.FieldErrorCodeRequired)
}

func TestResultBecomesFinalAfterTwentyFourHours(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := createAwaitingMatch(server)

	server.AdvanceClock(23 * time.Hour)
	require.NoError(t, server.Service.FinaliseOverdueResults(t.Context()))
	require.Equal(t, api.MatchStatusAwaitingConfirmation, match.getSnapshot().Status)

	server.AdvanceClock(time.Hour)
	require.NoError(t, server.Service.FinaliseOverdueResults(t.Context()))
	require.Equal(t, api.MatchStatusFinal, match.getSnapshot().Status)
	require.Equal(t, []api.DecisionAction{api.DecisionActionFinalise}, match.listActions())
}

func TestDisputedResultNeverBecomesFinalByItself(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := createAwaitingMatch(server)
	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	server.AdvanceClock(48 * time.Hour)
	require.NoError(t, server.Service.FinaliseOverdueResults(t.Context()))

	require.Equal(t, api.MatchStatusDisputed, match.getSnapshot().Status)
}
