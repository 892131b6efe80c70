package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	schedule, err := h.service.GetSchedule(ctx, getUserID(ctx), request.TournamentID)
	return api.GetSchedule200JSONResponse(schedule), err
}

func (h *handlers) PreviewSchedule(ctx context.Context, request api.PreviewScheduleRequestObject) (api.PreviewScheduleResponseObject, error) {
	preview, err := h.service.PreviewSchedule(ctx, getUserID(ctx), request.TournamentID, *request.Body)
	return api.PreviewSchedule200JSONResponse(preview), err
}

func (h *handlers) GenerateSchedule(ctx context.Context, request api.GenerateScheduleRequestObject) (api.GenerateScheduleResponseObject, error) {
	schedule, err := h.service.GenerateSchedule(ctx, getUserID(ctx), request.TournamentID, *request.Body)
	return api.GenerateSchedule201JSONResponse(schedule), err
}

func (h *handlers) DiscardSchedule(ctx context.Context, request api.DiscardScheduleRequestObject) (api.DiscardScheduleResponseObject, error) {
	err := h.service.DiscardSchedule(ctx, getUserID(ctx), request.TournamentID)
	return api.DiscardSchedule204Response{}, err
}

func (h *handlers) ShiftSchedule(ctx context.Context, request api.ShiftScheduleRequestObject) (api.ShiftScheduleResponseObject, error) {
	err := h.service.ShiftSchedule(ctx, getUserID(ctx), request.TournamentID, *request.Body)
	return api.ShiftSchedule204Response{}, err
}

func (h *handlers) RescheduleMatch(ctx context.Context, request api.RescheduleMatchRequestObject) (api.RescheduleMatchResponseObject, error) {
	match, err := h.service.RescheduleMatch(ctx, getUserID(ctx), request.MatchID, *request.Body)
	return api.RescheduleMatch200JSONResponse(match), err
}
