package realtime_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/socketclient"
)

func buildRefusal(matchID uuid.UUID) socketclient.Message {
	return socketclient.Message{Type: "refused", Room: socketclient.FormatMatchRoom(matchID), Code: api.ErrorCodeNotFound}
}

func TestJoinWithoutAccessIsRefused(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	stranger := deployment.startInstance().createSpectator()
	deployment.deniedUserIDs.Store(stranger.userID, true)
	socket := stranger.OpenSocket()

	require.NoError(t, socket.Send(api.ClientMessageTypeJoin, socketclient.FormatMatchRoom(matchID)))

	assert.Equal(t, buildRefusal(matchID), socket.ReadNext())
}

func TestRevalidationEndsOnlyTheSubscriptionsThatLostAccess(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub := deployment.startInstance()
	invitee := hub.createSpectator()
	inviteeSocket, playerSocket := invitee.WatchMatch(matchID), hub.createSpectator().WatchMatch(matchID)

	deployment.deniedUserIDs.Store(invitee.userID, true)
	hub.RevalidateTournamentAccess(deployment.tournamentID)

	require.Equal(t, buildRefusal(matchID), inviteeSocket.ReadNext())
	hub.PublishMatch(api.MatchMessageTypePoint, deployment.buildSnapshot(matchID))
	assert.Empty(t, inviteeSocket.ReadPending())
	assert.Len(t, playerSocket.ReadPending(), 1)
}

func TestAccessLostDuringAJoinEndsTheSubscription(t *testing.T) {
	deployment, matchID := createDeployment(t), uuid.New()
	hub := deployment.startInstance()
	invitee := hub.createSpectator()
	deployment.afterMatchCheck = func() error {
		deployment.deniedUserIDs.Store(invitee.userID, true)
		hub.RevalidateTournamentAccess(deployment.tournamentID)
		return nil
	}

	socket := invitee.OpenSocket()
	require.NoError(t, socket.Send(api.ClientMessageTypeJoin, socketclient.FormatMatchRoom(matchID)))

	assert.Equal(t, buildRefusal(matchID), socket.ReadUntil("refused"))
}

func TestJoinThatCannotBeCheckedAsksTheClientToRetry(t *testing.T) {
	deployment := createDeployment(t)
	deployment.afterMatchCheck = func() error { return errors.New("the database is down") }
	socket := deployment.startInstance().createSpectator().OpenSocket()

	require.NoError(t, socket.Send(api.ClientMessageTypeJoin, socketclient.FormatMatchRoom(uuid.New())))

	assert.Equal(t, websocket.CloseTryAgainLater, socket.ReadCloseCode())
}

func TestClosingASessionLeavesTheUsersOtherSessions(t *testing.T) {
	hub := createDeployment(t).startInstance()
	phone := hub.createSpectator()
	phoneSocket, tabletSocket := phone.WatchMatch(uuid.New()), hub.createSession(phone.userID).WatchMatch(uuid.New())

	hub.CloseSession(phone.sessionID)

	assert.Equal(t, websocket.ClosePolicyViolation, phoneSocket.ReadCloseCode())
	assert.Empty(t, tabletSocket.ReadPending())
}

func TestSessionRevokedDuringTheHandshakeIsClosed(t *testing.T) {
	deployment := createDeployment(t)
	phone := deployment.startInstance().createSpectator()
	deployment.revokedSessionIDs.Store(phone.sessionID, true)

	assert.Equal(t, websocket.ClosePolicyViolation, phone.OpenSocket().ReadCloseCode())
}
