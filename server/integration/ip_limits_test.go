package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var (
	withOneSignInPerHour = withVariable("SIGN_IN_REQUESTS_PER_HOUR", "1")
	withLoopbackProxy    = withVariable("TRUSTED_PROXIES", "127.0.0.0/8")
)

// attemptSignIn reports whether the per-IP limit let a request through.
func (r *replica) attemptSignIn(forwardedFor string) bool {
	result := r.sendRequest(request{route: "POST /auth/google", header: map[string]string{"X-Forwarded-For": forwardedFor}})
	return result.getOutcome() != "429 rate_limited"
}

func TestIPLimitIsSharedByReplicas(t *testing.T) {
	replicas := startReplicas(t, withOneSignInPerHour)

	assert.True(t, replicas[0].attemptSignIn(""))
	assert.False(t, replicas[1].attemptSignIn(""))
}

func TestForwardingHeaderFromAnUntrustedPeerIsIgnored(t *testing.T) {
	server := startServer(t, withOneSignInPerHour)

	assert.True(t, server.attemptSignIn("203.0.113.1"))
	assert.False(t, server.attemptSignIn("203.0.113.2"))
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	server := startServer(t, withOneSignInPerHour, withLoopbackProxy)

	assert.True(t, server.attemptSignIn("203.0.113.1"))
	assert.True(t, server.attemptSignIn("203.0.113.2"))
	assert.False(t, server.attemptSignIn("203.0.113.1"))
}

func TestIPv6ClientsAreLimitedByNetwork(t *testing.T) {
	server := startServer(t, withOneSignInPerHour, withLoopbackProxy)

	assert.True(t, server.attemptSignIn("2001:db8:0:1::1"))
	assert.False(t, server.attemptSignIn("2001:db8:0:1::2"))
	assert.True(t, server.attemptSignIn("2001:db8:0:2::1"))
}

func TestSignedInRequestsHaveTheirOwnLimit(t *testing.T) {
	server := startServer(t, withOneSignInPerHour, withVariable("ACCOUNT_REQUESTS_PER_HOUR", "1"))
	session, _ := server.signInWithApple("subject")

	assert.Equal(t, "200", server.requestAccount(session.Token).getOutcome())
	assert.Equal(t, "429 rate_limited", server.requestAccount(session.Token).getOutcome())
}

func TestDefaultLimitAdmitsAHospitalBehindOneAddress(t *testing.T) {
	server := startServer(t, withVariable("SIGN_IN_REQUESTS_PER_HOUR", ""))

	for range 400 {
		assert.True(t, server.attemptSignIn(""))
	}
}
