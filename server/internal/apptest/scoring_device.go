package apptest

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/rules"
	"sideout/internal/rules/casefile"
)

// ScoringDevice is a scorer's phone with its local log of one match.
type ScoringDevice struct {
	ID           uuid.UUID
	ScoringEpoch int
	Events       []api.PointEvent

	client   *Client
	matchID  uuid.UUID
	notation string
}

// OpenConsole returns a new device that has downloaded the match's log and epoch.
func (c *Client) OpenConsole(matchID uuid.UUID) *ScoringDevice {
	c.t.Helper()
	log := Decode[api.MatchLog](c.Get(fmt.Sprintf("/matches/%s/events", matchID)))
	device := &ScoringDevice{ID: uuid.New(), ScoringEpoch: log.Match.Snapshot.ScoringEpoch, Events: log.Events, client: c, matchID: matchID}
	for _, event := range log.Events {
		device.notation += notationByEventType[event.Type]
	}
	return device
}

var notationByEventType = map[rules.EventType]string{
	rules.EventPointHome: "H", rules.EventPointAway: "A", rules.EventTimeoutHome: "h", rules.EventTimeoutAway: "a",
	rules.EventFirstServeHome: "S", rules.EventFirstServeAway: "s", rules.EventSetEnd: "E", rules.EventUndo: "U",
}

// FormatSet returns the notation of a set that ends at the given score, its set_end included.
func FormatSet(homePoints, awayPoints int) string {
	return FormatRallies(homePoints, awayPoints) + "E"
}

// FormatRallies returns the notation of rallies that reach the given score with no earlier winner.
func FormatRallies(homePoints, awayPoints int) string {
	tiedPoints := min(homePoints, awayPoints)
	return strings.Repeat("HA", tiedPoints) + strings.Repeat("H", homePoints-tiedPoints) + strings.Repeat("A", awayPoints-tiedPoints)
}

// Record appends the events of notation, such as "HAhU", to the local log and returns them unsent.
func (d *ScoringDevice) Record(notation string) []api.PointEvent {
	d.client.t.Helper()
	d.notation += notation
	log, err := casefile.ParseEvents(d.notation)
	require.NoError(d.client.t, err)

	previousCount := len(d.Events)
	for _, event := range log[previousCount:] {
		pointEvent := api.PointEvent{ID: uuid.New(), Seq: len(d.Events) + 1, Type: event.Type, DeviceTime: time.Now()}
		if event.TargetSeq > 0 {
			pointEvent.TargetSeq = new(event.TargetSeq)
		}
		d.Events = append(d.Events, pointEvent)
	}
	return d.Events[previousCount:]
}

// Send posts events as one batch.
func (d *ScoringDevice) Send(events []api.PointEvent) *Response {
	d.client.t.Helper()
	batch := api.EventBatch{DeviceID: d.ID, ScoringEpoch: d.ScoringEpoch, Events: events}
	return d.client.Post(fmt.Sprintf("/matches/%s/events", d.matchID), batch)
}

// Score records notation, sends it, and fails the test unless the server accepts it.
func (d *ScoringDevice) Score(notation string) api.MatchSnapshot {
	d.client.t.Helper()
	return Decode[api.MatchSnapshot](d.Send(d.Record(notation)))
}
