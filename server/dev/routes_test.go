package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
)

func sendDevRequest(t *testing.T, request *http.Request) *httptest.ResponseRecorder {
	t.Helper()
	environment, err := devenv.Start(t.Context(), devenv.Database{}, time.Now, nil)
	require.NoError(t, err)
	defer environment.Close()
	recorder := httptest.NewRecorder()
	addDevRoutes(http.NotFoundHandler(), environment).ServeHTTP(recorder, request)
	return recorder
}

func requestIdentityToken(t *testing.T, body string) *httptest.ResponseRecorder {
	t.Helper()
	return sendDevRequest(t, httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/dev/identity-token", strings.NewReader(body)))
}

func TestEmptyInboxIsAnEmptyArray(t *testing.T) {
	response := sendDevRequest(t, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/dev/inbox", nil))

	assert.JSONEq(t, "[]", response.Body.String())
}

func TestIdentityTokenCarriesTheRequestedClaims(t *testing.T) {
	response := requestIdentityToken(t, `{"provider": "google", "subject": "1", "email": "ana@example.com", "nonce": "hash"}`)

	var body struct{ IdentityToken string }
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(body.IdentityToken, claims)
	require.NoError(t, err)
	assert.Subset(t, claims, jwt.MapClaims{"sub": "1", "email": "ana@example.com", "hd": "example.com", "nonce": "hash"})
}

func TestIdentityTokenRequiresAKnownProvider(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, requestIdentityToken(t, `{"provider": "other", "subject": "1"}`).Code)
}

func TestPreviewMaySendAuthenticatedRequests(t *testing.T) {
	preflight := httptest.NewRequestWithContext(t.Context(), http.MethodOptions, "/account", nil)
	preflight.Header.Set("Origin", "http://localhost:8081")
	preflight.Header.Set("Access-Control-Request-Method", http.MethodDelete)
	preflight.Header.Set("Access-Control-Request-Headers", "authorization")

	header := sendDevRequest(t, preflight).Header()

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "authorization", header.Get("Access-Control-Allow-Headers"))
}
