package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/mail"
	"rendeu/server/internal/store"
)

// CodeLifetime is how long an e-mailed code is valid.
const CodeLifetime = 10 * time.Minute

const (
	maxCodeAttempts = 5
	codeValueCount  = 1_000_000
)

// EmailSignIn signs users in with six-digit codes.
type EmailSignIn struct {
	store  *store.Store
	sender *mail.Sender
	hasher *hasher
	now    domain.Clock
}

// NewEmailSignIn returns the service.
func NewEmailSignIn(database *store.Store, sender *mail.Sender, bcryptCost int, now domain.Clock) *EmailSignIn {
	return &EmailSignIn{store: database, sender: sender, hasher: newHasher(bcryptCost), now: now}
}

type pendingCode struct {
	id   int64
	code string
	hash []byte
}

// RequestCode e-mails a new code. It never reads the accounts, so neither its result nor its
// duration reveals whether one exists.
//
// The code becomes usable only after delivery. A failed send does not count against the address,
// so a code that could be guessed during the send would allow unlimited attempts.
func (s *EmailSignIn) RequestCode(ctx context.Context, address string, language domain.Language) error {
	email, err := domain.NormalizeEmail(address)
	if err != nil {
		return err
	}
	pending, err := s.reserveCode(ctx, email)
	if err != nil {
		return err
	}
	err = s.sender.SendCode(ctx, email, pending.code, language)
	// The outcome is recorded even if the client has disconnected.
	ctx = context.WithoutCancel(ctx)
	if err != nil {
		return errors.Join(err, s.store.DeleteEmailCode(ctx, pending.id))
	}
	return s.store.ActivateEmailCode(ctx, pending.id, pending.hash, s.now().Add(CodeLifetime))
}

func (s *EmailSignIn) reserveCode(ctx context.Context, email string) (pending pendingCode, err error) {
	if err := s.hasher.acquireSlot(ctx); err != nil {
		return pending, err
	}
	defer s.hasher.releaseSlot()

	sends, err := s.store.ListEmailCodes(ctx, email, maxSendsPerDay)
	if err != nil {
		return pending, err
	}
	if err := checkSendLimits(sends, s.now()); err != nil {
		return pending, err
	}
	if pending.code, err = generateCode(); err != nil {
		return pending, err
	}
	if pending.hash, err = s.hasher.hashCode(ctx, pending.code); err != nil {
		return pending, err
	}

	sequenceNumber := 1
	if len(sends) > 0 {
		sequenceNumber = sends[0].SequenceNumber + 1
	}
	pending.id, err = s.store.ReserveEmailCode(ctx, email, sequenceNumber, s.now())
	if errors.Is(err, store.ErrDuplicate) {
		return pending, &domain.RetryError{Cause: domain.ErrResendTooSoon, RetryAfter: ResendDelay}
	}
	return pending, err
}

// VerifyCode consumes the address's latest code and returns its account, creating it on first use.
func (s *EmailSignIn) VerifyCode(ctx context.Context, address, code string) (account domain.Account, err error) {
	email, err := domain.NormalizeEmail(address)
	if err != nil {
		return account, err
	}
	codeID, err := s.attemptCode(ctx, email, code)
	if err != nil {
		return account, err
	}
	err = s.store.RunTransaction(ctx, func(queries store.Queries) error {
		if err := queries.ConsumeEmailCode(ctx, codeID); err != nil {
			return store.ReplaceNotFound(err, domain.ErrInvalidCode)
		}
		accountID, err := findOrCreateAccount(ctx, queries, &email, s.now())
		if err != nil {
			return err
		}
		account, err = queries.GetAccount(ctx, accountID)
		return err
	})
	return account, err
}

// attemptCode counts the attempt before it compares, so that concurrent guesses share the limit.
func (s *EmailSignIn) attemptCode(ctx context.Context, email, code string) (codeID int64, err error) {
	if err := s.hasher.acquireSlot(ctx); err != nil {
		return 0, err
	}
	defer s.hasher.releaseSlot()

	delivered, err := s.store.GetDeliveredEmailCode(ctx, email)
	if err == nil {
		err = s.store.CountEmailCodeAttempt(ctx, delivered.ID, maxCodeAttempts, s.now())
	}
	if err != nil {
		return 0, store.ReplaceNotFound(err, domain.ErrInvalidCode)
	}
	return delivered.ID, s.hasher.compareCode(ctx, delivered.CodeHash, code)
}

// ClearExpiredCodes erases expired codes, and the sends that no limit counts any more.
func (s *EmailSignIn) ClearExpiredCodes(ctx context.Context) error {
	now := s.now()
	// The transaction's isolation level keeps the scan from locking the rows of live sign-ins.
	return s.store.RunTransaction(ctx, func(queries store.Queries) error {
		if err := queries.DeleteEmailCodesBefore(ctx, now.Add(-day)); err != nil {
			return err
		}
		return queries.ClearExpiredEmailCodes(ctx, now)
	})
}

func generateCode() (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", value), nil
}
