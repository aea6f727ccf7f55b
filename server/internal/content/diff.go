package content

import (
	"fmt"
	"reflect"
	"slices"
	"time"
)

// Entity names the type of record that a Change concerns.
type Entity string

// The entities.
const (
	EntityEvent          Entity = "event"
	EntityHall           Entity = "hall"
	EntitySession        Entity = "session"
	EntitySpeaker        Entity = "speaker"
	EntityProduct        Entity = "product"
	EntityVenue          Entity = "venue"
	EntityHotel          Entity = "hotel"
	EntityAttraction     Entity = "attraction"
	EntityContactChannel Entity = "contactChannel"
)

// ChangeType is the operation of a Change.
type ChangeType string

// The change types.
const (
	ChangeTypeAdded   ChangeType = "added"
	ChangeTypeChanged ChangeType = "changed"
	ChangeTypeRemoved ChangeType = "removed"
)

// PositionField is the changed field of a record that moved within a list that the app shows in document order.
const PositionField = "position"

// Change is one added, changed or removed record.
type Change struct {
	Entity     Entity     `json:"entity"`
	ID         string     `json:"id"`
	ChangeType ChangeType `json:"changeType"`
	// ChangedFields holds JSON field names. It is empty unless ChangeType is ChangeTypeChanged.
	ChangedFields []string `json:"changedFields"`
	// Label is the record's title or name, for display.
	Label string `json:"-"`
}

// Diff lists the changes from previous to next, both normalized, and ignores derived fields.
// Against the zero Document, every record of next is added.
func Diff(previous, next Document) []Change {
	changes := []Change{}
	previousGroups := groupRecords(previous)
	for index, nextGroup := range groupRecords(next) {
		changes = append(changes, diffGroup(previousGroups[index], nextGroup)...)
	}
	return changes
}

// labeledRecord is a record of a Document with the ID and Label that a Change reports.
type labeledRecord struct {
	id, label string
	value     any
}

type recordGroup struct {
	entity Entity
	// isOrdered is true if the app shows the records in document order.
	isOrdered bool
	records   []labeledRecord
}

func groupRecords(document Document) []recordGroup {
	// A contact channel has no ID, so it is identified by its kind and its ordinal within that kind.
	countsByKind := map[ContactKind]int{}
	identifyChannel := func(channel ContactChannel) (string, string) {
		countsByKind[channel.Kind]++
		if ordinal := countsByKind[channel.Kind]; ordinal > 1 {
			return fmt.Sprintf("%s-%d", channel.Kind, ordinal), channel.Label
		}
		return string(channel.Kind), channel.Label
	}
	return []recordGroup{
		{EntityEvent, false, toRecords(listIfPresent(document.Event), func(e Event) (string, string) { return e.ID, e.Name })},
		{EntityHall, false, toRecords(document.Halls, func(h Hall) (string, string) { return h.ID, h.Name })},
		{EntitySession, false, toRecords(document.Sessions, func(s Session) (string, string) { return s.ID, s.Title })},
		{EntitySpeaker, false, toRecords(document.Speakers, func(s Speaker) (string, string) { return s.ID, s.FullName })},
		{EntityProduct, true, toRecords(document.Products, func(p Product) (string, string) { return p.ID, p.Title })},
		{EntityVenue, false, toRecords(listIfPresent(document.Venue), func(v Venue) (string, string) { return v.ID, v.Name })},
		{EntityHotel, true, toRecords(document.Hotels, func(h Hotel) (string, string) { return h.ID, h.Name })},
		{EntityAttraction, true, toRecords(document.Attractions, func(a Attraction) (string, string) { return a.ID, a.Name })},
		{EntityContactChannel, true, toRecords(document.ContactChannels, identifyChannel)},
	}
}

func listIfPresent[T comparable](value T) []T {
	var zero T
	if value == zero {
		return nil
	}
	return []T{value}
}

func toRecords[T any](values []T, identify func(T) (id, label string)) []labeledRecord {
	records := make([]labeledRecord, len(values))
	for index, value := range values {
		id, label := identify(value)
		records[index] = labeledRecord{id: id, label: label, value: value}
	}
	return records
}

func diffGroup(previous, next recordGroup) []Change {
	var changes []Change
	addChange := func(subject labeledRecord, changeType ChangeType, changedFields []string) {
		changes = append(changes, Change{
			Entity: next.entity, ID: subject.id, ChangeType: changeType, ChangedFields: changedFields, Label: subject.label,
		})
	}
	previousByID, nextByID := indexRecords(previous.records), indexRecords(next.records)

	// Positions are compared among the retained records, so an insertion does not move the records after it.
	var retainedIDs []string
	for _, old := range previous.records {
		if _, isRetained := nextByID[old.id]; isRetained {
			retainedIDs = append(retainedIDs, old.id)
		} else {
			addChange(old, ChangeTypeRemoved, []string{})
		}
	}
	retainedIndex := 0
	for _, current := range next.records {
		old, isRetained := previousByID[current.id]
		if !isRetained {
			addChange(current, ChangeTypeAdded, []string{})
			continue
		}
		changedFields := listChangedFields(old.value, current.value)
		if next.isOrdered && retainedIndex < len(retainedIDs) && retainedIDs[retainedIndex] != current.id {
			changedFields = append(changedFields, PositionField)
		}
		retainedIndex++
		if len(changedFields) > 0 {
			addChange(current, ChangeTypeChanged, changedFields)
		}
	}
	return changes
}

func indexRecords(records []labeledRecord) map[string]labeledRecord {
	recordsByID := make(map[string]labeledRecord, len(records))
	for _, current := range records {
		recordsByID[current.id] = current
	}
	return recordsByID
}

// listChangedFields returns the JSON names of the input fields that differ between two structs of one type.
func listChangedFields(previous, next any) []string {
	previousValue, nextValue := reflect.ValueOf(previous), reflect.ValueOf(next)
	var jsonNames []string
	for _, field := range getInputFields(nextValue.Type()) {
		if !isEqualField(previousValue.Field(field.index).Interface(), nextValue.Field(field.index).Interface()) {
			jsonNames = append(jsonNames, field.jsonName)
		}
	}
	return jsonNames
}

func isEqualField(previous, next any) bool {
	switch typed := previous.(type) {
	case time.Time:
		return typed.Equal(next.(time.Time))
	case []string:
		return slices.Equal(typed, next.([]string))
	default:
		return previous == next
	}
}
