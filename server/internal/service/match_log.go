package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

const (
	// maxAssignmentCount bounds what a device stores ahead of time; later matches follow as these finish.
	maxAssignmentCount  = 200
	maxRejectedLogCount = 5
)

// GetMatchLog returns a match with its accepted events. deviceID may be nil.
func (s *Service) GetMatchLog(ctx context.Context, userID, matchID uuid.UUID, deviceID *uuid.UUID) (api.MatchLog, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) (api.MatchLog, error) {
		if _, err := getAccessibleMatch(ctx, queries, userID, matchID); err != nil {
			return api.MatchLog{}, err
		}
		logs, err := loadMatchLogs(ctx, queries, []uuid.UUID{matchID}, deviceID)
		if err != nil {
			return api.MatchLog{}, err
		}
		return logs[0], nil
	})
}

// ListScoringAssignments returns the unfinished matches that the user scores, with their events.
func (s *Service) ListScoringAssignments(ctx context.Context, userID, deviceID uuid.UUID) ([]api.MatchLog, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) ([]api.MatchLog, error) {
		matchIDs, err := queries.ListAssignedMatchIDs(ctx, database.ListAssignedMatchIDsParams{UserID: userID, RowLimit: maxAssignmentCount})
		if err != nil {
			return nil, err
		}
		return loadMatchLogs(ctx, queries, matchIDs, &deviceID)
	})
}

// UploadRejectedLog keeps a log that the server refused, for the organizer to read. It is idempotent.
func (s *Service) UploadRejectedLog(ctx context.Context, userID, matchID, logID uuid.UUID, events []api.PointEvent) error {
	if err := validateEvents(events); err != nil {
		return err
	}
	return s.runTransaction(ctx, func(tx *transaction) error {
		if _, _, err := lockAccessibleMatch(ctx, tx, userID, matchID); err != nil {
			return err
		}
		logIDs, err := tx.ListUploadedRejectedLogIDs(ctx, database.ListUploadedRejectedLogIDsParams{MatchID: matchID, AuthorID: userID})
		if err != nil || slices.Contains(logIDs, logID) {
			return err
		}
		if len(logIDs) >= maxRejectedLogCount {
			return NewError(api.ErrorCodeRejectedLogLimitReached, "a user uploads %d logs per match at most", maxRejectedLogCount)
		}
		err = tx.InsertRejectedLog(ctx, database.InsertRejectedLogParams{
			MatchID: matchID, ID: logID, AuthorID: &userID, Events: events, UploadedAt: tx.now,
		})
		if err != nil {
			return err
		}
		// The message makes the organizer's device refetch the match's history.
		_, err = publishMatch(ctx, tx, matchID)
		return err
	})
}

func loadMatchLogs(ctx context.Context, queries *database.Queries, matchIDs []uuid.UUID, deviceID *uuid.UUID) ([]api.MatchLog, error) {
	rows, err := queries.ListMatchesByID(ctx, matchIDs)
	if err != nil {
		return nil, err
	}
	eventsByMatchID, err := loadPointEvents(ctx, queries, matchIDs)
	if err != nil {
		return nil, err
	}
	logs := make([]api.MatchLog, len(rows))
	for index, row := range rows {
		match, err := buildMatch(row)
		if err != nil {
			return nil, err
		}
		events := append([]api.PointEvent{}, eventsByMatchID[match.ID]...)
		for eventIndex, event := range events {
			events[eventIndex].DeviceTime = event.DeviceTime.In(match.ScheduledAt.Location())
		}
		logs[index] = api.MatchLog{
			Match:                 match,
			Events:                events,
			IsBoundElsewhere:      isBoundElsewhere(row.Match, deviceID),
			IsTournamentCancelled: row.TournamentStatus == api.TournamentStatusCancelled,
		}
	}
	return logs, nil
}

func loadPointEvents(ctx context.Context, queries *database.Queries, matchIDs []uuid.UUID) (map[uuid.UUID][]api.PointEvent, error) {
	rows, err := queries.ListPointEvents(ctx, matchIDs)
	if err != nil {
		return nil, err
	}
	eventsByMatchID := make(map[uuid.UUID][]api.PointEvent)
	for _, row := range rows {
		eventsByMatchID[row.MatchID] = append(eventsByMatchID[row.MatchID], api.PointEvent{
			ID: row.ID, Seq: row.Seq, Type: row.Type, TargetSeq: row.TargetSeq, DeviceTime: row.DeviceTime,
		})
	}
	return eventsByMatchID, nil
}
