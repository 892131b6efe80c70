package httpapi

import (
	"bufio"
	"net"
	"net/http"
	"sync"

	"golang.org/x/sync/semaphore"
)

// limitConcurrentReads makes GET requests queue once maxCount are in progress. When a whole venue
// reconnects and refetches, the reads wait here, and points find free database connections.
func limitConcurrentReads(maxCount int) func(http.Handler) http.Handler {
	slots := semaphore.NewWeighted(int64(maxCount))
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if r.Method != http.MethodGet {
				next.ServeHTTP(w, r)
				return
			}
			// A GET has no body, and one that trickled in would hold its slot.
			r.Body = http.NoBody
			if err := slots.Acquire(r.Context(), 1); err != nil {
				writeError(w, r, err)
				return
			}
			writer := &admittedWriter{ResponseWriter: w, releaseSlot: sync.OnceFunc(func() { slots.Release(1) })}
			defer writer.releaseSlot()
			next.ServeHTTP(writer, r)
		})
	}
}

// admittedWriter releases its slot when the response is ready, so that a slow client holds none.
type admittedWriter struct {
	http.ResponseWriter
	releaseSlot func()
}

func (w *admittedWriter) WriteHeader(statusCode int) {
	w.releaseSlot()
	w.ResponseWriter.WriteHeader(statusCode)
}

// Hijack lets the socket route take over the connection.
func (w *admittedWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	w.releaseSlot()
	return http.NewResponseController(w.ResponseWriter).Hijack()
}
