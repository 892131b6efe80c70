package rules_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/rules/casefile"
)

func TestCaseFiles(t *testing.T) {
	results, err := casefile.RunDirectory(os.DirFS("testdata"))
	require.NoError(t, err)
	require.NotEmpty(t, results)

	for _, result := range results {
		t.Run(result.FileName+"/"+result.CaseID, func(t *testing.T) {
			require.NoError(t, result.Mismatch)
		})
	}
}
