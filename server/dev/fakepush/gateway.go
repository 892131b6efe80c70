// Package fakepush is a service.PushGateway that records what it is asked to do.
package fakepush

import (
	"context"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// Push is one recorded send.
type Push struct {
	Title string
	Body  string
}

// Gateway is safe for concurrent use.
type Gateway struct {
	mutex          sync.Mutex
	tokensByUserID map[uuid.UUID]string
	pushesByUserID map[uuid.UUID][]Push
}

// New returns a gateway that has recorded nothing.
func New() *Gateway {
	return &Gateway{tokensByUserID: map[uuid.UUID]string{}, pushesByUserID: map[uuid.UUID][]Push{}}
}

// Register records the user's token.
func (g *Gateway) Register(_ context.Context, userID uuid.UUID, token string) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.tokensByUserID[userID] = token
	return nil
}

// Send records a push, whether or not the user has a token.
func (g *Gateway) Send(_ context.Context, userID uuid.UUID, title, body string) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.pushesByUserID[userID] = append(g.pushesByUserID[userID], Push{Title: title, Body: body})
	return nil
}

// GetToken returns the user's latest registered token.
func (g *Gateway) GetToken(userID uuid.UUID) string {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return g.tokensByUserID[userID]
}

// ListPushes returns the user's pushes, oldest first.
func (g *Gateway) ListPushes(userID uuid.UUID) []Push {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.pushesByUserID[userID])
}
