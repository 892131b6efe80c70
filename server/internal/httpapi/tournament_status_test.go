package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestOpeningEnrolmentTwiceSucceeds(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	tournament := apptest.Decode[api.Tournament](invite.organizer.Post(invite.path+"/open-enrolment", nil))

	assert.Equal(t, api.TournamentStatusOpen, tournament.Status)
}

func TestCancelledTournamentCannotBeReopenedOrEdited(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	invite.organizer.Post(invite.path+"/cancel", nil).RequireSuccess()

	invite.organizer.Post(invite.path+"/open-enrolment", nil).RequireError(http.StatusConflict, api.ErrorCodeTournamentStatusConflict)
	invite.organizer.Put(invite.path, invite.tournament.Settings).RequireError(http.StatusConflict, api.ErrorCodeTournamentStatusConflict)
}

func TestCancellingNotifiesLinkHolders(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.stranger.OpenTournamentInvite(invite.code)

	invite.organizer.Post(invite.path+"/cancel", nil).RequireSuccess()

	assert.Contains(t, invite.server.WaitForMail(invite.stranger, "Riviera Summer Open is cancelled").Body, "12 June")
}

func TestCancelledDraftStaysHidden(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer := server.CreateUser("Olivia")
	path := apptest.GetTournamentPath(organizer.CreateDraftTournament().ID)

	organizer.Post(path+"/cancel", nil).RequireSuccess()

	server.CreateUser("Sam").Get(path).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeletingADraftRemovesItAndItsInvite(t *testing.T) {
	t.Parallel()
	organizer := apptest.Start(t).CreateUser("Olivia")
	draft := organizer.CreateDraftTournament()
	code := organizer.GetTournamentInvite(draft.ID).Code

	organizer.Delete(apptest.GetTournamentPath(draft.ID)).RequireSuccess()

	organizer.Get(apptest.GetTournamentPath(draft.ID)).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	organizer.Post("/invites/"+code, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
}

func TestOpenTournamentCannotBeDeleted(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	invite.organizer.Delete(invite.path).RequireError(http.StatusConflict, api.ErrorCodeTournamentStatusConflict)
}
