package integration

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"rendeu/server/dev/fake"
)

func (r *replica) sendCodes(sendCount int, interval time.Duration) {
	for range sendCount {
		r.receiveCode(anaEmail)
		r.advanceClock(interval)
	}
}

func TestSendLimits(t *testing.T) {
	t.Parallel()
	for name, scenario := range map[string]struct {
		sendCount         int
		interval          time.Duration
		outcome           string
		retryAfterSeconds int
	}{
		"60 seconds between sends": {1, 15 * time.Second, "429 resend_too_soon", 45},
		"5 sends an hour":          {5, time.Minute, "429 rate_limited", 3300},
		"10 sends a day":           {10, time.Hour, "429 rate_limited", 50400},
	} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t)
			server.sendCodes(scenario.sendCount, scenario.interval)

			refusal := server.requestCode(anaEmail)

			assert.Equal(t, scenario.outcome, refusal.getOutcome())
			assert.Equal(t, &scenario.retryAfterSeconds, refusal.getError().RetryAfterSeconds)
			server.advanceClock(time.Duration(scenario.retryAfterSeconds) * time.Second)
			assert.Equal(t, "200", server.requestCode(anaEmail).getOutcome())
		})
	}
}

func TestConcurrentRequestsSendOneCode(t *testing.T) {
	replicas := startReplicas(t)

	outcomes := runConcurrently(20, func(index int) response { return replicas[index%2].requestCode(anaEmail) })

	assert.Equal(t, map[string]int{"200": 1, "429 resend_too_soon": 19}, outcomes)
	assert.Len(t, replicas[0].Inbox.ListMessages(), 1)
}

func refuseMessage(message fake.Message) error {
	return errors.New("mailbox " + message.To + " is unavailable")
}

func TestFailedSendsDoNotUseTheAllowance(t *testing.T) {
	server := startServer(t)
	server.setOnMessage(refuseMessage)
	for range 11 {
		assert.Equal(t, "503 email_delivery_failed", server.requestCode(anaEmail).getOutcome())
	}

	server.onMessage.Store(nil)

	assert.Equal(t, "200", server.requestCode(anaEmail).getOutcome())
}

func TestFailedSendKeepsThePreviousCodeValid(t *testing.T) {
	server := startServer(t)
	code := server.receiveCode(anaEmail)
	server.advanceClock(time.Minute)
	server.setOnMessage(refuseMessage)

	assert.Equal(t, "503 email_delivery_failed", server.requestCode(anaEmail).getOutcome())
	assert.Equal(t, "200", server.verifyCode(anaEmail, code).getOutcome())
}

func TestDeletingTheAccountDoesNotResetTheAllowance(t *testing.T) {
	server := startServer(t)
	server.deleteAccount(server.signIn(anaEmail))

	assert.Equal(t, "429 resend_too_soon", server.requestCode(anaEmail).getOutcome())
}

func TestLongestOfSeveralExceededLimitsIsReported(t *testing.T) {
	server := startServer(t)
	server.sendCodes(4, time.Minute)
	server.receiveCode(anaEmail)

	assert.Equal(t, "3360", server.requestCode(anaEmail).header.Get("Retry-After"))
}
