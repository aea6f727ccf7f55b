package programme

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"strconv"
	"strings"

	"congressagenda/internal/normalize"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

const (
	maxSlugLength  = 40
	hashByteLength = 4
)

// matcher gives each imported record that has no ID the ID of a published record, one to one, or a new one.
// Every method is linear in the number of records.
type matcher[T any] struct {
	imported, published []T
	// getID returns the address of a record's ID.
	getID     func(*T) *string
	isClaimed map[string]bool
}

func newMatcher[T any](imported, published []T, getID func(*T) *string) *matcher[T] {
	isClaimed := make(map[string]bool, len(imported))
	for index := range imported {
		isClaimed[*getID(&imported[index])] = true
	}
	return &matcher[T]{imported: imported, published: published, getID: getID, isClaimed: isClaimed}
}

// candidates are the unmatched records that share a key, in list order.
type candidates struct {
	importedIDs  []*string
	publishedIDs []string
}

// groupUnmatched groups the unmatched records by each of their keys, and returns the groups in order of their first
// imported record.
func (m *matcher[T]) groupUnmatched(listKeys func(T) []string) []*candidates {
	var groups []*candidates
	groupsByKey := map[string]*candidates{}
	for index := range m.imported {
		id := m.getID(&m.imported[index])
		if *id != "" {
			continue
		}
		for _, key := range listKeys(m.imported[index]) {
			if groupsByKey[key] == nil {
				groupsByKey[key] = &candidates{}
				groups = append(groups, groupsByKey[key])
			}
			groupsByKey[key].importedIDs = append(groupsByKey[key].importedIDs, id)
		}
	}
	for index := range m.published {
		id := *m.getID(&m.published[index])
		if len(groups) == 0 || m.isClaimed[id] {
			continue
		}
		for _, key := range listKeys(m.published[index]) {
			if group := groupsByKey[key]; group != nil {
				group.publishedIDs = append(group.publishedIDs, id)
			}
		}
	}
	return groups
}

// matchInOrder pairs the unmatched records that have the same key, in list order.
func (m *matcher[T]) matchInOrder(getKey func(T) string) {
	for _, group := range m.groupUnmatched(func(record T) []string { return []string{getKey(record)} }) {
		for index := range min(len(group.importedIDs), len(group.publishedIDs)) {
			m.claimID(group.importedIDs[index], group.publishedIDs[index])
		}
	}
}

// matchUnique pairs an imported and a published record that are the only unmatched ones with one of their keys.
func (m *matcher[T]) matchUnique(listKeys func(T) []string) {
	for _, group := range m.groupUnmatched(listKeys) {
		if len(group.importedIDs) == 1 && len(group.publishedIDs) == 1 {
			m.claimID(group.importedIDs[0], group.publishedIDs[0])
		}
	}
}

func (m *matcher[T]) claimID(importedID *string, publishedID string) {
	if *importedID == "" && !m.isClaimed[publishedID] {
		*importedID, m.isClaimed[publishedID] = publishedID, true
	}
}

// assignNewIDs gives each unmatched record its derived ID, with a numeric suffix if that is in use. The ID of a
// published record counts as in use even if the import removes that record.
func (m *matcher[T]) assignNewIDs(deriveID func(T) string) {
	for index := range m.published {
		m.isClaimed[*m.getID(&m.published[index])] = true
	}
	suffixesByBase := map[string]int{}
	for index := range m.imported {
		id := m.getID(&m.imported[index])
		if *id != "" {
			continue
		}
		base := deriveID(m.imported[index])
		candidate := base
		for m.isClaimed[candidate] {
			suffixesByBase[base]++
			candidate = base + "-" + strconv.Itoa(suffixesByBase[base]+1)
		}
		m.claimID(id, candidate)
	}
}

// assignIDsByName matches records by name and derives the other IDs from the name.
func assignIDsByName[T any](imported, published []T, getID func(*T) *string, getName func(T) string) {
	getKey := func(record T) string { return normalize.SearchKey(getName(record)) }
	records := newMatcher(imported, published, getID)
	records.matchInOrder(getKey)
	records.assignNewIDs(func(record T) string { return deriveNameID(getKey(record)) })
}

// newIDReader returns a function that reads the optional ID cell of a row. The exported form of a published ID
// always gives that ID.
func newIDReader[T any](published []T, getID func(*T) *string) func(*table.Row) string {
	idsByCellText := make(map[string]string, len(published))
	for index := range published {
		id := *getID(&published[index])
		idsByCellText[formatID(id)] = id
	}
	return func(row *table.Row) string {
		if id, isPublished := idsByCellText[row.GetText(columnID)]; isPublished {
			return id
		}
		return table.ParseOptional(row, columnID, cell.ParseIdentifier)
	}
}

// formatID returns the exported form of id: id itself, or its hash if a cell would alter it.
func formatID(id string) string {
	if table.ToStoredText(id) != id {
		return hashKey(id)
	}
	return id
}

// deriveNameID returns the slug of nameKey, or its hash if it has no Latin letter or digit.
func deriveNameID(nameKey string) string {
	return cmp.Or(makeSlug(nameKey), hashKey(nameKey))
}

func makeSlug(key string) string {
	slug := strings.Join(strings.FieldsFunc(key, func(character rune) bool {
		return (character < 'a' || character > 'z') && (character < '0' || character > '9')
	}), "-")
	return strings.TrimSuffix(slug[:min(len(slug), maxSlugLength)], "-")
}

func hashKey(key string) string {
	digest := sha256.Sum256([]byte(key))
	return hex.EncodeToString(digest[:hashByteLength])
}

// joinKey combines parts with a control character, which valid content cannot contain.
func joinKey(parts ...string) string {
	return strings.Join(parts, "\x00")
}
