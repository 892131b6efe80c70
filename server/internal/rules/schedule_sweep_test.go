package rules_test

import (
	"math/bits"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

const (
	sweepMaxTeamCount  = 48
	sweepMaxCourtCount = 8
	maxTeamCount       = 128
)

// sweepPoolFormats checks every valid pool count for 2 to 48 teams on 1 to 8 courts.
func sweepPoolFormats(t *testing.T, check func(rules.Format, rules.Schedule)) {
	t.Helper()
	for teamCount := 2; teamCount <= sweepMaxTeamCount; teamCount++ {
		for poolCount := divideRoundingUp(teamCount, rules.MaxPoolSize); poolCount <= teamCount/rules.MinPoolSize; poolCount++ {
			for courtCount := 1; courtCount <= sweepMaxCourtCount; courtCount++ {
				format := rules.Format{TeamCount: teamCount, PoolCount: poolCount, AdvancePerPool: 2, CourtCount: courtCount}
				check(format, buildSchedule(t, format))
			}
		}
	}
}

// sweepBracketFormats checks every bracket of 2 to 64 qualifiers on 1 to 8
// courts, with and without a third-place match.
func sweepBracketFormats(t *testing.T, check func(rules.Format, rules.Schedule)) {
	t.Helper()
	for poolCount := 1; poolCount <= rules.MaxQualifierCount; poolCount++ {
		for advance := 1; advance <= min(rules.MaxPoolSize, rules.MaxQualifierCount/poolCount); advance++ {
			if poolCount*advance == 1 {
				continue
			}
			for courtCount := 1; courtCount <= sweepMaxCourtCount; courtCount++ {
				for _, hasThirdPlaceMatch := range []bool{false, true} {
					format := rules.Format{
						TeamCount: min(maxTeamCount, poolCount*max(advance, rules.MinPoolSize)), PoolCount: poolCount,
						AdvancePerPool: advance, CourtCount: courtCount, HasThirdPlaceMatch: hasThirdPlaceMatch,
					}
					check(format, buildSchedule(t, format))
				}
			}
		}
	}
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}

func countPoolTimeSlots(schedule rules.Schedule) int {
	timeSlotCount := 0
	for _, fixture := range schedule.PoolFixtures {
		timeSlotCount = max(timeSlotCount, fixture.TimeSlotIndex+1)
	}
	return timeSlotCount
}

// listQualifiers returns the pool ranks that lead to source.
func listQualifiers(schedule rules.Schedule, source rules.Source) []rules.Source {
	if source.Kind == rules.SourcePoolRank {
		return []rules.Source{source}
	}
	match := schedule.BracketMatches[source.MatchIndex]
	return append(listQualifiers(schedule, match.Home), listQualifiers(schedule, match.Away)...)
}

func getFinal(schedule rules.Schedule) rules.BracketMatch {
	return schedule.BracketMatches[len(schedule.BracketMatches)-1]
}

func TestSweepPlaysEachPairingOnce(t *testing.T) {
	t.Parallel()
	sweepPoolFormats(t, func(format rules.Format, schedule rules.Schedule) {
		expected, actual := map[[3]int]int{}, map[[3]int]int{}
		for poolIndex, teams := range schedule.Pools {
			for index, team := range teams {
				for _, opponent := range teams[index+1:] {
					expected[[3]int{poolIndex, team, opponent}] = 1
				}
			}
		}
		for _, fixture := range schedule.PoolFixtures {
			home, away := fixture.HomeTeamIndex, fixture.AwayTeamIndex
			actual[[3]int{fixture.PoolIndex, min(home, away), max(home, away)}]++
		}
		require.Equal(t, expected, actual, "%+v", format)
	})
}

func TestSweepBooksNoTeamTwiceInATimeSlot(t *testing.T) {
	t.Parallel()
	sweepPoolFormats(t, func(format rules.Format, schedule rules.Schedule) {
		teamSlots := map[[2]int]bool{}
		for _, fixture := range schedule.PoolFixtures {
			teamSlots[[2]int{fixture.HomeTeamIndex, fixture.TimeSlotIndex}] = true
			teamSlots[[2]int{fixture.AwayTeamIndex, fixture.TimeSlotIndex}] = true
		}
		require.Len(t, teamSlots, 2*len(schedule.PoolFixtures), "%+v", format)
	})
}

func TestSweepGivesEachMatchItsOwnCourtAndTimeSlot(t *testing.T) {
	t.Parallel()
	check := func(format rules.Format, schedule rules.Schedule) {
		bookings := map[rules.Booking]bool{}
		for _, fixture := range schedule.PoolFixtures {
			bookings[fixture.Booking] = true
		}
		for _, match := range schedule.BracketMatches {
			bookings[match.Booking] = true
		}
		highestCourtIndex := 0
		for booking := range bookings {
			highestCourtIndex = max(highestCourtIndex, booking.CourtIndex)
		}
		require.Len(t, bookings, len(schedule.PoolFixtures)+len(schedule.BracketMatches), "%+v", format)
		require.Less(t, highestCourtIndex, format.CourtCount, "%+v", format)
	}
	sweepPoolFormats(t, check)
	sweepBracketFormats(t, check)
}

func TestSweepReachesThePoolLowerBound(t *testing.T) {
	t.Parallel()
	sweepPoolFormats(t, func(format rules.Format, schedule rules.Schedule) {
		bound := divideRoundingUp(len(schedule.PoolFixtures), format.CourtCount)
		for _, teams := range schedule.Pools {
			size := len(teams)
			bound = max(bound, divideRoundingUp(size*(size-1)/2, size/2))
		}
		require.Equal(t, bound, countPoolTimeSlots(schedule), "%+v", format)
	})
}

func TestSweepReachesTheBracketLowerBound(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		roundCount := getFinal(schedule).Round
		bound := 0
		for index, match := range schedule.BracketMatches {
			bound = max(bound, divideRoundingUp(index+1, format.CourtCount)+roundCount-match.Round)
		}
		require.Equal(t, bound, schedule.TimeSlotCount-countPoolTimeSlots(schedule), "%+v", format)
	})
}

