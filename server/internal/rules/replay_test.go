package rules_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules"
	"sideout/internal/rules/casefile"
)

var (
	oneSetRules     = rules.MatchRules{BestOf: 1, SetPoints: 21, DecidingSetPoints: 15, TimeoutsPerSet: 1, TimeoutSeconds: 30}
	beachRules      = rules.MatchRules{BestOf: 3, SetPoints: 21, DecidingSetPoints: 15, TimeoutsPerSet: 1, TimeoutSeconds: 30}
	indoorRules     = rules.MatchRules{BestOf: 3, SetPoints: 25, DecidingSetPoints: 15, TimeoutsPerSet: 2, TimeoutSeconds: 30}
	bestOfFiveRules = rules.MatchRules{BestOf: 5, SetPoints: 25, DecidingSetPoints: 15, TimeoutsPerSet: 2, TimeoutSeconds: 30}
)

func replayNotation(t *testing.T, matchRules rules.MatchRules, notation string) rules.MatchState {
	t.Helper()
	events, err := casefile.ParseEvents(notation)
	require.NoError(t, err)
	state, err := rules.ReplayEvents(matchRules, events)
	require.NoError(t, err)
	return state
}

func TestWinningPointCountsTheSetAndTheMatchAtOnce(t *testing.T) {
	state := replayNotation(t, oneSetRules, strings.Repeat("A", 21))

	require.Equal(t, rules.SetScore{Away: 1}, state.SetsWon)
	require.Equal(t, rules.SideAway, state.WinnerSide)
}

func TestRallyWinnersCoverOnlyTheCurrentSetWithoutUndonePoints(t *testing.T) {
	state := replayNotation(t, beachRules, strings.Repeat("H", 21)+"EAHhHUA")

	require.Equal(t, "AHA", state.RallyWinners)
}

func TestTimeoutSide(t *testing.T) {
	cases := map[string]struct {
		notation string
		expected rules.Side
	}{
		"is set by a timeout":                     {"Ha", rules.SideAway},
		"is cleared by a point":                   {"HaH", rules.SideNone},
		"is cleared by undoing the timeout":       {"HaU", rules.SideNone},
		"stays cleared when that point is undone": {"HaHU", rules.SideNone},
		"stays set when the first server changes": {"hs", rules.SideHome},
		"follows the later of two timeouts":       {"ah", rules.SideHome},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, testCase.expected, replayNotation(t, indoorRules, testCase.notation).TimeoutSide)
		})
	}
}

func TestUndoOfAnEarlierEventIsRefused(t *testing.T) {
	events := []rules.Event{{Type: rules.EventPointHome}, {Type: rules.EventPointAway}, {Type: rules.EventUndo, TargetSeq: 1}}

	_, err := rules.ReplayEvents(beachRules, events)

	require.Equal(t, &rules.InvalidEventError{Seq: 3, Reason: "targetSeq is 1, expected 2"}, err)
}

func TestUnknownEventTypeIsRefused(t *testing.T) {
	_, err := rules.ReplayEvents(beachRules, []rules.Event{{Type: "substitution"}})

	require.Equal(t, &rules.InvalidEventError{Seq: 1, Reason: `unknown event type "substitution"`}, err)
}

func BenchmarkReplay400Events(b *testing.B) {
	deuce := strings.Repeat("HAUA", 20) + strings.Repeat("HA", 4)
	homeSet, awaySet := deuce+"hHHE", deuce+"aAAE"
	events, err := casefile.ParseEvents(homeSet + awaySet + homeSet + awaySet + strings.Repeat("HA", 16))
	require.NoError(b, err)
	require.Len(b, events, 400)

	b.ReportAllocs()
	for b.Loop() {
		if _, err := rules.ReplayEvents(bestOfFiveRules, events); err != nil {
			b.Fatal(err)
		}
	}
}
