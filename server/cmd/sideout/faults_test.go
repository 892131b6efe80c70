package main_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/serverprocess"
	"sideout/dev/simulator"
	"sideout/dev/tcpproxy"
	"sideout/internal/apptest"
)

// proxyDatabase routes the instances that start afterwards through a proxy that the test can cut.
func (d *matchDay) proxyDatabase() *tcpproxy.Proxy {
	d.t.Helper()
	network, address, err := serverprocess.GetDatabaseAddress(d.settings.DatabaseURL)
	require.NoError(d.t, err)
	proxy, err := tcpproxy.Start(network, address)
	require.NoError(d.t, err)
	d.t.Cleanup(proxy.Close)
	d.settings.DatabaseURL, err = serverprocess.RouteDatabaseURL(d.settings.DatabaseURL, proxy.Address())
	require.NoError(d.t, err)
	return proxy
}

// startOwnRedis gives the instances that start afterwards a Redis server that the test can stop.
func (d *matchDay) startOwnRedis() *miniredis.Miniredis {
	redisServer := miniredis.RunT(d.t)
	d.settings.RedisURL = "redis://" + redisServer.Addr()
	return redisServer
}

func TestServerKilledMidBatch(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	killed, survivor := day.startInstance(), day.startInstance()
	balancer := routeTo(killed)
	scorer := day.openConsole(balancer)
	localSpectator, remoteSpectator := day.startSpectator(balancer), day.startSpectator(routeTo(survivor))
	day.scorePoints(scorer, 5)

	scorer.RecordAlternatingPoints(200)
	require.Error(t, day.interruptBatch(scorer, killed.Kill))
	balancer.setInstances(survivor)

	day.requireConvergence(scorer, localSpectator, remoteSpectator)
}

func TestDatabaseConnectionsCutMidBatch(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	proxy := day.proxyDatabase()
	balancer := routeTo(day.startInstance())
	scorer, spectator := day.openConsole(balancer), day.startSpectator(balancer)
	day.scorePoints(scorer, 5)

	scorer.RecordAlternatingPoints(20)
	var refusal *simulator.ResponseError
	require.ErrorAs(t, day.interruptBatch(scorer, proxy.Disconnect), &refusal)
	require.Equal(t, http.StatusInternalServerError, refusal.StatusCode, "the device must be told to retry")
	proxy.Reconnect()

	day.requireConvergence(scorer, spectator)
}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	proxy := day.proxyDatabase()
	probe := apptest.NewClient(t, day.startInstance().URL, "")

	proxy.Disconnect()
	assert.Equal(t, http.StatusServiceUnavailable, probe.Get("/health/ready").StatusCode)
	assert.Equal(t, http.StatusNoContent, probe.Get("/health/live").StatusCode)

	proxy.Reconnect()
	apptest.WaitUntil(t, "readiness", func() bool { return probe.Get("/health/ready").IsSuccess() })
}

func TestRedisStoppedAndRestarted(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	redisServer := day.startOwnRedis()
	local, remote := routeTo(day.startInstance()), routeTo(day.startInstance())
	scorer, localSpectator, remoteSpectator := day.openConsole(local), day.startSpectator(local), day.startSpectator(remote)
	day.scorePoints(scorer, 5)

	redisServer.Close()
	day.scorePoints(scorer, 20)
	day.requireConvergence(scorer, localSpectator)
	redisServer.FlushAll()
	require.NoError(t, redisServer.Restart())

	day.requireConvergence(scorer, remoteSpectator)
}

func TestInstanceStartsAndScoresWithoutRedis(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	proxy, err := tcpproxy.Start("tcp", day.startOwnRedis().Addr())
	require.NoError(t, err)
	t.Cleanup(proxy.Close)
	proxy.Disconnect()
	day.settings.RedisURL = "redis://" + proxy.Address()

	balancer := routeTo(day.startInstance())
	scorer, spectator := day.openConsole(balancer), day.startSpectator(balancer)
	day.scorePoints(scorer, 5)

	day.requireConvergence(scorer, spectator)
}

func TestSMTPDown(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	instance := day.startInstance()
	spectator := day.startSpectator(routeTo(instance))

	day.server.Inbox.Close()
	apptest.NewClient(t, instance.URL, "").Post("/auth/code", api.SignInCodeRequest{Email: "giulia@example.com"}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)
	// Ending the match e-mails the confirmer.
	result := apptest.NewClient(t, instance.URL, day.Scorer.Token).OpenConsole(day.ID).Score(strings.Repeat(apptest.FormatSet(21, 15), 2))

	require.Equal(t, apptest.BuildSetScores(21, 15, 21, 15), result.SetScores)
	apptest.WaitUntil(t, "the spectator to show the result", func() bool {
		return spectator.GetSnapshot(day.ID).Status == api.MatchStatusAwaitingConfirmation
	})
}

func TestSpectatorWhoNeverReads(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	instance := day.startInstance()
	stalledSocket := apptest.NewClient(t, instance.URL, day.AwayCaptain.Token).WatchMatch(day.ID)
	scorer, spectator := day.openConsole(routeTo(instance)), day.startSpectator(routeTo(instance))

	// This many messages overflow the kernel's socket buffers and then the send queue.
	day.scorePoints(scorer, 1200)

	day.requireConvergence(scorer, spectator)
	assert.Equal(t, websocket.CloseAbnormalClosure, stalledSocket.ReadCloseCode())
}
