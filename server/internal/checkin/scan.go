// Package checkin decides and records the scans at the door.
package checkin

import (
	"time"
	"unicode/utf8"

	"congressagenda/internal/apperror"
	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
)

const maxScanIDLength = 200

// ErrInvalid is the error for a Scan that cannot be recorded. An unreadable badge is not an error but a Result.
var ErrInvalid = apperror.New(apperror.KindInvalid, "invalid_scan", "The scan has errors, so it was not recorded.")

// Result is the decision about a scan.
type Result string

// The results.
const (
	ResultAdmitted                 Result = "admitted"
	ResultAlreadyCheckedIn         Result = "already_checked_in"
	ResultPendingPayment           Result = "pending_payment"
	ResultCancelled                Result = "cancelled"
	ResultNotRegisteredForCongress Result = "not_registered_for_congress"
	ResultNotEventDay              Result = "not_event_day"
	ResultUnknownBadge             Result = "unknown_badge"
)

// IsAccepted reports whether a scan with this result counts as attendance.
func (r Result) IsAccepted() bool {
	return r == ResultAdmitted || r == ResultAlreadyCheckedIn
}

// Scan is one presentation at the door. It has either BadgeCode or RegistrationID.
type Scan struct {
	BadgeCode      string `json:"badgeCode"`
	RegistrationID string `json:"registrationId"`
	// ScanID is the idempotency key that the scanner chooses.
	ScanID string `json:"scanId"`
	// ScannedAt defaults to the current time.
	ScannedAt time.Time `json:"scannedAt"`
}

// Answer is the reply to a Scan.
type Answer struct {
	Result Result `json:"result"`
	// CheckedInAt is the day's earliest accepted scan in the event's time zone. It is zero for a refused scan.
	CheckedInAt time.Time `json:"checkedInAt,omitzero"`
	// Attendee is nil for ResultUnknownBadge.
	Attendee *Attendee `json:"attendee,omitempty"`
}

// Attendee is what the door may know about a person.
type Attendee struct {
	FullName string                `json:"fullName"`
	Category string                `json:"category"`
	Products registration.Products `json:"products"`
}

// normalizeScan truncates the time to seconds, so that an answer equals its stored copy.
func normalizeScan(scan Scan, now time.Time) Scan {
	scan.BadgeCode = normalize.Trim(scan.BadgeCode)
	scan.RegistrationID = normalize.Trim(scan.RegistrationID)
	scan.ScanID = normalize.Trim(scan.ScanID)
	if scan.ScannedAt.IsZero() {
		scan.ScannedAt = now
	}
	scan.ScannedAt = scan.ScannedAt.Truncate(time.Second)
	return scan
}

func validateScan(scan Scan) error {
	var details apperror.Collector
	if (scan.BadgeCode == "") == (scan.RegistrationID == "") {
		details.Addf("badgeCode", "Exactly one of badgeCode and registrationId is required.")
	}
	if scan.ScanID == "" || utf8.RuneCountInString(scan.ScanID) > maxScanIDLength || !registration.IsPlainText(scan.ScanID) {
		details.Addf("scanId", "scanId must have 1 to %d characters and no control characters.", maxScanIDLength)
	}
	return details.Err(ErrInvalid.Code, ErrInvalid.Message)
}

// decideAnswer returns the answer for person at scannedAt, which is on event day day, or on none if day is 0.
// A defect of the registration takes precedence over the date, so that a rehearsal reveals it.
func decideAnswer(person registration.Person, day int, scannedAt time.Time) Answer {
	answer := Answer{Attendee: &Attendee{FullName: person.FullName, Category: person.Category, Products: person.Products}}
	firstTime, hasCheckedIn := person.GetCheckInTime(day)
	switch {
	case person.Status == registration.StatusCancelled:
		answer.Result = ResultCancelled
	case person.Status == registration.StatusPendingPayment:
		answer.Result = ResultPendingPayment
	case !person.Products.HasCongress():
		answer.Result = ResultNotRegisteredForCongress
	case day == 0:
		answer.Result = ResultNotEventDay
	case !hasCheckedIn:
		answer.Result, answer.CheckedInAt = ResultAdmitted, scannedAt
	case scannedAt.Before(firstTime):
		// A late upload moves the attendance time back.
		answer.Result, answer.CheckedInAt = ResultAlreadyCheckedIn, scannedAt
	default:
		answer.Result, answer.CheckedInAt = ResultAlreadyCheckedIn, firstTime
	}
	return answer
}
