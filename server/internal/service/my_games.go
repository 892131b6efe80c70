package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

const (
	maxMyTournamentCount  = 100
	maxUpcomingMatchCount = 20
)

// GetMyGames returns what the user has to do, their coming matches and their tournaments.
func (s *Service) GetMyGames(ctx context.Context, userID uuid.UUID) (api.MyGames, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) (api.MyGames, error) {
		tournaments, err := loadMyTournaments(ctx, queries, userID)
		if err != nil {
			return api.MyGames{}, err
		}
		ids, err := listMyMatchIDs(ctx, queries, userID, tournaments)
		if err != nil {
			return api.MyGames{}, err
		}
		matches, err := loadMatches(ctx, queries, slices.Concat(ids.assigned, ids.toConfirm, ids.toResolve, ids.upcoming))
		return api.MyGames{
			MatchesToScore:    slices.DeleteFunc(selectMatches(matches, ids.assigned), isAwaitingConfirmation),
			ResultsToConfirm:  selectMatches(matches, ids.toConfirm),
			DisputesToResolve: selectMatches(matches, ids.toResolve),
			UpcomingMatches:   selectMatches(matches, ids.upcoming),
			Tournaments:       tournaments,
		}, err
	})
}

func loadMyTournaments(ctx context.Context, queries *database.Queries, userID uuid.UUID) ([]api.MyTournament, error) {
	rows, err := queries.ListMyTournaments(ctx, database.ListMyTournamentsParams{UserID: userID, RowLimit: maxMyTournamentCount})
	if err != nil {
		return nil, err
	}
	tournaments := make([]api.MyTournament, len(rows))
	for index, row := range rows {
		tournaments[index] = api.MyTournament{
			Summary: buildTournamentSummary(row.Tournament, row.Facility),
			Role:    api.TournamentRole(row.Role),
		}
		if row.PendingTeamCount > 0 {
			tournaments[index].PendingTeamCount = &row.PendingTeamCount
		}
	}
	return tournaments, nil
}

type myMatchIDs struct {
	assigned, toConfirm, toResolve, upcoming []uuid.UUID
}

func listMyMatchIDs(ctx context.Context, queries *database.Queries, userID uuid.UUID, tournaments []api.MyTournament) (ids myMatchIDs, err error) {
	tournamentIDs := make([]uuid.UUID, len(tournaments))
	for index, tournament := range tournaments {
		tournamentIDs[index] = tournament.Summary.ID
	}
	ids.assigned, err = queries.ListAssignedMatchIDs(ctx, database.ListAssignedMatchIDsParams{UserID: userID, RowLimit: maxAssignmentCount})
	if err != nil {
		return ids, err
	}
	ids.toConfirm, err = queries.ListMatchIDsToConfirm(ctx, database.ListMatchIDsToConfirmParams{UserID: userID, TournamentIds: tournamentIDs})
	if err != nil {
		return ids, err
	}
	ids.toResolve, err = queries.ListMatchIDsToResolve(ctx, userID)
	if err != nil {
		return ids, err
	}
	ids.upcoming, err = queries.ListUpcomingMatchIDs(ctx, database.ListUpcomingMatchIDsParams{UserID: userID, RowLimit: maxUpcomingMatchCount})
	return ids, err
}

// selectMatches returns those of matches whose id is in matchIDs, in the order of matches.
func selectMatches(matches []api.Match, matchIDs []uuid.UUID) []api.Match {
	return slices.DeleteFunc(slices.Clone(matches), func(match api.Match) bool { return !slices.Contains(matchIDs, match.ID) })
}

func isAwaitingConfirmation(match api.Match) bool {
	return match.Snapshot.Status == api.MatchStatusAwaitingConfirmation
}
