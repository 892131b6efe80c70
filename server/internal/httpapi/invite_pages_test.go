package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/config"
)

func (invite privateInvite) getPage() *apptest.Response {
	return invite.server.NewClient("").Get("/invite/" + invite.code)
}

func TestInvitePageShowsTheTournamentWithoutASession(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t, func(input *api.TournamentInput) {
		input.StartDate, input.EndDate = apptest.NewDate(2099, time.June, 19), apptest.NewDate(2099, time.June, 20)
	})

	page := string(invite.getPage().Body)

	assert.Contains(t, page, `<meta property="og:title" content="Riviera Summer Open">`)
	assert.Contains(t, page, `content="Fri 19 June – Sat 20 June 2099 · Bagno 26 · Beach 2v2"`)
	assert.Contains(t, page, invite.code[:5]+" "+invite.code[5:])
	assert.Contains(t, page, `href="sideout://invite/`+invite.code+`"`)
	assert.NotContains(t, page, "Olivia")
}

func TestInvitePageIsNeitherIndexedNorCached(t *testing.T) {
	t.Parallel()

	response := createPrivateInvite(t).getPage()

	assert.Contains(t, string(response.Body), `<meta name="robots" content="noindex`)
	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
	assert.Equal(t, "no-referrer", response.Header.Get("Referrer-Policy"))
}

func TestInvitePageEscapesTheName(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t, func(input *api.TournamentInput) { input.Name = `<script>alert(1)</script> "Été" 🏐` })

	page := string(invite.getPage().Body)

	assert.NotContains(t, page, "<script")
	assert.Contains(t, page, "&lt;script&gt;alert(1)&lt;/script&gt; &#34;Été&#34; 🏐</h1>")
}

func TestInvitePageReferencesOnlyAssetsThatExist(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	assetPaths := regexp.MustCompile(`/invite-assets/[\w.-]+`).FindAllString(string(invite.getPage().Body), -1)

	require.NotEmpty(t, assetPaths)
	for _, assetPath := range assetPaths {
		invite.server.NewClient("").Get(assetPath).RequireSuccess()
	}
}

func TestInvitePageAcceptsALinkCopiedFromASentence(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)

	response := invite.server.NewClient("").Get("/invite/" + strings.ToLower(invite.code) + ").")

	assert.Contains(t, string(response.Body), "sideout://invite/"+invite.code)
}

func TestInvitePageLinksToTheConfiguredStores(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, func(settings *config.Config) { settings.AppLinks.AppStoreURL = "https://store.example/sideout" })
	organizer := server.CreateUser("Olivia")
	code := organizer.GetTournamentInvite(organizer.CreateDraftTournament().ID).Code

	page := string(server.NewClient("").Get("/invite/" + code).Body)

	assert.Contains(t, page, `href="https://store.example/sideout"`)
	assert.NotContains(t, page, "Google Play")
}

func TestInvitePageOfAReplacedCodeRevealsNothing(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.regenerate()

	response := invite.getPage()

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
	assert.Contains(t, string(response.Body), "This link no longer works")
	assert.NotContains(t, string(response.Body), "Riviera")
}

func TestInvitePageSaysThatATournamentIsCancelled(t *testing.T) {
	t.Parallel()
	invite := createPrivateInvite(t)
	invite.organizer.Post(invite.path+"/cancel", nil).RequireSuccess()

	page := string(invite.getPage().Body)

	assert.Contains(t, page, "This tournament has been cancelled.")
	assert.NotContains(t, page, "Open in Sideout")
}

func TestAppLinkFilesNameTheConfiguredApps(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, func(settings *config.Config) {
		settings.AppLinks = config.AppLinks{
			IOSAppID: "TEAM.app.sideout", AndroidPackage: "app.sideout", AndroidCertificateFingerprints: []string{"AB:CD"},
		}
	}).NewClient("")

	assert.JSONEq(t, `{"applinks": {"details": [
		{"appIDs": ["TEAM.app.sideout"], "components": [{"/": "/invite/*"}, {"/": "/team-invite/*"}]}
	]}}`, string(client.Get("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.sideout", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, string(client.Get("/.well-known/assetlinks.json").Body))
}

func TestAppLinkFilesAssociateNothingWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t).NewClient("")

	assert.JSONEq(t, `{"applinks": {"details": []}}`, string(client.Get("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[]`, string(client.Get("/.well-known/assetlinks.json").Body))
}

func TestTeamInvitePageNamesTheTeamAndNoPlayer(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	captain := server.CreateUser("Carla")
	code := captain.GetTeamInvite(captain.CreateTeam("Reef Sharks", api.DisciplineBeach2).ID).Code

	page := string(server.NewClient("").Get("/team-invite/" + code).Body)

	assert.Contains(t, page, "Reef Sharks</h1>")
	assert.Contains(t, page, `href="sideout://team-invite/`+code+`"`)
	assert.NotContains(t, page, "Carla")
}
