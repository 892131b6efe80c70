package httpapi_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

type dayFormat struct {
	teamCount, poolCount, advancePerPool, courtCount int
	hasThirdPlaceMatch                               bool
}

// fourTeamsToSemiFinals has the pools Team 1 and Team 4, and Team 2 and Team 3.
var fourTeamsToSemiFinals = dayFormat{teamCount: 4, poolCount: 2, advancePerPool: 2, courtCount: 2, hasThirdPlaceMatch: true}

// tournamentDay is a running best-of-3 beach tournament of teams that the organizer added.
type tournamentDay struct {
	t          *testing.T
	server     *apptest.Server
	organizer  *apptest.User
	tournament api.Tournament
}

func startTournamentDay(t *testing.T, format dayFormat, overrides ...func(*api.TournamentInput)) tournamentDay {
	t.Helper()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	overrides = append(overrides, apptest.SetFormat(format.teamCount, format.poolCount, format.advancePerPool), setCourtCount(organizer, format.courtCount))
	tournament := organizer.CreateFullTournament(overrides...)
	organizer.GenerateSchedule(tournament, func(settings *api.ScheduleSettings) { settings.HasThirdPlaceMatch = format.hasThirdPlaceMatch })
	return tournamentDay{t: t, server: server, organizer: organizer, tournament: tournament}
}

func setCourtCount(organizer *apptest.User, courtCount int) func(*api.TournamentInput) {
	return func(input *api.TournamentInput) {
		input.CourtIds = organizer.CreateCourts(apptest.BuildFacilityInput(courtCount))
	}
}

func (day tournamentDay) getSchedule() api.Schedule {
	return day.organizer.GetSchedule(day.tournament.ID)
}

func (day tournamentDay) getStatus() api.TournamentStatus {
	return day.organizer.GetTournament(day.tournament.ID).Status
}

func (day tournamentDay) reloadMatch(match api.Match) api.Match {
	return day.organizer.GetMatch(match.ID).Match
}

func (day tournamentDay) listPoolMatches() []api.Match {
	return slices.DeleteFunc(day.getSchedule().Matches, func(match api.Match) bool { return match.Bracket != nil })
}

// listBracketMatches is ordered by time and court, so a third-place match precedes the final.
func (day tournamentDay) listBracketMatches() []api.Match {
	return slices.DeleteFunc(day.getSchedule().Matches, func(match api.Match) bool { return match.Bracket == nil })
}

func (day tournamentDay) findBracketMatch(round, slot int) api.Match {
	matches := day.listBracketMatches()
	index := slices.IndexFunc(matches, func(match api.Match) bool { return match.Bracket.Round == round && match.Bracket.Slot == slot })
	require.NotEqual(day.t, -1, index, "no match has round %d and slot %d", round, slot)
	return matches[index]
}

func (day tournamentDay) startMatch(match api.Match) api.Match {
	return apptest.Decode[api.Match](day.organizer.Post(apptest.GetMatchPath(match.ID, "start"), nil))
}

// enterWinByLowerNumber types a 2-0 win for the team whose name sorts first.
func (day tournamentDay) enterWinByLowerNumber(matches ...api.Match) {
	for _, match := range matches {
		result := apptest.BuildTypedResult(15, 21, 15, 21)
		if match = day.reloadMatch(match); match.HomeTeam.Name < match.AwayTeam.Name {
			result = apptest.BuildTypedResult(21, 15, 21, 15)
		}
		day.organizer.Decide(match.ID, result)
	}
}

func (day tournamentDay) finishPools() {
	day.enterWinByLowerNumber(day.listPoolMatches()...)
}

func (day tournamentDay) withdrawTeam(name string) {
	for _, enrolment := range day.organizer.ListEnrolments(day.tournament.ID) {
		if enrolment.Team.Name == name {
			day.organizer.Post(fmt.Sprintf("%s/teams/%s/withdraw", apptest.GetTournamentPath(day.tournament.ID), enrolment.Team.ID), nil).RequireSuccess()
			return
		}
	}
	day.t.Fatalf("no enrolled team is named %s", name)
}

func buildForfeit(concedingSide api.ConcedingSide) api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionEnter, ResultType: new(api.ResultTypeForfeit), ConcedingSide: &concedingSide}
}

func buildCorrection(points ...int) api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionCorrect, SetScores: new(apptest.BuildSetScores(points...)), Reason: new("The sides were swapped.")}
}

func formatVenueTime(match api.Match) string {
	return match.ScheduledAt.Format("2 Jan 15:04")
}

func listRankedNames(pool api.Pool) []string {
	var names []string
	for _, standing := range pool.Standings {
		names = append(names, standing.Team.Name)
	}
	return names
}

// describeTeams returns "Team 1 v Team 2", with "?" for an empty slot.
func describeTeams(match api.Match) string {
	getName := func(team *api.TeamLabel) string {
		if team == nil {
			return "?"
		}
		return team.Name
	}
	return getName(match.HomeTeam) + " v " + getName(match.AwayTeam)
}

// describeSources writes a pool rank as "1A", and the winner of round 1, slot 2 as "winner 1.2".
func describeSources(matches []api.Match) []string {
	describeSource := func(source api.SlotSource) string {
		if source.Type == api.SlotSourceTypePoolRank {
			return fmt.Sprintf("%d%s", *source.Rank, *source.PoolName)
		}
		return fmt.Sprintf("%s %d.%d", source.Type, *source.Round, *source.Slot)
	}
	var descriptions []string
	for _, match := range matches {
		descriptions = append(descriptions, describeSource(match.Bracket.HomeSource)+" v "+describeSource(match.Bracket.AwaySource))
	}
	return descriptions
}
