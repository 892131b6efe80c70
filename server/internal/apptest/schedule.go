package apptest

import (
	"fmt"

	"github.com/google/uuid"

	"sideout/api"
)

// GetSchedulePath returns the API path of a tournament's schedule.
func GetSchedulePath(tournamentID uuid.UUID) string {
	return GetTournamentPath(tournamentID) + "/schedule"
}

// BuildScheduleSettings returns the tournament's own format, in one-hour time slots from 09:00 to 21:00.
func BuildScheduleSettings(tournament api.Tournament, overrides ...func(*api.ScheduleSettings)) api.ScheduleSettings {
	settings := api.ScheduleSettings{
		PoolCount: tournament.Settings.PoolCount, AdvancePerPool: tournament.Settings.AdvancePerPool,
		DayStartTime: "09:00", DayEndTime: "21:00", SlotMinutes: 60,
	}
	for _, override := range overrides {
		override(&settings)
	}
	return settings
}

// SetFormat returns an override for BuildTournamentInput.
func SetFormat(capacity, poolCount, advancePerPool int) func(*api.TournamentInput) {
	return func(input *api.TournamentInput) {
		input.Capacity, input.PoolCount, input.AdvancePerPool = capacity, poolCount, advancePerPool
	}
}

// CreateFullTournament creates an open tournament and fills it with the organizer's teams "Team 1", "Team 2" and so on.
func (u *User) CreateFullTournament(overrides ...func(*api.TournamentInput)) api.Tournament {
	u.t.Helper()
	tournament := u.CreateOpenTournament(overrides...)
	names := make([]string, tournament.Settings.Capacity)
	for index := range names {
		names[index] = fmt.Sprintf("Team %d", index+1)
	}
	u.AddOrganizerTeams(tournament.ID, names...)
	return u.GetTournament(tournament.ID)
}

// GenerateSchedule generates the schedule of BuildScheduleSettings.
func (u *User) GenerateSchedule(tournament api.Tournament, overrides ...func(*api.ScheduleSettings)) api.Schedule {
	u.t.Helper()
	return Decode[api.Schedule](u.Post(GetSchedulePath(tournament.ID), BuildScheduleSettings(tournament, overrides...)))
}

// GetSchedule returns a tournament's pools and matches.
func (u *User) GetSchedule(tournamentID uuid.UUID) api.Schedule {
	u.t.Helper()
	return Decode[api.Schedule](u.Get(GetSchedulePath(tournamentID)))
}
