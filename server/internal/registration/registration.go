// Package registration stores orders, combines them into people and imports registration lists.
package registration

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"strings"
	"time"

	"congressagenda/internal/content"
)

// DefaultCategory is the category of a new registration that has none.
const DefaultCategory = "Attendee"

// Status is the payment state of a registration.
type Status string

// The statuses.
const (
	StatusConfirmed      Status = "confirmed"
	StatusPendingPayment Status = "pending_payment"
	StatusCancelled      Status = "cancelled"
)

// Statuses lists every Status, best first.
var Statuses = []Status{StatusConfirmed, StatusPendingPayment, StatusCancelled}

// Field is the JSON name of a field of a Registration, and the Path of an error detail about it.
type Field string

// The fields.
const (
	FieldRegistrationID Field = "registrationId"
	FieldFullName       Field = "fullName"
	FieldEmail          Field = "email"
	FieldCategory       Field = "category"
	FieldProducts       Field = "products"
	FieldStatus         Field = "status"
	FieldBadgeCode      Field = "badgeCode"
)

// Fields holds the editable values of a registration.
type Fields struct {
	FullName string   `json:"fullName"`
	Email    string   `json:"email,omitempty"`
	Category string   `json:"category"`
	Products Products `json:"products"`
	Status   Status   `json:"status"`
	// BadgeCode may be empty in an input: a new registration then gets a derived code, and a stored one keeps its code.
	BadgeCode string `json:"badgeCode"`
}

// Registration is one order.
type Registration struct {
	RegistrationID string `json:"registrationId"`
	Fields
	// Attendance has at most one entry per event day, in day order.
	Attendance []Attendance `json:"attendance"`
}

// Attendance is the earliest accepted scan of an event day.
type Attendance struct {
	Day int `json:"day"`
	// CheckedInAt is in the event's time zone.
	CheckedInAt time.Time `json:"checkedInAt"`
}

// GetCheckInTime returns the attendance time of an event day, and whether there is one.
func (r Registration) GetCheckInTime(day int) (time.Time, bool) {
	for _, attendance := range r.Attendance {
		if attendance.Day == day {
			return attendance.CheckedInAt, true
		}
	}
	return time.Time{}, false
}

// Products is a set of product kinds. A stored value is in the order of content.ProductKinds.
type Products []content.ProductKind

// HasCongress reports whether the set includes the congress itself.
func (p Products) HasCongress() bool {
	return slices.Contains(p, content.ProductKindCongress)
}

// String returns the kinds separated by commas.
func (p Products) String() string {
	names := make([]string, len(p))
	for index, kind := range p {
		names[index] = string(kind)
	}
	return strings.Join(names, ",")
}

// Value implements driver.Valuer.
func (p Products) Value() (driver.Value, error) {
	return p.String(), nil
}

// Scan implements sql.Scanner.
func (p *Products) Scan(value any) error {
	text, ok := value.(string)
	if !ok {
		return fmt.Errorf("scan products: expected string, received %T", value)
	}
	*p = nil
	for name := range strings.SplitSeq(text, ",") {
		*p = append(*p, content.ProductKind(name))
	}
	return nil
}

// sortProducts returns the distinct kinds of products in the order of content.ProductKinds.
func sortProducts(products Products) Products {
	sorted := slices.Clone(products)
	slices.SortFunc(sorted, func(a, b content.ProductKind) int {
		return slices.Index(content.ProductKinds, a) - slices.Index(content.ProductKinds, b)
	})
	return slices.Compact(sorted)
}
