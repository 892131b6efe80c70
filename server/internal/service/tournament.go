package service

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sideout/api"
	"sideout/internal/database"
)

// GetTournament returns a tournament that userID has access to.
func (s *Service) GetTournament(ctx context.Context, userID, tournamentID uuid.UUID) (api.Tournament, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) (api.Tournament, error) {
		tournament, err := getAccessibleTournament(ctx, queries, userID, tournamentID)
		if err != nil {
			return api.Tournament{}, err
		}
		return loadTournamentDetail(ctx, queries, userID, tournament)
	})
}

// loadTournamentDetail returns tournament as userID sees it. The caller has checked access.
func loadTournamentDetail(ctx context.Context, queries *database.Queries, userID uuid.UUID, tournament database.Tournament) (api.Tournament, error) {
	details, err := queries.GetTournamentContext(ctx, tournament.ID)
	if err != nil {
		return api.Tournament{}, err
	}
	rows, err := queries.ListTournamentCourtsWithFacilities(ctx, tournament.ID)
	if err != nil {
		return api.Tournament{}, err
	}
	courts := make([]database.Court, len(rows))
	courtIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		courts[index], courtIDs[index] = row.Court, row.Court.ID
	}
	var facilities []api.Facility
	for _, row := range rows {
		if !slices.ContainsFunc(facilities, func(facility api.Facility) bool { return facility.ID == row.Facility.ID }) {
			facilities = append(facilities, buildFacility(row.Facility, courts))
		}
	}
	return api.Tournament{
		ID:             tournament.ID,
		Status:         tournament.Status,
		Settings:       buildTournamentSettings(tournament, courtIDs),
		Facilities:     facilities,
		ConfirmedCount: tournament.ConfirmedCount,
		OpenSpots:      countOpenSpots(tournament),
		OrganizerName:  details.OrganizerName,
		IsOrganizer:    isSameID(tournament.OrganizerID, userID),
		LockedFields:   listLockedFields(tournament.Status, details.HasEnrolments),
	}, nil
}

func buildTournamentSettings(tournament database.Tournament, courtIDs []uuid.UUID) api.TournamentInput {
	return api.TournamentInput{
		Name:             tournament.Name,
		Discipline:       tournament.Discipline,
		Visibility:       tournament.Visibility,
		StartDate:        types.Date{Time: tournament.StartDate},
		EndDate:          types.Date{Time: tournament.EndDate},
		TimeZone:         tournament.TimeZone,
		Rules:            tournament.Rules,
		BracketRules:     tournament.BracketRules,
		RankingRule:      tournament.RankingRule,
		AgeCategory:      tournament.AgeCategory,
		RosterMin:        tournament.RosterMin,
		RosterMax:        tournament.RosterMax,
		MinWomenOnCourt:  tournament.MinWomenOnCourt,
		RequiresApproval: tournament.RequiresApproval,
		CourtIds:         courtIDs,
		Capacity:         tournament.Capacity,
		PoolCount:        tournament.PoolCount,
		AdvancePerPool:   tournament.AdvancePerPool,
	}
}

func buildTournamentSummary(tournament database.Tournament, venue database.Facility) api.TournamentSummary {
	return api.TournamentSummary{
		ID:              tournament.ID,
		Name:            tournament.Name,
		Discipline:      tournament.Discipline,
		Visibility:      tournament.Visibility,
		Status:          tournament.Status,
		StartDate:       types.Date{Time: tournament.StartDate},
		EndDate:         types.Date{Time: tournament.EndDate},
		AgeCategory:     tournament.AgeCategory,
		MinWomenOnCourt: tournament.MinWomenOnCourt,
		Capacity:        tournament.Capacity,
		OpenSpots:       countOpenSpots(tournament),
		VenueName:       venue.Name,
		Surface:         venue.Surface,
		Lat:             tournament.Lat,
		Lng:             tournament.Lng,
	}
}

func countOpenSpots(tournament database.Tournament) int {
	return tournament.Capacity - tournament.ConfirmedCount
}
