package integration

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAcceptanceCheck11AccountDeletion(t *testing.T) {
	server := startServer(t)
	session := server.signInInviter(anaEmail)
	server.signInWithClaims(apple, server.buildClaims(apple, "subject", anaEmail))

	assert.Equal(t, "204", server.deleteAccount(session).getOutcome())

	for _, table := range []string{"accounts", "identities", "token_revocations"} {
		assert.Zero(t, server.countRows(table), table)
	}
	server.assertProtectedRoutesAnswer("401 account_deleted", session.Token, "the deleted account's token")
}

func TestOldTokenDoesNotOpenANewAccountWithTheSameAddress(t *testing.T) {
	server := startServer(t)
	deleted := server.signIn(anaEmail)
	server.deleteAccount(deleted)
	server.advanceClock(time.Minute)

	server.signIn(anaEmail)

	assert.Equal(t, "401 account_deleted", server.requestAccount(deleted.Token).getOutcome())
}

func TestDeletionLeavesOtherAccountsAlone(t *testing.T) {
	server := startServer(t)
	other, _ := server.signInWithApple("other")

	server.deleteAccount(server.signIn(anaEmail))

	assert.Equal(t, other.Account, server.getAccount(other))
	assert.Empty(t, server.Issuer.ListRevokedTokens())
}

func TestDeletionRevokesTheLatestAppleRefreshToken(t *testing.T) {
	server := startServer(t)
	server.signInWithApple("subject")
	session, refreshToken := server.signInWithApple("subject")

	server.deleteAccount(session)

	assert.Equal(t, []string{refreshToken}, server.Issuer.ListRevokedTokens())
}

func TestAppleRefreshTokenIsStoredEncrypted(t *testing.T) {
	server := startServer(t)
	_, refreshToken := server.signInWithApple("subject")

	var stored string
	require.NoError(t, server.pool.GetContext(t.Context(), &stored, "SELECT encrypted_refresh_token FROM identities"))

	assert.NotContains(t, stored, refreshToken)
}

// deleteDuringAppleOutage leaves the issuer down, and returns the token that awaits revocation.
func (r *replica) deleteDuringAppleOutage() string {
	r.t.Helper()
	session, refreshToken := r.signInWithApple("subject")
	r.Issuer.IsDown.Store(true)
	require.Equal(r.t, "204", r.deleteAccount(session).getOutcome())
	return refreshToken
}

func TestFailedRevocationIsRetriedByOneReplica(t *testing.T) {
	replicas := startReplicas(t)
	server := replicas[0]
	refreshToken := server.deleteDuringAppleOutage()
	server.advanceClock(15 * time.Minute)
	server.runJobs()
	server.Issuer.IsDown.Store(false)
	server.advanceClock(15 * time.Minute)

	var waitGroup sync.WaitGroup
	for index := range 10 {
		waitGroup.Go(replicas[index%2].runJobs)
	}
	waitGroup.Wait()

	assert.Equal(t, []string{refreshToken}, server.Issuer.ListRevokedTokens())
	assert.Zero(t, server.countRows("token_revocations"))
}

func TestRevocationIsAbandonedAfterThirtyDays(t *testing.T) {
	server := startServer(t)
	server.deleteDuringAppleOutage()

	server.advanceClock(29 * day)
	server.runJobs()
	assert.Equal(t, 1, server.countRows("token_revocations"))

	server.advanceClock(day)
	server.runJobs()
	assert.Zero(t, server.countRows("token_revocations"))
}
