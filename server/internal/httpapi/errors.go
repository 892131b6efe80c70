package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"sideout/api"
	"sideout/internal/service"
)

func getStatusCode(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeUnauthorized, api.ErrorCodeInvalidSignInCode:
		return http.StatusUnauthorized
	case api.ErrorCodeForbidden, api.ErrorCodeProfileIncomplete:
		return http.StatusForbidden
	case api.ErrorCodeNotFound, api.ErrorCodeMatchNotFound, api.ErrorCodeInviteNotFound:
		return http.StatusNotFound
	case api.ErrorCodeBodyTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeValidationFailed, api.ErrorCodeInvalidEvent, api.ErrorCodeEventLimitReached,
		api.ErrorCodeRejectedLogLimitReached:
		return http.StatusUnprocessableEntity
	case api.ErrorCodeRateLimited, api.ErrorCodeSignInLocked:
		return http.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	case api.ErrorCodeMailUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusConflict
	}
}

// writeError sends a refusal as it is. Any other error is logged, and the client learns nothing of it.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	response := api.Error{Code: api.ErrorCodeInternalError, Message: "the server failed to process the request"}
	if refusal, ok := errors.AsType[*service.Error](err); ok {
		response = refusal.Response
	} else if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		response = api.Error{Code: api.ErrorCodeBodyTooLarge, Message: fmt.Sprintf("the body exceeds %d bytes", sizeError.Limit)}
	} else if !errors.Is(r.Context().Err(), context.Canceled) {
		slog.ErrorContext(r.Context(), "process a request", "error", err)
	}

	if response.RetryAfterSeconds != nil {
		w.Header().Set("Retry-After", strconv.Itoa(*response.RetryAfterSeconds))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(getStatusCode(response.Code))
	_ = json.NewEncoder(w).Encode(response)
}

func recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
