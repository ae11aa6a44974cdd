package fake

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/go-jose/go-jose/v4"
	"github.com/golang-jwt/jwt/v5"

	"rendeu/server/internal/domain"
)

// The identifiers that the issuer knows the app by.
const (
	AppleBundleID  = "br.com.rendeu.app"
	AppleTeamID    = "DEVTEAM123"
	AppleKeyID     = "DEVKEY1234"
	GoogleClientID = "rendeu-dev.apps.googleusercontent.com"
)

const (
	appleOrigin   = "https://appleid.apple.com"
	googleOrigin  = "https://accounts.google.com"
	signingKeyID  = "dev"
	rsaKeyBits    = 2048
	tokenLifetime = 10 * time.Minute
)

// RSA key generation is slow, so the issuers of one process share a key.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, rsaKeyBits) })

// Issuer stands in for both identity providers on a free loopback port. It publishes a real RSA
// key, and has Apple's token and revocation endpoints.
type Issuer struct {
	// IsDown makes every endpoint answer 503.
	IsDown atomic.Bool
	// ClientKeyPEM is the key that client secrets must be signed with.
	ClientKeyPEM string

	server     *httptest.Server
	signingKey *rsa.PrivateKey
	clientKey  *ecdsa.PrivateKey
	now        domain.Clock

	unusedCodes   sync.Map
	mutex         sync.Mutex
	revokedTokens []string
}

// StartIssuer starts an issuer.
func StartIssuer(now domain.Clock) (*Issuer, error) {
	signingKey, err := getSigningKey()
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	clientKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, fmt.Errorf("generate client key: %w", err)
	}
	encodedKey, err := x509.MarshalPKCS8PrivateKey(clientKey)
	if err != nil {
		return nil, fmt.Errorf("encode client key: %w", err)
	}
	issuer := &Issuer{
		ClientKeyPEM: string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encodedKey})),
		signingKey:   signingKey,
		clientKey:    clientKey,
		now:          now,
	}

	mux := http.NewServeMux()
	mux.HandleFunc("GET /auth/keys", issuer.serveKeys)
	mux.HandleFunc("POST /auth/token", issuer.requireClientSecret(issuer.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClientSecret(issuer.revokeToken))
	issuer.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if issuer.IsDown.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		mux.ServeHTTP(writer, request)
	}))
	return issuer, nil
}

// URL returns the base URL.
func (i *Issuer) URL() string { return i.server.URL }

// Close stops the server.
func (i *Issuer) Close() { i.server.Close() }

// BuildClaims returns the claims of a valid token. A non-empty email is marked as verified.
func (i *Issuer) BuildClaims(provider domain.Provider, subject, email string) jwt.MapClaims {
	now := i.now()
	claims := jwt.MapClaims{
		"iss": appleOrigin, "aud": AppleBundleID, "sub": subject, "iat": now.Unix(), "exp": now.Add(tokenLifetime).Unix(),
	}
	if provider == domain.ProviderGoogle {
		claims["iss"], claims["aud"] = googleOrigin, GoogleClientID
	}
	if email != "" {
		claims["email"], claims["email_verified"] = email, true
	}
	return claims
}

// SignToken signs claims with the published key. The providers use jwt.SigningMethodRS256.
func (i *Issuer) SignToken(method jwt.SigningMethod, claims jwt.MapClaims) (string, error) {
	token := jwt.NewWithClaims(method, claims)
	token.Header["kid"] = signingKeyID
	return token.SignedString(i.signingKey)
}

// IssueAuthorizationCode returns a single-use code. Its refresh token is "refresh-" plus the code.
func (i *Issuer) IssueAuthorizationCode() string {
	code := rand.Text()
	i.unusedCodes.Store(code, true)
	return code
}

// ListRevokedTokens returns the token of each successful revocation request, in order.
func (i *Issuer) ListRevokedTokens() []string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.revokedTokens)
}

func (i *Issuer) serveKeys(writer http.ResponseWriter, _ *http.Request) {
	key := jose.JSONWebKey{Key: &i.signingKey.PublicKey, KeyID: signingKeyID, Algorithm: "RS256", Use: "sig"}
	WriteJSON(writer, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{key}})
}

func (i *Issuer) requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	parser := jwt.NewParser(jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer(AppleTeamID),
		jwt.WithSubject(AppleBundleID), jwt.WithAudience(appleOrigin), jwt.WithExpirationRequired(), jwt.WithTimeFunc(i.now))
	return func(writer http.ResponseWriter, request *http.Request) {
		secret, err := parser.Parse(request.PostFormValue("client_secret"),
			func(*jwt.Token) (any, error) { return &i.clientKey.PublicKey, nil })
		if err != nil || secret.Header["kid"] != AppleKeyID || request.PostFormValue("client_id") != AppleBundleID {
			WriteJSON(writer, http.StatusBadRequest, map[string]string{"error": "invalid_client"})
			return
		}
		next(writer, request)
	}
}

func (i *Issuer) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	code := request.PostFormValue("code")
	_, isUnused := i.unusedCodes.LoadAndDelete(code)
	if !isUnused || request.PostFormValue("grant_type") != "authorization_code" {
		WriteJSON(writer, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}
	WriteJSON(writer, http.StatusOK, map[string]string{
		"access_token": "access-" + code, "refresh_token": "refresh-" + code, "token_type": "Bearer",
	})
}

func (i *Issuer) revokeToken(_ http.ResponseWriter, request *http.Request) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.revokedTokens = append(i.revokedTokens, request.PostFormValue("token"))
}

// WriteJSON sends value as a JSON response.
func WriteJSON(writer http.ResponseWriter, status int, value any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(value)
}
