package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/logins"
	"sideout/internal/apptest"
)

const (
	signInEmail = "giulia@example.com"
	wrongCode   = "not-a-code"
)

func requestSignInCode(t *testing.T, server *apptest.Server) string {
	t.Helper()
	server.NewClient("").Post("/auth/code", api.SignInCodeRequest{Email: signInEmail}).RequireSuccess()
	code, err := logins.FindCode(server.Inbox, signInEmail)
	require.NoError(t, err)
	return code
}

func verifySignInCode(server *apptest.Server, code string) *apptest.Response {
	return server.NewClient("").Post("/auth/verify", api.SignInRequest{Email: signInEmail, Code: code})
}

func failSignIn(server *apptest.Server, attemptCount int) {
	for range attemptCount {
		verifySignInCode(server, wrongCode).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidSignInCode)
	}
}

func TestMailedCodeOpensASessionWithoutAProfile(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	session := apptest.Decode[api.Session](verifySignInCode(server, requestSignInCode(t, server)))

	account := apptest.Decode[api.Account](server.NewClient(session.Token).Get("/me"))
	assert.Equal(t, signInEmail, account.Email)
	assert.Nil(t, account.Profile)
}

func TestSignInIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.SignIn(signInEmail, nil)
	code := requestSignInCode(t, server)

	response := server.NewClient("").Post("/auth/verify", api.SignInRequest{
		Email: "  Giulia@Example.COM ", Code: " " + code[:3] + " " + code[3:] + "\n",
	})

	assert.Equal(t, user.ID, apptest.Decode[api.Session](response).Account.ID)
}

func TestMalformedEmailIsRefused(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient("")

	for _, email := range []string{"", "giulia", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		client.Post("/auth/code", api.SignInCodeRequest{Email: email}).RequireFieldError("email", api.FieldErrorCodeInvalid)
	}
}

func TestSignInCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestSignInCode(t, server)
	verifySignInCode(server, code).RequireSuccess()

	verifySignInCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidSignInCode)
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestSignInCode(t, server)

	server.AdvanceClock(10 * time.Minute)

	verifySignInCode(server, code).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidSignInCode)
}

func TestFiveFailuresLockOutEvenTheRightCode(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestSignInCode(t, server)

	failSignIn(server, 5)

	refusal := verifySignInCode(server, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeSignInLocked)
	assert.InDelta(t, 15*60, *refusal.RetryAfterSeconds, 60)
}

func TestNewCodeKeepsTheFailureCount(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	requestSignInCode(t, server)
	failSignIn(server, 4)

	code := requestSignInCode(t, server)
	failSignIn(server, 1)

	verifySignInCode(server, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeSignInLocked)
}

func TestLockoutEndsAfterFifteenMinutesWithAClearFailureCount(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	requestSignInCode(t, server)
	failSignIn(server, 5)

	server.AdvanceClock(15 * time.Minute)
	code := requestSignInCode(t, server)
	failSignIn(server, 4)

	verifySignInCode(server, code).RequireSuccess()
}

func TestLockoutHoldsUnderConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	requestSignInCode(t, server)

	responses := apptest.SendConcurrently(20, func(int) *apptest.Response { return verifySignInCode(server, wrongCode) })

	expected := map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 15}
	assert.Equal(t, expected, apptest.CountStatusCodes(responses))
}

func TestCleanupKeepsARunningLockout(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	code := requestSignInCode(t, server)
	failSignIn(server, 5)
	server.AdvanceClock(12 * time.Minute)

	require.NoError(t, server.Service.DeleteExpiredSignInData(t.Context()))

	verifySignInCode(server, code).RequireError(http.StatusTooManyRequests, api.ErrorCodeSignInLocked)
}

func TestAnAddressGetsFiveCodesInFifteenMinutes(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient("")

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response {
		return client.Post("/auth/code", api.SignInCodeRequest{Email: signInEmail})
	})

	expected := map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 3}
	assert.Equal(t, expected, apptest.CountStatusCodes(responses))
}

func TestAnIPAddressGetsFiveHundredCodesInFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	_, err := server.Pool.Exec(t.Context(), `INSERT INTO sign_in_code_requests (email, ip_address, requested_at)
		SELECT number || '@example.com', '127.0.0.1', now() FROM generate_series(1, 499) AS number`)
	require.NoError(t, err)
	requestSignInCode(t, server)

	response := server.NewClient("").Post("/auth/code", api.SignInCodeRequest{Email: "marco@example.com"})

	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}
