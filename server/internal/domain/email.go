package domain

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"
	"golang.org/x/text/unicode/norm"
)

// Limits from RFC 5321, in bytes.
const (
	maxEmailLength     = 254
	maxLocalPartLength = 64
)

var hostProfile = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true))

// NormalizeEmail returns the form of an address that identifies an account: trimmed, lowercase,
// in Unicode NFC and with an ASCII host. Accents in the local part are significant.
func NormalizeEmail(input string) (string, error) {
	localPart, host, _ := strings.Cut(strings.TrimSpace(input), "@")
	localPart = norm.NFC.String(strings.ToLower(localPart))
	if len(localPart) > maxLocalPartLength || strings.ContainsFunc(input, isInvalidInEmail) {
		return "", ErrInvalidEmail
	}
	host, err := hostProfile.ToASCII(host)
	if err != nil || !strings.Contains(host, ".") {
		return "", ErrInvalidEmail
	}
	email := localPart + "@" + host
	// The comparison refuses display names, comments and quoting, which ParseAddress accepts.
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email || len(email) > maxEmailLength {
		return "", ErrInvalidEmail
	}
	return email, nil
}

func isInvalidInEmail(character rune) bool {
	isWhitespace := strings.ContainsRune(" \t\r\n", character)
	return character == unicode.ReplacementChar || !isWhitespace && !unicode.IsPrint(character)
}

// IsGmailAddress reports whether Gmail hosts the normalized address.
func IsGmailAddress(email string) bool {
	return strings.HasSuffix(email, "@gmail.com") || strings.HasSuffix(email, "@googlemail.com")
}

// IsSameMailbox reports whether two normalized addresses differ only by a +tag or by Gmail's dots.
func IsSameMailbox(first, second string) bool {
	return RemoveAlias(first) == RemoveAlias(second)
}

// RemoveAlias returns the mailbox of a normalized address: no +tag, and no dots at Gmail.
func RemoveAlias(email string) string {
	localPart, host, _ := strings.Cut(email, "@")
	localPart, _, _ = strings.Cut(localPart, "+")
	if IsGmailAddress(email) {
		return strings.ReplaceAll(localPart, ".", "") + "@gmail.com"
	}
	return localPart + "@" + host
}
