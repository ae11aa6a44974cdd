package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRegisteredInviteCodeGivesTheInviteURL(t *testing.T) {
	server := startServer(t, withVariable("PUBLIC_URL", "https://rendeu.example/"))

	account := server.getAccount(server.signInInviter(anaEmail))

	assert.Equal(t, new("ABCD2345"), account.InviteCode)
	assert.Equal(t, new("https://rendeu.example/invite/ABCD2345"), account.InviteURL)
}

func TestRepeatingTheRegisteredInviteCodeSucceeds(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, "200", server.registerInviteCode(server.signInInviter(anaEmail), inviteCode).getOutcome())
}

func TestInviteCodeCannotBeChanged(t *testing.T) {
	server := startServer(t)

	assert.Equal(t, "409 invite_code_already_set", server.registerInviteCode(server.signInInviter(anaEmail), "WXYZ6789").getOutcome())
}

func TestInviteCodeCollisionAllowsAnotherCode(t *testing.T) {
	server := startServer(t)
	server.signInInviter(anaEmail)
	other := server.signIn(friendEmail)

	assert.Equal(t, "409 invite_code_taken", server.registerInviteCode(other, inviteCode).getOutcome())
	assert.Equal(t, "200", server.registerInviteCode(other, "WXYZ6789").getOutcome())
}

func TestMalformedInviteCodeIsNotRegistered(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)

	for _, code := range []string{"", "ABCD234", "ABCD23456", "abcd2345", "ABCD2340", "ABCDI345", "ABCD2345\n"} {
		assert.Equal(t, "400 invalid_request", server.registerInviteCode(session, code).getOutcome(), code)
	}
}

func TestKeyInAnotherCaseCannotBypassValidation(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)

	server.sendRequest(request{route: "PUT /account/invite-code", token: session.Token, body: `{"code": "ABCD2345", "CODE": "!"}`})

	assert.Equal(t, new("ABCD2345"), server.getAccount(session).InviteCode)
}
