package apptest

import (
	"time"

	"github.com/google/uuid"

	"sideout/api"
)

// BuildFacilityInput returns a sand facility in Rimini with courtCount courts.
func BuildFacilityInput(courtCount int) api.FacilityInput {
	return api.FacilityInput{
		Name: "Bagno 26", Address: "Lungomare Tintori 30, Rimini",
		Lat: 44.07, Lng: 12.58, Surface: api.SurfaceSand, CourtCount: courtCount,
	}
}

// CreateFacility adds a facility as this user.
func (u *User) CreateFacility(input api.FacilityInput) api.Facility {
	u.t.Helper()
	return Decode[api.Facility](u.Post("/facilities", input))
}

// CreateCourts adds a facility as this user and returns the ids of its courts.
func (u *User) CreateCourts(input api.FacilityInput) []uuid.UUID {
	u.t.Helper()
	var courtIDs []uuid.UUID
	for _, court := range u.CreateFacility(input).Courts {
		courtIDs = append(courtIDs, court.ID)
	}
	return courtIDs
}

// BuildTournamentInput returns a public one-day beach 2v2 tournament for 8 teams on 12 June of next year, after
// applying overrides. Unless they set CourtIds, it creates a facility with two courts.
func (u *User) BuildTournamentInput(overrides ...func(*api.TournamentInput)) api.TournamentInput {
	u.t.Helper()
	date := NewDate(time.Now().Year()+1, time.June, 12)
	input := api.TournamentInput{
		Name: "Riviera Summer Open", Discipline: api.DisciplineBeach2, Visibility: api.VisibilityPublic,
		StartDate: date, EndDate: date, TimeZone: "Europe/Rome",
		Rules:       api.MatchRules{BestOf: 3, SetPoints: 21, DecidingSetPoints: 15, TimeoutsPerSet: 1, TimeoutSeconds: 30},
		RankingRule: api.RankingRulePointsFirst, AgeCategory: api.AgeCategoryOpen,
		RosterMin: 1, RosterMax: 4, Capacity: 8, PoolCount: 2, AdvancePerPool: 2,
	}
	for _, override := range overrides {
		override(&input)
	}
	if input.CourtIds == nil {
		input.CourtIds = u.CreateCourts(BuildFacilityInput(2))
	}
	return input
}

// MakePrivate is an override for BuildTournamentInput.
func MakePrivate(input *api.TournamentInput) {
	input.Visibility = api.VisibilityPrivate
}

// PublishTournament sends input to the create operation with a new request id.
func (u *User) PublishTournament(input api.TournamentInput) *Response {
	u.t.Helper()
	return u.Post("/tournaments?requestId="+uuid.NewString(), input)
}

// CreateDraftTournament creates the tournament of BuildTournamentInput.
func (u *User) CreateDraftTournament(overrides ...func(*api.TournamentInput)) api.Tournament {
	u.t.Helper()
	return Decode[api.Tournament](u.PublishTournament(u.BuildTournamentInput(overrides...)))
}

// CreateOpenTournament creates the tournament of BuildTournamentInput and opens its enrolment.
func (u *User) CreateOpenTournament(overrides ...func(*api.TournamentInput)) api.Tournament {
	u.t.Helper()
	draft := u.CreateDraftTournament(overrides...)
	return Decode[api.Tournament](u.Post(GetTournamentPath(draft.ID)+"/open-enrolment", nil))
}

// GetTournament returns a tournament as this user sees it.
func (u *User) GetTournament(tournamentID uuid.UUID) api.Tournament {
	u.t.Helper()
	return Decode[api.Tournament](u.Get(GetTournamentPath(tournamentID)))
}

// GetTournamentInvite returns the invite of a tournament that this user organizes.
func (u *User) GetTournamentInvite(tournamentID uuid.UUID) api.Invite {
	u.t.Helper()
	return Decode[api.Invite](u.Get(GetTournamentPath(tournamentID) + "/invite"))
}

// OpenTournamentInvite gives this user access through code.
func (u *User) OpenTournamentInvite(code string) api.Tournament {
	u.t.Helper()
	return Decode[api.Tournament](u.Post("/invites/"+code, nil))
}

// GetTournamentPath returns the API path of a tournament.
func GetTournamentPath(tournamentID uuid.UUID) string {
	return "/tournaments/" + tournamentID.String()
}
