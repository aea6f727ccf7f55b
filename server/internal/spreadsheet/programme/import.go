// Package programme converts between the programme workbook and a content document.
package programme

import (
	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/table"
)

// Draft is a valid document that is not published yet.
type Draft struct {
	Document content.Document
	Warnings []Warning
}

// importer holds the state of one Import.
type importer struct {
	published content.Document
	// document starts as a copy of published. Each sheet of the file replaces its part.
	document content.Document
	tables   map[*table.Schema]*table.Table
	report   table.Report
	// sourceRows holds, for each replaced part, the row of each of its records.
	sourceRows map[*table.Schema][]*table.Row
}

// Import applies file to published, which is the zero Document before the first publish. It stores nothing.
// Its errors are those of package table.
func Import(file table.File, published content.Document) (Draft, error) {
	state := &importer{published: published, document: published.Clone(), sourceRows: map[*table.Schema][]*table.Row{}}
	var err error
	if state.tables, err = table.ReadSheets(file, schemas, &state.report); err != nil {
		return Draft{}, err
	}

	// Sessions comes last because it refers to the event, the halls and the speakers.
	state.applyOnlyRow(eventSchema, state.readEvent)
	state.applyRows(hallsSchema, state.readHalls)
	state.applyRows(speakersSchema, state.readSpeakers)
	state.applyRows(productsSchema, state.readProducts)
	state.applyOnlyRow(venueSchema, state.readVenue)
	state.applyRows(hotelsSchema, state.readHotels)
	state.applyRows(attractionsSchema, state.readAttractions)
	state.applyRows(contactsSchema, state.readContacts)
	if !state.isUnreadable(eventSchema) && !state.isUnreadable(hallsSchema) && !state.isUnreadable(speakersSchema) {
		state.applyRows(sessionsSchema, state.readSessions)
	}
	restoreExactText(&state.document, published)

	validation := content.Validate(state.document)
	state.addValidationErrors(validation.Errors)
	if err := state.report.Err(); err != nil {
		return Draft{}, err
	}
	return Draft{Document: content.Normalize(state.document), Warnings: state.listWarnings(validation.Warnings)}, nil
}

func (state *importer) isUnreadable(schema *table.Schema) bool {
	return state.tables[schema] != nil && !state.tables[schema].IsReadable
}

// applyRows calls read if the file has the sheet.
func (state *importer) applyRows(schema *table.Schema, read func([]*table.Row)) {
	if sheet := state.tables[schema]; sheet != nil && sheet.IsReadable {
		state.sourceRows[schema] = sheet.Rows
		read(sheet.Rows)
	}
}

// applyOnlyRow is applyRows for a sheet that has exactly one record and that the first publish requires.
func (state *importer) applyOnlyRow(schema *table.Schema, read func(*table.Row)) {
	sheet := state.tables[schema]
	if sheet == nil && state.published.Event.ID == "" {
		state.report.AddError(table.Location{Sheet: schema.Name},
			"The first upload needs the "+schema.Name+" sheet. Start from the template workbook.")
	}
	state.applyRows(schema, func(rows []*table.Row) {
		if len(rows) == 0 {
			state.report.AddError(table.Location{Sheet: sheet.Name, Row: sheet.HeaderRowNumber + 1, Column: columnName},
				"This sheet is empty. Fill in one row below the header.")
			return
		}
		read(rows[0])
		for _, row := range rows[1:] {
			row.AddError(columnName, "This sheet takes only one row. Delete this one.")
		}
	})
}
