package casefile

import (
	"fmt"

	"sideout/internal/rules"
)

var eventTypeBySymbol = map[rune]rules.EventType{
	'H': rules.EventPointHome,
	'A': rules.EventPointAway,
	'h': rules.EventTimeoutHome,
	'a': rules.EventTimeoutAway,
	'S': rules.EventFirstServeHome,
	's': rules.EventFirstServeAway,
	'E': rules.EventSetEnd,
	'U': rules.EventUndo,
}

// ParseEvents converts the case files' notation to an event log: H and A are
// points, h and a timeouts, S and s first serves (home, away), E is set_end, and
// U undoes the latest event that is not yet undone.
func ParseEvents(notation string) ([]rules.Event, error) {
	events := make([]rules.Event, 0, len(notation))
	var undoableSeqs []int
	for _, symbol := range notation {
		eventType, isKnown := eventTypeBySymbol[symbol]
		if !isKnown {
			return nil, fmt.Errorf("unknown event symbol %q", symbol)
		}
		event := rules.Event{Type: eventType}
		if eventType != rules.EventUndo {
			undoableSeqs = append(undoableSeqs, len(events)+1)
		} else if lastIndex := len(undoableSeqs) - 1; lastIndex >= 0 {
			event.TargetSeq, undoableSeqs = undoableSeqs[lastIndex], undoableSeqs[:lastIndex]
		}
		events = append(events, event)
	}
	return events, nil
}
