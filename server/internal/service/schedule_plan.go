package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

const (
	clockTimeLayout = "15:04"
	alphabetLength  = 26
)

// typicalMinutesByBestOf holds the median length of amateur matches.
var typicalMinutesByBestOf = map[int]int{3: 47, 5: 75}

// schedulePlan is a schedule that is not stored yet, with what its indexes refer to.
type schedulePlan struct {
	rules.Schedule
	rules.Timetable
	tournament database.Tournament
	teams      []api.TeamLabel
	courtIDs   []uuid.UUID
}

// PreviewSchedule returns what GenerateSchedule would store for settings.
func (s *Service) PreviewSchedule(ctx context.Context, userID, tournamentID uuid.UUID, settings api.ScheduleSettings) (api.SchedulePreview, error) {
	tournament, err := getOrganizedTournament(ctx, s.queries, userID, tournamentID)
	if err != nil {
		return api.SchedulePreview{}, err
	}
	plan, err := planSchedule(ctx, s.queries, tournament, settings)
	if err != nil {
		return api.SchedulePreview{}, err
	}
	preview := api.SchedulePreview{
		Pools:             plan.buildPoolPreviews(),
		PoolMatchCount:    len(plan.PoolFixtures),
		BracketMatchCount: len(plan.BracketMatches),
		QualifierCount:    settings.PoolCount * settings.AdvancePerPool,
		StartsAt:          plan.StartTimes[0],
		EndsAt:            plan.StartTimes[plan.TimeSlotCount-1].Add(getSlotDuration(settings)),
		OverrunMinutes:    int(plan.Overrun.Minutes()),
	}
	if typicalMinutes := plan.getTypicalMatchMinutes(); typicalMinutes > settings.SlotMinutes {
		preview.TypicalMatchMinutes = &typicalMinutes
	}
	return preview, nil
}

func planSchedule(ctx context.Context, queries *database.Queries, tournament database.Tournament, settings api.ScheduleSettings) (schedulePlan, error) {
	plan := schedulePlan{tournament: tournament}
	teams, err := queries.ListConfirmedTeams(ctx, tournament.ID)
	if err != nil {
		return plan, err
	}
	for _, team := range teams {
		plan.teams = append(plan.teams, buildTeamLabel(team.ID, team.Name, team.LogoName))
	}
	if plan.courtIDs, err = queries.ListTournamentCourtIDs(ctx, tournament.ID); err != nil {
		return plan, err
	}
	format := rules.Format{
		TeamCount: len(teams), CourtCount: len(plan.courtIDs),
		PoolCount: settings.PoolCount, AdvancePerPool: settings.AdvancePerPool, HasThirdPlaceMatch: settings.HasThirdPlaceMatch,
	}
	var v validator
	v.checkFormat(format)
	if err := v.getError(); err != nil {
		return plan, err
	}
	if plan.Schedule, err = rules.BuildSchedule(format); err != nil {
		return plan, err
	}
	plan.Timetable, err = buildTimetable(tournament, settings, plan.TimeSlotCount)
	return plan, err
}

// checkFormat names the field to change, and its limit, when format has no schedule.
func (v *validator) checkFormat(format rules.Format) {
	invalid, isInvalid := errors.AsType[*rules.InvalidFormatError](format.Validate())
	if !isInvalid {
		return
	}
	switch invalid.Violation {
	case rules.ViolationNoCourt:
		v.addError("courtIds", api.FieldErrorCodeRequired)
	case rules.ViolationPoolTooSmall:
		v.addLimitError("poolCount", api.FieldErrorCodeTooLarge, format.TeamCount/rules.MinPoolSize)
	case rules.ViolationPoolTooLarge:
		v.addLimitError("poolCount", api.FieldErrorCodeTooSmall, (format.TeamCount+rules.MaxPoolSize-1)/rules.MaxPoolSize)
	case rules.ViolationAdvanceExceedsPool, rules.ViolationTooManyQualifiers:
		v.addLimitError("advancePerPool", api.FieldErrorCodeTooLarge, min(format.TeamCount, rules.MaxQualifierCount)/format.PoolCount)
	}
}

func buildTimetable(tournament database.Tournament, settings api.ScheduleSettings, timeSlotCount int) (rules.Timetable, error) {
	location, err := loadVenueLocation(tournament.TimeZone)
	if err != nil {
		return rules.Timetable{}, err
	}
	calendar := rules.Calendar{StartDate: tournament.StartDate, EndDate: tournament.EndDate, Location: location, SlotDuration: getSlotDuration(settings)}
	if calendar.DayStartMinutes, err = parseClockMinutes("dayStartTime", settings.DayStartTime); err != nil {
		return rules.Timetable{}, err
	}
	if calendar.DayEndMinutes, err = parseClockMinutes("dayEndTime", settings.DayEndTime); err != nil {
		return rules.Timetable{}, err
	}
	dayMinutes := calendar.DayEndMinutes - calendar.DayStartMinutes
	if dayMinutes <= 0 {
		return rules.Timetable{}, NewFieldError("dayEndTime", api.FieldErrorCodeBeforeStart)
	}
	timetable, err := calendar.BuildTimetable(timeSlotCount)
	if errors.Is(err, rules.ErrDayTooShort) {
		return timetable, NewValidationError(api.FieldError{Name: "slotMinutes", Code: api.FieldErrorCodeTooLarge, Limit: &dayMinutes})
	}
	return timetable, err
}

// parseClockMinutes returns the minutes after midnight of the request field fieldName.
func parseClockMinutes(fieldName string, clockTime api.ClockTime) (int, error) {
	parsed, err := time.Parse(clockTimeLayout, clockTime)
	if err != nil {
		return 0, NewFieldError(fieldName, api.FieldErrorCodeInvalid)
	}
	return parsed.Hour()*60 + parsed.Minute(), nil
}

func getSlotDuration(settings api.ScheduleSettings) time.Duration {
	return time.Duration(settings.SlotMinutes) * time.Minute
}

// formatPoolName returns A to Z, then AA, AB and so on.
func formatPoolName(poolIndex int) string {
	letter := string(rune('A' + poolIndex%alphabetLength))
	if poolIndex < alphabetLength {
		return letter
	}
	return formatPoolName(poolIndex/alphabetLength-1) + letter
}

func (plan schedulePlan) buildPoolPreviews() []api.PoolPreview {
	previews := make([]api.PoolPreview, len(plan.Pools))
	for poolIndex, teamIndexes := range plan.Pools {
		previews[poolIndex].Name = formatPoolName(poolIndex)
		for _, teamIndex := range teamIndexes {
			previews[poolIndex].Teams = append(previews[poolIndex].Teams, plan.teams[teamIndex])
		}
	}
	return previews
}

func (plan schedulePlan) getBracketRules() api.MatchRules {
	if plan.tournament.BracketRules != nil {
		return *plan.tournament.BracketRules
	}
	return plan.tournament.Rules
}

func (plan schedulePlan) getTypicalMatchMinutes() int {
	bestOf := plan.tournament.Rules.BestOf
	if len(plan.BracketMatches) > 0 {
		bestOf = max(bestOf, plan.getBracketRules().BestOf)
	}
	return typicalMinutesByBestOf[bestOf]
}
