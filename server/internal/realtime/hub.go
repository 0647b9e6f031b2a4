package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// The application's WebSocket close codes.
const (
	CloseUnauthorized   = 4401
	CloseTooManySockets = 4429
)

// Hub holds the authenticated sockets of one server instance.
type Hub struct {
	maxSocketsPerUser int

	mutex         sync.RWMutex
	isOnline      bool
	socketsByUser map[uuid.UUID][]*socket
	socketCount   int
}

// NewHub returns a Hub that refuses sockets until its Broker has subscribed.
func NewHub(maxSocketsPerUser int) *Hub {
	return &Hub{maxSocketsPerUser: maxSocketsPerUser, socketsByUser: map[uuid.UUID][]*socket{}}
}

// IsOnline reports whether the hub receives events and accepts sockets.
func (h *Hub) IsOnline() bool {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.isOnline
}

// CountSockets returns the number of authenticated sockets.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.socketCount
}

// addSocket returns the close code with which to refuse the socket, or 0 if it was added.
func (h *Hub) addSocket(added *socket) int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isOnline {
		return websocket.CloseTryAgainLater
	}
	if len(h.socketsByUser[added.userID]) >= h.maxSocketsPerUser {
		return CloseTooManySockets
	}
	h.socketsByUser[added.userID] = append(h.socketsByUser[added.userID], added)
	h.socketCount++
	return 0
}

func (h *Hub) removeSocket(removed *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	remaining := slices.DeleteFunc(h.socketsByUser[removed.userID], func(other *socket) bool { return other == removed })
	h.socketsByUser[removed.userID] = remaining
	if len(remaining) == 0 {
		delete(h.socketsByUser, removed.userID)
	}
	h.socketCount--
}

func (h *Hub) deliverEnvelope(envelope Envelope) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, userID := range envelope.UserIDs {
		for _, recipient := range h.socketsByUser[userID] {
			if !envelope.IsRevocation {
				recipient.enqueuePayload(envelope.Payload)
			} else if envelope.SessionID == nil || *envelope.SessionID == recipient.sessionID {
				recipient.requestClose(CloseUnauthorized)
			}
		}
	}
}

func (h *Hub) goOnline() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isOnline = true
}

// goOffline closes every socket, and reports whether the hub was online.
func (h *Hub) goOffline() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	wasOnline := h.isOnline
	h.isOnline = false
	for _, sockets := range h.socketsByUser {
		for _, closed := range sockets {
			closed.requestClose(websocket.CloseTryAgainLater)
		}
	}
	return wasOnline
}
