package realtime

import (
	"encoding/json"
	"fmt"

	"sideout/api"
)

type serverMessage interface {
	api.MatchMessage | api.TournamentMessage | api.ControlMessage
}

// marshalMessage panics on an error, which only a defect in the generated types could cause.
func marshalMessage[Message serverMessage](message Message) []byte {
	payload, err := json.Marshal(message)
	if err != nil {
		panic(fmt.Errorf("marshal %T: %w", message, err))
	}
	return payload
}

// sendToAll shares one payload among all connections.
func sendToAll(connections []*connection, payload []byte) {
	for _, recipient := range connections {
		recipient.sendPayload(&payload)
	}
}

func (c *connection) sendControlMessage(message api.ControlMessage) {
	c.sendPayload(new(marshalMessage(message)))
}

func (c *connection) sendRefusal(roomName *string, code api.ErrorCode) {
	c.sendControlMessage(api.ControlMessage{Type: api.ControlMessageTypeRefused, Room: roomName, Code: &code})
}
