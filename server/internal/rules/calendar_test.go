package rules_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
)

// buildRomeWeekend returns two days from 09:00 to 15:00 with one-hour time slots.
func buildRomeWeekend(t *testing.T, month time.Month, saturday int) rules.Calendar {
	t.Helper()
	location, err := time.LoadLocation("Europe/Rome")
	require.NoError(t, err)
	startDate := time.Date(2027, month, saturday, 0, 0, 0, 0, time.UTC)
	return rules.Calendar{
		StartDate: startDate, EndDate: startDate.AddDate(0, 0, 1), Location: location,
		DayStartMinutes: 9 * 60, DayEndMinutes: 15 * 60, SlotDuration: time.Hour,
	}
}

func buildTimetable(t *testing.T, calendar rules.Calendar, timeSlotCount int) rules.Timetable {
	t.Helper()
	timetable, err := calendar.BuildTimetable(timeSlotCount)
	require.NoError(t, err)
	return timetable
}

func TestTimeSlotThatWouldEndLateMovesToTheNextDay(t *testing.T) {
	calendar := buildRomeWeekend(t, time.June, 12)
	calendar.SlotDuration = 100 * time.Minute

	startTimes := buildTimetable(t, calendar, 4).StartTimes

	require.Equal(t, "2027-06-12T12:20:00+02:00", startTimes[2].Format(time.RFC3339))
	require.Equal(t, "2027-06-13T09:00:00+02:00", startTimes[3].Format(time.RFC3339))
}

func TestDailyHoursSurviveADaylightSavingChange(t *testing.T) {
	startTimes := buildTimetable(t, buildRomeWeekend(t, time.March, 27), 7).StartTimes

	require.Equal(t, "2027-03-27T09:00:00+01:00", startTimes[0].Format(time.RFC3339))
	require.Equal(t, "2027-03-28T09:00:00+02:00", startTimes[6].Format(time.RFC3339))
}

func TestOverrunIsThePlayingTimeAfterTheLastDay(t *testing.T) {
	calendar := buildRomeWeekend(t, time.June, 12)

	require.Zero(t, buildTimetable(t, calendar, 12).Overrun)
	require.Equal(t, 2*time.Hour, buildTimetable(t, calendar, 14).Overrun)
}

func TestDayShorterThanATimeSlotIsRefused(t *testing.T) {
	calendar := buildRomeWeekend(t, time.June, 12)
	calendar.DayEndMinutes = calendar.DayStartMinutes + 59

	_, err := calendar.BuildTimetable(1)

	require.ErrorIs(t, err, rules.ErrDayTooShort)
}
