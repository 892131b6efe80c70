package rules

import (
	"errors"
	"time"
)

// ErrDayTooShort means that the daily hours hold no whole time slot.
var ErrDayTooShort = errors.New("the daily hours are shorter than one time slot")

// Calendar maps time slots to instants at the venue.
type Calendar struct {
	// StartDate and EndDate are calendar dates: only their year, month and day are read.
	StartDate time.Time
	EndDate   time.Time
	Location  *time.Location
	// DayStartMinutes and DayEndMinutes are wall-clock times, in minutes after midnight.
	DayStartMinutes int
	DayEndMinutes   int
	SlotDuration    time.Duration
}

// Timetable is the placement of consecutive time slots in a Calendar.
type Timetable struct {
	StartTimes []time.Time
	// Overrun is the playing time that falls after the calendar's EndDate.
	Overrun time.Duration
}

// BuildTimetable fills each day with whole time slots and continues on the next
// day, past EndDate if necessary.
func (calendar Calendar) BuildTimetable(timeSlotCount int) (Timetable, error) {
	if time.Duration(calendar.DayEndMinutes-calendar.DayStartMinutes)*time.Minute < calendar.SlotDuration {
		return Timetable{}, ErrDayTooShort
	}
	var timetable Timetable
	for date := calendar.StartDate; len(timetable.StartTimes) < timeSlotCount; date = date.AddDate(0, 0, 1) {
		start := calendar.getInstant(date, calendar.DayStartMinutes)
		lastStart := calendar.getInstant(date, calendar.DayEndMinutes).Add(-calendar.SlotDuration)
		for ; !start.After(lastStart) && len(timetable.StartTimes) < timeSlotCount; start = start.Add(calendar.SlotDuration) {
			timetable.StartTimes = append(timetable.StartTimes, start)
			if date.After(calendar.EndDate) {
				timetable.Overrun += calendar.SlotDuration
			}
		}
	}
	return timetable, nil
}

// getInstant resolves the wall clock day by day, so daily hours keep their
// meaning across a daylight-saving change.
func (calendar Calendar) getInstant(date time.Time, minutes int) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, minutes, 0, 0, calendar.Location)
}
