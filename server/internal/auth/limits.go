package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
)

// rateLimit allows maxCount events in any period of the length window.
type rateLimit struct {
	maxCount int
	window   time.Duration
}

var (
	resendLimit       = rateLimit{maxCount: 1, window: 30 * time.Second}
	requestLimit      = rateLimit{maxCount: 5, window: time.Hour}
	wrongAttemptLimit = rateLimit{maxCount: 10, window: 24 * time.Hour}
	// unknownAddressLimit is the total for all addresses that are neither registered nor staff.
	unknownAddressLimit = rateLimit{maxCount: 2000, window: time.Hour}
)

// getDelay returns the time until the limit allows another event, or 0. eventTimes is sorted newest first.
func (l rateLimit) getDelay(eventTimes []time.Time, now time.Time) time.Duration {
	if len(eventTimes) < l.maxCount {
		return 0
	}
	return max(0, eventTimes[l.maxCount-1].Add(l.window).Sub(now))
}

func checkRequestLimits(tx *gorm.DB, owner hashedEmail, now time.Time) error {
	var requestTimes []time.Time
	err := tx.Model(&codeRow{}).Where("email_hash = ? AND is_counted", owner.hash).
		Order("id DESC").Limit(requestLimit.maxCount).Pluck("created_at", &requestTimes).Error
	if err != nil {
		return err
	}
	if delay := max(resendLimit.getDelay(requestTimes, now), requestLimit.getDelay(requestTimes, now)); delay > 0 {
		return ErrTooManyRequests.WithRetryAfter(delay)
	}
	return nil
}

func checkWrongAttemptLimit(tx *gorm.DB, owner hashedEmail, now time.Time) error {
	var attemptTimes []time.Time
	err := tx.Model(&wrongAttemptRow{}).Where("email_hash = ?", owner.hash).
		Order("attempted_at DESC").Limit(wrongAttemptLimit.maxCount).Pluck("attempted_at", &attemptTimes).Error
	if err != nil {
		return err
	}
	if delay := wrongAttemptLimit.getDelay(attemptTimes, now); delay > 0 {
		return ErrTooManyAttempts.WithRetryAfter(delay)
	}
	return nil
}

// reserveUnknownAddressMail reports whether unknownAddressLimit allows another mail. It holds a global lock until tx
// ends, so the code row that tx inserts is counted by the next caller.
func reserveUnknownAddressMail(tx *gorm.DB, now time.Time) (bool, error) {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('unknown_address_mail'))").Error; err != nil {
		return false, err
	}
	var mailCount int64
	err := tx.Model(&codeRow{}).Where("counts_toward_mail_cap AND created_at > ?", now.Add(-unknownAddressLimit.window)).
		Count(&mailCount).Error
	return int(mailCount) < unknownAddressLimit.maxCount, err
}

// ResetLimits clears the request and wrong-attempt counts of email. Its valid codes stay valid.
func (s *Service) ResetLimits(ctx context.Context, email string) error {
	owner, err := s.parseEmail(email)
	if err != nil {
		return err
	}
	return s.runAddressTransaction(ctx, owner, func(tx *gorm.DB, _ time.Time) error {
		err := tx.Model(&codeRow{}).Where("email_hash = ?", owner.hash).
			Updates(map[string]any{"is_counted": false, "wrong_attempt_count": 0}).Error
		if err != nil {
			return err
		}
		return tx.Where("email_hash = ?", owner.hash).Delete(&wrongAttemptRow{}).Error
	})
}

// DeleteExpired deletes the codes and wrong attempts that no limit counts any longer.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db, now := s.db.WithContext(ctx), s.now()
	codeRetention := max(codeLifetime, requestLimit.window, unknownAddressLimit.window)
	return errors.Join(
		db.Where("created_at <= ?", now.Add(-codeRetention)).Delete(&codeRow{}).Error,
		db.Where("attempted_at <= ?", now.Add(-wrongAttemptLimit.window)).Delete(&wrongAttemptRow{}).Error,
	)
}
