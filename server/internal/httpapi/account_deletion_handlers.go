package httpapi

import (
	"context"

	"sideout/api"
)

func (h *handlers) GetAccountDeletionPreview(ctx context.Context, _ api.GetAccountDeletionPreviewRequestObject) (api.GetAccountDeletionPreviewResponseObject, error) {
	preview, err := h.service.GetAccountDeletionPreview(ctx, getUserID(ctx))
	return api.GetAccountDeletionPreview200JSONResponse(preview), err
}

func (h *handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.service.DeleteAccount(ctx, getUserID(ctx))
}
