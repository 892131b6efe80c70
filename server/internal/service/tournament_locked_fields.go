package service

import (
	"cmp"

	"sideout/api"
)

var (
	fieldsLockedByEnrolment = []string{"discipline", "ageCategory", "rosterMin", "rosterMax", "minWomenOnCourt"}
	fieldsLockedBySchedule  = []string{
		"startDate", "timeZone", "rules", "bracketRules", "rankingRule", "courtIds", "poolCount", "advancePerPool",
	}
)

func listLockedFields(status api.TournamentStatus, hasEnrolments bool) []string {
	lockedFields := []string{}
	if hasEnrolments {
		lockedFields = append(lockedFields, fieldsLockedByEnrolment...)
	}
	if status == api.TournamentStatusRunning || status == api.TournamentStatusFinished {
		lockedFields = append(lockedFields, fieldsLockedBySchedule...)
	}
	return lockedFields
}

func (v *validator) checkLockedFields(input api.TournamentInput, current api.Tournament) {
	settings := current.Settings
	isChangedByField := map[string]bool{
		"discipline":      input.Discipline != settings.Discipline,
		"ageCategory":     input.AgeCategory != settings.AgeCategory,
		"rosterMin":       input.RosterMin != settings.RosterMin,
		"rosterMax":       input.RosterMax != settings.RosterMax,
		"minWomenOnCourt": input.MinWomenOnCourt != settings.MinWomenOnCourt,
		"startDate":       !input.StartDate.Equal(settings.StartDate.Time),
		"timeZone":        input.TimeZone != settings.TimeZone,
		"rules":           input.Rules != settings.Rules,
		"bracketRules":    *cmp.Or(input.BracketRules, &settings.Rules) != *cmp.Or(settings.BracketRules, &settings.Rules),
		"rankingRule":     input.RankingRule != settings.RankingRule,
		"courtIds":        !hasSameIDs(input.CourtIds, settings.CourtIds),
		"poolCount":       input.PoolCount != settings.PoolCount,
		"advancePerPool":  input.AdvancePerPool != settings.AdvancePerPool,
	}
	for _, field := range current.LockedFields {
		if isChangedByField[field] {
			v.addError(field, api.FieldErrorCodeLocked)
		}
	}
}
