package apptest

import (
	"fmt"
	"strings"

	"github.com/google/uuid"

	"sideout/api"
)

// GetEnrolmentPath returns the path of an action on an enrolment.
func GetEnrolmentPath(enrolmentID uuid.UUID, action string) string {
	return fmt.Sprintf("/enrolments/%s/%s", enrolmentID, action)
}

// BuildEnrolmentInput selects every member of team.
func BuildEnrolmentInput(tournamentID uuid.UUID, team api.Team) api.EnrolmentInput {
	input := api.EnrolmentInput{TournamentID: tournamentID, TeamID: team.ID}
	for _, member := range team.Members {
		input.MemberIds = append(input.MemberIds, member.ID)
	}
	return input
}

// EnrolTeam enrols every member of a team that the user captains.
func (u *User) EnrolTeam(tournamentID uuid.UUID, team api.Team) api.Enrolment {
	u.t.Helper()
	return Decode[api.Enrolment](u.Post("/enrolments", BuildEnrolmentInput(tournamentID, team)))
}

// EnrolNewTeam creates and enrols a team of the user, teammates, and as many guests as the tournament's rosterMin needs.
func (u *User) EnrolNewTeam(tournament api.Tournament, name string, teammates ...*User) api.Enrolment {
	u.t.Helper()
	team := u.CreateTeam(name, tournament.Settings.Discipline, teammates...)
	for len(team.Members) < tournament.Settings.RosterMin {
		team = u.AddGuest(team.ID, api.GuestInput{Name: fmt.Sprintf("Guest %d", len(team.Members))})
	}
	return u.EnrolTeam(tournament.ID, team)
}

// PostOrganizerTeams sends text as the list of teams that the organizer adds by name.
func (u *User) PostOrganizerTeams(tournamentID uuid.UUID, text string) *Response {
	u.t.Helper()
	return u.Post(fmt.Sprintf("/tournaments/%s/organizer-teams", tournamentID), api.OrganizerTeamsInput{Names: text})
}

// AddOrganizerTeams adds teams by name and returns their enrolments.
func (u *User) AddOrganizerTeams(tournamentID uuid.UUID, names ...string) []api.Enrolment {
	u.t.Helper()
	return Decode[[]api.Enrolment](u.PostOrganizerTeams(tournamentID, strings.Join(names, "\n")))
}

// ListEnrolments returns the enrolments that the user sees.
func (u *User) ListEnrolments(tournamentID uuid.UUID) []api.Enrolment {
	u.t.Helper()
	return Decode[[]api.Enrolment](u.Get(fmt.Sprintf("/tournaments/%s/enrolments", tournamentID)))
}
