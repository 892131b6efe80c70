package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// DeleteAccount carries out what GetAccountDeletionPreview lists and removes the user's personal data. Results stay.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		user, err := lockUserForDeletion(ctx, tx, userID)
		if err != nil {
			return err
		}
		plan, err := planAccountDeletion(ctx, tx.Queries, userID)
		if err != nil {
			return err
		}
		for _, tournament := range plan.cancelledTournaments {
			if _, err := cancelTournament(ctx, tx, tournament); err != nil {
				return err
			}
		}
		for _, teamPlan := range plan.teams {
			if err := applyTeamEffect(ctx, tx, teamPlan); err != nil {
				return err
			}
		}
		tx.runAfterCommit(func() { s.broadcaster.CloseUserSessions(userID) })
		return deletePersonalData(ctx, tx, user)
	})
}

// lockUserForDeletion takes its locks in the order of every other writer: tournaments, teams, matches, the user.
// The user's lock keeps a new team or tournament from being created outside the plan.
func lockUserForDeletion(ctx context.Context, tx *transaction, userID uuid.UUID) (database.User, error) {
	tournamentIDs, err := tx.LockUnfinishedTournamentsOfUser(ctx, userID)
	if err != nil {
		return database.User{}, err
	}
	for _, tournamentID := range tournamentIDs {
		tx.publishTournamentChange(tournamentID)
	}
	if err := tx.LockTeamsOfMember(ctx, userID); err != nil {
		return database.User{}, err
	}
	if err := tx.ReleaseMatchesOfScorer(ctx, userID); err != nil {
		return database.User{}, err
	}
	return lockUser(ctx, tx, userID)
}

func applyTeamEffect(ctx context.Context, tx *transaction, plan teamDeletionPlan) error {
	switch plan.effect {
	case api.TeamDeletionEffectTypeCaptaincyPasses:
		return tx.UpdateTeamCaptain(ctx, database.UpdateTeamCaptainParams{ID: plan.team.ID, CaptainID: *plan.newCaptain.UserID})
	case api.TeamDeletionEffectTypeLeftWithoutCaptain:
		return clearCaptainData(ctx, tx, plan.team)
	case api.TeamDeletionEffectTypeTeamDeleted:
		team, err := loadLockedTeam(ctx, tx, plan.team)
		if err != nil {
			return err
		}
		return deleteTeam(ctx, tx, team)
	default:
		return nil
	}
}

func deletePersonalData(ctx context.Context, tx *transaction, user database.User) error {
	if err := tx.DeleteUnusedPrivateFacilities(ctx, user.ID); err != nil {
		return err
	}
	if err := tx.DeleteSignInCode(ctx, user.Email); err != nil {
		return err
	}
	if err := tx.DeleteSignInCodeRequests(ctx, user.Email); err != nil {
		return err
	}
	return tx.DeleteUser(ctx, user.ID)
}
