// Package auth signs users in, by e-mailed code or through an identity provider, and issues their
// session tokens.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"rendeu/server/internal/domain"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	sessionIssuer   = "rendeu"
)

// Sessions issues and verifies session tokens: HS256 JWTs whose subject is an account id.
type Sessions struct {
	secret []byte
	parser *jwt.Parser
	now    domain.Clock
}

// NewSessions returns an issuer that signs with secret.
func NewSessions(secret string, now domain.Clock) *Sessions {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithIssuer(sessionIssuer),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Sessions{secret: []byte(secret), parser: parser, now: now}
}

// IssueToken returns a token that is valid for 90 days.
func (s *Sessions) IssueToken(accountID string) (string, error) {
	now := s.now()
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    sessionIssuer,
		Subject:   accountID,
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(sessionLifetime)),
	}).SignedString(s.secret)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// VerifyToken returns the account id of a valid token, and domain.ErrUnauthorized for any other.
func (s *Sessions) VerifyToken(token string) (string, error) {
	var claims jwt.RegisteredClaims
	_, err := s.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil })
	if err != nil || claims.Subject == "" {
		return "", domain.ErrUnauthorized
	}
	return claims.Subject, nil
}
