package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// notifySchedulePublished tells each enrolled user their first match. matches is ordered by time.
func notifySchedulePublished(ctx context.Context, tx *transaction, tournament database.Tournament, matches []api.Match) error {
	users, err := tx.ListEnrolledUsers(ctx, tournament.ID)
	if err != nil {
		return err
	}
	firstIndexesByTeamID := make(map[uuid.UUID]int)
	for index := len(matches) - 1; index >= 0; index-- {
		if match := matches[index]; match.PoolID != nil {
			firstIndexesByTeamID[match.HomeTeam.ID], firstIndexesByTeamID[match.AwayTeam.ID] = index, index
		}
	}
	// A user can captain one team and play for another.
	firstIndexesByUserID := make(map[uuid.UUID]int)
	for _, user := range users {
		index := firstIndexesByTeamID[user.TeamID]
		if knownIndex, exists := firstIndexesByUserID[user.UserID]; !exists || index < knownIndex {
			firstIndexesByUserID[user.UserID] = index
		}
	}
	for userID, index := range firstIndexesByUserID {
		tx.notifyUsers([]uuid.UUID{userID}, NotificationMessage{
			Kind:  NotificationSchedulePublished,
			Title: "The schedule is out",
			Body: fmt.Sprintf("Your first match at %s is %s, %s.",
				tournament.Name, formatFixture(matches[index]), formatTimeAndCourt(matches[index])),
		})
	}
	return nil
}

// notifyScheduleChanged sends body once to each player, captain and scorer of matches.
func notifyScheduleChanged(ctx context.Context, tx *transaction, tournamentID uuid.UUID, matches []database.Match, body string) error {
	users, err := tx.ListEnrolledUsers(ctx, tournamentID)
	if err != nil {
		return err
	}
	var userIDs []uuid.UUID
	isAffectedTeam := make(map[uuid.UUID]bool)
	for _, match := range matches {
		userIDs = append(userIDs, collectIDs(match.ScorerID)...)
		for _, teamID := range collectIDs(match.HomeTeamID, match.AwayTeamID) {
			isAffectedTeam[teamID] = true
		}
	}
	for _, user := range users {
		if isAffectedTeam[user.TeamID] {
			userIDs = append(userIDs, user.UserID)
		}
	}
	tx.notifyUsers(userIDs, NotificationMessage{Kind: NotificationScheduleChanged, Title: "The schedule has changed", Body: body})
	return nil
}

// formatFixture returns a line such as "Reef Sharks v Net Gains".
func formatFixture(match api.Match) string {
	if match.HomeTeam == nil || match.AwayTeam == nil {
		return "A bracket match"
	}
	return match.HomeTeam.Name + " v " + match.AwayTeam.Name
}

// formatTimeAndCourt returns a line such as "Sat 12 Jun at 09:00 on Court 2", in venue time.
func formatTimeAndCourt(match api.Match) string {
	return match.ScheduledAt.Format("Mon 2 Jan at 15:04") + " on " + match.Court.Label
}

func formatShift(minutes int) string {
	if minutes < 0 {
		return fmt.Sprintf("%d min earlier", -minutes)
	}
	return fmt.Sprintf("%d min later", minutes)
}
