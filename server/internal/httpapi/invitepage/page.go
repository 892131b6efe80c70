// Package invitepage renders the web page that an invite link shows on a device without the app.
package invitepage

import (
	"embed"
	"html/template"
	"io/fs"
	"log/slog"
	"net/http"
	"strings"

	"sideout/api"
	"sideout/internal/config"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; frame-ancestors 'none'"

//go:embed page.html assets
var files embed.FS

var pageTemplate = template.Must(template.ParseFS(files, "page.html"))

// Page is the content of one response.
type Page struct {
	Label   string
	Title   string
	Surface api.Surface
	Details []Detail
	Notice  *Notice
	// Code and AppURL are empty on a page that offers no way into the app.
	Code   string
	AppURL template.URL
}

// Detail is one row of a page's description list.
type Detail struct {
	Name  string
	Value string
}

// Notice is a highlighted sentence. Tone is a class of page.css.
type Notice struct {
	Tone string
	Text string
}

// Write sends page with statusCode.
func Write(w http.ResponseWriter, r *http.Request, settings config.Config, statusCode int, page Page) {
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	// The URL is a credential, and a regenerated code must stop working at once.
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("Cache-Control", "no-store")
	header.Set("X-Robots-Tag", "noindex, nofollow")
	w.WriteHeader(statusCode)

	data := struct {
		Page
		config.AppLinks
		PublicURL   string
		Description string
	}{page, settings.AppLinks, settings.PublicURL, buildDescription(page)}
	if err := pageTemplate.Execute(w, data); err != nil && r.Context().Err() == nil {
		slog.ErrorContext(r.Context(), "write an invite page", "error", err)
	}
}

// ServeAsset sends the file fileName of the assets directory.
func ServeAsset(w http.ResponseWriter, r *http.Request, fileName string) {
	path := "assets/" + fileName
	if _, err := fs.Stat(files, path); err != nil {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Cache-Control", "public, max-age=86400")
	http.ServeFileFS(w, r, files, path)
}

// buildDescription returns the text of the link preview. Chat apps cache it, so it leaves out the open spots.
func buildDescription(page Page) string {
	var parts []string
	if page.Code == "" {
		parts = append(parts, page.Notice.Text)
	}
	for _, detail := range page.Details {
		parts = append(parts, detail.Value)
	}
	return strings.Join(parts, " · ")
}
