package checkin

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"

	"congressagenda/internal/database"
)

// RecordedScan is an entry of the scan log.
type RecordedScan struct {
	Answer
	// ScannedAt is in the event's time zone.
	ScannedAt time.Time
}

// decidedScan is a scan that is ready to be stored.
type decidedScan struct {
	RecordedScan
	scanID string
	// registrationID is empty for an unknown badge.
	registrationID string
}

// insertScan reports false if the scan ID is already stored, or if the person was admitted or deleted after the decision.
func (s *Service) insertScan(ctx context.Context, scan decidedScan) (bool, error) {
	attendeeJSON, err := json.Marshal(scan.Attendee)
	if err != nil {
		return false, fmt.Errorf("encode attendee: %w", err)
	}
	var attendanceDate string
	if scan.Result.IsAccepted() {
		attendanceDate = scan.ScannedAt.Format(time.DateOnly)
	}
	// pgx encodes a plain string faster than an sql.NullString.
	result := s.db.WithContext(ctx).Exec(`INSERT INTO scans
		(scan_id, registration_id, scanned_at, attendance_date, result, checked_in_at, attendee)
		VALUES (?, NULLIF(?, ''), ?, NULLIF(?, '')::date, ?, ?, ?) ON CONFLICT DO NOTHING`,
		scan.scanID,
		scan.registrationID,
		scan.ScannedAt,
		attendanceDate,
		string(scan.Result),
		sql.NullTime{Time: scan.CheckedInAt, Valid: scan.Result.IsAccepted()},
		string(attendeeJSON),
	)
	if database.IsForeignKeyViolation(result.Error) {
		return false, nil
	}
	return result.RowsAffected == 1, result.Error
}

// queryScans returns the scans that query selects.
func (s *Service) queryScans(ctx context.Context, query *gorm.DB) ([]RecordedScan, error) {
	var rows []struct {
		ScannedAt   time.Time
		Result      Result
		CheckedInAt sql.NullTime
		Attendee    *Attendee `gorm:"serializer:json"`
	}
	if err := query.WithContext(ctx).Table("scans").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("query scans: %w", err)
	}

	_, location := s.registrations.GetEvent()
	scans := make([]RecordedScan, len(rows))
	for index, row := range rows {
		scans[index] = RecordedScan{Answer: Answer{Result: row.Result, Attendee: row.Attendee}, ScannedAt: row.ScannedAt.In(location)}
		if row.CheckedInAt.Valid {
			scans[index].CheckedInAt = row.CheckedInAt.Time.In(location)
		}
	}
	return scans, nil
}
