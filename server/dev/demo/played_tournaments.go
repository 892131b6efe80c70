package demo

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/rules"
)

const (
	liveCourtCount = 4
	// liveRallyCount reaches the second set of a beach match.
	liveRallyCount = 58
)

func (s *seeder) seedFinishedTournament(ctx context.Context) error {
	lastWeek := s.now.AddDate(0, 0, -7)
	startsAt := time.Date(lastWeek.Year(), lastWeek.Month(), lastWeek.Day(), 9, 0, 0, 0, lastWeek.Location())
	venue := api.FacilityInput{Name: "Marina Beach Club", Address: "Viale Panzini, Bellaria", Lat: 44.142, Lng: 12.473, Surface: api.SurfaceSand, CourtCount: 4}
	tournamentID, err := s.scheduleTournament(ctx, "Marina Classic", venue, startsAt)
	if err != nil {
		return err
	}
	// Each result may fill a bracket slot, so the schedule is read again after every match.
	for {
		schedule, err := s.service.GetSchedule(ctx, s.people.organizerID, tournamentID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(schedule.Matches, func(match api.Match) bool { return match.Snapshot.Status != api.MatchStatusFinal })
		if index < 0 {
			return nil
		}
		if err := s.playFinalMatch(ctx, schedule.Matches[index]); err != nil {
			return err
		}
	}
}

// seedLiveTournament leaves a tournament about 25 minutes into the last of its three pool rounds.
func (s *seeder) seedLiveTournament(ctx context.Context) error {
	startsAt := s.now.Add(-145 * time.Minute).Truncate(5 * time.Minute)
	venue := api.FacilityInput{Name: "Bagno 26", Address: "Lungomare Tintori, Rimini", Lat: 44.071, Lng: 12.581, Surface: api.SurfaceSand, CourtCount: liveCourtCount}
	tournamentID, err := s.scheduleTournament(ctx, "Riviera Open", venue, startsAt)
	if err != nil {
		return err
	}
	schedule, err := s.service.GetSchedule(ctx, s.people.organizerID, tournamentID)
	if err != nil {
		return err
	}
	rounds := slices.Collect(slices.Chunk(schedule.Matches, liveCourtCount))
	for _, match := range rounds[0] {
		if err := s.playFinalMatch(ctx, match); err != nil {
			return err
		}
	}
	if err := s.playSecondRound(ctx, rounds[1]); err != nil {
		return err
	}
	return s.beginThirdRound(ctx, rounds[2])
}

// playSecondRound leaves the demo captain a result to confirm, and the organizer a dispute.
func (s *seeder) playSecondRound(ctx context.Context, matches []api.Match) error {
	ownMatch, ownSide, otherMatches := s.findDemoTeamMatch(matches)
	// The losing captain is the one who confirms.
	if _, err := s.playMatch(ctx, ownMatch, ownSide.Opposite()); err != nil {
		return err
	}
	disputedMatch := otherMatches[0]
	if _, err := s.playMatch(ctx, disputedMatch, rules.SideHome); err != nil {
		return err
	}
	_, err := s.service.DecideResult(ctx, s.people.captainIDsByTeam[disputedMatch.AwayTeam.ID], disputedMatch.ID, api.DecisionInput{
		Action: api.DecisionActionDispute, Reason: new("One of our points in the first set was undone by mistake."),
	})
	return errors.Join(err, s.playFinalMatch(ctx, otherMatches[1]), s.playFinalMatch(ctx, otherMatches[2]))
}

// beginThirdRound leaves two matches live, one delayed and one moved later. The demo scorer has the last two.
func (s *seeder) beginThirdRound(ctx context.Context, matches []api.Match) error {
	ownMatch, _, otherMatches := s.findDemoTeamMatch(matches)
	for index, match := range otherMatches[:2] {
		events := s.simulateMatch(match.Rules, rules.SideHome)
		if _, err := s.scoreMatch(ctx, match, events[:min(liveRallyCount+9*index, len(events)-4)]); err != nil {
			return err
		}
	}
	s.setTime(s.now)
	// Everything that has not started moves later, and then the demo team's match moves back.
	if err := s.service.ShiftSchedule(ctx, s.people.organizerID, ownMatch.TournamentID, api.ScheduleShift{Minutes: 40}); err != nil {
		return err
	}
	_, err := s.service.RescheduleMatch(ctx, s.people.organizerID, ownMatch.ID, api.MatchSlot{
		CourtID: ownMatch.Court.ID, Date: convertToDate(ownMatch.ScheduledAt), Time: ownMatch.ScheduledAt.Format("15:04"),
	})
	return errors.Join(err, s.assignScorer(ctx, ownMatch.ID, s.people.scorerID), s.assignScorer(ctx, otherMatches[2].ID, s.people.scorerID))
}

// findDemoTeamMatch separates the match of the demo captain's team from the others of its round.
func (s *seeder) findDemoTeamMatch(matches []api.Match) (ownMatch api.Match, ownSide rules.Side, otherMatches []api.Match) {
	for _, match := range matches {
		switch s.people.teams[0].ID {
		case match.HomeTeam.ID:
			ownMatch, ownSide = match, rules.SideHome
		case match.AwayTeam.ID:
			ownMatch, ownSide = match, rules.SideAway
		default:
			otherMatches = append(otherMatches, match)
		}
	}
	return ownMatch, ownSide, otherMatches
}

func (s *seeder) assignScorer(ctx context.Context, matchID, scorerID uuid.UUID) error {
	_, err := s.service.AssignScorer(ctx, s.people.organizerID, matchID, api.ScorerInput{ScorerID: &scorerID})
	return err
}
