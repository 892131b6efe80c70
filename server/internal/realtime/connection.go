package realtime

import (
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	sendQueueCapacity = 256
	writeTimeout      = 10 * time.Second
	pingInterval      = 30 * time.Second
	// readTimeout outlasts two unanswered pings.
	readTimeout = 2*pingInterval + writeTimeout
	// closureTimeout bounds how long shutdown waits for close frames to be written.
	closureTimeout = time.Second
)

const (
	closeCodeRestart   = websocket.CloseServiceRestart
	closeCodeSignedOut = websocket.ClosePolicyViolation
	closeCodeTryAgain  = websocket.CloseTryAgainLater
)

// connection is one client's socket. Its write loop is the socket's only writer.
type connection struct {
	socket    *websocket.Conn
	userID    uuid.UUID
	sessionID uuid.UUID

	// sendQueue holds pointers, which take a third of the memory of slices in each idle connection.
	sendQueue     chan *[]byte
	closeRequests chan int
	closed        chan struct{}
}

func newConnection(socket *websocket.Conn, userID, sessionID uuid.UUID) *connection {
	return &connection{
		socket:        socket,
		userID:        userID,
		sessionID:     sessionID,
		sendQueue:     make(chan *[]byte, sendQueueCapacity),
		closeRequests: make(chan int, 1),
		closed:        make(chan struct{}),
	}
}

// sendPayload never blocks. A client that lets its queue fill is dropped, and refetches when it reconnects.
func (c *connection) sendPayload(payload *[]byte) {
	select {
	case c.sendQueue <- payload:
	default:
		_ = c.socket.Close()
	}
}

// requestClose has the write loop send a close frame with code and close the socket. The first request wins.
func (c *connection) requestClose(code int) {
	select {
	case c.closeRequests <- code:
	default:
	}
}

func (c *connection) runWriteLoop() {
	defer close(c.closed)
	defer c.socket.Close()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for err := error(nil); err == nil; {
		select {
		case payload := <-c.sendQueue:
			err = c.writeFrame(websocket.TextMessage, *payload)
		case <-pingTicker.C:
			err = c.writeFrame(websocket.PingMessage, nil)
		case code := <-c.closeRequests:
			// The socket closes whether or not the client can still be told why.
			_ = c.writeFrame(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
			return
		}
	}
}

func (c *connection) writeFrame(frameType int, payload []byte) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(frameType, payload)
}

func (c *connection) extendReadDeadline() error {
	return c.socket.SetReadDeadline(time.Now().Add(readTimeout))
}

// waitForClosure waits for each write loop to end, and drops the clients that are not reading.
func waitForClosure(connections []*connection) {
	timer := time.AfterFunc(closureTimeout, func() {
		for _, remaining := range connections {
			_ = remaining.socket.Close()
		}
	})
	defer timer.Stop()
	for _, closing := range connections {
		<-closing.closed
	}
}
