package registration

import (
	"cmp"
	"slices"
)

// fillAbsentFields returns fields with its empty category, products and badge code taken from fallback.
// An empty email is a value, not an absent field.
func fillAbsentFields(fields, fallback Fields) Fields {
	fields.Category = cmp.Or(fields.Category, fallback.Category)
	fields.BadgeCode = cmp.Or(fields.BadgeCode, fallback.BadgeCode)
	if len(fields.Products) == 0 {
		fields.Products = fallback.Products
	}
	return fields
}

// mergeFields is a three-way merge: it returns current with each field replaced in which incoming differs from base.
func mergeFields(current, base, incoming Fields) Fields {
	merged := Fields{
		FullName:  mergeValue(current.FullName, base.FullName, incoming.FullName),
		Email:     mergeValue(current.Email, base.Email, incoming.Email),
		Category:  mergeValue(current.Category, base.Category, incoming.Category),
		Products:  current.Products,
		Status:    mergeValue(current.Status, base.Status, incoming.Status),
		BadgeCode: mergeValue(current.BadgeCode, base.BadgeCode, incoming.BadgeCode),
	}
	if !slices.Equal(incoming.Products, base.Products) {
		merged.Products = incoming.Products
	}
	return merged
}

func mergeValue[T comparable](current, base, incoming T) T {
	if incoming == base {
		return current
	}
	return incoming
}

// difference is a field that has different values in two Fields.
type difference struct {
	field          Field
	previous, next string
}

func diffFields(previous, next Fields) []difference {
	return slices.DeleteFunc([]difference{
		{FieldFullName, previous.FullName, next.FullName},
		{FieldEmail, previous.Email, next.Email},
		{FieldCategory, previous.Category, next.Category},
		{FieldProducts, previous.Products.String(), next.Products.String()},
		{FieldStatus, string(previous.Status), string(next.Status)},
		{FieldBadgeCode, previous.BadgeCode, next.BadgeCode},
	}, func(candidate difference) bool { return candidate.previous == candidate.next })
}
