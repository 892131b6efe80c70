// Package geo provides spherical geometry, text folding for search, and the bundled city table.
package geo

import "math"

// EarthRadiusKm is the mean radius of the Earth. SQL queries that compute distances use the same value.
const EarthRadiusKm = 6371.0

// Position is a latitude and a longitude in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// BoundingBox is a range of latitudes and longitudes, inclusive.
// West is greater than East when the box crosses the 180th meridian.
type BoundingBox struct {
	South float64
	North float64
	West  float64
	East  float64
}

// ComputeDistanceKm returns the great-circle distance between from and to, by the haversine formula.
func ComputeDistanceKm(from, to Position) float64 {
	latSine := math.Sin(toRadians(to.Lat-from.Lat) / 2)
	lngSine := math.Sin(toRadians(to.Lng-from.Lng) / 2)
	haversine := latSine*latSine + math.Cos(toRadians(from.Lat))*math.Cos(toRadians(to.Lat))*lngSine*lngSine
	return 2 * EarthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// ComputeBoundingBox returns the smallest box that contains every position within radiusKm of centre.
func ComputeBoundingBox(centre Position, radiusKm float64) BoundingBox {
	angularRadius := radiusKm / EarthRadiusKm
	south := centre.Lat - toDegrees(angularRadius)
	north := centre.Lat + toDegrees(angularRadius)
	if south <= -90 || north >= 90 {
		// A circle that contains a pole spans every longitude.
		return BoundingBox{South: max(south, -90), North: min(north, 90), West: -180, East: 180}
	}
	lngOffset := toDegrees(math.Asin(math.Sin(angularRadius) / math.Cos(toRadians(centre.Lat))))
	return BoundingBox{
		South: south,
		North: north,
		West:  math.Remainder(centre.Lng-lngOffset, 360),
		East:  math.Remainder(centre.Lng+lngOffset, 360),
	}
}

// Contains reports whether position is inside the box.
func (box BoundingBox) Contains(position Position) bool {
	if position.Lat < box.South || position.Lat > box.North {
		return false
	}
	if box.West > box.East {
		return position.Lng >= box.West || position.Lng <= box.East
	}
	return position.Lng >= box.West && position.Lng <= box.East
}

func toRadians(degrees float64) float64 { return degrees * math.Pi / 180 }

func toDegrees(radians float64) float64 { return radians * 180 / math.Pi }
