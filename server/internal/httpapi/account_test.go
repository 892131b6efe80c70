package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/config"
)

const dayDuration = 24 * time.Hour

func buildProfileNamed(displayName string) api.Profile {
	return api.Profile{DisplayName: displayName, BirthDate: apptest.NewDate(2000, time.February, 29), Gender: api.GenderOther}
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	phone := server.CreateUser("Giulia")
	tablet := server.SignIn(phone.Email, nil)

	phone.Delete("/auth/session").RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestSessionExpiresAfterNinetyDaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.CreateUser("Giulia")

	server.AdvanceClock(90 * dayDuration)

	user.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestUseRenewsASession(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.CreateUser("Giulia")
	server.AdvanceClock(89 * dayDuration)
	user.Get("/me").RequireSuccess()

	server.AdvanceClock(89 * dayDuration)

	user.Get("/me").RequireSuccess()
}

func TestUserWithoutAProfileReachesOnlyTheirAccount(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).SignIn("new@example.com", nil)

	user.Get("/matches/"+uuid.NewString()).RequireError(http.StatusForbidden, api.ErrorCodeProfileIncomplete)
}

func TestDisplayNameIsTrimmedAndComposed(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	account := apptest.Decode[api.Account](user.Put("/me/profile", buildProfileNamed("  Zoe\u0308 \t Rossi 🏐\n")))

	assert.Equal(t, buildProfileNamed("Zoë Rossi 🏐"), *account.Profile)
}

func TestBadDisplayNameIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")
	expectedCodes := map[string]api.FieldErrorCode{
		"   ":                   api.FieldErrorCodeRequired,
		"\u200b":                api.FieldErrorCodeRequired,
		"Giu\x00lia":            api.FieldErrorCodeInvalid,
		strings.Repeat("é", 61): api.FieldErrorCodeTooLong,
	}

	for displayName, expectedCode := range expectedCodes {
		user.Put("/me/profile", buildProfileNamed(displayName)).RequireFieldError("displayName", expectedCode)
	}
}

func TestFutureBirthDateIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")
	profile := buildProfileNamed("Giulia")
	profile.BirthDate = apptest.NewDate(time.Now().Year()+1, time.June, 1)

	user.Put("/me/profile", profile).RequireFieldError("birthDate", api.FieldErrorCodeInFuture)
}

func TestImpossibleDateNamesItsField(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	response := user.Put("/me/profile", map[string]string{"displayName": "Giulia", "birthDate": "2001-02-29", "gender": "female"})

	response.RequireFieldError("birthDate", api.FieldErrorCodeInvalid)
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	response := user.Put("/me/profile", map[string]string{"displayName": "Giulia", "birthDate": "2001-02-28"})

	response.RequireFieldError("gender", api.FieldErrorCodeRequired)
}

func TestNotificationPreferencesAreStored(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")
	expected := api.NotificationPreferences{Results: true, Scoring: true}

	user.Put("/me/notification-preferences", expected).RequireSuccess()

	assert.Equal(t, expected, apptest.Decode[api.Account](user.Get("/me")).NotificationPreferences)
}

func TestBodyOverOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	response := user.Put("/me/profile", buildProfileNamed(strings.Repeat("a", 1<<20)))

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestRequestLimitAppliesToEachUserSeparately(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(settings *config.Config) { settings.UserRequestsPerSecond = 1 })
	busyUser, otherUser := server.CreateUser("Giulia"), server.CreateUser("Marco")

	responses := apptest.SendConcurrently(30, func(int) *apptest.Response { return busyUser.Get("/me") })

	assert.Positive(t, apptest.CountStatusCodes(responses)[http.StatusTooManyRequests])
	otherUser.Get("/me").RequireSuccess()
}
