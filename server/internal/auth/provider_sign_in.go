package auth

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"log/slog"
	"net/http"

	"rendeu/server/internal/apple"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

// GoogleKeysURL is where Google publishes its signing keys.
const GoogleKeysURL = "https://www.googleapis.com/oauth2/v3/certs"

var (
	appleIssuers  = []string{apple.Origin, "https://account.apple.com"}
	googleIssuers = []string{"https://accounts.google.com", "accounts.google.com"}
)

// ProviderSettings says where the providers' keys are and which audiences identify this app.
type ProviderSettings struct {
	AppleKeysURL    string
	AppleBundleID   string
	GoogleKeysURL   string
	GoogleClientIDs []string
	HTTPClient      *http.Client
}

// ProviderSignIn signs users in with Apple and Google.
type ProviderSignIn struct {
	store          *store.Store
	appleClient    *apple.Client
	appleVerifier  idTokenVerifier
	googleVerifier idTokenVerifier
	logger         *slog.Logger
	now            domain.Clock
}

// NewProviderSignIn returns the service. It makes no network request.
func NewProviderSignIn(
	database *store.Store, appleClient *apple.Client, settings ProviderSettings, logger *slog.Logger, now domain.Clock,
) *ProviderSignIn {
	return &ProviderSignIn{
		store:       database,
		appleClient: appleClient,
		appleVerifier: idTokenVerifier{
			keySet:    newKeySet(settings.AppleKeysURL, settings.HTTPClient),
			issuers:   appleIssuers,
			audiences: []string{settings.AppleBundleID},
			now:       now,
		},
		googleVerifier: idTokenVerifier{
			keySet:    newKeySet(settings.GoogleKeysURL, settings.HTTPClient),
			issuers:   googleIssuers,
			audiences: settings.GoogleClientIDs,
			now:       now,
		},
		logger: logger,
		now:    now,
	}
}

// hashNonce returns the nonce claim that an Apple token carries for a raw nonce.
func hashNonce(nonce string) string {
	digest := sha256.Sum256([]byte(nonce))
	return hex.EncodeToString(digest[:])
}

// SignInWithApple returns the account of an Apple identity token.
func (s *ProviderSignIn) SignInWithApple(
	ctx context.Context, identityToken, nonce, authorizationCode string,
) (domain.Account, error) {
	claims, err := s.appleVerifier.verifyToken(ctx, identityToken)
	if err != nil {
		return domain.Account{}, err
	}
	if claims.Nonce != hashNonce(nonce) {
		return domain.Account{}, domain.ErrInvalidIdentityToken
	}
	identity := domain.Identity{Provider: domain.ProviderApple, Subject: claims.Subject, Email: claims.getVerifiedEmail()}
	// The refresh token is needed only for revocation, so the sign-in goes on without it.
	identity.EncryptedRefreshToken, err = s.appleClient.ExchangeCode(ctx, authorizationCode)
	if err != nil {
		s.logger.WarnContext(ctx, "no Apple refresh token was obtained", "error", err)
	}
	return s.signInIdentity(ctx, identity)
}

// SignInWithGoogle returns the account of a Google ID token.
func (s *ProviderSignIn) SignInWithGoogle(ctx context.Context, idToken string) (domain.Account, error) {
	claims, err := s.googleVerifier.verifyToken(ctx, idToken)
	if err != nil {
		return domain.Account{}, err
	}
	identity := domain.Identity{Provider: domain.ProviderGoogle, Subject: claims.Subject}
	// Google vouches only for the mailboxes it hosts. Any other may have changed owner since
	// Google verified it.
	if email := claims.getVerifiedEmail(); email != nil && (domain.IsGmailAddress(*email) || claims.HostedDomain != "") {
		identity.Email = email
	}
	return s.signInIdentity(ctx, identity)
}

func (s *ProviderSignIn) signInIdentity(ctx context.Context, identity domain.Identity) (account domain.Account, err error) {
	err = s.store.RunTransaction(ctx, func(queries store.Queries) error {
		accountID, err := findOrLinkIdentity(ctx, queries, identity, s.now())
		if err != nil {
			return err
		}
		if identity.EncryptedRefreshToken != nil {
			if err := queries.SetRefreshToken(ctx, identity); err != nil {
				return err
			}
		}
		account, err = queries.GetAccount(ctx, accountID)
		return err
	})
	return account, err
}
