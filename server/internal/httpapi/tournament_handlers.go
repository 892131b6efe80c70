package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) DiscoverTournaments(ctx context.Context, request api.DiscoverTournamentsRequestObject) (api.DiscoverTournamentsResponseObject, error) {
	page, err := h.service.DiscoverTournaments(ctx, request.Params)
	return api.DiscoverTournaments200JSONResponse(page), err
}

func (h *handlers) CreateTournament(ctx context.Context, request api.CreateTournamentRequestObject) (api.CreateTournamentResponseObject, error) {
	tournament, err := h.service.CreateTournament(ctx, getUserID(ctx), request.Params.RequestID, *request.Body)
	return api.CreateTournament201JSONResponse(tournament), err
}

func (h *handlers) GetTournament(ctx context.Context, request api.GetTournamentRequestObject) (api.GetTournamentResponseObject, error) {
	tournament, err := h.service.GetTournament(ctx, getUserID(ctx), request.TournamentID)
	return api.GetTournament200JSONResponse(tournament), err
}

func (h *handlers) UpdateTournament(ctx context.Context, request api.UpdateTournamentRequestObject) (api.UpdateTournamentResponseObject, error) {
	tournament, err := h.service.UpdateTournament(ctx, getUserID(ctx), request.TournamentID, *request.Body)
	return api.UpdateTournament200JSONResponse(tournament), err
}

func (h *handlers) DeleteTournament(ctx context.Context, request api.DeleteTournamentRequestObject) (api.DeleteTournamentResponseObject, error) {
	return api.DeleteTournament204Response{}, h.service.DeleteTournament(ctx, getUserID(ctx), request.TournamentID)
}

func (h *handlers) OpenEnrolment(ctx context.Context, request api.OpenEnrolmentRequestObject) (api.OpenEnrolmentResponseObject, error) {
	tournament, err := h.service.OpenEnrolment(ctx, getUserID(ctx), request.TournamentID)
	return api.OpenEnrolment200JSONResponse(tournament), err
}

func (h *handlers) CancelTournament(ctx context.Context, request api.CancelTournamentRequestObject) (api.CancelTournamentResponseObject, error) {
	tournament, err := h.service.CancelTournament(ctx, getUserID(ctx), request.TournamentID)
	return api.CancelTournament200JSONResponse(tournament), err
}
