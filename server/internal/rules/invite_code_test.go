package rules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"sideout/internal/rules"
)

func TestNormaliseInviteCodeAcceptsTypedVariants(t *testing.T) {
	for name, text := range map[string]string{
		"canonical":             "K7M2QX9P01",
		"lower case":            "k7m2qx9p01",
		"spaces":                " K7M2Q\u00a0X9P01\n",
		"hyphen":                "K7M2Q-X9P01",
		"en dash":               "K7M2Q–X9P01",
		"zero-width space":      "K7M2Q\u200bX9P01",
		"letters O and I":       "K7M2QX9POI",
		"letters o and l":       "K7M2QX9Pol",
		"full-width characters": "Ｋ７Ｍ２ＱＸ９Ｐ０１",
	} {
		t.Run(name, func(t *testing.T) {
			actual, isValid := rules.NormaliseInviteCode(text)

			assert.True(t, isValid)
			assert.Equal(t, "K7M2QX9P01", actual)
		})
	}
}

func TestNormaliseInviteCodeRejectsOtherText(t *testing.T) {
	for _, text := range []string{"", "K7M2QX9P0", "K7M2QX9P012", "K7M2QX9P0U", "K7M2QX9Pé", "K7M2QX9P0\x00"} {
		_, isValid := rules.NormaliseInviteCode(text)

		assert.False(t, isValid, "text %q", text)
	}
}

func TestGenerateInviteCodeReturnsDistinctCanonicalCodes(t *testing.T) {
	const codeCount = 1000
	codes := map[string]bool{}
	for range codeCount {
		code := rules.GenerateInviteCode()
		assert.Regexp(t, `^[0-9A-HJKMNP-TV-Z]{10}$`, code)
		codes[code] = true
	}

	assert.Len(t, codes, codeCount)
}
