package main

import (
	"cmp"
	"encoding/json"
	"net/http"

	"github.com/go-chi/cors"
	"github.com/google/uuid"

	"sideout/api"
	"sideout/dev/inbox"
	"sideout/dev/logins"
	"sideout/internal/app"
)

// newDevHandler adds to the real API what the browser preview and the browser tests need.
func newDevHandler(application *app.App, mailInbox *inbox.Inbox) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", application.Handler)
	mux.Handle("/socket", adaptBrowserSocket(application.Handler))
	mux.Handle("/dev/inbox", mailInbox)
	mux.Handle("/dev/inbox/", mailInbox)
	mux.Handle("POST /dev/users", newUserFixtureHandler(application, mailInbox))
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{http.MethodHead, http.MethodGet, http.MethodPost, http.MethodPut, http.MethodDelete},
		AllowedHeaders: []string{"*"},
		MaxAge:         7200,
	})(mux)
}

// adaptBrowserSocket makes a browser's handshake look like a phone's. A browser cannot set the
// bearer header, so it sends the token in the query.
func adaptBrowserSocket(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if token := r.URL.Query().Get("token"); token != "" {
			r.Header.Set("Authorization", "Bearer "+token)
		}
		next.ServeHTTP(w, r)
	})
}

// newUserFixtureHandler answers {email?, profile?} with a Session. Without email it makes a new user.
func newUserFixtureHandler(application *app.App, mailInbox *inbox.Inbox) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request struct {
			Email   string       `json:"email"`
			Profile *api.Profile `json:"profile"`
		}
		if err := json.NewDecoder(r.Body).Decode(&request); err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		email := cmp.Or(request.Email, uuid.NewString()+"@example.com")
		session, err := logins.SignIn(r.Context(), application.Service, mailInbox, email, request.Profile)
		if err != nil {
			http.Error(w, err.Error(), http.StatusInternalServerError)
			return
		}
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(session)
	}
}
