package realtime_test

import (
	"context"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/realtime"
	"sideout/internal/service"
)

// fakeAuthoriser puts every match in one tournament, which every user may see until they are denied.
type fakeAuthoriser struct {
	tournamentID      uuid.UUID
	deniedUserIDs     sync.Map
	revokedSessionIDs sync.Map
	// afterMatchCheck runs between a match room's check and its answer, which it may replace with an error.
	afterMatchCheck func() error
}

func (a *fakeAuthoriser) AuthoriseTournamentRoom(_ context.Context, userID, _ uuid.UUID) error {
	if _, isDenied := a.deniedUserIDs.Load(userID); isDenied {
		return service.NewError(api.ErrorCodeNotFound, "the user is denied")
	}
	return nil
}

func (a *fakeAuthoriser) AuthoriseMatchRoom(ctx context.Context, userID, _ uuid.UUID) (uuid.UUID, error) {
	err := a.AuthoriseTournamentRoom(ctx, userID, a.tournamentID)
	if err == nil && a.afterMatchCheck != nil {
		err = a.afterMatchCheck()
	}
	return a.tournamentID, err
}

func (a *fakeAuthoriser) ListUsersWithoutAccess(ctx context.Context, tournamentID uuid.UUID, userIDs []uuid.UUID) ([]uuid.UUID, error) {
	return slices.DeleteFunc(slices.Clone(userIDs), func(userID uuid.UUID) bool {
		return a.AuthoriseTournamentRoom(ctx, userID, tournamentID) == nil
	}), nil
}

func (a *fakeAuthoriser) ListRevokedSessions(_ context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return slices.DeleteFunc(slices.Clone(sessionIDs), func(sessionID uuid.UUID) bool {
		_, isRevoked := a.revokedSessionIDs.Load(sessionID)
		return !isRevoked
	}), nil
}

// deployment is the Redis server and the access rules that its instances share.
type deployment struct {
	*fakeAuthoriser
	redis *miniredis.Miniredis
	t     *testing.T
}

type instance struct {
	*realtime.Hub
	url string
	t   *testing.T
}

type spectator struct {
	*apptest.Client
	userID    uuid.UUID
	sessionID uuid.UUID
}

func createDeployment(t *testing.T) *deployment {
	t.Helper()
	return &deployment{fakeAuthoriser: &fakeAuthoriser{tournamentID: uuid.New()}, redis: miniredis.RunT(t), t: t}
}

func (d *deployment) startInstance() *instance {
	return d.startInstanceOn(d.redis.Addr())
}

// startInstanceOn serves a hub whose bearer tokens have the form userID.sessionID.
func (d *deployment) startInstanceOn(redisAddress string) *instance {
	redisClient := redis.NewClient(&redis.Options{Addr: redisAddress})
	d.t.Cleanup(func() { _ = redisClient.Close() })
	hub := realtime.NewHub(redisClient, "events")
	hub.Start(d.fakeAuthoriser)
	d.t.Cleanup(hub.Close)

	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		userID, sessionID, _ := strings.Cut(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "), ".")
		hub.ServeSocket(w, r, uuid.MustParse(userID), uuid.MustParse(sessionID))
	}))
	d.t.Cleanup(server.Close)
	return &instance{Hub: hub, url: server.URL, t: d.t}
}

func (d *deployment) buildSnapshot(matchID uuid.UUID) api.MatchSnapshot {
	return api.MatchSnapshot{MatchID: matchID, TournamentID: d.tournamentID, MatchVersion: 7, Status: api.MatchStatusLive}
}

func (i *instance) createSpectator() spectator {
	return i.createSession(uuid.New())
}

func (i *instance) createSession(userID uuid.UUID) spectator {
	sessionID := uuid.New()
	client := apptest.NewClient(i.t, i.url, userID.String()+"."+sessionID.String())
	return spectator{Client: client, userID: userID, sessionID: sessionID}
}
