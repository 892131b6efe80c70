// Package httpapi serves the OpenAPI contract. A handler decodes, calls the service and responds.
package httpapi

import (
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"sideout/api"
	"sideout/internal/config"
	"sideout/internal/service"
)

// compressionLevel is gzip's fastest; a large schedule still shrinks to about a tenth.
const compressionLevel = 1

// handlers implements api.StrictServerInterface.
type handlers struct {
	api.StrictServerInterface
	service *service.Service
}

// NewRouter returns the handler of every route.
func NewRouter(appService *service.Service, settings config.Config) (http.Handler, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI file: %w", err)
	}

	router := chi.NewRouter()
	router.Use(resolveClientIP(settings.TrustedProxies), recoverPanic)
	router.Get("/openapi.yaml", serveOpenAPIDocument)
	router.Get("/health/live", writeNoContent)
	router.Head("/health/live", writeNoContent)

	// A group's middleware runs after routing, so it knows which operation was requested.
	router.Group(func(operations chi.Router) {
		operations.Use(
			middleware.Compress(compressionLevel, "application/json"),
			authenticateOperation(appService, document),
			limitUserRequests(settings.UserRequestsPerSecond),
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

func serveOpenAPIDocument(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "application/yaml")
	_, _ = w.Write(api.Document)
}

func writeNoContent(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}
