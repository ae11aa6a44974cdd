package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestInvitePageShowsTheCodeAndOpensTheApp(t *testing.T) {
	server := startServer(t)

	page := string(server.sendRequest(request{route: "GET /invite/abcd-2345"}).body)

	assert.Contains(t, page, ">ABCD2345<")
	assert.Contains(t, page, `href="rendeu://invite/ABCD2345"`)
}

func TestInvitePageFollowsAcceptLanguage(t *testing.T) {
	server := startServer(t)
	for accepted, expected := range map[string]string{
		"en-US,en;q=0.9":  "Open in Rendeu",
		"pt-BR,en;q=0.8":  "Abrir no Rendeu",
		"de,en;q=0.5":     "Open in Rendeu",
		"ja":              "Abrir no Rendeu",
		"not a language!": "Abrir no Rendeu",
	} {
		page := server.sendRequest(request{route: "GET /invite/ABCD2345", header: map[string]string{"Accept-Language": accepted}})
		assert.Contains(t, string(page.body), expected, accepted)
	}
}

func TestInvitePageLinksToTheConfiguredStores(t *testing.T) {
	server := startServer(t, withVariable("APP_STORE_URL", "https://store.example/rendeu"))

	page := string(server.sendRequest(request{route: "GET /invite/ABCD2345"}).body)

	assert.Contains(t, page, `href="https://store.example/rendeu">App Store`)
	assert.NotContains(t, page, "Google Play")
}

func TestMalformedInviteLinkIsNotEchoed(t *testing.T) {
	server := startServer(t)

	page := server.sendRequest(request{route: "GET /invite/%3Cscript%3E"})

	assert.Equal(t, "404", page.getOutcome())
	assert.NotRegexp(t, "(?i)script", string(page.body))
}

func TestAppleAssociationFileNamesTheApp(t *testing.T) {
	server := startServer(t)

	assert.JSONEq(t,
		`{"applinks": {"details": [{"appIDs": ["DEVTEAM123.br.com.rendeu.app"], "components": [{"/": "/invite/*"}]}]}}`,
		string(server.sendRequest(request{route: "GET /.well-known/apple-app-site-association"}).body))
}

func TestAndroidAssociationFileNamesTheApp(t *testing.T) {
	server := startServer(t, withVariable("ANDROID_CERT_FINGERPRINTS", "AA:01,BB:02"))

	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "br.com.rendeu.app", "sha256_cert_fingerprints": ["AA:01", "BB:02"]}
	}]`, string(server.sendRequest(request{route: "GET /.well-known/assetlinks.json"}).body))
}
