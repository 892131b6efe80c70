package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// ListEnrolments returns the enrolments that the user may see, in enrolment order.
func (s *Service) ListEnrolments(ctx context.Context, userID, tournamentID uuid.UUID) ([]api.Enrolment, error) {
	tournament, err := getAccessibleTournament(ctx, s.queries, userID, tournamentID)
	if err != nil {
		return nil, err
	}
	return loadEnrolments(ctx, s.queries, userID, tournament)
}

// loadEnrolments checks eligibility on every read, so a later change of roster, profile or date is flagged.
func loadEnrolments(ctx context.Context, queries *database.Queries, userID uuid.UUID, tournament database.Tournament) ([]api.Enrolment, error) {
	rows, err := queries.ListActiveEnrolments(ctx, database.ListActiveEnrolmentsParams{TournamentID: tournament.ID, UserID: userID})
	if err != nil {
		return nil, err
	}
	isOrganizer := isSameID(tournament.OrganizerID, userID)
	var detailedTeamIDs []uuid.UUID
	for _, row := range rows {
		if (isOrganizer || row.IsMember) && !row.Team.IsOrganizerAdded {
			detailedTeamIDs = append(detailedTeamIDs, row.Team.ID)
		}
	}
	rosters, err := loadRosters(ctx, queries, detailedTeamIDs)
	if err != nil {
		return nil, err
	}

	enrolments := []api.Enrolment{}
	for _, row := range rows {
		enrolment := buildEnrolment(row, userID)
		if slices.Contains(detailedTeamIDs, row.Team.ID) {
			players := rosters[row.Team.ID].selectMembers(row.MemberIds)
			enrolment.Players = new(buildEnrolledPlayers(players))
			if (isOrganizer || enrolment.IsCaptain) && !isTournamentOver(tournament) {
				selection := lineUp{team: row.Team, players: players, isCaptainOfOtherTeam: hasCaptainOfOtherTeam(row.Team, rows)}
				enrolment.Eligibility = new(checkLineUp(tournament, selection))
			}
		}
		if isOrganizer || row.IsMember || enrolment.Status == api.EnrolmentStatusConfirmed {
			enrolments = append(enrolments, enrolment)
		}
	}
	return enrolments, nil
}

func loadEnrolment(ctx context.Context, queries *database.Queries, userID uuid.UUID, tournament database.Tournament, enrolmentID uuid.UUID) (api.Enrolment, error) {
	enrolments, err := loadEnrolments(ctx, queries, userID, tournament)
	if err != nil {
		return api.Enrolment{}, err
	}
	index := slices.IndexFunc(enrolments, func(enrolment api.Enrolment) bool { return enrolment.ID == enrolmentID })
	if index < 0 {
		return api.Enrolment{}, newEnrolmentNotFoundError()
	}
	return enrolments[index], nil
}

// hasCaptainOfOtherTeam can be true after an account deletion has passed a captaincy on.
func hasCaptainOfOtherTeam(team database.Team, rows []database.ListActiveEnrolmentsRow) bool {
	return team.CaptainID != nil && slices.ContainsFunc(rows, func(row database.ListActiveEnrolmentsRow) bool {
		return row.Team.ID != team.ID && isSameID(row.Team.CaptainID, *team.CaptainID)
	})
}

func buildEnrolment(row database.ListActiveEnrolmentsRow, userID uuid.UUID) api.Enrolment {
	return api.Enrolment{
		ID:               row.Enrolment.ID,
		TournamentID:     row.Enrolment.TournamentID,
		Team:             buildTeamLabel(row.Team.ID, row.Team.Name, row.Team.LogoName),
		Status:           row.Enrolment.Status,
		IsOrganizerAdded: row.Team.IsOrganizerAdded,
		IsMember:         row.IsMember,
		IsCaptain:        isSameID(row.Team.CaptainID, userID),
	}
}

func buildEnrolledPlayers(members roster) []api.EnrolledPlayer {
	players := make([]api.EnrolledPlayer, len(members))
	for index, member := range members {
		players[index] = api.EnrolledPlayer{MemberID: member.ID, Name: member.name, IsGuest: member.isGuest()}
	}
	return players
}

func newEnrolmentNotFoundError() *Error {
	return NewError(api.ErrorCodeNotFound, "no accessible enrolment has this enrolmentId")
}
