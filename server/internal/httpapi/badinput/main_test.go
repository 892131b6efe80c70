package badinput_test

import (
	"testing"

	"sideout/internal/apptest"
)

func TestMain(m *testing.M) {
	apptest.RunTests(m)
}
