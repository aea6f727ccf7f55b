package registration

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
	"congressagenda/internal/testsupport"
)

func drawProducts(t *rapid.T) Products {
	return sortProducts(rapid.SliceOfN(rapid.SampledFrom(content.ProductKinds), 1, 3).Draw(t, "products"))
}

// drawRegistrations returns the registrations of one person, oldest first.
func drawRegistrations(t *rapid.T) []Registration {
	registrations := make([]Registration, rapid.IntRange(1, 6).Draw(t, "registrationCount"))
	for index := range registrations {
		registrations[index] = Registration{RegistrationID: fmt.Sprint("R-", index), Fields: Fields{
			BadgeCode: fmt.Sprint("B-", index), Products: drawProducts(t), Status: rapid.SampledFrom(Statuses).Draw(t, "status"),
		}}
		for day := 1; day <= 2; day++ {
			if rapid.Bool().Draw(t, "hasAttended") {
				checkedInAt := contenttest.GetEventTime(day, 8, rapid.IntRange(0, 59).Draw(t, "minute"))
				registrations[index].Attendance = append(registrations[index].Attendance, Attendance{day, checkedInAt})
			}
		}
	}
	return registrations
}

func TestPersonHasIDAndBadgeCodeOfOldestRegistrationWithBestStatus(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		registrations := drawRegistrations(t)
		expectedIndex := -1
		for _, status := range []Status{"confirmed", "pending_payment", "cancelled"} {
			if expectedIndex < 0 {
				expectedIndex = slices.IndexFunc(registrations, func(r Registration) bool { return r.Status == status })
			}
		}

		person := combinePerson(registrations)

		assert.Equal(t, registrations[expectedIndex].Status, person.Status)
		assert.Equal(t, registrations[expectedIndex].RegistrationID, person.RegistrationID)
		assert.Equal(t, registrations[expectedIndex].BadgeCode, person.BadgeCode)
	})
}

func TestPersonHasExactlyTheProductsOfRegistrationsWithTheirStatus(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		registrations := drawRegistrations(t)

		person := combinePerson(registrations)

		expected := slices.DeleteFunc(slices.Clone(content.ProductKinds), func(kind content.ProductKind) bool {
			return !slices.ContainsFunc(registrations, func(r Registration) bool {
				return r.Status == person.Status && slices.Contains(r.Products, kind)
			})
		})
		assert.Equal(t, Products(expected), person.Products)
	})
}

func TestPersonHasEarliestAttendanceOfEachDay(t *testing.T) {
	testsupport.CheckProperty(t, func(t *rapid.T) {
		registrations := drawRegistrations(t)

		person := combinePerson(registrations)

		expected := []Attendance{}
		for day := 1; day <= 2; day++ {
			earliest := Attendance{Day: day}
			for _, registration := range registrations {
				checkedInAt, exists := registration.GetCheckInTime(day)
				if exists && (earliest.CheckedInAt.IsZero() || checkedInAt.Before(earliest.CheckedInAt)) {
					earliest.CheckedInAt = checkedInAt
				}
			}
			if !earliest.CheckedInAt.IsZero() {
				expected = append(expected, earliest)
			}
		}
		assert.Equal(t, expected, person.Attendance)
	})
}

func TestPersonKeyIgnoresCaseAccentsAndHonorific(t *testing.T) {
	assert.Equal(t,
		getPersonKey("R-1", Fields{FullName: "Prof. Dr Lucía Díaz", Email: "lucia@example.com"}),
		getPersonKey("R-2", Fields{FullName: "LUCIA DIAZ", Email: "lucia@example.com"}))
}

func TestNamesakesWithoutEmailAreDifferentPeople(t *testing.T) {
	fields := Fields{FullName: "Mohamed Ali"}

	assert.NotEqual(t, getPersonKey("R-1", fields), getPersonKey("R-2", fields))
}
