package service

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

const maxMatchEventCount = 5000

func validateEvents(events []api.PointEvent) error {
	isSeen := make(map[uuid.UUID]bool, len(events))
	for index, event := range events {
		if isSeen[event.ID] {
			return NewFieldError(fmt.Sprintf("events.%d.id", index), api.FieldErrorCodeDuplicate)
		}
		isSeen[event.ID] = true
		if year := event.DeviceTime.Year(); year < minYear || year > maxYear {
			return NewFieldError(fmt.Sprintf("events.%d.deviceTime", index), api.FieldErrorCodeInvalid)
		}
	}
	return nil
}

func listEventIDs(events []api.PointEvent) []uuid.UUID {
	eventIDs := make([]uuid.UUID, len(events))
	for index, event := range events {
		eventIDs[index] = event.ID
	}
	return eventIDs
}

// selectNewEvents returns the events whose id is not in heldEventIDs, sorted by seq.
func selectNewEvents(events []api.PointEvent, heldEventIDs []uuid.UUID) []api.PointEvent {
	newEvents := slices.DeleteFunc(slices.Clone(events), func(event api.PointEvent) bool {
		return slices.Contains(heldEventIDs, event.ID)
	})
	slices.SortFunc(newEvents, func(left, right api.PointEvent) int { return cmp.Compare(left.Seq, right.Seq) })
	return newEvents
}

// applyEvents returns the stored match as it stands after newEvents.
func applyEvents(stored database.GetScoringStateRow, newEvents []api.PointEvent, now time.Time) (database.Match, error) {
	log, err := extendLog(stored, newEvents)
	if err != nil {
		return database.Match{}, err
	}
	state, err := rules.ReplayEvents(stored.Match.Rules, log)
	if err != nil {
		return database.Match{}, NewError(api.ErrorCodeInvalidEvent, "%v", err)
	}
	match := applyReplayedState(stored.Match, state, now)
	match.EventCount = len(log)
	match.LastEventAt = &now
	if state.TimeoutSide != rules.SideNone {
		match.Play.Timeout = findRunningTimeout(stored.Match, newEvents, api.Side(state.TimeoutSide), now)
	}
	return match, nil
}

// extendLog returns the stored log followed by newEvents, whose seqs must continue it.
func extendLog(stored database.GetScoringStateRow, newEvents []api.PointEvent) ([]rules.Event, error) {
	log := make([]rules.Event, 0, len(stored.EventTypes)+len(newEvents))
	for index, eventType := range stored.EventTypes {
		log = append(log, rules.Event{Type: rules.EventType(eventType), TargetSeq: stored.TargetSeqs[index]})
	}
	for _, event := range newEvents {
		switch nextSeq := len(log) + 1; {
		case event.Seq < nextSeq:
			return nil, NewError(api.ErrorCodeSeqConflict, "seq %d is held by an event with another id", event.Seq)
		case event.Seq > nextSeq:
			return nil, NewError(api.ErrorCodeSeqGap, "expected seq %d, received %d", nextSeq, event.Seq)
		case event.Seq > maxMatchEventCount:
			return nil, NewError(api.ErrorCodeEventLimitReached, "a match holds %d events at most", maxMatchEventCount)
		}
		log = append(log, convertPointEvent(event))
	}
	return log, nil
}

// findRunningTimeout returns the timeout that newEvents started last, or else the one already running.
func findRunningTimeout(previous database.Match, newEvents []api.PointEvent, side api.Side, now time.Time) *api.Timeout {
	for _, event := range slices.Backward(newEvents) {
		if event.Type != rules.EventTimeoutHome && event.Type != rules.EventTimeoutAway {
			continue
		}
		// A device whose clock is ahead must not lengthen the countdown that spectators see.
		elapsed := max(0, now.Sub(event.DeviceTime))
		length := time.Duration(previous.Rules.TimeoutSeconds) * time.Second
		return &api.Timeout{Side: side, EndsAt: now.Add(length - elapsed)}
	}
	return previous.Play.Timeout
}

func convertPointEvent(event api.PointEvent) rules.Event {
	if event.Type == rules.EventUndo && event.TargetSeq != nil {
		return rules.Event{Type: event.Type, TargetSeq: *event.TargetSeq}
	}
	return rules.Event{Type: event.Type}
}

func buildStoreEventBatchParams(match database.Match, newEvents []api.PointEvent) database.StoreEventBatchParams {
	params := database.StoreEventBatchParams{
		MatchID:              match.ID,
		ExpectedMatchVersion: match.MatchVersion,
		Status:               match.Status,
		SetScores:            match.SetScores,
		SetsWon:              match.SetsWon,
		Play:                 match.Play,
		WinnerSide:           match.WinnerSide,
		ResultType:           match.ResultType,
		EventCount:           match.EventCount,
		ScoringDeviceID:      match.ScoringDeviceID,
		StartedAt:            match.StartedAt,
		LastEventAt:          match.LastEventAt,
		EndedAt:              match.EndedAt,
		EventIds:             listEventIDs(newEvents),
	}
	for _, event := range newEvents {
		params.Seqs = append(params.Seqs, event.Seq)
		params.EventTypes = append(params.EventTypes, string(event.Type))
		params.TargetSeqs = append(params.TargetSeqs, convertPointEvent(event).TargetSeq)
		params.DeviceTimes = append(params.DeviceTimes, event.DeviceTime)
	}
	return params
}
