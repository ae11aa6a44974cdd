package domain

import (
	"errors"
	"time"
)

// The failures that a client can act on. Their messages are sent in API responses.
var (
	ErrUnauthorized         = errors.New("the session token is missing, expired or invalid")
	ErrAccountDeleted       = errors.New("the account of this session token was deleted")
	ErrInvalidEmail         = errors.New("email is not a valid address")
	ErrInvalidCode          = errors.New("code is wrong, expired or already used")
	ErrInvalidIdentityToken = errors.New("the identity token failed verification")
	ErrResendTooSoon        = errors.New("a code was sent to this address less than 60 seconds ago")
	ErrRateLimited          = errors.New("too many requests")
	ErrEmailDeliveryFailed  = errors.New("the e-mail could not be sent")
	ErrProviderUnavailable  = errors.New("the identity provider is unreachable")

	ErrInviteCodeTaken      = errors.New("code belongs to another account")
	ErrInviteCodeAlreadySet = errors.New("the account already has a different invite code")

	ErrReferralCodeNotFound    = errors.New("no account has this invite code")
	ErrReferralSelfInvite      = errors.New("the invite code belongs to the same person")
	ErrReferralAlreadyClaimed  = errors.New("the account has already claimed an invite code")
	ErrReferralWindowExpired   = errors.New("the account is more than 7 days old")
	ErrReferralEmailUnverified = errors.New("the account has no verified e-mail address")
	ErrReferralLimitReached    = errors.New("the inviter already has 12 credited referrals")

	ErrInvalidReceipt       = errors.New("receipt does not prove a purchase of productId")
	ErrPurchasesUnavailable = errors.New("this server cannot verify purchases")
)

// RetryError is a refusal that ends after a known delay.
type RetryError struct {
	Cause      error
	RetryAfter time.Duration
}

func (e *RetryError) Error() string { return e.Cause.Error() }

func (e *RetryError) Unwrap() error { return e.Cause }
