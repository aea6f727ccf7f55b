package programme

import (
	"cmp"
	"slices"

	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

var hostCountryKeywords = []string{"egypt", "eg", "egy", "arabrepublicofegypt", "مصر"}

func getSpeakerID(speaker *content.Speaker) *string { return &speaker.ID }

func (state *importer) readSpeakers(rows []*table.Row) {
	readID := newIDReader(state.published.Speakers, getSpeakerID)
	speakers := make([]content.Speaker, len(rows))
	for index, row := range rows {
		speakers[index] = content.Speaker{
			ID:          readID(row),
			FullName:    row.GetText(columnName),
			Title:       row.GetText(columnTitle),
			Credentials: row.GetText(columnCredentials),
			Affiliation: row.GetText(columnAffiliation),
			Country:     row.GetText(columnCountry),
			Scope:       readScope(row),
			Bio:         row.GetText(columnBiography),
			PhotoURL:    row.GetText(columnPhoto),
		}
	}

	getNameKey := func(speaker content.Speaker) string { return normalize.PersonNameKey(speaker.FullName) }
	records := newMatcher(speakers, state.published.Speakers, getSpeakerID)
	// The affiliation separates two speakers with one name.
	records.matchInOrder(func(speaker content.Speaker) string {
		return joinKey(getNameKey(speaker), normalize.SearchKey(speaker.Affiliation))
	})
	records.matchInOrder(getNameKey)
	records.assignNewIDs(func(speaker content.Speaker) string { return deriveNameID(getNameKey(speaker)) })

	publishedSpeakers := indexByID(state.published.Speakers, getSpeakerID)
	for index, speaker := range speakers {
		speakers[index].PhotoURL = cmp.Or(speaker.PhotoURL, publishedSpeakers[speaker.ID].PhotoURL)
	}
	state.document.Speakers = speakers
}

func readScope(row *table.Row) content.SpeakerScope {
	if text := row.GetText(columnScope); text != "" {
		return findEnum(text, content.SpeakerScopes)
	}
	if slices.Contains(hostCountryKeywords, cell.ToKeyword(row.GetText(columnCountry))) {
		return content.SpeakerScopeNational
	}
	return content.SpeakerScopeInternational
}
