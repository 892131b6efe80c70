package service

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// ListTeams returns the user's teams, the most recently joined first.
func (s *Service) ListTeams(ctx context.Context, userID uuid.UUID) ([]api.Team, error) {
	teams, err := s.queries.ListTeamsOfMember(ctx, userID)
	if err != nil {
		return nil, err
	}
	rosters, err := loadRosters(ctx, s.queries, getTeamIDs(teams))
	if err != nil {
		return nil, err
	}
	responses := make([]api.Team, len(teams))
	for index, team := range teams {
		responses[index] = buildTeam(team, rosters[team.ID], userID)
	}
	return responses, nil
}

// GetTeam returns a team to one of its members.
func (s *Service) GetTeam(ctx context.Context, userID, teamID uuid.UUID) (api.Team, error) {
	return loadTeam(ctx, s.queries, userID, teamID)
}

// CreateTeam creates a team whose captain and first member is the user. If the user already captains one
// with this name and discipline, as after a lost response, it returns that team.
func (s *Service) CreateTeam(ctx context.Context, userID uuid.UUID, input api.TeamInput) (api.Team, error) {
	var v validator
	name := v.cleanName("name", input.Name)
	if err := v.getError(); err != nil {
		return api.Team{}, err
	}
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Team, error) {
		// The lock makes a retry wait for the request that it repeats.
		if _, err := lockUser(ctx, tx, userID); err != nil {
			return api.Team{}, err
		}
		teamID, err := tx.GetCaptainedTeamIDByName(ctx, database.GetCaptainedTeamIDByNameParams{
			CaptainID: userID, Name: name, Discipline: input.Discipline,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			teamID, err = insertTeam(ctx, tx, userID, name, input.Discipline)
		}
		if err != nil {
			return api.Team{}, err
		}
		return loadTeam(ctx, tx.Queries, userID, teamID)
	})
}

func insertTeam(ctx context.Context, tx *transaction, captainID uuid.UUID, name string, discipline api.Discipline) (uuid.UUID, error) {
	team, err := tx.InsertTeam(ctx, database.InsertTeamParams{
		Name: name, Discipline: discipline, CaptainID: captainID, InviteCode: rules.GenerateInviteCode(),
	})
	if err != nil {
		return uuid.Nil, err
	}
	return team.ID, tx.InsertUserMember(ctx, database.InsertUserMemberParams{TeamID: team.ID, UserID: captainID})
}

// UpdateTeam sets the name, and the discipline unless the team is in an unfinished tournament.
func (s *Service) UpdateTeam(ctx context.Context, userID, teamID uuid.UUID, input api.TeamInput) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		var v validator
		name := v.cleanName("name", input.Name)
		if input.Discipline != team.Discipline && len(team.tournamentIDs) > 0 {
			v.addError("discipline", api.FieldErrorCodeLocked)
		}
		if err := v.getError(); err != nil {
			return err
		}
		team.publishChange(tx)
		return tx.UpdateTeamDetails(ctx, database.UpdateTeamDetailsParams{ID: teamID, Name: name, Discipline: input.Discipline})
	})
}

// DeleteTeam deletes a team that is in no running tournament.
func (s *Service) DeleteTeam(ctx context.Context, userID, teamID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		team, err := lockCaptainedTeam(ctx, tx, userID, teamID)
		if err != nil {
			return err
		}
		if team.isInRunningTournament {
			return NewError(api.ErrorCodeTeamInRunningTournament, "the team is enrolled in a running tournament")
		}
		return deleteTeam(ctx, tx, team)
	})
}

// deleteTeam keeps the team's row and its members with an account, which finished tournaments refer to.
func deleteTeam(ctx context.Context, tx *transaction, team lockedTeam) error {
	err := tx.WithdrawTeamEnrolments(ctx, database.WithdrawTeamEnrolmentsParams{TeamID: team.ID, TournamentIds: team.tournamentIDs})
	if err != nil {
		return err
	}
	if err := clearCaptainData(ctx, tx, team.Team); err != nil {
		return err
	}
	team.publishAccessChange(tx)
	return tx.MarkTeamDeleted(ctx, team.ID)
}

// clearCaptainData removes what only a captain can manage: the guests, the logo and the invite.
func clearCaptainData(ctx context.Context, tx *transaction, team database.Team) error {
	if err := tx.DeleteGuestMembers(ctx, team.ID); err != nil {
		return err
	}
	if err := replaceLogo(ctx, tx, team, nil); err != nil {
		return err
	}
	return tx.UpdateTeamInviteCode(ctx, database.UpdateTeamInviteCodeParams{ID: team.ID, InviteCode: nil})
}

// editTeam runs a captain's edit under the team's locks, and returns the edited team.
func (s *Service) editTeam(ctx context.Context, userID, teamID uuid.UUID, edit func(tx *transaction, team lockedTeam) error) (api.Team, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Team, error) {
		team, err := lockCaptainedTeam(ctx, tx, userID, teamID)
		if err != nil {
			return api.Team{}, err
		}
		if err := edit(tx, team); err != nil {
			return api.Team{}, err
		}
		return loadTeam(ctx, tx.Queries, userID, teamID)
	})
}

func loadTeam(ctx context.Context, queries *database.Queries, userID, teamID uuid.UUID) (api.Team, error) {
	team, err := getTeamOfMember(ctx, queries, userID, teamID)
	if err != nil {
		return api.Team{}, err
	}
	members, err := loadRoster(ctx, queries, teamID)
	return buildTeam(team, members, userID), err
}

func buildTeam(team database.Team, members roster, userID uuid.UUID) api.Team {
	response := api.Team{
		ID:         team.ID,
		Name:       team.Name,
		LogoPath:   buildTeamLabel(team.ID, team.Name, team.LogoName).LogoPath,
		Discipline: team.Discipline,
		IsCaptain:  isSameID(team.CaptainID, userID),
		Members:    make([]api.TeamMember, len(members)),
	}
	for index, member := range members {
		response.Members[index] = api.TeamMember{
			ID:        member.ID,
			Name:      member.name,
			Role:      member.Role,
			IsCaptain: member.isCaptainOf(team),
			IsGuest:   member.isGuest(),
			IsSelf:    isSameID(member.UserID, userID),
		}
		if response.IsCaptain {
			response.Members[index].GuestGender = member.GuestGender
			if member.GuestBirthDate != nil {
				response.Members[index].GuestBirthDate = &types.Date{Time: *member.GuestBirthDate}
			}
		}
	}
	return response
}

func getTeamIDs(teams []database.Team) []uuid.UUID {
	teamIDs := make([]uuid.UUID, len(teams))
	for index, team := range teams {
		teamIDs[index] = team.ID
	}
	return teamIDs
}
