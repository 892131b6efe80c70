package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func putCourtScorer(match apptest.AssignedMatch, scorer *apptest.User) *apptest.Response {
	path := fmt.Sprintf("%s/courts/%s/scorer", apptest.GetTournamentPath(match.TournamentID), match.Court.ID)
	return match.Organizer.Put(path, api.CourtScorerInput{ScorerID: scorer.ID})
}

func resetMatch(match apptest.AssignedMatch) *apptest.Response {
	return match.Organizer.Post(apptest.GetMatchPath(match.ID, "reset"), nil)
}

func TestScorerCandidatesAreTheOrganizerPlayersAndInvitees(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	server.CreateUser("Stranger")

	candidates := apptest.Decode[[]api.ScorerCandidate](match.Organizer.Get(apptest.GetTournamentPath(match.TournamentID) + "/scorers"))

	require.Equal(t, []api.ScorerCandidate{
		{ID: match.AwayCaptain.ID, DisplayName: "Anna", TeamName: new("Net Gains")},
		{ID: match.HomeCaptain.ID, DisplayName: "Hanna", TeamName: new("Reef Sharks")},
		{ID: match.Organizer.ID, DisplayName: "Olivia", IsOrganizer: true},
		{ID: match.Scorer.ID, DisplayName: "Sara"},
	}, candidates)
}

func TestStrangerCannotBeAssignedAsScorer(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	stranger := server.CreateUser("Stranger")

	match.Organizer.Put(apptest.GetMatchPath(match.ID, "scorer"), api.ScorerInput{ScorerID: &stranger.ID}).
		RequireFieldError("scorerId", api.FieldErrorCodeInvalid)
	putCourtScorer(match, stranger).RequireFieldError("scorerId", api.FieldErrorCodeInvalid)
}

func TestAssignedScorerIsNotified(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()

	require.Contains(t, server.WaitForPush(match.Scorer, "You're the scorer").Body, "Reef Sharks v Net Gains")
}

func TestScorerCanBeRemoved(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	unassigned := apptest.Decode[api.Match](match.Organizer.Put(apptest.GetMatchPath(match.ID, "scorer"), api.ScorerInput{}))

	require.Nil(t, unassigned.Scorer)
}

func TestChangingTheScorerKeepsTheEpochWhileNoDeviceIsBound(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()

	reassigned := match.Organizer.AssignScorer(match.ID, match.HomeCaptain)

	require.Equal(t, match.Snapshot.ScoringEpoch, reassigned.Snapshot.ScoringEpoch)
}

func TestChangingTheScorerOfABoundMatchNeedsConfirmation(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("H")

	match.Organizer.Put(apptest.GetMatchPath(match.ID, "scorer"), api.ScorerInput{ScorerID: &match.HomeCaptain.ID}).
		RequireError(http.StatusConflict, api.ErrorCodeHandOverUnconfirmed)
}

func TestConfirmedScorerChangeLetsTheNewScorerContinue(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("H")

	match.Organizer.AssignScorer(match.ID, match.HomeCaptain)

	snapshot := match.HomeCaptain.OpenConsole(match.ID).Score("A")
	require.Equal(t, apptest.BuildSetScores(1, 1), snapshot.SetScores)
	require.Equal(t, match.Snapshot.ScoringEpoch+1, snapshot.ScoringEpoch)
}

func TestCourtScorerSkipsAMatchWithABoundDevice(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("H")

	result := apptest.Decode[api.CourtScorerResult](putCourtScorer(match, match.HomeCaptain))

	matches := match.Organizer.GetSchedule(match.TournamentID).Matches
	require.Equal(t, api.CourtScorerResult{AssignedCount: 1, SkippedCount: 1}, result)
	require.Equal(t, []string{"Sara", "Hanna"}, []string{matches[0].Scorer.DisplayName, matches[1].Scorer.DisplayName})
}

func TestStartMakesTheOrganizerTheScorerOfAMatchWithoutOne(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)

	started := day.startMatch(day.listPoolMatches()[0])

	require.Equal(t, api.MatchStatusLive, started.Snapshot.Status)
	require.Equal(t, day.organizer.ID, started.Scorer.ID)
}

func TestStartKeepsTheAssignedScorerAndReachesSpectators(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	socket := match.HomeCaptain.WatchMatch(match.ID)

	started := apptest.Decode[api.Match](match.Organizer.Post(apptest.GetMatchPath(match.ID, "start"), nil))

	require.Equal(t, match.Scorer.ID, started.Scorer.ID)
	require.Equal(t, api.MatchStatusLive, socket.ReadUntil("match_status").Snapshot.Status)
}

func TestStartNeedsBothTeams(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)

	day.organizer.Post(apptest.GetMatchPath(day.findBracketMatch(1, 1).ID, "start"), nil).
		RequireError(http.StatusConflict, api.ErrorCodeMatchTeamsUnknown)
}

func TestHandOverFencesOffTheBoundDevice(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	device := match.Scorer.OpenConsole(match.ID)
	device.Score("H")

	match.Organizer.Post(apptest.GetMatchPath(match.ID, "hand-over"), nil).RequireSuccess()

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeAnotherScorerActive)
}

func TestResetReturnsAMatchToScheduledWithAnEmptyLog(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("HHA")

	snapshot := apptest.Decode[api.Match](resetMatch(match)).Snapshot

	expected := match.Snapshot
	expected.MatchVersion, expected.ScoringEpoch = snapshot.MatchVersion, expected.ScoringEpoch+1
	require.Equal(t, expected, snapshot)
	require.Equal(t, apptest.BuildSetScores(0, 1), match.Scorer.OpenConsole(match.ID).Score("A").SetScores)
}

func TestResetKeepsTheEventsAsOneRejectedLog(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	device := match.Scorer.OpenConsole(match.ID)
	device.Score("HHA")

	resetMatch(match).RequireSuccess()
	match.Scorer.Put(apptest.GetMatchPath(match.ID, "rejected-logs", device.Events[2].ID.String()), api.RejectedLogInput{Events: device.Events}).RequireSuccess()

	logs := match.Organizer.GetMatchHistory(match.ID).RejectedLogs
	require.Len(t, logs, 1)
	require.Equal(t, new("Sara"), logs[0].AuthorName)
	require.Equal(t, apptest.BuildSetScores(2, 1), logs[0].SetScores)
}

func TestFinalMatchCannotBeReset(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Organizer.Decide(match.ID, apptest.BuildTypedResult(21, 10, 21, 10))

	resetMatch(match).RequireError(http.StatusConflict, api.ErrorCodeMatchStatusConflict)
}
