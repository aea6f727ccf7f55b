package registration

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Delete erases a registration, or returns ErrNotFound. Its scans move to another registration of the same person,
// and are erased if there is none.
func (s *Service) Delete(ctx context.Context, registrationID string) error {
	if !IsPlainText(registrationID) {
		return ErrNotFound
	}
	return s.runWriteTransaction(ctx, func(tx *gorm.DB) error {
		// The row lock makes a concurrent scan fail its foreign key check and retry, instead of being deleted by the cascade.
		stored, err := findRow(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}), registrationID)
		if err != nil {
			return err
		}
		if stored == nil {
			return ErrNotFound
		}
		if err := reassignScans(tx, stored); err != nil {
			return err
		}
		return tx.Where("registration_id = ?", registrationID).Delete(&registrationRow{}).Error
	})
}

// reassignScans moves the scans of source to the oldest other registration of its person, if there is one.
func reassignScans(tx *gorm.DB, source *registrationRow) error {
	var targetIDs []string
	err := tx.Model(&registrationRow{}).Where("person_key = ? AND registration_id <> ?", source.PersonKey, source.RegistrationID).
		Order("sequence").Limit(1).Pluck("registration_id", &targetIDs).Error
	if err != nil || len(targetIDs) == 0 {
		return err
	}
	// Both registrations have an admission on one date if they were two people when they were scanned. The index
	// scans_one_admission allows one, so the other becomes already_checked_in, which also counts as attendance.
	return tx.Exec(`UPDATE scans SET registration_id = @target, result = CASE
		WHEN result = 'admitted' AND attendance_date IN
			(SELECT attendance_date FROM scans WHERE registration_id = @target AND result = 'admitted')
		THEN 'already_checked_in' ELSE result END
		WHERE registration_id = @source`,
		map[string]any{"source": source.RegistrationID, "target": targetIDs[0]}).Error
}
