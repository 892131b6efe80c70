package main_test

import (
	"context"
	"log"
	"os"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/dev/serverprocess"
	"sideout/dev/simulator"
	"sideout/internal/apptest"
	"sideout/internal/config"
)

var binaryPath string

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "sideout-test-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	if binaryPath, err = serverprocess.BuildBinary(context.Background(), outputDirectory); err != nil {
		log.Panic(err)
	}
	apptest.RunTests(m)
}

// matchDay is a database with one assigned match. The test starts production instances on it.
type matchDay struct {
	apptest.AssignedMatch
	// server built the data. It takes no part in the scoring.
	server   *apptest.Server
	settings config.Config
	t        *testing.T
}

func createMatchDay(t *testing.T) *matchDay {
	t.Helper()
	server := apptest.Start(t)
	return &matchDay{AssignedMatch: server.CreateAssignedMatch(), server: server, settings: server.Settings, t: t}
}

func (d *matchDay) startInstance() *serverprocess.Process {
	d.t.Helper()
	settings := d.settings
	// A test runs up to two instances beside its own server, and all tests share PostgreSQL's connection limit.
	settings.DatabasePoolSize = 2
	instance, err := serverprocess.Start(binaryPath, settings)
	require.NoError(d.t, err)
	d.t.Cleanup(instance.Kill)
	return instance
}

func (d *matchDay) openConsole(target *loadBalancer) *simulator.Scorer {
	return simulator.NewScorer(simulator.Client{Token: d.Scorer.Token, SelectURL: target.selectURL}, d.Match)
}

// startSpectator returns once the spectator is in the match's room.
func (d *matchDay) startSpectator(target *loadBalancer) *simulator.Spectator {
	d.t.Helper()
	spectator := simulator.NewMatchSpectator(simulator.Client{Token: d.HomeCaptain.Token, SelectURL: target.selectURL}, d.ID)
	var running sync.WaitGroup
	running.Go(func() { spectator.Run(d.t.Context()) })
	d.t.Cleanup(running.Wait)
	apptest.WaitUntil(d.t, "the spectator to join", spectator.IsCurrent)
	return spectator
}

// scorePoints sends each point in its own request, retrying until it is acknowledged.
func (d *matchDay) scorePoints(scorer *simulator.Scorer, pointCount int) {
	d.t.Helper()
	for range pointCount {
		scorer.RecordAlternatingPoints(1)
		d.syncScorer(scorer)
	}
}

func (d *matchDay) syncScorer(scorer *simulator.Scorer) {
	d.t.Helper()
	ctx, cancel := context.WithTimeout(d.t.Context(), apptest.WaitTimeout)
	defer cancel()
	require.NoError(d.t, scorer.Sync(ctx))
}

// requireConvergence checks that the server holds each of the scorer's events once, and that every spectator shows them.
func (d *matchDay) requireConvergence(scorer *simulator.Scorer, spectators ...*simulator.Spectator) {
	d.t.Helper()
	d.syncScorer(scorer)
	for _, spectator := range spectators {
		apptest.WaitUntil(d.t, "the spectator to show the score", func() bool { return scorer.HasSameScore(spectator.GetSnapshot(d.ID)) })
	}
	require.NoError(d.t, scorer.VerifyServerLog(d.t.Context()))
}

// interruptBatch runs fault while the scorer's pending batch waits inside PostgreSQL for the match's
// row, then lets the write proceed. It returns the outcome of the scorer's request.
func (d *matchDay) interruptBatch(scorer *simulator.Scorer, fault func()) error {
	d.t.Helper()
	ctx, pool := d.t.Context(), d.server.Pool
	lock, err := pool.Begin(ctx)
	require.NoError(d.t, err)
	defer func() { _ = lock.Rollback(ctx) }()
	_, err = lock.Exec(ctx, "SELECT FROM matches WHERE id = $1 FOR UPDATE", d.ID)
	require.NoError(d.t, err)

	sendErrors := make(chan error, 1)
	go func() { sendErrors <- scorer.SendPending(ctx) }()
	d.server.WaitForBlockedQuery()
	fault()
	require.NoError(d.t, lock.Rollback(ctx))
	return <-sendErrors
}

// loadBalancer sends requests to its instances in turn, with no health check.
type loadBalancer struct {
	instances    atomic.Pointer[[]*serverprocess.Process]
	requestCount atomic.Int64
}

func routeTo(instances ...*serverprocess.Process) *loadBalancer {
	balancer := &loadBalancer{}
	balancer.setInstances(instances...)
	return balancer
}

func (b *loadBalancer) setInstances(instances ...*serverprocess.Process) {
	b.instances.Store(&instances)
}

func (b *loadBalancer) selectURL() string {
	instances := *b.instances.Load()
	return instances[int(b.requestCount.Add(1))%len(instances)].URL
}
