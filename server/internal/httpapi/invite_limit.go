package httpapi

import (
	"math"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/service"
)

const (
	maxFailedInviteLookups = 30
	inviteLookupWindow     = time.Minute
)

// limitFailedInviteLookups counts the 404 responses of routes with a code parameter. Past the limit it refuses
// valid codes too, because answering those would let a client keep guessing.
func limitFailedInviteLookups(writeRefusal func(http.ResponseWriter, *http.Request, error)) func(http.Handler) http.Handler {
	limiter := httprate.NewRateLimiter(maxFailedInviteLookups, inviteLookupWindow, httprate.WithResponseHeaders(httprate.ResponseHeaders{}))
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if chi.URLParam(r, "code") == "" {
				next.ServeHTTP(w, r)
				return
			}
			key := getInviteLimitKey(r)
			// The in-memory counter never returns an error.
			if _, failureCount, _ := limiter.Status(key); math.Round(failureCount) >= maxFailedInviteLookups {
				refusal := service.NewError(api.ErrorCodeRateLimited, "the limit is %d failed invite look-ups per minute", maxFailedInviteLookups)
				writeRefusal(w, r, refusal.WithRetryAfter(inviteLookupWindow))
				return
			}
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)
			if recorder.Status() == http.StatusNotFound {
				limiter.OnLimit(w, r, key) // Increments the count.
			}
		})
	}
}

// getInviteLimitKey prefers the user, because all the phones at a venue share one IP address.
func getInviteLimitKey(r *http.Request) string {
	if userID := getUserID(r.Context()); userID != uuid.Nil {
		return userID.String()
	}
	return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context()))
}
