package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

// findOrCreateAccount returns the id of the account with the verified address. Without an address
// it always creates an account.
func findOrCreateAccount(ctx context.Context, queries store.Queries, email *string, now time.Time) (string, error) {
	if email != nil {
		accountID, err := queries.FindAccountIDByEmail(ctx, *email)
		if !errors.Is(err, store.ErrNotFound) {
			return accountID, err
		}
	}
	accountID := uuid.NewString()
	return accountID, queries.InsertAccount(ctx, accountID, email, now)
}

// findOrLinkIdentity returns the id of the identity's account. It matches the provider and subject
// first, and then the address that the provider vouches for.
func findOrLinkIdentity(ctx context.Context, queries store.Queries, identity domain.Identity, now time.Time) (string, error) {
	accountID, err := queries.FindAccountIDByIdentity(ctx, identity)
	if !errors.Is(err, store.ErrNotFound) {
		return accountID, err
	}
	accountID, err = findOrCreateAccount(ctx, queries, identity.Email, now)
	if err != nil {
		return "", err
	}
	return accountID, queries.InsertIdentity(ctx, accountID, identity)
}
