package service

import (
	"context"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// Every change holds the tournament's lock, so its checks stay true until it commits. The constraints
// tournaments_within_capacity and enrolment_players_one_team_per_user hold for any other writer.

// CreateEnrolment enrols an eligible team, as pending if the organizer approves each team.
func (s *Service) CreateEnrolment(ctx context.Context, userID uuid.UUID, input api.EnrolmentInput) (api.Enrolment, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Enrolment, error) {
		tournament, err := lockAccessibleTournament(ctx, tx, userID, input.TournamentID)
		if err != nil {
			return api.Enrolment{}, err
		}
		if _, err := getCaptainedTeam(ctx, tx.Queries, userID, input.TeamID); err != nil {
			return api.Enrolment{}, err
		}
		if tournament.Status != api.TournamentStatusOpen || tournament.EndsAt.Before(tx.now) {
			return api.Enrolment{}, newEnrolmentClosedError(tournament)
		}
		if err := requireEligibleLineUp(ctx, tx, userID, tournament, input); err != nil {
			return api.Enrolment{}, err
		}
		enrolmentID, err := insertEnrolment(ctx, tx, tournament, input.TeamID)
		if err != nil {
			return api.Enrolment{}, err
		}
		if err := replaceEnrolmentPlayers(ctx, tx, enrolmentID, input.MemberIds); err != nil {
			return api.Enrolment{}, err
		}
		tx.publishTournamentChange(tournament.ID)
		return loadEnrolment(ctx, tx.Queries, userID, tournament, enrolmentID)
	})
}

// UpdateEnrolmentPlayers replaces the selected players, after the same check as an enrolment.
func (s *Service) UpdateEnrolmentPlayers(ctx context.Context, userID, enrolmentID uuid.UUID, memberIDs []uuid.UUID) (api.Enrolment, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Enrolment, error) {
		tournament, enrolment, err := lockVisibleEnrolment(ctx, tx, userID, enrolmentID)
		if err != nil {
			return api.Enrolment{}, err
		}
		if !enrolment.IsCaptain {
			return api.Enrolment{}, NewError(api.ErrorCodeForbidden, "the user is not the enrolled team's captain")
		}
		if isTournamentOver(tournament) {
			return api.Enrolment{}, newEnrolmentClosedError(tournament)
		}
		input := api.EnrolmentInput{TournamentID: tournament.ID, TeamID: enrolment.Team.ID, MemberIds: memberIDs}
		if err := requireEligibleLineUp(ctx, tx, userID, tournament, input); err != nil {
			return api.Enrolment{}, err
		}
		if err := replaceEnrolmentPlayers(ctx, tx, enrolmentID, memberIDs); err != nil {
			return api.Enrolment{}, err
		}
		tx.revalidateTournamentAccess(tournament.ID)
		tx.publishTournamentChange(tournament.ID)
		return loadEnrolment(ctx, tx.Queries, userID, tournament, enrolmentID)
	})
}

// ApproveEnrolment confirms a pending enrolment. Approving a confirmed one changes nothing.
func (s *Service) ApproveEnrolment(ctx context.Context, userID, enrolmentID uuid.UUID) (api.Enrolment, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Enrolment, error) {
		tournament, enrolment, err := lockVisibleEnrolment(ctx, tx, userID, enrolmentID)
		if err != nil {
			return enrolment, err
		}
		if err := requireOrganizer(tournament, userID); err != nil || enrolment.Status == api.EnrolmentStatusConfirmed {
			return enrolment, err
		}
		if tournament.Status != api.TournamentStatusOpen {
			return enrolment, newEnrolmentClosedError(tournament)
		}
		if err := requireOpenSpot(tournament); err != nil {
			return enrolment, err
		}
		enrolment.Status = api.EnrolmentStatusConfirmed
		tx.publishTournamentChange(tournament.ID)
		return enrolment, tx.ConfirmEnrolment(ctx, enrolmentID)
	})
}

