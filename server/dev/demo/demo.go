// Package demo fills an empty database with tournaments around Rimini, through the real service.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"sideout/dev/devclock"
	"sideout/dev/inbox"
	"sideout/internal/app"
	"sideout/internal/service"
)

const timeZone = "Europe/Rome"

type seeder struct {
	service *service.Service
	inbox   *inbox.Inbox
	clock   *devclock.Clock
	random  *rand.Rand
	// now is the time at the venue when seeding began.
	now    time.Time
	people people
}

// Seed adds the demo data unless the database has users. application must read its time from clock,
// which Seed moves back to record what happened earlier, and then restores.
func Seed(ctx context.Context, application *app.App, mailInbox *inbox.Inbox, clock *devclock.Clock) error {
	var hasUsers bool
	if err := application.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil || hasUsers {
		return err
	}
	location, err := time.LoadLocation(timeZone)
	if err != nil {
		return err
	}

	s := &seeder{
		service: application.Service, inbox: mailInbox, clock: clock,
		random: rand.New(rand.NewPCG(26, 2)), now: clock.Now().In(location),
	}
	startTime := time.Now()
	defer func() { s.setTime(s.now.Add(time.Since(startTime))) }()

	for _, step := range []func(context.Context) error{s.createPeople, s.seedFinishedTournament, s.seedLiveTournament, s.seedOpenTournaments} {
		if err := step(ctx); err != nil {
			return fmt.Errorf("seed the demo data: %w", err)
		}
	}
	return nil
}

func (s *seeder) setTime(instant time.Time) {
	s.clock.AdvanceClock(instant.Sub(s.clock.Now()))
}
