package registration

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
)

// The limits in characters.
const (
	maxIDLength        = 100
	maxNameLength      = 200
	maxCategoryLength  = 100
	maxBadgeCodeLength = 256
)

// normalizeFields returns fields in the form that is validated and stored.
func normalizeFields(fields Fields) Fields {
	fields.FullName = collapseSpaces(fields.FullName)
	fields.Email = normalize.Email(fields.Email)
	fields.Category = collapseSpaces(fields.Category)
	fields.Products = sortProducts(fields.Products)
	fields.BadgeCode = normalize.Trim(fields.BadgeCode)
	return fields
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(normalize.Trim(text)), " ")
}

// IsPlainText reports whether text is valid UTF-8 without control characters, as every stored value is.
func IsPlainText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsFunc(text, unicode.IsControl)
}

// fieldDetails holds details whose Path is a Field.
type fieldDetails []apperror.Detail

func (e *fieldDetails) addf(field Field, format string, arguments ...any) {
	*e = append(*e, apperror.Detail{Path: string(field), Message: fmt.Sprintf(format, arguments...)})
}

func (e *fieldDetails) checkText(field Field, label, text string, maxLength int) {
	switch {
	case !IsPlainText(text):
		e.addf(field, "The %s contains a line break or an invisible character. Type it again.", label)
	case utf8.RuneCountInString(text) > maxLength:
		e.addf(field, "The %s is longer than %d characters.", label, maxLength)
	}
}

// requirements tells which of the fields that an input may leave empty are required.
type requirements struct {
	needsEmail, needsProducts bool
}

// validate checks a normalized record. An empty category or badge code is always valid.
func validate(record Record, required requirements) fieldDetails {
	var details fieldDetails
	if record.RegistrationID == "" {
		details.addf(FieldRegistrationID, "The registration ID is missing.")
	}
	details.checkText(FieldRegistrationID, "registration ID", record.RegistrationID, maxIDLength)
	if record.FullName == "" {
		details.addf(FieldFullName, "The name is missing.")
	}
	details.checkText(FieldFullName, "name", record.FullName, maxNameLength)
	if required.needsEmail && record.Email == "" {
		details.addf(FieldEmail, "The email is missing.")
	}
	if record.Email != "" && !normalize.IsValidEmail(record.Email) {
		details.addf(FieldEmail, "%.80q is not an email address.", record.Email)
	}
	details.checkText(FieldCategory, "category", record.Category, maxCategoryLength)
	if required.needsProducts && len(record.Products) == 0 {
		details.addf(FieldProducts, "The products are missing. Give at least one.")
	}
	if index := slices.IndexFunc(record.Products, IsUnknownProduct); index >= 0 {
		details.addf(FieldProducts, "The product %.80q is not one of: %s.",
			record.Products[index], listChoices(content.ProductKinds, record))
	}
	if record.Status == "" {
		details.addf(FieldStatus, "The status is missing.")
	} else if !slices.Contains(Statuses, record.Status) {
		details.addf(FieldStatus, "The status %.80q is not one of: %s.", record.Status, listChoices(Statuses, record))
	}
	details.checkText(FieldBadgeCode, "badge code", record.BadgeCode, maxBadgeCodeLength)
	return details
}

// listChoices spells values as the source of record does: "pending_payment" in JSON, "pending payment" in a file's row.
func listChoices[T ~string](values []T, record Record) string {
	names := make([]string, len(values))
	for index, value := range values {
		names[index] = string(value)
	}
	choices := strings.Join(names, ", ")
	if record.Row == 0 {
		return choices
	}
	return strings.ReplaceAll(choices, "_", " ")
}

// IsUnknownProduct reports whether kind is not in content.ProductKinds.
func IsUnknownProduct(kind content.ProductKind) bool {
	return !slices.Contains(content.ProductKinds, kind)
}
