package domain

import (
	"regexp"
	"strings"
	"time"
	"unicode"
)

// ReferralDays is the Pro time that a referral grants to each account.
const ReferralDays = 30

const (
	maxReferralsPerInviter = 12
	referralClaimWindow    = 7 * 24 * time.Hour
)

// The alphabet omits 0, 1, I, L and O, which are easy to confuse.
var inviteCodePattern = regexp.MustCompile(`^[ABCDEFGHJKMNPQRSTUVWXYZ23456789]{8}$`)

// Referral is a credited invitation.
type Referral struct {
	Code        string
	InviterID   string
	InviteeID   string
	DaysGranted int
	CreditedAt  time.Time
	// InviteeMailboxDigest identifies the invitee across aliases and account deletions.
	InviteeMailboxDigest []byte
}

// ParseInviteCode reads a typed invite code, ignoring case, spaces and hyphens.
func ParseInviteCode(input string) (code string, isValid bool) {
	code = strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
	return code, inviteCodePattern.MatchString(code)
}

// IsInClaimWindow reports whether the account is new enough at now to claim an invite code.
func IsInClaimWindow(invitee Account, now time.Time) bool {
	return now.Sub(invitee.CreatedAt) <= referralClaimWindow
}

// CheckInvitee returns the reason why the account cannot claim any invite code at now, or nil.
func CheckInvitee(invitee Account, now time.Time) error {
	switch {
	case invitee.HasClaimedReferral:
		return ErrReferralAlreadyClaimed
	case !IsInClaimWindow(invitee, now):
		return ErrReferralWindowExpired
	case invitee.Email == nil:
		return ErrReferralEmailUnverified
	}
	return nil
}

// CheckReferral returns the reason why invitee cannot claim the code of inviter at now, or nil.
func CheckReferral(inviter, invitee Account, now time.Time) error {
	if err := CheckInvitee(invitee, now); err != nil {
		return err
	}
	switch {
	// This also refuses the account's own code, since an eligible invitee has an address.
	case inviter.Email != nil && IsSameMailbox(*inviter.Email, *invitee.Email):
		return ErrReferralSelfInvite
	case inviter.CreditedReferralCount >= maxReferralsPerInviter:
		return ErrReferralLimitReached
	}
	return nil
}

// ExtendProUntil returns the account's proUntil after a referral. The days start when the Pro time
// that the account already has runs out.
func ExtendProUntil(account Account, now time.Time) time.Time {
	start := now
	for _, end := range []*time.Time{account.ProUntil, account.ExpiresAt} {
		if end != nil && end.After(start) {
			start = *end
		}
	}
	return start.AddDate(0, 0, ReferralDays)
}
