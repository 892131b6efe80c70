package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// lockedTeam is a team that stays as it is, together with its enrolments, until the transaction ends.
type lockedTeam struct {
	database.Team
	members roster
	// tournamentIDs are the open and running tournaments in which the team is enrolled.
	tournamentIDs         []uuid.UUID
	isInRunningTournament bool
}

func (team lockedTeam) publishChange(tx *transaction) {
	for _, tournamentID := range team.tournamentIDs {
		tx.publishTournamentChange(tournamentID)
	}
}

// publishAccessChange is publishChange for a change after which a user may have lost access.
func (team lockedTeam) publishAccessChange(tx *transaction) {
	for _, tournamentID := range team.tournamentIDs {
		tx.revalidateTournamentAccess(tournamentID)
	}
	team.publishChange(tx)
}

func getTeamOfMember(ctx context.Context, queries *database.Queries, userID, teamID uuid.UUID) (database.Team, error) {
	team, err := queries.GetTeamOfMember(ctx, database.GetTeamOfMemberParams{ID: teamID, UserID: userID})
	return team, replaceNoRows(err, NewError(api.ErrorCodeNotFound, "no team of the user has this teamId"))
}

func getCaptainedTeam(ctx context.Context, queries *database.Queries, userID, teamID uuid.UUID) (database.Team, error) {
	team, err := getTeamOfMember(ctx, queries, userID, teamID)
	if err != nil {
		return team, err
	}
	return team, requireCaptain(team, userID)
}

// lockTeamOfMember locks the team's unfinished tournaments and then the team, in the order that enrolment does.
func lockTeamOfMember(ctx context.Context, tx *transaction, userID, teamID uuid.UUID) (lockedTeam, error) {
	if _, err := getTeamOfMember(ctx, tx.Queries, userID, teamID); err != nil {
		return lockedTeam{}, err
	}
	if _, err := tx.LockUnfinishedTournamentsOfTeam(ctx, teamID); err != nil {
		return lockedTeam{}, err
	}
	if err := tx.LockTeams(ctx, []uuid.UUID{teamID}); err != nil {
		return lockedTeam{}, err
	}
	// The team and its enrolments are read again, since either may have changed during the wait for the locks.
	team, err := getTeamOfMember(ctx, tx.Queries, userID, teamID)
	if err != nil {
		return lockedTeam{}, err
	}
	return loadLockedTeam(ctx, tx, team)
}

func lockCaptainedTeam(ctx context.Context, tx *transaction, userID, teamID uuid.UUID) (lockedTeam, error) {
	team, err := lockTeamOfMember(ctx, tx, userID, teamID)
	if err != nil {
		return team, err
	}
	return team, requireCaptain(team.Team, userID)
}

// loadLockedTeam completes a team whose row tx has locked.
func loadLockedTeam(ctx context.Context, tx *transaction, team database.Team) (lockedTeam, error) {
	tournaments, err := tx.LockUnfinishedTournamentsOfTeam(ctx, team.ID)
	if err != nil {
		return lockedTeam{}, err
	}
	locked := lockedTeam{Team: team}
	for _, tournament := range tournaments {
		locked.tournamentIDs = append(locked.tournamentIDs, tournament.ID)
		if tournament.Status == api.TournamentStatusRunning {
			locked.isInRunningTournament = true
		}
	}
	locked.members, err = loadRoster(ctx, tx.Queries, team.ID)
	return locked, err
}

func requireCaptain(team database.Team, userID uuid.UUID) error {
	if !isSameID(team.CaptainID, userID) {
		return NewError(api.ErrorCodeForbidden, "the user is not the team's captain")
	}
	return nil
}
