package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// The SQL function has_tournament_access decides who may see a tournament. A user without access
// gets the same error as for an id that does not exist.

// AuthoriseTournamentRoom returns an error unless userID may see the tournament.
func (s *Service) AuthoriseTournamentRoom(ctx context.Context, userID, tournamentID uuid.UUID) error {
	_, err := getAccessibleTournament(ctx, s.queries, userID, tournamentID)
	return err
}

// AuthoriseMatchRoom returns the id of the match's tournament, or an error unless userID may see it.
func (s *Service) AuthoriseMatchRoom(ctx context.Context, userID, matchID uuid.UUID) (uuid.UUID, error) {
	match, err := getAccessibleMatch(ctx, s.queries, userID, matchID)
	return match.TournamentID, err
}

// ListUsersWithoutAccess returns those of userIDs who may not see the tournament.
func (s *Service) ListUsersWithoutAccess(ctx context.Context, tournamentID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	return s.queries.ListUsersWithoutAccess(ctx, database.ListUsersWithoutAccessParams{TournamentID: tournamentID, UserIds: userIDs})
}

func getAccessibleTournament(ctx context.Context, queries *database.Queries, userID, tournamentID uuid.UUID) (database.Tournament, error) {
	tournament, err := queries.GetAccessibleTournament(ctx, database.GetAccessibleTournamentParams{ID: tournamentID, UserID: userID})
	return tournament, replaceNoRows(err, newTournamentNotFoundError())
}

func getOrganizedTournament(ctx context.Context, queries *database.Queries, userID, tournamentID uuid.UUID) (database.Tournament, error) {
	tournament, err := getAccessibleTournament(ctx, queries, userID, tournamentID)
	if err != nil {
		return tournament, err
	}
	return tournament, requireOrganizer(tournament, userID)
}

// lockAccessibleTournament serialises changes to a tournament. It is taken before any match's lock.
func lockAccessibleTournament(ctx context.Context, tx *transaction, userID, tournamentID uuid.UUID) (database.Tournament, error) {
	if _, err := getAccessibleTournament(ctx, tx.Queries, userID, tournamentID); err != nil {
		return database.Tournament{}, err
	}
	tournament, err := tx.LockTournament(ctx, tournamentID)
	return tournament, replaceNoRows(err, newTournamentNotFoundError())
}

func lockOrganizedTournament(ctx context.Context, tx *transaction, userID, tournamentID uuid.UUID) (database.Tournament, error) {
	tournament, err := lockAccessibleTournament(ctx, tx, userID, tournamentID)
	if err != nil {
		return tournament, err
	}
	return tournament, requireOrganizer(tournament, userID)
}

func getAccessibleMatch(ctx context.Context, queries *database.Queries, userID, matchID uuid.UUID) (database.Match, error) {
	match, err := queries.GetAccessibleMatch(ctx, database.GetAccessibleMatchParams{ID: matchID, UserID: userID})
	return match, replaceNoRows(err, newMatchNotFoundError())
}

// lockAccessibleMatch locks the match's tournament and then the match.
func lockAccessibleMatch(ctx context.Context, tx *transaction, userID, matchID uuid.UUID) (database.Tournament, database.Match, error) {
	match, err := getAccessibleMatch(ctx, tx.Queries, userID, matchID)
	if err != nil {
		return database.Tournament{}, match, err
	}
	tournament, err := tx.LockTournament(ctx, match.TournamentID)
	if err != nil {
		return tournament, match, err
	}
	match, err = tx.LockMatch(ctx, matchID)
	return tournament, match, replaceNoRows(err, newMatchNotFoundError())
}

func requireOrganizer(tournament database.Tournament, userID uuid.UUID) error {
	if !isSameID(tournament.OrganizerID, userID) {
		return NewError(api.ErrorCodeForbidden, "the user is not the tournament's organizer")
	}
	return nil
}

func newTournamentNotFoundError() *Error {
	return NewError(api.ErrorCodeNotFound, "no accessible tournament has this tournamentId")
}

func newMatchNotFoundError() *Error {
	return NewError(api.ErrorCodeMatchNotFound, "no accessible match has this matchId")
}
