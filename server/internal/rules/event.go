package rules

import "fmt"

// EventType is the kind of an entry in a match's event log.
type EventType string

// The values of EventType.
const (
	EventPointHome      EventType = "point_home"
	EventPointAway      EventType = "point_away"
	EventTimeoutHome    EventType = "timeout_home"
	EventTimeoutAway    EventType = "timeout_away"
	EventFirstServeHome EventType = "first_serve_home"
	EventFirstServeAway EventType = "first_serve_away"
	EventSetEnd         EventType = "set_end"
	EventUndo           EventType = "undo"
)

// Event is one entry of an event log. Its seq is its index in the log plus one.
type Event struct {
	Type EventType
	// TargetSeq is the seq of the event that an undo reverts.
	TargetSeq int
}

// InvalidEventError reports the first event of a log that the rules refuse.
type InvalidEventError struct {
	Seq    int
	Reason string
}

func (err *InvalidEventError) Error() string {
	return fmt.Sprintf("event with seq %d is invalid: %s", err.Seq, err.Reason)
}
