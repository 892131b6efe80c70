package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"unicode"

	"github.com/go-chi/chi/v5"

	"sideout/internal/config"
	"sideout/internal/httpapi/invitepage"
	"sideout/internal/rules"
	"sideout/internal/service"
)

// invitePages serves the invite links to browsers and link-preview crawlers, without a session.
type invitePages struct {
	service  *service.Service
	settings config.Config
}

func registerInvitePages(router chi.Router, appService *service.Service, settings config.Config) {
	pages := invitePages{service: appService, settings: settings}
	limitedRouter := router.With(limitFailedInviteLookups(pages.writeErrorPage))
	// Link-preview crawlers often send HEAD first.
	for _, method := range []string{http.MethodGet, http.MethodHead} {
		limitedRouter.Method(method, "/invite/{code}", pages.newHandler(pages.loadTournamentPage))
		limitedRouter.Method(method, "/team-invite/{code}", pages.newHandler(pages.loadTeamPage))
		router.MethodFunc(method, "/invite-assets/{fileName}", func(w http.ResponseWriter, r *http.Request) {
			invitepage.ServeAsset(w, r, chi.URLParam(r, "fileName"))
		})
	}
}

func (p invitePages) newHandler(loadPage func(ctx context.Context, code string) (invitepage.Page, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		// A link copied from a sentence may end in punctuation. A malformed code becomes empty, and is not found.
		code, _ := rules.NormaliseInviteCode(strings.TrimRightFunc(chi.URLParam(r, "code"), unicode.IsPunct))
		page, err := loadPage(r.Context(), code)
		if err != nil {
			p.writeErrorPage(w, r, err)
			return
		}
		invitepage.Write(w, r, p.settings, http.StatusOK, page)
	}
}

func (p invitePages) loadTournamentPage(ctx context.Context, code string) (invitepage.Page, error) {
	tournament, err := p.service.GetInvitedTournament(ctx, code)
	return invitepage.BuildTournamentPage(tournament, code), err
}

func (p invitePages) loadTeamPage(ctx context.Context, code string) (invitepage.Page, error) {
	team, err := p.service.GetInvitedTeam(ctx, code)
	return invitepage.BuildTeamPage(team, code), err
}

func (p invitePages) writeErrorPage(w http.ResponseWriter, r *http.Request, err error) {
	statusCode := http.StatusInternalServerError
	if refusal, ok := errors.AsType[*service.Error](err); ok {
		statusCode = getStatusCode(refusal.Response.Code)
	} else if r.Context().Err() == nil {
		slog.ErrorContext(r.Context(), "load an invite page", "error", err)
	}
	invitepage.Write(w, r, p.settings, statusCode, invitepage.BuildErrorPage(statusCode))
}
