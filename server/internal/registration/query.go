package registration

import (
	"context"
	"database/sql"
	"fmt"
	"slices"
	"time"
)

// keyedRegistration is a Registration with the key of its person. Its Attendance has only the scans that are stored
// under its own ID.
type keyedRegistration struct {
	Registration
	personKey string
}

const selectRegistrations = `SELECT registration_id, full_name, email, category, products, status, badge_code, person_key,
	(SELECT min(scanned_at) FROM scans WHERE registration_id = r.registration_id AND attendance_date = NULLIF(?, '')::date),
	(SELECT min(scanned_at) FROM scans WHERE registration_id = r.registration_id AND attendance_date = NULLIF(?, '')::date)
	FROM registrations r `

// queryRegistrations reads registrations with their attendance in one round trip. clauses follows the FROM clause.
func (s *Service) queryRegistrations(ctx context.Context, clauses string, arguments ...any) ([]keyedRegistration, error) {
	event, location := s.GetEvent()
	dates := []any{event.StartDate, event.EndDate}
	rows, err := s.db.WithContext(ctx).Raw(selectRegistrations+clauses, slices.Concat(dates, arguments)...).Rows()
	if err != nil {
		return nil, fmt.Errorf("query registrations: %w", err)
	}
	defer func() { _ = rows.Close() }()

	var registrations []keyedRegistration
	for rows.Next() {
		registration, err := scanRegistration(rows, location)
		if err != nil {
			return nil, fmt.Errorf("scan registration: %w", err)
		}
		registrations = append(registrations, registration)
	}
	return registrations, rows.Err()
}

func scanRegistration(rows *sql.Rows, location *time.Location) (keyedRegistration, error) {
	var result keyedRegistration
	var checkInTimes [2]sql.NullTime
	err := rows.Scan(&result.RegistrationID, &result.FullName, &result.Email, &result.Category, &result.Products,
		&result.Status, &result.BadgeCode, &result.personKey, &checkInTimes[0], &checkInTimes[1])

	result.Attendance = []Attendance{}
	for index, checkInTime := range checkInTimes {
		if checkInTime.Valid {
			result.Attendance = append(result.Attendance, Attendance{Day: index + 1, CheckedInAt: checkInTime.Time.In(location)})
		}
	}
	return result, err
}

// queryWithPersonAttendance is queryRegistrations with the attendance of each registration's person.
func (s *Service) queryWithPersonAttendance(ctx context.Context, clauses string, arguments ...any) ([]Registration, error) {
	selected, err := s.queryRegistrations(ctx, clauses, arguments...)
	if err != nil {
		return nil, err
	}
	related, err := s.queryRegistrations(ctx,
		"WHERE person_key IN (SELECT person_key FROM registrations "+clauses+")", arguments...)
	if err != nil {
		return nil, err
	}

	attendanceByPersonKey := map[string][]Attendance{}
	for _, registration := range related {
		key := registration.personKey
		attendanceByPersonKey[key] = append(attendanceByPersonKey[key], registration.Attendance...)
	}
	registrations := make([]Registration, len(selected))
	for index, registration := range selected {
		registrations[index] = registration.Registration
		registrations[index].Attendance = selectEarliestPerDay(attendanceByPersonKey[registration.personKey])
	}
	return registrations, nil
}
