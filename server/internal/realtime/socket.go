package realtime

import (
	"encoding/json"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"sideout/api"
)

const (
	maxClientMessageBytes = 1024
	kernelSendBufferBytes = 32 << 10
	// maxMessagesPerSecond leaves room to leave and join maxRoomCount rooms at once.
	maxMessagesPerSecond = 4 * maxRoomCount
)

// The buffers are small and the write buffer is shared, because most of 10,000 sockets are idle.
var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   256,
	WriteBufferSize:  1024,
	WriteBufferPool:  &sync.Pool{},
	// The origin proves nothing here: sockets authenticate by bearer token, never by cookie.
	CheckOrigin: func(*http.Request) bool { return true },
}

// ServeSocket upgrades an authenticated request. It returns at once, which frees the request's buffers.
func (h *Hub) ServeSocket(w http.ResponseWriter, r *http.Request, userID, sessionID uuid.UUID) {
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		// Upgrade has answered the request.
		return
	}
	if tcpConnection, ok := socket.NetConn().(*net.TCPConn); ok {
		// Without a limit the kernel buffers megabytes for a client that has stopped reading.
		_ = tcpConnection.SetWriteBuffer(kernelSendBufferBytes)
	}
	opened := newConnection(socket, userID, sessionID)
	go opened.runWriteLoop()
	if !h.registry.addConnection(opened) {
		opened.requestClose(closeCodeRestart)
		return
	}
	// The session may have ended between its authentication and its registration here.
	h.revalidations.addSessions(sessionID)
	go h.runReadLoop(opened)
}

func (h *Hub) runReadLoop(client *connection) {
	defer client.requestClose(closeCodeTryAgain)
	defer h.registry.removeConnection(client)
	client.socket.SetReadLimit(maxClientMessageBytes)
	client.socket.SetPongHandler(func(string) error { return client.extendReadDeadline() })

	windowStart, messageCount := time.Now(), 0
	for messageCount < maxMessagesPerSecond && client.extendReadDeadline() == nil {
		_, payload, err := client.socket.ReadMessage()
		if err != nil {
			return
		}
		if time.Since(windowStart) >= time.Second {
			windowStart, messageCount = time.Now(), 0
		}
		messageCount++
		h.handleMessage(client, payload)
	}
}

func (h *Hub) handleMessage(client *connection, payload []byte) {
	var message api.ClientMessage
	if err := json.Unmarshal(payload, &message); err != nil {
		client.sendRefusal(nil, api.ErrorCodeValidationFailed)
		return
	}
	target, isRoomValid := parseRoom(message.Room)
	switch {
	case message.Type == api.ClientMessageTypePing:
		client.sendControlMessage(api.ControlMessage{Type: api.ControlMessageTypePong})
	case message.Type == api.ClientMessageTypeJoin && isRoomValid:
		h.joinRoom(client, target)
	case message.Type == api.ClientMessageTypeLeave && isRoomValid:
		h.registry.removeSubscriptions(client, func(held subscription) bool { return held.room == target })
	default:
		client.sendRefusal(message.Room, api.ErrorCodeValidationFailed)
	}
}
