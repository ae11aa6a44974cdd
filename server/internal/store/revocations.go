package store

import (
	"context"
	"time"
)

// Revocation is a refresh token that Apple has yet to revoke.
type Revocation struct {
	ID                    int64     `db:"id"`
	EncryptedRefreshToken []byte    `db:"encrypted_refresh_token"`
	NextAttemptAt         time.Time `db:"next_attempt_at"`
	CreatedAt             time.Time `db:"created_at"`
}

// InsertRevocation returns the id of the new row.
func (q Queries) InsertRevocation(ctx context.Context, revocation Revocation) (int64, error) {
	return q.insertRow(ctx, `
		INSERT INTO token_revocations (encrypted_refresh_token, next_attempt_at, created_at) VALUES (?, ?, ?)`,
		revocation.EncryptedRefreshToken, revocation.NextAttemptAt, revocation.CreatedAt)
}

// ListDueRevocations returns the revocations whose next attempt is due, longest overdue first.
func (q Queries) ListDueRevocations(ctx context.Context, now time.Time, limit int) (due []Revocation, err error) {
	err = q.selectRows(ctx, &due, `
		SELECT id, encrypted_refresh_token, next_attempt_at, created_at FROM token_revocations
		WHERE next_attempt_at <= ? ORDER BY next_attempt_at LIMIT ?`, now, limit)
	return due, err
}

// ClaimRevocation postpones a due revocation to nextAttemptAt. It returns ErrNotFound if another
// replica claimed it first.
func (q Queries) ClaimRevocation(ctx context.Context, id int64, now, nextAttemptAt time.Time) error {
	return q.updateRow(ctx, `UPDATE token_revocations SET next_attempt_at = ? WHERE id = ? AND next_attempt_at <= ?`,
		nextAttemptAt, id, now)
}

// DeleteRevocation deletes a revocation and its token.
func (q Queries) DeleteRevocation(ctx context.Context, id int64) error {
	return q.execute(ctx, `DELETE FROM token_revocations WHERE id = ?`, id)
}