// WithdrawEnrolment ends an enrolment before the schedule exists, for its captain or the organizer.
func (s *Service) WithdrawEnrolment(ctx context.Context, userID, enrolmentID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		tournament, enrolment, err := lockVisibleEnrolment(ctx, tx, userID, enrolmentID)
		if err != nil {
			return err
		}
		if !enrolment.IsCaptain && !isSameID(tournament.OrganizerID, userID) {
			return NewError(api.ErrorCodeForbidden, "the user is neither the enrolled team's captain nor the organizer")
		}
		if !isBeforeSchedule(tournament) {
			return newEnrolmentClosedError(tournament)
		}
		tx.revalidateTournamentAccess(tournament.ID)
		tx.publishTournamentChange(tournament.ID)
		return tx.WithdrawTeamEnrolments(ctx, database.WithdrawTeamEnrolmentsParams{
			TeamID: enrolment.Team.ID, TournamentIds: []uuid.UUID{tournament.ID},
		})
	})
}

// lockVisibleEnrolment locks the enrolment's tournament. An enrolment that userID cannot list does not exist.
func lockVisibleEnrolment(ctx context.Context, tx *transaction, userID, enrolmentID uuid.UUID) (database.Tournament, api.Enrolment, error) {
	tournamentID, err := tx.GetAccessibleEnrolmentTournamentID(ctx, database.GetAccessibleEnrolmentTournamentIDParams{ID: enrolmentID, UserID: userID})
	if err != nil {
		return database.Tournament{}, api.Enrolment{}, replaceNoRows(err, newEnrolmentNotFoundError())
	}
	tournament, err := tx.LockTournament(ctx, tournamentID)
	if err != nil {
		return tournament, api.Enrolment{}, replaceNoRows(err, newEnrolmentNotFoundError())
	}
	enrolment, err := loadEnrolment(ctx, tx.Queries, userID, tournament, enrolmentID)
	return tournament, enrolment, err
}

func insertEnrolment(ctx context.Context, tx *transaction, tournament database.Tournament, teamID uuid.UUID) (uuid.UUID, error) {
	// A retry by the team that took the last spot is told that it is enrolled, not that the tournament is full.
	isEnrolled, err := tx.IsTeamEnrolled(ctx, database.IsTeamEnrolledParams{TournamentID: tournament.ID, TeamID: teamID})
	if err != nil {
		return uuid.Nil, err
	}
	if isEnrolled {
		return uuid.Nil, NewError(api.ErrorCodeTeamAlreadyEnrolled, "the team is already enrolled in this tournament")
	}
	if err := requireOpenSpot(tournament); err != nil {
		return uuid.Nil, err
	}
	status := api.EnrolmentStatusConfirmed
	if tournament.RequiresApproval {
		status = api.EnrolmentStatusPending
	}
	return tx.InsertEnrolment(ctx, database.InsertEnrolmentParams{TournamentID: tournament.ID, TeamID: teamID, Status: status})
}

func replaceEnrolmentPlayers(ctx context.Context, tx *transaction, enrolmentID uuid.UUID, memberIDs []uuid.UUID) error {
	if err := tx.DeleteEnrolmentPlayers(ctx, enrolmentID); err != nil {
		return err
	}
	return tx.InsertEnrolmentPlayers(ctx, database.InsertEnrolmentPlayersParams{EnrolmentID: enrolmentID, MemberIds: memberIDs})
}

func requireOpenSpot(tournament database.Tournament) error {
	if tournament.ConfirmedCount >= tournament.Capacity {
		return NewError(api.ErrorCodeTournamentFull, "the tournament has reached its capacity of %d teams", tournament.Capacity)
	}
	return nil
}

func isBeforeSchedule(tournament database.Tournament) bool {
	return tournament.Status == api.TournamentStatusDraft || tournament.Status == api.TournamentStatusOpen
}

func isTournamentOver(tournament database.Tournament) bool {
	return tournament.Status == api.TournamentStatusFinished || tournament.Status == api.TournamentStatusCancelled
}

func newEnrolmentClosedError(tournament database.Tournament) *Error {
	return NewError(api.ErrorCodeEnrolmentClosed, "enrolment is closed: the tournament's status is %s and it ends at %s", tournament.Status, tournament.EndsAt)
}
