package rules

import (
	"fmt"
	"slices"
)

// ResultType says how a match was decided.
type ResultType string

// The values of ResultType.
const (
	ResultPlayed  ResultType = "played"
	ResultForfeit ResultType = "forfeit"
	ResultRetired ResultType = "retired"
)

// Result is the outcome of a match. When both teams forfeit, WinnerSide is
// SideNone and there are no sets.
type Result struct {
	Type       ResultType
	SetScores  []SetScore
	WinnerSide Side
}

// ScoreViolation is the reason for which set scores are not a legal match.
type ScoreViolation string

// The values of ScoreViolation.
const (
	ViolationIllegalSetScore ScoreViolation = "illegal_set_score"
	ViolationSetAfterMatch   ScoreViolation = "set_after_match"
	ViolationMatchUnfinished ScoreViolation = "match_unfinished"
	ViolationMatchFinished   ScoreViolation = "match_finished"
)

// InvalidScoreError reports set scores that the rules refuse.
type InvalidScoreError struct {
	Violation ScoreViolation
	// SetIndex is zero-based. For a violation by the whole match it is the number of sets.
	SetIndex int
}

func (err *InvalidScoreError) Error() string {
	return fmt.Sprintf("setScores is invalid at index %d: %s", err.SetIndex, err.Violation)
}

// BuildPlayedResult checks that setScores is a legal finished match. The error
// is an *InvalidScoreError.
func BuildPlayedResult(rules MatchRules, setScores []SetScore) (Result, error) {
	setsWon, err := rules.countLegalSets(setScores)
	if err != nil {
		return Result{}, err
	}
	winnerSide := rules.getMatchWinner(setsWon)
	if winnerSide == SideNone {
		return Result{}, &InvalidScoreError{Violation: ViolationMatchUnfinished, SetIndex: len(setScores)}
	}
	return Result{Type: ResultPlayed, SetScores: setScores, WinnerSide: winnerSide}, nil
}

// BuildForfeitResult awards winnerSide each set that it needs, to zero. SideNone
// means that both teams forfeit.
func BuildForfeitResult(rules MatchRules, winnerSide Side) Result {
	result := Result{Type: ResultForfeit, SetScores: []SetScore{}, WinnerSide: winnerSide}
	if winnerSide != SideNone {
		result.SetScores = rules.awardRemainingSets(result.SetScores, winnerSide)
	}
	return result
}

// BuildRetiredResult closes a match that stopped at setScores, whose last set may
// be unfinished. The retiring team keeps its points and sets, and winnerSide
// receives what it needs. The error is an *InvalidScoreError.
func BuildRetiredResult(rules MatchRules, setScores []SetScore, winnerSide Side) (Result, error) {
	closedSets := slices.Clone(setScores)
	lastIndex := len(closedSets) - 1
	isLastSetOpen := lastIndex >= 0 && rules.getSetWinner(lastIndex, closedSets[lastIndex]) == SideNone
	if isLastSetOpen {
		closedSets[lastIndex] = rules.awardSet(lastIndex, closedSets[lastIndex], winnerSide)
	}
	setsWon, err := rules.countLegalSets(closedSets)
	if err != nil {
		return Result{}, err
	}
	if !isLastSetOpen && rules.getMatchWinner(setsWon) != SideNone {
		return Result{}, &InvalidScoreError{Violation: ViolationMatchFinished, SetIndex: len(setScores)}
	}
	return Result{Type: ResultRetired, SetScores: rules.awardRemainingSets(closedSets, winnerSide), WinnerSide: winnerSide}, nil
}

// CountSetsWon returns the number of finished sets that each side has won.
func (rules MatchRules) CountSetsWon(setScores []SetScore) SetScore {
	var setsWon SetScore
	for setIndex, score := range setScores {
		setsWon = setsWon.add(rules.getSetWinner(setIndex, score), 1)
	}
	return setsWon
}

// countLegalSets is CountSetsWon for sets that must all be finished.
func (rules MatchRules) countLegalSets(setScores []SetScore) (SetScore, error) {
	var setsWon SetScore
	for setIndex, score := range setScores {
		if rules.getMatchWinner(setsWon) != SideNone {
			return SetScore{}, &InvalidScoreError{Violation: ViolationSetAfterMatch, SetIndex: setIndex}
		}
		// A set ends on its winning point, so the loser's points fix the winner's.
		leader := score.getLeader()
		if leader == SideNone || min(score.Home, score.Away) < 0 || score != rules.awardSet(setIndex, score, leader) {
			return SetScore{}, &InvalidScoreError{Violation: ViolationIllegalSetScore, SetIndex: setIndex}
		}
		setsWon = setsWon.add(leader, 1)
	}
	return setsWon, nil
}

// awardSet returns score with the fewest points for winnerSide that win the set.
func (rules MatchRules) awardSet(setIndex int, score SetScore, winnerSide Side) SetScore {
	loserSide := winnerSide.Opposite()
	loserPoints := score.Get(loserSide)
	winnerPoints := max(rules.getTargetPoints(setIndex), loserPoints+minimumLead)
	return SetScore{}.add(winnerSide, winnerPoints).add(loserSide, loserPoints)
}

func (rules MatchRules) awardRemainingSets(setScores []SetScore, winnerSide Side) []SetScore {
	for range rules.getSetsToWin() - rules.CountSetsWon(setScores).Get(winnerSide) {
		setScores = append(setScores, rules.awardSet(len(setScores), SetScore{}, winnerSide))
	}
	return setScores
}
