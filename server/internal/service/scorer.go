package service

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// ListScorerCandidates returns the users whom the organizer may assign as scorer.
func (s *Service) ListScorerCandidates(ctx context.Context, userID, tournamentID uuid.UUID) ([]api.ScorerCandidate, error) {
	if _, err := getOrganizedTournament(ctx, s.queries, userID, tournamentID); err != nil {
		return nil, err
	}
	rows, err := s.queries.ListScorerCandidates(ctx, tournamentID)
	candidates := make([]api.ScorerCandidate, len(rows))
	for index, row := range rows {
		candidates[index] = api.ScorerCandidate{ID: row.ID, DisplayName: row.DisplayName, TeamName: row.TeamName, IsOrganizer: row.ID == userID}
	}
	return candidates, err
}

// AssignScorer sets or removes the scorer of a match that has not ended.
func (s *Service) AssignScorer(ctx context.Context, userID, matchID uuid.UUID, input api.ScorerInput) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Match, error) {
		tournament, match, err := lockOrganizedMatch(ctx, tx, userID, matchID, api.MatchStatusScheduled, api.MatchStatusLive)
		if err != nil {
			return api.Match{}, err
		}
		if areEqualIDs(match.ScorerID, input.ScorerID) {
			return loadMatch(ctx, tx.Queries, matchID)
		}
		if input.ScorerID != nil {
			if err := requireScorerCandidate(ctx, tx, tournament.ID, *input.ScorerID); err != nil {
				return api.Match{}, err
			}
		}
		if match.ScoringDeviceID != nil {
			if input.ConfirmHandOver == nil || !*input.ConfirmHandOver {
				return api.Match{}, NewError(api.ErrorCodeHandOverUnconfirmed, "a device is scoring the match, and confirmHandOver is not true")
			}
			releaseScoringDevice(&match)
		}
		match.ScorerID = input.ScorerID
		assigned, err := saveAndPublishMatch(ctx, tx, match)
		if err != nil {
			return api.Match{}, err
		}
		announceScorer(tx, tournament, input.ScorerID, fmt.Sprintf("%s at %s, %s.", formatFixture(assigned), tournament.Name, formatTimeAndCourt(assigned)))
		return assigned, nil
	})
}

// AssignCourtScorer assigns a court's remaining matches, except those that another scorer's device is bound to.
func (s *Service) AssignCourtScorer(ctx context.Context, userID, tournamentID, courtID, scorerID uuid.UUID) (api.CourtScorerResult, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (result api.CourtScorerResult, err error) {
		tournament, err := lockRunningTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return result, err
		}
		if err := requireTournamentCourt(ctx, tx, tournamentID, courtID); err != nil {
			return result, err
		}
		if err := requireScorerCandidate(ctx, tx, tournamentID, scorerID); err != nil {
			return result, err
		}
		matches, err := tx.LockCourtMatchesToScore(ctx, database.LockCourtMatchesToScoreParams{TournamentID: tournamentID, CourtID: courtID})
		if err != nil {
			return result, err
		}
		changed, skippedCount := assignUnboundMatches(matches, scorerID)
		result = api.CourtScorerResult{AssignedCount: len(matches) - skippedCount, SkippedCount: skippedCount}
		if len(changed) == 0 {
			return result, nil
		}
		first, err := loadMatch(ctx, tx.Queries, changed[0].ID)
		if err != nil {
			return result, err
		}
		announceScorer(tx, tournament, &scorerID, fmt.Sprintf("The remaining matches at %s, from %s.", tournament.Name, formatTimeAndCourt(first)))
		return result, saveMatches(ctx, tx, changed...)
	})
}

func assignUnboundMatches(matches []database.Match, scorerID uuid.UUID) (changed []database.Match, skippedCount int) {
	for _, match := range matches {
		if isSameID(match.ScorerID, scorerID) {
			continue
		}
		if match.ScoringDeviceID != nil {
			skippedCount++
			continue
		}
		match.ScorerID = &scorerID
		changed = append(changed, match)
	}
	return changed, skippedCount
}

func announceScorer(tx *transaction, tournament database.Tournament, scorerID *uuid.UUID, body string) {
	tx.publishTournamentChange(tournament.ID)
	// The previous scorer may have had access only through this assignment.
	tx.revalidateTournamentAccess(tournament.ID)
	if !areEqualIDs(scorerID, tournament.OrganizerID) {
		tx.notifyUsers(collectIDs(scorerID), NotificationMessage{Kind: NotificationScorerAssigned, Title: "You're the scorer", Body: body})
	}
}

func requireScorerCandidate(ctx context.Context, tx *transaction, tournamentID, scorerID uuid.UUID) error {
	candidates, err := tx.ListScorerCandidates(ctx, tournamentID)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(candidates, func(candidate database.ListScorerCandidatesRow) bool { return candidate.ID == scorerID }) {
		return NewFieldError("scorerId", api.FieldErrorCodeInvalid)
	}
	return nil
}

func requireTournamentCourt(ctx context.Context, tx *transaction, tournamentID, courtID uuid.UUID) error {
	courtIDs, err := tx.ListTournamentCourtIDs(ctx, tournamentID)
	if err != nil {
		return err
	}
	if !slices.Contains(courtIDs, courtID) {
		return NewError(api.ErrorCodeNotFound, "no court of the tournament has this courtId")
	}
	return nil
}
