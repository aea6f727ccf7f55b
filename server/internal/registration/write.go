package registration

import (
	"context"
	"crypto/rand"
	"fmt"

	"gorm.io/gorm"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
)

const (
	generatedIDPrefix         = "DESK-"
	generatedIDCharacterCount = 8
)

var (
	// putRequirements includes the email, because a request without one would erase the stored address.
	putRequirements     = requirements{needsEmail: true, needsProducts: true}
	consoleRequirements = requirements{needsProducts: true}
)

// Record is the input for one registration.
type Record struct {
	// Row is the 1-based row number in the imported file.
	Row            int
	RegistrationID string
	Fields
}

func normalizeRecord(record Record) Record {
	record.RegistrationID = normalize.Trim(record.RegistrationID)
	record.Fields = normalizeFields(record.Fields)
	return record
}

// Put adds or updates a registration for the registration website. A field that was corrected in the console changes
// only if fields differs from the previous Put or Import. It returns ErrInvalid or ErrBadgeCodeConflict.
func (s *Service) Put(ctx context.Context, registrationID string, fields Fields) (Registration, error) {
	record := Record{RegistrationID: registrationID, Fields: fields}
	return s.saveRecord(ctx, record, putRequirements, func(stored *registrationRow, record Record) (*registrationRow, error) {
		return s.applyRecord(stored, record), nil
	})
}

// Add stores a new registration from the console, with a generated ID if registrationID is blank. It is stored as
// a correction of a pending order without an email, so a Put or Import that predates it reverts neither field.
// It returns ErrInvalid, ErrAlreadyExists or ErrBadgeCodeConflict.
func (s *Service) Add(ctx context.Context, registrationID string, fields Fields) (Registration, error) {
	if normalize.Trim(registrationID) == "" {
		registrationID = generatedIDPrefix + rand.Text()[:generatedIDCharacterCount]
	}
	record := Record{RegistrationID: registrationID, Fields: fields}
	return s.saveRecord(ctx, record, consoleRequirements, func(stored *registrationRow, record Record) (*registrationRow, error) {
		if stored != nil {
			return nil, ErrAlreadyExists.WithDetails(apperror.Detail{
				Path: string(FieldRegistrationID), Message: fmt.Sprintf("This is the registration ID of %s.", stored.FullName),
			})
		}
		added := s.applyRecord(nil, record)
		added.SourceFields.Status, added.SourceFields.Email = StatusPendingPayment, ""
		return added, nil
	})
}

// Correct changes a registration from the console. It writes only the fields in which edited differs from original,
// so it keeps a concurrent update of any other field. The written fields survive a Put or Import that repeats its
// previous values. It returns ErrInvalid, ErrNotFound or ErrBadgeCodeConflict.
func (s *Service) Correct(ctx context.Context, registrationID string, original, edited Fields) (Registration, error) {
	record := Record{RegistrationID: registrationID, Fields: edited}
	return s.saveRecord(ctx, record, consoleRequirements, func(stored *registrationRow, record Record) (*registrationRow, error) {
		if stored == nil {
			return nil, ErrNotFound
		}
		return applyCorrection(stored, mergeFields(stored.Fields, normalizeFields(original), record.Fields)), nil
	})
}

// applyRecord returns the row that results when a Put or Import brings record. stored is nil for a new registration.
func (s *Service) applyRecord(stored *registrationRow, record Record) *registrationRow {
	if stored == nil {
		fields := fillAbsentFields(record.Fields, Fields{
			Category:  DefaultCategory,
			Products:  Products{content.ProductKindCongress},
			BadgeCode: deriveBadgeCode(s.badgeSecret, record.RegistrationID),
		})
		return newRegistrationRow(record.RegistrationID, fields, fields)
	}
	incoming := fillAbsentFields(record.Fields, stored.SourceFields)
	return newRegistrationRow(record.RegistrationID, mergeFields(stored.Fields, stored.SourceFields, incoming), incoming)
}

// applyCorrection returns the row that results from a console correction, which leaves the source fields unchanged.
func applyCorrection(stored *registrationRow, fields Fields) *registrationRow {
	return newRegistrationRow(stored.RegistrationID, fillAbsentFields(fields, stored.Fields), stored.SourceFields)
}

// saveRecord validates record and stores the row that buildRow derives from it and from the stored row, which may be nil.
func (s *Service) saveRecord(
	ctx context.Context, record Record, required requirements, buildRow func(*registrationRow, Record) (*registrationRow, error),
) (Registration, error) {
	record = normalizeRecord(record)
	if details := validate(record, required); len(details) > 0 {
		return Registration{}, ErrInvalid.WithDetails(details...)
	}

	err := s.runWriteTransaction(ctx, func(tx *gorm.DB) error {
		stored, err := findRow(tx, record.RegistrationID)
		if err != nil {
			return err
		}
		next, err := buildRow(stored, record)
		if err != nil {
			return err
		}
		if err := checkBadgeCode(tx, stored, next); err != nil {
			return err
		}
		return upsertRows(tx, []*registrationRow{next})
	})
	if err != nil {
		return Registration{}, err
	}
	return s.Get(ctx, record.RegistrationID)
}

// keepsBadgeCode reports whether next has the badge code of stored, which is nil for a new registration. Such a write
// never conflicts: the code's other holders were the same person when they received it, and their name or email is
// updated one registration at a time.
func keepsBadgeCode(stored, next *registrationRow) bool {
	return stored != nil && stored.BadgeCode == next.BadgeCode
}

// checkBadgeCode returns ErrBadgeCodeConflict if next receives a badge code that another person has.
func checkBadgeCode(tx *gorm.DB, stored, next *registrationRow) error {
	if keepsBadgeCode(stored, next) {
		return nil
	}
	var holders []*registrationRow
	err := tx.Where("badge_code = ? AND registration_id <> ? AND person_key <> ?",
		next.BadgeCode, next.RegistrationID, next.PersonKey).Order("sequence").Limit(1).Find(&holders).Error
	if err != nil || len(holders) == 0 {
		return err
	}
	return ErrBadgeCodeConflict.WithDetails(describeBadgeCodeConflict(holders[0]))
}

func describeBadgeCodeConflict(holder *registrationRow) apperror.Detail {
	return apperror.Detail{
		Path: string(FieldBadgeCode),
		Message: fmt.Sprintf("This badge code belongs to registration %s, which has a different name or email.",
			holder.RegistrationID),
	}
}
