package registration

import (
	"slices"
	"strings"

	"congressagenda/internal/normalize"
)

// Person is the combination of the registrations that have the same email and name. Its RegistrationID, BadgeCode,
// FullName and Category are those of the oldest registration that has the person's Status.
type Person struct {
	Registration
}

// getPersonKey returns a value that is equal for the registrations of one person. Without an email, a name does
// not identify a person, so each such registration is a person of its own.
func getPersonKey(registrationID string, fields Fields) string {
	if fields.Email == "" {
		return "\n" + registrationID
	}
	return fields.Email + "\n" + normalize.PersonNameKey(fields.FullName)
}

// combinePerson combines the registrations of one person, which must be sorted oldest first and not be empty.
func combinePerson(registrations []Registration) Person {
	// slices.MinFunc returns the first of equal elements, which is the oldest.
	primary := slices.MinFunc(registrations, func(a, b Registration) int {
		return slices.Index(Statuses, a.Status) - slices.Index(Statuses, b.Status)
	})

	var products Products
	var attendance []Attendance
	for _, registration := range registrations {
		if registration.Status == primary.Status {
			products = append(products, registration.Products...)
		}
		attendance = append(attendance, registration.Attendance...)
	}

	primary.Products = sortProducts(products)
	primary.Attendance = selectEarliestPerDay(attendance)
	return Person{primary}
}

// selectEarliestPerDay returns the earliest entry of each day, in day order. The result is never nil.
func selectEarliestPerDay(attendance []Attendance) []Attendance {
	sorted := append([]Attendance{}, attendance...)
	slices.SortFunc(sorted, func(a, b Attendance) int { return a.CheckedInAt.Compare(b.CheckedInAt) })
	return slices.CompactFunc(sorted, func(a, b Attendance) bool { return a.Day == b.Day })
}

// combinePeople groups registrations, which must be sorted oldest first, into people in the order of their oldest
// registration.
func combinePeople(registrations []keyedRegistration) []Person {
	var keys []string
	groupsByKey := map[string][]Registration{}
	for _, registration := range registrations {
		if _, exists := groupsByKey[registration.personKey]; !exists {
			keys = append(keys, registration.personKey)
		}
		groupsByKey[registration.personKey] = append(groupsByKey[registration.personKey], registration.Registration)
	}

	people := make([]Person, len(keys))
	for index, key := range keys {
		people[index] = combinePerson(groupsByKey[key])
	}
	return people
}

// sortPeopleByName sorts people by name without case, accents or honorifics.
func sortPeopleByName(people []Person) {
	nameKeysByID := make(map[string]string, len(people))
	for _, person := range people {
		nameKeysByID[person.RegistrationID] = normalize.PersonNameKey(person.FullName)
	}
	slices.SortStableFunc(people, func(a, b Person) int {
		return strings.Compare(nameKeysByID[a.RegistrationID], nameKeysByID[b.RegistrationID])
	})
}
