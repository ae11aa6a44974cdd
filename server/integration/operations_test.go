package integration

import (
	"context"
	"log/slog"
	"regexp"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
	"rendeu/server/dev/fake"
	"rendeu/server/internal/app"
	"rendeu/server/internal/domain"
)

var withFrequentJobs = withVariable("JOB_INTERVAL", "1s")

func TestCleanupErasesOnlyExpiredCodes(t *testing.T) {
	server := startServer(t)
	server.receiveCode(anaEmail)
	server.advanceClock(10 * time.Minute)
	liveCode := server.receiveCode(friendEmail)

	server.runJobs()

	assert.Equal(t, 1, server.countRows("email_codes WHERE code_hash IS NOT NULL"))
	assert.Equal(t, "200", server.verifyCode(friendEmail, liveCode).getOutcome())
}

func TestCleanupKeepsSendsForOneDay(t *testing.T) {
	server := startServer(t)
	server.receiveCode(anaEmail)

	server.advanceClock(day)
	server.runJobs()
	assert.Equal(t, 1, server.countRows("email_codes"))

	server.advanceClock(time.Second)
	server.runJobs()
	assert.Zero(t, server.countRows("email_codes"))
}

func TestScheduledJobsRunOnTwoReplicas(t *testing.T) {
	t.Parallel()
	s := newSystem(t)
	server, _ := s.serveReplica(withFrequentJobs)
	s.serveReplica(withFrequentJobs)
	server.receiveCode(anaEmail)
	refreshToken := server.deleteDuringAppleOutage()

	s.Issuer.IsDown.Store(false)
	s.advanceClock(2 * day)

	waitUntil(t, func() bool { return s.countRows("email_codes")+s.countRows("token_revocations") == 0 })
	assert.Equal(t, []string{refreshToken}, s.Issuer.ListRevokedTokens())
}

func TestJobsStartOnceRedisBecomesReachable(t *testing.T) {
	t.Parallel()
	s := newSystem(t)
	redisProxy, option := s.proxyRedis()
	redisProxy.setMode(stopped)
	server, _ := s.serveReplica(option, withFrequentJobs)
	server.receiveCode(anaEmail)
	s.advanceClock(2 * day)
	waitUntil(t, func() bool { return strings.Contains(s.logs.String(), "a job was not enqueued") })

	redisProxy.setMode(forwarding)

	waitUntil(t, func() bool { return s.countRows("email_codes") == 0 })
}

func TestShutdownFinishesTheRequestsInProgress(t *testing.T) {
	t.Parallel()
	s := newSystem(t)
	server, stop := s.serveReplica()
	isSending, canFinish := make(chan struct{}), make(chan struct{})
	s.setOnMessage(func(fake.Message) error {
		close(isSending)
		<-canFinish
		return nil
	})
	outcome, stopResult := make(chan string, 1), make(chan error, 1)
	go func() { outcome <- server.requestCode(anaEmail).getOutcome() }()
	<-isSending

	go func() { stopResult <- stop() }()
	waitUntil(t, func() bool { return strings.Contains(s.logs.String(), "shutting down") })
	assert.Empty(t, stopResult, "Serve returned while a request was in progress")
	close(canFinish)

	assert.Equal(t, "200", <-outcome)
	assert.NoError(t, <-stopResult)
}

func TestStartupRefusesAnOutdatedSchema(t *testing.T) {
	t.Parallel()
	s := newSystem(t)
	_, err := s.pool.ExecContext(t.Context(), "DELETE FROM goose_db_version ORDER BY version_id DESC LIMIT 1")
	require.NoError(t, err)

	_, err = s.buildApp()

	assert.EqualError(t, err, "the database schema is outdated: run rendeu-server migrate")
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	database, err := devenv.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, database.Drop(t.Context())) }()

	var waitGroup sync.WaitGroup
	for range 3 {
		waitGroup.Go(func() { assert.NoError(t, app.Migrate(t.Context(), database.DSN, slog.New(slog.DiscardHandler))) })
	}
	waitGroup.Wait()
}

func TestLogsCarryTheRequestID(t *testing.T) {
	server := startServer(t)
	server.setOnMessage(refuseMessage)

	requestID := server.requestCode(anaEmail).header.Get("X-Request-Id")

	require.NotEmpty(t, requestID)
	assert.Regexp(t, `"msg":"request failed".*"request_id":"`+requestID, server.logs.String())
	assert.Regexp(t, `"route":"POST /auth/email/request","status":503,.*"request_id":"`+requestID, server.logs.String())
}

func TestSuccessfulProbeIsNotLoggedAtTheDefaultLevel(t *testing.T) {
	server := startServer(t)

	server.requestReadiness()

	assert.NotContains(t, server.logs.String(), `"msg":"request"`)
}

func TestLogsHoldNoAddressCodeOrToken(t *testing.T) {
	server := startServer(t, withLoopbackProxy)
	session := server.signInInviter(anaEmail)
	identityToken := server.signClaims(server.buildClaims(apple, "subject", anaEmail))
	server.sendAppleToken(identityToken, rawNonce, "refused-authorization-code")
	server.sendRequest(request{route: "GET /invite/" + inviteCode, header: map[string]string{"X-Forwarded-For": "203.0.113.7"}})
	server.setOnMessage(refuseMessage)
	server.requestCode(friendEmail)
	refreshToken := server.deleteDuringAppleOutage()

	logs := server.logs.String()

	require.Contains(t, logs, "request failed")
	for _, secret := range []string{
		"@example.com", "203.0.113.7", inviteCode, session.Token, identityToken, "refused-authorization-code", refreshToken,
	} {
		assert.NotContains(t, logs, secret)
	}
	// Timestamps and durations can hold any six digits.
	assert.NotContains(t, regexp.MustCompile(`"(time|duration_us)":[^,]*`).ReplaceAllString(logs, ""), server.Inbox.FindCode(anaEmail))
}

type panickingVerifier struct{}

func (panickingVerifier) VerifyPurchase(context.Context, string, string, string) (domain.Entitlement, error) {
	panic("internal detail")
}

func TestPanicGivesAnErrorWithoutInternalText(t *testing.T) {
	server := startServer(t, func(_ map[string]string, dependencies *app.Dependencies) {
		dependencies.PurchaseVerifier = panickingVerifier{}
	})

	result := server.sendPurchase(server.signIn(anaEmail), buildPurchase("max_lifetime", ""))

	assert.JSONEq(t, `{"code": "internal_error", "message": "internal error"}`, string(result.body))
}
