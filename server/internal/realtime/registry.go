package realtime

import (
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

const maxRoomCount = 50

// subscription is one connection's membership of one room.
type subscription struct {
	room         room
	tournamentID uuid.UUID
}

// registry knows this instance's connections and their rooms. Every room belongs to a tournament, and
// so does every event that is sent to a room, so subscribers are indexed by tournament alone.
type registry struct {
	mutex         sync.RWMutex
	isClosed      bool
	subscriptions map[*connection][]subscription
	subscribers   map[uuid.UUID]map[*connection]struct{}
}

func newRegistry() *registry {
	return &registry{
		subscriptions: map[*connection][]subscription{},
		subscribers:   map[uuid.UUID]map[*connection]struct{}{},
	}
}

// addConnection reports false once the registry is closed.
func (r *registry) addConnection(added *connection) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isClosed {
		r.subscriptions[added] = nil
	}
	return !r.isClosed
}

func (r *registry) removeConnection(removed *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, held := range r.subscriptions[removed] {
		r.removeSubscriber(held.tournamentID, removed)
	}
	delete(r.subscriptions, removed)
}

// close refuses new connections and returns the open ones.
func (r *registry) close() []*connection {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isClosed = true
	return slices.Collect(maps.Keys(r.subscriptions))
}

// addSubscription reports false when subscriber holds maxRoomCount other rooms, or was removed.
func (r *registry) addSubscription(subscriber *connection, added subscription) bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	held, isRegistered := r.subscriptions[subscriber]
	if slices.Contains(held, added) {
		return true
	}
	if !isRegistered || len(held) >= maxRoomCount {
		return false
	}
	r.subscriptions[subscriber] = append(held, added)
	if r.subscribers[added.tournamentID] == nil {
		r.subscribers[added.tournamentID] = map[*connection]struct{}{}
	}
	r.subscribers[added.tournamentID][subscriber] = struct{}{}
	return true
}

// removeSubscriptions ends the subscriptions that isRemoved selects, and returns them.
func (r *registry) removeSubscriptions(subscriber *connection, isRemoved func(subscription) bool) []subscription {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	var kept, removed []subscription
	for _, held := range r.subscriptions[subscriber] {
		if isRemoved(held) {
			removed = append(removed, held)
		} else {
			kept = append(kept, held)
		}
	}
	for _, ended := range removed {
		r.subscriptions[subscriber] = kept
		if !slices.ContainsFunc(kept, func(held subscription) bool { return held.tournamentID == ended.tournamentID }) {
			r.removeSubscriber(ended.tournamentID, subscriber)
		}
	}
	return removed
}

func (r *registry) removeSubscriber(tournamentID uuid.UUID, subscriber *connection) {
	delete(r.subscribers[tournamentID], subscriber)
	if len(r.subscribers[tournamentID]) == 0 {
		delete(r.subscribers, tournamentID)
	}
}

func (r *registry) listConnections() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.subscriptions))
}

func (r *registry) listTournamentIDs() []uuid.UUID {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.subscribers))
}

// listTournamentSubscribers returns the connections in the tournament's room or in any of its matches' rooms.
func (r *registry) listTournamentSubscribers(tournamentID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.subscribers[tournamentID]))
}

// listMatchSubscribers returns the connections in the match's room or in its tournament's room.
func (r *registry) listMatchSubscribers(tournamentID, matchID uuid.UUID) []*connection {
	matchRoom, tournamentRoom := room{roomKindMatch, matchID}, room{roomKindTournament, tournamentID}
	coversMatch := func(held subscription) bool { return held.room == matchRoom || held.room == tournamentRoom }

	r.mutex.RLock()
	defer r.mutex.RUnlock()
	var subscribers []*connection
	for candidate := range r.subscribers[tournamentID] {
		if slices.ContainsFunc(r.subscriptions[candidate], coversMatch) {
			subscribers = append(subscribers, candidate)
		}
	}
	return subscribers
}
