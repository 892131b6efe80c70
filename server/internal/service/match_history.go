package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// ListDisputes returns a tournament's open disputes, oldest first, to its organizer.
func (s *Service) ListDisputes(ctx context.Context, userID, tournamentID uuid.UUID) ([]api.Decision, error) {
	tournament, err := getOrganizedTournament(ctx, s.queries, userID, tournamentID)
	if err != nil {
		return nil, err
	}
	location, err := loadVenueLocation(tournament.TimeZone)
	if err != nil {
		return nil, err
	}
	rows, err := s.queries.ListOpenDisputes(ctx, tournamentID)
	disputes := make([]api.Decision, len(rows))
	for index, row := range rows {
		disputes[index] = buildDecision(row.ResultDecision, row.AuthorName, location)
	}
	return disputes, err
}

// GetMatchHistory returns a match's decisions to its organizer and captains, and its rejected logs to the organizer.
func (s *Service) GetMatchHistory(ctx context.Context, userID, matchID uuid.UUID) (api.MatchHistory, error) {
	history := api.MatchHistory{Decisions: []api.Decision{}, RejectedLogs: []api.RejectedLog{}}
	detail, err := s.GetMatch(ctx, userID, matchID)
	if err != nil {
		return history, err
	}
	if !detail.IsOrganizer && !detail.IsCaptain {
		return history, NewError(api.ErrorCodeForbidden, "the user is neither the organizer nor a captain of the match")
	}
	location := detail.Match.ScheduledAt.Location()
	decisions, err := s.queries.ListMatchDecisions(ctx, matchID)
	for _, row := range decisions {
		history.Decisions = append(history.Decisions, buildDecision(row.ResultDecision, row.AuthorName, location))
	}
	if err != nil || !detail.IsOrganizer {
		return history, err
	}
	logs, err := s.queries.ListRejectedLogs(ctx, matchID)
	for _, row := range logs {
		history.RejectedLogs = append(history.RejectedLogs, buildRejectedLog(row, detail.Match.Rules, location))
	}
	return history, err
}

func buildDecision(decision database.ResultDecision, authorName *string, location *time.Location) api.Decision {
	return api.Decision{
		ID:         decision.ID,
		MatchID:    decision.MatchID,
		Action:     decision.Action,
		AuthorName: authorName,
		AuthorSide: decision.AuthorSide,
		Reason:     decision.Reason,
		SetScores:  decision.SetScores,
		ResultType: decision.ResultType,
		DecidedAt:  decision.DecidedAt.In(location),
	}
}

func buildRejectedLog(row database.ListRejectedLogsRow, matchRules api.MatchRules, location *time.Location) api.RejectedLog {
	events := make([]rules.Event, len(row.Events))
	for index, event := range row.Events {
		events[index] = convertPointEvent(event)
		row.Events[index].DeviceTime = event.DeviceTime.In(location)
	}
	state := replayValidPrefix(matchRules, events)
	return api.RejectedLog{
		ID:         row.ID,
		AuthorName: row.AuthorName,
		UploadedAt: row.UploadedAt.In(location),
		Events:     row.Events,
		SetScores:  state.SetScores,
		IsMatchWon: state.WinnerSide != rules.SideNone,
	}
}

// replayValidPrefix returns the state before the first event that the rules refuse.
func replayValidPrefix(matchRules api.MatchRules, events []rules.Event) rules.MatchState {
	state, err := rules.ReplayEvents(matchRules, events)
	if invalid, isInvalid := errors.AsType[*rules.InvalidEventError](err); isInvalid {
		return replayValidPrefix(matchRules, events[:invalid.Seq-1])
	}
	return state
}
