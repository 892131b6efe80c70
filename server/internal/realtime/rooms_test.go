package realtime_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/socketclient"
	"sideout/internal/apptest"
)

func TestPointReachesTheMatchRoomAndTheTournamentRoom(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub := deployment.startInstance()
	matchSocket := hub.createSpectator().WatchMatch(matchID)
	tournamentSocket := hub.createSpectator().WatchTournament(deployment.tournamentID)

	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))

	expected := socketclient.Message{Type: "point", Snapshot: deployment.buildSnapshot(matchID)}
	assert.Equal(t, expected, matchSocket.ReadNext())
	assert.Equal(t, expected, tournamentSocket.ReadNext())
}

func TestPointArrivesOnceOnASocketInBothRooms(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub := deployment.startInstance()
	socket := hub.createSpectator().WatchTournament(deployment.tournamentID)
	require.NoError(t, socket.Join(socketclient.FormatMatchRoom(matchID), apptest.WaitTimeout))

	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))

	assert.Len(t, socket.ReadPending(), 1)
}

func TestPointSkipsTheRoomOfAnotherMatch(t *testing.T) {
	deployment := createDeployment(t)
	hub := deployment.startInstance()
	socket := hub.createSpectator().WatchMatch(uuid.New())

	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(uuid.New()))

	assert.Empty(t, socket.ReadPending())
}

func TestTournamentChangeReachesTheRoomsOfItsMatches(t *testing.T) {
	deployment := createDeployment(t)
	hub := deployment.startInstance()
	socket := hub.createSpectator().WatchMatch(uuid.New())

	hub.PublishTournamentChange(deployment.tournamentID)

	assert.Equal(t, socketclient.Message{Type: "tournament_changed", TournamentID: deployment.tournamentID}, socket.ReadNext())
}

func TestLeavingARoomKeepsTheOthers(t *testing.T) {
	deployment, leftMatchID, keptMatchID := createDeployment(t), uuid.New(), uuid.New()
	hub := deployment.startInstance()
	socket := hub.createSpectator().WatchMatch(keptMatchID)
	require.NoError(t, socket.Join(socketclient.FormatMatchRoom(leftMatchID), apptest.WaitTimeout))
	require.NoError(t, socket.Send(api.ClientMessageTypeLeave, socketclient.FormatMatchRoom(leftMatchID)))
	require.Empty(t, socket.ReadPending())

	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(leftMatchID))
	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(keptMatchID))

	assert.Equal(t, keptMatchID, socket.ReadNext().Snapshot.MatchID)
}

func TestSocketHoldsFiftyRoomsAtMost(t *testing.T) {
	socket := createDeployment(t).startInstance().createSpectator().OpenSocket()
	for range 50 {
		require.NoError(t, socket.Join(socketclient.FormatMatchRoom(uuid.New()), apptest.WaitTimeout))
	}

	err := socket.Join(socketclient.FormatMatchRoom(uuid.New()), apptest.WaitTimeout)

	assert.ErrorContains(t, err, string(api.ErrorCodeRateLimited))
}

func TestJoiningOneRoomRepeatedlyCountsOnce(t *testing.T) {
	socket := createDeployment(t).startInstance().createSpectator().OpenSocket()
	room := socketclient.FormatMatchRoom(uuid.New())

	for range 51 {
		assert.NoError(t, socket.Join(room, apptest.WaitTimeout))
	}
}

func TestOversizedMessageClosesTheSocket(t *testing.T) {
	socket := createDeployment(t).startInstance().createSpectator().OpenSocket()

	require.NoError(t, socket.Send(api.ClientMessageTypeJoin, strings.Repeat("x", 2000)))

	assert.Equal(t, websocket.CloseMessageTooBig, socket.ReadCloseCode())
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	hub := createDeployment(t).startInstance()
	socket := hub.createSpectator().WatchMatch(uuid.New())

	hub.Close()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestSpectatorWhoNeverReadsIsDroppedWithoutDelayingOthers(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub := deployment.startInstance()
	stalledSocket := hub.createSpectator().WatchMatch(matchID)
	readingSocket := hub.createSpectator().WatchMatch(matchID)
	// 32 MB in all, which is more than the kernel's socket buffers and the send queue can hold together.
	snapshot := deployment.buildSnapshot(matchID)
	snapshot.Play = &api.PlayState{RallyWinners: strings.Repeat("H", 32<<10)}

	for version := range 1000 {
		snapshot.MatchVersion = version
		hub.PublishMatch(api.MatchMessageTypePoint, snapshot)
		require.Equal(t, version, readingSocket.ReadUntil("point").Snapshot.MatchVersion)
	}

	assert.Equal(t, websocket.CloseAbnormalClosure, stalledSocket.ReadCloseCode())
}
