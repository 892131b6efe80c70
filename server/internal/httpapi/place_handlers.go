package httpapi

import (
	"context"

	"sideout/api"
	"sideout/internal/geo"
)

func (h *handlers) SearchCities(_ context.Context, request api.SearchCitiesRequestObject) (api.SearchCitiesResponseObject, error) {
	return api.SearchCities200JSONResponse(h.service.SearchCities(request.Params.Q)), nil
}

func (h *handlers) GetNearestCity(_ context.Context, request api.GetNearestCityRequestObject) (api.GetNearestCityResponseObject, error) {
	city, err := h.service.GetNearestCity(geo.Position{Lat: request.Params.Lat, Lng: request.Params.Lng})
	return api.GetNearestCity200JSONResponse(city), err
}

func (h *handlers) SearchFacilities(ctx context.Context, request api.SearchFacilitiesRequestObject) (api.SearchFacilitiesResponseObject, error) {
	var query string
	if request.Params.Q != nil {
		query = *request.Params.Q
	}
	var origin *geo.Position
	if request.Params.Lat != nil && request.Params.Lng != nil {
		origin = &geo.Position{Lat: *request.Params.Lat, Lng: *request.Params.Lng}
	}
	facilities, err := h.service.SearchFacilities(ctx, getUserID(ctx), query, origin)
	return api.SearchFacilities200JSONResponse(facilities), err
}

func (h *handlers) CreateFacility(ctx context.Context, request api.CreateFacilityRequestObject) (api.CreateFacilityResponseObject, error) {
	facility, err := h.service.CreateFacility(ctx, getUserID(ctx), *request.Body)
	return api.CreateFacility201JSONResponse(facility), err
}
