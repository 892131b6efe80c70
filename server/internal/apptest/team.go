package apptest

import (
	"bytes"
	"mime/multipart"
	"net/http"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
)

// GetTeamPath returns the path of a team, followed by segments.
func GetTeamPath(teamID uuid.UUID, segments ...string) string {
	return strings.Join(append([]string{"/teams", teamID.String()}, segments...), "/")
}

// CreateTeam creates a team that the user captains, and has teammates join it by its invite, in order.
func (u *User) CreateTeam(name string, discipline api.Discipline, teammates ...*User) api.Team {
	u.t.Helper()
	team := Decode[api.Team](u.Post("/teams", api.TeamInput{Name: name, Discipline: discipline}))
	invite := u.GetTeamInvite(team.ID)
	for _, teammate := range teammates {
		teammate.Post("/team-invites/"+invite.Code, nil).RequireSuccess()
	}
	return u.GetTeam(team.ID)
}

// GetTeam returns a team of the user.
func (u *User) GetTeam(teamID uuid.UUID) api.Team {
	u.t.Helper()
	return Decode[api.Team](u.Get(GetTeamPath(teamID)))
}

// GetTeamInvite returns the invite of a team that the user captains.
func (u *User) GetTeamInvite(teamID uuid.UUID) api.Invite {
	u.t.Helper()
	return Decode[api.Invite](u.Get(GetTeamPath(teamID, "invite")))
}

// AddGuest returns the team with guest as its last member.
func (u *User) AddGuest(teamID uuid.UUID, guest api.GuestInput) api.Team {
	u.t.Helper()
	return Decode[api.Team](u.Post(GetTeamPath(teamID, "guests"), guest))
}

// UploadLogo sends content as the team's logo in a multipart form.
func (c *Client) UploadLogo(teamID uuid.UUID, content []byte) *Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("logo", "logo")
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.Send(http.MethodPut, GetTeamPath(teamID, "logo"), form.FormDataContentType(), body.Bytes())
}
