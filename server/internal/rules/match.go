// Package rules holds the rules of the game and of a tournament as pure
// functions: no clock, no I/O and no knowledge of the API or the database.
package rules

// minimumLead is the number of points by which a set must be won.
const minimumLead = 2

// Side identifies one of the two teams of a match.
type Side string

// The values of Side.
const (
	SideHome Side = "home"
	SideAway Side = "away"
	SideNone Side = ""
)

// Opposite returns the other team's side, and SideNone for SideNone.
func (side Side) Opposite() Side {
	switch side {
	case SideHome:
		return SideAway
	case SideAway:
		return SideHome
	default:
		return SideNone
	}
}

// SetScore is a pair of counts, one for each side: the points of a set, and
// also sets won and remaining timeouts.
type SetScore struct {
	Home int `json:"home"`
	Away int `json:"away"`
}

// Get returns the count of side, which must be SideHome or SideAway.
func (score SetScore) Get(side Side) int {
	if side == SideHome {
		return score.Home
	}
	return score.Away
}

// add returns score with amount added to the count of side.
func (score SetScore) add(side Side, amount int) SetScore {
	switch side {
	case SideHome:
		score.Home += amount
	case SideAway:
		score.Away += amount
	case SideNone:
	}
	return score
}

// getLeader returns the side with the higher count, or SideNone for a tie.
func (score SetScore) getLeader() Side {
	switch {
	case score.Home > score.Away:
		return SideHome
	case score.Away > score.Home:
		return SideAway
	default:
		return SideNone
	}
}

// MatchRules is the format of one match.
type MatchRules struct {
	BestOf            int `json:"bestOf"`
	SetPoints         int `json:"setPoints"`
	DecidingSetPoints int `json:"decidingSetPoints"`
	TimeoutsPerSet    int `json:"timeoutsPerSet"`
	TimeoutSeconds    int `json:"timeoutSeconds"`
}

// getSetsToWin returns the number of sets that wins the match.
func (rules MatchRules) getSetsToWin() int {
	return rules.BestOf/2 + 1
}

// getTargetPoints returns the points that win the set at the zero-based
// setIndex. A one-set match has no deciding set.
func (rules MatchRules) getTargetPoints(setIndex int) int {
	if rules.BestOf > 1 && setIndex == rules.BestOf-1 {
		return rules.DecidingSetPoints
	}
	return rules.SetPoints
}

// getSetWinner returns the side that has won the set at setIndex, or SideNone.
func (rules MatchRules) getSetWinner(setIndex int, score SetScore) Side {
	high, low := max(score.Home, score.Away), min(score.Home, score.Away)
	if high < rules.getTargetPoints(setIndex) || high-low < minimumLead {
		return SideNone
	}
	return score.getLeader()
}

// getMatchWinner returns the side that has won enough sets, or SideNone.
func (rules MatchRules) getMatchWinner(setsWon SetScore) Side {
	if max(setsWon.Home, setsWon.Away) < rules.getSetsToWin() {
		return SideNone
	}
	return setsWon.getLeader()
}
