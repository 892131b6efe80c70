package rules

// SourceKind says where the team of a bracket slot comes from.
type SourceKind string

// The values of SourceKind.
const (
	SourcePoolRank SourceKind = "pool_rank"
	SourceWinner   SourceKind = "winner"
	SourceLoser    SourceKind = "loser"
)

// Source identifies the team that will fill one side of a bracket match.
type Source struct {
	Kind SourceKind
	// PoolIndex and the one-based Rank are set for SourcePoolRank.
	PoolIndex int
	Rank      int
	// MatchIndex, an index into Schedule.BracketMatches, is set for the other kinds.
	MatchIndex int
}

// BracketMatch is one match of the single-elimination bracket.
type BracketMatch struct {
	Booking
	// Round is one-based. The third-place match shares the final's round.
	Round int
	// Slot is the zero-based position among the round's matches. It skips byes, because
	// players see it as the match's number. The third-place match has slot 1.
	Slot         int
	IsThirdPlace bool
	Home         Source
	Away         Source
}

// buildBracket returns the matches round by round, with the final last. A bye is
// not a match: its seed is a source of the second round.
func buildBracket(format Format) []BracketMatch {
	qualifiers := seedQualifiers(format.PoolCount, format.AdvancePerPool)
	var entrants []*Source
	for _, seed := range buildSeedOrder(len(qualifiers)) {
		if seed <= len(qualifiers) {
			entrants = append(entrants, &qualifiers[seed-1])
		} else {
			entrants = append(entrants, nil)
		}
	}

	var matches []BracketMatch
	for round := 1; len(entrants) > 1; round++ {
		if format.HasThirdPlaceMatch && len(entrants) == 2 {
			matches = appendThirdPlaceMatch(matches, round, *entrants[0], *entrants[1])
		}
		matches, entrants = appendRound(matches, round, entrants)
	}
	return matches
}

// appendRound pairs entrants, in which nil is a bye, and also returns the
// entrants of the next round.
func appendRound(matches []BracketMatch, round int, entrants []*Source) ([]BracketMatch, []*Source) {
	winners := make([]*Source, len(entrants)/2)
	slot := 0
	for index := range winners {
		home, away := entrants[2*index], entrants[2*index+1]
		if away == nil {
			winners[index] = home
			continue
		}
		winners[index] = &Source{Kind: SourceWinner, MatchIndex: len(matches)}
		matches = append(matches, BracketMatch{Round: round, Slot: slot, Home: *home, Away: *away})
		slot++
	}
	return matches, winners
}

// appendThirdPlaceMatch adds nothing unless both finalists come from a
// semi-final, which needs four qualifiers.
func appendThirdPlaceMatch(matches []BracketMatch, round int, homeFinalist, awayFinalist Source) []BracketMatch {
	if homeFinalist.Kind != SourceWinner || awayFinalist.Kind != SourceWinner {
		return matches
	}
	return append(matches, BracketMatch{
		Round:        round,
		Slot:         1,
		IsThirdPlace: true,
		Home:         Source{Kind: SourceLoser, MatchIndex: homeFinalist.MatchIndex},
		Away:         Source{Kind: SourceLoser, MatchIndex: awayFinalist.MatchIndex},
	})
}
