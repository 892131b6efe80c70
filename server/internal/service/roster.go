package service

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

const maxRosterSize = 30

// rosterMember is a user or a guest. birthDate and gender serve the eligibility check and are never sent.
type rosterMember struct {
	database.TeamMember
	name      string
	birthDate *time.Time
	gender    *api.Gender
}

func (member rosterMember) isGuest() bool {
	return member.UserID == nil
}

func (member rosterMember) isCaptainOf(team database.Team) bool {
	return !member.isGuest() && isSameID(team.CaptainID, *member.UserID)
}

// roster lists a team's members, the longest-standing first.
type roster []rosterMember

func loadRosters(ctx context.Context, queries *database.Queries, teamIDs []uuid.UUID) (map[uuid.UUID]roster, error) {
	rows, err := queries.ListTeamMembers(ctx, teamIDs)
	if err != nil {
		return nil, err
	}
	rostersByTeamID := make(map[uuid.UUID]roster, len(teamIDs))
	for _, row := range rows {
		member := row.TeamMember
		rostersByTeamID[member.TeamID] = append(rostersByTeamID[member.TeamID], rosterMember{
			TeamMember: member,
			name:       *cmp.Or(row.DisplayName, member.GuestName),
			birthDate:  cmp.Or(row.BirthDate, member.GuestBirthDate),
			gender:     cmp.Or(row.Gender, member.GuestGender),
		})
	}
	return rostersByTeamID, nil
}

func loadRoster(ctx context.Context, queries *database.Queries, teamID uuid.UUID) (roster, error) {
	rostersByTeamID, err := loadRosters(ctx, queries, []uuid.UUID{teamID})
	return rostersByTeamID[teamID], err
}

func (members roster) getMember(memberID uuid.UUID) (rosterMember, error) {
	selection := members.selectMembers([]uuid.UUID{memberID})
	if len(selection) == 0 {
		return rosterMember{}, NewError(api.ErrorCodeNotFound, "no member of the team has this memberId")
	}
	return selection[0], nil
}

// selectMembers returns the members whose id is in memberIDs, in roster order.
func (members roster) selectMembers(memberIDs []uuid.UUID) roster {
	return slices.DeleteFunc(slices.Clone(members), func(member rosterMember) bool {
		return !slices.Contains(memberIDs, member.ID)
	})
}

func (members roster) containsUser(userID uuid.UUID) bool {
	return slices.ContainsFunc(members, func(member rosterMember) bool { return isSameID(member.UserID, userID) })
}

func (members roster) containsGuest(name string) bool {
	return slices.ContainsFunc(members, func(member rosterMember) bool { return member.isGuest() && strings.EqualFold(member.name, name) })
}

func (members roster) requireBelowMaxSize() error {
	if len(members) >= maxRosterSize {
		return NewError(api.ErrorCodeRosterFull, "the team already has %d members", maxRosterSize)
	}
	return nil
}
