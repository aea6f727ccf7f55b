// Package auth signs attendees and staff in with emailed one-time codes. Its limits are kept in PostgreSQL, so they
// hold across instances.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"strings"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/mail"
	"congressagenda/internal/normalize"
)

// Mailer queues codes for delivery. *mail.Queue implements it.
type Mailer interface {
	EnqueueCode(ctx context.Context, message mail.CodeMessage) error
	Ping(ctx context.Context) error
}

// RegistrationSource tells which addresses are registered. *registration.Service implements it.
type RegistrationSource interface {
	IsRegistered(ctx context.Context, email string) (bool, error)
}

// Options configures a Service.
type Options struct {
	DB            *gorm.DB
	Mailer        Mailer
	Registrations RegistrationSource
	Staff         Staff
	// Secret signs tokens and keys the hashes of addresses and codes.
	Secret string
	// Now is the clock of codes and limits. Tokens use the system clock, which the JWT middleware checks them against.
	Now func() time.Time
}

// Service issues and verifies codes and tokens.
type Service struct {
	db            *gorm.DB
	mailer        Mailer
	registrations RegistrationSource
	staff         Staff
	secret        []byte
	now           func() time.Time
}

// NewService returns a Service. Call its DeleteExpired periodically.
func NewService(options Options) *Service {
	return &Service{
		db: options.DB, mailer: options.Mailer, registrations: options.Registrations, staff: options.Staff,
		secret: []byte(options.Secret), now: options.Now,
	}
}

// hashedEmail is a normalized, valid email with its keyed hash.
type hashedEmail struct {
	email string
	hash  []byte
}

func (s *Service) parseEmail(email string) (hashedEmail, error) {
	email = normalize.Email(email)
	if !normalize.IsValidEmail(email) {
		return hashedEmail{}, ErrInvalidEmail
	}
	return hashedEmail{email: email, hash: s.computeHash("email", email)}, nil
}

// computeHash returns the HMAC of parts, whose first element names the purpose. The NUL separator occurs in no JWT,
// so a hash is never a token signature.
func (s *Service) computeHash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return mac.Sum(nil)
}

// runAddressTransaction runs work in a transaction that excludes every other one for the address, on any instance.
// work receives the time at which the lock was acquired.
func (s *Service) runAddressTransaction(ctx context.Context, owner hashedEmail, work func(tx *gorm.DB, now time.Time) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockKey := int64(binary.BigEndian.Uint64(owner.hash) >> 1)
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockKey).Error; err != nil {
			return err
		}
		return work(tx, s.now())
	})
}
