// Package referral credits invitations.
package referral

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

// Service holds the referral operations.
type Service struct {
	store     *store.Store
	digestKey []byte
	now       domain.Clock
}

// NewService returns the service. digestKey keys the digests of the invitees' mailboxes.
func NewService(database *store.Store, digestKey []byte, now domain.Clock) *Service {
	return &Service{store: database, digestKey: digestKey, now: now}
}

// ClaimCode credits both accounts or neither, and returns the invitee's. Repeating a credited
// claim within the claim window succeeds and credits nothing, so a lost response can be retried.
func (s *Service) ClaimCode(ctx context.Context, inviteeID, typedCode string) (invitee domain.Account, err error) {
	code, isValid := domain.ParseInviteCode(typedCode)
	if !isValid {
		return invitee, domain.ErrReferralCodeNotFound
	}
	inviterID, err := s.store.FindAccountIDByInviteCode(ctx, code)
	if err != nil {
		return invitee, store.ReplaceNotFound(err, domain.ErrReferralCodeNotFound)
	}
	err = s.store.RunTransaction(ctx, func(queries store.Queries) error {
		referral := domain.Referral{
			Code: code, InviterID: inviterID, InviteeID: inviteeID, DaysGranted: domain.ReferralDays, CreditedAt: s.now(),
		}
		if err := s.creditReferral(ctx, queries, referral); err != nil {
			return err
		}
		invitee, err = queries.GetAccount(ctx, inviteeID)
		return err
	})
	return invitee, err
}

// creditReferral locks both accounts before it reads them, which serializes concurrent claims.
func (s *Service) creditReferral(ctx context.Context, queries store.Queries, referral domain.Referral) error {
	if err := queries.LockAccounts(ctx, referral.InviterID, referral.InviteeID); err != nil {
		return err
	}
	invitee, err := queries.GetAccount(ctx, referral.InviteeID)
	if err != nil {
		return err
	}
	inviter, err := queries.GetAccount(ctx, referral.InviterID)
	if errors.Is(err, domain.ErrAccountDeleted) {
		return domain.ErrReferralCodeNotFound
	}
	if err != nil {
		return err
	}
	isRepeated, err := queries.HasReferral(ctx, inviter.ID, invitee.ID)
	if err != nil {
		return err
	}
	if isRepeated && domain.IsInClaimWindow(invitee, referral.CreditedAt) {
		return nil
	}
	if err := domain.CheckReferral(inviter, invitee, referral.CreditedAt); err != nil {
		return err
	}
	for _, account := range []domain.Account{inviter, invitee} {
		if err := queries.SetProUntil(ctx, account.ID, domain.ExtendProUntil(account, referral.CreditedAt)); err != nil {
			return err
		}
	}
	referral.InviteeMailboxDigest = s.digestMailbox(*invitee.Email)
	err = queries.InsertReferral(ctx, referral)
	if errors.Is(err, store.ErrDuplicate) {
		return domain.ErrReferralAlreadyClaimed
	}
	return err
}

// digestMailbox is keyed, so that the database alone cannot confirm a guessed address.
func (s *Service) digestMailbox(email string) []byte {
	digest := hmac.New(sha256.New, s.digestKey)
	digest.Write([]byte(domain.RemoveAlias(email)))
	return digest.Sum(nil)
}
