package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/mail"
)

const (
	codeLifetime = 10 * time.Minute
	// codeValueCount is the number of six-digit codes.
	codeValueCount = 1_000_000
	// rollbackTimeout bounds the deletion of a code that could not be queued.
	rollbackTimeout = 5 * time.Second
)

// RequestCode mails a new code to email. Its result does not depend on whether the address is registered.
// It returns ErrInvalidEmail, ErrTooManyRequests or ErrMailUnavailable.
func (s *Service) RequestCode(ctx context.Context, email string) error {
	owner, err := s.parseEmail(email)
	if err != nil {
		return err
	}
	isRegistered, err := s.registrations.IsRegistered(ctx, owner.email)
	if err != nil {
		return err
	}
	_, isStaff := s.staff.GetRole(owner.email)
	isKnown := isRegistered || isStaff

	code, err := generateCode()
	if err != nil {
		return err
	}
	stored, err := s.storeCode(ctx, owner, code, isKnown)
	if err != nil {
		return err
	}

	// Redis is contacted after the commit, so that its outage cannot occupy the database connections of check-in.
	if isKnown || stored.CountsTowardMailCap {
		err = s.mailer.EnqueueCode(ctx, mail.CodeMessage{
			Recipient: owner.email, Code: code, CreatedAt: stored.CreatedAt, Lifetime: codeLifetime,
		})
	} else {
		// Past the cap no mail is sent, but an outage must fail this request as it fails a registered address's.
		err = s.mailer.Ping(ctx)
	}
	if err != nil {
		return ErrMailUnavailable.WithCause(errors.Join(err, s.deleteCode(ctx, stored.ID)))
	}
	return nil
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func (s *Service) storeCode(ctx context.Context, owner hashedEmail, code string, isKnown bool) (codeRow, error) {
	stored := codeRow{EmailHash: owner.hash, CodeHash: s.computeHash("code", owner.email, code), IsCounted: true}
	err := s.runAddressTransaction(ctx, owner, func(tx *gorm.DB, now time.Time) (err error) {
		if err := checkRequestLimits(tx, owner, now); err != nil {
			return err
		}
		if !isKnown {
			if stored.CountsTowardMailCap, err = reserveUnknownAddressMail(tx, now); err != nil {
				return err
			}
		}
		stored.CreatedAt = now
		return tx.Create(&stored).Error
	})
	return stored, err
}

// deleteCode restores the quota and the earlier codes of the address, also if ctx has expired.
func (s *Service) deleteCode(ctx context.Context, id int64) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), rollbackTimeout)
	defer cancel()
	return s.db.WithContext(ctx).Where("id = ?", id).Delete(&codeRow{}).Error
}
