package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"sideout/api"
)

// openTournamentPlan is a tournament that is still taking teams.
type openTournamentPlan struct {
	settings  api.TournamentInput
	venue     api.FacilityInput
	teamNames []string
}

func (s *seeder) seedOpenTournaments(ctx context.Context) error {
	s.setTime(s.now)
	saturday := s.now.AddDate(0, 0, 7-int(s.now.Weekday()+1)%7)
	plans := []openTournamentPlan{
		planIndoorMixed(saturday),
		planGreenCup(saturday.AddDate(0, 0, 8)),
		planSunsetPairs(saturday.AddDate(0, 0, 14)),
		planJuniorCup(saturday.AddDate(0, 0, 21)),
		planPrivateCup(saturday.AddDate(0, 0, 22)),
	}
	for _, plan := range plans {
		tournamentID, err := s.openTournament(ctx, plan.settings, plan.venue)
		if err != nil {
			return fmt.Errorf("open %s: %w", plan.settings.Name, err)
		}
		if _, err := s.service.AddOrganizerTeams(ctx, s.people.organizerID, tournamentID, strings.Join(plan.teamNames, "\n")); err != nil {
			return err
		}
	}
	return nil
}

func planIndoorMixed(day time.Time) openTournamentPlan {
	settings := buildSettings("Coppa Adriatica Mixed", day)
	settings.EndDate = convertToDate(day.AddDate(0, 0, 1))
	settings.Discipline, settings.Rules = api.DisciplineIndoor6, indoorRules
	settings.RosterMin, settings.RosterMax, settings.MinWomenOnCourt = 6, 12, 2
	settings.Capacity, settings.PoolCount = 16, 4
	return openTournamentPlan{
		settings:  settings,
		venue:     api.FacilityInput{Name: "Palasport Riccione", Address: "Viale Carpi, Riccione", Lat: 43.994, Lng: 12.656, Surface: api.SurfaceIndoor, CourtCount: 3},
		teamNames: []string{"Volley Perla", "Muro Matto", "Six Pack", "Tocco Netto", "Fast Tempo", "I Pallonetti", "Free Ball", "Zona Quattro", "Roof Raisers"},
	}
}

func planGreenCup(day time.Time) openTournamentPlan {
	settings := buildSettings("Parco Green Cup", day)
	settings.Discipline, settings.RosterMin, settings.RosterMax, settings.Capacity = api.DisciplineGreen, 3, 6, 12
	return openTournamentPlan{
		settings:  settings,
		venue:     api.FacilityInput{Name: "Parco Marecchia", Address: "Via Tiberio, Rimini", Lat: 44.063, Lng: 12.555, Surface: api.SurfaceGrass, CourtCount: 4},
		teamNames: []string{"Grass Hoppers", "Erba Alta", "Lawn Order", "Picnic Crew"},
	}
}

func planSunsetPairs(day time.Time) openTournamentPlan {
	return openTournamentPlan{
		settings:  buildSettings("Sunset Pairs", day),
		venue:     api.FacilityInput{Name: "Spiaggia Levante", Address: "Viale Carducci, Cesenatico", Lat: 44.196, Lng: 12.409, Surface: api.SurfaceSand, CourtCount: 2},
		teamNames: []string{"Salt & Set", "Due di Coppe", "Sky Ball", "Cut Shot", "Hot Sand", "Low Sun"},
	}
}

func planJuniorCup(day time.Time) openTournamentPlan {
	settings := buildSettings("Junior Sand Cup", day)
	settings.Discipline, settings.AgeCategory = api.DisciplineBeach4, api.AgeCategoryU18
	settings.RosterMin, settings.RosterMax, settings.MinWomenOnCourt, settings.RequiresApproval = 4, 6, 2, true
	return openTournamentPlan{
		settings:  settings,
		venue:     api.FacilityInput{Name: "Beach Arena Cattolica", Address: "Lungomare Rasi, Cattolica", Lat: 43.967, Lng: 12.738, Surface: api.SurfaceSand, CourtCount: 2},
		teamNames: []string{"Young Guns", "Onda Blu", "Next Serve"},
	}
}

func planPrivateCup(day time.Time) openTournamentPlan {
	settings := buildSettings("Friends of Bagno 26", day)
	settings.Visibility = api.VisibilityPrivate
	return openTournamentPlan{
		settings:  settings,
		venue:     api.FacilityInput{Name: "Campo del Porto", Address: "Piazzale Boscovich, Rimini", Lat: 44.077, Lng: 12.576, Surface: api.SurfaceSand, CourtCount: 2},
		teamNames: []string{"The Lifeguards", "Ombrelloni", "Bar Staff", "Early Birds"},
	}
}
