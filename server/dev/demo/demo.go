// Package demo fills an empty database with tournaments around Rimini, through the real service.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"sync/atomic"
	"time"

	"sideout/dev/inbox"
	"sideout/internal/app"
	"sideout/internal/service"
)

const timeZone = "Europe/Rome"

// Clock is the real time, except while Seed moves it back to record what happened earlier.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

func (c *Clock) setTime(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

type seeder struct {
	service *service.Service
	inbox   *inbox.Inbox
	clock   *Clock
	random  *rand.Rand
	// now is the real time at the venue when seeding began.
	now    time.Time
	people people
}

// Seed adds the demo data unless the database has users. application must read its time from clock.
func Seed(ctx context.Context, application *app.App, mailInbox *inbox.Inbox, clock *Clock) error {
	var hasUsers bool
	if err := application.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}
	defer clock.offset.Store(0)

	s := &seeder{
		service: application.Service, inbox: mailInbox, clock: clock,
		random: rand.New(rand.NewPCG(26, 2)), now: time.Now().In(location),
	}
	for _, step := range []func(context.Context) error{s.createPeople, s.seedFinishedTournament, s.seedLiveTournament, s.seedOpenTournaments} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed the demo data: %w", err)
		}
	}
	return nil
}
