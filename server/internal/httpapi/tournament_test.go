package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func addDays(date types.Date, dayCount int) types.Date {
	return types.Date{Time: date.AddDate(0, 0, dayCount)}
}

func TestPublishCreatesADraftWithTheGivenSettings(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	input := organizer.BuildTournamentInput(func(input *api.TournamentInput) {
		input.Name, input.BracketRules = `<script>alert(1)</script> "Été" 🏐`, new(input.Rules)
		input.Rules.BestOf = 1
	})

	tournament := organizer.GetTournament(apptest.Decode[api.Tournament](organizer.PublishTournament(input)).ID)

	assert.Equal(t, api.TournamentStatusDraft, tournament.Status)
	assert.Equal(t, input, tournament.Settings)
}

func TestTournamentDatesDoNotShiftWithItsTimeZone(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")

	for _, timeZone := range []string{"Pacific/Kiritimati", "Pacific/Pago_Pago", "UTC", "Etc/GMT+5"} {
		input := organizer.BuildTournamentInput(func(input *api.TournamentInput) { input.TimeZone = timeZone })

		assert.Equal(t, input.StartDate, apptest.Decode[api.Tournament](organizer.PublishTournament(input)).Settings.StartDate)
	}
}

func TestTournamentListsOnlyItsCourtsWithTheVenueFirst(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	annex, venue := organizer.CreateFacility(apptest.BuildFacilityInput(2)), organizer.CreateFacility(apptest.BuildFacilityInput(3))

	tournament := organizer.CreateDraftTournament(func(input *api.TournamentInput) {
		input.CourtIds = []uuid.UUID{venue.Courts[1].ID, annex.Courts[0].ID, venue.Courts[2].ID}
	})

	require.Len(t, tournament.Facilities, 2)
	assert.Equal(t, venue.Courts[1:], tournament.Facilities[0].Courts)
	assert.Equal(t, annex.Courts[:1], tournament.Facilities[1].Courts)
}

func TestConcurrentRetriesOfPublishCreateOneTournament(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	path, input := "/tournaments?requestId="+uuid.NewString(), organizer.BuildTournamentInput()

	responses := apptest.SendConcurrently(6, func(int) *apptest.Response { return organizer.Post(path, input) })

	for _, response := range responses {
		assert.Equal(t, apptest.Decode[api.Tournament](responses[0]), apptest.Decode[api.Tournament](response))
	}
}

func TestRetriedPublishAppliesLaterChanges(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	path, input := "/tournaments?requestId="+uuid.NewString(), organizer.BuildTournamentInput()
	first := apptest.Decode[api.Tournament](organizer.Post(path, input))
	input.Name = "Renamed before the retry"

	organizer.Post(path, input).RequireSuccess()

	assert.Equal(t, input.Name, organizer.GetTournament(first.ID).Settings.Name)
}

func TestPublishNamesTheFieldAtFault(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	unlistedCourtIDs := server.CreateUser("Sam").CreateCourts(apptest.BuildFacilityInput(1))
	pastDate, lastDate := apptest.NewDate(2020, time.June, 12), apptest.NewDate(9999, time.December, 31)
	type input = api.TournamentInput

	for _, testCase := range []struct {
		field    string
		expected api.FieldErrorCode
		override func(*input)
	}{
		{"name", api.FieldErrorCodeRequired, func(i *input) { i.Name = "  " }},
		{"name", api.FieldErrorCodeTooLong, func(i *input) { i.Name = strings.Repeat("🏐", 61) }},
		{"rules.setPoints", api.FieldErrorCodeTooSmall, func(i *input) { i.Rules.SetPoints = 0 }},
		{"endDate", api.FieldErrorCodeBeforeStart, func(i *input) { i.EndDate = addDays(i.StartDate, -1) }},
		{"endDate", api.FieldErrorCodeTooLarge, func(i *input) { i.EndDate = addDays(i.StartDate, 31) }},
		{"endDate", api.FieldErrorCodeInPast, func(i *input) { i.StartDate, i.EndDate = pastDate, pastDate }},
		{"endDate", api.FieldErrorCodeInvalid, func(i *input) { i.StartDate, i.EndDate = lastDate, lastDate }},
		{"timeZone", api.FieldErrorCodeInvalid, func(i *input) { i.TimeZone = "Europe/Atlantis" }},
		{"timeZone", api.FieldErrorCodeInvalid, func(i *input) { i.TimeZone = "Local" }},
		{"timeZone", api.FieldErrorCodeInvalid, func(i *input) { i.TimeZone = "" }},
		{"rosterMax", api.FieldErrorCodeTooSmall, func(i *input) { i.RosterMin, i.RosterMax = 3, 2 }},
		{"minWomenOnCourt", api.FieldErrorCodeTooLarge, func(i *input) { i.MinWomenOnCourt = 3 }},
		{"minWomenOnCourt", api.FieldErrorCodeTooLarge, func(i *input) { i.MinWomenOnCourt, i.RosterMax = 2, 1 }},
		{"poolCount", api.FieldErrorCodeTooLarge, func(i *input) { i.Capacity, i.PoolCount = 7, 4 }},
		{"poolCount", api.FieldErrorCodeTooSmall, func(i *input) { i.Capacity, i.PoolCount = 33, 2 }},
		{"advancePerPool", api.FieldErrorCodeTooLarge, func(i *input) { i.Capacity, i.AdvancePerPool = 7, 4 }},
		{"advancePerPool", api.FieldErrorCodeTooLarge, func(i *input) { i.Capacity, i.PoolCount, i.AdvancePerPool = 128, 8, 9 }},
		{"courtIds", api.FieldErrorCodeInvalid, func(i *input) { i.CourtIds = unlistedCourtIDs }},
		{"courtIds", api.FieldErrorCodeDuplicate, func(i *input) { i.CourtIds = append(unlistedCourtIDs, unlistedCourtIDs...) }},
	} {
		organizer.PublishTournament(organizer.BuildTournamentInput(testCase.override)).RequireFieldError(testCase.field, testCase.expected)
	}
}

func TestPublishAcceptsTheLargestTournament(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")

	tournament := organizer.CreateDraftTournament(func(input *api.TournamentInput) {
		input.Name, input.EndDate = strings.Repeat("🏐", 60), addDays(input.StartDate, 30)
		input.Capacity, input.PoolCount, input.AdvancePerPool = 128, 8, 8
		input.CourtIds = organizer.CreateCourts(apptest.BuildFacilityInput(32))
	})

	assert.Equal(t, 128, tournament.OpenSpots)
}

func TestPublicDraftIsHiddenUntilEnrolmentOpens(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer, stranger := server.CreateUser("Olivia"), server.CreateUser("Sam")
	draft := organizer.CreateDraftTournament()
	stranger.Get(apptest.GetTournamentPath(draft.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	organizer.Post(apptest.GetTournamentPath(draft.ID)+"/open-enrolment", nil).RequireSuccess()

	assert.Equal(t, api.TournamentStatusOpen, stranger.GetTournament(draft.ID).Status)
}
