// Package domain holds the types, rules and errors that the services share. It performs no I/O.
package domain

import "time"

// Clock returns the current time.
type Clock func() time.Time

// Plan is a purchased tier.
type Plan string

// The plans.
const (
	PlanFree Plan = "free"
	PlanPro  Plan = "pro"
	PlanMax  Plan = "max"
)

// Entitlement is a plan and its expiry, which is nil for a plan that does not expire.
type Entitlement struct {
	Plan      Plan       `db:"plan"`
	ExpiresAt *time.Time `db:"plan_expires_at"`
}

// Account is a user. Email is nil unless the address was verified.
type Account struct {
	ID    string  `db:"id"`
	Email *string `db:"email"`
	Entitlement
	ProUntil              *time.Time `db:"pro_until"`
	InviteCode            *string    `db:"invite_code"`
	CreditedReferralCount int        `db:"credited_referral_count"`
	HasClaimedReferral    bool       `db:"has_claimed_referral"`
	CreatedAt             time.Time  `db:"created_at"`
}

// EntitlementAt returns the entitlement in force at now: the free plan once it has expired.
func (a Account) EntitlementAt(now time.Time) Entitlement {
	if a.ExpiresAt != nil && !a.ExpiresAt.After(now) {
		return Entitlement{Plan: PlanFree}
	}
	return a.Entitlement
}

// Provider is an identity provider.
type Provider string

// The identity providers.
const (
	ProviderApple  Provider = "apple"
	ProviderGoogle Provider = "google"
)

// Identity is a user as an identity provider knows them.
type Identity struct {
	Provider Provider
	Subject  string
	// Email is normalized, and nil unless the provider vouches for the address.
	Email *string
	// EncryptedRefreshToken is nil unless Apple issued a refresh token for this sign-in.
	EncryptedRefreshToken []byte
}

// Language is a language that the server writes e-mails and pages in.
type Language string

// The supported languages.
const (
	Portuguese Language = "pt-BR"
	English    Language = "en"
)
