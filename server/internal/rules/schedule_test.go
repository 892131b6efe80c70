package rules_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

func buildSchedule(t *testing.T, format rules.Format) rules.Schedule {
	t.Helper()
	schedule, err := rules.BuildSchedule(format)
	require.NoError(t, err)
	return schedule
}

func TestPoolsAreSnakeSeeded(t *testing.T) {
	schedule := buildSchedule(t, rules.Format{TeamCount: 8, PoolCount: 3, AdvancePerPool: 1, CourtCount: 1})

	require.Equal(t, [][]int{{0, 5, 6}, {1, 4, 7}, {2, 3}}, schedule.Pools)
}

func TestOneQualifierMeansNoBracket(t *testing.T) {
	schedule := buildSchedule(t, rules.Format{TeamCount: 4, PoolCount: 1, AdvancePerPool: 1, CourtCount: 1, HasThirdPlaceMatch: true})

	require.Empty(t, schedule.BracketMatches)
}

func TestThreeQualifiersHaveNoThirdPlaceMatch(t *testing.T) {
	schedule := buildSchedule(t, rules.Format{TeamCount: 4, PoolCount: 1, AdvancePerPool: 3, CourtCount: 1, HasThirdPlaceMatch: true})

	require.Len(t, schedule.BracketMatches, 2)
}

func TestThirdPlaceMatchTakesTheSemiFinalLosersAndPrecedesTheFinal(t *testing.T) {
	schedule := buildSchedule(t, rules.Format{TeamCount: 4, PoolCount: 1, AdvancePerPool: 4, CourtCount: 1, HasThirdPlaceMatch: true})

	thirdPlace, final := schedule.BracketMatches[2], schedule.BracketMatches[3]
	require.Equal(t, rules.Source{Kind: rules.SourceLoser, MatchIndex: 0}, thirdPlace.Home)
	require.Equal(t, rules.Source{Kind: rules.SourceLoser, MatchIndex: 1}, thirdPlace.Away)
	require.Less(t, thirdPlace.TimeSlotIndex, final.TimeSlotIndex)
}

func TestInvalidFormatsAreRefused(t *testing.T) {
	formats := map[rules.FormatViolation]rules.Format{
		rules.ViolationNoCourt:            {TeamCount: 4, PoolCount: 1, AdvancePerPool: 1},
		rules.ViolationPoolTooSmall:       {TeamCount: 5, PoolCount: 3, AdvancePerPool: 1, CourtCount: 1},
		rules.ViolationPoolTooLarge:       {TeamCount: 33, PoolCount: 2, AdvancePerPool: 1, CourtCount: 1},
		rules.ViolationAdvanceExceedsPool: {TeamCount: 7, PoolCount: 2, AdvancePerPool: 4, CourtCount: 1},
		rules.ViolationTooManyQualifiers:  {TeamCount: 128, PoolCount: 13, AdvancePerPool: 5, CourtCount: 1},
	}
	for violation, format := range formats {
		t.Run(string(violation), func(t *testing.T) {
			_, err := rules.BuildSchedule(format)

			require.Equal(t, &rules.InvalidFormatError{Violation: violation, Format: format}, err)
		})
	}
}
