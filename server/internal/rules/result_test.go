package rules_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

// buildSets pairs points as home, away, home, away, and so on.
func buildSets(points ...int) []rules.SetScore {
	setScores := []rules.SetScore{}
	for index := 0; index < len(points); index += 2 {
		setScores = append(setScores, rules.SetScore{Home: points[index], Away: points[index+1]})
	}
	return setScores
}

func TestPlayedResultAcceptsAnExtendedSet(t *testing.T) {
	result, err := rules.BuildPlayedResult(indoorRules, buildSets(31, 29, 20, 25, 13, 15))

	require.NoError(t, err)
	require.Equal(t, rules.SideAway, result.WinnerSide)
}

func TestPlayedResultRefusesIllegalScores(t *testing.T) {
	cases := map[string]struct {
		setScores []rules.SetScore
		violation rules.ScoreViolation
		setIndex  int
	}{
		"one-point lead":          {buildSets(25, 24, 25, 20), rules.ViolationIllegalSetScore, 0},
		"points past the end":     {buildSets(25, 20, 27, 20), rules.ViolationIllegalSetScore, 1},
		"below the target":        {buildSets(21, 10, 25, 20), rules.ViolationIllegalSetScore, 0},
		"tied set":                {buildSets(25, 25), rules.ViolationIllegalSetScore, 0},
		"negative points":         {buildSets(25, -1, 25, 0), rules.ViolationIllegalSetScore, 0},
		"deciding set to 25":      {buildSets(25, 20, 20, 25, 25, 20), rules.ViolationIllegalSetScore, 2},
		"set after the match end": {buildSets(25, 20, 25, 20, 15, 10), rules.ViolationSetAfterMatch, 2},
		"one set each":            {buildSets(25, 20, 20, 25), rules.ViolationMatchUnfinished, 2},
		"no set":                  {nil, rules.ViolationMatchUnfinished, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := rules.BuildPlayedResult(indoorRules, testCase.setScores)

			require.Equal(t, &rules.InvalidScoreError{Violation: testCase.violation, SetIndex: testCase.setIndex}, err)
		})
	}
}

func TestForfeitAwardsEachNeededSetToZero(t *testing.T) {
	require.Equal(t, buildSets(0, 21, 0, 21), rules.BuildForfeitResult(beachRules, rules.SideAway).SetScores)
}

func TestDoubleForfeitHasNoSets(t *testing.T) {
	require.Empty(t, rules.BuildForfeitResult(beachRules, rules.SideNone).SetScores)
}

func TestRetirementGivesTheHomeWinnerWhatItNeeds(t *testing.T) {
	cases := map[string]struct{ atRetirement, expected []rules.SetScore }{
		"before the first point":    {nil, buildSets(21, 0, 21, 0)},
		"at 20-20":                  {buildSets(20, 20), buildSets(22, 20, 21, 0)},
		"between sets, a set ahead": {buildSets(10, 21), buildSets(10, 21, 21, 0, 15, 0)},
		"at its own match point":    {buildSets(10, 21, 3, 20), buildSets(10, 21, 22, 20, 15, 0)},
		"in the deciding set":       {buildSets(21, 10, 10, 21, 4, 7), buildSets(21, 10, 10, 21, 15, 7)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			result, err := rules.BuildRetiredResult(beachRules, testCase.atRetirement, rules.SideHome)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, result.SetScores)
		})
	}
}

func TestRetirementAfterTheLastPointIsRefused(t *testing.T) {
	_, err := rules.BuildRetiredResult(beachRules, buildSets(10, 21, 10, 21), rules.SideHome)

	require.Equal(t, &rules.InvalidScoreError{Violation: rules.ViolationMatchFinished, SetIndex: 2}, err)
}

func TestRetirementRefusesAnUnfinishedEarlierSet(t *testing.T) {
	_, err := rules.BuildRetiredResult(beachRules, buildSets(10, 12, 3, 4), rules.SideHome)

	require.Equal(t, &rules.InvalidScoreError{Violation: rules.ViolationIllegalSetScore}, err)
}
