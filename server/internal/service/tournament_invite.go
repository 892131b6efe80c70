package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// GetTournamentInvite returns the current invite of a tournament that userID organizes.
func (s *Service) GetTournamentInvite(ctx context.Context, userID, tournamentID uuid.UUID) (api.Invite, error) {
	tournament, err := getOrganizedTournament(ctx, s.queries, userID, tournamentID)
	if err != nil {
		return api.Invite{}, err
	}
	return s.buildTournamentInvite(tournament.InviteCode), nil
}

// RegenerateTournamentInvite replaces the code, and removes the access of users who only opened a link.
func (s *Service) RegenerateTournamentInvite(ctx context.Context, userID, tournamentID uuid.UUID) (api.Invite, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Invite, error) {
		if _, err := lockOrganizedTournament(ctx, tx, userID, tournamentID); err != nil {
			return api.Invite{}, err
		}
		code := rules.GenerateInviteCode()
		if err := tx.UpdateTournamentInviteCode(ctx, database.UpdateTournamentInviteCodeParams{ID: tournamentID, InviteCode: code}); err != nil {
			return api.Invite{}, err
		}
		tx.revalidateTournamentAccess(tournamentID)
		return s.buildTournamentInvite(code), tx.DeleteTournamentInvitees(ctx, tournamentID)
	})
}

// OpenTournamentInvite gives userID access to the tournament that typedCode invites to, and returns it.
func (s *Service) OpenTournamentInvite(ctx context.Context, userID uuid.UUID, typedCode string) (api.Tournament, error) {
	code, err := parseInviteCode(typedCode)
	if err != nil {
		return api.Tournament{}, err
	}
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Tournament, error) {
		tournament, err := tx.ShareLockTournamentByInviteCode(ctx, code)
		if err != nil {
			return api.Tournament{}, replaceNoRows(err, newInviteNotFoundError())
		}
		if err := tx.InsertTournamentInvitee(ctx, database.InsertTournamentInviteeParams{TournamentID: tournament.ID, UserID: userID}); err != nil {
			return api.Tournament{}, err
		}
		return loadTournamentDetail(ctx, tx.Queries, userID, tournament)
	})
}

func (s *Service) buildTournamentInvite(code string) api.Invite {
	return api.Invite{Code: code, URL: s.publicURL + "/invite/" + code}
}

// parseInviteCode refuses a malformed code with the same error as an unknown one.
func parseInviteCode(typedCode string) (string, error) {
	code, isValid := rules.NormaliseInviteCode(typedCode)
	if !isValid {
		return "", newInviteNotFoundError()
	}
	return code, nil
}

func newInviteNotFoundError() *Error {
	return NewError(api.ErrorCodeInviteNotFound, "no current invite has this code")
}
