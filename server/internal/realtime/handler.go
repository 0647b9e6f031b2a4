package realtime

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"twofoil/server/internal/apperror"
	"twofoil/server/internal/token"
)

const (
	authenticationTimeout = 10 * time.Second
	maxMessageBytes       = 2048
	bufferSizeBytes       = 512
)

var upgrader = websocket.Upgrader{
	// Small read buffers and pooled write buffers keep an idle socket small.
	ReadBufferSize:  bufferSizeBytes,
	WriteBufferSize: bufferSizeBytes,
	WriteBufferPool: &sync.Pool{},
	// Android sends an Origin header. No cookie authenticates a socket, so any origin is safe.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Handler serves GET /events.
type Handler struct {
	Hub    *Hub
	Signer token.Signer
	// CheckSession fails with apperror.Unauthorized if the session has ended.
	CheckSession func(ctx context.Context, sessionID uuid.UUID) error
}

// ServeHTTP returns once the socket is authenticated, which frees the request's buffers and stack.
func (h Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	authenticated, closeCode := h.authenticateSocket(request.Context(), connection)
	if authenticated == nil {
		closeConnection(connection, closeCode)
		return
	}
	go authenticated.runReader()
	go func() {
		code := authenticated.runWriter()
		h.Hub.removeSocket(authenticated)
		closeConnection(connection, code)
	}()
}

// authenticateSocket returns a socket that is in the hub, or nil and a close code.
func (h Handler) authenticateSocket(ctx context.Context, connection *websocket.Conn) (*socket, int) {
	connection.SetReadLimit(maxMessageBytes)
	var message struct {
		Type  string `json:"type"`
		Token string `json:"token"`
	}
	if connection.SetReadDeadline(time.Now().Add(authenticationTimeout)) != nil ||
		connection.ReadJSON(&message) != nil || message.Type != "authenticate" {
		return nil, websocket.ClosePolicyViolation
	}
	claims, err := h.Signer.Verify(token.SessionAudience, message.Token)
	if err != nil {
		return nil, CloseUnauthorized
	}
	// The socket is added before its session is checked, so no revocation can fall between the two.
	added := newSocket(connection, claims.UserID, claims.SessionID)
	if closeCode := h.Hub.addSocket(added); closeCode != 0 {
		return nil, closeCode
	}
	if err := h.CheckSession(ctx, claims.SessionID); err != nil {
		h.Hub.removeSocket(added)
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal && refusal.Code == apperror.Unauthorized {
			return nil, CloseUnauthorized
		}
		return nil, websocket.CloseTryAgainLater
	}
	return added, 0
}
