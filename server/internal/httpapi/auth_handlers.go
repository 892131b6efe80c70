package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"sideout/api"
)

func (h *handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	ipAddress := httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
	return api.RequestSignInCode204Response{}, h.service.RequestSignInCode(ctx, ipAddress, *request.Body)
}

func (h *handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	session, err := h.service.VerifySignInCode(ctx, *request.Body)
	return api.VerifySignInCode200JSONResponse(session), err
}

func (h *handlers) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.SignOut(ctx, getIdentity(ctx).SessionID)
}
