package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// deletionPlan is what the preview lists and the deletion carries out, so the two cannot differ.
type deletionPlan struct {
	cancelledTournaments []database.Tournament
	teams                []teamDeletionPlan
}

type teamDeletionPlan struct {
	team   database.Team
	effect api.TeamDeletionEffectType
	// newCaptain is set when the effect is captaincy_passes.
	newCaptain *rosterMember
}

// GetAccountDeletionPreview lists what deleting the user's account would do.
func (s *Service) GetAccountDeletionPreview(ctx context.Context, userID uuid.UUID) (api.AccountDeletionPreview, error) {
	plan, err := planAccountDeletion(ctx, s.queries, userID)
	preview := api.AccountDeletionPreview{CancelledTournamentNames: []string{}, Teams: []api.TeamDeletionEffect{}}
	for _, tournament := range plan.cancelledTournaments {
		preview.CancelledTournamentNames = append(preview.CancelledTournamentNames, tournament.Name)
	}
	for _, teamPlan := range plan.teams {
		effect := api.TeamDeletionEffect{TeamName: teamPlan.team.Name, Effect: teamPlan.effect}
		if teamPlan.newCaptain != nil {
			effect.NewCaptainName = &teamPlan.newCaptain.name
		}
		preview.Teams = append(preview.Teams, effect)
	}
	return preview, err
}

func planAccountDeletion(ctx context.Context, queries *database.Queries, userID uuid.UUID) (deletionPlan, error) {
	tournaments, err := queries.ListUnfinishedOrganizedTournaments(ctx, userID)
	if err != nil {
		return deletionPlan{}, err
	}
	teams, err := queries.ListTeamsOfMember(ctx, userID)
	if err != nil {
		return deletionPlan{}, err
	}
	teamIDs := getTeamIDs(teams)
	rosters, err := loadRosters(ctx, queries, teamIDs)
	if err != nil {
		return deletionPlan{}, err
	}
	// The user's own running tournaments do not keep a team, because they are cancelled.
	playingTeamIDs, err := queries.ListTeamsInRunningTournamentsOfOthers(ctx, database.ListTeamsInRunningTournamentsOfOthersParams{
		TeamIds: teamIDs, UserID: userID,
	})
	if err != nil {
		return deletionPlan{}, err
	}
	plan := deletionPlan{cancelledTournaments: tournaments}
	for _, team := range teams {
		plan.teams = append(plan.teams, planTeamEffect(team, rosters[team.ID], userID, slices.Contains(playingTeamIDs, team.ID)))
	}
	return plan, nil
}

func planTeamEffect(team database.Team, members roster, userID uuid.UUID, isInRunningTournament bool) teamDeletionPlan {
	newCaptainIndex := slices.IndexFunc(members, func(member rosterMember) bool {
		return !member.isGuest() && *member.UserID != userID
	})
	switch {
	case !isSameID(team.CaptainID, userID):
		return teamDeletionPlan{team: team, effect: api.TeamDeletionEffectTypeMembershipEnds}
	case newCaptainIndex >= 0:
		return teamDeletionPlan{team: team, effect: api.TeamDeletionEffectTypeCaptaincyPasses, newCaptain: &members[newCaptainIndex]}
	case isInRunningTournament:
		return teamDeletionPlan{team: team, effect: api.TeamDeletionEffectTypeLeftWithoutCaptain}
	default:
		return teamDeletionPlan{team: team, effect: api.TeamDeletionEffectTypeTeamDeleted}
	}
}
