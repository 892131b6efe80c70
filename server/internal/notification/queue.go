// Package notification delivers notifications in the background, as asynq tasks in Redis.
package notification

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"sideout/internal/service"
)

const (
	taskType = "notification"
	// bufferCapacity holds a notification for every player of two full tournaments.
	bufferCapacity = 8192
	maxRetryCount  = 10
	taskTimeout    = time.Minute
	flushTimeout   = 5 * time.Second
)

// Settings is shared by a Queue and its Worker.
type Settings struct {
	Redis *redis.Client
	// QueueName is the same on all instances that share a database.
	QueueName string
	// PollInterval is how often an idle worker looks for tasks. Retry delays are multiples of it.
	PollInterval time.Duration
}

// Queue implements service.Notifier. It buffers notifications in memory and moves them to Redis on
// its own goroutine, so a request never waits for Redis and a short outage loses nothing.
type Queue struct {
	settings Settings
	client   *asynq.Client
	buffer   chan service.Notification
	closing  chan struct{}
	closed   chan struct{}
}

// StartQueue returns a running queue. The caller closes it.
func StartQueue(settings Settings) *Queue {
	queue := &Queue{
		settings: settings,
		client:   asynq.NewClientFromRedisClient(settings.Redis),
		buffer:   make(chan service.Notification, bufferCapacity),
		closing:  make(chan struct{}),
		closed:   make(chan struct{}),
	}
	go queue.forwardNotifications()
	return queue
}

// Enqueue never blocks. It drops notification when the buffer is full.
func (q *Queue) Enqueue(notification service.Notification) {
	select {
	case q.buffer <- notification:
	default:
		slog.Warn("drop a notification: the buffer is full", "kind", notification.Kind)
	}
}

// Close moves the buffered notifications to Redis, and drops them if Redis is down.
func (q *Queue) Close() {
	close(q.closing)
	<-q.closed
}

func (q *Queue) forwardNotifications() {
	defer close(q.closed)
	for {
		select {
		case notification := <-q.buffer:
			q.createTaskWithRetries(notification)
		case <-q.closing:
			q.flushBuffer()
			return
		}
	}
}

func (q *Queue) createTaskWithRetries(notification service.Notification) {
	for q.createTask(context.Background(), notification) != nil {
		select {
		case <-time.After(q.settings.PollInterval):
		case <-q.closing:
			return
		}
	}
}

func (q *Queue) flushBuffer() {
	ctx, cancel := context.WithTimeout(context.Background(), flushTimeout)
	defer cancel()
	for len(q.buffer) > 0 {
		if err := q.createTask(ctx, <-q.buffer); err != nil {
			slog.Warn("drop buffered notifications at shutdown", "notificationCount", len(q.buffer)+1, "error", err)
			return
		}
	}
}

func (q *Queue) createTask(ctx context.Context, notification service.Notification) error {
	payload, err := json.Marshal(notification)
	if err != nil {
		return fmt.Errorf("marshal a notification: %w", err)
	}
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(taskType, payload),
		asynq.Queue(q.settings.QueueName), asynq.TaskID(notification.ID.String()),
		asynq.MaxRetry(maxRetryCount), asynq.Timeout(taskTimeout))
	// A conflict means that an earlier attempt succeeded and only its reply was lost.
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
