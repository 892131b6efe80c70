package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/internal/geo"
)

func TestFoldText(t *testing.T) {
	for text, expected := range map[string]string{
		"  São   PAULO ":     "sao paulo",
		"Mu\u0308nchen":      "munchen",
		"Łódź":               "lodz",
		"Große Straße":       "grosse strasse",
		"İstanbul":           "istanbul",
		"Sant’Agata-Feltria": "sant agata feltria",
		"100%_\\ a|b\x00":    "100 a b",
		"Москва 🏐":           "москва 🏐",
	} {
		assert.Equal(t, expected, geo.FoldText(text))
	}
}
