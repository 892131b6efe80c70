package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// StartMatch marks a scheduled match live. The organizer becomes its scorer if it has none.
func (s *Service) StartMatch(ctx context.Context, userID, matchID uuid.UUID) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Match, error) {
		tournament, match, err := lockOrganizedMatch(ctx, tx, userID, matchID, api.MatchStatusScheduled)
		if err != nil {
			return api.Match{}, err
		}
		if err := requireKnownTeams(match); err != nil {
			return api.Match{}, err
		}
		initialState, err := rules.ReplayEvents(match.Rules, nil)
		if err != nil {
			return api.Match{}, err
		}
		if match.ScorerID == nil {
			match.ScorerID = &userID
			tx.publishTournamentChange(tournament.ID)
		}
		return saveAndPublishMatch(ctx, tx, applyReplayedState(match, initialState, tx.now))
	})
}

// HandOverScoring lets the scorer continue the match's log on another device.
func (s *Service) HandOverScoring(ctx context.Context, userID, matchID uuid.UUID) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Match, error) {
		_, match, err := lockOrganizedMatch(ctx, tx, userID, matchID,
			api.MatchStatusScheduled, api.MatchStatusLive, api.MatchStatusAwaitingConfirmation)
		if err != nil {
			return api.Match{}, err
		}
		releaseScoringDevice(&match)
		return saveAndPublishMatch(ctx, tx, match)
	})
}

// ResetMatch returns a match that has started and is not final to scheduled. Its events become a rejected log.
func (s *Service) ResetMatch(ctx context.Context, userID, matchID uuid.UUID) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Match, error) {
		tournament, match, err := lockOrganizedMatch(ctx, tx, userID, matchID,
			api.MatchStatusLive, api.MatchStatusAwaitingConfirmation, api.MatchStatusDisputed)
		if err != nil {
			return api.Match{}, err
		}
		if err := rejectAcceptedLog(ctx, tx, match); err != nil {
			return api.Match{}, err
		}
		clearScore(&match)
		releaseScoringDevice(&match)
		if err := saveMatches(ctx, tx, match); err != nil {
			return api.Match{}, err
		}
		// The match is unplayed again, so a team that has withdrawn meanwhile forfeits it.
		if err := progressTournament(ctx, tx, tournament); err != nil {
			return api.Match{}, err
		}
		return publishMatch(ctx, tx, matchID)
	})
}

func rejectAcceptedLog(ctx context.Context, tx *transaction, match database.Match) error {
	eventsByMatchID, err := loadPointEvents(ctx, tx.Queries, []uuid.UUID{match.ID})
	events := eventsByMatchID[match.ID]
	if err != nil || len(events) == 0 {
		return err
	}
	// A device names a rejected log after its last event, so its own upload of this log adds no copy.
	err = tx.InsertRejectedLog(ctx, database.InsertRejectedLogParams{
		MatchID: match.ID, ID: events[len(events)-1].ID, AuthorID: match.ScorerID, Events: events, IsFromReset: true, UploadedAt: tx.now,
	})
	if err != nil {
		return err
	}
	return tx.DeletePointEvents(ctx, match.ID)
}
