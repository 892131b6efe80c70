// Package realtime delivers live updates to WebSocket clients, on this instance directly and on the
// others through Redis. docs/deployment.md describes what happens while Redis is down.
package realtime

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/semaphore"

	"sideout/api"
)

// Authoriser decides who may hold a socket and join a room.
type Authoriser interface {
	AuthoriseMatchRoom(ctx context.Context, userID, matchID uuid.UUID) (tournamentID uuid.UUID, err error)
	AuthoriseTournamentRoom(ctx context.Context, userID, tournamentID uuid.UUID) error
	// ListUsersWithoutAccess returns those of userIDs who may not join the rooms of the tournament.
	ListUsersWithoutAccess(ctx context.Context, tournamentID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error)
	// ListRevokedSessions returns those of sessionIDs that have ended.
	ListRevokedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error)
}

// Hub implements service.Broadcaster. None of those methods blocks.
type Hub struct {
	registry           *registry
	relay              *relay
	authoriser         Authoriser
	authorisationSlots *semaphore.Weighted

	backgroundContext context.Context
	stopBackground    context.CancelFunc
	backgroundTasks   sync.WaitGroup
	revalidations     *revalidationQueue
}

// NewHub returns a hub that exchanges events with every hub on the same Redis channel.
func NewHub(redisClient *redis.Client, channel string) *Hub {
	hub := &Hub{
		registry:           newRegistry(),
		authorisationSlots: semaphore.NewWeighted(maxConcurrentAuthorisations),
		revalidations:      newRevalidationQueue(),
	}
	hub.backgroundContext, hub.stopBackground = context.WithCancel(context.Background())
	hub.relay = newRelay(redisClient, channel, hub.applyEvent)
	return hub
}

// Start must be called before ServeSocket. It takes the authoriser, which NewHub cannot, because the
// service is built with the hub. It succeeds while Redis is down, and subscribes when Redis returns.
func (h *Hub) Start(authoriser Authoriser) {
	h.authoriser = authoriser
	firstAttemptDone := make(chan struct{})
	h.backgroundTasks.Go(func() { h.relay.runSubscriber(h.backgroundContext, firstAttemptDone) })
	h.backgroundTasks.Go(func() { h.relay.runPublisher(h.backgroundContext) })
	h.backgroundTasks.Go(func() { h.runRevalidations(h.backgroundContext) })
	<-firstAttemptDone
}

// Close tells every client to reconnect, and publishes the events that are still queued.
func (h *Hub) Close() {
	connections := h.registry.close()
	for _, connection := range connections {
		connection.requestClose(closeCodeRestart)
	}
	h.stopBackground()
	h.backgroundTasks.Wait()
	waitForClosure(connections)
}

// PublishMatch sends snapshot once to each socket that is in the match's room or its tournament's room.
func (h *Hub) PublishMatch(messageType api.MatchMessageType, snapshot api.MatchSnapshot) {
	h.publishEvent(event{
		Kind:         eventKindMatch,
		TournamentID: snapshot.TournamentID,
		MatchID:      snapshot.MatchID,
		Message:      marshalMessage(api.MatchMessage{Type: messageType, Snapshot: snapshot}),
	})
}

// PublishTournamentChange tells the tournament's room, and the rooms of its matches, to refetch.
func (h *Hub) PublishTournamentChange(tournamentID uuid.UUID) {
	h.publishEvent(event{Kind: eventKindTournamentChange, TournamentID: tournamentID})
}

// RevalidateTournamentAccess ends the subscriptions of users who have lost access to the tournament.
func (h *Hub) RevalidateTournamentAccess(tournamentID uuid.UUID) {
	h.publishEvent(event{Kind: eventKindAccessChange, TournamentID: tournamentID})
}

// CloseSession closes the sockets that the session opened.
func (h *Hub) CloseSession(sessionID uuid.UUID) {
	h.publishEvent(event{Kind: eventKindSessionEnd, SessionID: sessionID})
}

// CloseUserSessions closes all of the user's sockets.
func (h *Hub) CloseUserSessions(userID uuid.UUID) {
	h.publishEvent(event{Kind: eventKindUserEnd, UserID: userID})
}

func (h *Hub) publishEvent(outgoing event) {
	h.relay.enqueueEvent(outgoing)
	h.applyEvent(outgoing)
}
