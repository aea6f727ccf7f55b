package programme

import (
	"cmp"
	"slices"

	"congressagenda/internal/content"
	"congressagenda/internal/spreadsheet/table"
)

func getHallID(hall *content.Hall) *string { return &hall.ID }

func getHallName(hall content.Hall) string { return hall.Name }

func (state *importer) readHalls(rows []*table.Row) {
	readID := newIDReader(state.published.Halls, getHallID)
	halls := make([]content.Hall, len(rows))
	for index, row := range rows {
		halls[index] = content.Hall{ID: readID(row), Name: row.GetText(columnName), Order: index + 1}
	}
	publishedHalls := sortHalls(state.published.Halls)
	assignIDsByName(halls, publishedHalls, getHallID, getHallName)

	// The published order values, such as 10 and 20, stay while the sequence is the same.
	if slices.EqualFunc(halls, publishedHalls, func(a, b content.Hall) bool { return a.ID == b.ID }) {
		for index := range halls {
			halls[index].Order = publishedHalls[index].Order
		}
	}
	state.document.Halls = halls
}

// addHallsFromSessions appends each hall that the session rows name and the document lacks.
func (state *importer) addHallsFromSessions(rows []*table.Row) {
	halls := state.document.Halls
	known := newHallDirectory(halls)
	lastOrder := 0
	for _, hall := range halls {
		lastOrder = max(lastOrder, hall.Order)
	}
	for _, row := range rows {
		name := row.GetText(columnHall)
		if name != "" && !known.isAllHalls(name) && len(known.findIDs(name)) == 0 {
			lastOrder++
			halls = append(halls, content.Hall{Name: name, Order: lastOrder})
			known.add("", name)
		}
	}
	assignIDsByName(halls, state.published.Halls, getHallID, getHallName)
	state.document.Halls = halls
}

func sortHalls(halls []content.Hall) []content.Hall {
	return slices.SortedStableFunc(slices.Values(halls), func(a, b content.Hall) int { return cmp.Compare(a.Order, b.Order) })
}
