package casefile_test

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules/casefile"
)

func runEventLogCase(t *testing.T, events, expected string) error {
	t.Helper()
	content := `[{"id": "case", "rules": {"bestOf": 1, "setPoints": 5}, "events": "` + events + `", "expected": ` + expected + `}]`
	results, err := casefile.RunDirectory(fstest.MapFS{"event-logs.json": {Data: []byte(content)}})
	require.NoError(t, err)
	require.Len(t, results, 1)
	return results[0].Mismatch
}

func TestDifferentValueIsAMismatch(t *testing.T) {
	require.ErrorContains(t, runEventLogCase(t, "H", `{"servingSide": "away"}`), "servingSide: expected away, actual home")
}

func TestAcceptedLogIsAMismatchWhenARefusalIsExpected(t *testing.T) {
	require.ErrorContains(t, runEventLogCase(t, "H", `{"invalidSeq": 1}`), "invalidSeq")
}

func TestUnknownExpectedFieldIsAMismatch(t *testing.T) {
	require.ErrorContains(t, runEventLogCase(t, "H", `{"setPiontSide": null}`), "setPiontSide")
}

func TestMalformedFileIsAnError(t *testing.T) {
	_, err := casefile.RunDirectory(fstest.MapFS{"rally-logs.json": {Data: []byte("{")}})
	require.ErrorContains(t, err, "parse rally-logs.json")
}
