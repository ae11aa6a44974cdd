package integration

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/oapi"
)

const (
	anaEmail   = "ana@example.com"
	inviteCode = "ABCD2345"
	rawNonce   = "abc"
	// hashedNonce is the SHA-256 of rawNonce, from the examples of FIPS 180.
	hashedNonce = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad"
)

func (r *replica) requestCode(email string) response {
	return r.sendRequest(request{route: "POST /auth/email/request", body: object{"email": email, "language": "pt-BR"}})
}

// receiveCode requests a code and returns it from the inbox.
func (r *replica) receiveCode(email string) string {
	r.t.Helper()
	require.Equal(r.t, "200", r.requestCode(email).getOutcome())
	return r.Inbox.ListMessages()[0].Code
}

func (r *replica) verifyCode(email, code string) response {
	return r.sendRequest(request{route: "POST /auth/email/verify", body: object{"email": email, "code": code}})
}

func (r *replica) signIn(email string) oapi.Session {
	r.t.Helper()
	return decodeSuccess[oapi.Session](r.system, r.verifyCode(email, r.receiveCode(email)))
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func (r *replica) buildClaims(provider domain.Provider, subject, email string) jwt.MapClaims {
	claims := r.Issuer.BuildClaims(provider, subject, email)
	if provider == domain.ProviderApple {
		claims["nonce"] = hashedNonce
	}
	return claims
}

func (r *replica) signClaims(claims jwt.MapClaims) string {
	token, err := r.Issuer.SignToken(jwt.SigningMethodRS256, claims)
	assert.NoError(r.t, err)
	return token
}

func (r *replica) sendAppleToken(token, nonce, authorizationCode string) response {
	body := object{"identityToken": token, "nonce": nonce, "authorizationCode": authorizationCode}
	return r.sendRequest(request{route: "POST /auth/apple", body: body})
}

func (r *replica) sendIdentityToken(provider domain.Provider, token string) response {
	if provider == domain.ProviderApple {
		return r.sendAppleToken(token, rawNonce, r.Issuer.IssueAuthorizationCode())
	}
	return r.sendRequest(request{route: "POST /auth/google", body: object{"idToken": token}})
}

func (r *replica) signInWithClaims(provider domain.Provider, claims jwt.MapClaims) oapi.Session {
	r.t.Helper()
	return decodeSuccess[oapi.Session](r.system, r.sendIdentityToken(provider, r.signClaims(claims)))
}

// signInWithApple also returns the refresh token that the issuer gave to the server.
func (r *replica) signInWithApple(subject string) (session oapi.Session, refreshToken string) {
	r.t.Helper()
	code := r.Issuer.IssueAuthorizationCode()
	result := r.sendAppleToken(r.signClaims(r.buildClaims(domain.ProviderApple, subject, "")), rawNonce, code)
	return decodeSuccess[oapi.Session](r.system, result), "refresh-" + code
}

func (r *replica) requestAccount(token string) response {
	return r.sendRequest(request{route: "GET /account", token: token})
}

func (r *replica) getAccount(session oapi.Session) oapi.Account {
	r.t.Helper()
	return decodeSuccess[oapi.Session](r.system, r.requestAccount(session.Token)).Account
}

func (r *replica) deleteAccount(session oapi.Session) response {
	return r.sendRequest(request{route: "DELETE /account", token: session.Token})
}

func (r *replica) registerInviteCode(session oapi.Session, code string) response {
	return r.sendRequest(request{route: "PUT /account/invite-code", token: session.Token, body: object{"code": code}})
}

// signInInviter creates an account that has registered inviteCode.
func (r *replica) signInInviter(email string) oapi.Session {
	r.t.Helper()
	session := r.signIn(email)
	require.Equal(r.t, "200", r.registerInviteCode(session, inviteCode).getOutcome())
	return session
}

func (r *replica) claimReferral(session oapi.Session, code string) response {
	return r.sendRequest(request{route: "POST /referrals/claim", token: session.Token, body: object{"code": code}})
}

// buildPurchase returns a purchase that the fake verifier accepts. An empty expiresAt means null.
func buildPurchase(productID, expiresAt string) object {
	receipt := fmt.Sprintf(`{"productId": %q, "expiresAt": %q}`, productID, expiresAt)
	if expiresAt == "" {
		receipt = fmt.Sprintf(`{"productId": %q, "expiresAt": null}`, productID)
	}
	return object{"productId": productID, "receipt": receipt}
}

func (r *replica) sendPurchase(session oapi.Session, purchase object) response {
	return r.sendRequest(request{route: "POST /account/purchases", token: session.Token, body: purchase})
}

func (r *replica) purchaseProduct(session oapi.Session, productID, expiresAt string) oapi.Account {
	r.t.Helper()
	return decodeSuccess[oapi.Account](r.system, r.sendPurchase(session, buildPurchase(productID, expiresAt)))
}

func formatInstant(instant *time.Time) string {
	if instant == nil {
		return "null"
	}
	return instant.Format(time.RFC3339)
}
