package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// onePoolOfFour plays two pool matches at each of 09:00, 10:00 and 11:00, and the final at 12:00. Court 3 is free.
var onePoolOfFour = dayFormat{teamCount: 4, poolCount: 1, advancePerPool: 2, courtCount: 3}

func (day tournamentDay) buildSlot(courtNumber int, clockTime string) api.MatchSlot {
	return api.MatchSlot{CourtID: day.tournament.Settings.CourtIds[courtNumber-1], Date: day.tournament.Settings.StartDate, Time: clockTime}
}

func (day tournamentDay) putSlot(match api.Match, slot api.MatchSlot) *apptest.Response {
	return day.organizer.Put(apptest.GetMatchPath(match.ID, "slot"), slot)
}

func requireClashWith(t *testing.T, expected api.Match, response *apptest.Response) {
	t.Helper()
	refusal := response.RequireError(http.StatusConflict, api.ErrorCodeScheduleClash)
	require.Equal(t, expected.ID, refusal.ConflictingMatch.ID)
}

func TestReschedulingMovesAMatchInVenueTime(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)

	moved := apptest.Decode[api.Match](day.putSlot(day.listPoolMatches()[0], day.buildSlot(3, "08:00")))

	require.Equal(t, "12 Jun 08:00", formatVenueTime(moved))
	require.Equal(t, "Court 3", moved.Court.Label)
}

func TestReschedulingOntoABusyCourtNamesTheClashAndMovesNothing(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()

	requireClashWith(t, matches[1], day.putSlot(matches[0], day.buildSlot(2, "08:30")))

	require.Equal(t, matches[0], day.reloadMatch(matches[0]))
}

func TestReschedulingATeamOntoTwoCourtsIsAClash(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()

	requireClashWith(t, matches[2], day.putSlot(matches[0], day.buildSlot(3, "10:00")))
}

func TestReschedulingTheFinalBeforeItsPoolIsAClash(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)

	requireClashWith(t, day.listPoolMatches()[0], day.putSlot(day.findBracketMatch(1, 1), day.buildSlot(3, "07:00")))
}

func TestFinishedMatchFreesItsCourt(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()
	day.enterWinByLowerNumber(matches[1])

	day.putSlot(matches[0], day.buildSlot(2, "09:00")).RequireSuccess()
}

func TestReschedulingRefusesAnotherVenuesCourtAndAnEarlierDay(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)

	response := day.putSlot(day.listPoolMatches()[0], api.MatchSlot{CourtID: uuid.New(), Date: apptest.NewDate(2020, time.June, 12), Time: "09:00"})

	response.RequireFieldError("courtId", api.FieldErrorCodeInvalid)
	response.RequireFieldError("date", api.FieldErrorCodeBeforeStart)
}

func TestStartedMatchCannotBeRescheduled(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	started := day.startMatch(day.listPoolMatches()[0])

	day.putSlot(started, day.buildSlot(3, "08:00")).RequireError(http.StatusConflict, api.ErrorCodeMatchStatusConflict)
}

func TestShiftMovesOnlyMatchesThatHaveNotStarted(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()
	day.enterWinByLowerNumber(matches[0])
	day.startMatch(matches[1])

	day.organizer.Post(apptest.GetSchedulePath(day.tournament.ID)+"/shift", api.ScheduleShift{Minutes: 25}).RequireSuccess()

	var times []string
	for _, match := range day.getSchedule().Matches {
		times = append(times, match.ScheduledAt.Format("15:04"))
	}
	require.Equal(t, []string{"09:00", "09:00", "10:25", "10:25", "11:25", "11:25", "12:25"}, times)
}

func (day tournamentDay) moveFinalToSecondDay(clockTime string) api.Match {
	slot := day.buildSlot(1, clockTime)
	slot.Date.Time = slot.Date.AddDate(0, 0, 1)
	return apptest.Decode[api.Match](day.putSlot(day.findBracketMatch(1, 1), slot))
}

func (day tournamentDay) shiftFirstDay(minutes int) *apptest.Response {
	shift := api.ScheduleShift{Minutes: minutes, Date: &day.tournament.Settings.StartDate}
	return day.organizer.Post(apptest.GetSchedulePath(day.tournament.ID)+"/shift", shift)
}

func TestShiftOfOneDayLeavesTheNextDay(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	day.moveFinalToSecondDay("09:00")

	day.shiftFirstDay(25).RequireSuccess()

	require.Equal(t, "09:25", day.listPoolMatches()[0].ScheduledAt.Format("15:04"))
	require.Equal(t, "09:00", day.findBracketMatch(1, 1).ScheduledAt.Format("15:04"))
}

func TestShiftOfOneDayIntoTheNextDaysMatchesIsRefused(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	final := day.moveFinalToSecondDay("00:00")
	day.shiftFirstDay(60).RequireSuccess()

	requireClashWith(t, final, day.shiftFirstDay(690))
}

func TestShiftTellsPlayersAndScorers(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()

	match.Organizer.Post(apptest.GetSchedulePath(match.TournamentID)+"/shift", api.ScheduleShift{Minutes: -15}).RequireSuccess()

	for _, user := range []*apptest.User{match.HomeCaptain, match.Scorer} {
		require.Equal(t, "The remaining matches at Riviera Summer Open start 15 min earlier.", server.WaitForPush(user, "The schedule has changed").Body)
	}
}
