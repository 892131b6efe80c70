package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/rules"
)

const (
	rallyDuration = 20 * time.Second
	// Each chance is per event. The favourite's edge is small, so that sets stay close.
	favouritePointChance = 0.54
	undoChance           = 0.02
	timeoutChance        = 0.03
)

// playFinalMatch scores a whole match and has the losing captain confirm it.
func (s *seeder) playFinalMatch(ctx context.Context, match api.Match) error {
	winnerSide, losingTeam := rules.SideHome, match.AwayTeam
	if match.AwayTeam.ID == s.people.teams[0].ID {
		winnerSide, losingTeam = rules.SideAway, match.HomeTeam
	}
	snapshot, err := s.playMatch(ctx, match, winnerSide)
	if err != nil {
		return err
	}
	_, err = s.service.DecideResult(ctx, s.people.captainIDsByTeam[losingTeam.ID], match.ID, api.DecisionInput{
		Action: api.DecisionActionConfirm, ExpectedMatchVersion: &snapshot.MatchVersion,
	})
	return err
}

func (s *seeder) playMatch(ctx context.Context, match api.Match, winnerSide rules.Side) (api.MatchSnapshot, error) {
	return s.scoreMatch(ctx, match, s.simulateMatch(match.Rules, winnerSide))
}

// scoreMatch sends log as the volunteer, with one event every rallyDuration from the scheduled time.
func (s *seeder) scoreMatch(ctx context.Context, match api.Match, log []rules.Event) (snapshot api.MatchSnapshot, err error) {
	if err := s.assignScorer(ctx, match.ID, s.people.volunteerID); err != nil {
		return snapshot, err
	}
	events := make([]api.PointEvent, len(log))
	for index, event := range log {
		deviceTime := match.ScheduledAt.Add(time.Duration(index) * rallyDuration)
		events[index] = api.PointEvent{ID: uuid.New(), Seq: index + 1, Type: event.Type, DeviceTime: deviceTime}
		if event.Type == rules.EventUndo {
			events[index].TargetSeq = &event.TargetSeq
		}
	}
	// The first event is sent by itself, so that the match's start and its end have their own times.
	deviceID := uuid.New()
	for _, batchEvents := range [][]api.PointEvent{events[:1], events[1:]} {
		s.setTime(batchEvents[len(batchEvents)-1].DeviceTime)
		batch := api.EventBatch{DeviceID: deviceID, ScoringEpoch: match.Snapshot.ScoringEpoch, Events: batchEvents}
		if snapshot, err = s.service.AppendEvents(ctx, s.people.volunteerID, match.ID, batch); err != nil {
			return snapshot, err
		}
	}
	return snapshot, nil
}

// simulateMatch returns the log of a random whole match that winnerSide wins.
func (s *seeder) simulateMatch(matchRules api.MatchRules, winnerSide rules.Side) []rules.Event {
	var log []rules.Event
	for {
		// chooseEvent returns only valid events, so replay cannot fail.
		state, _ := rules.ReplayEvents(matchRules, log)
		switch {
		case state.Phase != rules.PhaseMatchOver:
			log = append(log, s.chooseEvent(log, state, winnerSide))
		case state.WinnerSide == winnerSide:
			return log
		default:
			log = nil
		}
	}
}

func (s *seeder) chooseEvent(log []rules.Event, state rules.MatchState, favouriteSide rules.Side) rules.Event {
	isMidSet := len(state.RallyWinners) > 10
	switch {
	case state.Phase == rules.PhaseSetWon:
		return rules.Event{Type: rules.EventSetEnd}
	case isMidSet && log[len(log)-1].Type == rules.EventPointAway && s.random.Float64() < undoChance:
		return rules.Event{Type: rules.EventUndo, TargetSeq: len(log)}
	case isMidSet && state.RemainingTimeouts.Away > 0 && s.random.Float64() < timeoutChance:
		return rules.Event{Type: rules.EventTimeoutAway}
	case (s.random.Float64() < favouritePointChance) == (favouriteSide == rules.SideHome):
		return rules.Event{Type: rules.EventPointHome}
	default:
		return rules.Event{Type: rules.EventPointAway}
	}
}
