package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"sideout/internal/service"
)

const (
	workerConcurrency = 4
	// deliveryMarkerLifetime outlasts a task's last retry.
	deliveryMarkerLifetime = 24 * time.Hour
)

// Sender delivers a notification under its user's preferences.
type Sender interface {
	SendNotificationPush(ctx context.Context, notification service.Notification) error
	SendNotificationMail(ctx context.Context, notification service.Notification) error
}

// Worker runs the tasks that any instance's Queue has created.
type Worker struct {
	settings Settings
	sender   Sender
	server   *asynq.Server
}

// StartWorker returns a running worker, also while Redis is down. The caller closes it.
func StartWorker(settings Settings, sender Sender) (*Worker, error) {
	worker := &Worker{settings: settings, sender: sender}
	worker.server = asynq.NewServerFromRedisClient(settings.Redis, asynq.Config{
		Concurrency:              workerConcurrency,
		Queues:                   map[string]int{settings.QueueName: 1},
		TaskCheckInterval:        settings.PollInterval,
		DelayedTaskCheckInterval: 5 * settings.PollInterval,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return 10 * settings.PollInterval << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			slog.WarnContext(ctx, "deliver a notification", "error", err)
		}),
		Logger:   asynqLogger{},
		LogLevel: asynq.WarnLevel,
	})
	if err := worker.server.Start(asynq.HandlerFunc(worker.processTask)); err != nil {
		return nil, fmt.Errorf("start the notification worker: %w", err)
	}
	return worker, nil
}

// Close waits for running tasks. Those that do not finish in time return to the queue.
func (w *Worker) Close() {
	w.server.Shutdown()
}

// processTask retries a failed e-mail. A failed push is lost, because it is only useful at once.
func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	var notification service.Notification
	if err := json.Unmarshal(task.Payload(), &notification); err != nil {
		return fmt.Errorf("unmarshal a notification: %w: %w", err, asynq.SkipRetry)
	}
	err := w.deliverOnce(ctx, "push", notification, func() error {
		if err := w.sender.SendNotificationPush(ctx, notification); err != nil {
			slog.WarnContext(ctx, "push a notification", "kind", notification.Kind, "error", err)
		}
		return nil
	})
	if err != nil {
		return err
	}
	return w.deliverOnce(ctx, "mail", notification, func() error {
		return w.sender.SendNotificationMail(ctx, notification)
	})
}

// deliverOnce skips a channel that an earlier run has delivered on, since asynq may run a task again.
func (w *Worker) deliverOnce(ctx context.Context, channel string, notification service.Notification, deliver func() error) error {
	markerKey := fmt.Sprintf("%s:delivered:%s:%s", w.settings.QueueName, channel, notification.ID)
	markerCount, err := w.settings.Redis.Exists(ctx, markerKey).Result()
	if err != nil || markerCount > 0 {
		return err
	}
	if err := deliver(); err != nil {
		return err
	}
	return w.settings.Redis.Set(ctx, markerKey, 1, deliveryMarkerLifetime).Err()
}
