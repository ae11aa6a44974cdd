package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

// outage controls the proxy in front of one service.
type outage struct {
	proxy *proxy
	mode  proxyMode
}

func (o outage) start() { o.proxy.setMode(o.mode) }

func (o outage) end() { o.proxy.setMode(forwarding) }

// runForEachOutage runs test once with the service stopped and once with it unresponsive.
func runForEachOutage(
	t *testing.T, proxyService func(*system) (*proxy, replicaOption), test func(*testing.T, *replica, outage),
) {
	t.Helper()
	t.Parallel()
	for _, mode := range []proxyMode{stopped, unresponsive} {
		t.Run(string(mode), func(t *testing.T) {
			t.Parallel()
			s := newSystem(t)
			serviceProxy, option := proxyService(s)
			test(t, s.startReplica(option), outage{serviceProxy, mode})
		})
	}
}

func (r *replica) requestReadiness() response { return r.sendRequest(request{route: "GET /readyz"}) }

func TestMySQLOutageGivesAClearErrorUntilItEnds(t *testing.T) {
	runForEachOutage(t, (*system).proxyMySQL, func(t *testing.T, server *replica, outage outage) {
		session, code := server.signIn(anaEmail), server.receiveCode(friendEmail)

		outage.start()
		assert.Equal(t, "503 service_unavailable", server.requestAccount(session.Token).getOutcome())
		assert.Equal(t, "503 service_unavailable", server.verifyCode(friendEmail, code).getOutcome())

		outage.end()
		assert.Equal(t, "200", server.requestAccount(session.Token).getOutcome())
		assert.Equal(t, "200", server.verifyCode(friendEmail, code).getOutcome())
	})
}

func TestMySQLOutageFailsReadinessButNotLiveness(t *testing.T) {
	runForEachOutage(t, (*system).proxyMySQL, func(t *testing.T, server *replica, outage outage) {
		outage.start()

		assert.Equal(t, "503 service_unavailable", server.requestReadiness().getOutcome())
		assert.Equal(t, "204", server.sendRequest(request{route: "GET /healthz"}).getOutcome())
	})
}

func TestTaxTablesAreServedDuringAMySQLOutage(t *testing.T) {
	runForEachOutage(t, (*system).proxyMySQL, func(t *testing.T, server *replica, outage outage) {
		outage.start()
		server.advanceClock(time.Hour)

		assert.Len(t, server.listTaxTableVersions(), 4)
	})
}

func TestSignInGoesOnDuringARedisOutage(t *testing.T) {
	runForEachOutage(t, (*system).proxyRedis, func(t *testing.T, server *replica, outage outage) {
		outage.start()

		assert.Equal(t, new(anaEmail), server.getAccount(server.signIn(anaEmail)).Email)
	})
}

func TestReadinessIsDegradedUntilARedisOutageEnds(t *testing.T) {
	runForEachOutage(t, (*system).proxyRedis, func(t *testing.T, server *replica, outage outage) {
		outage.start()
		assert.JSONEq(t, `{"status": "degraded"}`, string(server.requestReadiness().body))

		outage.end()
		waitUntil(t, func() bool {
			return decodeSuccess[object](server.system, server.requestReadiness())["status"] == "ready"
		})
	})
}

func TestSMTPOutageGivesAClearErrorUntilItEnds(t *testing.T) {
	runForEachOutage(t, (*system).proxySMTP, func(t *testing.T, server *replica, outage outage) {
		outage.start()
		assert.Equal(t, "503 email_delivery_failed", server.requestCode(anaEmail).getOutcome())

		outage.end()
		assert.Equal(t, new(anaEmail), server.signIn(anaEmail).Account.Email)
	})
}
