package accesstest

import (
	"testing"

	"sideout/internal/apptest"
)

func TestMain(m *testing.M) {
	apptest.RunTests(m)
}
