package rules

import (
	"math/bits"
	"slices"
)

// buildSeedOrder returns the one-based seeds of a bracket from top to bottom.
// The bracket's size is the smallest power of two that holds qualifierCount.
// Seeds at indexes 2i and 2i+1 meet in the first round.
func buildSeedOrder(qualifierCount int) []int {
	order := []int{1}
	for range countRounds(qualifierCount) {
		size := 2 * len(order)
		expanded := make([]int, 0, size)
		for _, seed := range order {
			expanded = append(expanded, seed, size+1-seed)
		}
		order = expanded
	}
	return order
}

func countRounds(qualifierCount int) int {
	return bits.Len(uint(qualifierCount - 1))
}

// seeder assigns a pool to each seed: all pool winners first, then all
// runners-up, and so on.
type seeder struct {
	poolCount int
	seedOrder []int
	// qualifiers holds the source of each assigned seed at index seed-1.
	qualifiers []Source
}

// seedQualifiers returns the source of each seed at index seed-1.
func seedQualifiers(poolCount, advancePerPool int) []Source {
	s := seeder{poolCount: poolCount, seedOrder: buildSeedOrder(poolCount * advancePerPool)}
	for rank := 1; rank <= advancePerPool; rank++ {
		s.assignRank(rank)
	}
	return s.qualifiers
}

// assignRank finds, by backtracking, the first permutation of the pools that is
// allowed for the seeds of rank. One exists whatever the earlier ranks chose:
// each seed excludes at most one pool, or for runners-up one half's pools.
func (s *seeder) assignRank(rank int) bool {
	seed := len(s.qualifiers) + 1
	if seed > rank*s.poolCount {
		return true
	}
	for poolIndex := range s.poolCount {
		source := Source{Kind: SourcePoolRank, PoolIndex: poolIndex, Rank: rank}
		if slices.Contains(s.qualifiers, source) || !s.isAllowed(seed, source) {
			continue
		}
		s.qualifiers = append(s.qualifiers, source)
		if s.assignRank(rank) {
			return true
		}
		s.qualifiers = s.qualifiers[:seed-1]
	}
	return false
}

func (s *seeder) isAllowed(seed int, source Source) bool {
	if s.poolCount == 1 {
		return true
	}
	poolWinnerSeed := source.PoolIndex + 1
	if source.Rank == 2 && s.isInTopHalf(seed) == s.isInTopHalf(poolWinnerSeed) {
		return false
	}
	opponentSeed := len(s.seedOrder) + 1 - seed
	return opponentSeed > len(s.qualifiers) || s.qualifiers[opponentSeed-1].PoolIndex != source.PoolIndex
}

func (s *seeder) isInTopHalf(seed int) bool {
	return slices.Index(s.seedOrder, seed) < len(s.seedOrder)/2
}
