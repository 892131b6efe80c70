package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) GetMatch(ctx context.Context, request api.GetMatchRequestObject) (api.GetMatchResponseObject, error) {
	detail, err := h.service.GetMatch(ctx, getUserID(ctx), request.MatchID)
	return api.GetMatch200JSONResponse(detail), err
}

func (h *handlers) GetMatchLog(ctx context.Context, request api.GetMatchLogRequestObject) (api.GetMatchLogResponseObject, error) {
	log, err := h.service.GetMatchLog(ctx, getUserID(ctx), request.MatchID, request.Params.DeviceID)
	return api.GetMatchLog200JSONResponse(log), err
}

func (h *handlers) ListScoringAssignments(ctx context.Context, request api.ListScoringAssignmentsRequestObject) (api.ListScoringAssignmentsResponseObject, error) {
	logs, err := h.service.ListScoringAssignments(ctx, getUserID(ctx), request.Params.DeviceID)
	return api.ListScoringAssignments200JSONResponse(logs), err
}

func (h *handlers) AppendEvents(ctx context.Context, request api.AppendEventsRequestObject) (api.AppendEventsResponseObject, error) {
	snapshot, err := h.service.AppendEvents(ctx, getUserID(ctx), request.MatchID, *request.Body)
	return api.AppendEvents200JSONResponse(snapshot), err
}

func (h *handlers) UploadRejectedLog(ctx context.Context, request api.UploadRejectedLogRequestObject) (api.UploadRejectedLogResponseObject, error) {
	err := h.service.UploadRejectedLog(ctx, getUserID(ctx), request.MatchID, request.LogID, request.Body.Events)
	return api.UploadRejectedLog200JSONResponse{LogID: request.LogID}, err
}
