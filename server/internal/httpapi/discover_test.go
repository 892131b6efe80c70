package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

const nearRimini = "lat=44.06&lng=12.57"

func createTournamentAt(organizer *apptest.User, name string, lat, lng float64, overrides ...func(*api.TournamentInput)) api.Tournament {
	facility := apptest.BuildFacilityInput(1)
	facility.Lat, facility.Lng = lat, lng
	return organizer.CreateOpenTournament(append(overrides, func(input *api.TournamentInput) {
		input.Name, input.CourtIds = name, organizer.CreateCourts(facility)
	})...)
}

func createRiminiTournament(organizer *apptest.User, name string, overrides ...func(*api.TournamentInput)) api.Tournament {
	return createTournamentAt(organizer, name, 44.07, 12.58, overrides...)
}

func postponeByDays(dayCount int) func(*api.TournamentInput) {
	return func(input *api.TournamentInput) {
		input.StartDate, input.EndDate = addDays(input.StartDate, dayCount), addDays(input.EndDate, dayCount)
	}
}

func discoverPage(user *apptest.User, query string) api.TournamentPage {
	return apptest.Decode[api.TournamentPage](user.Get("/tournaments?" + query))
}

func listPageNames(page api.TournamentPage) []string {
	var names []string
	for _, tournament := range page.Tournaments {
		names = append(names, tournament.Name)
	}
	return names
}

func discoverNames(user *apptest.User, query string) []string {
	return listPageNames(discoverPage(user, query))
}

func TestDiscoverListsOnlyPublicTournamentsThatAreOpen(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createRiminiTournament(organizer, "Public")
	createRiminiTournament(organizer, "Private", apptest.MakePrivate)
	organizer.CreateDraftTournament()
	organizer.Post(apptest.GetTournamentPath(createRiminiTournament(organizer, "Cancelled").ID)+"/cancel", nil).RequireSuccess()

	assert.Equal(t, []string{"Public"}, discoverNames(organizer, nearRimini))
}

func TestDiscoverListsATournamentUntilMidnightAtItsVenue(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	date := apptest.NewDate(server.Now().UTC().AddDate(0, 0, 2).Date())
	createRiminiTournament(organizer, "Evening", func(input *api.TournamentInput) {
		input.StartDate, input.EndDate, input.TimeZone = date, date, "Pacific/Honolulu"
	})
	venueMidnight := date.Add((24 + 10) * time.Hour)

	server.AdvanceClock(venueMidnight.Sub(server.Now()) - 10*time.Minute)
	assert.Len(t, discoverNames(organizer, nearRimini), 1)
	server.AdvanceClock(20 * time.Minute)
	assert.Empty(t, discoverNames(organizer, nearRimini))
}

func TestDiscoverSortsBySoonestThenNearest(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createTournamentAt(organizer, "Later", 44.06, 12.57, postponeByDays(1))
	createTournamentAt(organizer, "Far", 44.3, 12.57)
	createTournamentAt(organizer, "Near", 44.1, 12.57)

	assert.Equal(t, []string{"Near", "Far", "Later"}, discoverNames(organizer, nearRimini))
}

func TestDiscoverRadiusIsACircleOf50KmByDefault(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createTournamentAt(organizer, "49 km north", 44.50, 12.57)
	createTournamentAt(organizer, "In the bounding box's corner", 44.46, 13.12)

	assert.Equal(t, []string{"49 km north"}, discoverNames(organizer, nearRimini))
	assert.Len(t, discoverNames(organizer, nearRimini+"&radius=70"), 2)
}

func TestDiscoverMeasuresAcrossThe180thMeridian(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createTournamentAt(organizer, "East", -16.8, -179.9)
	createTournamentAt(organizer, "West", -16.8, 179.95)

	page := discoverPage(organizer, "lat=-16.8&lng=179.9")

	require.Equal(t, []string{"West", "East"}, listPageNames(page))
	assert.InDelta(t, 21.3, *page.Tournaments[1].DistanceKm, 0.1)
	assert.Equal(t, []string{"East", "West"}, discoverNames(organizer, "lat=-16.8&lng=-179.9"))
}

func TestDiscoverMeasuresAcrossAPole(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createTournamentAt(organizer, "Opposite side", 89.9, -170)

	assert.Len(t, discoverNames(organizer, "lat=89.9&lng=10"), 1)
}

func TestDiscoverFilters(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createRiminiTournament(organizer, "Beach")
	createRiminiTournament(organizer, "Indoor U18", func(input *api.TournamentInput) {
		input.Discipline, input.AgeCategory = api.DisciplineIndoor6, api.AgeCategoryU18
	})
	createRiminiTournament(organizer, "Green mixed", func(input *api.TournamentInput) {
		input.Discipline, input.MinWomenOnCourt = api.DisciplineGreen, 2
	})

	for filters, expected := range map[string][]string{
		"discipline=indoor6":                   {"Indoor U18"},
		"discipline=beach2&discipline=green":   {"Beach", "Green mixed"},
		"ageCategory=u18":                      {"Indoor U18"},
		"hasWomenQuota=true":                   {"Green mixed"},
		"hasWomenQuota=false":                  {"Beach", "Indoor U18"},
		"hasWomenQuota=true&discipline=beach2": {},
	} {
		assert.ElementsMatch(t, expected, discoverNames(organizer, nearRimini+"&"+filters), filters)
	}
}

func TestDiscoverPagesHoldEveryTournamentOnce(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	var expected []string
	for index := range 25 {
		expected = append(expected, createRiminiTournament(organizer, fmt.Sprint("Cup ", index), postponeByDays(index%2)).Settings.Name)
	}

	firstPage := discoverPage(organizer, nearRimini)
	require.NotNil(t, firstPage.NextCursor)
	createRiminiTournament(organizer, "Added between the pages", postponeByDays(-1))
	secondPage := discoverPage(organizer, nearRimini+"&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expected, append(listPageNames(firstPage), listPageNames(secondPage)...))
	assert.Nil(t, secondPage.NextCursor)
}

func TestDiscoverNamesAnInvalidParameter(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Sam")

	user.Get("/tournaments?"+nearRimini+"&cursor=nonsense").RequireFieldError("cursor", api.FieldErrorCodeInvalid)
	user.Get("/tournaments?"+nearRimini+"&radius=201").RequireFieldError("radius", api.FieldErrorCodeTooLarge)
	user.Get("/tournaments?lat=NaN&lng=12").RequireFieldError("lat", api.FieldErrorCodeInvalid)
}

func TestDiscoverOpenSpotsFilterHidesAFullTournament(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	createRiminiTournament(organizer, "Empty")
	full := createRiminiTournament(organizer, "Full", func(input *api.TournamentInput) { input.Capacity = 4 })
	organizer.AddOrganizerTeams(full.ID, "A", "B", "C", "D")

	assert.Equal(t, []string{"Empty"}, discoverNames(organizer, nearRimini+"&hasOpenSpots=true"))
}
