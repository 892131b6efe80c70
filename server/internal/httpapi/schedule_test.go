package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestEightTeamsInTwoPoolsGiveTwelvePoolMatchesAndAFourTeamBracket(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, dayFormat{teamCount: 8, poolCount: 2, advancePerPool: 2, courtCount: 2})

	require.Len(t, day.listPoolMatches(), 12)
	require.Equal(t, []string{"1A v 2B", "1B v 2A", "winner 1.1 v winner 1.2"}, describeSources(day.listBracketMatches()))
}

func TestGeneratingMakesTheTournamentRunningWithTheChosenFormat(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament(apptest.SetFormat(8, 2, 2))

	organizer.GenerateSchedule(tournament, func(settings *api.ScheduleSettings) { settings.PoolCount = 4 })

	running := organizer.GetTournament(tournament.ID)
	require.Equal(t, api.TournamentStatusRunning, running.Status)
	require.Equal(t, 4, running.Settings.PoolCount)
}

func TestScheduleIsEmptyBeforeGeneration(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")

	schedule := organizer.GetSchedule(organizer.CreateOpenTournament().ID)

	require.Equal(t, api.Schedule{Pools: []api.Pool{}, Matches: []api.Match{}}, schedule)
}

func TestGeneratingTwiceAtOnceStoresOneSchedule(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament(apptest.SetFormat(8, 2, 2))

	responses := apptest.SendConcurrently(2, func(int) *apptest.Response {
		return organizer.Post(apptest.GetSchedulePath(tournament.ID), apptest.BuildScheduleSettings(tournament))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apptest.CountStatusCodes(responses))
	require.Len(t, organizer.GetSchedule(tournament.ID).Matches, 15)
}

func TestGeneratingDeclinesPendingEnrolments(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament(apptest.SetFormat(4, 1, 2), func(input *api.TournamentInput) { input.RequiresApproval = true })
	organizer.AddOrganizerTeams(tournament.ID, "Aces", "Blockers")
	server.CreateUser("Hanna").EnrolNewTeam(tournament, "Latecomers")

	schedule := organizer.GenerateSchedule(tournament)

	require.Equal(t, []string{"Aces", "Blockers"}, listRankedNames(schedule.Pools[0]))
	require.Len(t, organizer.ListEnrolments(tournament.ID), 2)
}

func TestPoolNamesContinuePastZ(t *testing.T) {
	t.Parallel()
	pools := startTournamentDay(t, dayFormat{teamCount: 56, poolCount: 28, advancePerPool: 1, courtCount: 8}).getSchedule().Pools

	require.Equal(t, []string{"Z", "AA", "AB"}, []string{pools[25].Name, pools[26].Name, pools[27].Name})
}

func TestGeneratingTellsEachPlayerTheirFirstMatch(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()

	push := server.WaitForPush(match.AwayCaptain, "The schedule is out")

	require.Equal(t, "Your first match at Riviera Summer Open is Reef Sharks v Net Gains, "+
		match.ScheduledAt.Format("Mon")+" 12 Jun at 09:00 on Court 1.", push.Body)
}

func TestPreviewGivesCountsFinishingTimeAndOverrun(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament(apptest.SetFormat(8, 2, 2))
	settings := apptest.BuildScheduleSettings(tournament, func(settings *api.ScheduleSettings) { settings.DayEndTime = "15:00" })

	preview := apptest.Decode[api.SchedulePreview](organizer.Post(apptest.GetSchedulePath(tournament.ID)+"/preview", settings))

	require.Equal(t, []int{12, 3, 4}, []int{preview.PoolMatchCount, preview.BracketMatchCount, preview.QualifierCount})
	require.Equal(t, "13 Jun 11:00 +02:00", preview.EndsAt.Format("2 Jan 15:04 Z07:00"))
	require.Equal(t, 120, preview.OverrunMinutes)
	require.Nil(t, preview.TypicalMatchMinutes)
	require.Empty(t, organizer.GetSchedule(tournament.ID).Matches)
}

func TestPreviewWarnsOfATimeSlotShorterThanATypicalMatch(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament()
	settings := apptest.BuildScheduleSettings(tournament, func(settings *api.ScheduleSettings) { settings.SlotMinutes = 40 })

	preview := apptest.Decode[api.SchedulePreview](organizer.Post(apptest.GetSchedulePath(tournament.ID)+"/preview", settings))

	require.Equal(t, new(47), preview.TypicalMatchMinutes)
}

func TestImpossibleScheduleSettingsNameTheFieldAndItsLimit(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament(apptest.SetFormat(18, 4, 2))
	cases := []struct {
		change   func(*api.ScheduleSettings)
		expected api.FieldError
	}{
		{func(s *api.ScheduleSettings) { s.PoolCount = 10 }, api.FieldError{Name: "poolCount", Code: api.FieldErrorCodeTooLarge, Limit: new(9)}},
		{func(s *api.ScheduleSettings) { s.PoolCount = 1 }, api.FieldError{Name: "poolCount", Code: api.FieldErrorCodeTooSmall, Limit: new(2)}},
		{func(s *api.ScheduleSettings) { s.AdvancePerPool = 5 }, api.FieldError{Name: "advancePerPool", Code: api.FieldErrorCodeTooLarge, Limit: new(4)}},
		{func(s *api.ScheduleSettings) { s.DayEndTime = "08:00" }, api.FieldError{Name: "dayEndTime", Code: api.FieldErrorCodeBeforeStart}},
		{func(s *api.ScheduleSettings) { s.DayEndTime = "09:30" }, api.FieldError{Name: "slotMinutes", Code: api.FieldErrorCodeTooLarge, Limit: new(30)}},
	}
	for _, testCase := range cases {
		response := organizer.Post(apptest.GetSchedulePath(tournament.ID), apptest.BuildScheduleSettings(tournament, testCase.change))

		require.Equal(t, testCase.expected, response.RequireFieldError(testCase.expected.Name, testCase.expected.Code))
	}
}

func TestDiscardingReopensEnrolment(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)

	day.organizer.Delete(apptest.GetSchedulePath(day.tournament.ID)).RequireSuccess()

	require.Equal(t, api.TournamentStatusOpen, day.getStatus())
	require.Equal(t, api.Schedule{Pools: []api.Pool{}, Matches: []api.Match{}}, day.getSchedule())
}

