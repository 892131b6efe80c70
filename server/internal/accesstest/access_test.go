package accesstest

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/socketclient"
	"sideout/internal/apptest"
	"sideout/internal/logo/logotest"
)

type outcome string

const (
	allowed         outcome = "allowed"
	forbidden       outcome = "forbidden"
	hidden          outcome = "hidden"
	unauthenticated outcome = "unauthenticated"
)

type route struct {
	method, path string
}

func (p policy) getOutcome(role actor) outcome {
	switch {
	case slices.Contains(p.allowed, role):
		return allowed
	case role == signedOut:
		return unauthenticated
	case slices.Contains(p.forbidden, role):
		return forbidden
	default:
		return hidden
	}
}

// classifyResponse counts a conflict or a wrong sign-in code as allowed, since both follow the access check.
func classifyResponse(t *testing.T, response *apptest.Response) outcome {
	t.Helper()
	if response.IsSuccess() || response.StatusCode == http.StatusConflict {
		return allowed
	}
	var refusal api.Error
	require.NoError(t, json.Unmarshal(response.Body, &refusal))
	switch refusal.Code {
	case api.ErrorCodeInvalidSignInCode:
		return allowed
	case api.ErrorCodeUnauthorized:
		return unauthenticated
	case api.ErrorCodeForbidden:
		return forbidden
	case api.ErrorCodeNotFound, api.ErrorCodeMatchNotFound, api.ErrorCodeInviteNotFound:
		return hidden
	default:
		return outcome(response.Body)
	}
}

func loadRoutesByOperationID(t *testing.T) map[string]route {
	t.Helper()
	document, err := apptest.LoadDocument()
	require.NoError(t, err)
	routes := make(map[string]route)
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[operation.OperationID] = route{method: method, path: path}
		}
	}
	return routes
}

// sendRow passes the path and the body through rewrite before it sends them.
func (f *fixture) sendRow(t *testing.T, client *apptest.Client, role actor, row row, route route, rewrite func(string) string) *apptest.Response {
	t.Helper()
	if row.operationID == "uploadTeamLogo" {
		return client.UploadLogo(f.team.ID, logotest.BuildPNG(t, 8, 8))
	}
	path := rewrite(f.fillPath(route.path, role) + "?" + row.query)
	if row.body == nil {
		return client.SendJSON(route.method, path, nil)
	}
	body, err := json.Marshal(row.body)
	require.NoError(t, err)
	return client.Send(route.method, path, "application/json", []byte(rewrite(string(body))))
}

func keepText(text string) string { return text }

func TestEveryOperationHasARow(t *testing.T) {
	t.Parallel()
	var operationIDs []string
	for _, row := range createFixture(t).buildRows() {
		operationIDs = append(operationIDs, row.operationID)
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(loadRoutesByOperationID(t))), operationIDs)
}

func TestEachActorGetsTheOutcomeOfEachOperationsPolicy(t *testing.T) {
	t.Parallel()
	routes := loadRoutesByOperationID(t)
	for _, role := range allActors {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			client := f.openSession(role)
			for _, row := range f.buildRows() {
				response := f.sendRow(t, client, role, row, routes[row.operationID], keepText)

				assert.Equal(t, row.policy.getOutcome(role), classifyResponse(t, response), row.operationID)
				if row.operationID == "signOut" {
					client = f.openSession(role)
				}
			}
		})
	}
}

func TestOutsiderCannotTellAPrivateTournamentFromNone(t *testing.T) {
	t.Parallel()
	routes := loadRoutesByOperationID(t)
	for _, role := range []actor{stranger, formerLinkHolder} {
		t.Run(string(role), func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			client := f.openSession(role)
			for _, row := range f.buildRows() {
				response := f.sendRow(t, client, role, row, routes[row.operationID], keepText)

				for _, secret := range []string{tournamentName, venueName, f.tournament.ID.String()} {
					assert.NotContains(t, string(response.Body), secret, row.operationID)
				}
				if row.policy.getOutcome(role) == hidden {
					expected := f.sendRow(t, client, role, row, routes[row.operationID], f.replaceIDs)
					assert.Equal(t, string(expected.Body), string(response.Body), row.operationID)
				}
			}
		})
	}
}

func TestOnlyViewersJoinTheRooms(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for _, role := range allActors[1:] {
		expectedType := api.ControlMessageTypeRefused
		if viewers.getOutcome(role) == allowed {
			expectedType = api.ControlMessageTypeJoined
		}
		socket := f.users[role].OpenSocket()
		for _, room := range []string{socketclient.FormatMatchRoom(f.match.ID), socketclient.FormatTournamentRoom(f.tournament.ID)} {
			require.NoError(t, socket.Send(api.ClientMessageTypeJoin, room))

			assert.Equal(t, string(expectedType), socket.ReadNext().Type, "%s joins %s", role, room)
		}
	}
}

func TestSignedOutClientOpensNoSocket(t *testing.T) {
	t.Parallel()

	_, err := socketclient.Dial(t.Context(), apptest.Start(t).URL, "")

	assert.Equal(t, &socketclient.HandshakeError{StatusCode: http.StatusUnauthorized}, err)
}
