package service

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// lockRunningTournament locks a running tournament that userID organizes.
func lockRunningTournament(ctx context.Context, tx *transaction, userID, tournamentID uuid.UUID) (database.Tournament, error) {
	tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
	if err != nil {
		return tournament, err
	}
	return tournament, requireTournamentStatus(tournament, api.TournamentStatusRunning)
}

// lockOrganizedMatch locks a match that has one of statuses, in a running tournament that userID organizes.
func lockOrganizedMatch(ctx context.Context, tx *transaction, userID, matchID uuid.UUID, statuses ...api.MatchStatus) (database.Tournament, database.Match, error) {
	tournament, match, err := lockAccessibleMatch(ctx, tx, userID, matchID)
	if err != nil {
		return tournament, match, err
	}
	if err := requireOrganizer(tournament, userID); err != nil {
		return tournament, match, err
	}
	if err := requireMatchStatus(match, statuses...); err != nil {
		return tournament, match, err
	}
	return tournament, match, requireTournamentStatus(tournament, api.TournamentStatusRunning)
}

func requireMatchStatus(match database.Match, statuses ...api.MatchStatus) error {
	if !slices.Contains(statuses, match.Status) {
		return NewError(api.ErrorCodeMatchStatusConflict, "the match is %s, expected one of %v", match.Status, statuses)
	}
	return nil
}

func requireKnownTeams(match database.Match) error {
	if match.HomeTeamID == nil || match.AwayTeamID == nil {
		return NewError(api.ErrorCodeMatchTeamsUnknown, "a team of the match is not known yet")
	}
	return nil
}

// newMatchConflictError returns a refusal that names the match with matchID as its cause.
func newMatchConflictError(ctx context.Context, tx *transaction, code api.ErrorCode, matchID uuid.UUID) error {
	match, err := loadMatch(ctx, tx.Queries, matchID)
	if err != nil {
		return err
	}
	refusal := NewError(code, "the request conflicts with match %s", matchID)
	refusal.Response.ConflictingMatch = &match
	return refusal
}

// releaseScoringDevice fences off the bound device, so that another one can continue the log.
func releaseScoringDevice(match *database.Match) {
	match.ScoringDeviceID = nil
	match.ScoringEpoch++
}

// clearScore returns match to the state of one that has not started.
func clearScore(match *database.Match) {
	match.Status = api.MatchStatusScheduled
	match.EventCount, match.SetScores, match.SetsWon, match.Play = 0, []api.SetScore{}, api.SetScore{}, nil
	match.WinnerSide, match.ResultType, match.ConcedingSide = nil, nil, nil
	match.StartedAt, match.LastEventAt, match.EndedAt, match.FinalisedAt = nil, nil, nil, nil
}

func applyFinalResult(match *database.Match, result rules.Result, now time.Time) {
	match.Status = api.MatchStatusFinal
	match.SetScores, match.SetsWon, match.Play = result.SetScores, match.Rules.CountSetsWon(result.SetScores), nil
	match.WinnerSide = convertOptionalSide(result.WinnerSide)
	match.ResultType = new(api.ResultType(result.Type))
	switch {
	case result.Type == rules.ResultPlayed:
		match.ConcedingSide = nil
	case result.WinnerSide == rules.SideNone:
		match.ConcedingSide = new(api.ConcedingSideBoth)
	default:
		match.ConcedingSide = new(api.ConcedingSide(result.WinnerSide.Opposite()))
	}
	match.FinalisedAt = &now
	if match.EndedAt == nil {
		match.EndedAt = &now
	}
}

// getResult returns the result of a match that is awaiting confirmation or final.
func getResult(match database.Match) rules.Result {
	result := rules.Result{Type: rules.ResultType(*match.ResultType), SetScores: match.SetScores}
	if match.WinnerSide != nil {
		result.WinnerSide = rules.Side(*match.WinnerSide)
	}
	return result
}

// saveMatches stores locked matches in one round trip.
func saveMatches(ctx context.Context, tx *transaction, matches ...database.Match) error {
	rows := make([]database.UpdateMatchesParams, len(matches))
	for index, match := range matches {
		rows[index] = database.UpdateMatchesParams{
			ID: match.ID, HomeTeamID: match.HomeTeamID, AwayTeamID: match.AwayTeamID,
			ScorerID: match.ScorerID, ScoringDeviceID: match.ScoringDeviceID, ScoringEpoch: match.ScoringEpoch,
			Status: match.Status, EventCount: match.EventCount, SetScores: match.SetScores, SetsWon: match.SetsWon, Play: match.Play,
			WinnerSide: match.WinnerSide, ResultType: match.ResultType, ConcedingSide: match.ConcedingSide,
			StartedAt: match.StartedAt, LastEventAt: match.LastEventAt, EndedAt: match.EndedAt, FinalisedAt: match.FinalisedAt,
		}
	}
	var batchErr error
	tx.UpdateMatches(ctx, rows).Exec(func(_ int, err error) { batchErr = errors.Join(batchErr, err) })
	return batchErr
}

// publishMatch broadcasts the stored state of a match after the commit, and returns it.
func publishMatch(ctx context.Context, tx *transaction, matchID uuid.UUID) (api.Match, error) {
	match, err := loadMatch(ctx, tx.Queries, matchID)
	if err == nil {
		tx.publishMatchStatus(match.Snapshot)
	}
	return match, err
}

func saveAndPublishMatch(ctx context.Context, tx *transaction, match database.Match) (api.Match, error) {
	if err := saveMatches(ctx, tx, match); err != nil {
		return api.Match{}, err
	}
	return publishMatch(ctx, tx, match.ID)
}
