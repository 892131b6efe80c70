package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// AddGuest adds a member who has no account. It refuses another guest's name, since it cannot tell
// a retry after a lost response from a second player of that name.
func (s *Service) AddGuest(ctx context.Context, userID, teamID uuid.UUID, input api.GuestInput) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		name, birthDate, err := cleanGuestInput(input, tx.now)
		if err != nil {
			return err
		}
		if team.members.containsGuest(name) {
			return NewValidationError(api.FieldError{Name: "name", Code: api.FieldErrorCodeDuplicate, Value: &name})
		}
		if err := team.members.requireBelowMaxSize(); err != nil {
			return err
		}
		return tx.InsertGuestMember(ctx, database.InsertGuestMemberParams{
			TeamID: teamID, GuestName: name, GuestBirthDate: birthDate, GuestGender: input.Gender,
		})
	})
}

// UpdateGuest replaces a guest's details.
func (s *Service) UpdateGuest(ctx context.Context, userID, teamID, memberID uuid.UUID, input api.GuestInput) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		member, err := team.members.getMember(memberID)
		if err != nil {
			return err
		}
		if !member.isGuest() {
			return NewError(api.ErrorCodeForbidden, "memberId names a member with an account, not a guest")
		}
		name, birthDate, err := cleanGuestInput(input, tx.now)
		if err != nil {
			return err
		}
		team.publishChange(tx)
		return tx.UpdateGuestMember(ctx, database.UpdateGuestMemberParams{
			ID: memberID, GuestName: name, GuestBirthDate: birthDate, GuestGender: input.Gender,
		})
	})
}

// UpdateMemberRole sets a member's on-court role.
func (s *Service) UpdateMemberRole(ctx context.Context, userID, teamID, memberID uuid.UUID, role api.MemberRole) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		if _, err := team.members.getMember(memberID); err != nil {
			return err
		}
		return tx.UpdateMemberRole(ctx, database.UpdateMemberRoleParams{ID: memberID, Role: role})
	})
}

// TransferCaptaincy passes the captaincy to a member with an account.
func (s *Service) TransferCaptaincy(ctx context.Context, userID, teamID, memberID uuid.UUID) (api.Team, error) {
	return s.editTeam(ctx, userID, teamID, func(tx *transaction, team lockedTeam) error {
		member, err := team.members.getMember(memberID)
		if err != nil {
			return err
		}
		if member.isGuest() {
			return NewFieldError("memberId", api.FieldErrorCodeInvalid)
		}
		isCaptainOfOtherTeam, err := tx.IsCaptainOfOtherEnrolledTeam(ctx, database.IsCaptainOfOtherEnrolledTeamParams{
			TournamentIds: team.tournamentIDs, UserID: *member.UserID, TeamID: teamID,
		})
		if err != nil {
			return err
		}
		if isCaptainOfOtherTeam {
			return NewError(api.ErrorCodeCaptainAlreadyEnrolled, "the member captains another team in one of this team's tournaments")
		}
		team.publishAccessChange(tx)
		return tx.UpdateTeamCaptain(ctx, database.UpdateTeamCaptainParams{ID: teamID, CaptainID: *member.UserID})
	})
}

// RemoveMember lets a member leave, or the captain remove one. The member's enrolments stand without them.
func (s *Service) RemoveMember(ctx context.Context, userID, teamID, memberID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		team, err := lockTeamOfMember(ctx, tx, userID, teamID)
		if err != nil {
			return err
		}
		member, err := team.members.getMember(memberID)
		if err != nil {
			return err
		}
		isLeaving := isSameID(member.UserID, userID)
		if isLeaving && isSameID(team.CaptainID, userID) {
			return NewError(api.ErrorCodeCaptainCannotLeave, "the captain must transfer the captaincy before leaving")
		}
		if !isLeaving {
			if err := requireCaptain(team.Team, userID); err != nil {
				return err
			}
			// The removed member could otherwise rejoin with the link that they hold.
			if _, err := replaceTeamInviteCode(ctx, tx, teamID); err != nil {
				return err
			}
		}
		team.publishAccessChange(tx)
		return tx.DeleteMember(ctx, memberID)
	})
}

func cleanGuestInput(input api.GuestInput, now time.Time) (name string, birthDate *time.Time, err error) {
	var v validator
	name = v.cleanName("name", input.Name)
	if input.BirthDate != nil {
		birthDate = &input.BirthDate.Time
		v.checkBirthDate("birthDate", *birthDate, now)
	}
	return name, birthDate, v.getError()
}
