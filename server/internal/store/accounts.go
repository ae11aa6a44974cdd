package store

import (
	"context"
	"slices"
	"time"

	"rendeu/server/internal/domain"
)

// GetAccount returns an account. Ids come from session tokens and rows, so a missing account is
// reported as domain.ErrAccountDeleted.
func (q Queries) GetAccount(ctx context.Context, id string) (domain.Account, error) {
	var account domain.Account
	err := q.getRow(ctx, &account, `
		SELECT id, email, plan, plan_expires_at, pro_until, invite_code, created_at,
			(SELECT COUNT(*) FROM referrals WHERE inviter_id = accounts.id) AS credited_referral_count,
			EXISTS (SELECT 1 FROM referrals WHERE invitee_id = accounts.id) AS has_claimed_referral
		FROM accounts WHERE id = ?`, id)
	return account, ReplaceNotFound(err, domain.ErrAccountDeleted)
}

// FindAccountIDByEmail returns the id of the account with the normalized address.
func (q Queries) FindAccountIDByEmail(ctx context.Context, email string) (id string, err error) {
	err = q.getRow(ctx, &id, `SELECT id FROM accounts WHERE email = ?`, email)
	return id, err
}

// FindAccountIDByInviteCode returns the id of the account that registered code.
func (q Queries) FindAccountIDByInviteCode(ctx context.Context, code string) (id string, err error) {
	err = q.getRow(ctx, &id, `SELECT id FROM accounts WHERE invite_code = ?`, code)
	return id, err
}

// LockAccounts locks the accounts that exist until the transaction ends. The fixed order prevents
// deadlocks between transactions that lock the same pair.
func (q Queries) LockAccounts(ctx context.Context, ids ...string) error {
	for _, id := range slices.Sorted(slices.Values(ids)) {
		if err := q.execute(ctx, `SELECT id FROM accounts WHERE id = ? FOR UPDATE`, id); err != nil {
			return err
		}
	}
	return nil
}

// InsertAccount creates a free account.
func (q Queries) InsertAccount(ctx context.Context, id string, email *string, now time.Time) error {
	return q.execute(ctx, `INSERT INTO accounts (id, email, created_at) VALUES (?, ?, ?)`, id, email, now)
}

// SetInviteCode returns ErrDuplicate if another account has the code.
func (q Queries) SetInviteCode(ctx context.Context, id, code string) error {
	return q.execute(ctx, `UPDATE accounts SET invite_code = ? WHERE id = ?`, code, id)
}

// SetEntitlement records a purchased plan.
func (q Queries) SetEntitlement(ctx context.Context, id string, entitlement domain.Entitlement) error {
	return q.execute(ctx, `UPDATE accounts SET plan = ?, plan_expires_at = ? WHERE id = ?`,
		entitlement.Plan, entitlement.ExpiresAt, id)
}

// SetProUntil records the end of the Pro time earned by referrals.
func (q Queries) SetProUntil(ctx context.Context, id string, proUntil time.Time) error {
	return q.execute(ctx, `UPDATE accounts SET pro_until = ? WHERE id = ?`, proUntil, id)
}

// DeleteAccount deletes an account and its identities, and unlinks its referrals.
func (q Queries) DeleteAccount(ctx context.Context, id string) error {
	return q.execute(ctx, `DELETE FROM accounts WHERE id = ?`, id)
}

// HasReferral reports whether inviteeID has claimed the code of inviterID.
func (q Queries) HasReferral(ctx context.Context, inviterID, inviteeID string) (hasReferral bool, err error) {
	err = q.getRow(ctx, &hasReferral, `SELECT EXISTS (SELECT 1 FROM referrals WHERE inviter_id = ? AND invitee_id = ?)`,
		inviterID, inviteeID)
	return hasReferral, err
}

// InsertReferral records a credited referral. It returns ErrDuplicate if the invitee's mailbox
// already has one.
func (q Queries) InsertReferral(ctx context.Context, referral domain.Referral) error {
	return q.execute(ctx, `
		INSERT INTO referrals (code, inviter_id, invitee_id, invitee_mailbox_digest, days_granted, credited_at)
		VALUES (?, ?, ?, ?, ?, ?)`,
		referral.Code, referral.InviterID, referral.InviteeID, referral.InviteeMailboxDigest, referral.DaysGranted, referral.CreditedAt)
}
