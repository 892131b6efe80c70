package notification

import (
	"context"

	"github.com/google/uuid"
)

// UnsetPushGateway is the service.PushGateway of a deployment without a push vendor. It sends nothing.
type UnsetPushGateway struct{}

// Register does nothing; the service has already stored the token with the user.
func (UnsetPushGateway) Register(context.Context, uuid.UUID, string) error { return nil }

// Send does nothing.
func (UnsetPushGateway) Send(context.Context, uuid.UUID, string, string) error { return nil }
