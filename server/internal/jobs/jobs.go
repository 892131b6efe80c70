// Package jobs runs the periodic sweeps. Every instance runs every job, so each job's changes are conditional.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const jobTimeout = 5 * time.Minute

// Sweeper enforces the deadlines that PostgreSQL holds.
type Sweeper interface {
	DeleteExpiredSignInData(ctx context.Context) error
	FinaliseOverdueResults(ctx context.Context) error
}

// Scheduler runs the jobs until it is closed.
type Scheduler struct {
	cron       *cron.Cron
	cancelJobs context.CancelFunc
}

// Start returns a running scheduler. The caller closes it.
func Start(sweeper Sweeper) *Scheduler {
	ctx, cancelJobs := context.WithCancel(context.Background())
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// Recover is last, and so innermost: a panic that passed SkipIfStillRunning would stop its job for good.
	scheduler := cron.New(cron.WithLogger(logger), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	scheduler.Schedule(cron.Every(10*time.Minute), buildJob(ctx, "deleteExpiredSignInData", sweeper.DeleteExpiredSignInData))
	scheduler.Schedule(cron.Every(time.Minute), buildJob(ctx, "finaliseOverdueResults", sweeper.FinaliseOverdueResults))
	scheduler.Start()
	return &Scheduler{cron: scheduler, cancelJobs: cancelJobs}
}

// Close cancels the running jobs and waits for them. The next run, on any instance, continues their work.
func (s *Scheduler) Close() {
	s.cancelJobs()
	<-s.cron.Stop().Done()
}

func buildJob(ctx context.Context, name string, run func(context.Context) error) cron.FuncJob {
	return func() {
		jobContext, cancel := context.WithTimeout(ctx, jobTimeout)
		defer cancel()
		if err := run(jobContext); err != nil && ctx.Err() == nil {
			slog.ErrorContext(ctx, "run a job", "job", name, "error", err)
		}
	}
}
