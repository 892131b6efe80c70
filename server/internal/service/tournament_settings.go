package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// CreateTournament creates a draft. If userID has sent requestID before, it updates that tournament instead.
func (s *Service) CreateTournament(ctx context.Context, userID, requestID uuid.UUID, input api.TournamentInput) (api.Tournament, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Tournament, error) {
		existing, err := tx.LockTournamentByRequestID(ctx, database.LockTournamentByRequestIDParams{OrganizerID: userID, RequestID: requestID})
		if err == nil {
			return editTournament(ctx, tx, userID, existing, input)
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return api.Tournament{}, err
		}
		if err := validateNewTournament(&input, tx.now); err != nil {
			return api.Tournament{}, err
		}
		return saveTournament(ctx, tx, userID, requestID, input)
	})
}

// UpdateTournament replaces the settings of a tournament that userID organizes.
func (s *Service) UpdateTournament(ctx context.Context, userID, tournamentID uuid.UUID, input api.TournamentInput) (api.Tournament, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Tournament, error) {
		tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return api.Tournament{}, err
		}
		return editTournament(ctx, tx, userID, tournament, input)
	})
}

func editTournament(ctx context.Context, tx *transaction, userID uuid.UUID, tournament database.Tournament, input api.TournamentInput) (api.Tournament, error) {
	if err := requireTournamentStatus(tournament, api.TournamentStatusDraft, api.TournamentStatusOpen, api.TournamentStatusRunning); err != nil {
		return api.Tournament{}, err
	}
	current, err := loadTournamentDetail(ctx, tx.Queries, userID, tournament)
	if err != nil {
		return api.Tournament{}, err
	}
	if err := validateTournamentEdit(&input, current, tx.now); err != nil {
		return api.Tournament{}, err
	}
	if input.Visibility != tournament.Visibility {
		tx.revalidateTournamentAccess(tournament.ID)
	}
	tx.publishTournamentChange(tournament.ID)
	return saveTournament(ctx, tx, userID, tournament.RequestID, input)
}

// saveTournament inserts or updates the tournament that userID and requestID identify, from validated input.
func saveTournament(ctx context.Context, tx *transaction, userID, requestID uuid.UUID, input api.TournamentInput) (api.Tournament, error) {
	venue, err := findVenue(ctx, tx, userID, input.CourtIds)
	if err != nil {
		return api.Tournament{}, err
	}
	location, err := loadVenueLocation(input.TimeZone)
	if err != nil {
		return api.Tournament{}, err
	}
	tournament, err := tx.UpsertTournament(ctx, database.UpsertTournamentParams{
		OrganizerID: userID, RequestID: requestID, InviteCode: rules.GenerateInviteCode(),
		Name: input.Name, Discipline: input.Discipline, Visibility: input.Visibility,
		StartDate: input.StartDate.Time, EndDate: input.EndDate.Time,
		TimeZone: input.TimeZone, EndsAt: computeEndOfDay(input.EndDate.Time, location),
		AgeCategory: input.AgeCategory, MinWomenOnCourt: input.MinWomenOnCourt,
		RosterMin: input.RosterMin, RosterMax: input.RosterMax, RequiresApproval: input.RequiresApproval,
		Capacity: input.Capacity, PoolCount: input.PoolCount, AdvancePerPool: input.AdvancePerPool,
		Rules: input.Rules, BracketRules: input.BracketRules, RankingRule: input.RankingRule,
		FacilityID: venue.ID, Lat: venue.Lat, Lng: venue.Lng,
	})
	if err != nil {
		return api.Tournament{}, err
	}
	if err := replaceTournamentCourts(ctx, tx, tournament.ID, input.CourtIds); err != nil {
		return api.Tournament{}, err
	}
	return loadTournamentDetail(ctx, tx.Queries, userID, tournament)
}

// findVenue returns the first court's facility, and refuses a court whose facility is not listed for userID.
func findVenue(ctx context.Context, tx *transaction, userID uuid.UUID, courtIDs []uuid.UUID) (database.Facility, error) {
	rows, err := tx.ListSelectableCourts(ctx, database.ListSelectableCourtsParams{CourtIds: courtIDs, UserID: userID})
	if err != nil {
		return database.Facility{}, err
	}
	if len(rows) != len(courtIDs) {
		return database.Facility{}, NewFieldError("courtIds", api.FieldErrorCodeInvalid)
	}
	return rows[0].Facility, nil
}

func replaceTournamentCourts(ctx context.Context, tx *transaction, tournamentID uuid.UUID, courtIDs []uuid.UUID) error {
	if err := tx.DeleteTournamentCourts(ctx, tournamentID); err != nil {
		return err
	}
	if err := tx.InsertTournamentCourts(ctx, database.InsertTournamentCourtsParams{TournamentID: tournamentID, CourtIds: courtIDs}); err != nil {
		return err
	}
	return tx.PublishTournamentFacilities(ctx, tournamentID)
}

// computeEndOfDay returns the midnight that ends the calendar date in location.
func computeEndOfDay(date time.Time, location *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day()+1, 0, 0, 0, 0, location)
}
