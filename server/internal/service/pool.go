package service

import (
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// storedPool is a pool with its teams in enrolment order, and all its matches.
type storedPool struct {
	id      uuid.UUID
	name    string
	teams   []database.ListPoolTeamsRow
	matches []*database.Match
}

// groupPools keeps the order of poolTeams, and ignores bracket matches.
func groupPools(poolTeams []database.ListPoolTeamsRow, matches []*database.Match) []*storedPool {
	var pools []*storedPool
	poolsByID := make(map[uuid.UUID]*storedPool)
	for _, team := range poolTeams {
		pool, exists := poolsByID[team.PoolID]
		if !exists {
			pool = &storedPool{id: team.PoolID, name: team.PoolName}
			pools, poolsByID[pool.id] = append(pools, pool), pool
		}
		pool.teams = append(pool.teams, team)
	}
	for _, match := range matches {
		if match.PoolID != nil {
			pool := poolsByID[*match.PoolID]
			pool.matches = append(pool.matches, match)
		}
	}
	return pools
}

func (pool *storedPool) buildTable(rankingRule api.RankingRule) api.Pool {
	table := api.Pool{ID: pool.id, Name: pool.name}
	isWithdrawn := func(team database.ListPoolTeamsRow) bool { return team.IsWithdrawn }
	for index, row := range pool.computeStandings(rankingRule, isWithdrawn) {
		team := pool.teams[row.TeamIndex]
		standing := api.Standing{
			Team: buildTeamLabel(team.TeamID, team.TeamName, team.LogoName), IsWithdrawn: team.IsWithdrawn,
			Rank: index + 1, Played: row.Played, Won: row.Won, Lost: row.Lost, RankPoints: row.RankPoints,
			SetsFor: row.SetsFor, SetsAgainst: row.SetsAgainst, PointsFor: row.PointsFor, PointsAgainst: row.PointsAgainst,
		}
		if row.TieBreak != rules.CriterionNone {
			standing.TieBreak = new(api.TieBreak(row.TieBreak))
		}
		table.Standings = append(table.Standings, standing)
	}
	return table
}

// listSeededTeams returns the teams in the order in which they qualify, or nil until every match is final.
func (pool *storedPool) listSeededTeams(rankingRule api.RankingRule) []database.ListPoolTeamsRow {
	if !areAllFinal(pool.matches) {
		return nil
	}
	var teams []database.ListPoolTeamsRow
	hasLostSeeding := func(team database.ListPoolTeamsRow) bool { return team.HasLostSeeding }
	for _, row := range pool.computeStandings(rankingRule, hasLostSeeding) {
		teams = append(teams, pool.teams[row.TeamIndex])
	}
	return teams
}

func (pool *storedPool) computeStandings(rankingRule api.RankingRule, ranksLast func(database.ListPoolTeamsRow) bool) []rules.Standing {
	input := rules.Pool{RankingRule: rules.RankingRule(rankingRule)}
	indexesByTeamID := make(map[uuid.UUID]int, len(pool.teams))
	for index, team := range pool.teams {
		input.Teams = append(input.Teams, rules.PoolTeam{IsWithdrawn: ranksLast(team)})
		indexesByTeamID[team.TeamID] = index
	}
	for _, match := range pool.matches {
		if match.Status == api.MatchStatusFinal {
			input.Matches = append(input.Matches, rules.PoolMatch{
				HomeIndex: indexesByTeamID[*match.HomeTeamID], AwayIndex: indexesByTeamID[*match.AwayTeamID], Result: getResult(*match),
			})
		}
	}
	return rules.ComputeStandings(input)
}

func areAllFinal(matches []*database.Match) bool {
	return !slices.ContainsFunc(matches, func(match *database.Match) bool { return match.Status != api.MatchStatusFinal })
}
