package casefile

import (
	"errors"
	"fmt"
	"strings"

	"sideout/internal/rules"
)

// eventLogCase is an entry of event-logs.json.
type eventLogCase struct {
	caseHeader
	Rules    rules.MatchRules `json:"rules"`
	Events   string           `json:"events"`
	Expected fields           `json:"expected"`
}

func (entry eventLogCase) verify() error {
	state, err := replayNotation(entry.Rules, entry.Events)
	var invalidEvent *rules.InvalidEventError
	if _, expectsRefusal := entry.Expected["invalidSeq"]; expectsRefusal && errors.As(err, &invalidEvent) {
		return compareFields(entry.Expected, fields{"invalidSeq": invalidEvent.Seq})
	}
	if err != nil {
		return err
	}
	return compareFields(entry.Expected, fields{
		"matchPhase":        state.Phase,
		"setScores":         state.SetScores,
		"servingSide":       toNullableSide(state.ServingSide),
		"setPointSide":      toNullableSide(state.SetPointSide),
		"matchPointSide":    toNullableSide(state.MatchPointSide),
		"remainingTimeouts": state.RemainingTimeouts,
	})
}

// rallyLogCase is an entry of rally-logs.json.
type rallyLogCase struct {
	caseHeader
	Rules rules.MatchRules `json:"rules"`
	Sets  []struct {
		FirstServer rules.Side `json:"firstServer"`
		Rallies     string     `json:"rallies"`
	} `json:"sets"`
	Expected fields `json:"expected"`
}

var firstServeSymbolBySide = map[rules.Side]string{rules.SideHome: "S", rules.SideAway: "s"}

func (entry rallyLogCase) verify() error {
	var notation strings.Builder
	for _, set := range entry.Sets {
		notation.WriteString(firstServeSymbolBySide[set.FirstServer] + set.Rallies + "E")
	}
	state, err := replayNotation(entry.Rules, notation.String())
	if err != nil {
		return err
	}
	if state.Phase != rules.PhaseMatchOver {
		return fmt.Errorf("matchPhase: expected %s, actual %s", rules.PhaseMatchOver, state.Phase)
	}
	return compareFields(entry.Expected, fields{"setScores": state.SetScores, "winner": state.WinnerSide})
}

func replayNotation(matchRules rules.MatchRules, notation string) (rules.MatchState, error) {
	events, err := ParseEvents(notation)
	if err != nil {
		return rules.MatchState{}, err
	}
	return rules.ReplayEvents(matchRules, events)
}

func toNullableSide(side rules.Side) *rules.Side {
	if side == rules.SideNone {
		return nil
	}
	return &side
}
