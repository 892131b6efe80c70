package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

const (
	failedLookupLimit = 30
	// The sliding window discounts failures as they age, so a slow test needs a few more to stay at the limit.
	lookupCountPastLimit = 2 * failedLookupLimit
	unknownInviteCode    = "0000000000"
)

func failInviteLookups(user *apptest.User) {
	for range lookupCountPastLimit {
		user.Post("/invites/"+unknownInviteCode, nil)
	}
}

func TestFailedInviteLookupsWithinTheLimitAreAnswered(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Sam")

	for range failedLookupLimit {
		user.Post("/invites/"+unknownInviteCode, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
	}
}

func TestFailedInviteLookupsPastTheLimitBlockEveryCode(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	failInviteLookups(invite.stranger)

	invite.stranger.Post("/invites/"+invite.code, nil).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	invite.stranger.Get("/team-invites/"+unknownInviteCode).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestFailedInviteLookupsDoNotBlockOtherUsersAtTheSameAddress(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	failInviteLookups(invite.stranger)

	invite.server.CreateUser("Nina").OpenTournamentInvite(invite.code)
}

func TestSuccessfulInviteLookupsAreNotLimited(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	for range lookupCountPastLimit {
		invite.getPage().RequireSuccess()
	}
}

func TestFailedInvitePageLookupsAreLimitedByAddress(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	for range lookupCountPastLimit {
		invite.server.NewClient("").Get("/team-invite/" + unknownInviteCode)
	}

	assert.Equal(t, http.StatusTooManyRequests, invite.getPage().StatusCode)
}
