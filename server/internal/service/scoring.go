package service

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// AppendEvents applies a scorer's batch whole or not at all, and returns the match's snapshot.
//
// A batch takes two statements and no lock between them: the second stores nothing when matchVersion
// has changed since the first, and the batch is then checked again against the new state.
func (s *Service) AppendEvents(ctx context.Context, userID, matchID uuid.UUID, batch api.EventBatch) (api.MatchSnapshot, error) {
	if err := validateEvents(batch.Events); err != nil {
		return api.MatchSnapshot{}, err
	}
	for {
		snapshot, hasConflict, err := s.tryAppendEvents(ctx, userID, matchID, batch)
		if !hasConflict {
			return snapshot, err
		}
	}
}

func (s *Service) tryAppendEvents(ctx context.Context, userID, matchID uuid.UUID, batch api.EventBatch) (snapshot api.MatchSnapshot, hasConflict bool, err error) {
	stored, err := s.queries.GetScoringState(ctx, database.GetScoringStateParams{
		MatchID: matchID, UserID: userID, EventIds: listEventIDs(batch.Events),
	})
	if err != nil {
		return snapshot, false, replaceNoRows(err, newMatchNotFoundError())
	}
	location, err := loadVenueLocation(stored.TimeZone)
	if err != nil {
		return snapshot, false, err
	}

	newEvents := selectNewEvents(batch.Events, stored.HeldEventIds)
	if len(newEvents) == 0 {
		snapshot = buildMatchSnapshot(stored.Match, location)
		// The first attempt may have been committed by an instance that failed before its broadcast.
		if isSameID(stored.Match.ScorerID, userID) {
			s.broadcaster.PublishMatch(api.MatchMessageTypeMatchStatus, snapshot)
		}
		return snapshot, false, nil
	}
	if err := checkScoringPermission(stored, userID, batch); err != nil {
		return snapshot, false, err
	}
	match, err := applyEvents(stored, newEvents, s.now().In(location))
	if err != nil {
		return snapshot, false, err
	}
	match.ScoringDeviceID = &batch.DeviceID

	// A client that disconnects must not cancel the write between its commit and its broadcast.
	ctx = context.WithoutCancel(ctx)
	insertedCount, err := s.queries.StoreEventBatch(ctx, buildStoreEventBatchParams(match, newEvents))
	if err != nil {
		return snapshot, false, err
	}
	if insertedCount == 0 {
		return snapshot, true, nil
	}
	match.MatchVersion++
	snapshot = buildMatchSnapshot(match, location)
	s.announceScore(ctx, stored.Match.Status, snapshot)
	return snapshot, false, nil
}

func checkScoringPermission(stored database.GetScoringStateRow, userID uuid.UUID, batch api.EventBatch) error {
	match := stored.Match
	switch {
	case stored.TournamentStatus == api.TournamentStatusCancelled:
		return NewError(api.ErrorCodeMatchClosed, "the tournament is cancelled")
	case match.Status == api.MatchStatusDisputed || match.Status == api.MatchStatusFinal:
		return NewError(api.ErrorCodeMatchClosed, "the match is %s", match.Status)
	case !isSameID(match.ScorerID, userID), isBoundElsewhere(match, &batch.DeviceID), batch.ScoringEpoch < match.ScoringEpoch:
		return NewError(api.ErrorCodeAnotherScorerActive, "Another scorer is active")
	default:
		return requireKnownTeams(match)
	}
}

// isBoundElsewhere reports whether a device other than deviceID, which may be nil, scores match.
func isBoundElsewhere(match database.Match, deviceID *uuid.UUID) bool {
	return match.ScoringDeviceID != nil && !isSameID(deviceID, *match.ScoringDeviceID)
}

func (s *Service) announceScore(ctx context.Context, previousStatus api.MatchStatus, snapshot api.MatchSnapshot) {
	messageType := api.MatchMessageTypePoint
	if snapshot.Status != previousStatus {
		messageType = api.MatchMessageTypeMatchStatus
	}
	s.broadcaster.PublishMatch(messageType, snapshot)

	if snapshot.Status == api.MatchStatusAwaitingConfirmation {
		if err := s.notifyConfirmer(ctx, snapshot.MatchID); err != nil {
			slog.ErrorContext(ctx, "notify the confirmer", "matchId", snapshot.MatchID, "error", err)
		}
	}
}

func (s *Service) notifyConfirmer(ctx context.Context, matchID uuid.UUID) error {
	confirmerIDs, err := s.queries.ListConfirmerIDs(ctx, matchID)
	if err != nil {
		return err
	}
	match, err := loadMatch(ctx, s.queries, matchID)
	if err != nil {
		return err
	}
	s.notifyUsers(confirmerIDs, NotificationMessage{
		Kind:  NotificationResultToConfirm,
		Title: "Confirm the result",
		Body: fmt.Sprintf("%s at %s. Confirm or dispute it in Sideout. If you don't answer, it becomes final in 24 hours.",
			formatResult(match), match.TournamentName),
	})
	return nil
}
