// Package realtime carries events through Redis to the WebSockets of every server instance.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// Redis channels are shared between database numbers, so each envelope names its users.
	channelName = "twofoil:events"

	publishQueueSize  = 16384
	maxPublishBatch   = 256
	publishTimeout    = 2 * time.Second
	redisPingInterval = 5 * time.Second
	receiveTimeout    = 3 * redisPingInterval
	resubscribeDelay  = 500 * time.Millisecond
)

// Envelope is one message between instances: a Payload for the users' sockets, or a revocation.
type Envelope struct {
	UserIDs []uuid.UUID     `json:"userIds"`
	Payload json.RawMessage `json:"payload,omitempty"`
	// IsRevocation closes the sockets of SessionID, or all of the users' if it is nil.
	IsRevocation bool       `json:"isRevocation,omitempty"`
	SessionID    *uuid.UUID `json:"sessionId,omitempty"`
}

// Broker publishes envelopes to Redis and passes those that it receives to a Hub.
type Broker struct {
	client *redis.Client
	hub    *Hub
	logger *slog.Logger
	queue  chan []byte
}

// NewBroker returns a Broker that does nothing until RunPublisher and RunSubscriber are called.
func NewBroker(client *redis.Client, hub *Hub, logger *slog.Logger) *Broker {
	return &Broker{client: client, hub: hub, logger: logger, queue: make(chan []byte, publishQueueSize)}
}

// Publish queues an envelope and never blocks, so a Redis outage does not slow requests.
func (b *Broker) Publish(envelope Envelope) {
	data, err := json.Marshal(envelope)
	if err != nil {
		b.logger.Error("event dropped: encoding failed", "error", err)
		return
	}
	select {
	case b.queue <- data:
	default:
		b.logger.Warn("event dropped: publish queue is full", "queue_size", publishQueueSize)
	}
}

// RunPublisher publishes queued envelopes in order. When ctx ends, it flushes the queue and returns.
func (b *Broker) RunPublisher(ctx context.Context) {
	for {
		select {
		case data := <-b.queue:
			b.publishBatch(context.WithoutCancel(ctx), data, maxPublishBatch)
		case <-ctx.Done():
			if len(b.queue) > 0 {
				b.publishBatch(context.WithoutCancel(ctx), <-b.queue, publishQueueSize)
			}
			return
		}
	}
}

func (b *Broker) publishBatch(ctx context.Context, first []byte, maxSize int) {
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	pipeline := b.client.Pipeline()
	pipeline.Publish(ctx, channelName, first)
	for len(b.queue) > 0 && pipeline.Len() < maxSize {
		pipeline.Publish(ctx, channelName, <-b.queue)
	}
	eventCount := pipeline.Len()
	if _, err := pipeline.Exec(ctx); err != nil {
		b.logger.WarnContext(ctx, "events dropped: publish failed", "event_count", eventCount, "error", err)
	}
}

// RunSubscriber feeds the hub until ctx ends. Without a subscription events would be lost unnoticed,
// so the hub then closes its sockets, which makes the apps poll and later refetch.
func (b *Broker) RunSubscriber(ctx context.Context) {
	for ctx.Err() == nil {
		err := b.receiveUntilFailure(ctx)
		if wasOnline := b.hub.goOffline(); wasOnline && ctx.Err() == nil {
			b.logger.WarnContext(ctx, "Redis subscription lost", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(resubscribeDelay):
		}
	}
}

func (b *Broker) receiveUntilFailure(ctx context.Context) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	subscription := b.client.Subscribe(ctx, channelName)
	go pingUntilDone(ctx, subscription)
	for {
		received, err := subscription.ReceiveTimeout(ctx, receiveTimeout)
		if err != nil {
			return err
		}
		switch message := received.(type) {
		case *redis.Subscription:
			b.hub.goOnline()
		case *redis.Message:
			var envelope Envelope
			if err := json.Unmarshal([]byte(message.Payload), &envelope); err != nil {
				return err
			}
			b.hub.deliverEnvelope(envelope)
		}
	}
}

// pingUntilDone keeps an idle subscription inside receiveTimeout, and closes it at the end.
func pingUntilDone(ctx context.Context, subscription *redis.PubSub) {
	defer subscription.Close()
	ticker := time.NewTicker(redisPingInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if subscription.Ping(ctx) != nil {
				return
			}
		}
	}
}
