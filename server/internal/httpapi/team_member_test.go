package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestTeamInviteDescribesTheTeamWithoutJoiningIt(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invitee := team.server.CreateUser("Luca")
	invite := team.captain.GetTeamInvite(team.ID)

	actual := apptest.Decode[api.TeamInvitePreview](invitee.Get("/team-invites/" + strings.ToLower(invite.Code)))

	expected := api.TeamInvitePreview{
		Team: api.TeamLabel{ID: team.ID, Name: "Block Party"}, Discipline: api.DisciplineBeach2, CaptainName: new("Giulia"), MemberCount: 2,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, apptest.PublicURL+"/team-invite/"+invite.Code, invite.URL)
	assert.Empty(t, listTeams(invitee))
}

func TestAcceptingATeamInviteTwiceAtOnceJoinsOnce(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invitee := team.server.CreateUser("Luca")
	path := "/team-invites/" + team.captain.GetTeamInvite(team.ID).Code

	responses := apptest.SendConcurrently(2, func(int) *apptest.Response { return invitee.Post(path, nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 2}, apptest.CountStatusCodes(responses))
	assert.Len(t, invitee.GetTeam(team.ID).Members, 3)
}

func TestRegeneratingATeamInviteEndsTheOldLink(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invitee := team.server.CreateUser("Luca")
	oldInvite := team.captain.GetTeamInvite(team.ID)

	newInvite := apptest.Decode[api.Invite](team.captain.Post(apptest.GetTeamPath(team.ID, "invite"), nil))

	invitee.Post("/team-invites/"+oldInvite.Code, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
	invitee.Post("/team-invites/"+newInvite.Code, nil).RequireSuccess()
}

func TestRosterHoldsThirtyMembers(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	addGuest := func(index int) *apptest.Response {
		return team.captain.Post(apptest.GetTeamPath(team.ID, "guests"), api.GuestInput{Name: fmt.Sprint("Guest ", index)})
	}

	responses := apptest.SendConcurrently(29, addGuest)

	assert.Equal(t, map[int]int{http.StatusCreated: 28, http.StatusConflict: 1}, apptest.CountStatusCodes(responses))
	lateJoin := team.server.CreateUser("Luca").Post("/team-invites/"+team.captain.GetTeamInvite(team.ID).Code, nil)
	lateJoin.RequireError(http.StatusConflict, api.ErrorCodeRosterFull)
}

func TestOnlyTheCaptainReceivesAGuestsDetails(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	birthDate := apptest.NewDate(2011, time.March, 4)

	guest := team.captain.AddGuest(team.ID, api.GuestInput{Name: "Tom", BirthDate: &birthDate, Gender: new(api.GenderMale)}).Members[2]

	assert.Equal(t, &birthDate, guest.GuestBirthDate)
	expected := api.TeamMember{ID: guest.ID, Name: "Tom", Role: api.MemberRoleAny, IsGuest: true}
	assert.Equal(t, expected, team.teammate.GetTeam(team.ID).Members[2])
}

func TestGuestCannotBeBornInTheFuture(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	guest := api.GuestInput{Name: "Tom", BirthDate: new(apptest.NewDate(time.Now().Year()+2, time.March, 4))}

	team.captain.Post(apptest.GetTeamPath(team.ID, "guests"), guest).RequireFieldError("birthDate", api.FieldErrorCodeInFuture)
}

func TestCaptainCannotEditAUserAsAGuest(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)

	response := team.captain.Put(apptest.GetTeamPath(team.ID, "guests", team.Members[1].ID.String()), api.GuestInput{Name: "Tom"})

	response.RequireError(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestCaptainSetsAMembersRole(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)

	team.captain.Put(team.getMemberPath(1)+"/role", api.MemberRoleInput{Role: api.MemberRoleLibero}).RequireSuccess()

	assert.Equal(t, api.MemberRoleLibero, team.teammate.GetTeam(team.ID).Members[1].Role)
}

func TestCaptainCannotReachAMemberOfAnotherTeam(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	otherCaptain := team.server.CreateUser("Luca")
	otherTeam := otherCaptain.CreateTeam("Dig Deep", api.DisciplineBeach2)

	response := otherCaptain.Delete(apptest.GetTeamPath(otherTeam.ID, "members", team.Members[1].ID.String()))

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRemovedMemberCannotRejoinWithTheOldLink(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invite := team.captain.GetTeamInvite(team.ID)

	team.captain.Delete(team.getMemberPath(1)).RequireSuccess()

	assert.Empty(t, listTeams(team.teammate))
	team.teammate.Post("/team-invites/"+invite.Code, nil).RequireError(http.StatusNotFound, api.ErrorCodeInviteNotFound)
}

func TestMemberLeavesAndTheInviteStays(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	invite := team.captain.GetTeamInvite(team.ID)

	team.teammate.Delete(team.getMemberPath(1)).RequireSuccess()

	assert.Empty(t, listTeams(team.teammate))
	assert.Equal(t, invite, team.captain.GetTeamInvite(team.ID))
}

func TestCaptainLeavesOnlyAfterPassingTheCaptaincy(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	team.captain.Delete(team.getMemberPath(0)).RequireError(http.StatusConflict, api.ErrorCodeCaptainCannotLeave)

	team.captain.Put(apptest.GetTeamPath(team.ID, "captain"), api.CaptainInput{MemberID: team.Members[1].ID}).RequireSuccess()

	team.captain.Delete(team.getMemberPath(0)).RequireSuccess()
	assert.True(t, team.teammate.GetTeam(team.ID).IsCaptain)
}

func TestGuestCannotBecomeCaptain(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	guest := team.captain.AddGuest(team.ID, api.GuestInput{Name: "Tom"}).Members[2]

	response := team.captain.Put(apptest.GetTeamPath(team.ID, "captain"), api.CaptainInput{MemberID: guest.ID})

	response.RequireFieldError("memberId", api.FieldErrorCodeInvalid)
}

func TestCaptaincyCannotPassToTheCaptainOfAnOpponent(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	team.updatePlayers(team.Members[0]).RequireSuccess()
	team.teammate.EnrolNewTeam(team.tournament, "Dig Deep")

	response := team.captain.Put(apptest.GetTeamPath(team.ID, "captain"), api.CaptainInput{MemberID: team.Members[1].ID})

	response.RequireError(http.StatusConflict, api.ErrorCodeCaptainAlreadyEnrolled)
}
