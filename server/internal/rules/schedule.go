package rules

import (
	"cmp"
	"fmt"
	"slices"
)

// Limits on the shape of a tournament.
const (
	MinPoolSize       = 2
	MaxPoolSize       = 16
	MaxQualifierCount = 64
)

// Format is the shape of a tournament.
type Format struct {
	TeamCount          int
	PoolCount          int
	AdvancePerPool     int
	CourtCount         int
	HasThirdPlaceMatch bool
}

// FormatViolation is the reason for which a Format has no schedule.
type FormatViolation string

// The values of FormatViolation.
const (
	ViolationNoCourt            FormatViolation = "no_court"
	ViolationPoolTooSmall       FormatViolation = "pool_too_small"
	ViolationPoolTooLarge       FormatViolation = "pool_too_large"
	ViolationAdvanceExceedsPool FormatViolation = "advance_exceeds_pool"
	ViolationTooManyQualifiers  FormatViolation = "too_many_qualifiers"
)

// InvalidFormatError reports a Format that has no schedule.
type InvalidFormatError struct {
	Violation FormatViolation
	Format    Format
}

func (err *InvalidFormatError) Error() string {
	return fmt.Sprintf("format %+v is invalid: %s", err.Format, err.Violation)
}

// Validate returns an *InvalidFormatError if the format has no schedule.
func (format Format) Validate() error {
	var violation FormatViolation
	switch {
	case format.CourtCount < 1:
		violation = ViolationNoCourt
	case format.TeamCount > format.PoolCount*MaxPoolSize:
		violation = ViolationPoolTooLarge
	case format.PoolCount < 1 || format.TeamCount < format.PoolCount*MinPoolSize:
		violation = ViolationPoolTooSmall
	case format.AdvancePerPool < 1 || format.AdvancePerPool > format.TeamCount/format.PoolCount:
		violation = ViolationAdvanceExceedsPool
	case format.PoolCount*format.AdvancePerPool > MaxQualifierCount:
		violation = ViolationTooManyQualifiers
	default:
		return nil
	}
	return &InvalidFormatError{Violation: violation, Format: format}
}

// Booking is a zero-based time slot and court.
type Booking struct {
	TimeSlotIndex int
	CourtIndex    int
}

// PoolFixture is a pool match between two teams, identified by their index in
// enrolment order.
type PoolFixture struct {
	Booking
	PoolIndex     int
	HomeTeamIndex int
	AwayTeamIndex int
}

// Schedule is every match of a tournament, with its booking.
type Schedule struct {
	// Pools holds the team indexes of each pool, in enrolment order.
	Pools          [][]int
	PoolFixtures   []PoolFixture
	BracketMatches []BracketMatch
	TimeSlotCount  int
}

// BuildSchedule books every match in the fewest time slots, with no team or court
// twice in one. The bracket starts after the pools. The error is an
// *InvalidFormatError.
func BuildSchedule(format Format) (Schedule, error) {
	if err := format.Validate(); err != nil {
		return Schedule{}, err
	}
	schedule := Schedule{Pools: seedPools(format.TeamCount, format.PoolCount), BracketMatches: buildBracket(format)}
	schedule.bookPoolFixtures(format, interleavePools(schedule.Pools))
	schedule.bookBracketMatches(format.CourtCount)
	return schedule, nil
}

// interleavePools orders all fixtures so that pools of different sizes progress
// at the same rate and finish together.
func interleavePools(pools [][]int) []PoolFixture {
	type poolRound struct {
		progress float64
		fixtures []PoolFixture
	}
	var poolRounds []poolRound
	for poolIndex, teamIndexes := range pools {
		rounds := buildRounds(len(teamIndexes))
		for roundIndex, pairings := range rounds {
			round := poolRound{progress: (float64(roundIndex) + 0.5) / float64(len(rounds))}
			for _, pair := range pairings {
				fixture := PoolFixture{PoolIndex: poolIndex, HomeTeamIndex: teamIndexes[pair.home], AwayTeamIndex: teamIndexes[pair.away]}
				round.fixtures = append(round.fixtures, fixture)
			}
			poolRounds = append(poolRounds, round)
		}
	}
	slices.SortStableFunc(poolRounds, func(left, right poolRound) int { return cmp.Compare(left.progress, right.progress) })

	var fixtures []PoolFixture
	for _, round := range poolRounds {
		fixtures = append(fixtures, round.fixtures...)
	}
	return fixtures
}

// bookPoolFixtures fills each time slot with the first pending fixtures whose teams are free.
func (schedule *Schedule) bookPoolFixtures(format Format, pending []PoolFixture) {
	isBusy := make([]bool, format.TeamCount)
	for ; len(pending) > 0; schedule.TimeSlotCount++ {
		clear(isBusy)
		deferred := pending[:0]
		courtIndex := 0
		for _, fixture := range pending {
			if courtIndex == format.CourtCount || isBusy[fixture.HomeTeamIndex] || isBusy[fixture.AwayTeamIndex] {
				deferred = append(deferred, fixture)
				continue
			}
			isBusy[fixture.HomeTeamIndex], isBusy[fixture.AwayTeamIndex] = true, true
			fixture.Booking = Booking{TimeSlotIndex: schedule.TimeSlotCount, CourtIndex: courtIndex}
			schedule.PoolFixtures = append(schedule.PoolFixtures, fixture)
			courtIndex++
		}
		pending = deferred
	}
}

// bookBracketMatches fills each time slot with the earliest matches whose source
// matches are in earlier time slots.
func (schedule *Schedule) bookBracketMatches(courtCount int) {
	matches := schedule.BracketMatches
	isBooked := make([]bool, len(matches))
	isReady := func(source Source) bool {
		if source.Kind == SourcePoolRank {
			return true
		}
		return isBooked[source.MatchIndex] && matches[source.MatchIndex].TimeSlotIndex < schedule.TimeSlotCount
	}
	for ; slices.Contains(isBooked, false); schedule.TimeSlotCount++ {
		courtIndex := 0
		for index, match := range matches {
			if courtIndex < courtCount && !isBooked[index] && isReady(match.Home) && isReady(match.Away) {
				matches[index].Booking = Booking{TimeSlotIndex: schedule.TimeSlotCount, CourtIndex: courtIndex}
				isBooked[index] = true
				courtIndex++
			}
		}
	}
}
