package auth

import "slices"

// Role is the access level of a staff member in the console.
type Role string

// The roles.
const (
	RoleOrganiser    Role = "organiser"
	RoleCheckInStaff Role = "check_in_staff"
)

// Staff lists the normalized addresses that may open the console.
type Staff struct {
	OrganiserEmails    []string
	CheckInStaffEmails []string
}

// StaffMember is a signed-in user of the console.
type StaffMember struct {
	Email string
	Role  Role
}

// GetRole returns the highest role of the normalized email, and whether it has one.
func (s Staff) GetRole(email string) (Role, bool) {
	switch {
	case slices.Contains(s.OrganiserEmails, email):
		return RoleOrganiser, true
	case slices.Contains(s.CheckInStaffEmails, email):
		return RoleCheckInStaff, true
	default:
		return "", false
	}
}
