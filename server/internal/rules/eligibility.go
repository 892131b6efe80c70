package rules

import (
	"slices"
	"time"
)

// AgeCategory restricts the age that a player has on a tournament's start date.
type AgeCategory string

// The age categories.
const (
	AgeCategoryOpen   AgeCategory = "open"
	AgeCategoryU14    AgeCategory = "u14"
	AgeCategoryU16    AgeCategory = "u16"
	AgeCategoryU18    AgeCategory = "u18"
	AgeCategoryU20    AgeCategory = "u20"
	AgeCategoryOver35 AgeCategory = "over35"
	AgeCategoryOver45 AgeCategory = "over45"
)

var (
	exclusiveMaxAges = map[AgeCategory]int{AgeCategoryU14: 14, AgeCategoryU16: 16, AgeCategoryU18: 18, AgeCategoryU20: 20}
	inclusiveMinAges = map[AgeCategory]int{AgeCategoryOver35: 35, AgeCategoryOver45: 45}
)

// PlayerFailure names a rule that one player does not meet. It never holds the player's age.
type PlayerFailure string

// The failures of one player.
const (
	PlayerFailureTooOld           PlayerFailure = "too_old"
	PlayerFailureTooYoung         PlayerFailure = "too_young"
	PlayerFailureBirthDateMissing PlayerFailure = "birth_date_missing"
	PlayerFailureGenderMissing    PlayerFailure = "gender_missing"
	PlayerFailureInOtherTeam      PlayerFailure = "in_other_team"
)

const genderFemale = "female"

// EligibilityRules are a tournament's constraints on the players of a team.
type EligibilityRules struct {
	AgeCategory     AgeCategory
	StartDate       time.Time
	MinWomenOnCourt int
	RosterMin       int
	RosterMax       int
}

// Player is one selected player. A guest's BirthDate and Gender are zero until the captain enters them.
type Player struct {
	BirthDate     time.Time
	Gender        string
	IsInOtherTeam bool
}

// Eligibility is the result of every check on a selection of players.
type Eligibility struct {
	// PlayerFailures has one element for each player, in the order of the selection.
	PlayerFailures  [][]PlayerFailure
	WomenCount      int
	IsRosterSizeMet bool
	IsWomenQuotaMet bool
}

// IsEligible reports whether every check passed.
func (e Eligibility) IsEligible() bool {
	return e.IsRosterSizeMet && e.IsWomenQuotaMet && len(slices.Concat(e.PlayerFailures...)) == 0
}

// CountFailures returns how many of the players' failures are among reasons.
func (e Eligibility) CountFailures(reasons ...PlayerFailure) int {
	failureCount := 0
	for _, failure := range slices.Concat(e.PlayerFailures...) {
		if slices.Contains(reasons, failure) {
			failureCount++
		}
	}
	return failureCount
}

// CheckEligibility checks players against a tournament's constraints.
func CheckEligibility(constraints EligibilityRules, players []Player) Eligibility {
	womenCount := countWomen(players)
	result := Eligibility{
		WomenCount:      womenCount,
		IsRosterSizeMet: len(players) >= constraints.RosterMin && len(players) <= constraints.RosterMax,
		IsWomenQuotaMet: womenCount >= constraints.MinWomenOnCourt,
	}
	for _, player := range players {
		failures := checkPlayerAge(constraints, player.BirthDate)
		// A guest's gender is requested only when it could change the result.
		if player.Gender == "" && !result.IsWomenQuotaMet {
			failures = append(failures, PlayerFailureGenderMissing)
		}
		if player.IsInOtherTeam {
			failures = append(failures, PlayerFailureInOtherTeam)
		}
		result.PlayerFailures = append(result.PlayerFailures, failures)
	}
	return result
}

func countWomen(players []Player) int {
	womenCount := 0
	for _, player := range players {
		if player.Gender == genderFemale {
			womenCount++
		}
	}
	return womenCount
}

func checkPlayerAge(constraints EligibilityRules, birthDate time.Time) []PlayerFailure {
	if constraints.AgeCategory == AgeCategoryOpen {
		return nil
	}
	if birthDate.IsZero() {
		return []PlayerFailure{PlayerFailureBirthDateMissing}
	}
	age := calculateAge(birthDate, constraints.StartDate)
	if maxAge, hasMaxAge := exclusiveMaxAges[constraints.AgeCategory]; hasMaxAge && age >= maxAge {
		return []PlayerFailure{PlayerFailureTooOld}
	}
	if minAge, hasMinAge := inclusiveMinAges[constraints.AgeCategory]; hasMinAge && age < minAge {
		return []PlayerFailure{PlayerFailureTooYoung}
	}
	return nil
}

// calculateAge returns the completed years on date. AddDate normalises 29 February to 1 March in a common year.
func calculateAge(birthDate, date time.Time) int {
	age := date.Year() - birthDate.Year()
	if date.Before(birthDate.AddDate(age, 0, 0)) {
		return age - 1
	}
	return age
}
