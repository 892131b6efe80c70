package simulator

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/dev/socketclient"
)

// idleTimeout only bounds a read. Unlike the app, a Spectator has no timed refetch that could hide a lost message.
const idleTimeout = time.Hour

// Spectator is a phone that follows one room. On each connection it joins and then refetches.
type Spectator struct {
	// HandleMessage, when set, sees each match message.
	HandleMessage func(socketclient.Message)

	client         Client
	room           string
	fetchSnapshots func(context.Context) ([]api.MatchSnapshot, error)

	mutex     sync.Mutex
	socket    *socketclient.Socket
	isCurrent bool
	snapshots map[uuid.UUID]api.MatchSnapshot
}

// NewMatchSpectator returns a phone on the live view of a match.
func NewMatchSpectator(client Client, matchID uuid.UUID) *Spectator {
	fetchSnapshots := func(ctx context.Context) ([]api.MatchSnapshot, error) {
		var detail api.MatchDetail
		err := client.SendJSON(ctx, http.MethodGet, "/matches/"+matchID.String(), nil, &detail)
		return []api.MatchSnapshot{detail.Match.Snapshot}, err
	}
	return &Spectator{client: client, room: socketclient.FormatMatchRoom(matchID), fetchSnapshots: fetchSnapshots}
}

// NewTournamentSpectator returns a phone on a tournament's screen, which refetches the tournament, its teams,
// its schedule and My games.
func NewTournamentSpectator(client Client, tournamentID uuid.UUID) *Spectator {
	path := "/tournaments/" + tournamentID.String()
	fetchSnapshots := func(ctx context.Context) ([]api.MatchSnapshot, error) {
		for _, otherPath := range []string{path, path + "/enrolments", "/me/games"} {
			if err := client.SendJSON(ctx, http.MethodGet, otherPath, nil, nil); err != nil {
				return nil, err
			}
		}
		var schedule struct {
			Matches []struct{ Snapshot api.MatchSnapshot }
		}
		err := client.SendJSON(ctx, http.MethodGet, path+"/schedule", nil, &schedule)
		snapshots := make([]api.MatchSnapshot, len(schedule.Matches))
		for index, match := range schedule.Matches {
			snapshots[index] = match.Snapshot
		}
		return snapshots, err
	}
	return &Spectator{client: client, room: socketclient.FormatTournamentRoom(tournamentID), fetchSnapshots: fetchSnapshots}
}

// Run follows the room, reconnecting after every failure, until ctx ends.
func (s *Spectator) Run(ctx context.Context) {
	for ctx.Err() == nil {
		s.followRoom(ctx)
		_ = Sleep(ctx, retryDelay)
	}
}

// DropConnection closes the socket, as a lost signal does.
func (s *Spectator) DropConnection() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isCurrent = false
	if s.socket != nil {
		_ = s.socket.Close()
	}
}

// IsCurrent reports whether the spectator is in its room and has refetched since it joined.
func (s *Spectator) IsCurrent() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.isCurrent
}

// GetSnapshot returns what the spectator shows for a match.
func (s *Spectator) GetSnapshot(matchID uuid.UUID) api.MatchSnapshot {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.snapshots[matchID]
}

// followRoom returns when its one connection fails.
func (s *Spectator) followRoom(ctx context.Context) {
	socket, err := socketclient.Dial(ctx, s.client.SelectURL(), s.client.Token)
	if err != nil {
		return
	}
	s.mutex.Lock()
	s.socket, s.snapshots = socket, map[uuid.UUID]api.MatchSnapshot{}
	s.mutex.Unlock()
	defer s.DropConnection()
	stopWatching := context.AfterFunc(ctx, s.DropConnection)
	defer stopWatching()

	for err = socket.Send(api.ClientMessageTypeJoin, s.room); err == nil; {
		var message socketclient.Message
		if message, err = socket.Receive(idleTimeout); err == nil {
			err = s.applyMessage(ctx, message)
		}
	}
}

func (s *Spectator) applyMessage(ctx context.Context, message socketclient.Message) error {
	switch message.Type {
	case string(api.MatchMessageTypePoint), string(api.MatchMessageTypeMatchStatus):
		if s.HandleMessage != nil {
			s.HandleMessage(message)
		}
		s.storeSnapshots(false, message.Snapshot)
	case string(api.ControlMessageTypeJoined), string(api.ControlMessageTypeRefetch), string(api.TournamentMessageTypeTournamentChanged):
		snapshots, err := s.fetchSnapshots(ctx)
		if err != nil {
			return err
		}
		s.storeSnapshots(true, snapshots...)
	}
	return nil
}

func (s *Spectator) storeSnapshots(isRefetch bool, snapshots ...api.MatchSnapshot) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isCurrent = s.isCurrent || isRefetch
	for _, snapshot := range snapshots {
		if snapshot.MatchVersion > s.snapshots[snapshot.MatchID].MatchVersion {
			s.snapshots[snapshot.MatchID] = snapshot
		}
	}
}
