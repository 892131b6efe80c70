package rules

import "slices"

// pairing is two zero-based indexes into a pool's teams.
type pairing struct{ home, away int }

// seedPools distributes the team indexes over the pools by snake seeding.
func seedPools(teamCount, poolCount int) [][]int {
	pools := make([][]int, poolCount)
	for teamIndex := range teamCount {
		row, poolIndex := teamIndex/poolCount, teamIndex%poolCount
		if row%2 == 1 {
			poolIndex = poolCount - 1 - poolIndex
		}
		pools[poolIndex] = append(pools[poolIndex], teamIndex)
	}
	return pools
}

// buildRounds returns every pairing of poolSize teams once, in rounds of
// poolSize/2 pairings that share no team.
func buildRounds(poolSize int) [][]pairing {
	order := orderByCircleMethod
	if poolSize%2 == 1 {
		order = orderByWalecki
	}
	return slices.Collect(slices.Chunk(order(poolSize), poolSize/2))
}

// orderByCircleMethod fixes the last team and rotates the others. poolSize is even.
func orderByCircleMethod(poolSize int) []pairing {
	circleSize := poolSize - 1
	var pairings []pairing
	for round := range circleSize {
		if round%2 == 0 {
			pairings = append(pairings, pairing{home: round, away: circleSize})
		} else {
			pairings = append(pairings, pairing{home: circleSize, away: round})
		}
		for offset := 1; offset < poolSize/2; offset++ {
			pairings = append(pairings, pairing{home: (round + offset) % circleSize, away: (round - offset + circleSize) % circleSize})
		}
	}
	return pairings
}

// orderByWalecki walks each Hamiltonian cycle of Walecki's decomposition, taking
// every second edge. No team then appears twice in any poolSize/2 consecutive
// pairings, which the circle method cannot offer for an odd poolSize.
func orderByWalecki(poolSize int) []pairing {
	var pairings []pairing
	for rotation := range poolSize / 2 {
		cycle := buildWaleckiCycle(poolSize, rotation)
		for step := range poolSize {
			pairings = append(pairings, pairing{home: cycle[2*step%poolSize], away: cycle[(2*step+1)%poolSize]})
		}
	}
	return pairings
}

// buildWaleckiCycle starts at the last team and zigzags over the others:
// rotation, rotation+1, rotation-1, rotation+2, and so on.
func buildWaleckiCycle(poolSize, rotation int) []int {
	circleSize := poolSize - 1
	cycle := []int{circleSize}
	for step := range circleSize {
		offset := (step + 1) / 2
		if step%2 == 0 {
			offset = -offset
		}
		cycle = append(cycle, (rotation+offset+circleSize)%circleSize)
	}
	return cycle
}
