package integration

import (
	"crypto/rand"
	"crypto/rsa"
	"maps"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/fake"
	"rendeu/server/internal/domain"
)

const (
	apple  = domain.ProviderApple
	google = domain.ProviderGoogle
)

func runForEachProvider(t *testing.T, test func(t *testing.T, server *replica, provider domain.Provider)) {
	t.Helper()
	t.Parallel()
	for _, provider := range []domain.Provider{apple, google} {
		t.Run(string(provider), func(t *testing.T) { test(t, startServer(t), provider) })
	}
}

func TestProviderAccountIsKeyedBySubject(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *replica, provider domain.Provider) {
		first := server.signInWithClaims(provider, server.buildClaims(provider, "subject", "ana@gmail.com"))
		second := server.signInWithClaims(provider, server.buildClaims(provider, "subject", "renamed@gmail.com"))
		other := server.signInWithClaims(provider, server.buildClaims(provider, "SUBJECT", ""))

		assert.Equal(t, first.Account, second.Account)
		assert.NotEqual(t, first.Account.ID, other.Account.ID)
	})
}

func TestSameSubjectAtTwoProvidersIsTwoAccounts(t *testing.T) {
	server := startServer(t)

	appleSession := server.signInWithClaims(apple, server.buildClaims(apple, "subject", ""))
	googleSession := server.signInWithClaims(google, server.buildClaims(google, "subject", ""))

	assert.NotEqual(t, appleSession.Account.ID, googleSession.Account.ID)
}

func TestTokenWithAWrongClaimIsRefused(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *replica, provider domain.Provider) {
		for name, changes := range map[string]jwt.MapClaims{
			"audience":     {"aud": "com.example.other"},
			"no audience":  {"aud": nil},
			"issuer":       {"iss": "https://issuer.example"},
			"expiry":       {"exp": startTime.Unix() - 1},
			"no expiry":    {"exp": nil},
			"no subject":   {"sub": ""},
			"long subject": {"sub": strings.Repeat("1", 256)},
		} {
			claims := server.buildClaims(provider, "subject", "")
			maps.Copy(claims, changes)
			maps.DeleteFunc(claims, func(_ string, value any) bool { return value == nil })
			outcome := server.sendIdentityToken(provider, server.signClaims(claims)).getOutcome()
			assert.Equal(t, "400 invalid_identity_token", outcome, name)
		}
		assert.Zero(t, server.countRows("accounts"))
	})
}

