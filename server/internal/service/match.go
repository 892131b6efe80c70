package service

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// GetMatch returns a match, and the user's roles in it.
func (s *Service) GetMatch(ctx context.Context, userID, matchID uuid.UUID) (api.MatchDetail, error) {
	return readSnapshot(ctx, s, func(queries *database.Queries) (api.MatchDetail, error) {
		roles, err := queries.GetMatchRoles(ctx, database.GetMatchRolesParams{ID: matchID, UserID: userID})
		if err != nil {
			return api.MatchDetail{}, replaceNoRows(err, newMatchNotFoundError())
		}
		match, err := loadMatch(ctx, queries, matchID)
		return api.MatchDetail{
			Match:       match,
			IsOrganizer: roles.IsOrganizer,
			IsScorer:    roles.IsScorer,
			IsConfirmer: roles.IsConfirmer,
			IsCaptain:   roles.IsCaptain,
		}, err
	})
}

func loadMatch(ctx context.Context, queries *database.Queries, matchID uuid.UUID) (api.Match, error) {
	matches, err := loadMatches(ctx, queries, []uuid.UUID{matchID})
	if err != nil {
		return api.Match{}, err
	}
	if len(matches) == 0 {
		return api.Match{}, newMatchNotFoundError()
	}
	return matches[0], nil
}

// loadMatches returns the matches with matchIDs, by time and then court. It checks no access.
func loadMatches(ctx context.Context, queries *database.Queries, matchIDs []uuid.UUID) ([]api.Match, error) {
	rows, err := queries.ListMatchesByID(ctx, matchIDs)
	if err != nil {
		return nil, err
	}
	matches := make([]api.Match, len(rows))
	for index, row := range rows {
		if matches[index], err = buildMatch(row); err != nil {
			return nil, err
		}
	}
	return matches, nil
}

func buildMatch(row database.ListMatchesByIDRow) (api.Match, error) {
	location, err := loadVenueLocation(row.TimeZone)
	if err != nil {
		return api.Match{}, err
	}
	match := api.Match{
		ID:             row.Match.ID,
		TournamentID:   row.Match.TournamentID,
		TournamentName: row.TournamentName,
		Discipline:     row.Discipline,
		PoolID:         row.Match.PoolID,
		PoolName:       row.PoolName,
		Bracket:        row.Match.Bracket,
		Court:          api.Court{ID: row.Match.CourtID, Label: row.CourtLabel},
		ScheduledAt:    row.Match.ScheduledAt.In(location),
		Rules:          row.Match.Rules,
		Snapshot:       buildMatchSnapshot(row.Match, location),
	}
	if row.HomeTeamName != nil {
		match.HomeTeam = new(buildTeamLabel(*row.Match.HomeTeamID, *row.HomeTeamName, row.HomeLogoName))
	}
	if row.AwayTeamName != nil {
		match.AwayTeam = new(buildTeamLabel(*row.Match.AwayTeamID, *row.AwayTeamName, row.AwayLogoName))
	}
	if row.ScorerName != nil {
		match.Scorer = &api.Person{ID: *row.Match.ScorerID, DisplayName: *row.ScorerName}
	}
	return match, nil
}

func buildMatchSnapshot(match database.Match, location *time.Location) api.MatchSnapshot {
	return api.MatchSnapshot{
		MatchID:       match.ID,
		TournamentID:  match.TournamentID,
		MatchVersion:  match.MatchVersion,
		ScoringEpoch:  match.ScoringEpoch,
		EventCount:    match.EventCount,
		Status:        match.Status,
		SetScores:     match.SetScores,
		SetsWon:       match.SetsWon,
		Play:          match.Play,
		WinnerSide:    match.WinnerSide,
		ResultType:    match.ResultType,
		ConcedingSide: match.ConcedingSide,
		StartedAt:     convertOptionalTime(match.StartedAt, location),
		LastEventAt:   convertOptionalTime(match.LastEventAt, location),
		EndedAt:       convertOptionalTime(match.EndedAt, location),
		FinalisedAt:   convertOptionalTime(match.FinalisedAt, location),
	}
}

func buildTeamLabel(teamID uuid.UUID, name string, logoName *string) api.TeamLabel {
	label := api.TeamLabel{ID: teamID, Name: name}
	if logoName != nil {
		label.LogoPath = new("/logos/" + *logoName)
	}
	return label
}

// formatResult returns a line such as "Reef Sharks 2–1 Net Gains". Both teams of match must be known.
func formatResult(match api.Match) string {
	setsWon := match.Snapshot.SetsWon
	return fmt.Sprintf("%s %d–%d %s", match.HomeTeam.Name, setsWon.Home, setsWon.Away, match.AwayTeam.Name)
}
