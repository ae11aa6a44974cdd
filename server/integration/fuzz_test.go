package integration

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// serveRequest calls the handler directly, which allows bytes that an HTTP client would refuse.
func (r *replica) serveRequest(t *testing.T, route, authorization string, body []byte) response {
	t.Helper()
	method, path, _ := strings.Cut(route, " ")
	httpRequest := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(body))
	httpRequest.Header.Set("Authorization", authorization)
	recorder := httptest.NewRecorder()
	r.app.Handler.ServeHTTP(recorder, httpRequest)
	result := response{status: recorder.Code, header: recorder.Header(), body: recorder.Body.Bytes()}
	if method != http.MethodHead {
		require.NoError(t, validateResponse(httpRequest, result))
	}
	return result
}

// readState summarizes the data that a refused request must not change.
func (s *system) readState(t *testing.T) (state string) {
	t.Helper()
	require.NoError(t, s.pool.GetContext(t.Context(), &state, `
		SELECT CONCAT_WS(' ',
			(SELECT SUM(CRC32(CONCAT_WS(',', id, email, plan, plan_expires_at, pro_until, invite_code))) FROM accounts),
			(SELECT COUNT(*) FROM identities), (SELECT COUNT(*) FROM referrals),
			(SELECT COUNT(*) FROM email_codes), (SELECT COUNT(code_hash) FROM email_codes))`))
	return state
}

func FuzzRequestBody(f *testing.F) {
	server := newSystem(f).startReplica()
	server.signInInviter(anaEmail)
	authorization := "Bearer " + server.signIn(friendEmail).Token
	seeds := []request{
		{route: "POST /auth/email/request", body: object{"email": "joão@example.com", "language": "en"}},
		{route: "POST /auth/email/verify", body: object{"email": "new@example.com", "code": server.receiveCode("new@example.com")}},
		{route: "POST /auth/google", body: object{"idToken": server.signClaims(server.buildClaims(google, "1", ""))}},
		{route: "POST /auth/apple", body: object{
			"identityToken": server.signClaims(server.buildClaims(apple, "1", "")), "nonce": rawNonce, "authorizationCode": "code",
		}},
		{route: "PUT /account/invite-code", body: object{"code": "WXYZ6789"}},
		{route: "POST /account/purchases", body: buildPurchase("pro_monthly", aprilFirst)},
		{route: "POST /referrals/claim", body: object{"code": inviteCode}},
	}
	for index, seed := range seeds {
		body, err := json.Marshal(seed.body)
		require.NoError(f, err)
		for _, variant := range []string{string(body), "null", `{"code": 1e999}`, `{"email": "\ud800@\u0000"}`, strings.Repeat("[", 20000)} {
			f.Add(uint8(index), []byte(variant))
		}
	}

	f.Fuzz(func(t *testing.T, routeIndex uint8, body []byte) {
		stateBefore := server.readState(t)

		result := server.serveRequest(t, seeds[int(routeIndex)%len(seeds)].route, authorization, body)

		require.Less(t, result.status, http.StatusInternalServerError, string(result.body))
		if result.status != http.StatusOK {
			require.Equal(t, stateBefore, server.readState(t))
		}
	})
}

func FuzzRequestLineAndHeaders(f *testing.F) {
	server := newSystem(f).startReplica()
	for _, path := range []string{"/account", "/invite/ABCD2345", "/invite/%", "/tax-tables/latest", "/tax-tables", "//.."} {
		f.Add(path, "Bearer a.b.c")
		f.Add(path, "pt-BR,en;q=0.5")
	}

	f.Fuzz(func(t *testing.T, path, headerValue string) {
		httpRequest := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
		httpRequest.URL.Path = "/" + strings.TrimPrefix(path, "/")
		for _, name := range []string{"Authorization", "Accept-Language", "If-None-Match", "X-Forwarded-For"} {
			httpRequest.Header.Set(name, headerValue)
		}
		recorder := httptest.NewRecorder()

		server.app.Handler.ServeHTTP(recorder, httpRequest)

		require.Less(t, recorder.Code, http.StatusInternalServerError, recorder.Body.String())
	})
}
