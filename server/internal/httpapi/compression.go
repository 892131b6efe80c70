package httpapi

import (
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/klauspost/compress/gzip"
)

// compressResponse skips the answer to a point, where gzip would take a tenth of the time to save 200 bytes.
func compressResponse(document *openapi3.T) func(http.Handler) http.Handler {
	// The fastest level still shrinks a large schedule to about a tenth.
	compressor := middleware.NewCompressor(gzip.BestSpeed, "application/json")
	compressor.SetEncoder("gzip", newGzipWriter)
	return middleware.Maybe(compressor.Handler, func(r *http.Request) bool {
		return findRoute(document, r).Operation.OperationID != "appendEvents"
	})
}

// newGzipWriter replaces compress/gzip, which takes a quarter of the time to serve a large schedule.
func newGzipWriter(w io.Writer, level int) io.Writer {
	// NewWriterLevel fails only for an unknown level.
	writer, _ := gzip.NewWriterLevel(w, level)
	return writer
}
