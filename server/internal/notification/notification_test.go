package notification_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/alicebob/miniredis/v2/server"
	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/apptest"
	"sideout/internal/notification"
	"sideout/internal/service"
)

// fakeSender counts attempts, and fails the first mailFailureCount e-mails.
type fakeSender struct {
	pushError        error
	mailFailureCount int32
	pushCount        atomic.Int32
	mailCount        atomic.Int32
}

func (s *fakeSender) SendNotificationPush(context.Context, service.Notification) error {
	s.pushCount.Add(1)
	return s.pushError
}

func (s *fakeSender) SendNotificationMail(context.Context, service.Notification) error {
	if s.mailCount.Add(1) <= s.mailFailureCount {
		return errors.New("the relay is down")
	}
	return nil
}

func createSettings(t *testing.T) (notification.Settings, *miniredis.Miniredis) {
	t.Helper()
	redisServer := miniredis.RunT(t)
	client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
	t.Cleanup(func() { _ = client.Close() })
	return notification.Settings{Redis: client, QueueName: "notifications", PollInterval: 10 * time.Millisecond}, redisServer
}

func startWorker(t *testing.T, settings notification.Settings, sender *fakeSender) {
	t.Helper()
	worker, err := notification.StartWorker(settings, sender)
	require.NoError(t, err)
	t.Cleanup(worker.Close)
}

// enqueueAndWait returns once queued has passed through Redis and its task has left the queue.
func enqueueAndWait(t *testing.T, settings notification.Settings, queued service.Notification) {
	t.Helper()
	queue := notification.StartQueue(settings)
	queue.Enqueue(queued)
	queue.Close()
	inspector := asynq.NewInspectorFromRedisClient(settings.Redis)
	apptest.WaitUntil(t, "the task to complete", func() bool {
		_, err := inspector.GetTaskInfo(settings.QueueName, queued.ID.String())
		return errors.Is(err, asynq.ErrTaskNotFound)
	})
}

func buildNotification() service.Notification {
	return service.Notification{ID: uuid.New(), UserID: uuid.New()}
}

func TestTaskThatRunsTwiceDeliversOnce(t *testing.T) {
	settings, _ := createSettings(t)
	sender, queued := &fakeSender{}, buildNotification()
	startWorker(t, settings, sender)

	enqueueAndWait(t, settings, queued)
	enqueueAndWait(t, settings, queued)

	assert.EqualValues(t, 1, sender.pushCount.Load())
	assert.EqualValues(t, 1, sender.mailCount.Load())
}

func TestFailedMailIsRetriedWithoutASecondPush(t *testing.T) {
	settings, _ := createSettings(t)
	sender := &fakeSender{mailFailureCount: 2}
	startWorker(t, settings, sender)

	enqueueAndWait(t, settings, buildNotification())

	assert.EqualValues(t, 3, sender.mailCount.Load())
	assert.EqualValues(t, 1, sender.pushCount.Load())
}

func TestFailedPushIsLostAndTheMailStillGoes(t *testing.T) {
	settings, _ := createSettings(t)
	sender := &fakeSender{pushError: errors.New("the vendor is down")}
	startWorker(t, settings, sender)

	enqueueAndWait(t, settings, buildNotification())

	assert.EqualValues(t, 1, sender.pushCount.Load())
	assert.EqualValues(t, 1, sender.mailCount.Load())
}

func TestNotificationQueuedDuringAnOutageIsDeliveredAfterwards(t *testing.T) {
	settings, redisServer := createSettings(t)
	var refusedCount atomic.Int32
	redisServer.Server().SetPreHook(func(peer *server.Peer, _ string, _ ...string) bool {
		refusedCount.Add(1)
		peer.WriteError("ERR the server is unavailable")
		return true
	})
	queue := notification.StartQueue(settings)
	t.Cleanup(queue.Close)
	queue.Enqueue(buildNotification())
	apptest.WaitUntil(t, "several refused commands", func() bool { return refusedCount.Load() > 10 })

	redisServer.Server().SetPreHook(nil)
	sender := &fakeSender{}
	startWorker(t, settings, sender)

	apptest.WaitUntil(t, "the e-mail", func() bool { return sender.mailCount.Load() == 1 })
}
