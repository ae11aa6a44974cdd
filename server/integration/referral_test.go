package integration

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/internal/oapi"
)

const friendEmail = "friend@example.com"

// startReferral returns a server with an inviter and an invitee whose claim was credited.
func startReferral(t *testing.T) (server *replica, inviter, invitee oapi.Session) {
	t.Helper()
	server = startServer(t)
	inviter, invitee = server.signInInviter(anaEmail), server.signIn(friendEmail)
	require.Equal(t, "200", server.claimReferral(invitee, inviteCode).getOutcome())
	return server, inviter, invitee
}

func (r *replica) signInInvitees(inviteeCount int) []oapi.Session {
	invitees := make([]oapi.Session, inviteeCount)
	for index := range invitees {
		invitees[index] = r.signIn(fmt.Sprintf("invitee%d@example.com", index))
	}
	return invitees
}

func TestAcceptanceCheck12ReferralCredit(t *testing.T) {
	server, inviter, invitee := startReferral(t)

	assert.Equal(t, "2027-03-31T12:00:00Z", formatInstant(server.getAccount(inviter).ProUntil))
	assert.Equal(t, "2027-03-31T12:00:00Z", formatInstant(server.getAccount(invitee).ProUntil))
}

func TestReferralIsCountedForTheInviterOnly(t *testing.T) {
	server, inviter, invitee := startReferral(t)

	assert.Equal(t, 1, server.getAccount(inviter).CreditedReferralCount)
	assert.Equal(t, 0, server.getAccount(invitee).CreditedReferralCount)
}

func TestReferralDaysStartAfterTheSubscription(t *testing.T) {
	server := startServer(t)
	inviter := server.signInInviter(anaEmail)
	server.purchaseProduct(inviter, "pro_monthly", aprilFirst)

	server.claimReferral(server.signIn(friendEmail), inviteCode)

	assert.Equal(t, "2027-05-01T12:00:00Z", formatInstant(server.getAccount(inviter).ProUntil))
}

func TestTypedCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	server := startServer(t)
	server.signInInviter(anaEmail)

	assert.Equal(t, "200", server.claimReferral(server.signIn(friendEmail), " abcd-23 45 ").getOutcome())
}

func TestRejectedClaimSaysWhyAndCreditsNobody(t *testing.T) {
	server := startServer(t)
	oldAccount := server.signIn("old@example.com")
	server.advanceClock(7*day + time.Second)
	inviter, friend := server.signInInviter("ana.silva@gmail.com"), server.signIn(friendEmail)
	withoutEmail, _ := server.signInWithApple("subject")

	for name, scenario := range map[string]struct {
		invitee        oapi.Session
		code, expected string
	}{
		"unknown code":   {friend, "WXYZ6789", "422 referral_code_not_found"},
		"malformed code": {friend, "nope", "422 referral_code_not_found"},
		"own code":       {inviter, inviteCode, "422 referral_self_invite"},
		"+tag alias":     {server.signIn("ana.silva+2@gmail.com"), inviteCode, "422 referral_self_invite"},
		"Gmail dots":     {server.signIn("anasilva@gmail.com"), inviteCode, "422 referral_self_invite"},
		"old account":    {oldAccount, inviteCode, "422 referral_window_expired"},
		"no address":     {withoutEmail, inviteCode, "422 referral_email_unverified"},
	} {
		assert.Equal(t, scenario.expected, server.claimReferral(scenario.invitee, scenario.code).getOutcome(), name)
	}
	assert.Zero(t, server.countRows("accounts WHERE pro_until IS NOT NULL"))
}

func TestClaimWindowLastsSevenDays(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)

	server.advanceClock(7 * day)
	assert.True(t, server.getAccount(session).CanClaimReferral)
	server.advanceClock(time.Second)
	assert.False(t, server.getAccount(session).CanClaimReferral)
}

func TestInviteeDeletionKeepsTheInvitersCount(t *testing.T) {
	server, inviter, invitee := startReferral(t)

	require.Equal(t, "204", server.deleteAccount(invitee).getOutcome())

	assert.Equal(t, 1, server.getAccount(inviter).CreditedReferralCount)
}

func TestInviterDeletionDoesNotAllowASecondClaim(t *testing.T) {
	server, inviter, invitee := startReferral(t)
	server.deleteAccount(inviter)
	server.signInInviter("another@example.com")

	assert.Equal(t, "422 referral_already_claimed", server.claimReferral(invitee, inviteCode).getOutcome())
}

func TestThirtyConcurrentClaimsCreditExactlyTwelve(t *testing.T) {
	replicas := startReplicas(t)
	server := replicas[0]
	inviter, invitees := server.signInInviter(anaEmail), server.signInInvitees(30)

	outcomes := runConcurrently(30, func(index int) response { return replicas[index%2].claimReferral(invitees[index], inviteCode) })

	assert.Equal(t, map[string]int{"200": 12, "422 referral_limit_reached": 18}, outcomes)
	assert.Equal(t, "2028-02-24T12:00:00Z", formatInstant(server.getAccount(inviter).ProUntil))
	assert.Equal(t, 13, server.countRows("accounts WHERE pro_until IS NOT NULL"))
}

func TestConcurrentClaimsByOneInviteeCreditOnce(t *testing.T) {
	replicas := startReplicas(t)
	replicas[0].signInInviter(anaEmail)
	invitee := replicas[0].signIn(friendEmail)

	outcomes := runConcurrently(10, func(index int) response { return replicas[index%2].claimReferral(invitee, inviteCode) })

	assert.Equal(t, map[string]int{"200": 10}, outcomes)
	assert.Equal(t, 1, replicas[0].countRows("referrals"))
	assert.Equal(t, "2027-03-31T12:00:00Z", formatInstant(replicas[0].getAccount(invitee).ProUntil))
}

func TestRepeatedClaimIsRefusedAfterTheClaimWindow(t *testing.T) {
	server, _, invitee := startReferral(t)

	server.advanceClock(7*day + time.Second)

	assert.Equal(t, "422 referral_already_claimed", server.claimReferral(invitee, inviteCode).getOutcome())
}

func TestMailboxIsCreditedOnce(t *testing.T) {
	server, inviter, invitee := startReferral(t)
	server.deleteAccount(invitee)
	server.advanceClock(time.Minute)

	for _, email := range []string{friendEmail, "friend+2@example.com"} {
		session := server.signIn(email)

		assert.Equal(t, "422 referral_already_claimed", server.claimReferral(session, inviteCode).getOutcome(), email)
		assert.Nil(t, server.getAccount(session).ProUntil, email)
	}
	assert.Equal(t, "2027-03-31T12:00:00Z", formatInstant(server.getAccount(inviter).ProUntil))
}

func TestFailureDuringAClaimLeavesNoPartialCredit(t *testing.T) {
	server := startServer(t)
	server.signInInviter(anaEmail)
	_, err := server.pool.ExecContext(t.Context(), "ALTER TABLE referrals ADD CONSTRAINT refuse_insert CHECK (days_granted = 0)")
	require.NoError(t, err)

	result := server.claimReferral(server.signIn(friendEmail), inviteCode)

	assert.JSONEq(t, `{"code": "internal_error", "message": "internal error"}`, string(result.body))
	assert.Zero(t, server.countRows("accounts WHERE pro_until IS NOT NULL"))
}
