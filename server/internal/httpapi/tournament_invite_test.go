package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

// privateInvite is a private tournament with open enrolment, and a user who has not opened its invite.
type privateInvite struct {
	server              *apptest.Server
	organizer, stranger *apptest.User
	tournament          api.Tournament
	path, code          string
}

func createPrivateInvite(t *testing.T, overrides ...func(*api.TournamentInput)) privateInvite {
	t.Helper()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	tournament := organizer.CreateOpenTournament(append(overrides, apptest.MakePrivate)...)
	return privateInvite{
		server: server, organizer: organizer, stranger: server.CreateUser("Sam"), tournament: tournament,
		path: apptest.GetTournamentPath(tournament.ID), code: organizer.GetTournamentInvite(tournament.ID).Code,
	}
}

func (invite privateInvite) regenerate() api.Invite {
	return apptest.Decode[api.Invite](invite.organizer.Post(invite.path+"/invite", nil))
}

func TestInviteLinkIsUnderThePublicURL(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	actual := invite.organizer.GetTournamentInvite(invite.tournament.ID)

	assert.Equal(t, apptest.PublicURL+"/invite/"+actual.Code, actual.URL)
}

func TestOpeningAnInviteGivesAccessToAPrivateTournament(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.stranger.Get(invite.path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)

	invite.stranger.OpenTournamentInvite(invite.code)

	assert.False(t, invite.stranger.GetTournament(invite.tournament.ID).IsOrganizer)
}

func TestInviteCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	typedCode := strings.ToLower(invite.code[:3] + "%20" + invite.code[3:6] + "-" + invite.code[6:])

	assert.Equal(t, invite.tournament.ID, invite.stranger.OpenTournamentInvite(typedCode).ID)
}

func TestInviteOpensADraft(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	draft := organizer.CreateDraftTournament()

	opened := server.CreateUser("Sam").OpenTournamentInvite(organizer.GetTournamentInvite(draft.ID).Code)

	assert.Equal(t, api.TournamentStatusDraft, opened.Status)
}

func TestLinkHolderIsNeverSentTheCode(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	response := invite.stranger.Post("/invites/"+invite.code, nil)

	assert.NotContains(t, string(response.Body), invite.code)
	invite.stranger.Get(invite.path+"/invite").RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestUnknownAndMalformedCodesAreNotFound(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Sam")

	for _, code := range []string{"0000000000", "short", "%00", "%F0%9F%8F%90"} {
		user.Post("/invites/"+code, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
	}
}

func TestRegenerationReplacesTheCode(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	newInvite := invite.regenerate()

	invite.stranger.Post("/invites/"+invite.code, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
	invite.stranger.OpenTournamentInvite(newInvite.Code)
}

func TestRegenerationRemovesUsersWhoOnlyOpenedTheLink(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.stranger.OpenTournamentInvite(invite.code)

	invite.regenerate()

	invite.stranger.Get(invite.path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestOpeningALinkDuringRegenerationLeavesNoAccess(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	const requestCount = 12

	apptest.SendConcurrently(requestCount, func(index int) *apptest.Response {
		if index == requestCount/2 {
			return invite.organizer.Post(invite.path+"/invite", nil)
		}
		return invite.stranger.Post("/invites/"+invite.code, nil)
	})

	invite.stranger.Get(invite.path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRegenerationKeepsEnrolledCaptains(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.stranger.EnrolNewTeam(invite.stranger.OpenTournamentInvite(invite.code), "Reef Sharks")

	invite.regenerate()

	invite.stranger.Get(invite.path).RequireSuccess()
}

func TestRegenerationKeepsTheOrganizersSubscription(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	tournamentID := invite.stranger.OpenTournamentInvite(invite.code).ID
	organizerSocket, linkHolderSocket := invite.organizer.WatchTournament(tournamentID), invite.stranger.WatchTournament(tournamentID)
	invite.regenerate()
	linkHolderSocket.ReadUntil("refused")

	invite.organizer.AddOrganizerTeams(tournamentID, "Reef Sharks")

	assert.Equal(t, "tournament_changed", organizerSocket.ReadNext().Type)
}

func TestRegenerationEndsALinkHoldersSubscription(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	socket := invite.stranger.WatchTournament(invite.stranger.OpenTournamentInvite(invite.code).ID)

	invite.regenerate()

	socket.ReadUntil("refused")
}