func TestSweepPlaysEachBracketMatchAfterItsSources(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		lastPoolSlot := countPoolTimeSlots(schedule) - 1
		for _, match := range schedule.BracketMatches {
			for _, source := range []rules.Source{match.Home, match.Away} {
				sourceSlot := lastPoolSlot
				if source.Kind != rules.SourcePoolRank {
					sourceSlot = schedule.BracketMatches[source.MatchIndex].TimeSlotIndex
				}
				if match.TimeSlotIndex <= sourceSlot {
					t.Fatalf("%+v: match %+v is not after time slot %d", format, match, sourceSlot)
				}
			}
		}
	})
}

func TestSweepSeedsEachQualifierOnce(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		expected, actual := map[rules.Source]int{}, map[rules.Source]int{}
		for index := range format.PoolCount * format.AdvancePerPool {
			expected[rules.Source{Kind: rules.SourcePoolRank, PoolIndex: index % format.PoolCount, Rank: index/format.PoolCount + 1}] = 1
		}
		for _, source := range listQualifiers(schedule, rules.Source{Kind: rules.SourceWinner, MatchIndex: len(schedule.BracketMatches) - 1}) {
			actual[source]++
		}
		require.Equal(t, expected, actual, "%+v", format)
	})
}

func TestSweepPairsSeedsFromOppositeEnds(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		qualifierCount := format.PoolCount * format.AdvancePerPool
		bracketSize := 1 << bits.Len(uint(qualifierCount-1))
		getRank := func(seed int) int { return divideRoundingUp(seed, format.PoolCount) }
		expected, actual := map[[2]int]int{}, map[[2]int]int{}
		for seed := bracketSize/2 + 1; seed <= qualifierCount; seed++ {
			expected[[2]int{getRank(bracketSize + 1 - seed), getRank(seed)}]++
		}
		for _, match := range schedule.BracketMatches {
			if match.Round == 1 {
				actual[[2]int{match.Home.Rank, match.Away.Rank}]++
			}
		}
		require.Equal(t, expected, actual, "%+v", format)
	})
}

func TestSweepPutsFirstAndSecondOfAPoolInOppositeHalves(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		if format.AdvancePerPool == 1 {
			return
		}
		expected, actual := make([]int, format.PoolCount), make([]int, format.PoolCount)
		for poolIndex := range expected {
			expected[poolIndex] = 1
		}
		for _, source := range listQualifiers(schedule, getFinal(schedule).Home) {
			if source.Rank <= 2 {
				actual[source.PoolIndex]++
			}
		}
		require.Equal(t, expected, actual, "%+v", format)
	})
}

func TestSweepHasNoFirstRoundRematch(t *testing.T) {
	t.Parallel()
	sweepBracketFormats(t, func(format rules.Format, schedule rules.Schedule) {
		for _, match := range schedule.BracketMatches {
			if format.PoolCount > 1 && match.Round == 1 && match.Home.PoolIndex == match.Away.PoolIndex {
				t.Fatalf("%+v: match %+v is a pool rematch", format, match)
			}
		}
	})
}
