package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// lineUp is a team's selection of players for one tournament.
type lineUp struct {
	team    database.Team
	players roster
	// otherTeamUserIDs are the users who are enrolled in the tournament with another team.
	otherTeamUserIDs     []uuid.UUID
	isCaptainOfOtherTeam bool
}

// CheckEligibility is the dry run of an enrolment, or of a change of its players.
func (s *Service) CheckEligibility(ctx context.Context, userID uuid.UUID, input api.EnrolmentInput) (api.Eligibility, error) {
	tournament, err := getAccessibleTournament(ctx, s.queries, userID, input.TournamentID)
	if err != nil {
		return api.Eligibility{}, err
	}
	selection, err := loadLineUp(ctx, s.queries, userID, input)
	if err != nil {
		return api.Eligibility{}, err
	}
	return checkLineUp(tournament, selection), nil
}

// loadLineUp returns the selection that input describes, if userID is the team's captain.
func loadLineUp(ctx context.Context, queries *database.Queries, userID uuid.UUID, input api.EnrolmentInput) (lineUp, error) {
	team, err := getCaptainedTeam(ctx, queries, userID, input.TeamID)
	if err != nil {
		return lineUp{}, err
	}
	members, err := loadRoster(ctx, queries, team.ID)
	if err != nil {
		return lineUp{}, err
	}
	selection := lineUp{team: team, players: members.selectMembers(input.MemberIds)}
	if len(selection.players) != len(input.MemberIds) {
		return lineUp{}, NewFieldError("memberIds", api.FieldErrorCodeInvalid)
	}
	selection.otherTeamUserIDs, err = queries.ListUsersEnrolledWithOtherTeams(ctx, database.ListUsersEnrolledWithOtherTeamsParams{
		TournamentID: input.TournamentID, TeamID: team.ID,
	})
	if err != nil {
		return lineUp{}, err
	}
	selection.isCaptainOfOtherTeam, err = queries.IsCaptainOfOtherEnrolledTeam(ctx, database.IsCaptainOfOtherEnrolledTeamParams{
		TournamentIds: []uuid.UUID{input.TournamentID}, UserID: userID, TeamID: team.ID,
	})
	return selection, err
}

// checkLineUp omits the age and quota checks from a tournament that has no such rule.
func checkLineUp(tournament database.Tournament, selection lineUp) api.Eligibility {
	result := rules.CheckEligibility(rules.EligibilityRules{
		AgeCategory:     rules.AgeCategory(tournament.AgeCategory),
		StartDate:       tournament.StartDate,
		MinWomenOnCourt: tournament.MinWomenOnCourt,
		RosterMin:       tournament.RosterMin,
		RosterMax:       tournament.RosterMax,
	}, selection.buildPlayers())
	isDisciplineMet := selection.team.Discipline == tournament.Discipline

	checks := []api.TeamCheck{
		{Rule: api.TeamCheckRuleDiscipline, IsMet: isDisciplineMet},
		{Rule: api.TeamCheckRuleRosterSize, IsMet: result.IsRosterSizeMet, Count: len(selection.players)},
	}
	if tournament.AgeCategory != api.AgeCategoryOpen {
		failureCount := result.CountFailures(rules.PlayerFailureTooOld, rules.PlayerFailureTooYoung, rules.PlayerFailureBirthDateMissing)
		checks = append(checks, api.TeamCheck{Rule: api.TeamCheckRuleAge, IsMet: failureCount == 0, Count: failureCount})
	}
	if tournament.MinWomenOnCourt > 0 {
		// A count past the quota would say more about the players' genders than the rule needs.
		womenCount := min(result.WomenCount, tournament.MinWomenOnCourt)
		checks = append(checks, api.TeamCheck{Rule: api.TeamCheckRuleWomenQuota, IsMet: result.IsWomenQuotaMet, Count: womenCount})
	}
	sharedPlayerCount := result.CountFailures(rules.PlayerFailureInOtherTeam)
	checks = append(checks,
		api.TeamCheck{Rule: api.TeamCheckRuleOneTeamPerPlayer, IsMet: sharedPlayerCount == 0, Count: sharedPlayerCount},
		api.TeamCheck{Rule: api.TeamCheckRuleOneTeamPerCaptain, IsMet: !selection.isCaptainOfOtherTeam},
	)
	return api.Eligibility{
		IsEligible:     result.IsEligible() && isDisciplineMet && !selection.isCaptainOfOtherTeam,
		PlayerFailures: buildPlayerFailures(selection.players, result),
		TeamChecks:     checks,
	}
}

func (selection lineUp) buildPlayers() []rules.Player {
	players := make([]rules.Player, len(selection.players))
	for index, member := range selection.players {
		if member.birthDate != nil {
			players[index].BirthDate = *member.birthDate
		}
		if member.gender != nil {
			players[index].Gender = string(*member.gender)
		}
		players[index].IsInOtherTeam = !member.isGuest() && slices.Contains(selection.otherTeamUserIDs, *member.UserID)
	}
	return players
}

func buildPlayerFailures(players roster, result rules.Eligibility) []api.PlayerFailure {
	failures := []api.PlayerFailure{}
	for index, member := range players {
		for _, reason := range result.PlayerFailures[index] {
			failures = append(failures, api.PlayerFailure{MemberID: member.ID, Reason: api.PlayerFailureReason(reason)})
		}
	}
	return failures
}

// requireEligibleLineUp locks the team, whose tournament tx has locked, and refuses a selection that fails a check.
func requireEligibleLineUp(ctx context.Context, tx *transaction, userID uuid.UUID, tournament database.Tournament, input api.EnrolmentInput) error {
	if err := tx.LockTeams(ctx, []uuid.UUID{input.TeamID}); err != nil {
		return err
	}
	selection, err := loadLineUp(ctx, tx.Queries, userID, input)
	if err != nil {
		return err
	}
	if selection.isCaptainOfOtherTeam {
		return NewError(api.ErrorCodeCaptainAlreadyEnrolled, "the user captains another team in this tournament")
	}
	for _, check := range checkLineUp(tournament, selection).TeamChecks {
		switch {
		case check.IsMet:
		case check.Rule == api.TeamCheckRuleOneTeamPerPlayer:
			return NewError(api.ErrorCodePlayerAlreadyEnrolled, "%d of memberIds are enrolled with another team", check.Count)
		default:
			return NewError(api.ErrorCodeTeamNotEligible, "the selection fails the %s check", check.Rule)
		}
	}
	return nil
}
