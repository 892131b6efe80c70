package realtime

import (
	"encoding/json"

	"github.com/google/uuid"

	"sideout/api"
)

type eventKind string

const (
	eventKindMatch            eventKind = "match"
	eventKindTournamentChange eventKind = "tournament_change"
	eventKindAccessChange     eventKind = "access_change"
	eventKindSessionEnd       eventKind = "session_end"
	eventKindUserEnd          eventKind = "user_end"
	// eventKindResync means that any other event may have been lost.
	eventKindResync eventKind = "resync"
)

// event is something that every instance applies to its own sockets.
type event struct {
	Kind         eventKind       `json:"kind"`
	TournamentID uuid.UUID       `json:"tournamentId,omitzero"`
	MatchID      uuid.UUID       `json:"matchId,omitzero"`
	SessionID    uuid.UUID       `json:"sessionId,omitzero"`
	UserID       uuid.UUID       `json:"userId,omitzero"`
	Message      json.RawMessage `json:"message,omitempty"`
}

// applyEvent never blocks: it runs on the request's goroutine for this instance's own events.
func (h *Hub) applyEvent(applied event) {
	switch applied.Kind {
	case eventKindMatch:
		sendToAll(h.registry.listMatchSubscribers(applied.TournamentID, applied.MatchID), applied.Message)
	case eventKindTournamentChange:
		sendToAll(h.registry.listTournamentSubscribers(applied.TournamentID), marshalMessage(api.TournamentMessage{
			Type:         api.TournamentMessageTypeTournamentChanged,
			TournamentID: applied.TournamentID,
		}))
	case eventKindAccessChange:
		h.revalidations.addTournaments(applied.TournamentID)
	case eventKindSessionEnd:
		h.closeSignedOut(func(candidate *connection) bool { return candidate.sessionID == applied.SessionID })
	case eventKindUserEnd:
		h.closeSignedOut(func(candidate *connection) bool { return candidate.userID == applied.UserID })
	case eventKindResync:
		h.resyncConnections()
	}
}

// resyncConnections makes up for lost events: clients refetch, and all access is checked again.
func (h *Hub) resyncConnections() {
	connections := h.registry.listConnections()
	sendToAll(connections, marshalMessage(api.ControlMessage{Type: api.ControlMessageTypeRefetch}))
	for _, resynced := range connections {
		h.revalidations.addSessions(resynced.sessionID)
	}
	h.revalidations.addTournaments(h.registry.listTournamentIDs()...)
}

func (h *Hub) closeSignedOut(isSignedOut func(*connection) bool) {
	for _, candidate := range h.registry.listConnections() {
		if isSignedOut(candidate) {
			h.registry.removeConnection(candidate)
			candidate.requestClose(closeCodeSignedOut)
		}
	}
}
