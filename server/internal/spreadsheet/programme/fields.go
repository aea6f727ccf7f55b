package programme

import (
	"reflect"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

// findEnum returns the one of values that text spells, or text itself for validation to report.
func findEnum[T ~string](text string, values []T) T {
	keyword := cell.ToKeyword(text)
	for _, value := range values {
		if cell.ToKeyword(string(value)) == keyword {
			return value
		}
	}
	return T(text)
}

func indexByID[T any](records []T, getID func(*T) *string) map[string]T {
	recordsByID := make(map[string]T, len(records))
	for index := range records {
		recordsByID[*getID(&records[index])] = records[index]
	}
	return recordsByID
}

// restoreExactText undoes what a cell does to unedited text: it converts CRLF and truncates at 32,767 characters.
func restoreExactText(document *content.Document, published content.Document) {
	restoreRecordText(&document.Event, published.Event)
	restoreRecordText(&document.Venue, published.Venue)
	restoreListText(document.Halls, published.Halls, getHallID)
	restoreListText(document.Sessions, published.Sessions, getSessionID)
	restoreListText(document.Speakers, published.Speakers, getSpeakerID)
	restoreListText(document.Products, published.Products, getProductID)
	restoreListText(document.Hotels, published.Hotels, getHotelID)
	restoreListText(document.Attractions, published.Attractions, getAttractionID)
	for index := range min(len(document.ContactChannels), len(published.ContactChannels)) {
		restoreRecordText(&document.ContactChannels[index], published.ContactChannels[index])
	}
}

func restoreListText[T any](records, published []T, getID func(*T) *string) {
	publishedByID := indexByID(published, getID)
	for index := range records {
		if publishedRecord, isPublished := publishedByID[*getID(&records[index])]; isPublished {
			restoreRecordText(&records[index], publishedRecord)
		}
	}
}

// restoreRecordText resets each string field of record that equals the exported form of that field of published.
func restoreRecordText[T any](record *T, published T) {
	recordValue, publishedValue := reflect.ValueOf(record).Elem(), reflect.ValueOf(published)
	for index := range recordValue.NumField() {
		field, publishedField := recordValue.Field(index), publishedValue.Field(index)
		if field.Kind() == reflect.String && !field.Equal(publishedField) &&
			field.String() == table.ToStoredText(publishedField.String()) {
			field.Set(publishedField)
		}
	}
}
