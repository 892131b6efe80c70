package main_test

import (
	"bytes"
	"encoding/json"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/dev/devdb"
	"sideout/dev/logins"
	"sideout/dev/serverprocess"
	"sideout/internal/apptest"
	"sideout/internal/config"
)

const organizerEmail = "giulia.rossi@example.com"

// startOnEmptyDatabase leaves the migrations to the binary. The returned server only supplies the inbox.
func startOnEmptyDatabase(t *testing.T) (*serverprocess.Process, *apptest.Server) {
	t.Helper()
	server := apptest.Start(t)
	day := &matchDay{settings: server.Settings, t: t}
	databaseURL, err := devdb.CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, devdb.Drop(databaseURL)) })
	day.settings.DatabaseURL = databaseURL
	return day.startInstance(), server
}

func signInByMail(t *testing.T, instance *serverprocess.Process, server *apptest.Server) (user *apptest.User, code string) {
	t.Helper()
	client := apptest.NewClient(t, instance.URL, "")
	client.Post("/auth/code", api.SignInCodeRequest{Email: organizerEmail}).RequireSuccess()
	code, err := logins.FindCode(server.Inbox, organizerEmail)
	require.NoError(t, err)
	session := apptest.Decode[api.Session](client.Post("/auth/verify", api.SignInRequest{Email: organizerEmail, Code: code}))
	client.Token = session.Token
	profile := api.Profile{DisplayName: "Giulia Rossi", BirthDate: apptest.NewDate(1995, 5, 20), Gender: api.GenderFemale}
	client.Put("/me/profile", profile).RequireSuccess()
	return &apptest.User{Client: client, ID: session.Account.ID, Email: organizerEmail}, code
}

func readLog(t *testing.T, instance *serverprocess.Process) string {
	t.Helper()
	log, err := instance.ReadLog()
	require.NoError(t, err)
	return log
}

func TestBinarySignsAUserInAndScoresAMatch(t *testing.T) {
	t.Parallel()
	instance, server := startOnEmptyDatabase(t)
	organizer, _ := signInByMail(t, instance, server)
	match := organizer.GenerateSchedule(organizer.CreateFullTournament()).Matches[0]
	organizer.AssignScorer(match.ID, organizer)

	result := organizer.OpenConsole(match.ID).Score(apptest.FormatSet(21, 15) + apptest.FormatSet(23, 21))

	assert.Equal(t, api.MatchStatusAwaitingConfirmation, result.Status)
	assert.Equal(t, apptest.BuildSetScores(21, 15, 23, 21), result.SetScores)
	server.WaitForMail(organizer, "Confirm the result")
}

func TestLogsHoldNoSecretsOrPersonalData(t *testing.T) {
	t.Parallel()
	instance, server := startOnEmptyDatabase(t)
	organizer, signInCode := signInByMail(t, instance, server)
	tournament := organizer.CreateOpenTournament(apptest.MakePrivate)
	inviteCode := organizer.GetTournamentInvite(tournament.ID).Code
	organizer.OpenTournamentInvite(inviteCode)
	organizer.Get("/invite/" + inviteCode).RequireSuccess()
	organizer.Get("/unknown/" + inviteCode)
	organizer.Get("/tournaments?lat=44.06781&lng=12.56951").RequireSuccess()
	organizer.Put("/me/profile", map[string]string{"displayName": "Giulia Rossi", "birthDate": "1995-05-20", "gender": "?"})
	organizer.WatchTournament(tournament.ID)
	server.Inbox.Close()
	organizer.Post("/auth/code", api.SignInCodeRequest{Email: organizerEmail})
	require.NoError(t, instance.Stop())

	log := readLog(t, instance)
	require.Contains(t, log, `"route":"/invites/{code}"`)
	for _, secret := range []string{organizer.Token, inviteCode, organizerEmail, "Giulia", "1995-05-20", "44.06781"} {
		assert.NotContains(t, log, secret)
	}
	// Six digits may occur by chance inside a timestamp's fraction, which follows a dot.
	assert.NotRegexp(t, `[^\w.]`+signInCode+`\b`, log)
}

func TestLogLinesOfARequestCarryItsID(t *testing.T) {
	t.Parallel()
	instance, server := startOnEmptyDatabase(t)
	server.Inbox.Close()

	response := apptest.NewClient(t, instance.URL, "").Post("/auth/code", api.SignInCodeRequest{Email: organizerEmail})
	require.NoError(t, instance.Stop())

	var messages []string
	for line := range strings.Lines(readLog(t, instance)) {
		var entry struct{ Msg, RequestID string }
		require.NoError(t, json.Unmarshal([]byte(line), &entry))
		if entry.RequestID == response.Header.Get("X-Request-Id") {
			messages = append(messages, entry.Msg)
		}
	}
	assert.Equal(t, []string{"send a sign-in code", "request"}, messages)
}

func TestBinaryRefusesToStartWithoutItsSettings(t *testing.T) {
	t.Parallel()
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = []string{}

	output, err := command.CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "DATABASE_URL")
}

func TestBinaryHoldsNoDevelopmentCode(t *testing.T) {
	t.Parallel()
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)

	require.True(t, bytes.Contains(binary, []byte("sideout/internal/service")), "package paths must be readable in the binary")
	for _, packagePath := range []string{"sideout/dev", "sideout/internal/apptest", "miniredis", "emersion/go-smtp", "go-chi/cors", "testify"} {
		assert.False(t, bytes.Contains(binary, []byte(packagePath)), packagePath)
	}
}

func TestEverySettingIsDocumented(t *testing.T) {
	t.Parallel()
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, variable := range variables {
		assert.True(t, bytes.Contains(page, []byte("`"+variable.Key+"`")), variable.Key)
	}
}
