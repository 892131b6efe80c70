package service

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/geo"
)

const (
	maxAddressLength    = 200
	facilitySearchLimit = 20
)

// CreateFacility adds a facility and its courts, listed only for userID until a public tournament uses it.
// If userID has added an identical one, as after a lost response, it returns that facility.
func (s *Service) CreateFacility(ctx context.Context, userID uuid.UUID, input api.FacilityInput) (api.Facility, error) {
	var v validator
	input.Name = v.cleanName("name", input.Name)
	input.Address = v.cleanLine("address", input.Address, maxAddressLength)
	if err := v.getError(); err != nil {
		return api.Facility{}, err
	}
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Facility, error) {
		// The lock makes a retry wait for the request that it repeats.
		if _, err := lockUser(ctx, tx, userID); err != nil {
			return api.Facility{}, err
		}
		facility, err := tx.GetIdenticalFacility(ctx, database.GetIdenticalFacilityParams{
			CreatedBy: userID, Name: input.Name, Address: input.Address,
			Lat: input.Lat, Lng: input.Lng, Surface: input.Surface, CourtCount: input.CourtCount,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			facility, err = insertFacility(ctx, tx, userID, input)
		}
		if err != nil {
			return api.Facility{}, err
		}
		courts, err := tx.ListFacilityCourts(ctx, []uuid.UUID{facility.ID})
		return buildFacility(facility, courts), err
	})
}

func insertFacility(ctx context.Context, tx *transaction, userID uuid.UUID, input api.FacilityInput) (database.Facility, error) {
	facility, err := tx.InsertFacility(ctx, database.InsertFacilityParams{
		Name: input.Name, Address: input.Address, SearchText: geo.FoldText(input.Name + " " + input.Address),
		Lat: input.Lat, Lng: input.Lng, Surface: input.Surface, CreatedBy: userID,
	})
	if err != nil {
		return facility, err
	}
	return facility, tx.InsertCourts(ctx, database.InsertCourtsParams{FacilityID: facility.ID, CourtCount: input.CourtCount})
}

// SearchFacilities returns the facilities listed for userID that contain every word of query, nearest to origin
// first. Without an origin, the user's own come first, and a blank query returns only those.
func (s *Service) SearchFacilities(ctx context.Context, userID uuid.UUID, query string, origin *geo.Position) ([]api.Facility, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) ([]api.Facility, error) {
		rows, err := findFacilities(ctx, queries, userID, query, origin)
		if err != nil {
			return nil, err
		}
		facilityIDs := make([]uuid.UUID, len(rows))
		for index, row := range rows {
			facilityIDs[index] = row.ID
		}
		courts, err := queries.ListFacilityCourts(ctx, facilityIDs)
		if err != nil {
			return nil, err
		}
		facilities := make([]api.Facility, len(rows))
		for index, row := range rows {
			facilities[index] = buildFacility(row, courts)
			if origin != nil {
				facilities[index].DistanceKm = new(geo.ComputeDistanceKm(*origin, geo.Position{Lat: row.Lat, Lng: row.Lng}))
			}
		}
		return facilities, nil
	})
}

func findFacilities(ctx context.Context, queries *database.Queries, userID uuid.UUID, query string, origin *geo.Position) ([]database.Facility, error) {
	if err := queries.ForceCustomPlans(ctx); err != nil {
		return nil, err
	}
	foldedQuery := geo.FoldText(query)
	patterns := buildLikePatterns(foldedQuery)
	if origin == nil {
		return queries.SearchFacilitiesByName(ctx, database.SearchFacilitiesByNameParams{
			UserID: userID, IncludesPublic: foldedQuery != "",
			IndexedPattern: patterns[0], OtherPatterns: patterns[1:], RowLimit: facilitySearchLimit,
		})
	}
	return queries.SearchFacilitiesByDistance(ctx, database.SearchFacilitiesByDistanceParams{
		UserID: userID, Lat: origin.Lat, Lng: origin.Lng,
		IndexedPattern: patterns[0], OtherPatterns: patterns[1:], RowLimit: facilitySearchLimit,
	})
}

// buildLikePatterns returns one pattern per word, and at least one. The longest, likely the most selective, is first.
func buildLikePatterns(foldedQuery string) []string {
	var patterns []string
	for word := range strings.SplitSeq(foldedQuery, " ") {
		patterns = append(patterns, "%"+word+"%")
	}
	slices.SortStableFunc(patterns, func(first, second string) int { return cmp.Compare(len(second), len(first)) })
	return patterns
}

// buildFacility includes those of courts that belong to facility.
func buildFacility(facility database.Facility, courts []database.Court) api.Facility {
	response := api.Facility{
		ID: facility.ID, Name: facility.Name, Address: facility.Address,
		Lat: facility.Lat, Lng: facility.Lng, Surface: facility.Surface, Courts: []api.Court{},
	}
	for _, court := range courts {
		if court.FacilityID == facility.ID {
			response.Courts = append(response.Courts, api.Court{ID: court.ID, Label: court.Label})
		}
	}
	return response
}
