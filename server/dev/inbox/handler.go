package inbox

import (
	_ "embed"
	"encoding/json"
	"html/template"
	"log/slog"
	"net/http"
	"path"
)

const maxPageMessageCount = 50

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("inbox").Parse(pageSource))

// ServeHTTP answers a path ending in /messages with JSON, and any other path with the inbox page.
// Both take the optional query parameter recipient.
func (i *Inbox) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	messages := i.ListMessages(r.URL.Query().Get("recipient"))
	w.Header().Set("Cache-Control", "no-store")

	var err error
	if path.Base(r.URL.Path) == "messages" {
		w.Header().Set("Content-Type", "application/json")
		err = json.NewEncoder(w).Encode(messages)
	} else {
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		err = pageTemplate.Execute(w, messages[:min(len(messages), maxPageMessageCount)])
	}
	if err != nil {
		slog.WarnContext(r.Context(), "write inbox response", "error", err)
	}
}
