package service

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// GenerateSchedule stores the pools and matches of an open tournament, which becomes running.
// Enrolments that are still pending are declined.
func (s *Service) GenerateSchedule(ctx context.Context, userID, tournamentID uuid.UUID, settings api.ScheduleSettings) (api.Schedule, error) {
	return runTransactionWithResult(ctx, s, func(tx *transaction) (api.Schedule, error) {
		tournament, err := lockOrganizedTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return api.Schedule{}, err
		}
		if err := requireTournamentStatus(tournament, api.TournamentStatusOpen); err != nil {
			return api.Schedule{}, err
		}
		plan, err := planSchedule(ctx, tx.Queries, tournament, settings)
		if err != nil {
			return api.Schedule{}, err
		}
		if err := plan.store(ctx, tx); err != nil {
			return api.Schedule{}, err
		}
		if err := tx.DeclinePendingEnrolments(ctx, tournamentID); err != nil {
			return api.Schedule{}, err
		}
		tournament, err = tx.MarkTournamentRunning(ctx, database.MarkTournamentRunningParams{
			ID: tournamentID, ScheduleSettings: &settings, PoolCount: settings.PoolCount, AdvancePerPool: settings.AdvancePerPool,
		})
		if err != nil {
			return api.Schedule{}, err
		}
		schedule, err := loadSchedule(ctx, tx.Queries, tournament)
		if err != nil {
			return api.Schedule{}, err
		}
		tx.publishTournamentChange(tournamentID)
		tx.revalidateTournamentAccess(tournamentID)
		return schedule, notifySchedulePublished(ctx, tx, tournament, schedule.Matches)
	})
}

// DiscardSchedule deletes a schedule in which no match has started, and reopens enrolment.
func (s *Service) DiscardSchedule(ctx context.Context, userID, tournamentID uuid.UUID) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		tournament, err := lockRunningTournament(ctx, tx, userID, tournamentID)
		if err != nil {
			return err
		}
		matches, err := tx.LockTournamentMatches(ctx, tournamentID)
		if err != nil {
			return err
		}
		poolTeams, err := tx.ListPoolTeams(ctx, tournamentID)
		if err != nil {
			return err
		}
		withdrawn := collectWithdrawnTeams(poolTeams)
		for _, match := range matches {
			if withdrawn.hasStarted(match) {
				return newMatchConflictError(ctx, tx, api.ErrorCodeScheduleStarted, match.ID)
			}
		}
		body := fmt.Sprintf("The schedule of %s was taken down. You'll hear when the new one is out.", tournament.Name)
		if err := notifyScheduleChanged(ctx, tx, tournamentID, matches, body); err != nil {
			return err
		}
		tx.publishTournamentChange(tournamentID)
		tx.revalidateTournamentAccess(tournamentID)
		return tx.DeleteSchedule(ctx, tournamentID)
	})
}

func (plan schedulePlan) store(ctx context.Context, tx *transaction) error {
	pools := make([]database.InsertPoolsParams, len(plan.Pools))
	var poolTeams []database.InsertPoolTeamsParams
	for index, teamIndexes := range plan.Pools {
		pools[index] = database.InsertPoolsParams{ID: uuid.New(), TournamentID: plan.tournament.ID, Name: formatPoolName(index), SortIndex: index}
		for _, teamIndex := range teamIndexes {
			poolTeams = append(poolTeams, database.InsertPoolTeamsParams{PoolID: pools[index].ID, TeamID: plan.teams[teamIndex].ID})
		}
	}
	if _, err := tx.InsertPools(ctx, pools); err != nil {
		return err
	}
	if _, err := tx.InsertPoolTeams(ctx, poolTeams); err != nil {
		return err
	}
	_, err := tx.InsertMatches(ctx, plan.buildMatchRows(pools))
	return err
}

func (plan schedulePlan) buildMatchRows(pools []database.InsertPoolsParams) []database.InsertMatchesParams {
	var rows []database.InsertMatchesParams
	for _, fixture := range plan.PoolFixtures {
		row := plan.buildMatchRow(fixture.Booking, plan.tournament.Rules)
		row.PoolID = &pools[fixture.PoolIndex].ID
		row.HomeTeamID, row.AwayTeamID = &plan.teams[fixture.HomeTeamIndex].ID, &plan.teams[fixture.AwayTeamIndex].ID
		rows = append(rows, row)
	}
	for _, match := range plan.BracketMatches {
		row := plan.buildMatchRow(match.Booking, plan.getBracketRules())
		row.Bracket = &api.BracketPosition{
			Round:        match.Round,
			RoundCount:   plan.BracketMatches[len(plan.BracketMatches)-1].Round,
			Slot:         match.Slot + 1,
			IsThirdPlace: match.IsThirdPlace,
			HomeSource:   plan.buildSlotSource(match.Home),
			AwaySource:   plan.buildSlotSource(match.Away),
		}
		rows = append(rows, row)
	}
	return rows
}

func (plan schedulePlan) buildMatchRow(booking rules.Booking, matchRules api.MatchRules) database.InsertMatchesParams {
	return database.InsertMatchesParams{
		TournamentID: plan.tournament.ID,
		CourtID:      plan.courtIDs[booking.CourtIndex],
		ScheduledAt:  plan.StartTimes[booking.TimeSlotIndex],
		Rules:        matchRules,
	}
}

func (plan schedulePlan) buildSlotSource(source rules.Source) api.SlotSource {
	if source.Kind == rules.SourcePoolRank {
		return api.SlotSource{Type: api.SlotSourceTypePoolRank, PoolName: new(formatPoolName(source.PoolIndex)), Rank: new(source.Rank)}
	}
	match := plan.BracketMatches[source.MatchIndex]
	return api.SlotSource{Type: api.SlotSourceType(source.Kind), Round: new(match.Round), Slot: new(match.Slot + 1)}
}
