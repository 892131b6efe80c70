package apptest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/socketclient"
)

// Socket is a client's live-update socket, which closes when its test ends.
type Socket struct {
	*socketclient.Socket

	t testing.TB
}

// OpenSocket connects with the client's token.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket, err := socketclient.Dial(c.t.Context(), c.baseURL, c.Token)
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = socket.Close() })
	return &Socket{Socket: socket, t: c.t}
}

// WatchMatch opens a socket that has joined the match's room.
func (c *Client) WatchMatch(matchID uuid.UUID) *Socket {
	c.t.Helper()
	socket := c.OpenSocket()
	require.NoError(c.t, socket.Join(socketclient.FormatMatchRoom(matchID), WaitTimeout))
	return socket
}

// WatchTournament opens a socket that has joined the tournament's room.
func (c *Client) WatchTournament(tournamentID uuid.UUID) *Socket {
	c.t.Helper()
	socket := c.OpenSocket()
	require.NoError(c.t, socket.Join(socketclient.FormatTournamentRoom(tournamentID), WaitTimeout))
	return socket
}

// ReadNext returns the next message.
func (s *Socket) ReadNext() socketclient.Message {
	s.t.Helper()
	message, err := s.Receive(WaitTimeout)
	require.NoError(s.t, err)
	return message
}

// ReadUntil skips messages until one has messageType, such as "point", and returns it.
func (s *Socket) ReadUntil(messageType string) socketclient.Message {
	s.t.Helper()
	for {
		if message := s.ReadNext(); message.Type == messageType {
			return message
		}
	}
}

// ReadPending returns every message that was sent before the call: a ping's answer queues behind them.
func (s *Socket) ReadPending() []socketclient.Message {
	s.t.Helper()
	require.NoError(s.t, s.Send(api.ClientMessageTypePing, ""))
	var messages []socketclient.Message
	for message := s.ReadNext(); message.Type != string(api.ControlMessageTypePong); message = s.ReadNext() {
		messages = append(messages, message)
	}
	return messages
}

// ReadCloseCode skips messages until the server closes the socket, and returns the close code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.Receive(WaitTimeout)
	}
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
