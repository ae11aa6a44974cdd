package account

import (
	"context"
	"errors"
	"time"

	"rendeu/server/internal/store"
)

const (
	revocationRetryDelay = 15 * time.Minute
	revocationRetention  = 30 * 24 * time.Hour
	revocationBatchSize  = 50
)

// DeleteAccount deletes the account, then asks Apple to revoke its refresh tokens. The tokens are
// queued in the deleting transaction, so RetryRevocations finishes whatever fails here.
func (s *Service) DeleteAccount(ctx context.Context, accountID string) error {
	var revocations []store.Revocation
	err := s.store.RunTransaction(ctx, func(queries store.Queries) (err error) {
		if err := queries.LockAccounts(ctx, accountID); err != nil {
			return err
		}
		if revocations, err = queueRevocations(ctx, queries, accountID, s.now()); err != nil {
			return err
		}
		return queries.DeleteAccount(ctx, accountID)
	})
	if err != nil {
		return err
	}
	for _, revocation := range revocations {
		s.attemptRevocation(ctx, revocation)
	}
	return nil
}

func queueRevocations(ctx context.Context, queries store.Queries, accountID string, now time.Time) ([]store.Revocation, error) {
	tokens, err := queries.ListRefreshTokens(ctx, accountID)
	if err != nil {
		return nil, err
	}
	revocations := make([]store.Revocation, 0, len(tokens))
	for _, token := range tokens {
		revocation := store.Revocation{EncryptedRefreshToken: token, NextAttemptAt: now.Add(revocationRetryDelay), CreatedAt: now}
		if revocation.ID, err = queries.InsertRevocation(ctx, revocation); err != nil {
			return nil, err
		}
		revocations = append(revocations, revocation)
	}
	return revocations, nil
}

// RetryRevocations attempts the revocations that are due. Each is claimed first, so replicas that
// run this at the same time never attempt the same one.
func (s *Service) RetryRevocations(ctx context.Context) error {
	revocations, err := s.store.ListDueRevocations(ctx, s.now(), revocationBatchSize)
	if err != nil {
		return err
	}
	for _, revocation := range revocations {
		now := s.now()
		err := s.store.ClaimRevocation(ctx, revocation.ID, now, now.Add(revocationRetryDelay))
		if errors.Is(err, store.ErrNotFound) {
			continue
		}
		if err != nil {
			return err
		}
		s.attemptRevocation(ctx, revocation)
	}
	return nil
}

// attemptRevocation leaves a failed revocation queued, until it is older than revocationRetention.
func (s *Service) attemptRevocation(ctx context.Context, revocation store.Revocation) {
	logger := s.logger.With("revocation_id", revocation.ID)
	if err := s.appleClient.RevokeToken(ctx, revocation.EncryptedRefreshToken); err != nil {
		if s.now().Sub(revocation.CreatedAt) < revocationRetention {
			logger.WarnContext(ctx, "Apple token revocation failed and will be retried", "error", err)
			return
		}
		logger.ErrorContext(ctx, "Apple token revocation was abandoned", "error", err)
	}
	if err := s.store.DeleteRevocation(ctx, revocation.ID); err != nil {
		logger.WarnContext(ctx, "a finished revocation stays queued", "error", err)
	}
}
