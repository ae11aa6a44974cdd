package integration

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"rendeu/server/internal/app"
	"rendeu/server/internal/oapi"
)

const aprilFirst = "2027-04-01T12:00:00Z"

func describePlan(account oapi.Account) string {
	return string(account.Plan) + " until " + formatInstant(account.PlanExpiresAt)
}

func TestVerifiedSubscriptionIsRecorded(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)

	server.purchaseProduct(session, "pro_monthly", "2027-04-01T09:00:00-03:00")

	assert.Equal(t, "pro until 2027-04-01T12:00:00Z", describePlan(server.getAccount(session)))
}

func TestSubscriptionEndsAtItsExpiry(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)
	server.purchaseProduct(session, "pro_monthly", aprilFirst)

	server.advanceClock(31 * day)

	assert.Equal(t, "free until null", describePlan(server.getAccount(session)))
}

func TestLapsedReceiptEndsTheSubscription(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)
	server.purchaseProduct(session, "pro_yearly", aprilFirst)

	assert.Equal(t, "free until null", describePlan(server.purchaseProduct(session, "pro_yearly", "2027-02-01T00:00:00Z")))
}

func TestSubscriptionDoesNotReplaceMax(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)
	server.purchaseProduct(session, "max_lifetime", "")

	assert.Equal(t, "max until null", describePlan(server.purchaseProduct(session, "pro_monthly", aprilFirst)))
}

func TestReceiptForAnotherProductIsRefused(t *testing.T) {
	server := startServer(t)
	session := server.signIn(anaEmail)
	purchase := buildPurchase("pro_monthly", aprilFirst)
	purchase["productId"] = "max_lifetime"

	assert.Equal(t, "422 invalid_receipt", server.sendPurchase(session, purchase).getOutcome())
	assert.Equal(t, session.Account, server.getAccount(session))
}

func TestServerWithoutAVerifierRefusesEveryPurchase(t *testing.T) {
	server := startServer(t, func(_ map[string]string, dependencies *app.Dependencies) { dependencies.PurchaseVerifier = nil })
	session := server.signIn(anaEmail)

	assert.Equal(t, "422 purchases_unavailable", server.sendPurchase(session, buildPurchase("max_lifetime", "")).getOutcome())
	assert.Equal(t, session.Account, server.getAccount(session))
}

func TestRequestCannotGrantItselfAPlan(t *testing.T) {
	server := startServer(t)
	body := object{"email": anaEmail, "code": server.receiveCode(anaEmail), "plan": "max", "proUntil": aprilFirst}

	result := server.sendRequest(request{route: "POST /auth/email/verify", body: body})

	account := decodeSuccess[oapi.Session](server.system, result).Account
	assert.Equal(t, "free until null", describePlan(account))
	assert.Nil(t, account.ProUntil)
}
