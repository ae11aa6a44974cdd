package store

import (
	"context"
	"crypto/sha256"
	"time"
)

// EmailCode is one send of a sign-in code.
type EmailCode struct {
	ID             int64     `db:"id"`
	SequenceNumber int       `db:"sequence_number"`
	CodeHash       []byte    `db:"code_hash"`
	CreatedAt      time.Time `db:"created_at"`
}

// digestEmail keeps the addresses of people without an account out of the database.
func digestEmail(email string) []byte {
	digest := sha256.Sum256([]byte(email))
	return digest[:]
}

// ListEmailCodes returns the latest sends to an address, newest first.
func (q Queries) ListEmailCodes(ctx context.Context, email string, limit int) (codes []EmailCode, err error) {
	err = q.selectRows(ctx, &codes, `
		SELECT id, sequence_number, code_hash, created_at FROM email_codes
		WHERE email_digest = ? ORDER BY sequence_number DESC LIMIT ?`, digestEmail(email), limit)
	return codes, err
}

// ReserveEmailCode records a send whose code is not usable yet, and returns its id. It returns
// ErrDuplicate if a concurrent request took sequenceNumber.
func (q Queries) ReserveEmailCode(ctx context.Context, email string, sequenceNumber int, now time.Time) (int64, error) {
	id, err := q.insertRow(ctx, `INSERT INTO email_codes (email_digest, sequence_number, created_at) VALUES (?, ?, ?)`,
		digestEmail(email), sequenceNumber, now)
	if isConflict(err) {
		// InnoDB reports a deadlock when several inserts wait for the same unique key.
		return 0, ErrDuplicate
	}
	return id, err
}

// ActivateEmailCode makes a delivered code usable.
func (q Queries) ActivateEmailCode(ctx context.Context, id int64, codeHash []byte, expiresAt time.Time) error {
	return q.execute(ctx, `UPDATE email_codes SET code_hash = ?, expires_at = ? WHERE id = ?`, codeHash, expiresAt, id)
}

// DeleteEmailCode removes a reservation.
func (q Queries) DeleteEmailCode(ctx context.Context, id int64) error {
	return q.execute(ctx, `DELETE FROM email_codes WHERE id = ?`, id)
}

// GetDeliveredEmailCode returns the code that was delivered to an address last.
func (q Queries) GetDeliveredEmailCode(ctx context.Context, email string) (code EmailCode, err error) {
	err = q.getRow(ctx, &code, `
		SELECT id, sequence_number, code_hash, created_at FROM email_codes
		WHERE email_digest = ? AND expires_at IS NOT NULL
		ORDER BY sequence_number DESC LIMIT 1`, digestEmail(email))
	return code, err
}

// CountEmailCodeAttempt counts an attempt. It returns ErrNotFound if the code is used, expired or
// already has maxAttempts.
func (q Queries) CountEmailCodeAttempt(ctx context.Context, id int64, maxAttempts int, now time.Time) error {
	return q.updateRow(ctx, `
		UPDATE email_codes SET attempt_count = attempt_count + 1
		WHERE id = ? AND code_hash IS NOT NULL AND expires_at > ? AND attempt_count < ?`, id, now, maxAttempts)
}

// ConsumeEmailCode marks a code as used. It returns ErrNotFound if it was used before.
func (q Queries) ConsumeEmailCode(ctx context.Context, id int64) error {
	return q.updateRow(ctx, `UPDATE email_codes SET code_hash = NULL WHERE id = ? AND code_hash IS NOT NULL`, id)
}

// ClearExpiredEmailCodes erases the hashes of the codes that expired by now.
func (q Queries) ClearExpiredEmailCodes(ctx context.Context, now time.Time) error {
	return q.execute(ctx, `UPDATE email_codes SET code_hash = NULL WHERE code_hash IS NOT NULL AND expires_at <= ?`, now)
}

// DeleteEmailCodesBefore deletes the sends recorded before cutoff.
func (q Queries) DeleteEmailCodesBefore(ctx context.Context, cutoff time.Time) error {
	return q.execute(ctx, `DELETE FROM email_codes WHERE created_at < ?`, cutoff)
}
