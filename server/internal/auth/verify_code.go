package auth

import (
	"context"
	"crypto/hmac"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/normalize"
)

const (
	// validCodeCount is the number of newest codes that are valid. It is above 1 because mail can arrive late.
	validCodeCount = 2
	// maxWrongAttemptsPerCode wrong attempts consume every code that existed during all of them.
	maxWrongAttemptsPerCode = 5
)

// verifyCode consumes code and returns the normalized email whose ownership it proves.
func (s *Service) verifyCode(ctx context.Context, email, code string) (string, error) {
	owner, err := s.parseEmail(email)
	if err != nil {
		return "", err
	}
	digits := strings.Join(strings.Fields(normalize.Digits(normalize.Trim(code))), "")
	codeHash := s.computeHash("code", owner.email, digits)

	// A wrong attempt must be committed, so it is not an error of the transaction.
	var isValid bool
	err = s.runAddressTransaction(ctx, owner, func(tx *gorm.DB, now time.Time) (err error) {
		if err := checkWrongAttemptLimit(tx, owner, now); err != nil {
			return err
		}
		isValid, err = consumeCode(tx, owner, codeHash, now)
		return err
	})
	if err != nil {
		return "", err
	}
	if !isValid {
		return "", ErrInvalidCode
	}
	return owner.email, nil
}

// consumeCode reports whether codeHash matches a valid code, and records the success or the wrong attempt.
func consumeCode(tx *gorm.DB, owner hashedEmail, codeHash []byte, now time.Time) (bool, error) {
	var codes []codeRow
	if err := tx.Where("email_hash = ?", owner.hash).Order("id DESC").Find(&codes).Error; err != nil {
		return false, err
	}
	index := slices.IndexFunc(codes, func(code codeRow) bool { return hmac.Equal(code.CodeHash, codeHash) })
	if index < 0 {
		return false, recordWrongAttempt(tx, owner, now)
	}
	// A used or expired code is refused, but it is not a guess: a repeated request must not lock its owner out.
	if index >= validCodeCount || codes[index].IsConsumed || now.Sub(codes[index].CreatedAt) >= codeLifetime {
		return false, nil
	}
	return true, tx.Model(&codeRow{}).Where("email_hash = ?", owner.hash).Update("is_consumed", true).Error
}

func recordWrongAttempt(tx *gorm.DB, owner hashedEmail, now time.Time) error {
	err := tx.Exec(`UPDATE sign_in_codes
		SET wrong_attempt_count = wrong_attempt_count + 1, is_consumed = wrong_attempt_count + 1 >= ?
		WHERE email_hash = ? AND NOT is_consumed`, maxWrongAttemptsPerCode, owner.hash).Error
	if err != nil {
		return err
	}
	return tx.Create(&wrongAttemptRow{EmailHash: owner.hash, AttemptedAt: now}).Error
}
