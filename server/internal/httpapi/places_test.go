package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func addFacilityAt(user *apptest.User, name, address string, lat, lng float64) {
	user.CreateFacility(api.FacilityInput{Name: name, Address: address, Lat: lat, Lng: lng, Surface: api.SurfaceIndoor, CourtCount: 1})
}

func searchFacilityNames(user *apptest.User, query string) []string {
	var names []string
	for _, facility := range apptest.Decode[[]api.Facility](user.Get("/facilities?" + query)) {
		names = append(names, facility.Name)
	}
	return names
}

func TestCitySearchReturnsTheBestMatchFirst(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Sam")

	cities := apptest.Decode[[]api.City](user.Get("/geo/city?q=" + url.QueryEscape(" münchen ")))

	require.NotEmpty(t, cities)
	assert.Equal(t, "Munich, Germany", cities[0].Name+", "+cities[0].Country)
}

func TestNearestCityNamesAPosition(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Sam")

	assert.Equal(t, "Rimini", apptest.Decode[api.City](user.Get("/geo/nearest-city?"+nearRimini)).Name)
	user.Get("/geo/nearest-city?lat=-48.9&lng=-123.4").RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestNewFacilityHasNumberedCourts(t *testing.T) {
	t.Parallel()

	courts := apptest.Start(t).CreateUser("Olivia").CreateFacility(apptest.BuildFacilityInput(12)).Courts

	require.Len(t, courts, 12)
	assert.Equal(t, []string{"Court 1", "Court 12"}, []string{courts[0].Label, courts[11].Label})
}

func TestFacilityAddressHasAtMost200Characters(t *testing.T) {
	t.Parallel()
	input := apptest.BuildFacilityInput(1)
	input.Address = strings.Repeat("é", 201)

	apptest.Start(t).CreateUser("Olivia").Post("/facilities", input).RequireFieldError("address", api.FieldErrorCodeTooLong)
}

func TestFacilitySearchMatchesEveryWordOfNameOrAddress(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Olivia")
	addFacilityAt(user, "Palestra Sant’Andrea", "Via Roma 1, Forlì", 44.22, 12.04)
	addFacilityAt(user, "Palestra Comunale", "Via Roma 2, Cesena", 44.14, 12.24)

	for _, text := range []string{"FORLI", " forlì  palestra ", "sant'andr", "forl_%", "forli\x00"} {
		assert.Equal(t, []string{"Palestra Sant’Andrea"}, searchFacilityNames(user, "q="+url.QueryEscape(text)), text)
	}
}

func TestFacilitySearchListsTheNearestFirst(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Olivia")
	addFacilityAt(user, "Far", "Taveuni", -16.8, 179.0)
	addFacilityAt(user, "Across the 180th meridian", "Taveuni", -16.8, -179.9)

	assert.Equal(t, []string{"Across the 180th meridian", "Far"}, searchFacilityNames(user, "lat=-16.8&lng=179.9"))
}

func TestFacilityOfAPrivateOrDraftTournamentIsListedOnlyForItsCreator(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer, stranger := server.CreateUser("Olivia"), server.CreateUser("Sam")
	organizer.CreateOpenTournament(apptest.MakePrivate)
	organizer.CreateDraftTournament(setCourtCount(organizer, 3))

	assert.Len(t, searchFacilityNames(organizer, ""), 2)
	assert.Empty(t, searchFacilityNames(stranger, "q=bagno"))
	assert.Empty(t, searchFacilityNames(stranger, nearRimini))
}

func TestFacilityOfAPublicTournamentIsListedWithoutItsCreator(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	organizer.CreateOpenTournament()

	response := server.CreateUser("Sam").Get("/facilities?q=bagno")

	assert.Len(t, apptest.Decode[[]api.Facility](response), 1)
	assert.NotContains(t, string(response.Body), organizer.ID.String())
}
