package programme

import (
	"regexp"
	"strconv"

	"congressagenda/internal/apperror"
	"congressagenda/internal/spreadsheet/table"
)

// pathPattern captures the part, the optional index and the field of a path such as sessions[3].speakerIds[0].
var pathPattern = regexp.MustCompile(`^(\w+)(?:\[(\d+)])?\.(\w+)`)

var schemasByPart = map[string]*table.Schema{
	"event": eventSchema, "halls": hallsSchema, "sessions": sessionsSchema, "speakers": speakersSchema,
	"products": productsSchema, "venue": venueSchema, "hotels": hotelsSchema, "attractions": attractionsSchema,
	"contactChannels": contactsSchema,
}

var columnsByField = map[string]string{
	"id": columnID, "name": columnName, "fullName": columnName, "title": columnTitle, "description": columnDescription,
	"startDate": columnStartDate, "endDate": columnEndDate, "timeZone": columnTimeZone,
	"startsAt": columnStart, "endsAt": columnEnd, "hallId": columnHall, "room": columnRoom, "type": columnType,
	"speakerIds": columnSpeakers, "credentials": columnCredentials, "affiliation": columnAffiliation,
	"country": columnCountry, "scope": columnScope, "bio": columnBiography, "photoUrl": columnPhoto,
	"kind": columnKind, "dateText": columnDate, "registrationUrl": columnRegistrationURL,
	"lat": columnLatitude, "lng": columnLongitude, "mapsQuery": columnMapsQuery, "distanceKm": columnDistance,
	"bookingUrl": columnBookingURL, "imageUrl": columnImage, "value": columnValue, "label": columnLabel,
}

// source is the origin of a field of the document.
type source struct {
	sheetName string
	// row is nil for a record that the file does not contain.
	row    *table.Row
	column string
}

func (state *importer) findSource(path string) source {
	match := pathPattern.FindStringSubmatch(path)
	if match == nil || schemasByPart[match[1]] == nil {
		return source{}
	}
	schema := schemasByPart[match[1]]
	result := source{sheetName: schema.Name, column: columnsByField[match[3]]}
	// The event and the venue have no index, for which Atoi returns 0.
	if index, _ := strconv.Atoi(match[2]); index < len(state.sourceRows[schema]) {
		result.row = state.sourceRows[schema][index]
	}
	return result
}

// addValidationErrors reports the errors of package content at their cells, except those that only follow from an
// error that is already reported.
func (state *importer) addValidationErrors(details []apperror.Detail) {
	hasParseErrors := len(state.report.Errors) > 0
	for _, detail := range details {
		origin := state.findSource(detail.Path)
		if origin.row == nil {
			if !hasParseErrors {
				state.report.AddError(table.Location{Sheet: origin.sheetName, Column: origin.column}, detail.Message+
					" This concerns the published "+origin.sheetName+" sheet: include it in the file, corrected.")
			}
			continue
		}

		row, column, message := origin.row, origin.column, detail.Message
		if column == columnStart || column == columnEnd {
			if !state.hasSessionTimes(row) {
				continue
			}
			if column == columnStart {
				// A start that was parsed can be wrong only in its day.
				column = columnDate
			}
		}
		if related := state.findSource(detail.RelatedPath).row; related != nil {
			message += " It is also in row " + strconv.Itoa(related.Number) + ". Leave the ID of a new row blank."
		}
		row.AddError(column, message)
	}
}

// hasSessionTimes reports whether the times of a session row could be computed.
func (state *importer) hasSessionTimes(row *table.Row) bool {
	_, hasCalendar := newCalendar(state.document.Event)
	return hasCalendar && !row.HasError(columnDate) && !row.HasError(columnStart) && !row.HasError(columnEnd)
}

// listWarnings returns the first apperror.MaxDetailCount warnings: those of package content at their cells, then
// those of the import.
func (state *importer) listWarnings(details []apperror.Detail) []Warning {
	var warnings []Warning
	isListed := map[Warning]bool{}
	for _, detail := range details {
		origin, related := state.findSource(detail.Path), state.findSource(detail.RelatedPath)
		warning := Warning{Detail: apperror.Detail{Message: detail.Message, Sheet: origin.sheetName}}
		if origin.row != nil {
			warning.Detail = origin.row.Locate(origin.column).NewDetail(detail.Message)
		}
		if related.row != nil {
			warning.RelatedRow = related.row.Number
		}
		// The sessions of one "All halls" row share their speakers and repeat each other's warnings.
		if (origin.row == nil || origin.row != related.row) && !isListed[warning] {
			isListed[warning] = true
			warnings = append(warnings, warning)
		}
	}
	for _, detail := range state.report.Warnings {
		warnings = append(warnings, Warning{Detail: detail})
	}
	return warnings[:min(len(warnings), apperror.MaxDetailCount)]
}
