package httpapi

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"sideout/internal/service"
)

const readinessTimeout = 2 * time.Second

func serveLiveness(w http.ResponseWriter, _ *http.Request) {
	w.WriteHeader(http.StatusNoContent)
}

// serveReadiness depends on PostgreSQL alone, because an instance keeps scoring without Redis or SMTP.
func serveReadiness(appService *service.Service) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), readinessTimeout)
		defer cancel()
		if err := appService.PingDatabase(ctx); err != nil {
			slog.WarnContext(ctx, "check readiness", "error", err)
			w.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		w.WriteHeader(http.StatusNoContent)
	}
}
