// Package socketclient speaks the client's side of the live-update socket, for tests and the benchmark.
package socketclient

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"sideout/api"
)

// Message has the fields of every kind of api.ServerMessage.
type Message struct {
	Type         string            `json:"type"`
	Room         string            `json:"room"`
	Code         api.ErrorCode     `json:"code"`
	TournamentID uuid.UUID         `json:"tournamentId"`
	Snapshot     api.MatchSnapshot `json:"snapshot"`
}

// HandshakeError reports an upgrade that the server answered with another status.
type HandshakeError struct {
	StatusCode int
}

func (e *HandshakeError) Error() string {
	return fmt.Sprintf("socket handshake answered with status %d", e.StatusCode)
}

// Socket allows one reader and one writer at a time.
type Socket struct {
	*websocket.Conn
}

var dialer = websocket.Dialer{HandshakeTimeout: 30 * time.Second, ReadBufferSize: 1024, WriteBufferSize: 256}

// FormatMatchRoom returns the name of a match's room.
func FormatMatchRoom(matchID uuid.UUID) string { return "match:" + matchID.String() }

// FormatTournamentRoom returns the name of a tournament's room.
func FormatTournamentRoom(tournamentID uuid.UUID) string {
	return "tournament:" + tournamentID.String()
}

// Dial opens the socket of the API at baseURL, which starts with http.
func Dial(ctx context.Context, baseURL, token string) (*Socket, error) {
	socketURL := "ws" + strings.TrimPrefix(baseURL, "http") + "/socket"
	connection, response, err := dialer.DialContext(ctx, socketURL, http.Header{"Authorization": {"Bearer " + token}})
	if response != nil {
		defer response.Body.Close()
		if err != nil {
			return nil, &HandshakeError{StatusCode: response.StatusCode}
		}
	}
	if err != nil {
		return nil, fmt.Errorf("dial socket: %w", err)
	}
	return &Socket{connection}, nil
}

// Send writes one api.ClientMessage. An empty room is left out.
func (s *Socket) Send(messageType api.ClientMessageType, room string) error {
	message := api.ClientMessage{Type: messageType}
	if room != "" {
		message.Room = &room
	}
	return s.WriteJSON(message)
}

// Receive returns the next message. After an error, a timeout included, the socket is unusable.
func (s *Socket) Receive(timeout time.Duration) (Message, error) {
	if err := s.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return Message{}, err
	}
	_, payload, err := s.ReadMessage()
	if err != nil {
		return Message{}, err
	}
	var message Message
	err = json.Unmarshal(payload, &message)
	return message, err
}

// Join returns once the server has accepted the subscription, skipping any update that arrives first.
func (s *Socket) Join(room string, timeout time.Duration) error {
	if err := s.Send(api.ClientMessageTypeJoin, room); err != nil {
		return err
	}
	for {
		message, err := s.Receive(timeout)
		switch {
		case err != nil:
			return fmt.Errorf("join %s: %w", room, err)
		case message.Type == string(api.ControlMessageTypeRefused):
			return fmt.Errorf("join %s: refused with %s", room, message.Code)
		case message.Type == string(api.ControlMessageTypeJoined):
			return nil
		}
	}
}
