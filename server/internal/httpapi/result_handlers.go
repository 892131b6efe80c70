package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) DecideResult(ctx context.Context, request api.DecideResultRequestObject) (api.DecideResultResponseObject, error) {
	match, err := h.service.DecideResult(ctx, getUserID(ctx), request.MatchID, *request.Body)
	return api.DecideResult200JSONResponse(match), err
}

func (h *handlers) GetMatchHistory(ctx context.Context, request api.GetMatchHistoryRequestObject) (api.GetMatchHistoryResponseObject, error) {
	history, err := h.service.GetMatchHistory(ctx, getUserID(ctx), request.MatchID)
	return api.GetMatchHistory200JSONResponse(history), err
}
