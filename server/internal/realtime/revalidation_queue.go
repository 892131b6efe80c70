package realtime

import (
	"maps"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
)

// revalidationQueue collects the sessions and tournaments whose sockets must be authorised again.
// It holds each id once, so a burst of changes costs one check.
type revalidationQueue struct {
	// accessVersion increases with every tournament that is added.
	accessVersion atomic.Uint64
	hasWork       chan struct{}

	mutex         sync.Mutex
	sessionIDs    map[uuid.UUID]struct{}
	tournamentIDs map[uuid.UUID]struct{}
}

func newRevalidationQueue() *revalidationQueue {
	return &revalidationQueue{
		hasWork:       make(chan struct{}, 1),
		sessionIDs:    map[uuid.UUID]struct{}{},
		tournamentIDs: map[uuid.UUID]struct{}{},
	}
}

func (q *revalidationQueue) addSessions(sessionIDs ...uuid.UUID) {
	q.addIDs(q.sessionIDs, sessionIDs)
}

func (q *revalidationQueue) addTournaments(tournamentIDs ...uuid.UUID) {
	q.accessVersion.Add(1)
	q.addIDs(q.tournamentIDs, tournamentIDs)
}

func (q *revalidationQueue) addIDs(set map[uuid.UUID]struct{}, ids []uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	for _, id := range ids {
		set[id] = struct{}{}
	}
	select {
	case q.hasWork <- struct{}{}:
	default:
	}
}

func (q *revalidationQueue) takeAll() (sessionIDs, tournamentIDs []uuid.UUID) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	sessionIDs, tournamentIDs = slices.Collect(maps.Keys(q.sessionIDs)), slices.Collect(maps.Keys(q.tournamentIDs))
	clear(q.sessionIDs)
	clear(q.tournamentIDs)
	return sessionIDs, tournamentIDs
}
