// Package httpapi serves the OpenAPI contract. A handler decodes, calls the service and responds.
package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"sideout/api"
	"sideout/internal/config"
	"sideout/internal/service"
)

// operationTimeout includes the time to receive an upload.
const operationTimeout = time.Minute

// loadDocument parses the OpenAPI file once for all the routers of a process, which only read it.
var loadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(api.Document)
})

// handlers implements api.StrictServerInterface.
type handlers struct {
	service *service.Service
}

// NewRouter returns the handler of every route.
func NewRouter(appService *service.Service, socketServer SocketServer, settings config.Config) (http.Handler, error) {
	document, err := loadDocument()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI file: %w", err)
	}

	router := chi.NewRouter()
	router.Use(logRequest, resolveClientIP(settings.TrustedProxies), recoverPanic)
	router.Get("/openapi.yaml", serveOpenAPIDocument)
	router.Get("/health/live", serveLiveness)
	router.Head("/health/live", serveLiveness)
	router.Get("/health/ready", serveReadiness(appService))
	registerAppLinks(router, settings.AppLinks)
	registerInvitePages(router.With(limitDuration), appService, settings)

	limitRequests := limitUserRequests(settings.UserRequestsPerSecond)
	limitReads := limitConcurrentReads(max(1, settings.DatabasePoolSize/2))
	router.With(limitReads, requireSession(appService), limitRequests).Get(socketPath, serveSocket(socketServer))

	// A group's middleware runs after routing, so it knows which operation was requested.
	router.Group(func(operations chi.Router) {
		operations.Use(
			limitDuration,
			// Reads queue first, because each request past compressResponse holds a megabyte of gzip state.
			limitReads,
			compressResponse(document),
			authenticateOperation(appService, document),
			limitRequests,
			limitFailedInviteLookups(writeError),
			validateRequest(document),
		)
		strictHandler := api.NewStrictHandlerWithOptions(&handlers{service: appService}, nil, api.StrictHTTPServerOptions{
			RequestErrorHandlerFunc:  writeRequestError,
			ResponseErrorHandlerFunc: writeError,
		})
		api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: operations, ErrorHandlerFunc: writeRequestError})
	})
	return router, nil
}

func resolveClientIP(trustedProxies []string) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(trustedProxies...)
}

// limitDuration cancels an operation's queries after operationTimeout.
func limitDuration(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), operationTimeout)
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func serveOpenAPIDocument(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "application/yaml")
	_, _ = w.Write(api.Document)
}