func TestTokenWithAWrongSignatureOrAlgorithmIsRefused(t *testing.T) {
	otherKey, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	runForEachProvider(t, func(t *testing.T, server *replica, provider domain.Provider) {
		claims := server.buildClaims(provider, "subject", "")
		otherAlgorithmToken, err := server.Issuer.SignToken(jwt.SigningMethodRS512, claims)
		require.NoError(t, err)
		for name, token := range map[string]string{
			"another key":                  signToken(t, jwt.SigningMethodRS256, claims, otherKey),
			"RS512 with the published key": otherAlgorithmToken,
			"HS256":                        signToken(t, jwt.SigningMethodHS256, claims, []byte("secret")),
			"none":                         signToken(t, jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
			"not a JWT":                    "token",
		} {
			assert.Equal(t, "400 invalid_identity_token", server.sendIdentityToken(provider, token).getOutcome(), name)
		}
	})
}

func signToken(t *testing.T, method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
	t.Helper()
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(t, err)
	return token
}

func TestTokenOfTheOtherProviderIsRefused(t *testing.T) {
	server := startServer(t)
	claims := server.buildClaims(apple, "subject", "")
	claims["aud"] = fake.GoogleClientID

	assert.Equal(t, "400 invalid_identity_token", server.sendIdentityToken(google, server.signClaims(claims)).getOutcome())
}

func TestAlternativeIssuersAndAudiencesAreAccepted(t *testing.T) {
	server := startServer(t, withVariable("GOOGLE_CLIENT_IDS", fake.GoogleClientID+",ios-client"))
	for _, scenario := range []struct {
		provider     domain.Provider
		claim, value string
	}{
		{apple, "iss", "https://account.apple.com"},
		{google, "iss", "accounts.google.com"},
		{google, "aud", "ios-client"},
	} {
		claims := server.buildClaims(scenario.provider, "subject", "")
		claims[scenario.claim] = scenario.value
		assert.Equal(t, "200", server.sendIdentityToken(scenario.provider, server.signClaims(claims)).getOutcome(), scenario.value)
	}
}

func TestAppleRequiresTheRawNonce(t *testing.T) {
	server := startServer(t)
	token := server.signClaims(server.buildClaims(apple, "subject", ""))
	tokenWithoutNonce := server.signClaims(server.Issuer.BuildClaims(apple, "subject", ""))

	assert.Equal(t, "400 invalid_identity_token", server.sendAppleToken(token, "other", "code").getOutcome())
	assert.Equal(t, "400 invalid_identity_token", server.sendAppleToken(token, hashedNonce, "code").getOutcome())
	assert.Equal(t, "400 invalid_identity_token", server.sendAppleToken(tokenWithoutNonce, rawNonce, "code").getOutcome())
	assert.Equal(t, "400 invalid_request", server.sendAppleToken(tokenWithoutNonce, "", "code").getOutcome())
}

func TestAppleSignInGoesOnWhenTheCodeExchangeFails(t *testing.T) {
	server := startServer(t)
	token := server.signClaims(server.buildClaims(apple, "subject", ""))

	assert.Equal(t, "200", server.sendAppleToken(token, rawNonce, "unknown code").getOutcome())
}

func TestAccountsAreLinkedOnlyByAnAddressThatTheProviderVouchesFor(t *testing.T) {
	server := startServer(t)
	accountIDs := map[string]string{}
	for _, email := range []string{anaEmail, "ana@gmail.com"} {
		accountIDs[email] = server.signIn(email).Account.ID
	}
	for name, scenario := range map[string]struct {
		provider domain.Provider
		email    string
		changes  jwt.MapClaims
		isLinked bool
	}{
		"Apple, verified":           {apple, anaEmail, nil, true},
		"Apple, verified as text":   {apple, anaEmail, jwt.MapClaims{"email_verified": "true"}, true},
		"Apple, in uppercase":       {apple, anaEmail, jwt.MapClaims{"email": "ANA@example.com"}, true},
		"Apple, unverified":         {apple, anaEmail, jwt.MapClaims{"email_verified": false}, false},
		"Apple, unverified as text": {apple, anaEmail, jwt.MapClaims{"email_verified": "false"}, false},
		"Gmail":                     {google, "ana@gmail.com", nil, true},
		"Gmail, unverified":         {google, "ana@gmail.com", jwt.MapClaims{"email_verified": false}, false},
		"Google Workspace":          {google, anaEmail, jwt.MapClaims{"hd": "example.com"}, true},
		"Google, hosted elsewhere":  {google, anaEmail, nil, false},
	} {
		claims := server.buildClaims(scenario.provider, name, scenario.email)
		maps.Copy(claims, scenario.changes)

		account := server.signInWithClaims(scenario.provider, claims).Account

		assert.Equal(t, scenario.isLinked, account.ID == accountIDs[scenario.email], name)
		assert.Equal(t, scenario.isLinked, account.Email != nil, name)
	}
}

func TestConcurrentFirstSignInsCreateOneAccount(t *testing.T) {
	replicas := startReplicas(t)
	for _, email := range []string{"", "ana@gmail.com"} {
		token := replicas[0].signClaims(replicas[0].buildClaims(google, "subject "+email, email))

		outcomes := runConcurrently(10, func(index int) response { return replicas[index%2].sendIdentityToken(google, token) })

		assert.Equal(t, map[string]int{"200": 10}, outcomes)
	}
	assert.Equal(t, 2, replicas[0].countRows("accounts"))
}

func TestProviderOutageIsReportedUntilItEnds(t *testing.T) {
	runForEachProvider(t, func(t *testing.T, server *replica, provider domain.Provider) {
		token := server.signClaims(server.buildClaims(provider, "subject", ""))

		server.Issuer.IsDown.Store(true)
		assert.Equal(t, "503 provider_unavailable", server.sendIdentityToken(provider, token).getOutcome())

		server.Issuer.IsDown.Store(false)
		waitUntil(t, func() bool { return server.sendIdentityToken(provider, token).getOutcome() == "200" })
	})
}
