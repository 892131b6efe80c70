package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
)

// confirmationPeriod is how long a result awaits an answer before it becomes final.
const confirmationPeriod = 24 * time.Hour

// FinaliseOverdueResults makes final the results that have awaited confirmation for 24 hours.
// Several instances may run it at once, and a failure in one tournament does not stop the others.
func (s *Service) FinaliseOverdueResults(ctx context.Context) error {
	endedBefore := s.now().Add(-confirmationPeriod)
	tournamentIDs, err := s.queries.ListTournamentsWithOverdueResults(ctx, endedBefore)
	if err != nil {
		return err
	}
	var failures []error
	for _, tournamentID := range tournamentIDs {
		err := s.runTransaction(ctx, func(tx *transaction) error {
			return finaliseOverdueMatches(ctx, tx, tournamentID, endedBefore)
		})
		if err != nil {
			failures = append(failures, fmt.Errorf("finalise the results of tournament %s: %w", tournamentID, err))
		}
	}
	return errors.Join(failures...)
}

func finaliseOverdueMatches(ctx context.Context, tx *transaction, tournamentID uuid.UUID, endedBefore time.Time) error {
	tournament, err := tx.LockTournament(ctx, tournamentID)
	if err != nil || tournament.Status != api.TournamentStatusRunning {
		return err
	}
	matches, err := tx.LockOverdueMatches(ctx, database.LockOverdueMatchesParams{TournamentID: tournamentID, EndedBefore: endedBefore})
	if err != nil || len(matches) == 0 {
		return err
	}
	decisions := make([]database.InsertDecisionsParams, len(matches))
	for index, match := range matches {
		applyFinalResult(&matches[index], getResult(match), tx.now)
		decisions[index] = buildDecisionRow(matches[index], api.DecisionActionFinalise, tx.now)
	}
	if err := saveDecisions(ctx, tx, matches, decisions); err != nil {
		return err
	}
	return progressTournament(ctx, tx, tournament)
}
