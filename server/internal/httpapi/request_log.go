package httpapi

import (
	"crypto/rand"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"sideout/internal/logging"
)

// logRequest gives the request an id and logs its outcome. It logs the route's pattern and never the
// URL, whose path may hold an invite code and whose query may hold the user's position.
func logRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		requestID := rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		ctx := logging.WithRequestID(r.Context(), requestID)
		// chi's wrapper keeps http.Hijacker, which the socket route needs.
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)

		next.ServeHTTP(recorder, r.WithContext(ctx))

		route := chi.RouteContext(ctx).RoutePattern()
		statusCode := recorder.Status()
		if statusCode == 0 && route == socketPath {
			statusCode = http.StatusSwitchingProtocols
		}
		level := slog.LevelInfo
		if strings.HasPrefix(route, "/health/") && statusCode == http.StatusNoContent {
			level = slog.LevelDebug
		}
		slog.LogAttrs(ctx, level, "request",
			slog.String("method", r.Method),
			slog.String("route", route),
			slog.Int("status", statusCode),
			slog.Int("responseBytes", recorder.BytesWritten()),
			slog.Float64("durationMs", float64(time.Since(startTime).Microseconds())/1000),
		)
	})
}
