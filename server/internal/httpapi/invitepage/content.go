package invitepage

import (
	"fmt"
	"html/template"
	"net/http"
	"time"

	"sideout/api"
)

var disciplineNames = map[api.Discipline]string{
	api.DisciplineIndoor6: "Indoor 6v6",
	api.DisciplineBeach2:  "Beach 2v2",
	api.DisciplineBeach3:  "Beach 3v3",
	api.DisciplineBeach4:  "Beach 4v4",
	api.DisciplineGreen:   "Green volley",
}

// BuildTournamentPage returns the page of a tournament's invite. code must be in canonical form.
func BuildTournamentPage(tournament api.TournamentSummary, code string) Page {
	page := Page{
		Title:   tournament.Name,
		Surface: tournament.Surface,
		Details: []Detail{
			{Name: "When", Value: formatDateRange(tournament.StartDate.Time, tournament.EndDate.Time)},
			{Name: "Where", Value: tournament.VenueName},
			{Name: "Game", Value: disciplineNames[tournament.Discipline]},
		},
		Notice: buildStatusNotice(tournament),
	}
	if tournament.Status != api.TournamentStatusCancelled {
		page.Label, page.Code, page.AppURL = "You’re invited", code, template.URL("sideout://invite/"+code)
	}
	return page
}

// BuildTeamPage returns the page of a team's invite. code must be in canonical form.
func BuildTeamPage(team api.TeamInput, code string) Page {
	return Page{
		Label:   "You’re invited to join",
		Title:   team.Name,
		Surface: getUsualSurface(team.Discipline),
		Details: []Detail{{Name: "Game", Value: disciplineNames[team.Discipline]}},
		Code:    code,
		AppURL:  template.URL("sideout://team-invite/" + code),
	}
}

// BuildErrorPage returns the page for the HTTP status of a failed look-up.
func BuildErrorPage(statusCode int) Page {
	title, text := "Something went wrong", "We couldn’t load this invite. Try again in a moment."
	switch statusCode {
	case http.StatusNotFound:
		title, text = "This link no longer works", "It may have been replaced, or copied only in part. Ask whoever sent it for the new one."
	case http.StatusTooManyRequests:
		title, text = "Too many tries", "Wait a minute, then open the link again."
	}
	return Page{Title: title, Surface: api.SurfaceSand, Notice: &Notice{Tone: "neutral", Text: text}}
}

func buildStatusNotice(tournament api.TournamentSummary) *Notice {
	switch {
	case tournament.Status == api.TournamentStatusDraft:
		return &Notice{Tone: "warning", Text: "Enrolment opens soon."}
	case tournament.Status == api.TournamentStatusRunning:
		return &Notice{Tone: "neutral", Text: "Enrolment has closed. Follow every point live in the app."}
	case tournament.Status == api.TournamentStatusFinished:
		return &Notice{Tone: "neutral", Text: "This tournament has finished. The results are in the app."}
	case tournament.Status == api.TournamentStatusCancelled:
		return &Notice{Tone: "danger", Text: "This tournament has been cancelled."}
	case tournament.OpenSpots == 0:
		return &Notice{Tone: "warning", Text: "This tournament is full. You can still follow it live."}
	case tournament.OpenSpots == 1:
		return &Notice{Tone: "warning", Text: "1 spot left"}
	default:
		return &Notice{Tone: "success", Text: fmt.Sprintf("%d spots left", tournament.OpenSpots)}
	}
}

func getUsualSurface(discipline api.Discipline) api.Surface {
	switch discipline {
	case api.DisciplineIndoor6:
		return api.SurfaceIndoor
	case api.DisciplineGreen:
		return api.SurfaceGrass
	default:
		return api.SurfaceSand
	}
}

func formatDateRange(startDate, endDate time.Time) string {
	const fullLayout = "Mon 2 January 2006"
	switch {
	case startDate.Equal(endDate):
		return startDate.Format(fullLayout)
	case startDate.Year() == endDate.Year():
		return startDate.Format("Mon 2 January") + " – " + endDate.Format(fullLayout)
	default:
		return startDate.Format(fullLayout) + " – " + endDate.Format(fullLayout)
	}
}
