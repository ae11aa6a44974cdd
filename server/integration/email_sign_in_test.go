package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rendeu/server/dev/fake"
	"rendeu/server/internal/oapi"
)

func TestEmailSignInCreatesAFreeAccount(t *testing.T) {
	server := startServer(t)

	account := server.signIn(anaEmail).Account

	expected := oapi.Account{ID: account.ID, Email: new(anaEmail), Plan: "free", CanClaimReferral: true, CreatedAt: startTime}
	assert.Equal(t, expected, account)
}

func TestCodeIsSentInTheRequestedLanguage(t *testing.T) {
	server := startServer(t)

	server.sendRequest(request{route: "POST /auth/email/request", body: object{"email": "a@example.com", "language": "pt-BR"}})
	server.sendRequest(request{route: "POST /auth/email/request", body: object{"email": "b@example.com", "language": "en"}})

	messages := server.Inbox.ListMessages()
	require.Len(t, messages, 2)
	assert.Equal(t, "Your Rendeu sign-in code", messages[0].Subject)
	assert.Equal(t, "Seu código de acesso ao Rendeu", messages[1].Subject)
	assert.Regexp(t, `^Digite este código no aplicativo para entrar:\s+\d{6}\s+Ele vale por 10 minutos`, messages[1].Text)
}

func TestCodeIsStoredAsABcryptHash(t *testing.T) {
	server := startServer(t)
	code := server.receiveCode(anaEmail)

	var codeHash []byte
	require.NoError(t, server.pool.GetContext(t.Context(), &codeHash, "SELECT code_hash FROM email_codes"))

	assert.NoError(t, bcrypt.CompareHashAndPassword(codeHash, []byte(code)))
}

func TestCodeRequestDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	server := startServer(t)
	server.signIn(anaEmail)
	server.advanceClock(time.Minute)

	for _, email := range []string{anaEmail, "unknown@example.com"} {
		assert.JSONEq(t, `{"expiresInSeconds": 600, "resendAfterSeconds": 60}`, string(server.requestCode(email).body))
	}
}

func TestAddressCaseDoesNotChangeTheAccount(t *testing.T) {
	server := startServer(t)
	first := server.signIn("joao@example.com")
	server.advanceClock(time.Minute)

	assert.Equal(t, first.Account.ID, server.signIn(" Joao@Example.com ").Account.ID)
}

func TestAccentedAddressIsADifferentAccount(t *testing.T) {
	server := startServer(t)

	assert.NotEqual(t, server.signIn("joao@example.com").Account.ID, server.signIn("joão@example.com").Account.ID)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, "400 invalid_email", server.requestCode("ana@example.com\r\nBcc: b@example.com").getOutcome())
	assert.Empty(t, server.Inbox.ListMessages())
}

func TestCodeWorksUntilTenMinutes(t *testing.T) {
	server := startServer(t)
	first, second := server.receiveCode("a@example.com"), server.receiveCode("b@example.com")

	server.advanceClock(10*time.Minute - time.Millisecond)
	assert.Equal(t, "200", server.verifyCode("a@example.com", first).getOutcome())
	server.advanceClock(time.Millisecond)
	assert.Equal(t, "400 invalid_code", server.verifyCode("b@example.com", second).getOutcome())
}

func TestCodeWorksOnlyForItsAddress(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, "400 invalid_code", server.verifyCode("other@example.com", server.receiveCode(anaEmail)).getOutcome())
}

func TestNewCodeReplacesThePreviousOne(t *testing.T) {
	server := startServer(t)
	previous := server.receiveCode(anaEmail)
	server.advanceClock(time.Minute)
	server.signIn(anaEmail)

	assert.Equal(t, "400 invalid_code", server.verifyCode(anaEmail, previous).getOutcome())
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	server := startServer(t)
	for email, scenario := range map[string]struct {
		wrongAttemptCount int
		expected          string
	}{
		"fifth@example.com": {4, "200"},
		"sixth@example.com": {5, "400 invalid_code"},
	} {
		code := server.receiveCode(email)
		for range scenario.wrongAttemptCount {
			assert.Equal(t, "400 invalid_code", server.verifyCode(email, getWrongCode(code)).getOutcome())
		}
		assert.Equal(t, scenario.expected, server.verifyCode(email, code).getOutcome(), email)
	}
}

func TestConcurrentGuessesShareTheFiveAttempts(t *testing.T) {
	replicas := startReplicas(t)
	code := replicas[0].receiveCode(anaEmail)

	outcomes := runConcurrently(30, func(index int) response { return replicas[index%2].verifyCode(anaEmail, getWrongCode(code)) })

	assert.Equal(t, map[string]int{"400 invalid_code": 30}, outcomes)
	assert.Equal(t, 1, replicas[0].countRows("email_codes WHERE attempt_count = 5"))
}

func TestCodeFromOneReplicaVerifiesAtTheOtherOnce(t *testing.T) {
	replicas := startReplicas(t)
	code := replicas[0].receiveCode(anaEmail)

	assert.Equal(t, "200", replicas[1].verifyCode(anaEmail, code).getOutcome())
	assert.Equal(t, "400 invalid_code", replicas[0].verifyCode(anaEmail, code).getOutcome())
}

func TestConcurrentVerificationsUseTheCodeOnce(t *testing.T) {
	replicas := startReplicas(t)
	code := replicas[0].receiveCode(anaEmail)

	outcomes := runConcurrently(20, func(index int) response { return replicas[index%2].verifyCode(anaEmail, code) })

	assert.Equal(t, map[string]int{"200": 1, "400 invalid_code": 19}, outcomes)
}

func TestCodeCannotBeUsedBeforeItsDeliveryIsConfirmed(t *testing.T) {
	server := startServer(t)
	outcomes := make(chan string, 1)
	server.setOnMessage(func(message fake.Message) error {
		outcomes <- server.verifyCode(anaEmail, message.Code).getOutcome()
		return nil
	})

	server.receiveCode(anaEmail)

	assert.Equal(t, "400 invalid_code", <-outcomes)
}
