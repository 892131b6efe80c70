package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	relayQueueCapacity = 4096
	relayBatchSize     = 256
	relayRetryInterval = 250 * time.Millisecond
	relayPingInterval  = 5 * time.Second
	relayFlushTimeout  = time.Second
)

// envelope is an event as it travels through Redis.
type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Event      event     `json:"event"`
}

// relay carries events between instances through Redis pub/sub, which loses messages during an outage.
// Whichever side notices a loss causes a resync event: the subscriber locally, the publisher everywhere else.
type relay struct {
	client     *redis.Client
	channel    string
	instanceID uuid.UUID
	applyEvent func(event)

	queue         chan event
	hasLostEvents atomic.Bool
}

func newRelay(client *redis.Client, channel string, applyEvent func(event)) *relay {
	return &relay{
		client:     client,
		channel:    channel,
		instanceID: uuid.New(),
		applyEvent: applyEvent,
		queue:      make(chan event, relayQueueCapacity),
	}
}

// enqueueEvent never blocks, so scoring runs at full speed while Redis is down.
func (r *relay) enqueueEvent(outgoing event) {
	select {
	case r.queue <- outgoing:
	default:
		r.hasLostEvents.Store(true)
	}
}

// runPublisher publishes queued events until ctx is cancelled, then flushes the queue.
func (r *relay) runPublisher(ctx context.Context) {
	retryTicker := time.NewTicker(relayRetryInterval)
	defer retryTicker.Stop()
	// A batch in flight at shutdown still completes; the client's own timeouts bound it.
	publishContext := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		select {
		case first := <-r.queue:
			r.publishEvents(publishContext, append([]event{first}, r.dequeueEvents(relayBatchSize)...))
		case <-retryTicker.C:
			r.publishEvents(publishContext, nil)
		case <-ctx.Done():
		}
	}
	flushContext, cancel := context.WithTimeout(publishContext, relayFlushTimeout)
	defer cancel()
	r.publishEvents(flushContext, r.dequeueEvents(relayQueueCapacity))
}

func (r *relay) dequeueEvents(maxCount int) []event {
	events := make([]event, min(len(r.queue), maxCount))
	for index := range events {
		events[index] = <-r.queue
	}
	return events
}

func (r *relay) publishEvents(ctx context.Context, events []event) {
	hadLostEvents := r.hasLostEvents.Swap(false)
	if hadLostEvents {
		events = append(events, event{Kind: eventKindResync})
	}
	if len(events) == 0 {
		return
	}
	_, err := r.client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, outgoing := range events {
			payload, err := json.Marshal(envelope{InstanceID: r.instanceID, Event: outgoing})
			if err != nil {
				return fmt.Errorf("marshal %s event: %w", outgoing.Kind, err)
			}
			pipeline.Publish(ctx, r.channel, payload)
		}
		return nil
	})
	if err == nil {
		return
	}
	r.hasLostEvents.Store(true)
	if !hadLostEvents {
		slog.Warn("publishing to Redis failed; other instances resync when it returns", "error", err)
	}
}
