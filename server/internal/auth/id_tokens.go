package auth

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"

	"github.com/coreos/go-oidc/v3/oidc"

	"rendeu/server/internal/domain"
)

// maxSubjectLength is the limit that OpenID Connect sets on the sub claim.
const maxSubjectLength = 255

// idTokenClaims are the claims that decide which account a token signs in to.
type idTokenClaims struct {
	Subject       string      `json:"sub"`
	Nonce         string      `json:"nonce"`
	Email         string      `json:"email"`
	EmailVerified lenientBool `json:"email_verified"`
	HostedDomain  string      `json:"hd"`
}

// getVerifiedEmail returns the normalized address, or nil if it is absent or unverified.
func (c idTokenClaims) getVerifiedEmail() *string {
	email, err := domain.NormalizeEmail(c.Email)
	if err != nil || !c.EmailVerified {
		return nil
	}
	return &email
}

// lenientBool reads true and "true" alike, because Apple sends both.
type lenientBool bool

func (b *lenientBool) UnmarshalJSON(data []byte) error {
	var value any
	err := json.Unmarshal(data, &value)
	*b = value == true || value == "true"
	return err
}

// idTokenVerifier verifies the RS256 ID tokens of one provider.
type idTokenVerifier struct {
	keySet    oidc.KeySet
	issuers   []string
	audiences []string
	now       domain.Clock
}

// newKeySet fetches the keys on first use, and again when a token has an unknown key.
func newKeySet(keysURL string, httpClient *http.Client) oidc.KeySet {
	return oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), httpClient), keysURL)
}

func (v idTokenVerifier) verifyToken(ctx context.Context, rawToken string) (claims idTokenClaims, err error) {
	keySet := &fetchErrorRecorder{KeySet: v.keySet}
	// go-oidc compares one issuer and one audience, so both lists are checked below.
	settings := &oidc.Config{SkipIssuerCheck: true, SkipClientIDCheck: true, Now: v.now}
	token, err := oidc.NewVerifier("", keySet, settings).Verify(ctx, rawToken)
	if keySet.fetchError != nil {
		return claims, fmt.Errorf("%w: %w", domain.ErrProviderUnavailable, keySet.fetchError)
	}
	if err != nil || token.Claims(&claims) != nil {
		return claims, domain.ErrInvalidIdentityToken
	}

	hasIssuer := slices.Contains(v.issuers, token.Issuer)
	hasAudience := slices.ContainsFunc(token.Audience, func(audience string) bool {
		return audience != "" && slices.Contains(v.audiences, audience)
	})
	hasSubject := claims.Subject != "" && len(claims.Subject) <= maxSubjectLength
	if !hasIssuer || !hasAudience || !hasSubject {
		return claims, domain.ErrInvalidIdentityToken
	}
	return claims, nil
}

// fetchErrorRecorder tells a provider outage from a bad signature, which IDTokenVerifier.Verify
// reports alike. RemoteKeySet wraps a cause only when it could not fetch the keys.
type fetchErrorRecorder struct {
	oidc.KeySet
	fetchError error
}

func (r *fetchErrorRecorder) VerifySignature(ctx context.Context, rawToken string) ([]byte, error) {
	payload, err := r.KeySet.VerifySignature(ctx, rawToken)
	r.fetchError = errors.Unwrap(err)
	return payload, err
}
