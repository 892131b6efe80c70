package service

import (
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"sideout/api"
)

const (
	maxNameLength = 60
	// Any instant near these years, in any time zone, has the four-digit year that RFC 3339 requires.
	minYear = 1900
	maxYear = 9000
)

// validator collects the faults of a request, so that one response names all of them.
type validator struct {
	fields []api.FieldError
}

func (v *validator) addError(name string, code api.FieldErrorCode) {
	v.fields = append(v.fields, api.FieldError{Name: name, Code: code})
}

func (v *validator) addLimitError(name string, code api.FieldErrorCode, limit int) {
	v.fields = append(v.fields, api.FieldError{Name: name, Code: code, Limit: &limit})
}

// getError returns nil when no fault was added.
func (v *validator) getError() error {
	if len(v.fields) == 0 {
		return nil
	}
	return NewValidationError(v.fields...)
}

// cleanName returns text as one line of 1 to maxNameLength characters.
func (v *validator) cleanName(name, text string) string {
	return v.cleanLine(name, text, maxNameLength)
}

// cleanLine returns text as one line of 1 to maxLength characters, with single spaces between words.
func (v *validator) cleanLine(name, text string, maxLength int) string {
	return v.cleanText(name, strings.Join(strings.Fields(text), " "), 1, maxLength)
}

// cleanText returns text trimmed and in Unicode's composed form, and checks its length in characters.
func (v *validator) cleanText(name, text string, minLength, maxLength int) string {
	text = norm.NFC.String(strings.TrimSpace(text))
	switch length := utf8.RuneCountInString(text); {
	case strings.ContainsFunc(text, isForbiddenCharacter):
		v.addError(name, api.FieldErrorCodeInvalid)
	case !strings.ContainsFunc(text, isVisibleCharacter):
		v.addError(name, api.FieldErrorCodeRequired)
	case length < minLength:
		v.addLimitError(name, api.FieldErrorCodeTooShort, minLength)
	case length > maxLength:
		v.addLimitError(name, api.FieldErrorCodeTooLong, maxLength)
	}
	return text
}

func (v *validator) checkBirthDate(name string, birthDate, now time.Time) {
	switch {
	case birthDate.After(now):
		v.addError(name, api.FieldErrorCodeInFuture)
	case birthDate.Year() < minYear:
		v.addError(name, api.FieldErrorCodeInvalid)
	}
}

func isForbiddenCharacter(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}

func isVisibleCharacter(character rune) bool {
	return !unicode.IsSpace(character) && !unicode.Is(unicode.Cf, character)
}
