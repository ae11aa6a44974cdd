package store

import (
	"context"

	"rendeu/server/internal/domain"
)

// FindAccountIDByIdentity returns the id of the account linked to the provider and subject.
func (q Queries) FindAccountIDByIdentity(ctx context.Context, identity domain.Identity) (id string, err error) {
	err = q.getRow(ctx, &id, `SELECT account_id FROM identities WHERE provider = ? AND subject = ?`,
		identity.Provider, identity.Subject)
	return id, err
}

// InsertIdentity links an identity to an account.
func (q Queries) InsertIdentity(ctx context.Context, accountID string, identity domain.Identity) error {
	return q.execute(ctx, `INSERT INTO identities (provider, subject, account_id) VALUES (?, ?, ?)`,
		identity.Provider, identity.Subject, accountID)
}

// SetRefreshToken replaces the stored refresh token of an identity.
func (q Queries) SetRefreshToken(ctx context.Context, identity domain.Identity) error {
	return q.execute(ctx, `UPDATE identities SET encrypted_refresh_token = ? WHERE provider = ? AND subject = ?`,
		identity.EncryptedRefreshToken, identity.Provider, identity.Subject)
}

// ListRefreshTokens returns the encrypted refresh tokens of an account.
func (q Queries) ListRefreshTokens(ctx context.Context, accountID string) (tokens [][]byte, err error) {
	err = q.selectRows(ctx, &tokens, `
		SELECT encrypted_refresh_token FROM identities
		WHERE account_id = ? AND encrypted_refresh_token IS NOT NULL`, accountID)
	return tokens, err
}
