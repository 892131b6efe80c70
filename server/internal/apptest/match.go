package apptest

import (
	"strings"

	"github.com/google/uuid"

	"sideout/api"
)

// AssignedMatch is a pool match, Reef Sharks at home to Net Gains, whose scorer is in neither team.
// Its tournament is running, and the only other match is the final between the same two teams.
type AssignedMatch struct {
	api.Match
	Tournament  api.Tournament
	Organizer   *User
	Scorer      *User
	HomeCaptain *User
	AwayCaptain *User
}

// CreateAssignedMatch builds an AssignedMatch that has not started. overrides change its tournament.
func (s *Server) CreateAssignedMatch(overrides ...func(*api.TournamentInput)) AssignedMatch {
	s.t.Helper()
	match := AssignedMatch{
		Organizer: s.CreateUser("Olivia"), Scorer: s.CreateUser("Sara"), HomeCaptain: s.CreateUser("Hanna"), AwayCaptain: s.CreateUser("Anna"),
	}
	tournament := match.Organizer.CreateOpenTournament(append([]func(*api.TournamentInput){SetFormat(2, 1, 2)}, overrides...)...)
	invite := match.Organizer.GetTournamentInvite(tournament.ID)
	for _, user := range []*User{match.Scorer, match.HomeCaptain, match.AwayCaptain} {
		user.OpenTournamentInvite(invite.Code)
	}
	match.HomeCaptain.EnrolNewTeam(tournament, "Reef Sharks")
	match.AwayCaptain.EnrolNewTeam(tournament, "Net Gains")

	schedule := match.Organizer.GenerateSchedule(tournament)
	match.Match = match.Organizer.AssignScorer(schedule.Matches[0].ID, match.Scorer)
	match.Tournament = match.Organizer.GetTournament(tournament.ID)
	return match
}

// GetMatchPath returns the path of a match, followed by segments.
func GetMatchPath(matchID uuid.UUID, segments ...string) string {
	return strings.Join(append([]string{"/matches", matchID.String()}, segments...), "/")
}

// GetMatch returns a match and this user's roles in it.
func (u *User) GetMatch(matchID uuid.UUID) api.MatchDetail {
	u.t.Helper()
	return Decode[api.MatchDetail](u.Get(GetMatchPath(matchID)))
}

// GetMatchHistory returns the decisions and rejected logs that this user may see.
func (u *User) GetMatchHistory(matchID uuid.UUID) api.MatchHistory {
	u.t.Helper()
	return Decode[api.MatchHistory](u.Get(GetMatchPath(matchID, "history")))
}

// AssignScorer makes scorer the match's scorer, confirming a hand-over if a device is bound.
func (u *User) AssignScorer(matchID uuid.UUID, scorer *User) api.Match {
	u.t.Helper()
	return Decode[api.Match](u.Put(GetMatchPath(matchID, "scorer"), api.ScorerInput{ScorerID: &scorer.ID, ConfirmHandOver: new(true)}))
}

// PostDecision sends input as this user's decision on a match.
func (u *User) PostDecision(matchID uuid.UUID, input api.DecisionInput) *Response {
	u.t.Helper()
	return u.Post(GetMatchPath(matchID, "decision"), input)
}

// Decide is PostDecision for a decision that must succeed.
func (u *User) Decide(matchID uuid.UUID, input api.DecisionInput) api.Match {
	u.t.Helper()
	return Decode[api.Match](u.PostDecision(matchID, input))
}

// BuildSetScores pairs points as home, away, home, away, and so on.
func BuildSetScores(points ...int) []api.SetScore {
	setScores := []api.SetScore{}
	for index := 0; index < len(points); index += 2 {
		setScores = append(setScores, api.SetScore{Home: points[index], Away: points[index+1]})
	}
	return setScores
}

// BuildTypedResult returns the organizer's entry of the score BuildSetScores(points...).
func BuildTypedResult(points ...int) api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionEnter, SetScores: new(BuildSetScores(points...))}
}

// BuildConfirmation returns a confirmation of the score in snapshot.
func BuildConfirmation(snapshot api.MatchSnapshot) api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionConfirm, ExpectedMatchVersion: &snapshot.MatchVersion}
}

// BuildDispute returns a dispute with a valid reason.
func BuildDispute() api.DecisionInput {
	return api.DecisionInput{Action: api.DecisionActionDispute, Reason: new("The second set was ours.")}
}
