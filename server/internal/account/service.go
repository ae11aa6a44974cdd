// Package account reads, changes and deletes the account of a signed-in user.
package account

import (
	"context"
	"errors"
	"log/slog"

	"rendeu/server/internal/apple"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

// PurchaseVerifier asks an app store what a receipt proves.
type PurchaseVerifier interface {
	// VerifyPurchase returns the current state of the purchase, with a past expiry if it has lapsed
	// or was refunded. It returns domain.ErrInvalidReceipt unless the receipt proves that accountID
	// bought productID.
	VerifyPurchase(ctx context.Context, accountID, productID, receipt string) (domain.Entitlement, error)
}

// Service holds the account operations.
type Service struct {
	store            *store.Store
	appleClient      *apple.Client
	purchaseVerifier PurchaseVerifier
	logger           *slog.Logger
	now              domain.Clock
}

// NewService returns the service. With a nil purchaseVerifier it refuses every purchase.
func NewService(
	database *store.Store, appleClient *apple.Client, purchaseVerifier PurchaseVerifier, logger *slog.Logger, now domain.Clock,
) *Service {
	return &Service{store: database, appleClient: appleClient, purchaseVerifier: purchaseVerifier, logger: logger, now: now}
}

// GetAccount returns domain.ErrAccountDeleted if the account no longer exists.
func (s *Service) GetAccount(ctx context.Context, accountID string) (domain.Account, error) {
	return s.store.GetAccount(ctx, accountID)
}

// RegisterInviteCode sets the account's invite code. Repeating the same code succeeds.
func (s *Service) RegisterInviteCode(ctx context.Context, accountID, code string) (domain.Account, error) {
	return s.updateAccount(ctx, accountID, func(queries store.Queries, account domain.Account) error {
		if account.InviteCode != nil && *account.InviteCode != code {
			return domain.ErrInviteCodeAlreadySet
		}
		err := queries.SetInviteCode(ctx, accountID, code)
		if errors.Is(err, store.ErrDuplicate) {
			return domain.ErrInviteCodeTaken
		}
		return err
	})
}

// RecordPurchase records the plan that the verifier reports. A subscription never replaces Max.
func (s *Service) RecordPurchase(ctx context.Context, accountID, productID, receipt string) (domain.Account, error) {
	if s.purchaseVerifier == nil {
		return domain.Account{}, domain.ErrPurchasesUnavailable
	}
	entitlement, err := s.purchaseVerifier.VerifyPurchase(ctx, accountID, productID, receipt)
	if err != nil {
		return domain.Account{}, err
	}
	return s.updateAccount(ctx, accountID, func(queries store.Queries, account domain.Account) error {
		if account.EntitlementAt(s.now()).Plan == domain.PlanMax && entitlement.Plan != domain.PlanMax {
			return nil
		}
		return queries.SetEntitlement(ctx, accountID, entitlement)
	})
}

// updateAccount runs update with the account locked, and returns the account after it.
func (s *Service) updateAccount(
	ctx context.Context, accountID string, update func(store.Queries, domain.Account) error,
) (account domain.Account, err error) {
	err = s.store.RunTransaction(ctx, func(queries store.Queries) error {
		if err := queries.LockAccounts(ctx, accountID); err != nil {
			return err
		}
		if account, err = queries.GetAccount(ctx, accountID); err != nil {
			return err
		}
		if err := update(queries, account); err != nil {
			return err
		}
		account, err = queries.GetAccount(ctx, accountID)
		return err
	})
	return account, err
}
