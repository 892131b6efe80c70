package geo

import "math"

const nearestCityRadiusKm = 100

// FindNearestCity returns the city by which people would name position, or false if none is within 100 km.
// Districts are skipped, and distance is divided by the cube root of the population, because a large city's
// outskirts are often nearer to a village's centre than to its own.
func FindNearestCity(position Position) (City, bool) {
	box := ComputeBoundingBox(position, nearestCityRadiusKm)
	table := getCityTable()
	var nearest cityRecord
	lowestCost := math.Inf(1)
	for _, record := range table.records {
		if record.isDistrict || !box.Contains(record.getPosition()) {
			continue
		}
		distanceKm := ComputeDistanceKm(position, record.getPosition())
		cost := distanceKm / math.Cbrt(float64(record.population))
		if distanceKm <= nearestCityRadiusKm && cost < lowestCost {
			nearest, lowestCost = record, cost
		}
	}
	if math.IsInf(lowestCost, 1) {
		return City{}, false
	}
	return table.buildCity(nearest), true
}
