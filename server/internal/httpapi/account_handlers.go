package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.service.GetAccount(ctx, getUserID(ctx))
	return api.GetAccount200JSONResponse(account), err
}

func (h *handlers) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	account, err := h.service.UpdateProfile(ctx, getUserID(ctx), *request.Body)
	return api.UpdateProfile200JSONResponse(account), err
}

func (h *handlers) UpdateNotificationPreferences(ctx context.Context, request api.UpdateNotificationPreferencesRequestObject) (api.UpdateNotificationPreferencesResponseObject, error) {
	account, err := h.service.UpdateNotificationPreferences(ctx, getUserID(ctx), *request.Body)
	return api.UpdateNotificationPreferences200JSONResponse(account), err
}

func (h *handlers) RegisterPushToken(ctx context.Context, request api.RegisterPushTokenRequestObject) (api.RegisterPushTokenResponseObject, error) {
	return api.RegisterPushToken204Response{}, h.service.RegisterPushToken(ctx, getUserID(ctx), request.Body.Token)
}

func (h *handlers) GetMyGames(ctx context.Context, _ api.GetMyGamesRequestObject) (api.GetMyGamesResponseObject, error) {
	games, err := h.service.GetMyGames(ctx, getUserID(ctx))
	return api.GetMyGames200JSONResponse(games), err
}
