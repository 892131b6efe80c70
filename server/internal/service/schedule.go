package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// GetSchedule returns a tournament's pools with their standings, and its matches by time.
func (s *Service) GetSchedule(ctx context.Context, userID, tournamentID uuid.UUID) (api.Schedule, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) (api.Schedule, error) {
		tournament, err := getAccessibleTournament(ctx, queries, userID, tournamentID)
		if err != nil {
			return api.Schedule{}, err
		}
		return loadSchedule(ctx, queries, tournament)
	})
}

func loadSchedule(ctx context.Context, queries *database.Queries, tournament database.Tournament) (api.Schedule, error) {
	schedule := api.Schedule{Settings: tournament.ScheduleSettings, Pools: []api.Pool{}}
	matchIDs, err := queries.ListTournamentMatchIDs(ctx, tournament.ID)
	if err != nil {
		return schedule, err
	}
	rows, err := queries.ListMatchesByID(ctx, matchIDs)
	if err != nil {
		return schedule, err
	}
	schedule.Matches = make([]api.Match, len(rows))
	storedMatches := make([]*database.Match, len(rows))
	for index := range rows {
		storedMatches[index] = &rows[index].Match
		if schedule.Matches[index], err = buildMatch(rows[index]); err != nil {
			return schedule, err
		}
	}

	poolTeams, err := queries.ListPoolTeams(ctx, tournament.ID)
	if err != nil {
		return schedule, err
	}
	for _, pool := range groupPools(poolTeams, storedMatches) {
		schedule.Pools = append(schedule.Pools, pool.buildTable(tournament.RankingRule))
	}
	for _, team := range poolTeams {
		if isSameID(tournament.ChampionTeamID, team.TeamID) {
			schedule.Champion = new(buildTeamLabel(team.TeamID, team.TeamName, team.LogoName))
		}
	}
	return schedule, nil
}
