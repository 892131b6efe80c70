package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// ShiftSchedule moves the matches that have not started by shift.Minutes, which may be negative.
// With shift.Date it moves only that day's.
func (s *Service) ShiftSchedule(ctx context.Context, userID, tournamentID uuid.UUID, shift api.ScheduleShift) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		tournament, err := lockRunningTournament(ctx, tx, userID, tournamentID)
		if err != nil || shift.Minutes == 0 {
			return err
		}
		params, err := buildShiftParams(tournament, shift)
		if err != nil {
			return err
		}
		matches, err := tx.ShiftScheduledMatches(ctx, params)
		if err != nil {
			return err
		}
		subject := "The remaining matches"
		if shift.Date != nil {
			subject = shift.Date.Format("Monday") + "’s remaining matches"
			if err := requireNoClashWithOtherDays(ctx, tx, tournament, matches); err != nil {
				return err
			}
		}
		tx.publishTournamentChange(tournamentID)
		body := fmt.Sprintf("%s at %s start %s.", subject, tournament.Name, formatShift(shift.Minutes))
		return notifyScheduleChanged(ctx, tx, tournamentID, matches, body)
	})
}

func buildShiftParams(tournament database.Tournament, shift api.ScheduleShift) (database.ShiftScheduledMatchesParams, error) {
	params := database.ShiftScheduledMatchesParams{TournamentID: tournament.ID, Minutes: shift.Minutes}
	if shift.Date == nil {
		return params, nil
	}
	location, err := loadVenueLocation(tournament.TimeZone)
	if err != nil {
		return params, err
	}
	dayStart := time.Date(shift.Date.Year(), shift.Date.Month(), shift.Date.Day(), 0, 0, 0, 0, location)
	params.DayStart, params.DayEnd = &dayStart, new(dayStart.AddDate(0, 0, 1))
	return params, nil
}

// requireNoClashWithOtherDays checks shiftedMatches against the scheduled matches that kept their time.
func requireNoClashWithOtherDays(ctx context.Context, tx *transaction, tournament database.Tournament, shiftedMatches []database.Match) error {
	schedule, err := loadSchedule(ctx, tx.Queries, tournament)
	if err != nil {
		return err
	}
	isShifted := make(map[uuid.UUID]bool, len(shiftedMatches))
	for _, match := range shiftedMatches {
		isShifted[match.ID] = true
	}
	slotDuration := getSlotDuration(*tournament.ScheduleSettings)
	for _, other := range schedule.Matches {
		if isShifted[other.ID] || other.Snapshot.Status != api.MatchStatusScheduled {
			continue
		}
		for _, moved := range schedule.Matches {
			if isShifted[moved.ID] && (isClash(moved, other, slotDuration) || isClash(other, moved, slotDuration)) {
				return newMatchConflictError(ctx, tx, api.ErrorCodeScheduleClash, other.ID)
			}
		}
	}
	return nil
}
