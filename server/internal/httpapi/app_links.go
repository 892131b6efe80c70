package httpapi

import (
	"encoding/json"
	"net/http"

	"github.com/go-chi/chi/v5"

	"sideout/internal/config"
)

type jsonObject = map[string]any

// registerAppLinks serves the files through which iOS and Android verify that the app may open invite links.
// A platform whose app is not configured gets a valid file that associates nothing.
func registerAppLinks(router chi.Router, links config.AppLinks) {
	router.Get("/.well-known/apple-app-site-association", newJSONHandler(buildAppleAssociation(links)))
	router.Get("/.well-known/assetlinks.json", newJSONHandler(buildAndroidStatements(links)))
}

func buildAppleAssociation(links config.AppLinks) jsonObject {
	details := []jsonObject{}
	if links.IOSAppID != "" {
		details = append(details, jsonObject{
			"appIDs":     []string{links.IOSAppID},
			"components": []jsonObject{{"/": "/invite/*"}, {"/": "/team-invite/*"}},
		})
	}
	return jsonObject{"applinks": jsonObject{"details": details}}
}

func buildAndroidStatements(links config.AppLinks) []jsonObject {
	if links.AndroidPackage == "" || len(links.AndroidCertificateFingerprints) == 0 {
		return []jsonObject{}
	}
	return []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             links.AndroidPackage,
			"sha256_cert_fingerprints": links.AndroidCertificateFingerprints,
		},
	}}
}

func newJSONHandler(document any) http.HandlerFunc {
	return func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(w).Encode(document)
	}
}
