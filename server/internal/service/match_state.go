package service

import (
	"time"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// maxRallyWinnerCount keeps a snapshot under 1 kB in a set of any length.
const maxRallyWinnerCount = 120

// applyReplayedState returns match with the status and score of its replayed log.
func applyReplayedState(match database.Match, state rules.MatchState, now time.Time) database.Match {
	match.SetScores = state.SetScores
	match.SetsWon = state.SetsWon
	if match.StartedAt == nil {
		match.StartedAt = &now
	}
	if state.Phase == rules.PhaseMatchOver {
		match.Status = api.MatchStatusAwaitingConfirmation
		match.Play = nil
		match.WinnerSide = convertOptionalSide(state.WinnerSide)
		match.ResultType = new(api.ResultTypePlayed)
		match.EndedAt = &now
		return match
	}
	match.Status = api.MatchStatusLive
	match.Play = buildPlayState(state)
	match.WinnerSide = nil
	match.ResultType = nil
	return match
}

func buildPlayState(state rules.MatchState) *api.PlayState {
	return &api.PlayState{
		IsSetWon:       state.Phase == rules.PhaseSetWon,
		ServingSide:    api.Side(state.ServingSide),
		SetPointSide:   convertOptionalSide(state.SetPointSide),
		MatchPointSide: convertOptionalSide(state.MatchPointSide),
		RallyWinners:   state.RallyWinners[max(0, len(state.RallyWinners)-maxRallyWinnerCount):],
	}
}

func convertOptionalSide(side rules.Side) *api.Side {
	if side == rules.SideNone {
		return nil
	}
	return new(api.Side(side))
}
