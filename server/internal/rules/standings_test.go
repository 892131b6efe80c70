package rules_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

func buildTwoTeamPool(result rules.Result) rules.Pool {
	return rules.Pool{
		RankingRule: rules.RankingPointsFirst,
		Teams:       make([]rules.PoolTeam, 2),
		Matches:     []rules.PoolMatch{{HomeIndex: 0, AwayIndex: 1, Result: result}},
	}
}

func TestRetirementInTheDecidingSetEarnsThreeAndZero(t *testing.T) {
	result, err := rules.BuildRetiredResult(beachRules, buildSets(21, 10, 10, 21, 4, 7), rules.SideHome)
	require.NoError(t, err)

	standings := rules.ComputeStandings(buildTwoTeamPool(result))

	require.Equal(t, 3, standings[0].RankPoints)
	require.Equal(t, 0, standings[1].RankPoints)
}

func TestDoubleForfeitIsALossForEachTeam(t *testing.T) {
	standings := rules.ComputeStandings(buildTwoTeamPool(rules.BuildForfeitResult(beachRules, rules.SideNone)))

	require.Equal(t, rules.Totals{Played: 1, Lost: 1}, standings[0].Totals)
	require.Equal(t, rules.Totals{Played: 1, Lost: 1}, standings[1].Totals)
}

func TestWithdrawnTeamRanksLastAndKeepsItsResults(t *testing.T) {
	pool := buildTwoTeamPool(rules.BuildForfeitResult(beachRules, rules.SideHome))
	pool.Teams[0].IsWithdrawn = true

	last := rules.ComputeStandings(pool)[1]

	require.Equal(t, 0, last.TeamIndex)
	require.Equal(t, 3, last.RankPoints)
}
