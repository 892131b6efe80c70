package jobs_test

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"sideout/internal/jobs"
)

type fakeSweeper struct {
	deleteCount   atomic.Int32
	finaliseCount atomic.Int32
	isPanicking   bool
}

func (s *fakeSweeper) DeleteExpiredSignInData(context.Context) error {
	s.deleteCount.Add(1)
	return nil
}

func (s *fakeSweeper) FinaliseOverdueResults(context.Context) error {
	if s.finaliseCount.Add(1) == 1 && s.isPanicking {
		panic("the first run fails")
	}
	return nil
}

// runScheduler runs the jobs for duration on a fake clock.
func runScheduler(t *testing.T, sweeper *fakeSweeper, duration time.Duration) {
	t.Helper()
	synctest.Test(t, func(*testing.T) {
		scheduler := jobs.Start(sweeper)
		defer scheduler.Close()
		time.Sleep(duration)
		synctest.Wait()
	})
}

func TestJobsRunAtTheirIntervals(t *testing.T) {
	sweeper := &fakeSweeper{}

	runScheduler(t, sweeper, time.Hour)

	assert.EqualValues(t, 60, sweeper.finaliseCount.Load())
	assert.EqualValues(t, 6, sweeper.deleteCount.Load())
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	sweeper := &fakeSweeper{isPanicking: true}

	runScheduler(t, sweeper, 3*time.Minute)

	assert.EqualValues(t, 3, sweeper.finaliseCount.Load())
}
