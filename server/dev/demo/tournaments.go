package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"sideout/api"
)

var (
	beachRules  = api.MatchRules{BestOf: 3, SetPoints: 21, DecidingSetPoints: 15, TimeoutsPerSet: 1, TimeoutSeconds: 30}
	indoorRules = api.MatchRules{BestOf: 3, SetPoints: 25, DecidingSetPoints: 15, TimeoutsPerSet: 2, TimeoutSeconds: 30}
)

// buildSettings returns a public, one-day beach 2v2 tournament for eight teams.
func buildSettings(name string, day time.Time) api.TournamentInput {
	return api.TournamentInput{
		Name: name, Discipline: api.DisciplineBeach2, Visibility: api.VisibilityPublic,
		StartDate: convertToDate(day), EndDate: convertToDate(day), TimeZone: timeZone,
		Rules: beachRules, RankingRule: api.RankingRulePointsFirst, AgeCategory: api.AgeCategoryOpen,
		RosterMin: 2, RosterMax: 3, Capacity: 8, PoolCount: 2, AdvancePerPool: 2,
	}
}

func convertToDate(instant time.Time) types.Date {
	return types.Date{Time: time.Date(instant.Year(), instant.Month(), instant.Day(), 0, 0, 0, 0, time.UTC)}
}

// openTournament creates venue and a tournament on all of its courts, and opens enrolment.
func (s *seeder) openTournament(ctx context.Context, settings api.TournamentInput, venue api.FacilityInput) (uuid.UUID, error) {
	facility, err := s.service.CreateFacility(ctx, s.people.organizerID, venue)
	if err != nil {
		return uuid.Nil, err
	}
	for _, court := range facility.Courts {
		settings.CourtIds = append(settings.CourtIds, court.ID)
	}
	tournament, err := s.service.CreateTournament(ctx, s.people.organizerID, uuid.New(), settings)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = s.service.OpenEnrolment(ctx, s.people.organizerID, tournament.ID)
	return tournament.ID, err
}

// scheduleTournament enrols every pair, lets the scorers in by the invite, and generates a schedule that starts at startsAt.
func (s *seeder) scheduleTournament(ctx context.Context, name string, venue api.FacilityInput, startsAt time.Time) (uuid.UUID, error) {
	s.setTime(startsAt.AddDate(0, 0, -3))
	settings := buildSettings(name, startsAt)
	settings.EndDate = convertToDate(startsAt.Add(5 * time.Hour))
	tournamentID, err := s.openTournament(ctx, settings, venue)
	if err != nil {
		return tournamentID, err
	}
	if err := s.enrolPairs(ctx, tournamentID); err != nil {
		return tournamentID, err
	}
	if err := s.inviteUsers(ctx, tournamentID, s.people.scorerID, s.people.volunteerID); err != nil {
		return tournamentID, err
	}
	// The demo may start at any hour, so the day is generated from noon and then shifted.
	_, err = s.service.GenerateSchedule(ctx, s.people.organizerID, tournamentID, api.ScheduleSettings{
		PoolCount: 2, AdvancePerPool: 2, DayStartTime: "12:00", DayEndTime: "20:00", SlotMinutes: 60, HasThirdPlaceMatch: true,
	})
	shiftMinutes := (startsAt.Hour()-12)*60 + startsAt.Minute()
	if err != nil || shiftMinutes == 0 {
		return tournamentID, err
	}
	return tournamentID, s.service.ShiftSchedule(ctx, s.people.organizerID, tournamentID, api.ScheduleShift{Minutes: shiftMinutes})
}

func (s *seeder) enrolPairs(ctx context.Context, tournamentID uuid.UUID) error {
	for _, team := range s.people.teams {
		input := api.EnrolmentInput{TournamentID: tournamentID, TeamID: team.ID, MemberIds: []uuid.UUID{team.Members[0].ID, team.Members[1].ID}}
		if _, err := s.service.CreateEnrolment(ctx, s.people.captainIDsByTeam[team.ID], input); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) inviteUsers(ctx context.Context, tournamentID uuid.UUID, userIDs ...uuid.UUID) error {
	invite, err := s.service.GetTournamentInvite(ctx, s.people.organizerID, tournamentID)
	if err != nil {
		return err
	}
	for _, userID := range userIDs {
		if _, err := s.service.OpenTournamentInvite(ctx, userID, invite.Code); err != nil {
			return err
		}
	}
	return nil
}
