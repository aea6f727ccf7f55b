package registration

import (
	"cmp"
	"slices"
	"strings"

	"congressagenda/internal/apperror"
)

// ImportReport is the result of Import.
type ImportReport struct {
	AddedCount     int `json:"addedCount"`
	UpdatedCount   int `json:"updatedCount"`
	UnchangedCount int `json:"unchangedCount"`
	// Changes lists each email, status and product change of a stored registration, in row order.
	Changes []Change `json:"changes"`
	// Warnings holds the first apperror.MaxDetailCount warnings, in row order.
	Warnings []apperror.Detail `json:"warnings"`
	// WarningCount includes the warnings that Warnings omits.
	WarningCount int `json:"-"`
	// SkippedRows holds every error of the rows that were not imported, in row order.
	SkippedRows []apperror.Detail `json:"skippedRows"`
}

// Change is one changed field of a stored registration. A products value is comma-separated.
type Change struct {
	RegistrationID string `json:"registrationId"`
	FullName       string `json:"fullName"`
	Row            int    `json:"row"`
	Field          Field  `json:"field"`
	OldValue       string `json:"oldValue,omitempty"`
	NewValue       string `json:"newValue,omitempty"`
}

var reportedFields = []Field{FieldEmail, FieldStatus, FieldProducts}

func (p *importPlan) buildReport() ImportReport {
	report := ImportReport{Changes: []Change{}, SkippedRows: p.rowErrors}
	for _, entry := range p.entries {
		if entry.next != nil {
			report.addEntry(entry)
		}
	}
	slices.SortStableFunc(report.Changes, func(a, b Change) int { return cmp.Compare(a.Row, b.Row) })

	warnings := p.findWarnings()
	report.Warnings, report.WarningCount = warnings[:min(len(warnings), apperror.MaxDetailCount)], len(warnings)
	return report
}

func (r *ImportReport) addEntry(entry *importEntry) {
	if entry.stored == nil {
		r.AddedCount++
		return
	}
	differences := diffFields(entry.stored.Fields, entry.next.Fields)
	if len(differences) == 0 {
		r.UnchangedCount++
		return
	}
	r.UpdatedCount++
	for _, changed := range differences {
		if slices.Contains(reportedFields, changed.field) {
			r.Changes = append(r.Changes, Change{
				RegistrationID: entry.next.RegistrationID, FullName: entry.next.FullName, Row: entry.record.Row,
				Field: changed.field, OldValue: changed.previous, NewValue: changed.next,
			})
		}
	}
}

func (p *importPlan) findWarnings() []apperror.Detail {
	warnings := append([]apperror.Detail{}, p.list.Warnings...)
	oldestRowsByEmail := make(map[string]*registrationRow, len(p.entries))
	for _, entry := range p.entries {
		final := entry.getFinalRow()
		if final == nil {
			continue
		}
		oldest := cmp.Or(oldestRowsByEmail[final.Email], final)
		oldestRowsByEmail[final.Email] = oldest
		if entry.next == nil {
			continue
		}
		for _, warning := range findEntryWarnings(entry, oldest) {
			warnings = append(warnings, p.list.locateDetail(entry.record.Row, warning))
		}
	}
	sortDetailsByRow(warnings)
	return warnings
}

// findEntryWarnings returns the warnings about an imported entry. oldest is the oldest row with the same email.
func findEntryWarnings(entry *importEntry, oldest *registrationRow) fieldDetails {
	var warnings fieldDetails
	next := entry.next
	if next.Email == "" {
		warnings.addf(FieldEmail, "%s has no email, so cannot sign in to the app and checks in by name at the desk.",
			next.FullName)
	} else if next.PersonKey != oldest.PersonKey {
		warnings.addf(FieldEmail, "%s has the same email as %s, whose badge the app shows, and so checks in by name at the desk.",
			next.FullName, oldest.FullName)
	}
	for _, corrected := range diffFields(fillAbsentFields(entry.record.Fields, next.Fields), next.Fields) {
		warnings.addf(corrected.field, "The %s of %s was corrected in the console, and the correction was kept.",
			describeField(corrected.field), next.FullName)
	}
	return warnings
}

func describeField(field Field) string {
	if field == FieldProducts {
		return "product list"
	}
	return strings.ToLower(standardColumnNames[field])
}
