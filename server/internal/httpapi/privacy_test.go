package httpapi_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/apptest"
)

// readEveryResource returns the body of each GET operation in the OpenAPI file, by path.
func readEveryResource(t *testing.T, user *apptest.User, pathParameters *strings.Replacer) map[string]string {
	t.Helper()
	document, err := apptest.LoadDocument()
	require.NoError(t, err)
	query := "?q=Bagno&lat=44.07&lng=12.58&deviceId=" + uuid.NewString()

	bodiesByPath := make(map[string]string)
	for path, pathItem := range document.Paths.Map() {
		if pathItem.Get != nil {
			bodiesByPath[path] = string(user.Get(pathParameters.Replace(path) + query).Body)
		}
	}
	return bodiesByPath
}

func TestNoResponseHoldsAnotherUsersEmailBirthDateOrGender(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t, setWomenQuota(2), apptest.SetFormat(2, 1, 2))
	opponent := team.server.CreateUser("Anna")
	opponent.EnrolNewTeam(team.tournament, "Dig Deep", team.server.CreateUser("Sara"))
	match := team.organizer.GenerateSchedule(team.tournament).Matches[0]
	team.organizer.AssignScorer(match.ID, team.teammate)
	team.teammate.OpenConsole(match.ID).Score(apptest.FormatSet(21, 15) + apptest.FormatSet(21, 10))
	opponent.Decide(match.ID, apptest.BuildDispute())
	pathParameters := strings.NewReplacer(
		"{tournamentId}", team.tournament.ID.String(), "{matchId}", match.ID.String(), "{teamId}", team.ID.String(),
		"{code}", team.captain.GetTeamInvite(team.ID).Code, "{logoName}", uuid.NewString()+".png",
	)
	// Every user of this test is a woman born on 1995-05-20 with an address at example.com.
	const personalDataPattern = `@example\.com|1995-05-20|female`

	for _, reader := range []*apptest.User{team.organizer, team.captain, team.teammate, opponent} {
		bodiesByPath := readEveryResource(t, reader, pathParameters)
		bodiesByPath["/enrolments/check"] = string(reader.Post("/enrolments/check", apptest.BuildEnrolmentInput(team.tournament.ID, team.Team)).Body)

		require.Regexp(t, personalDataPattern, bodiesByPath["/me"])
		delete(bodiesByPath, "/me")
		for path, body := range bodiesByPath {
			assert.NotRegexp(t, personalDataPattern, body, path)
		}
	}
}
