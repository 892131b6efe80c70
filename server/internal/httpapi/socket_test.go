package httpapi_test

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"sideout/internal/apptest"
)

func TestSignOutClosesTheSessionsSocket(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")
	socket := user.OpenSocket()

	user.Delete("/auth/session").RequireSuccess()

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}
