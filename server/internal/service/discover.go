package service

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/geo"
)

const (
	defaultDiscoverRadiusKm = 50
	discoverPageSize        = 20
)

// discoverCursor is the sort key of a page's last tournament. The zero value precedes every tournament.
type discoverCursor struct {
	StartDate  time.Time
	DistanceKm float64
	ID         uuid.UUID
}

// DiscoverTournaments returns one page of the public tournaments near a position, soonest and then nearest first.
func (s *Service) DiscoverTournaments(ctx context.Context, search api.DiscoverTournamentsParams) (api.TournamentPage, error) {
	cursor, err := decodeDiscoverCursor(search.Cursor)
	if err != nil {
		return api.TournamentPage{}, NewFieldError("cursor", api.FieldErrorCodeInvalid)
	}
	rows, err := s.queries.DiscoverTournaments(ctx, buildDiscoverQuery(search, cursor, s.now()))
	if err != nil {
		return api.TournamentPage{}, err
	}
	page := api.TournamentPage{Tournaments: make([]api.TournamentSummary, min(len(rows), discoverPageSize))}
	for index, row := range rows[:len(page.Tournaments)] {
		page.Tournaments[index] = buildTournamentSummary(row.Tournament, row.Facility)
		page.Tournaments[index].DistanceKm = &row.DistanceKm
	}
	if len(rows) > discoverPageSize {
		lastRow := rows[discoverPageSize-1]
		page.NextCursor, err = encodeDiscoverCursor(discoverCursor{
			StartDate: lastRow.Tournament.StartDate, DistanceKm: lastRow.DistanceKm, ID: lastRow.Tournament.ID,
		})
	}
	return page, err
}

func buildDiscoverQuery(search api.DiscoverTournamentsParams, cursor discoverCursor, now time.Time) database.DiscoverTournamentsParams {
	radiusKm := float64(defaultDiscoverRadiusKm)
	if search.Radius != nil {
		radiusKm = float64(*search.Radius)
	}
	box := geo.ComputeBoundingBox(geo.Position{Lat: search.Lat, Lng: search.Lng}, radiusKm)
	query := database.DiscoverTournamentsParams{
		Lat: search.Lat, Lng: search.Lng, RadiusKm: radiusKm, Now: now,
		South: box.South, North: box.North, West: box.West, East: box.East,
		AgeCategory:    (*string)(search.AgeCategory),
		HasWomenQuota:  search.HasWomenQuota,
		HasOpenSpots:   search.HasOpenSpots != nil && *search.HasOpenSpots,
		AfterStartDate: cursor.StartDate, AfterDistanceKm: cursor.DistanceKm, AfterID: cursor.ID,
		// The extra row shows whether there is a next page.
		RowLimit: discoverPageSize + 1,
	}
	if search.Discipline != nil {
		for _, discipline := range *search.Discipline {
			query.Disciplines = append(query.Disciplines, string(discipline))
		}
	}
	return query
}

func encodeDiscoverCursor(cursor discoverCursor) (*string, error) {
	content, err := json.Marshal(cursor)
	return new(base64.RawURLEncoding.EncodeToString(content)), err
}

func decodeDiscoverCursor(text *string) (discoverCursor, error) {
	var cursor discoverCursor
	if text == nil {
		return cursor, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*text)
	if err != nil {
		return cursor, err
	}
	err = json.Unmarshal(content, &cursor)
	return cursor, err
}
