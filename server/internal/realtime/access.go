package realtime

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/service"
)

const (
	authorisationTimeout = 10 * time.Second
	// maxConcurrentAuthorisations keeps a burst of joins from taking the database connections that points need.
	maxConcurrentAuthorisations = 4
)

func (h *Hub) joinRoom(client *connection, target room) {
	roomName := new(target.String())
	accessVersion := h.revalidations.accessVersion.Load()
	tournamentID, err := h.authoriseRoom(client.userID, target)
	if refusal, isRefused := errors.AsType[*service.Error](err); isRefused {
		client.sendRefusal(roomName, refusal.Response.Code)
		return
	}
	if err != nil {
		h.closeUnverified(err, client)
		return
	}
	if !h.registry.addSubscription(client, subscription{room: target, tournamentID: tournamentID}) {
		client.sendRefusal(roomName, api.ErrorCodeRateLimited)
		return
	}
	client.sendControlMessage(api.ControlMessage{Type: api.ControlMessageTypeJoined, Room: roomName})

	// A revalidation that ran during the authorisation did not see this subscription.
	if h.revalidations.accessVersion.Load() != accessVersion {
		h.revalidateSubscribers(h.backgroundContext, tournamentID, client)
	}
}

func (h *Hub) authoriseRoom(userID uuid.UUID, target room) (tournamentID uuid.UUID, err error) {
	ctx, cancel := context.WithTimeout(h.backgroundContext, authorisationTimeout)
	defer cancel()
	if err := h.authorisationSlots.Acquire(ctx, 1); err != nil {
		return uuid.Nil, err
	}
	defer h.authorisationSlots.Release(1)
	if target.kind == roomKindMatch {
		return h.authoriser.AuthoriseMatchRoom(ctx, userID, target.id)
	}
	return target.id, h.authoriser.AuthoriseTournamentRoom(ctx, userID, target.id)
}

// runRevalidations works through the queue on one goroutine, so that it takes one database connection at most.
func (h *Hub) runRevalidations(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-h.revalidations.hasWork:
		}
		sessionIDs, tournamentIDs := h.revalidations.takeAll()
		h.revalidateSessions(ctx, sessionIDs)
		for _, tournamentID := range tournamentIDs {
			h.revalidateSubscribers(ctx, tournamentID, h.registry.listTournamentSubscribers(tournamentID)...)
		}
	}
}

func (h *Hub) revalidateSessions(ctx context.Context, sessionIDs []uuid.UUID) {
	if len(sessionIDs) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, authorisationTimeout)
	defer cancel()
	revokedIDs, err := h.authoriser.ListRevokedSessions(ctx, sessionIDs)
	if err != nil {
		h.closeUnverified(err, slices.DeleteFunc(h.registry.listConnections(), func(candidate *connection) bool {
			return !slices.Contains(sessionIDs, candidate.sessionID)
		})...)
		return
	}
	for _, revokedID := range revokedIDs {
		h.applyEvent(event{Kind: eventKindSessionEnd, SessionID: revokedID})
	}
}

// revalidateSubscribers takes one query for any number of subscribers.
func (h *Hub) revalidateSubscribers(ctx context.Context, tournamentID uuid.UUID, subscribers ...*connection) {
	if len(subscribers) == 0 {
		return
	}
	userIDs := make([]uuid.UUID, len(subscribers))
	for index, subscriber := range subscribers {
		userIDs[index] = subscriber.userID
	}
	deniedUserIDs, err := h.listUsersWithoutAccess(ctx, tournamentID, userIDs)
	if err != nil {
		h.closeUnverified(err, subscribers...)
		return
	}
	for _, subscriber := range subscribers {
		if slices.Contains(deniedUserIDs, subscriber.userID) {
			h.endSubscriptions(subscriber, tournamentID)
		}
	}
}

func (h *Hub) listUsersWithoutAccess(ctx context.Context, tournamentID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	ctx, cancel := context.WithTimeout(ctx, authorisationTimeout)
	defer cancel()
	if err := h.authorisationSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.authorisationSlots.Release(1)
	return h.authoriser.ListUsersWithoutAccess(ctx, tournamentID, userIDs)
}

func (h *Hub) endSubscriptions(subscriber *connection, tournamentID uuid.UUID) {
	isUnderTournament := func(held subscription) bool { return held.tournamentID == tournamentID }
	for _, ended := range h.registry.removeSubscriptions(subscriber, isUnderTournament) {
		subscriber.sendRefusal(new(ended.room.String()), api.ErrorCodeNotFound)
	}
}

// closeUnverified closes sockets whose access could not be checked. Their clients reconnect and join again.
func (h *Hub) closeUnverified(cause error, clients ...*connection) {
	if h.backgroundContext.Err() == nil {
		slog.Warn("closing sockets whose access could not be checked", "socketCount", len(clients), "error", cause)
	}
	for _, client := range clients {
		h.registry.removeConnection(client)
		client.requestClose(closeCodeTryAgain)
	}
}
