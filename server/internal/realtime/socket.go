package realtime

import (
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

const (
	heartbeatInterval = 25 * time.Second
	pongTimeout       = 2*heartbeatInterval + writeTimeout
	writeTimeout      = 10 * time.Second
	sendQueueSize     = 64
)

var (
	readyPayload     = []byte(`{"type":"ready"}`)
	heartbeatPayload = []byte(`{"type":"heartbeat"}`)
)

type socket struct {
	connection *websocket.Conn
	userID     uuid.UUID
	sessionID  uuid.UUID
	sendQueue  chan []byte
	closeCode  chan int
}

func newSocket(connection *websocket.Conn, userID, sessionID uuid.UUID) *socket {
	return &socket{
		connection: connection,
		userID:     userID,
		sessionID:  sessionID,
		sendQueue:  make(chan []byte, sendQueueSize),
		closeCode:  make(chan int, 1),
	}
}

// enqueuePayload never blocks: a client that does not keep up is disconnected.
func (s *socket) enqueuePayload(payload []byte) {
	select {
	case s.sendQueue <- payload:
	default:
		s.requestClose(websocket.CloseTryAgainLater)
	}
}

// requestClose makes the writer close the socket. The first code wins.
func (s *socket) requestClose(code int) {
	select {
	case s.closeCode <- code:
	default:
	}
}

// runReader discards messages. Reading is what processes pongs and detects a closed connection.
func (s *socket) runReader() {
	defer s.requestClose(websocket.CloseNormalClosure)
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = s.connection.NextReader()
	}
}

// runWriter sends the ready message and then events, and returns the code with which to close.
func (s *socket) runWriter() int {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()
	for err := s.writeMessage(websocket.TextMessage, readyPayload); err == nil; {
		select {
		case code := <-s.closeCode:
			return code
		case payload := <-s.sendQueue:
			err = s.writeMessage(websocket.TextMessage, payload)
		case <-ticker.C:
			if err = s.writeMessage(websocket.PingMessage, nil); err == nil {
				err = s.writeMessage(websocket.TextMessage, heartbeatPayload)
			}
		}
	}
	return websocket.CloseGoingAway
}

func (s *socket) writeMessage(messageType int, payload []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(messageType, payload)
}

// closeConnection ignores errors, because the peer may already be gone.
func closeConnection(connection *websocket.Conn, code int) {
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(writeTimeout))
	_ = connection.Close()
}
