package rules

import (
	"errors"
	"fmt"
)

// frame is the state of a match just after the event with the given seq.
type frame struct {
	seq       int
	eventType EventType

	phase             MatchPhase
	setIndex          int
	score             SetScore
	setsWon           SetScore
	remainingTimeouts SetScore
	firstServerSide   Side
	servingSide       Side
}

var errSetAlreadyWon = errors.New("the set is already won")

func newInitialFrame(rules MatchRules) frame {
	var initial frame
	initial.startSet(rules, 0, SideHome)
	return initial
}

func (f *frame) applyEvent(rules MatchRules) error {
	switch f.eventType {
	case EventPointHome:
		return f.scorePoint(rules, SideHome)
	case EventPointAway:
		return f.scorePoint(rules, SideAway)
	case EventTimeoutHome:
		return f.takeTimeout(SideHome)
	case EventTimeoutAway:
		return f.takeTimeout(SideAway)
	case EventFirstServeHome:
		return f.setFirstServer(SideHome)
	case EventFirstServeAway:
		return f.setFirstServer(SideAway)
	case EventSetEnd:
		return f.endSet(rules)
	default:
		return fmt.Errorf("unknown event type %q", f.eventType)
	}
}

func (f *frame) startSet(rules MatchRules, setIndex int, firstServerSide Side) {
	f.phase = PhaseInPlay
	f.setIndex = setIndex
	f.score = SetScore{}
	f.remainingTimeouts = SetScore{Home: rules.TimeoutsPerSet, Away: rules.TimeoutsPerSet}
	f.firstServerSide, f.servingSide = firstServerSide, firstServerSide
}

func (f *frame) scorePoint(rules MatchRules, side Side) error {
	if f.phase != PhaseInPlay {
		return errSetAlreadyWon
	}
	f.score = f.score.add(side, 1)
	f.servingSide = side
	if rules.getSetWinner(f.setIndex, f.score) == side {
		f.phase = PhaseSetWon
		f.setsWon = f.setsWon.add(side, 1)
	}
	return nil
}

func (f *frame) takeTimeout(side Side) error {
	if f.phase != PhaseInPlay {
		return errSetAlreadyWon
	}
	if f.remainingTimeouts.Get(side) == 0 {
		return fmt.Errorf("the %s team has no timeout left in this set", side)
	}
	f.remainingTimeouts = f.remainingTimeouts.add(side, -1)
	return nil
}

func (f *frame) setFirstServer(side Side) error {
	if f.score != (SetScore{}) {
		return errors.New("the first server can change only at 0-0")
	}
	f.firstServerSide, f.servingSide = side, side
	return nil
}

func (f *frame) endSet(rules MatchRules) error {
	if f.phase != PhaseSetWon {
		return fmt.Errorf("phase is %s, expected %s", f.phase, PhaseSetWon)
	}
	if rules.getMatchWinner(f.setsWon) != SideNone {
		f.phase = PhaseMatchOver
		return nil
	}
	f.startSet(rules, f.setIndex+1, f.firstServerSide.Opposite())
	return nil
}

func (f *frame) getSetPointSide(rules MatchRules) Side {
	if f.phase != PhaseInPlay {
		return SideNone
	}
	return rules.getSetWinner(f.setIndex, f.score.add(f.score.getLeader(), 1))
}

func (f *frame) getMatchPointSide(rules MatchRules) Side {
	side := f.getSetPointSide(rules)
	if side == SideNone {
		return SideNone
	}
	return rules.getMatchWinner(f.setsWon.add(side, 1))
}
