package badinput_test

import (
	"math/rand/v2"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/socketclient"
	"sideout/internal/apptest"
)

func listBadSocketMessages(t *testing.T) [][]byte {
	t.Helper()
	var payloads [][]byte
	for _, text := range []string{
		"", "null", "[]", "{}", "7", "\xff\x00", strings.Repeat("[", 1000), `{"type":7}`, `{"type":"point"}`, `{"type":"join"}`,
		`{"type":"join","room":null}`, `{"type":"join","room":7}`, `{"type":"join","room":":"}`, `{"type":"leave","room":"match:"}`,
		`{"type":"join","room":"match:\u0000"}`, `{"type":"join","room":"team:` + uuid.NewString() + `"}`,
	} {
		payloads = append(payloads, []byte(text))
	}
	random := rand.New(rand.NewPCG(*seed, 0))
	for range 100 {
		payload, err := corruptJSON(random, api.ClientMessage{Type: api.ClientMessageTypeJoin, Room: new(socketclient.FormatMatchRoom(uuid.New()))})
		require.NoError(t, err)
		payloads = append(payloads, payload)
	}
	return payloads
}

func TestSocketRefusesEachBadMessageAndStaysOpen(t *testing.T) {
	t.Parallel()
	socket := apptest.Start(t).CreateUser("Giulia").OpenSocket()

	for index, payload := range listBadSocketMessages(t) {
		require.NoError(t, socket.WriteMessage([]int{websocket.TextMessage, websocket.BinaryMessage}[index%2], payload))

		require.Equal(t, "refused", socket.ReadNext().Type, "%q", payload)
	}
	assert.Empty(t, socket.ReadPending())
}

func TestSocketRefusesAnUnknownToken(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	_, err := socketclient.Dial(t.Context(), server.URL, "unknown")

	assert.Equal(t, &socketclient.HandshakeError{StatusCode: http.StatusUnauthorized}, err)
}

func TestSocketPathRefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	assert.Equal(t, http.StatusBadRequest, user.Get("/socket").StatusCode)
}
