package httpapi

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/service"
)

// tagsWithoutProfile lists the operations that a user may call before saving the first profile form.
var tagsWithoutProfile = []string{"auth", "account"}

type identityKey struct{}

// getIdentity returns who sent the request, or the zero Identity for a public operation.
func getIdentity(ctx context.Context) service.Identity {
	identity, _ := ctx.Value(identityKey{}).(service.Identity)
	return identity
}

func getUserID(ctx context.Context) uuid.UUID {
	return getIdentity(ctx).UserID
}

func getBearerToken(r *http.Request) string {
	return strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
}

// requireSession refuses a request without a valid bearer token, and stores its identity otherwise.
func requireSession(appService *service.Service) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			identity, err := appService.Authenticate(r.Context(), getBearerToken(r))
			if err != nil {
				writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), identityKey{}, identity)))
		})
	}
}

// authenticateOperation requires a session unless the OpenAPI file marks the operation as public.
func authenticateOperation(appService *service.Service, document *openapi3.T) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		authenticatedNext := requireSession(appService)(requireProfile(document, next))
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if security := findRoute(document, r).Operation.Security; security != nil && len(*security) == 0 {
				next.ServeHTTP(w, r)
				return
			}
			authenticatedNext.ServeHTTP(w, r)
		})
	}
}

func requireProfile(document *openapi3.T, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if !getIdentity(r.Context()).HasProfile && !slices.Contains(tagsWithoutProfile, findRoute(document, r).Operation.Tags[0]) {
			writeError(w, r, service.NewError(api.ErrorCodeProfileIncomplete, "the user has not saved a profile"))
			return
		}
		next.ServeHTTP(w, r)
	})
}

// limitUserRequests limits by user, because all the phones at a venue share one IP address.
func limitUserRequests(requestsPerSecond int) func(http.Handler) http.Handler {
	limiter := httprate.NewRateLimiter(requestsPerSecond, time.Second, httprate.WithResponseHeaders(httprate.ResponseHeaders{}))
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if userID := getUserID(r.Context()); userID != uuid.Nil && limiter.OnLimit(w, r, userID.String()) {
				refusal := service.NewError(api.ErrorCodeRateLimited, "the limit is %d requests per second", requestsPerSecond)
				writeError(w, r, refusal.WithRetryAfter(time.Second))
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}