func TestDiscardingIsRefusedOnceAMatchHasStarted(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)
	started := day.startMatch(day.listPoolMatches()[1])

	refusal := day.organizer.Delete(apptest.GetSchedulePath(day.tournament.ID)).RequireError(http.StatusConflict, api.ErrorCodeScheduleStarted)

	require.Equal(t, started.ID, refusal.ConflictingMatch.ID)
}

func TestScheduleWithOnlyWalkoversCanBeRegeneratedWithoutTheWithdrawnTeam(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, dayFormat{teamCount: 4, poolCount: 1, advancePerPool: 2, courtCount: 2})
	day.withdrawTeam("Team 2")

	day.organizer.Delete(apptest.GetSchedulePath(day.tournament.ID)).RequireSuccess()

	require.Equal(t, []string{"Team 1", "Team 3", "Team 4"}, listRankedNames(day.organizer.GenerateSchedule(day.tournament).Pools[0]))
}

func TestTwelveTeamsInThreePoolsOnThreeCourtsNeedSixTimeSlots(t *testing.T) {
	t.Parallel()
	matches := startTournamentDay(t, dayFormat{teamCount: 12, poolCount: 3, advancePerPool: 2, courtCount: 3}).listPoolMatches()

	teamsByTime := map[string]map[string]bool{}
	for _, match := range matches {
		if teamsByTime[formatVenueTime(match)] == nil {
			teamsByTime[formatVenueTime(match)] = map[string]bool{}
		}
		teamsByTime[formatVenueTime(match)][match.HomeTeam.Name] = true
		teamsByTime[formatVenueTime(match)][match.AwayTeam.Name] = true
	}
	require.Len(t, matches, 18)
	require.Len(t, teamsByTime, 6)
	for _, teams := range teamsByTime {
		require.Len(t, teams, 6)
	}
}

