package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) ListDisputes(ctx context.Context, request api.ListDisputesRequestObject) (api.ListDisputesResponseObject, error) {
	disputes, err := h.service.ListDisputes(ctx, getUserID(ctx), request.TournamentID)
	return api.ListDisputes200JSONResponse(disputes), err
}

func (h *handlers) ListScorerCandidates(ctx context.Context, request api.ListScorerCandidatesRequestObject) (api.ListScorerCandidatesResponseObject, error) {
	candidates, err := h.service.ListScorerCandidates(ctx, getUserID(ctx), request.TournamentID)
	return api.ListScorerCandidates200JSONResponse(candidates), err
}

func (h *handlers) AssignScorer(ctx context.Context, request api.AssignScorerRequestObject) (api.AssignScorerResponseObject, error) {
	match, err := h.service.AssignScorer(ctx, getUserID(ctx), request.MatchID, *request.Body)
	return api.AssignScorer200JSONResponse(match), err
}

func (h *handlers) AssignCourtScorer(ctx context.Context, request api.AssignCourtScorerRequestObject) (api.AssignCourtScorerResponseObject, error) {
	result, err := h.service.AssignCourtScorer(ctx, getUserID(ctx), request.TournamentID, request.CourtID, request.Body.ScorerID)
	return api.AssignCourtScorer200JSONResponse(result), err
}

func (h *handlers) StartMatch(ctx context.Context, request api.StartMatchRequestObject) (api.StartMatchResponseObject, error) {
	match, err := h.service.StartMatch(ctx, getUserID(ctx), request.MatchID)
	return api.StartMatch200JSONResponse(match), err
}

func (h *handlers) HandOverScoring(ctx context.Context, request api.HandOverScoringRequestObject) (api.HandOverScoringResponseObject, error) {
	match, err := h.service.HandOverScoring(ctx, getUserID(ctx), request.MatchID)
	return api.HandOverScoring200JSONResponse(match), err
}

func (h *handlers) ResetMatch(ctx context.Context, request api.ResetMatchRequestObject) (api.ResetMatchResponseObject, error) {
	match, err := h.service.ResetMatch(ctx, getUserID(ctx), request.MatchID)
	return api.ResetMatch200JSONResponse(match), err
}

func (h *handlers) WithdrawRunningTeam(ctx context.Context, request api.WithdrawRunningTeamRequestObject) (api.WithdrawRunningTeamResponseObject, error) {
	err := h.service.WithdrawRunningTeam(ctx, getUserID(ctx), request.TournamentID, request.TeamID)
	return api.WithdrawRunningTeam204Response{}, err
}
