package service

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// OpenEnrolment opens a draft for enrolment. Repeating it changes nothing.
func (s *Service) OpenEnrolment(ctx context.Context, userID, tournamentID uuid.UUID) (api.Tournament, error) {
	return s.changeTournamentStatus(ctx, userID, tournamentID, openTournament)
}

// CancelTournament cancels a tournament in any status and notifies its participants. Repeating it changes nothing.
func (s *Service) CancelTournament(ctx context.Context, userID, tournamentID uuid.UUID) (api.Tournament, error) {
	return s.changeTournamentStatus(ctx, userID, tournamentID, cancelTournament)
}

// DeleteTournament deletes a draft.
func (s *Service) DeleteTournament(ctx context.Context, userID, tournamentID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return err
		}
		if err := requireTournamentStatus(tournament, api.TournamentStatusDraft); err != nil {
			return err
		}
		tx.revalidateTournamentAccess(tournamentID)
		return tx.DeleteTournament(ctx, tournamentID)
	})
}

// statusTransition takes a locked tournament and returns its new row.
type statusTransition func(ctx context.Context, tx *transaction, tournament database.Tournament) (database.Tournament, error)

func (s *Service) changeTournamentStatus(ctx context.Context, userID, tournamentID uuid.UUID, applyTransition statusTransition) (api.Tournament, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Tournament, error) {
		tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return api.Tournament{}, err
		}
		if tournament, err = applyTransition(ctx, tx, tournament); err != nil {
			return api.Tournament{}, err
		}
		return loadTournamentDetail(ctx, tx.Queries, userID, tournament)
	})
}

func openTournament(ctx context.Context, tx *transaction, tournament database.Tournament) (database.Tournament, error) {
	if tournament.Status == api.TournamentStatusOpen {
		return tournament, nil
	}
	if err := requireTournamentStatus(tournament, api.TournamentStatusDraft); err != nil {
		return tournament, err
	}
	tournament, err := tx.MarkTournamentOpen(ctx, database.MarkTournamentOpenParams{ID: tournament.ID, OpenedAt: tx.now})
	if err != nil {
		return tournament, err
	}
	tx.publishTournamentChange(tournament.ID)
	return tournament, tx.PublishTournamentFacilities(ctx, tournament.ID)
}

func cancelTournament(ctx context.Context, tx *transaction, tournament database.Tournament) (database.Tournament, error) {
	if tournament.Status == api.TournamentStatusCancelled {
		return tournament, nil
	}
	recipientIDs, err := tx.ListTournamentAudience(ctx, database.ListTournamentAudienceParams{
		TournamentID: tournament.ID, OrganizerID: tournament.OrganizerID,
	})
	if err != nil {
		return tournament, err
	}
	tx.notifyUsers(recipientIDs, NotificationMessage{
		Kind:  NotificationTournamentCancelled,
		Title: tournament.Name + " is cancelled",
		Body:  fmt.Sprintf("The organizer has cancelled %s, planned for %s.", tournament.Name, tournament.StartDate.Format("2 January 2006")),
	})
	tx.publishTournamentChange(tournament.ID)
	return tx.MarkTournamentCancelled(ctx, tournament.ID)
}

func requireTournamentStatus(tournament database.Tournament, statuses ...api.TournamentStatus) error {
	if !slices.Contains(statuses, tournament.Status) {
		return NewError(api.ErrorCodeTournamentStatusConflict, "the tournament is %s, expected one of %v", tournament.Status, statuses)
	}
	return nil
}
