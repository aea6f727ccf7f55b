package registration

import (
	"context"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"congressagenda/internal/normalize"
)

// upsertBatchSize keeps a statement under PostgreSQL's limit of 65,535 parameters.
const upsertBatchSize = 1000

// registrationRow is a record of the registrations table.
type registrationRow struct {
	RegistrationID string `gorm:"primaryKey"`
	Fields         `gorm:"embedded"`
	SourceFields   Fields `gorm:"serializer:json"`
	PersonKey      string
	SearchText     string
}

func (registrationRow) TableName() string {
	return "registrations"
}

func newRegistrationRow(registrationID string, fields, sourceFields Fields) *registrationRow {
	searchTerms := []string{
		normalize.PersonNameKey(fields.FullName),
		normalize.SearchKey(fields.FullName + " " + fields.Email + " " + registrationID),
	}
	return &registrationRow{
		RegistrationID: registrationID,
		Fields:         fields,
		SourceFields:   sourceFields,
		PersonKey:      getPersonKey(registrationID, fields),
		SearchText:     strings.Join(searchTerms, " "),
	}
}

// runWriteTransaction runs write in a transaction that excludes every other registration write on any instance,
// so that what it has read, such as the holders of a badge code, stays true until it commits. Scans are not blocked.
func (s *Service) runWriteTransaction(ctx context.Context, write func(tx *gorm.DB) error) error {
	return s.writeLock.RunTransaction(ctx, s.db, write)
}

// findRow returns nil if there is no registration with registrationID.
func findRow(tx *gorm.DB, registrationID string) (*registrationRow, error) {
	var rows []*registrationRow
	if err := tx.Where("registration_id = ?", registrationID).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return rows[0], nil
}

// upsertRows inserts new rows in slice order, which defines their age.
func upsertRows(tx *gorm.DB, rows []*registrationRow) error {
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "registration_id"}},
		DoUpdates: clause.AssignmentColumns([]string{
			"full_name", "email", "category", "products", "status", "badge_code", "source_fields", "person_key", "search_text",
		}),
	}).CreateInBatches(rows, upsertBatchSize).Error
}
