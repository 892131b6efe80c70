package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// GetTeamInvite returns the team's current invite to its captain.
func (s *Service) GetTeamInvite(ctx context.Context, userID, teamID uuid.UUID) (api.Invite, error) {
	team, err := getCaptainedTeam(ctx, s.queries, userID, teamID)
	if err != nil {
		return api.Invite{}, err
	}
	return s.buildTeamInvite(*team.InviteCode), nil
}

// RegenerateTeamInvite replaces the team's code, so that its old links stop working.
func (s *Service) RegenerateTeamInvite(ctx context.Context, userID, teamID uuid.UUID) (api.Invite, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Invite, error) {
		if _, err := lockCaptainedTeam(ctx, tx, userID, teamID); err != nil {
			return api.Invite{}, err
		}
		code, err := replaceTeamInviteCode(ctx, tx, teamID)
		return s.buildTeamInvite(code), err
	})
}

// PreviewTeamInvite describes the team that typedCode invites to, without joining it.
func (s *Service) PreviewTeamInvite(ctx context.Context, userID uuid.UUID, typedCode string) (api.TeamInvitePreview, error) {
	team, err := findTeamByInviteCode(ctx, s.queries.GetTeamByInviteCode, typedCode)
	if err != nil {
		return api.TeamInvitePreview{}, err
	}
	members, err := loadRoster(ctx, s.queries, team.ID)
	if err != nil {
		return api.TeamInvitePreview{}, err
	}
	preview := api.TeamInvitePreview{
		Team:        buildTeamLabel(team.ID, team.Name, team.LogoName),
		Discipline:  team.Discipline,
		MemberCount: len(members),
		IsMember:    members.containsUser(userID),
	}
	for _, member := range members {
		if member.isCaptainOf(team) {
			preview.CaptainName = &member.name
		}
	}
	return preview, nil
}

// AcceptTeamInvite adds the user to the team that typedCode invites to, unless they are in it.
func (s *Service) AcceptTeamInvite(ctx context.Context, userID uuid.UUID, typedCode string) (api.Team, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Team, error) {
		team, err := findTeamByInviteCode(ctx, tx.LockTeamByInviteCode, typedCode)
		if err != nil {
			return api.Team{}, err
		}
		members, err := loadRoster(ctx, tx.Queries, team.ID)
		if err != nil {
			return api.Team{}, err
		}
		if members.containsUser(userID) {
			return buildTeam(team, members, userID), nil
		}
		if err := members.requireBelowMaxSize(); err != nil {
			return api.Team{}, err
		}
		if err := tx.InsertUserMember(ctx, database.InsertUserMemberParams{TeamID: team.ID, UserID: userID}); err != nil {
			return api.Team{}, err
		}
		return loadTeam(ctx, tx.Queries, userID, team.ID)
	})
}

func findTeamByInviteCode(ctx context.Context, query func(context.Context, string) (database.Team, error), typedCode string) (database.Team, error) {
	code, err := parseInviteCode(typedCode)
	if err != nil {
		return database.Team{}, err
	}
	team, err := query(ctx, code)
	return team, replaceNoRows(err, newInviteNotFoundError())
}

func replaceTeamInviteCode(ctx context.Context, tx *transaction, teamID uuid.UUID) (string, error) {
	code := rules.GenerateInviteCode()
	return code, tx.UpdateTeamInviteCode(ctx, database.UpdateTeamInviteCodeParams{ID: teamID, InviteCode: &code})
}

func (s *Service) buildTeamInvite(code string) api.Invite {
	return api.Invite{Code: code, URL: s.publicURL + "/team-invite/" + code}
}
