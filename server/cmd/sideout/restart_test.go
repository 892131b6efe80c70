package main_test

import (
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"sideout/dev/devdb"
	"sideout/dev/serverprocess"
	"sideout/internal/apptest"
)

func runCommand(t *testing.T, name string, arguments ...string) {
	t.Helper()
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s: %s", name, output)
}

func TestShutdownFinishesTheBatchInProgress(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	stopped, survivor := day.startInstance(), day.startInstance()
	scorer, spectator := day.openConsole(routeTo(stopped)), day.startSpectator(routeTo(survivor))
	scorer.RecordAlternatingPoints(10)

	var shutdown errgroup.Group
	sendError := day.interruptBatch(scorer, func() {
		shutdown.Go(stopped.Stop)
		apptest.WaitUntil(t, "the shutdown to begin", func() bool { return strings.Contains(readLog(t, stopped), "shutting down") })
	})

	require.NoError(t, sendError)
	require.NoError(t, shutdown.Wait())
	apptest.WaitUntil(t, "the spectator to show the score", func() bool { return scorer.HasSameScore(spectator.GetSnapshot(day.ID)) })
}

func TestRollingRestartOfTwoInstances(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	first, second := day.startInstance(), day.startInstance()
	balancer := routeTo(first, second)
	scorer, firstSpectator, secondSpectator := day.openConsole(balancer), day.startSpectator(balancer), day.startSpectator(balancer)

	// The balancer keeps sending requests to each instance while it stops.
	replaceInstance := func(stopped, other *serverprocess.Process) *serverprocess.Process {
		day.scorePoints(scorer, 5)
		var shutdown errgroup.Group
		shutdown.Go(stopped.Stop)
		day.scorePoints(scorer, 10)
		require.NoError(t, shutdown.Wait())
		replacement := day.startInstance()
		balancer.setInstances(replacement, other)
		return replacement
	}
	first = replaceInstance(first, second)
	replaceInstance(second, first)

	day.requireConvergence(scorer, firstSpectator, secondSpectator)
}

func TestScorerResendsWhatARestoredBackupLacks(t *testing.T) {
	t.Parallel()
	day := createMatchDay(t)
	lost := day.startInstance()
	balancer := routeTo(lost)
	scorer, spectator := day.openConsole(balancer), day.startSpectator(balancer)
	backupPath := filepath.Join(t.TempDir(), "sideout.dump")
	day.scorePoints(scorer, 10)
	runCommand(t, "pg_dump", "--format=custom", "--file", backupPath, day.settings.DatabaseURL)
	day.scorePoints(scorer, 10)

	lost.Kill()
	restoredURL, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(restoredURL)) })
	runCommand(t, "pg_restore", "--no-owner", "--exit-on-error", "--dbname", restoredURL, backupPath)
	day.settings.DatabaseURL = restoredURL
	balancer.setInstances(day.startInstance())
	apptest.WaitUntil(t, "the spectator to show the backup's score", func() bool { return spectator.GetSnapshot(day.ID).EventCount == 10 })
	day.scorePoints(scorer, 1)

	day.requireConvergence(scorer, spectator)
}
