package geo

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer covers the lower-case letters that have no Unicode decomposition.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "þ", "th", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ς", "σ",
)

// FoldText returns the form of text that searches compare: lower-case words without diacritics or punctuation,
// separated by single spaces. The result contains no LIKE wildcard and no control character.
func FoldText(text string) string {
	folded := letterReplacer.Replace(strings.Map(foldRune, norm.NFKD.String(text)))
	return strings.Join(strings.Fields(folded), " ")
}

func foldRune(character rune) rune {
	switch {
	case unicode.In(character, unicode.Mn, unicode.Cf):
		return -1
	case unicode.In(character, unicode.Letter, unicode.Number, unicode.Mc, unicode.So):
		return unicode.ToLower(character)
	default:
		return ' '
	}
}
