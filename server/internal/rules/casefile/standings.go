package casefile

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"sideout/internal/rules"
)

// poolTableCase is an entry of pool-tables.json.
type poolTableCase struct {
	caseHeader
	Rules       rules.MatchRules  `json:"rules"`
	RankingRule rules.RankingRule `json:"rankingRule"`
	Teams       []string          `json:"teams"`
	Matches     []struct {
		Home      string           `json:"home"`
		Away      string           `json:"away"`
		SetScores []rules.SetScore `json:"setScores"`
	} `json:"matches"`
	// Expected is in rank order. A null total is not compared.
	Expected []fields `json:"expected"`
}

func (entry poolTableCase) verify() error {
	pool, err := entry.buildPool()
	if err != nil {
		return err
	}
	standings := rules.ComputeStandings(pool)
	if len(standings) != len(entry.Expected) {
		return fmt.Errorf("row count: expected %d, actual %d", len(entry.Expected), len(standings))
	}
	var mismatches []error
	for index, row := range standings {
		expected := maps.Clone(entry.Expected[index])
		maps.DeleteFunc(expected, func(_ string, value any) bool { return value == nil })
		mismatches = append(mismatches, compareFields(expected, fields{
			"team": entry.Teams[row.TeamIndex], "rank": index + 1, "tieBreak": row.TieBreak,
			"played": row.Played, "won": row.Won, "lost": row.Lost, "rankPoints": row.RankPoints,
			"setsFor": row.SetsFor, "setsAgainst": row.SetsAgainst,
			"pointsFor": row.PointsFor, "pointsAgainst": row.PointsAgainst,
		}))
	}
	return errors.Join(mismatches...)
}

func (entry poolTableCase) buildPool() (rules.Pool, error) {
	pool := rules.Pool{RankingRule: entry.RankingRule, Teams: make([]rules.PoolTeam, len(entry.Teams))}
	for index, match := range entry.Matches {
		homeIndex, awayIndex := slices.Index(entry.Teams, match.Home), slices.Index(entry.Teams, match.Away)
		if homeIndex < 0 || awayIndex < 0 {
			return rules.Pool{}, fmt.Errorf("matches[%d] names a team that is not in teams", index)
		}
		result, err := rules.BuildPlayedResult(entry.Rules, match.SetScores)
		if err != nil {
			return rules.Pool{}, fmt.Errorf("matches[%d]: %w", index, err)
		}
		pool.Matches = append(pool.Matches, rules.PoolMatch{HomeIndex: homeIndex, AwayIndex: awayIndex, Result: result})
	}
	return pool, nil
}
