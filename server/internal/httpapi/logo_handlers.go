package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"sideout/api"
	"sideout/internal/logo"
	"sideout/internal/service"
)

const (
	logoPartName = "logo"
	// A logo's name is never reused, so its content never changes.
	logoCacheControl = "private, max-age=31536000, immutable"
)

func (h *handlers) UploadTeamLogo(ctx context.Context, request api.UploadTeamLogoRequestObject) (api.UploadTeamLogoResponseObject, error) {
	content, err := readLogoPart(request.Body)
	if err != nil {
		return nil, describeUploadError(err)
	}
	team, err := h.service.UploadTeamLogo(ctx, getUserID(ctx), request.TeamID, content)
	return api.UploadTeamLogo200JSONResponse(team), err
}

func (h *handlers) DeleteTeamLogo(ctx context.Context, request api.DeleteTeamLogoRequestObject) (api.DeleteTeamLogoResponseObject, error) {
	team, err := h.service.DeleteTeamLogo(ctx, getUserID(ctx), request.TeamID)
	return api.DeleteTeamLogo200JSONResponse(team), err
}

func (h *handlers) GetLogo(ctx context.Context, request api.GetLogoRequestObject) (api.GetLogoResponseObject, error) {
	file, err := h.service.OpenLogo(ctx, request.LogoName)
	return api.GetLogo200ImagePngResponse{Body: file, Headers: api.GetLogo200ResponseHeaders{CacheControl: logoCacheControl}}, err
}

// readLogoPart reads one byte past the limit at most, which is enough to refuse the image.
func readLogoPart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == logoPartName {
			return io.ReadAll(io.LimitReader(part, logo.MaxByteCount+1))
		}
	}
}

func describeUploadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if errors.Is(err, io.EOF) {
		return service.NewFieldError(logoPartName, api.FieldErrorCodeRequired)
	}
	return service.NewFieldError(logoPartName, api.FieldErrorCodeInvalid)
}
