package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"sideout/internal/geo"
)

func TestComputeDistanceKmBetweenLondonAndParis(t *testing.T) {
	actual := geo.ComputeDistanceKm(geo.Position{Lat: 51.5074, Lng: -0.1278}, geo.Position{Lat: 48.8566, Lng: 2.3522})

	assert.InDelta(t, 343.6, actual, 0.5)
}

func TestBoundingBoxWrapsAroundThe180thMeridian(t *testing.T) {
	box := geo.ComputeBoundingBox(geo.Position{Lat: -16.8, Lng: 179.9}, 50)

	assert.True(t, box.Contains(geo.Position{Lat: -16.8, Lng: -179.9}))
	assert.False(t, box.Contains(geo.Position{Lat: -16.8, Lng: 0}))
}

func TestBoundingBoxAroundAPoleSpansEveryLongitude(t *testing.T) {
	box := geo.ComputeBoundingBox(geo.Position{Lat: 89.9, Lng: 10}, 50)

	assert.Equal(t, geo.BoundingBox{South: box.South, North: 90, West: -180, East: 180}, box)
}

func TestBoundingBoxContainsEveryPositionWithinTheRadius(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		centre, position := drawPosition(t), drawPosition(t)
		const roundingMarginKm = 0.001

		box := geo.ComputeBoundingBox(centre, geo.ComputeDistanceKm(centre, position)+roundingMarginKm)

		assert.True(t, box.Contains(position))
	})
}

func drawPosition(t *rapid.T) geo.Position {
	return geo.Position{Lat: rapid.Float64Range(-90, 90).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
}
