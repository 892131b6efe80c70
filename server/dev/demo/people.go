package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sideout/api"
	"sideout/dev/logins"
)

// LoginHelp lists the demo's accounts.
const LoginHelp = `Test logins (each code arrives in the mail inbox):
  organizer@example.com  runs the Riviera Open, which is in play now
  scorer@example.com     has matches to score
  captain@example.com    captains Reef Sharks, and has a result to confirm
  player@example.com     plays for Reef Sharks in the scorer's next match
The demo's tournaments are near Rimini.
`

type person struct {
	email  string
	name   string
	gender api.Gender
}

// pair is a beach team. The first pair is the one of the captain's and the player's logins.
type pair struct {
	teamName         string
	captain, partner person
}

var pairs = []pair{
	{"Reef Sharks", person{"captain@example.com", "Giulia Conti", api.GenderFemale}, person{"player@example.com", "Marco Riva", api.GenderMale}},
	{"High Tide", newWoman("Elena Ferri"), newMan("Tom Weber")},
	{"Ace Club", newMan("Luca Serra"), newWoman("Marta Neri")},
	{"Net Gains", newWoman("Inés Romero"), newMan("Paolo Gatti")},
	{"Block Party", newMan("Davide Moro"), newWoman("Chiara Villa")},
	{"Dune Crew", newWoman("Léa Martin"), newMan("Nico Bassi")},
	{"Last Call", newMan("Jonas Keller"), newWoman("Anna Greco")},
	{"Dig Deep", newWoman("Sofia Longo"), newMan("Matteo Fabbri")},
}

func newWoman(name string) person { return person{name: name, gender: api.GenderFemale} }

func newMan(name string) person { return person{name: name, gender: api.GenderMale} }

// people holds the ids of the demo's users and teams.
type people struct {
	organizerID uuid.UUID
	scorerID    uuid.UUID
	// volunteerID scores the matches that have already been played or begun.
	volunteerID      uuid.UUID
	teams            []api.Team
	captainIDsByTeam map[uuid.UUID]uuid.UUID
}

func (s *seeder) createPeople(ctx context.Context) (err error) {
	if s.people.organizerID, err = s.createUser(ctx, person{"organizer@example.com", "Andrea Galli", api.GenderOther}); err != nil {
		return err
	}
	if s.people.scorerID, err = s.createUser(ctx, person{"scorer@example.com", "Sara Bellini", api.GenderFemale}); err != nil {
		return err
	}
	if s.people.volunteerID, err = s.createUser(ctx, newMan("Enzo Marini")); err != nil {
		return err
	}
	s.people.captainIDsByTeam = make(map[uuid.UUID]uuid.UUID)
	for _, pair := range pairs {
		if err := s.createPair(ctx, pair); err != nil {
			return fmt.Errorf("create %s: %w", pair.teamName, err)
		}
	}
	return nil
}

func (s *seeder) createUser(ctx context.Context, user person) (uuid.UUID, error) {
	if user.email == "" {
		user.email = strings.ToLower(strings.Fields(user.name)[1]) + "@example.com"
	}
	birthDate := types.Date{Time: time.Date(1988+s.random.IntN(14), time.March, 14, 0, 0, 0, 0, time.UTC)}
	session, err := logins.SignIn(ctx, s.service, s.inbox, user.email, &api.Profile{DisplayName: user.name, BirthDate: birthDate, Gender: user.gender})
	return session.Account.ID, err
}

func (s *seeder) createPair(ctx context.Context, pair pair) error {
	captainID, err := s.createUser(ctx, pair.captain)
	if err != nil {
		return err
	}
	partnerID, err := s.createUser(ctx, pair.partner)
	if err != nil {
		return err
	}
	team, err := s.service.CreateTeam(ctx, captainID, api.TeamInput{Name: pair.teamName, Discipline: api.DisciplineBeach2})
	if err != nil {
		return err
	}
	invite, err := s.service.GetTeamInvite(ctx, captainID, team.ID)
	if err != nil {
		return err
	}
	team, err = s.service.AcceptTeamInvite(ctx, partnerID, invite.Code)
	s.people.teams = append(s.people.teams, team)
	s.people.captainIDsByTeam[team.ID] = captainID
	return err
}
