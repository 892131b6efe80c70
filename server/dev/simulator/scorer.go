package simulator

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/rules"
)

// Scorer is a phone that scores one match from its start. It is not safe for concurrent use.
type Scorer struct {
	Match api.Match
	// State is the replay of the local log.
	State rules.MatchState

	client            Client
	deviceID          uuid.UUID
	events            []api.PointEvent
	log               []rules.Event
	acknowledgedCount int
}

// NewScorer returns a new device for match, which client's user is assigned to.
func NewScorer(client Client, match api.Match) *Scorer {
	return &Scorer{Match: match, client: client, deviceID: uuid.New()}
}

// CountEvents returns the length of the local log.
func (s *Scorer) CountEvents() int {
	return len(s.events)
}

// RecordEvent appends an event to the local log. It panics when the rules refuse it.
func (s *Scorer) RecordEvent(eventType rules.EventType) {
	s.events = append(s.events, api.PointEvent{ID: uuid.New(), Seq: len(s.events) + 1, Type: eventType, DeviceTime: time.Now()})
	s.log = append(s.log, rules.Event{Type: eventType})
	var err error
	if s.State, err = rules.ReplayEvents(s.Match.Rules, s.log); err != nil {
		panic(err)
	}
}

// RecordAlternatingPoints appends pointCount points that go to each side in turn, so the set never ends.
func (s *Scorer) RecordAlternatingPoints(pointCount int) {
	for range pointCount {
		s.RecordEvent([]rules.EventType{rules.EventPointHome, rules.EventPointAway}[len(s.events)%2])
	}
}

// SendPending posts the unacknowledged events once.
func (s *Scorer) SendPending(ctx context.Context) error {
	batch := api.EventBatch{DeviceID: s.deviceID, ScoringEpoch: s.Match.Snapshot.ScoringEpoch, Events: s.events[s.acknowledgedCount:]}
	var snapshot api.MatchSnapshot
	if err := s.client.SendJSON(ctx, http.MethodPost, s.getEventsPath(), batch, &snapshot); err != nil {
		return err
	}
	s.acknowledgedCount = len(s.events)
	return nil
}

// Sync sends until every event is acknowledged, the server refuses them for good, or ctx ends.
func (s *Scorer) Sync(ctx context.Context) error {
	for s.acknowledgedCount < len(s.events) {
		err := s.SendPending(ctx)
		refusal, isResponse := errors.AsType[*ResponseError](err)
		switch {
		case err == nil:
		case isResponse && refusal.Body.Code == api.ErrorCodeSeqGap:
			if err := s.reconcileLog(ctx); err != nil {
				return err
			}
		case isResponse && refusal.StatusCode < http.StatusInternalServerError && refusal.StatusCode != http.StatusTooManyRequests:
			return err
		case Sleep(ctx, retryDelay) != nil:
			return fmt.Errorf("stop retrying: %w", err)
		}
	}
	return nil
}

// VerifyServerLog returns an error unless the server holds exactly the local events, and their score.
func (s *Scorer) VerifyServerLog(ctx context.Context) error {
	serverLog, err := s.fetchLog(ctx)
	if err != nil {
		return err
	}
	if !slices.EqualFunc(s.events, serverLog.Events, func(local, stored api.PointEvent) bool { return local.ID == stored.ID }) {
		return fmt.Errorf("match %s: the server's %d events differ from the device's %d", s.Match.ID, len(serverLog.Events), len(s.events))
	}
	if snapshot := serverLog.Match.Snapshot; !s.HasSameScore(snapshot) {
		return fmt.Errorf("match %s: expected the score %v, actual %v", s.Match.ID, s.State.SetScores, snapshot.SetScores)
	}
	return nil
}

// HasSameScore reports whether snapshot shows the whole local log.
func (s *Scorer) HasSameScore(snapshot api.MatchSnapshot) bool {
	return snapshot.EventCount == len(s.events) && slices.Equal(snapshot.SetScores, s.State.SetScores)
}

func (s *Scorer) reconcileLog(ctx context.Context) error {
	serverLog, err := s.fetchLog(ctx)
	if err == nil {
		s.acknowledgedCount = len(serverLog.Events)
	}
	return err
}

func (s *Scorer) fetchLog(ctx context.Context) (api.MatchLog, error) {
	var serverLog api.MatchLog
	err := s.client.SendJSON(ctx, http.MethodGet, s.getEventsPath(), nil, &serverLog)
	return serverLog, err
}

func (s *Scorer) getEventsPath() string {
	return "/matches/" + s.Match.ID.String() + "/events"
}