func TestFourteenTeamsInFourPoolsAreSplitEvenly(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, dayFormat{teamCount: 14, poolCount: 4, advancePerPool: 2, courtCount: 2})

	var poolSizes []int
	for _, pool := range day.getSchedule().Pools {
		poolSizes = append(poolSizes, len(pool.Standings))
	}
	require.Equal(t, []int{3, 3, 4, 4}, poolSizes)
	require.Len(t, day.listPoolMatches(), 18)
}

func TestPoolOfFiveOnOneCourtHasNoBackToBackMatches(t *testing.T) {
	t.Parallel()
	matches := startTournamentDay(t, dayFormat{teamCount: 5, poolCount: 1, advancePerPool: 1, courtCount: 1}).listPoolMatches()

	require.Len(t, matches, 10)
	for index, match := range matches[1:] {
		previousTeams := []string{matches[index].HomeTeam.Name, matches[index].AwayTeam.Name}
		require.NotContains(t, previousTeams, match.HomeTeam.Name)
		require.NotContains(t, previousTeams, match.AwayTeam.Name)
	}
}

func TestEightQualifiersOnOneCourtPlayRoundByRound(t *testing.T) {
	t.Parallel()
	matches := startTournamentDay(t, dayFormat{teamCount: 8, poolCount: 4, advancePerPool: 2, courtCount: 1}).listBracketMatches()

	var rounds []int
	for _, match := range matches {
		rounds = append(rounds, match.Bracket.Round)
	}
	require.Equal(t, []int{1, 1, 1, 1, 2, 2, 3}, rounds)
	require.Equal(t, 6*time.Hour, matches[6].ScheduledAt.Sub(matches[0].ScheduledAt))
}

func TestSixQualifiersGiveByesToTheTopTwoSeeds(t *testing.T) {
	t.Parallel()
	matches := startTournamentDay(t, dayFormat{teamCount: 6, poolCount: 1, advancePerPool: 6, courtCount: 1}).listBracketMatches()

	expected := []string{"4A v 5A", "3A v 6A", "1A v winner 1.1", "2A v winner 1.2", "winner 2.1 v winner 2.2"}
	require.Equal(t, expected, describeSources(matches))
}

func TestSeventhOneHourTimeSlotOfASixHourDayIsOnTheNextMorning(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament(apptest.SetFormat(4, 1, 2), setCourtCount(organizer, 1), func(input *api.TournamentInput) {
		input.EndDate.Time = input.StartDate.AddDate(0, 0, 1)
	})

	matches := organizer.GenerateSchedule(tournament, func(settings *api.ScheduleSettings) { settings.DayEndTime = "15:00" }).Matches

	require.Len(t, matches, 7)
	require.Equal(t, "12 Jun 14:00", formatVenueTime(matches[5]))
	require.Equal(t, "13 Jun 09:00", formatVenueTime(matches[6]))
}

func TestMatchAwayFromTheMainVenueNamesItsFacility(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	annex := apptest.BuildFacilityInput(1)
	annex.Name = "Bagno 40"
	tournament := organizer.CreateFullTournament(func(input *api.TournamentInput) {
		input.CourtIds = append(organizer.CreateCourts(apptest.BuildFacilityInput(1)), organizer.CreateCourts(annex)...)
	})

	matches := organizer.GenerateSchedule(tournament).Matches

	require.Equal(t, []string{"Court 1", "Court 1 · Bagno 40"}, []string{matches[0].Court.Label, matches[1].Court.Label})
}
