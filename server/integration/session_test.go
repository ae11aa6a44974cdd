package integration

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/internal/oapi"
)

var protectedRoutes = []string{
	"GET /account", "DELETE /account", "PUT /account/invite-code", "POST /account/purchases", "POST /referrals/claim",
}

func TestProtectedRoutesMatchTheSpecification(t *testing.T) {
	spec, err := loadSpec()
	require.NoError(t, err)

	var routes []string
	for path, item := range spec.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security == nil || len(*operation.Security) > 0 {
				routes = append(routes, method+" "+path)
			}
		}
	}

	assert.ElementsMatch(t, protectedRoutes, routes)
}

func (r *replica) assertProtectedRoutesAnswer(expected, token, description string) {
	r.t.Helper()
	for _, route := range protectedRoutes {
		outcome := r.sendRequest(request{route: route, token: token}).getOutcome()
		assert.Equal(r.t, expected, outcome, "%s with %s", route, description)
	}
}

func TestProtectedRoutesRefuseAMissingExpiredOrForgedToken(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)
	server.advanceClock(90 * day)
	secret := []byte(server.Variables["SESSION_SECRET"])
	accountID, expiry := session.Account.ID, server.getTime().Add(time.Hour).Unix()
	claims := jwt.MapClaims{"iss": "rendeu", "sub": accountID, "exp": expiry}
	require.Equal(t, "200", server.requestAccount(signToken(t, jwt.SigningMethodHS256, claims, secret)).getOutcome())

	for description, token := range map[string]string{
		"no token":          "",
		"a malformed token": "token",
		"an expired token":  session.Token,
		"another secret":    signToken(t, jwt.SigningMethodHS256, claims, []byte("another secret")),
		"another algorithm": signToken(t, jwt.SigningMethodHS512, claims, secret),
		"no signature":      signToken(t, jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"no expiry":         signToken(t, jwt.SigningMethodHS256, jwt.MapClaims{"iss": "rendeu", "sub": accountID}, secret),
		"no issuer":         signToken(t, jwt.SigningMethodHS256, jwt.MapClaims{"sub": accountID, "exp": expiry}, secret),
	} {
		server.assertProtectedRoutesAnswer("401 unauthorized", token, description)
	}
}

func TestSessionRenewsWithUse(t *testing.T) {
	server := startServer(t)
	original := server.signIn(anaEmail)
	server.advanceClock(90*day - time.Second)
	renewed := decodeSuccess[oapi.Session](server.system, server.requestAccount(original.Token))

	server.advanceClock(90*day - time.Second)

	assert.Equal(t, "200", server.requestAccount(renewed.Token).getOutcome())
}
