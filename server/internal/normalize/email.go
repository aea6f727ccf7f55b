// Package normalize converts user-supplied text to the canonical forms that are stored and compared.
package normalize

import (
	"net/mail"
	"strings"
	"unicode"
)

const maxEmailLength = 254

// Email returns address trimmed and in lower case.
func Email(address string) string {
	return strings.ToLower(Trim(address))
}

// IsValidEmail reports whether address is a single bare address (no display name) with a dotted domain.
func IsValidEmail(address string) bool {
	if len(address) > maxEmailLength || strings.ContainsFunc(address, isInvisible) {
		return false
	}
	parsed, err := mail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return false
	}
	_, domain, _ := strings.Cut(address, "@")
	return strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
}

func isInvisible(character rune) bool {
	return isPadding(character) || unicode.IsControl(character)
}
