package content

// RecordKey identifies a record of a Document by the Entity and ID that a Change has.
type RecordKey struct {
	Entity Entity
	ID     string
}

// MapRecords returns every record that Diff compares. A value is an Event, a Hall, a Session and so on.
func MapRecords(document Document) map[RecordKey]any {
	recordsByKey := map[RecordKey]any{}
	for _, group := range groupRecords(document) {
		for _, current := range group.records {
			recordsByKey[RecordKey{Entity: group.entity, ID: current.id}] = current.value
		}
	}
	return recordsByKey
}
