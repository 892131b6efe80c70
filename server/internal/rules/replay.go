package rules

import (
	"errors"
	"fmt"
)

// MatchPhase says which events a match accepts next.
type MatchPhase string

// The values of MatchPhase.
const (
	PhaseInPlay    MatchPhase = "in_play"
	PhaseSetWon    MatchPhase = "set_won"
	PhaseMatchOver MatchPhase = "match_over"
)

// MatchState is the score that an event log replays to.
type MatchState struct {
	Phase MatchPhase
	// SetScores includes the current set.
	SetScores []SetScore
	// SetsWon counts a set from its winning point, before its set_end.
	SetsWon        SetScore
	ServingSide    Side
	SetPointSide   Side
	MatchPointSide Side
	// WinnerSide is set from the match's winning point, before its set_end.
	WinnerSide        Side
	RemainingTimeouts SetScore
	// RallyWinners has an "H" or an "A" for each rally of the current set.
	RallyWinners string
	// TimeoutSide is the side of the latest timeout, unless a point or an undo
	// followed it.
	TimeoutSide Side
}

// ReplayEvents computes the state of a match from its event log, in linear
// time. The error is an *InvalidEventError for the first refused event.
func ReplayEvents(rules MatchRules, events []Event) (MatchState, error) {
	stack := make(frameStack, 1, len(events)+1)
	stack[0] = newInitialFrame(rules)
	timeoutSide := SideNone

	for index, event := range events {
		seq := index + 1
		var err error
		if event.Type == EventUndo {
			err = stack.pop(event.TargetSeq)
		} else {
			err = stack.push(rules, seq, event.Type)
		}
		if err != nil {
			return MatchState{}, &InvalidEventError{Seq: seq, Reason: err.Error()}
		}
		timeoutSide = updateTimeoutSide(timeoutSide, event.Type)
	}
	return stack.buildState(rules, timeoutSide), nil
}

// updateTimeoutSide is kept outside the frames because undoing the point that
// ended a timeout does not restart that timeout.
func updateTimeoutSide(current Side, eventType EventType) Side {
	switch eventType {
	case EventTimeoutHome:
		return SideHome
	case EventTimeoutAway:
		return SideAway
	case EventFirstServeHome, EventFirstServeAway:
		return current
	default:
		return SideNone
	}
}

// frameStack holds the initial frame and one frame for each event that has not
// been undone, so an undo is a pop.
type frameStack []frame

func (stack frameStack) peek() frame {
	return stack[len(stack)-1]
}

func (stack *frameStack) push(rules MatchRules, seq int, eventType EventType) error {
	next := stack.peek()
	next.seq, next.eventType = seq, eventType
	if err := next.applyEvent(rules); err != nil {
		return err
	}
	*stack = append(*stack, next)
	return nil
}

func (stack *frameStack) pop(targetSeq int) error {
	if len(*stack) == 1 {
		return errors.New("no event is left to undo")
	}
	if latestSeq := stack.peek().seq; targetSeq != latestSeq {
		return fmt.Errorf("targetSeq is %d, expected %d", targetSeq, latestSeq)
	}
	*stack = (*stack)[:len(*stack)-1]
	return nil
}

func (stack frameStack) buildState(rules MatchRules, timeoutSide Side) MatchState {
	current := stack.peek()
	return MatchState{
		Phase:             current.phase,
		SetScores:         stack.collectSetScores(),
		SetsWon:           current.setsWon,
		ServingSide:       current.servingSide,
		SetPointSide:      current.getSetPointSide(rules),
		MatchPointSide:    current.getMatchPointSide(rules),
		WinnerSide:        rules.getMatchWinner(current.setsWon),
		RemainingTimeouts: current.remainingTimeouts,
		RallyWinners:      stack.collectRallyWinners(),
		TimeoutSide:       timeoutSide,
	}
}

func (stack frameStack) collectSetScores() []SetScore {
	setScores := make([]SetScore, stack.peek().setIndex+1)
	for index := range stack {
		setScores[stack[index].setIndex] = stack[index].score
	}
	return setScores
}

func (stack frameStack) collectRallyWinners() string {
	current := stack.peek()
	winners := make([]byte, 0, current.score.Home+current.score.Away)
	for index := range stack {
		if stack[index].setIndex != current.setIndex {
			continue
		}
		switch stack[index].eventType {
		case EventPointHome:
			winners = append(winners, 'H')
		case EventPointAway:
			winners = append(winners, 'A')
		default:
		}
	}
	return string(winners)
}
