package registrationlist

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

var statusesByKeyword = map[string]registration.Status{
	"paid": registration.StatusConfirmed, "confirmed": registration.StatusConfirmed,
	"completed": registration.StatusConfirmed, "attending": registration.StatusConfirmed,

	"pending": registration.StatusPendingPayment, "unpaid": registration.StatusPendingPayment,
	"pendingpayment": registration.StatusPendingPayment, "onhold": registration.StatusPendingPayment,

	"cancelled": registration.StatusCancelled, "canceled": registration.StatusCancelled,
	"refunded": registration.StatusCancelled, "expired": registration.StatusCancelled,
	"notattending": registration.StatusCancelled,
}

func readRecord(sheet *table.Table, row *table.Row, products *productParser) registration.Record {
	return registration.Record{
		Row:            row.Number,
		RegistrationID: table.ParseOptional(row, columnID, cell.ParseIdentifier),
		Fields: registration.Fields{
			FullName: readFullName(sheet, row),
			// In a list with both columns, Email is the buyer's address.
			Email:     normalize.Email(cmp.Or(row.GetText(columnAttendeeEmail), row.GetText(columnEmail))),
			Category:  row.GetText(columnCategory),
			Products:  products.readProducts(row),
			Status:    readStatus(row),
			BadgeCode: table.ParseOptional(row, columnBadgeCode, cell.ParseIdentifier),
		},
	}
}

func readFullName(sheet *table.Table, row *table.Row) string {
	fullName, lastName := row.GetText(columnFullName), row.GetText(columnLastName)
	if fullName == "" {
		return strings.TrimSpace(row.GetText(columnFirstName) + " " + lastName)
	}
	// Beside a "Surname" column, a column headed "Name" may hold only the first name.
	mayBeFirstName := cell.ToKeyword(sheet.GetHeader(columnFullName)) == "name" && !sheet.HasColumn(columnFirstName)
	if mayBeFirstName && lastName != "" && !hasWords(fullName, lastName) {
		return fullName + " " + lastName
	}
	return fullName
}

// hasWords reports whether name contains part as whole words: "Khalid Ali" contains "Ali", and "Khalid" does not.
func hasWords(name, part string) bool {
	return strings.Contains(" "+normalize.PersonNameKey(name)+" ", " "+normalize.PersonNameKey(part)+" ")
}

// readStatus returns an unknown status as its text. If the Status and Payment status cells hold different known
// statuses, it returns the one that is later in registration.Statuses and adds a warning.
func readStatus(row *table.Row) registration.Status {
	paymentText := row.GetText(columnPaymentStatus)
	statusText := cmp.Or(row.GetText(columnStatus), paymentText)
	status, isKnown := statusesByKeyword[cell.ToKeyword(statusText)]
	if !isKnown {
		return registration.Status(statusText)
	}
	paymentStatus := cmp.Or(statusesByKeyword[cell.ToKeyword(paymentText)], status)
	if paymentStatus == status {
		return status
	}
	usedText := statusText
	if slices.Index(registration.Statuses, paymentStatus) > slices.Index(registration.Statuses, status) {
		status, usedText = paymentStatus, paymentText
	}
	row.AddWarning(columnPaymentStatus, fmt.Sprintf("The status is %s but the payment status is %s. %s was used.",
		cell.Quote(statusText), cell.Quote(paymentText), cell.Quote(usedText)))
	return status
}
