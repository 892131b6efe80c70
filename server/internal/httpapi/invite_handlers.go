package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) GetTournamentInvite(ctx context.Context, request api.GetTournamentInviteRequestObject) (api.GetTournamentInviteResponseObject, error) {
	invite, err := h.service.GetTournamentInvite(ctx, getUserID(ctx), request.TournamentID)
	return api.GetTournamentInvite200JSONResponse(invite), err
}

func (h *handlers) RegenerateTournamentInvite(ctx context.Context, request api.RegenerateTournamentInviteRequestObject) (api.RegenerateTournamentInviteResponseObject, error) {
	invite, err := h.service.RegenerateTournamentInvite(ctx, getUserID(ctx), request.TournamentID)
	return api.RegenerateTournamentInvite200JSONResponse(invite), err
}

func (h *handlers) OpenTournamentInvite(ctx context.Context, request api.OpenTournamentInviteRequestObject) (api.OpenTournamentInviteResponseObject, error) {
	tournament, err := h.service.OpenTournamentInvite(ctx, getUserID(ctx), request.Code)
	return api.OpenTournamentInvite200JSONResponse(tournament), err
}
