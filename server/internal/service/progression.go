package service

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"sideout/api"
	"sideout/internal/database"
	"sideout/internal/rules"
)

// progressTournament derives everything that follows from the final results: walkovers, bracket
// slots, the champion and the tournament's status. It is idempotent, and the caller's lock on
// tournament means that results which arrive together are applied one after the other.
func progressTournament(ctx context.Context, tx *transaction, tournament database.Tournament) error {
	p, err := loadProgression(ctx, tx, tournament)
	if err != nil {
		return err
	}
	for _, pool := range p.pools {
		p.progressPool(pool)
	}
	for _, match := range p.bracketMatches {
		if !p.progressBracketMatch(match) {
			return newMatchConflictError(ctx, tx, api.ErrorCodeDependentMatchStarted, match.ID)
		}
	}
	if err := saveDecisions(ctx, tx, p.changedMatches, p.walkoverDecisions); err != nil {
		return err
	}
	tx.publishTournamentChange(tournament.ID)

	outcome := database.UpdateTournamentOutcomeParams{ID: tournament.ID, Status: api.TournamentStatusRunning, ChampionTeamID: p.findChampionID()}
	if areAllFinal(p.matches) {
		outcome.Status = api.TournamentStatusFinished
	}
	if outcome.Status == tournament.Status && areEqualIDs(outcome.ChampionTeamID, tournament.ChampionTeamID) {
		return nil
	}
	return tx.UpdateTournamentOutcome(ctx, outcome)
}

// progression is one in-memory pass over a tournament's matches.
type progression struct {
	now         time.Time
	rankingRule api.RankingRule
	withdrawn   withdrawnTeams
	pools       []*storedPool
	matches     []*database.Match
	// bracketMatches is ordered by round, so each match follows its sources.
	bracketMatches []*database.Match

	seededTeamsByPoolName map[string][]database.ListPoolTeamsRow
	changedMatches        []database.Match
	walkoverDecisions     []database.InsertDecisionsParams
}

// entrant is what a slot's source yields. A decided source has no team after a double forfeit.
type entrant struct {
	isDecided bool
	teamID    *uuid.UUID
}

func loadProgression(ctx context.Context, tx *transaction, tournament database.Tournament) (*progression, error) {
	if err := tx.LockMatchesToProgress(ctx, tournament.ID); err != nil {
		return nil, err
	}
	matches, err := tx.ListTournamentMatches(ctx, tournament.ID)
	if err != nil {
		return nil, err
	}
	poolTeams, err := tx.ListPoolTeams(ctx, tournament.ID)
	if err != nil {
		return nil, err
	}
	p := &progression{
		now: tx.now, rankingRule: tournament.RankingRule, withdrawn: collectWithdrawnTeams(poolTeams),
		seededTeamsByPoolName: make(map[string][]database.ListPoolTeamsRow),
	}
	for index := range matches {
		p.matches = append(p.matches, &matches[index])
		if matches[index].Bracket != nil {
			p.bracketMatches = append(p.bracketMatches, &matches[index])
		}
	}
	slices.SortStableFunc(p.bracketMatches, func(left, right *database.Match) int { return cmp.Compare(left.Bracket.Round, right.Bracket.Round) })
	p.pools = groupPools(poolTeams, p.matches)
	return p, nil
}

func (p *progression) progressPool(pool *storedPool) {
	for _, match := range pool.matches {
		if p.awardWalkover(match) {
			p.changedMatches = append(p.changedMatches, *match)
		}
	}
	p.seededTeamsByPoolName[pool.name] = pool.listSeededTeams(p.rankingRule)
}

// progressBracketMatch returns false if it would have to replace a team in a match that has started.
func (p *progression) progressBracketMatch(match *database.Match) bool {
	home, away := p.resolveSource(match.Bracket.HomeSource), p.resolveSource(match.Bracket.AwaySource)
	areBothDecided := home.isDecided && away.isDecided
	hasSameTeams := areEqualIDs(match.HomeTeamID, home.teamID) && areEqualIDs(match.AwayTeamID, away.teamID)
	isOutdated := !hasSameTeams || (!areBothDecided && match.Status != api.MatchStatusScheduled)
	if isOutdated {
		if p.withdrawn.hasStarted(*match) {
			return false
		}
		if isReplaced(match.HomeTeamID, home.teamID) || isReplaced(match.AwayTeamID, away.teamID) {
			releaseScoringDevice(match)
		}
		clearScore(match)
		match.HomeTeamID, match.AwayTeamID = home.teamID, away.teamID
	}
	isWalkover := areBothDecided && p.awardWalkover(match)
	if isOutdated || isWalkover {
		p.changedMatches = append(p.changedMatches, *match)
	}
	return true
}

// isReplaced is false when an empty slot is filled.
func isReplaced(currentTeamID, nextTeamID *uuid.UUID) bool {
	return currentTeamID != nil && !isSameID(nextTeamID, *currentTeamID)
}

// awardWalkover makes a scheduled match with an absent team a forfeit, and reports whether it did.
func (p *progression) awardWalkover(match *database.Match) bool {
	isHomeAbsent, isAwayAbsent := p.withdrawn.isAbsent(match.HomeTeamID), p.withdrawn.isAbsent(match.AwayTeamID)
	if match.Status != api.MatchStatusScheduled || (!isHomeAbsent && !isAwayAbsent) {
		return false
	}
	winnerSide := rules.SideNone
	if !isHomeAbsent {
		winnerSide = rules.SideHome
	} else if !isAwayAbsent {
		winnerSide = rules.SideAway
	}
	applyFinalResult(match, rules.BuildForfeitResult(match.Rules, winnerSide), p.now)
	p.walkoverDecisions = append(p.walkoverDecisions, buildDecisionRow(*match, api.DecisionActionEnter, p.now))
	return true
}

func (p *progression) resolveSource(source api.SlotSource) entrant {
	if source.Type == api.SlotSourceTypePoolRank {
		teams := p.seededTeamsByPoolName[*source.PoolName]
		if teams == nil {
			return entrant{}
		}
		return entrant{isDecided: true, teamID: &teams[*source.Rank-1].TeamID}
	}
	match := p.bracketMatches[slices.IndexFunc(p.bracketMatches, func(match *database.Match) bool {
		return match.Bracket.Round == *source.Round && match.Bracket.Slot == *source.Slot
	})]
	switch {
	case match.Status != api.MatchStatusFinal:
		return entrant{}
	case match.WinnerSide == nil:
		return entrant{isDecided: true}
	case (*match.WinnerSide == api.SideHome) == (source.Type == api.SlotSourceTypeWinner):
		return entrant{isDecided: true, teamID: match.HomeTeamID}
	default:
		return entrant{isDecided: true, teamID: match.AwayTeamID}
	}
}

// findChampionID returns the winner of the final or, without a bracket, of the only pool.
func (p *progression) findChampionID() *uuid.UUID {
	if len(p.bracketMatches) > 0 {
		finalRound := p.bracketMatches[0].Bracket.RoundCount
		return p.resolveSource(api.SlotSource{Type: api.SlotSourceTypeWinner, Round: &finalRound, Slot: new(1)}).teamID
	}
	teams := p.seededTeamsByPoolName[p.pools[0].name]
	if teams == nil || teams[0].IsWithdrawn {
		return nil
	}
	return &teams[0].TeamID
}
