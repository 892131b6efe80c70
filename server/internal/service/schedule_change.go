package service

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// maxPostponementYears bounds a match's date. It may pass endDate, as an overrunning schedule does.
const maxPostponementYears = 1

// RescheduleMatch moves a match that has not started to another time or court.
func (s *Service) RescheduleMatch(ctx context.Context, userID, matchID uuid.UUID, slot api.MatchSlot) (api.Match, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Match, error) {
		tournament, match, err := lockOrganizedMatch(ctx, tx, userID, matchID, api.MatchStatusScheduled)
		if err != nil {
			return api.Match{}, err
		}
		scheduledAt, err := resolveMatchSlot(ctx, tx, tournament, slot)
		if err != nil {
			return api.Match{}, err
		}
		if match.CourtID == slot.CourtID && match.ScheduledAt.Equal(scheduledAt) {
			return loadMatch(ctx, tx.Queries, matchID)
		}
		if err := tx.UpdateMatchSlot(ctx, database.UpdateMatchSlotParams{ID: matchID, CourtID: slot.CourtID, ScheduledAt: scheduledAt}); err != nil {
			return api.Match{}, err
		}
		moved, err := loadMatch(ctx, tx.Queries, matchID)
		if err != nil {
			return api.Match{}, err
		}
		if err := requireNoClash(ctx, tx, tournament, moved); err != nil {
			return api.Match{}, err
		}
		tx.publishTournamentChange(tournament.ID)
		body := fmt.Sprintf("%s at %s has moved to %s.", formatFixture(moved), tournament.Name, formatTimeAndCourt(moved))
		return moved, notifyScheduleChanged(ctx, tx, tournament.ID, []database.Match{match}, body)
	})
}

// resolveMatchSlot validates slot and returns the instant at which it starts.
func resolveMatchSlot(ctx context.Context, tx *transaction, tournament database.Tournament, slot api.MatchSlot) (time.Time, error) {
	courtIDs, err := tx.ListTournamentCourtIDs(ctx, tournament.ID)
	if err != nil {
		return time.Time{}, err
	}
	location, err := loadVenueLocation(tournament.TimeZone)
	if err != nil {
		return time.Time{}, err
	}
	minutes, err := parseClockMinutes("time", slot.Time)
	if err != nil {
		return time.Time{}, err
	}
	var v validator
	if !slices.Contains(courtIDs, slot.CourtID) {
		v.addError("courtId", api.FieldErrorCodeInvalid)
	}
	if slot.Date.Before(tournament.StartDate) {
		v.addError("date", api.FieldErrorCodeBeforeStart)
	}
	if slot.Date.After(tournament.EndDate.AddDate(maxPostponementYears, 0, 0)) {
		v.addError("date", api.FieldErrorCodeInvalid)
	}
	return time.Date(slot.Date.Year(), slot.Date.Month(), slot.Date.Day(), 0, minutes, 0, 0, location), v.getError()
}

func requireNoClash(ctx context.Context, tx *transaction, tournament database.Tournament, moved api.Match) error {
	schedule, err := loadSchedule(ctx, tx.Queries, tournament)
	if err != nil {
		return err
	}
	for _, other := range schedule.Matches {
		if other.ID != moved.ID && isClash(moved, other, getSlotDuration(*tournament.ScheduleSettings)) {
			return newMatchConflictError(ctx, tx, api.ErrorCodeScheduleClash, other.ID)
		}
	}
	return nil
}

// isClash reports whether moved would need other's court or one of its teams, or start before other
// has decided who plays in it. A match that has ended occupies nothing.
func isClash(moved, other api.Match, slotDuration time.Duration) bool {
	if status := other.Snapshot.Status; status != api.MatchStatusScheduled && status != api.MatchStatusLive {
		return false
	}
	if dependsOn(moved, other) {
		return moved.ScheduledAt.Before(other.ScheduledAt.Add(slotDuration))
	}
	overlaps := moved.ScheduledAt.Sub(other.ScheduledAt).Abs() < slotDuration
	sharesTeam := hasTeam(other, moved.HomeTeam) || hasTeam(other, moved.AwayTeam)
	return overlaps && (moved.Court.ID == other.Court.ID || sharesTeam || dependsOn(other, moved))
}

// dependsOn reports whether the result of source fills a slot of match.
func dependsOn(match, source api.Match) bool {
	if match.Bracket == nil {
		return false
	}
	return slices.ContainsFunc([]api.SlotSource{match.Bracket.HomeSource, match.Bracket.AwaySource}, func(slotSource api.SlotSource) bool {
		if slotSource.Type == api.SlotSourceTypePoolRank {
			return source.PoolName != nil && *source.PoolName == *slotSource.PoolName
		}
		return source.Bracket != nil && source.Bracket.Round == *slotSource.Round && source.Bracket.Slot == *slotSource.Slot
	})
}

func hasTeam(match api.Match, team *api.TeamLabel) bool {
	isTeam := func(other *api.TeamLabel) bool { return team != nil && other != nil && team.ID == other.ID }
	return isTeam(match.HomeTeam) || isTeam(match.AwayTeam)
}
