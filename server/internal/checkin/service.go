package checkin

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
)

// maxAttemptCount bounds the decisions about one scan. A further one is needed only after a concurrent admission or
// deletion of the same person.
const maxAttemptCount = 3

// Service records scans and reports on them.
type Service struct {
	db            *gorm.DB
	registrations *registration.Service
	now           func() time.Time
}

// NewService returns a Service that identifies people through registrations.
func NewService(db *gorm.DB, registrations *registration.Service, now func() time.Time) *Service {
	return &Service{db: db, registrations: registrations, now: now}
}

// RecordScan decides scan and returns the answer after it is committed. A repeated ScanID returns its first answer.
//
// The usual path is two statements without a lock: one reads the person and one inserts the scan. A unique index
// refuses the second of two concurrent admissions, which is then decided again.
func (s *Service) RecordScan(ctx context.Context, scan Scan) (Answer, error) {
	scan = normalizeScan(scan, s.now())
	if err := validateScan(scan); err != nil {
		return Answer{}, err
	}

	for range maxAttemptCount {
		decided, err := s.decideScan(ctx, scan)
		if err != nil {
			return Answer{}, err
		}
		isInserted, err := s.insertScan(ctx, decided)
		if err != nil {
			return Answer{}, err
		}
		if isInserted {
			return decided.Answer, nil
		}

		previous, err := s.queryScans(ctx, s.db.Where("scan_id = ?", scan.ScanID))
		if err != nil {
			return Answer{}, err
		}
		if len(previous) > 0 {
			return previous[0].Answer, nil
		}
	}
	return Answer{}, fmt.Errorf("record scan: insert conflicted %d times", maxAttemptCount)
}

func (s *Service) decideScan(ctx context.Context, scan Scan) (decidedScan, error) {
	event, location := s.registrations.GetEvent()
	decided := decidedScan{scanID: scan.ScanID, RecordedScan: RecordedScan{ScannedAt: scan.ScannedAt.In(location)}}

	person, err := s.getPerson(ctx, scan)
	if errors.Is(err, registration.ErrNotFound) {
		decided.Result = ResultUnknownBadge
		return decided, nil
	}
	if err != nil {
		return decidedScan{}, err
	}
	// Every badge code of a person resolves to the same ID, on which the unique index admits them once.
	decided.registrationID = person.RegistrationID
	decided.Answer = decideAnswer(person, event.GetDay(decided.ScannedAt), decided.ScannedAt)
	return decided, nil
}

func (s *Service) getPerson(ctx context.Context, scan Scan) (registration.Person, error) {
	if scan.BadgeCode != "" {
		return s.GetPersonByScannedCode(ctx, scan.BadgeCode)
	}
	return s.registrations.GetPersonByRegistrationID(ctx, scan.RegistrationID)
}

// GetPersonByScannedCode returns the person who has the badge code that a scanner typed, or registration.ErrNotFound.
// Some Arabic keyboard layouts type Arabic-Indic digits, so an unknown code is looked up again with ASCII digits.
func (s *Service) GetPersonByScannedCode(ctx context.Context, code string) (registration.Person, error) {
	person, err := s.registrations.GetPersonByBadgeCode(ctx, code)
	if errors.Is(err, registration.ErrNotFound) {
		if asciiCode := normalize.Digits(code); asciiCode != code {
			return s.registrations.GetPersonByBadgeCode(ctx, asciiCode)
		}
	}
	return person, err
}
