package service

import (
	"sideout/api"
	"sideout/internal/geo"
)

const citySearchLimit = 8

// SearchCities returns the cities that best match query.
func (s *Service) SearchCities(query string) []api.City {
	cities := []api.City{}
	for _, city := range geo.SearchCities(query, citySearchLimit) {
		cities = append(cities, buildCity(city))
	}
	return cities
}

// GetNearestCity returns the city that names position.
func (s *Service) GetNearestCity(position geo.Position) (api.City, error) {
	city, isFound := geo.FindNearestCity(position)
	if !isFound {
		return api.City{}, NewError(api.ErrorCodeNotFound, "no city is near lat and lng")
	}
	return buildCity(city), nil
}

func buildCity(city geo.City) api.City {
	response := api.City{
		Name: city.Name, Country: city.Country, CountryCode: city.CountryCode, Lat: city.Position.Lat, Lng: city.Position.Lng,
	}
	if city.Region != "" {
		response.Region = &city.Region
	}
	return response
}
