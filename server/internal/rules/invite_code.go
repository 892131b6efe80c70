package rules

import (
	"crypto/rand"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	inviteCodeLength   = 10
	inviteCodeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ" // Crockford base32
)

// GenerateInviteCode returns a canonical invite code with 50 bits of entropy.
func GenerateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, randomByte := range code {
		// 256 is a multiple of the alphabet's length, so the remainder has no bias.
		code[index] = inviteCodeAlphabet[int(randomByte)%len(inviteCodeAlphabet)]
	}
	return string(code)
}

// NormaliseInviteCode returns the canonical form of text, or false if text is not an invite code.
// It ignores case, white space and dashes, and reads O as 0 and I and L as 1.
func NormaliseInviteCode(text string) (string, bool) {
	// NFKC maps the full-width characters of East Asian keyboards to ASCII.
	code := strings.Map(normaliseInviteCodeRune, norm.NFKC.String(text))
	isOutsideAlphabet := func(character rune) bool { return !strings.ContainsRune(inviteCodeAlphabet, character) }
	if len(code) != inviteCodeLength || strings.ContainsFunc(code, isOutsideAlphabet) {
		return "", false
	}
	return code, true
}

func normaliseInviteCodeRune(character rune) rune {
	if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
		return -1
	}
	switch upperCase := unicode.ToUpper(character); upperCase {
	case 'O':
		return '0'
	case 'I', 'L':
		return '1'
	default:
		return upperCase
	}
}
