package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

// runSubscriber applies other instances' events until ctx is cancelled.
// It closes firstAttemptDone once the first attempt to subscribe has succeeded or failed.
func (r *relay) runSubscriber(ctx context.Context, firstAttemptDone chan<- struct{}) {
	endFirstAttempt := sync.OnceFunc(func() { close(firstAttemptDone) })
	isInOutage := false
	handleSubscribed := func() {
		endFirstAttempt()
		if isInOutage {
			isInOutage = false
			slog.Info("Redis subscription restored")
			r.applyEvent(event{Kind: eventKindResync})
		}
	}
	for {
		err := r.receiveEvents(ctx, handleSubscribed)
		endFirstAttempt()
		if !isInOutage && ctx.Err() == nil {
			slog.Warn("Redis subscription lost; receiving this instance's events only", "error", err)
		}
		isInOutage = true
		select {
		case <-ctx.Done():
			return
		case <-time.After(relayRetryInterval):
		}
	}
}

// receiveEvents holds one subscription and returns the error that ended it.
func (r *relay) receiveEvents(ctx context.Context, handleSubscribed func()) error {
	subscription := r.client.Subscribe(ctx, r.channel)
	defer subscription.Close()
	// Receive does not watch ctx; closing the subscription interrupts it.
	stopWatching := context.AfterFunc(ctx, func() { _ = subscription.Close() })
	defer stopWatching()

	if _, err := subscription.ReceiveTimeout(ctx, relayPingInterval); err != nil {
		return fmt.Errorf("subscribe: %w", err)
	}
	handleSubscribed()

	for {
		reply, err := subscription.ReceiveTimeout(ctx, relayPingInterval)
		if errors.Is(err, os.ErrDeadlineExceeded) {
			reply, err = pingSubscription(ctx, subscription)
		}
		if err != nil {
			return fmt.Errorf("receive: %w", err)
		}
		if message, ok := reply.(*redis.Message); ok {
			r.applyPayload(message.Payload)
		}
	}
}

// pingSubscription tells an idle connection from a dead one, and returns the next reply.
func pingSubscription(ctx context.Context, subscription *redis.PubSub) (any, error) {
	if err := subscription.Ping(ctx); err != nil {
		return nil, err
	}
	return subscription.ReceiveTimeout(ctx, relayPingInterval)
}

func (r *relay) applyPayload(payload string) {
	var incoming envelope
	if err := json.Unmarshal([]byte(payload), &incoming); err != nil {
		slog.Error("discarding a malformed relay message", "error", err)
		return
	}
	if incoming.InstanceID != r.instanceID {
		r.applyEvent(incoming.Event)
	}
}
