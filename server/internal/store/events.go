package store

import "github.com/google/uuid"

// Resource names data that a client caches.
type Resource string

// The values of ServerEvent.resources in openapi.yaml.
const (
	ResourceMe       Resource = "me"
	ResourceStates   Resource = "states"
	ResourceTrips    Resource = "trips"
	ResourceMemories Resource = "memories"
	ResourceComments Resource = "comments"
)

// Event is an InvalidationEvent, a NotificationEvent or a RevocationEvent.
type Event interface{ isEvent() }

// InvalidationEvent reports that the users' copies of the resources are stale.
type InvalidationEvent struct {
	UserIDs   []uuid.UUID
	Resources []Resource
}

// NotificationEvent reports a newly stored notification.
type NotificationEvent struct {
	Notification Notification
	PushToken    *string
}

// RevocationEvent reports the end of a session, or of all the user's if SessionID is nil.
type RevocationEvent struct {
	UserID    uuid.UUID
	SessionID *uuid.UUID
}

func (InvalidationEvent) isEvent() {}
func (NotificationEvent) isEvent() {}
func (RevocationEvent) isEvent()   {}

func (tx *transaction) addEvent(event Event) {
	tx.events = append(tx.events, event)
}

func (tx *transaction) invalidateResources(userIDs []uuid.UUID, resources ...Resource) {
	tx.addEvent(InvalidationEvent{UserIDs: userIDs, Resources: resources})
}
