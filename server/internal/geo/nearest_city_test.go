package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/internal/geo"
)

func TestFindNearestCity(t *testing.T) {
	for expected, position := range map[string]geo.Position{
		"Rimini":        {Lat: 44.0712, Lng: 12.5801},
		"Riccione":      {Lat: 44.0007, Lng: 12.6561},
		"Milan":         {Lat: 45.4781, Lng: 9.1240},
		"Hermosa Beach": {Lat: 33.8620, Lng: -118.4020},
	} {
		city, _ := geo.FindNearestCity(position)

		assert.Equal(t, expected, city.Name)
	}
}

func TestFindNearestCityFindsNoneInTheOpenOcean(t *testing.T) {
	_, isFound := geo.FindNearestCity(geo.Position{Lat: -48.9, Lng: -123.4})

	assert.False(t, isFound)
}
