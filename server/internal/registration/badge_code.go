package registration

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"math/big"
)

const badgeCodeDigitCount = 24

var badgeCodeModulus = new(big.Int).Exp(big.NewInt(10), big.NewInt(badgeCodeDigitCount), nil)

// deriveBadgeCode returns 24 digits that depend only on secret and registrationID, so issued badges survive a
// database rebuild. Digits give the coarsest QR code, and a scanner types them correctly in any keyboard layout.
func deriveBadgeCode(secret []byte, registrationID string) string {
	mac := hmac.New(sha256.New, secret)
	mac.Write([]byte(registrationID))
	number := new(big.Int).SetBytes(mac.Sum(nil))
	return fmt.Sprintf("%0*d", badgeCodeDigitCount, number.Mod(number, badgeCodeModulus))
}
