package geo_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/geo"
)

func TestSearchCitiesRanksTheIntendedCityFirst(t *testing.T) {
	for query, expected := range map[string]string{
		"Milano":                        "Milan IT",
		"münchen":                       "Munich DE",
		"Muenchen":                      "Munich DE",
		"Sao Paulo":                     "São Paulo BR",
		"Bibione":                       "Bibione IT",
		"Hermosa Beach":                 "Hermosa Beach California US",
		"  RIMINI  ":                    "Rimini IT",
		"rimi":                          "Rimini IT",
		"par":                           "Paris FR",
		"Roma":                          "Rome IT",
		"Monaco":                        "Monaco MC",
		"new york":                      "New York City New York US",
		"rimini, italy":                 "Rimini IT",
		"rimini italia":                 "Rimini IT",
		"rimini,":                       "Rimini IT",
		"47921 Rimini":                  "Rimini IT",
		"Rimini, Emilia-Romagna, Italy": "Rimini IT",
		"Valencia, Spain":               "Valencia ES",
		"london uk":                     "London GB",
		"London, Canada":                "London CA",
		"Portland, Maine":               "Portland Maine US",
		"Paris, TX, USA":                "Paris Texas US",
	} {
		t.Run(query, func(t *testing.T) {
			cities := geo.SearchCities(query, 5)

			require.NotEmpty(t, cities)
			label := cities[0].Name + " " + cities[0].Region + " " + cities[0].CountryCode
			assert.Equal(t, expected, strings.Join(strings.Fields(label), " "))
		})
	}
}

func TestSearchCitiesReturnsTheCountryAndPosition(t *testing.T) {
	expected := geo.City{Name: "Bibione", Country: "Italy", CountryCode: "IT", Position: geo.Position{Lat: 45.6356, Lng: 13.0362}}

	assert.Equal(t, []geo.City{expected}, geo.SearchCities("Bibione", 1))
}

func TestSearchCitiesReturnsAtMostLimit(t *testing.T) {
	assert.Len(t, geo.SearchCities("san", 7), 7)
}

func TestSearchCitiesReturnsNothingForUnknownText(t *testing.T) {
	for _, query := range []string{"", " , ", "|", "%", "qqqqqq", strings.Repeat("zq ", 60)} {
		assert.Empty(t, geo.SearchCities(query, 5), "query %q", query)
	}
}
