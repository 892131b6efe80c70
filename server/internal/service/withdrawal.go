package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// WithdrawRunningTeam removes a team from a running tournament. It concedes its live match,
// forfeits the ones that have not started, and keeps its played results. It is idempotent.
func (s *Service) WithdrawRunningTeam(ctx context.Context, userID, tournamentID, teamID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		tournament, err := lockRunningTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return err
		}
		poolTeams, err := tx.ListPoolTeams(ctx, tournamentID)
		if err != nil {
			return err
		}
		if !slices.ContainsFunc(poolTeams, func(team database.ListPoolTeamsRow) bool { return team.TeamID == teamID }) {
			return NewError(api.ErrorCodeNotFound, "no team of the schedule has this teamId")
		}
		if err := tx.MarkSeedingLost(ctx, database.MarkSeedingLostParams{TournamentID: tournamentID, TeamID: teamID}); err != nil {
			return err
		}
		if err := tx.WithdrawTeamEnrolments(ctx, database.WithdrawTeamEnrolmentsParams{TeamID: teamID, TournamentIds: []uuid.UUID{tournamentID}}); err != nil {
			return err
		}
		if err := concedeLiveMatches(ctx, tx, tournament, teamID); err != nil {
			return err
		}
		tx.revalidateTournamentAccess(tournamentID)
		return progressTournament(ctx, tx, tournament)
	})
}

func concedeLiveMatches(ctx context.Context, tx *transaction, tournament database.Tournament, teamID uuid.UUID) error {
	matches, err := tx.LockUnfinishedTeamMatches(ctx, database.LockUnfinishedTeamMatchesParams{TournamentID: tournament.ID, TeamID: teamID})
	if err != nil {
		return err
	}
	var conceded []database.Match
	var decisions []database.InsertDecisionsParams
	for _, match := range matches {
		if match.Status != api.MatchStatusLive {
			continue
		}
		result, err := buildConcession(match, teamID)
		if err != nil {
			return err
		}
		applyFinalResult(&match, result, tx.now)
		decision := buildDecisionRow(match, api.DecisionActionEnter, tx.now)
		decision.AuthorID = tournament.OrganizerID
		conceded, decisions = append(conceded, match), append(decisions, decision)
	}
	return saveDecisions(ctx, tx, conceded, decisions)
}

// buildConcession returns the result of a live match that the team with teamID leaves.
func buildConcession(match database.Match, teamID uuid.UUID) (rules.Result, error) {
	if played, err := rules.BuildPlayedResult(match.Rules, match.SetScores); err == nil {
		// The last point has been played, and only the scorer's set_end is missing.
		return played, nil
	}
	winnerSide := rules.SideHome
	if isSameID(match.HomeTeamID, teamID) {
		winnerSide = rules.SideAway
	}
	if match.SetScores[0] == (api.SetScore{}) {
		return rules.BuildForfeitResult(match.Rules, winnerSide), nil
	}
	return rules.BuildRetiredResult(match.Rules, match.SetScores, winnerSide)
}

// withdrawnTeams is a set of team ids.
type withdrawnTeams map[uuid.UUID]bool

func collectWithdrawnTeams(poolTeams []database.ListPoolTeamsRow) withdrawnTeams {
	withdrawn := make(withdrawnTeams)
	for _, team := range poolTeams {
		withdrawn[team.TeamID] = team.IsWithdrawn
	}
	return withdrawn
}

// isAbsent reports whether a side has a withdrawn team or none.
func (withdrawn withdrawnTeams) isAbsent(teamID *uuid.UUID) bool {
	return teamID == nil || withdrawn[*teamID]
}

// hasStarted is false for a scheduled match, and for a walkover: a forfeit that follows from an
// absent team alone, and can therefore be derived again.
func (withdrawn withdrawnTeams) hasStarted(match database.Match) bool {
	if match.Status == api.MatchStatusScheduled {
		return false
	}
	if match.StartedAt != nil || *match.ResultType != api.ResultTypeForfeit {
		return true
	}
	isHomeExplained := *match.ConcedingSide == api.ConcedingSideAway || withdrawn.isAbsent(match.HomeTeamID)
	isAwayExplained := *match.ConcedingSide == api.ConcedingSideHome || withdrawn.isAbsent(match.AwayTeamID)
	return !isHomeExplained || !isAwayExplained
}
