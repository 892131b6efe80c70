package realtime_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/tcpproxy"
)

// startProxiedInstance returns an instance whose own connections to Redis the proxy can cut.
func (d *deployment) startProxiedInstance() (*instance, *tcpproxy.Proxy) {
	proxy, err := tcpproxy.Start("tcp", d.redis.Addr())
	require.NoError(d.t, err)
	d.t.Cleanup(proxy.Close)
	return d.startInstanceOn(proxy.Address()), proxy
}

func TestPointReachesAnotherInstance(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	socket := deployment.startInstance().createSpectator().WatchMatch(matchID)

	deployment.startInstance().PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))

	assert.Equal(t, deployment.buildSnapshot(matchID), socket.ReadNext().Snapshot)
}

func TestInstanceIgnoresItsOwnRelayedPoint(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	publisher, other := deployment.startInstance(), deployment.startInstance()
	localSocket, remoteSocket := publisher.createSpectator().WatchMatch(matchID), other.createSpectator().WatchMatch(matchID)

	publisher.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))
	remoteSocket.ReadUntil("point")
	other.PublishTournamentChange(deployment.tournamentID)

	assert.Equal(t, "point", localSocket.ReadNext().Type)
	assert.Equal(t, "tournament_changed", localSocket.ReadNext().Type)
}

func TestClosingAUsersSessionsReachesAnotherInstance(t *testing.T) {
	deployment := createDeployment(t)
	user := deployment.startInstance().createSpectator()
	socket := user.WatchMatch(uuid.New())

	deployment.startInstance().CloseUserSessions(user.userID)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestShutdownPublishesTheQueuedPoints(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	socket := deployment.startInstance().createSpectator().WatchMatch(matchID)
	publisher := deployment.startInstance()

	for range 100 {
		publisher.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))
	}
	publisher.Close()

	for range 100 {
		require.Equal(t, "point", socket.ReadNext().Type)
	}
}

func TestLocalDeliveryContinuesWithoutRedis(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub, proxy := deployment.startProxiedInstance()
	socket := hub.createSpectator().WatchMatch(matchID)
	proxy.Disconnect()

	// This many points overflow the relay's queue.
	for range 5000 {
		hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))
		require.Equal(t, "point", socket.ReadNext().Type)
	}
}

func TestClientsRefetchWhenTheSubscriptionReturns(t *testing.T) {
	hub, proxy := createDeployment(t).startProxiedInstance()
	socket := hub.createSpectator().WatchMatch(uuid.New())

	proxy.Disconnect()
	proxy.Reconnect()

	assert.Equal(t, "refetch", socket.ReadNext().Type)
}

func TestClientsRefetchWhenAnotherInstanceFailedToPublish(t *testing.T) {
	deployment := createDeployment(t)
	socket := deployment.startInstance().createSpectator().WatchMatch(uuid.New())
	publisher, proxy := deployment.startProxiedInstance()

	proxy.Disconnect()
	for range 5000 {
		publisher.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(uuid.New()))
	}
	proxy.Reconnect()

	assert.Equal(t, "refetch", socket.ReadNext().Type)
}

func TestSignOutMissedDuringAnOutageClosesTheSocketAfterwards(t *testing.T) {
	deployment := createDeployment(t)
	hub, proxy := deployment.startProxiedInstance()
	user := hub.createSpectator()
	socket := user.WatchMatch(uuid.New())

	proxy.Disconnect()
	deployment.revokedSessionIDs.Store(user.sessionID, true)
	proxy.Reconnect()

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestAccessLostDuringAnOutageEndsTheSubscriptionAfterwards(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub, proxy := deployment.startProxiedInstance()
	user := hub.createSpectator()
	socket := user.WatchMatch(matchID)

	proxy.Disconnect()
	deployment.deniedUserIDs.Store(user.userID, true)
	proxy.Reconnect()

	assert.Equal(t, buildRefusal(matchID), socket.ReadUntil("refused"))
}
