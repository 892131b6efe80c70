package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

// editTournament sends the tournament's current settings with change applied.
func editTournament(organizer *apptest.User, tournament api.Tournament, change func(*api.TournamentInput)) *apptest.Response {
	settings := organizer.GetTournament(tournament.ID).Settings
	change(&settings)
	return organizer.Put(apptest.GetTournamentPath(tournament.ID), settings)
}

func TestEditKeepsTheStatusAndTheInvite(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	editTournament(invite.organizer, invite.tournament, func(input *api.TournamentInput) { input.Name = " Autumn  Cup " }).RequireSuccess()

	tournament := invite.stranger.OpenTournamentInvite(invite.code)
	assert.Equal(t, "Autumn Cup", tournament.Settings.Name)
	assert.Equal(t, api.TournamentStatusOpen, tournament.Status)
}

func TestChangingTheVenueMovesTheTournamentInDiscover(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	facility := apptest.BuildFacilityInput(1)
	facility.Lat, facility.Lng = 45.46, 9.19

	editTournament(organizer, organizer.CreateOpenTournament(), func(input *api.TournamentInput) {
		input.CourtIds = organizer.CreateCourts(facility)
	}).RequireSuccess()

	assert.Empty(t, discoverNames(organizer, nearRimini))
	assert.Len(t, discoverNames(organizer, "lat=45.46&lng=9.19"), 1)
}

func TestMakingATournamentPrivateEndsAStrangersAccessAndSubscription(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer, stranger := server.CreateUser("Olivia"), server.CreateUser("Sam")
	tournament := organizer.CreateOpenTournament()
	socket := stranger.WatchTournament(tournament.ID)

	editTournament(organizer, tournament, apptest.MakePrivate).RequireSuccess()

	stranger.Get(apptest.GetTournamentPath(tournament.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	socket.ReadUntil("refused")
}

func TestEligibilityRulesLockAtTheFirstEnrolment(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament()
	organizer.AddOrganizerTeams(tournament.ID, "Reef Sharks")

	for field, change := range map[string]func(*api.TournamentInput){
		"discipline":      func(input *api.TournamentInput) { input.Discipline = api.DisciplineGreen },
		"ageCategory":     func(input *api.TournamentInput) { input.AgeCategory = api.AgeCategoryU18 },
		"rosterMin":       func(input *api.TournamentInput) { input.RosterMin++ },
		"rosterMax":       func(input *api.TournamentInput) { input.RosterMax++ },
		"minWomenOnCourt": func(input *api.TournamentInput) { input.MinWomenOnCourt++ },
	} {
		editTournament(organizer, tournament, change).RequireFieldError(field, api.FieldErrorCodeLocked)
	}
}

func TestMatchRulesStayEditableUntilTheScheduleExists(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament()
	organizer.AddOrganizerTeams(tournament.ID, "Reef Sharks")

	editTournament(organizer, tournament, func(input *api.TournamentInput) { input.Rules.SetPoints = 15 }).RequireSuccess()

	assert.Equal(t, 15, organizer.GetTournament(tournament.ID).Settings.Rules.SetPoints)
}

func TestCapacityCannotDropBelowTheConfirmedCount(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament()
	organizer.AddOrganizerTeams(tournament.ID, "A", "B", "C", "D", "E")

	response := editTournament(organizer, tournament, func(input *api.TournamentInput) { input.Capacity = 4 })

	assert.Equal(t, 5, *response.RequireFieldError("capacity", api.FieldErrorCodeTooSmall).Limit)
}

func TestMatchRulesAndFormatLockWithTheSchedule(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament()
	organizer.GenerateSchedule(tournament)

	for field, change := range map[string]func(*api.TournamentInput){
		"rules":          func(input *api.TournamentInput) { input.Rules.SetPoints = 15 },
		"bracketRules":   func(input *api.TournamentInput) { input.BracketRules = new(input.Rules); input.BracketRules.BestOf = 5 },
		"rankingRule":    func(input *api.TournamentInput) { input.RankingRule = api.RankingRuleWinsFirst },
		"startDate":      postponeByDays(1),
		"timeZone":       func(input *api.TournamentInput) { input.TimeZone = "UTC" },
		"courtIds":       func(input *api.TournamentInput) { input.CourtIds = input.CourtIds[:1] },
		"poolCount":      func(input *api.TournamentInput) { input.PoolCount++ },
		"advancePerPool": func(input *api.TournamentInput) { input.AdvancePerPool++ },
	} {
		editTournament(organizer, tournament, change).RequireFieldError(field, api.FieldErrorCodeLocked)
	}
}

func TestRunningTournamentCanBeRenamedAndExtended(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	tournament := organizer.CreateFullTournament()
	organizer.GenerateSchedule(tournament)

	editTournament(organizer, tournament, func(input *api.TournamentInput) {
		input.Name, input.EndDate = "Two-day Open", addDays(input.EndDate, 1)
	}).RequireSuccess()

	assert.Equal(t, []string{"Two-day Open"}, discoverNames(organizer, nearRimini))
}
