// Package accesstest checks who may call each operation and join each room of a private tournament.
package accesstest

import (
	"strings"
	"testing"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/logo/logotest"
)

type actor string

const (
	signedOut actor = "signed out"
	stranger  actor = "stranger"
	// formerLinkHolder opened a link that the organizer has since regenerated.
	formerLinkHolder actor = "former link holder"
	linkHolder       actor = "link holder"
	player           actor = "player"
	captain          actor = "captain"
	organizer        actor = "organizer"
)

var allActors = []actor{signedOut, stranger, formerLinkHolder, linkHolder, player, captain, organizer}

const (
	tournamentName = "Secret Cup"
	venueName      = "Secret Garden"
	unknownCode    = "0000000000"
)

// fixture is a running private tournament, in which the captain and the player are in one team.
type fixture struct {
	server     *apptest.Server
	users      map[actor]*apptest.User
	tournament api.Tournament
	team       api.Team
	enrolment  api.Enrolment
	match      api.Match
	// inviteCodes holds the tournament code that each actor knows.
	inviteCodes map[actor]string
	teamCode    string
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{server: apptest.Start(t), users: map[actor]*apptest.User{signedOut: nil}}
	for _, role := range allActors[1:] {
		f.users[role] = f.server.CreateUser(string(role))
	}
	f.createTournament()
	f.enrolTeam(t)
	f.users[organizer].AddOrganizerTeams(f.tournament.ID, "Net Gains")
	f.match = f.users[organizer].GenerateSchedule(f.tournament).Matches[0]
	return f
}

func (f *fixture) createTournament() {
	venue := apptest.BuildFacilityInput(2)
	venue.Name = venueName
	f.tournament = f.users[organizer].CreateOpenTournament(apptest.MakePrivate, apptest.SetFormat(2, 1, 2), func(input *api.TournamentInput) {
		input.Name, input.CourtIds = tournamentName, f.users[organizer].CreateCourts(venue)
	})

	formerCode := f.users[organizer].GetTournamentInvite(f.tournament.ID).Code
	f.users[formerLinkHolder].OpenTournamentInvite(formerCode)
	code := apptest.Decode[api.Invite](f.users[organizer].Post(apptest.GetTournamentPath(f.tournament.ID)+"/invite", nil)).Code
	f.users[linkHolder].OpenTournamentInvite(code)
	f.users[captain].OpenTournamentInvite(code)
	f.inviteCodes = map[actor]string{
		signedOut: code, stranger: unknownCode, formerLinkHolder: formerCode,
		linkHolder: code, player: code, captain: code, organizer: code,
	}
}

// enrolTeam leaves the team's members as the captain, the player and a guest.
func (f *fixture) enrolTeam(t *testing.T) {
	t.Helper()
	team := f.users[captain].CreateTeam("Reef Sharks", api.DisciplineBeach2, f.users[player])
	f.users[captain].AddGuest(team.ID, api.GuestInput{Name: "Guest"})
	f.team = apptest.Decode[api.Team](f.users[captain].UploadLogo(team.ID, logotest.BuildPNG(t, 8, 8)))
	f.teamCode = f.users[captain].GetTeamInvite(team.ID).Code
	f.enrolment = f.users[captain].EnrolTeam(f.tournament.ID, f.team)
}

// openSession returns a client with a new session, or without one when role is signedOut.
func (f *fixture) openSession(role actor) *apptest.Client {
	if role == signedOut {
		return f.server.NewClient("")
	}
	return f.server.SignIn(f.users[role].Email, nil).Client
}

// fillPath replaces the parameters of an OpenAPI path with the fixture's values, as role knows them.
func (f *fixture) fillPath(path string, role actor) string {
	teamCode := unknownCode
	if role == player || role == captain {
		teamCode = f.teamCode
	}
	return strings.NewReplacer(
		"/team-invites/{code}", "/team-invites/"+teamCode,
		"/logos/{logoName}", *f.team.LogoPath,
		"{code}", f.inviteCodes[role],
		"{tournamentId}", f.tournament.ID.String(),
		"{matchId}", f.match.ID.String(),
		"{teamId}", f.team.ID.String(),
		"{memberId}", f.team.Members[2].ID.String(),
		"{enrolmentId}", f.enrolment.ID.String(),
		"{courtId}", f.match.Court.ID.String(),
		"{logId}", uuid.NewString(),
	).Replace(path)
}

// replaceIDs returns text with the ids of everything private replaced by ids that do not exist.
func (f *fixture) replaceIDs(text string) string {
	for _, id := range []uuid.UUID{f.tournament.ID, f.match.ID, f.enrolment.ID, f.match.Court.ID} {
		text = strings.ReplaceAll(text, id.String(), uuid.NewString())
	}
	return text
}
