package httpapi

import (
	"net/http"

	"github.com/google/uuid"
)

const socketPath = "/socket"

// SocketServer upgrades an authenticated request to a WebSocket.
type SocketServer interface {
	ServeSocket(w http.ResponseWriter, r *http.Request, userID, sessionID uuid.UUID)
}

func serveSocket(socketServer SocketServer) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		identity := getIdentity(r.Context())
		socketServer.ServeSocket(w, r, identity.UserID, identity.SessionID)
	}
}
