package console

import (
	"slices"

	"congressagenda/internal/content"
)

// bulkRemovalDivisor makes the removal of more than 1/10 of the sessions a bulk removal.
const bulkRemovalDivisor = 10

// changeRow is one line of a review: a changed field, or an added or removed record.
type changeRow struct {
	Tag     tag
	Subject string
	// Caption qualifies Subject. It is empty for a session, whose values identify it.
	Caption string
	Before  string
	After   string
}

// comparison is the difference between two documents in an organiser's words. Its counts are of records.
type comparison struct {
	Rows                                                   []changeRow
	AddedCount, ChangedCount, RemovedCount, UnchangedCount int
	PreviousSessionCount                                   int
	// RemovedSessions holds the title, time and hall of each removed session.
	RemovedSessions []string
}

// IsBulkRemoval reports whether publishing needs a second confirmation.
func (c comparison) IsBulkRemoval() bool {
	return len(c.RemovedSessions)*bulkRemovalDivisor > c.PreviousSessionCount
}

// compareDocuments lists the changed records first, then the added and then the removed ones.
func compareDocuments(previous, next content.Document) comparison {
	before, after := newDescriber(previous), newDescriber(next)
	result := comparison{PreviousSessionCount: len(previous.Sessions)}
	var changedRows, addedRows, removedRows []changeRow

	for _, change := range content.Diff(previous, next) {
		key := content.RecordKey{Entity: change.Entity, ID: change.ID}
		row := changeRow{Subject: change.Label, Caption: entityCaptions[change.Entity]}
		switch change.ChangeType {
		case content.ChangeTypeChanged:
			result.ChangedCount++
			changedRows = append(changedRows, compareFields(row, change.ChangedFields, before.describeFields(key), after.describeFields(key))...)
		case content.ChangeTypeAdded:
			result.AddedCount++
			row.Tag, row.After = tag{"Added", toneSuccess}, after.summarizeRecord(key)
			addedRows = append(addedRows, row)
		case content.ChangeTypeRemoved:
			result.RemovedCount++
			row.Tag, row.Before, row.After = tag{"Removed", toneError}, before.summarizeRecord(key), "No longer in the app"
			if change.Entity == content.EntitySession {
				row.After = "Attendees lose their star"
				result.RemovedSessions = append(result.RemovedSessions, row.Subject+" ("+row.Before+")")
			}
			removedRows = append(removedRows, row)
		}
	}
	result.Rows = slices.Concat(changedRows, addedRows, removedRows)
	result.UnchangedCount = len(after.recordsByKey) - result.AddedCount - result.ChangedCount
	return result
}

// compareFields returns a copy of row for each changed field. A start and an end that both changed share one row.
func compareFields(row changeRow, jsonNames []string, before, after map[string]string) []changeRow {
	rows := make([]changeRow, len(jsonNames))
	for index, jsonName := range jsonNames {
		row.Tag, row.Before, row.After = tag{fieldLabels[jsonName], toneWarning}, before[jsonName], after[jsonName]
		if jsonName == content.PositionField {
			row.After = "Moved in the list"
		}
		rows[index] = row
	}
	return slices.Compact(rows)
}
