package demo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/demo"
	"sideout/internal/apptest"
)

func TestMain(m *testing.M) {
	apptest.RunTests(m)
}

func getMyGames(server *apptest.Server, email string) api.MyGames {
	return apptest.Decode[api.MyGames](server.SignIn(email, nil).Get("/me/games"))
}

func TestEachLoginHasItsJobAtAnyTimeOfDay(t *testing.T) {
	t.Parallel()
	// Around the venue's midnight, at noon, and in the nights when its clocks change.
	startTimes := []string{
		"2031-06-14T00:10:00+02:00", "2031-06-14T02:27:00+02:00", "2031-06-14T14:26:00+02:00",
		"2031-06-14T23:50:00+02:00", "2031-03-30T04:00:00+02:00", "2031-10-26T02:45:00+01:00",
	}
	for _, startTime := range startTimes {
		t.Run(startTime, func(t *testing.T) {
			t.Parallel()
			server := apptest.Start(t)
			instant, err := time.Parse(time.RFC3339, startTime)
			require.NoError(t, err)
			server.AdvanceClock(time.Until(instant))

			require.NoError(t, demo.Seed(t.Context(), server.App, server.Inbox, &server.Clock))

			matchesToScore := getMyGames(server, "scorer@example.com").MatchesToScore
			require.Len(t, matchesToScore, 2)
			assert.Equal(t, matchesToScore[0].ID, getMyGames(server, "player@example.com").UpcomingMatches[0].ID)
			assert.Len(t, getMyGames(server, "captain@example.com").ResultsToConfirm, 1)
			assert.Len(t, getMyGames(server, "organizer@example.com").DisputesToResolve, 1)
		})
	}
}
