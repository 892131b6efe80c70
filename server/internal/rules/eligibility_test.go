package rules_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

func parseCalendarDate(t *testing.T, text string) time.Time {
	t.Helper()
	date, err := time.Parse(time.DateOnly, text)
	require.NoError(t, err)
	return date
}

func buildOpenEligibilityRules() rules.EligibilityRules {
	return rules.EligibilityRules{AgeCategory: rules.AgeCategoryOpen, RosterMin: 2, RosterMax: 4}
}

func buildPlayersOfGenders(genders ...string) []rules.Player {
	players := make([]rules.Player, len(genders))
	for index, gender := range genders {
		players[index].Gender = gender
	}
	return players
}

func TestAgeCategoryChangesOnTheBirthday(t *testing.T) {
	t.Parallel()
	tooOld := []rules.PlayerFailure{rules.PlayerFailureTooOld}
	tooYoung := []rules.PlayerFailure{rules.PlayerFailureTooYoung}
	testCases := []struct {
		category                            rules.AgeCategory
		birthDate, birthday                 string
		expectedDayBefore, expectedBirthday []rules.PlayerFailure
	}{
		{rules.AgeCategoryOpen, "2009-06-12", "2027-06-12", nil, nil},
		{rules.AgeCategoryU14, "2013-06-12", "2027-06-12", nil, tooOld},
		{rules.AgeCategoryU16, "2011-06-12", "2027-06-12", nil, tooOld},
		{rules.AgeCategoryU18, "2009-06-12", "2027-06-12", nil, tooOld},
		{rules.AgeCategoryU20, "2007-06-12", "2027-06-12", nil, tooOld},
		{rules.AgeCategoryOver35, "1992-06-12", "2027-06-12", tooYoung, nil},
		{rules.AgeCategoryOver45, "1982-06-12", "2027-06-12", tooYoung, nil},

		{rules.AgeCategoryU14, "2016-02-29", "2030-03-01", nil, tooOld},
		{rules.AgeCategoryU16, "2012-02-29", "2028-02-29", nil, tooOld},
		{rules.AgeCategoryU18, "2012-02-29", "2030-03-01", nil, tooOld},
		{rules.AgeCategoryU20, "2008-02-29", "2028-02-29", nil, tooOld},
		{rules.AgeCategoryOver35, "1992-02-29", "2027-03-01", tooYoung, nil},
		{rules.AgeCategoryOver45, "1984-02-29", "2029-03-01", tooYoung, nil},

		{rules.AgeCategoryU18, "2010-03-01", "2028-03-01", nil, tooOld},
		{rules.AgeCategoryU18, "2010-01-01", "2028-01-01", nil, tooOld},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.category)+" born "+testCase.birthDate, func(t *testing.T) {
			t.Parallel()
			players := []rules.Player{{BirthDate: parseCalendarDate(t, testCase.birthDate)}}
			getFailures := func(startDate time.Time) []rules.PlayerFailure {
				constraints := rules.EligibilityRules{AgeCategory: testCase.category, StartDate: startDate}
				return rules.CheckEligibility(constraints, players).PlayerFailures[0]
			}
			birthday := parseCalendarDate(t, testCase.birthday)

			assert.Equal(t, testCase.expectedDayBefore, getFailures(birthday.AddDate(0, 0, -1)))
			assert.Equal(t, testCase.expectedBirthday, getFailures(birthday))
		})
	}
}

func TestRosterSizeLimitsAreInclusive(t *testing.T) {
	t.Parallel()

	for playerCount, expected := range map[int]bool{0: false, 1: false, 2: true, 4: true, 5: false} {
		players := slices.Repeat(buildPlayersOfGenders("male"), playerCount)

		actual := rules.CheckEligibility(buildOpenEligibilityRules(), players)

		assert.Equal(t, expected, actual.IsEligible(), "%d players", playerCount)
	}
}

func TestOnlyWomenCountTowardTheQuota(t *testing.T) {
	t.Parallel()
	constraints := buildOpenEligibilityRules()
	constraints.MinWomenOnCourt = 2

	actual := rules.CheckEligibility(constraints, buildPlayersOfGenders("female", "other", "male"))

	assert.Equal(t, 1, actual.WomenCount)
	assert.False(t, actual.IsEligible())
}

func TestGuestNeedsNoDetailsWithoutAnAgeRuleOrQuota(t *testing.T) {
	t.Parallel()

	actual := rules.CheckEligibility(buildOpenEligibilityRules(), []rules.Player{{}, {}})

	assert.True(t, actual.IsEligible())
}

func TestGuestNeedsABirthDateUnderAnAgeRule(t *testing.T) {
	t.Parallel()
	constraints := rules.EligibilityRules{AgeCategory: rules.AgeCategoryOver35}

	actual := rules.CheckEligibility(constraints, []rules.Player{{}})

	assert.Equal(t, []rules.PlayerFailure{rules.PlayerFailureBirthDateMissing}, actual.PlayerFailures[0])
}

func TestGuestNeedsAGenderOnlyWhileTheQuotaIsNotMet(t *testing.T) {
	t.Parallel()
	constraints := buildOpenEligibilityRules()
	constraints.MinWomenOnCourt = 1

	besideAMan := rules.CheckEligibility(constraints, buildPlayersOfGenders("", "male"))
	besideAWoman := rules.CheckEligibility(constraints, buildPlayersOfGenders("", "female"))

	assert.Equal(t, []rules.PlayerFailure{rules.PlayerFailureGenderMissing}, besideAMan.PlayerFailures[0])
	assert.True(t, besideAWoman.IsEligible())
}

func TestPlayerInAnotherTeamIsNotEligible(t *testing.T) {
	t.Parallel()

	actual := rules.CheckEligibility(buildOpenEligibilityRules(), []rules.Player{{}, {IsInOtherTeam: true}})

	assert.Equal(t, [][]rules.PlayerFailure{nil, {rules.PlayerFailureInOtherTeam}}, actual.PlayerFailures)
	assert.False(t, actual.IsEligible())
}
