package rules

import (
	"cmp"
	"slices"
)

// RankingRule selects the first criterion of a pool's table.
type RankingRule string

// The values of RankingRule.
const (
	RankingPointsFirst RankingRule = "points_first"
	RankingWinsFirst   RankingRule = "wins_first"
)

// Criterion is one step of the ranking.
type Criterion string

// The values of Criterion.
const (
	CriterionNone           Criterion = ""
	CriterionWins           Criterion = "wins"
	CriterionRankPoints     Criterion = "rank_points"
	CriterionSetRatio       Criterion = "set_ratio"
	CriterionPointRatio     Criterion = "point_ratio"
	CriterionHeadToHead     Criterion = "head_to_head"
	CriterionEnrolmentOrder Criterion = "enrolment_order"
)

// listCriteria returns the criteria that compare totals, in order of precedence.
func (rule RankingRule) listCriteria() []Criterion {
	if rule == RankingWinsFirst {
		return []Criterion{CriterionWins, CriterionRankPoints, CriterionSetRatio, CriterionPointRatio}
	}
	return []Criterion{CriterionRankPoints, CriterionSetRatio, CriterionPointRatio}
}

// compareTotals returns a negative order when left ranks above right, and the
// criterion that decided.
func (rule RankingRule) compareTotals(left, right Totals) (int, Criterion) {
	for _, criterion := range rule.listCriteria() {
		if order := criterion.compare(right, left); order != 0 {
			return order, criterion
		}
	}
	return 0, CriterionNone
}

func (criterion Criterion) compare(left, right Totals) int {
	switch criterion {
	case CriterionWins:
		return cmp.Compare(left.Won, right.Won)
	case CriterionRankPoints:
		return cmp.Compare(left.RankPoints, right.RankPoints)
	case CriterionSetRatio:
		return newRatio(left.SetsFor, left.SetsAgainst).compare(newRatio(right.SetsFor, right.SetsAgainst))
	case CriterionPointRatio:
		return newRatio(left.PointsFor, left.PointsAgainst).compare(newRatio(right.PointsFor, right.PointsAgainst))
	default:
		return 0
	}
}

// ratio is compared by cross-multiplication, which is exact and makes n/0
// greater than every finite ratio and equal to any other n/0.
type ratio struct{ numerator, denominator int }

// newRatio treats 0/0 as 0.
func newRatio(numerator, denominator int) ratio {
	if numerator == 0 {
		return ratio{numerator: 0, denominator: 1}
	}
	return ratio{numerator: numerator, denominator: denominator}
}

func (left ratio) compare(right ratio) int {
	return cmp.Compare(left.numerator*right.denominator, right.numerator*left.denominator)
}

// rankRows sorts rows, which arrive in enrolment order, and sets their TieBreak.
func (pool Pool) rankRows(rows []Standing, totals []Totals) {
	firstCriterion := pool.RankingRule.listCriteria()[0]
	for _, group := range pool.sortIntoTiedGroups(rows, totals) {
		pool.rankHeadToHead(group)
	}
	for index := range len(rows) - 1 {
		row, next := &rows[index], rows[index+1]
		_, criterion := pool.RankingRule.compareTotals(row.Totals, next.Totals)
		if criterion != CriterionNone && criterion != firstCriterion {
			row.TieBreak = criterion
		}
		if row.Played == 0 && next.Played == 0 {
			// Teams that have not played yet have no tie to explain.
			row.TieBreak = CriterionNone
		}
	}
}

// rankHeadToHead sorts tied rows on their mutual matches. Rows that are still
// tied are compared again among themselves.
func (pool Pool) rankHeadToHead(tiedRows []Standing) {
	if len(tiedRows) == 1 {
		return
	}
	groups := pool.sortIntoTiedGroups(tiedRows, sumTotals(len(pool.Teams), pool.filterMutualMatches(tiedRows)))
	if len(groups) == 1 {
		for index := range len(tiedRows) - 1 {
			tiedRows[index].TieBreak = CriterionEnrolmentOrder
		}
		return
	}
	for index, group := range groups {
		pool.rankHeadToHead(group)
		if index < len(groups)-1 {
			group[len(group)-1].TieBreak = CriterionHeadToHead
		}
	}
}

// sortIntoTiedGroups stable-sorts rows by totals, which is indexed by team, and
// returns the runs of equal rows as subslices of rows.
func (pool Pool) sortIntoTiedGroups(rows []Standing, totals []Totals) [][]Standing {
	compareRows := func(left, right Standing) int {
		order, _ := pool.RankingRule.compareTotals(totals[left.TeamIndex], totals[right.TeamIndex])
		return order
	}
	slices.SortStableFunc(rows, compareRows)

	var groups [][]Standing
	start := 0
	for end := 1; end <= len(rows); end++ {
		if end == len(rows) || compareRows(rows[start], rows[end]) != 0 {
			groups = append(groups, rows[start:end])
			start = end
		}
	}
	return groups
}

func (pool Pool) filterMutualMatches(rows []Standing) []PoolMatch {
	isIncluded := make([]bool, len(pool.Teams))
	for _, row := range rows {
		isIncluded[row.TeamIndex] = true
	}
	return slices.DeleteFunc(slices.Clone(pool.Matches), func(match PoolMatch) bool {
		return !isIncluded[match.HomeIndex] || !isIncluded[match.AwayIndex]
	})
}
