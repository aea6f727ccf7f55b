package checkin

import (
	"context"
	"time"

	"congressagenda/internal/content"
	"congressagenda/internal/registration"
)

// Arrivals is the progress of today's check-in. Its counts are of people, not of registrations or scans.
type Arrivals struct {
	// Day is today's event day, or 0 on any other date.
	Day          int
	ArrivedCount int
	// ExpectedCount is the number of people with a confirmed registration for the congress.
	ExpectedCount int
}

// CountArrivals returns the arrivals of the current date in the event's time zone.
func (s *Service) CountArrivals(ctx context.Context) (Arrivals, error) {
	event, location := s.registrations.GetEvent()
	now := s.now().In(location)
	arrivals := Arrivals{Day: event.GetDay(now)}
	err := s.db.WithContext(ctx).Raw(`SELECT
		(SELECT count(DISTINCT person_key) FROM scans JOIN registrations USING (registration_id) WHERE attendance_date = ?),
		(SELECT count(DISTINCT person_key) FROM registrations WHERE status = ? AND ? = ANY (string_to_array(products, ',')))`,
		now.Format(time.DateOnly), registration.StatusConfirmed, content.ProductKindCongress,
	).Row().Scan(&arrivals.ArrivedCount, &arrivals.ExpectedCount)
	return arrivals, err
}

// ListRecentScans returns the last limit scans that the server received, newest first.
func (s *Service) ListRecentScans(ctx context.Context, limit int) ([]RecordedScan, error) {
	return s.queryScans(ctx, s.db.Order("sequence DESC").Limit(limit))
}
