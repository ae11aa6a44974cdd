// Package apple calls the Sign in with Apple REST API to obtain and revoke refresh tokens. The
// tokens leave this package only in encrypted form.
package apple

import (
	"context"
	"crypto/aes"
	"crypto/cipher"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"rendeu/server/internal/config"
	"rendeu/server/internal/domain"
)

// Origin is the base URL of Apple's API, the audience of client secrets and a token issuer.
const Origin = "https://appleid.apple.com"

const clientSecretLifetime = 5 * time.Minute

// Client is a client of the API at one base URL.
type Client struct {
	baseURL    string
	settings   config.Apple
	cipher     cipher.AEAD
	httpClient *http.Client
	now        domain.Clock
}

// NewClient returns a client that encrypts refresh tokens with key.
func NewClient(
	baseURL string, settings config.Apple, key config.EncryptionKey, httpClient *http.Client, now domain.Clock,
) (*Client, error) {
	block, err := aes.NewCipher(key[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Client{baseURL: baseURL, settings: settings, cipher: aead, httpClient: httpClient, now: now}, nil
}

// ExchangeCode redeems a single-use authorization code and returns the encrypted refresh token.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) ([]byte, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return nil, err
	}
	oauth := oauth2.Config{
		ClientID:     c.settings.BundleID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: c.baseURL + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := oauth.Exchange(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient), authorizationCode)
	if err != nil {
		return nil, fmt.Errorf("exchange authorization code: %w", err)
	}
	if token.RefreshToken == "" {
		return nil, errors.New("exchange authorization code: the response has no refresh_token")
	}
	return c.cipher.Seal(nil, nil, []byte(token.RefreshToken), nil), nil //nolint:gosec // This AEAD generates its nonce.
}

// RevokeToken revokes a token that ExchangeCode returned.
func (c *Client) RevokeToken(ctx context.Context, encryptedRefreshToken []byte) error {
	refreshToken, err := c.cipher.Open(nil, nil, encryptedRefreshToken, nil)
	if err != nil {
		return fmt.Errorf("decrypt refresh token with TOKEN_ENCRYPTION_KEY: %w", err)
	}
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {c.settings.BundleID},
		"client_secret":   {clientSecret},
		"token":           {string(refreshToken)},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.baseURL+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("build revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke refresh token: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke refresh token: HTTP status %d", response.StatusCode)
	}
	return nil
}

func (c *Client) signClientSecret() (string, error) {
	now := c.now()
	// MapClaims keeps aud a string, as Apple documents it; RegisteredClaims writes an array.
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.settings.TeamID,
		"sub": c.settings.BundleID,
		"aud": Origin,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.settings.KeyID
	clientSecret, err := token.SignedString(c.settings.PrivateKey.ECDSA)
	if err != nil {
		return "", fmt.Errorf("sign client secret: %w", err)
	}
	return clientSecret, nil
}
