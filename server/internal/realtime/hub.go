// Package realtime relays refetch hints between processes through Redis pub/sub.
package realtime

import (
	"context"
	"encoding/json"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const subscriberBufferSize = 64

// Topic names what changed. Each feature declares its topics beside its use case.
type Topic string

// The topics of the connection itself.
const (
	// TopicConnected confirms that a WebSocket is authenticated and subscribed.
	TopicConnected Topic = "connected"
	// TopicRevocation makes each of the user's WebSockets check its token. It is not forwarded.
	TopicRevocation Topic = "revocation"
)

// Event holds IDs only, never content.
type Event struct {
	UserID uuid.UUID `json:"userId"`
	Topic  Topic     `json:"topic"`
	ID     uuid.UUID `json:"id"`
}

// Hub publishes events and delivers them to the subscribers in this process.
type Hub struct {
	redisClient         redis.UniversalClient
	channelName         string
	mutex               sync.Mutex
	subscribersByUserID map[uuid.UUID][]chan Event
}

// NewHub builds a Hub on redisClient, which the caller closes.
func NewHub(redisClient redis.UniversalClient, namespace string) *Hub {
	return &Hub{redisClient: redisClient, channelName: namespace + ":events", subscribersByUserID: map[uuid.UUID][]chan Event{}}
}

// PublishEvent sends event to the hubs of all processes.
func (h *Hub) PublishEvent(ctx context.Context, event Event) error {
	payload, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return h.redisClient.Publish(ctx, h.channelName, payload).Err()
}

// Run delivers events until ctx ends. The Redis client resubscribes after an outage.
func (h *Hub) Run(ctx context.Context) {
	subscription := h.redisClient.Subscribe(ctx, h.channelName)
	context.AfterFunc(ctx, func() { subscription.Close() })
	for message := range subscription.Channel() {
		var event Event
		if json.Unmarshal([]byte(message.Payload), &event) == nil {
			h.deliverEvent(event)
		}
	}
}

// Subscribe returns the events of userID until unsubscribe is called.
func (h *Hub) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriberBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribersByUserID[userID] = append(h.subscribersByUserID[userID], subscriber)
	return subscriber, func() { h.removeSubscriber(userID, subscriber) }
}

func (h *Hub) removeSubscriber(userID uuid.UUID, subscriber chan Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscribersByUserID[userID] = slices.DeleteFunc(h.subscribersByUserID[userID], func(other chan Event) bool { return other == subscriber })
	if len(h.subscribersByUserID[userID]) == 0 {
		delete(h.subscribersByUserID, userID)
	}
}

// deliverEvent skips a subscriber whose buffer is full, so that a slow phone delays nobody else.
func (h *Hub) deliverEvent(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscriber := range h.subscribersByUserID[event.UserID] {
		select {
		case subscriber <- event:
		default:
		}
	}
}
