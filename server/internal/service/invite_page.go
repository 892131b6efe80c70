package service

import (
	"context"

	"sideout/api"
)

// GetInvitedTournament returns what anyone who holds typedCode may see without signing in.
func (s *Service) GetInvitedTournament(ctx context.Context, typedCode string) (api.TournamentSummary, error) {
	code, err := parseInviteCode(typedCode)
	if err != nil {
		return api.TournamentSummary{}, err
	}
	row, err := s.queries.GetTournamentWithVenueByInviteCode(ctx, code)
	return buildTournamentSummary(row.Tournament, row.Facility), replaceNoRows(err, newInviteNotFoundError())
}

// GetInvitedTeam returns what anyone who holds typedCode may see without signing in. It names no player.
func (s *Service) GetInvitedTeam(ctx context.Context, typedCode string) (api.TeamInput, error) {
	team, err := findTeamByInviteCode(ctx, s.queries.GetTeamByInviteCode, typedCode)
	return api.TeamInput{Name: team.Name, Discipline: team.Discipline}, err
}
