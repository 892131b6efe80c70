package rules

// Rank points for one match.
const (
	rankPointsForWin             = 3
	rankPointsForDecidingSetWin  = 2
	rankPointsForDecidingSetLoss = 1
)

// PoolMatch is a final match between the teams at two indexes of a Pool.
type PoolMatch struct {
	HomeIndex int
	AwayIndex int
	Result    Result
}

// PoolTeam is a team of a Pool.
type PoolTeam struct {
	IsWithdrawn bool
}

// Pool is the input of ComputeStandings. Teams is in enrolment order.
type Pool struct {
	RankingRule RankingRule
	Teams       []PoolTeam
	Matches     []PoolMatch
}

// Totals is the sum of a team's results.
type Totals struct {
	Played        int
	Won           int
	Lost          int
	RankPoints    int
	SetsFor       int
	SetsAgainst   int
	PointsFor     int
	PointsAgainst int
}

// Standing is one row of a pool's table.
type Standing struct {
	Totals
	TeamIndex int
	// TieBreak is the criterion that ranked this team above the next row, when
	// both are equal on the ranking rule's first criterion.
	TieBreak Criterion
}

// ComputeStandings returns the table of pool in rank order.
func ComputeStandings(pool Pool) []Standing {
	totals := sumTotals(len(pool.Teams), pool.Matches)
	var active, withdrawn []Standing
	for teamIndex, team := range pool.Teams {
		row := Standing{Totals: totals[teamIndex], TeamIndex: teamIndex}
		if team.IsWithdrawn {
			withdrawn = append(withdrawn, row)
		} else {
			active = append(active, row)
		}
	}
	pool.rankRows(active, totals)
	pool.rankRows(withdrawn, totals)
	return append(active, withdrawn...)
}

func sumTotals(teamCount int, matches []PoolMatch) []Totals {
	totals := make([]Totals, teamCount)
	for _, match := range matches {
		totals[match.HomeIndex].addResult(match.Result, SideHome)
		totals[match.AwayIndex].addResult(match.Result, SideAway)
	}
	return totals
}

func (totals *Totals) addResult(result Result, side Side) {
	var setsWon SetScore
	for _, score := range result.SetScores {
		setsWon = setsWon.add(score.getLeader(), 1)
		totals.PointsFor += score.Get(side)
		totals.PointsAgainst += score.Get(side.Opposite())
	}
	totals.SetsFor += setsWon.Get(side)
	totals.SetsAgainst += setsWon.Get(side.Opposite())
	totals.RankPoints += getRankPoints(result, setsWon, side)
	totals.Played++
	if result.WinnerSide == side {
		totals.Won++
	} else {
		totals.Lost++
	}
}

func getRankPoints(result Result, setsWon SetScore, side Side) int {
	winnerSets, loserSets := max(setsWon.Home, setsWon.Away), min(setsWon.Home, setsWon.Away)
	hadDecidingSet := result.Type == ResultPlayed && loserSets > 0 && winnerSets-loserSets == 1
	isWinner := result.WinnerSide == side
	switch {
	case isWinner && hadDecidingSet:
		return rankPointsForDecidingSetWin
	case isWinner:
		return rankPointsForWin
	case hadDecidingSet:
		return rankPointsForDecidingSetLoss
	default:
		return 0
	}
}
