package realtime

import (
	"strings"

	"github.com/google/uuid"
)

type roomKind string

const (
	roomKindMatch      roomKind = "match"
	roomKindTournament roomKind = "tournament"
)

type room struct {
	kind roomKind
	id   uuid.UUID
}

// parseRoom reads match:{id} or tournament:{id}.
func parseRoom(name *string) (parsed room, isValid bool) {
	if name == nil {
		return room{}, false
	}
	kind, rawID, _ := strings.Cut(*name, ":")
	id, err := uuid.Parse(rawID)
	parsed = room{kind: roomKind(kind), id: id}
	return parsed, err == nil && (parsed.kind == roomKindMatch || parsed.kind == roomKindTournament)
}

func (r room) String() string {
	return string(r.kind) + ":" + r.id.String()
}
