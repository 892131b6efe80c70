package service

import (
	"regexp"
	"time"

	"sideout/api"
	"sideout/internal/rules"
)

const maxTournamentDayCount = 31

var playersOnCourtByDiscipline = map[api.Discipline]int{
	api.DisciplineIndoor6: 6, api.DisciplineBeach2: 2, api.DisciplineBeach3: 3, api.DisciplineBeach4: 4, api.DisciplineGreen: 4,
}

// timeZonePattern excludes the other paths that time.LoadLocation accepts on some hosts, such as "localtime".
var timeZonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// validateNewTournament checks the rules that the OpenAPI file cannot express, and cleans input.Name.
func validateNewTournament(input *api.TournamentInput, now time.Time) error {
	var v validator
	v.checkTournamentSettings(input)
	v.checkTournamentNotEnded(*input, now)
	v.checkTournamentFormat(*input)
	return v.getError()
}

// validateTournamentEdit is validateNewTournament for a change to current.
func validateTournamentEdit(input *api.TournamentInput, current api.Tournament, now time.Time) error {
	var v validator
	v.checkLockedFields(*input, current)
	v.checkTournamentSettings(input)
	if !input.EndDate.Equal(current.Settings.EndDate.Time) {
		v.checkTournamentNotEnded(*input, now)
	}
	if input.Capacity < current.ConfirmedCount {
		v.addLimitError("capacity", api.FieldErrorCodeTooSmall, current.ConfirmedCount)
	} else if current.Status != api.TournamentStatusRunning {
		// A running tournament's pools were sized for its confirmed teams, not for its capacity.
		v.checkTournamentFormat(*input)
	}
	return v.getError()
}

func (v *validator) checkTournamentSettings(input *api.TournamentInput) {
	input.Name = v.cleanName("name", input.Name)
	if input.EndDate.Before(input.StartDate.Time) {
		v.addError("endDate", api.FieldErrorCodeBeforeStart)
	}
	if !input.EndDate.Before(input.StartDate.AddDate(0, 0, maxTournamentDayCount)) {
		v.addLimitError("endDate", api.FieldErrorCodeTooLarge, maxTournamentDayCount)
	}
	if input.EndDate.Year() > maxYear {
		v.addError("endDate", api.FieldErrorCodeInvalid)
	}
	if !isTimeZone(input.TimeZone) {
		v.addError("timeZone", api.FieldErrorCodeInvalid)
	}
	if input.RosterMax < input.RosterMin {
		v.addLimitError("rosterMax", api.FieldErrorCodeTooSmall, input.RosterMin)
	}
	if maxQuota := min(playersOnCourtByDiscipline[input.Discipline], input.RosterMax); input.MinWomenOnCourt > maxQuota {
		v.addLimitError("minWomenOnCourt", api.FieldErrorCodeTooLarge, maxQuota)
	}
	if hasDuplicateIDs(input.CourtIds) {
		v.addError("courtIds", api.FieldErrorCodeDuplicate)
	}
}

func (v *validator) checkTournamentNotEnded(input api.TournamentInput, now time.Time) {
	if !isTimeZone(input.TimeZone) {
		return
	}
	if location, err := loadVenueLocation(input.TimeZone); err == nil && !computeEndOfDay(input.EndDate.Time, location).After(now) {
		v.addError("endDate", api.FieldErrorCodeInPast)
	}
}

// checkTournamentFormat requires that the tournament can be scheduled when it is full.
func (v *validator) checkTournamentFormat(input api.TournamentInput) {
	v.checkFormat(rules.Format{
		TeamCount: input.Capacity, CourtCount: len(input.CourtIds), PoolCount: input.PoolCount, AdvancePerPool: input.AdvancePerPool,
	})
}

func isTimeZone(name string) bool {
	if name == "Local" || !timeZonePattern.MatchString(name) {
		return false
	}
	_, err := loadVenueLocation(name)
	return err == nil
}
