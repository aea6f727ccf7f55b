package programme

import (
	"fmt"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

const (
	// speakerSeparators always separate two speakers.
	speakerSeparators = ";؛\n"
	// maxReferenceLength limits an exported name in characters, so that several fit in one cell.
	maxReferenceLength = 100
)

var (
	// idSuffixPattern captures the percent-encoded ID of "Ahmed Hassan [hassan-2]".
	idSuffixPattern = regexp.MustCompile(` \[([^\[\]]+)]$`)
	// weakSeparatorPattern separates speakers only if every part is a known speaker.
	weakSeparatorPattern = regexp.MustCompile(`(?i)[,،] *(?:and )?| & | and `)

	placeholderKeywords = []string{"tba", "tbc", "tbd", "tobeannounced", "tobeconfirmed"}
	allHallsKeywords    = []string{"allhalls", "all"}
)

// directory resolves the names in the Hall and Speakers cells to IDs, and formats IDs so that they resolve.
type directory struct {
	getKey    func(name string) string
	namesByID map[string]string
	idsByKey  map[string][]string
	// idsByFullKey keeps the honorific, which can separate two speakers with one name.
	idsByFullKey map[string][]string
}

func newDirectory(getKey func(string) string) *directory {
	return &directory{
		getKey: getKey, namesByID: map[string]string{}, idsByKey: map[string][]string{}, idsByFullKey: map[string][]string{},
	}
}

func newHallDirectory(halls []content.Hall) *directory {
	result := newDirectory(normalize.SearchKey)
	for _, hall := range halls {
		result.add(hall.ID, hall.Name)
	}
	return result
}

func newSpeakerDirectory(speakers []content.Speaker) *directory {
	result := newDirectory(normalize.PersonNameKey)
	for _, speaker := range speakers {
		result.add(speaker.ID, speaker.FullName)
	}
	return result
}

func (d *directory) add(id, name string) {
	key, fullKey := d.getKey(name), normalize.SearchKey(name)
	d.namesByID[id] = name
	d.idsByKey[key] = append(d.idsByKey[key], id)
	d.idsByFullKey[fullKey] = append(d.idsByFullKey[fullKey], id)
}

// findIDs returns the IDs that reference can mean. It tries an ID in brackets, a name, and a bare ID.
func (d *directory) findIDs(reference string) []string {
	if match := idSuffixPattern.FindStringSubmatch(reference); match != nil {
		if id, err := url.PathUnescape(match[1]); err == nil && d.namesByID[id] != "" {
			return []string{id}
		}
	}
	if ids := d.idsByFullKey[normalize.SearchKey(reference)]; len(ids) > 0 {
		return ids
	}
	if ids := d.idsByKey[d.getKey(reference)]; len(ids) > 0 {
		return ids
	}
	if d.namesByID[reference] != "" {
		return []string{reference}
	}
	return nil
}

// resolveID returns the ID that reference means, or "" after it adds an error to the cell.
func (d *directory) resolveID(row *table.Row, column, reference string, schema *table.Schema) string {
	ids := d.findIDs(reference)
	switch len(ids) {
	case 1:
		return ids[0]
	case 0:
		row.AddError(column, fmt.Sprintf("%s is not on the %s sheet. Correct the spelling or add it there.",
			cell.Quote(reference), schema.Name))
	default:
		row.AddError(column, fmt.Sprintf("%s is on the %s sheet more than once. Delete the repeat there, or add the "+
			"ID in brackets here, like “%s”.", cell.Quote(reference), schema.Name, d.formatWithID(ids[0])))
	}
	return ""
}

// formatReference returns the name of id, with the ID in brackets if the name alone would not resolve to it.
func (d *directory) formatReference(id string) string {
	name := table.ToStoredText(d.namesByID[id])
	if utf8.RuneCountInString(name) > maxReferenceLength || strings.ContainsAny(name, speakerSeparators) ||
		isPlaceholder(name) || !slices.Equal(d.findIDs(name), []string{id}) {
		return d.formatWithID(id)
	}
	return name
}

func (d *directory) formatWithID(id string) string {
	name := strings.Join(cell.SplitList(d.namesByID[id], speakerSeparators+"\r"), " ")
	return fmt.Sprintf("%.*s [%s]", maxReferenceLength, name, url.PathEscape(id))
}

// splitSpeakers returns the references in a Speakers cell, without placeholders.
func (d *directory) splitSpeakers(text string) []string {
	var references []string
	for _, part := range cell.SplitList(text, speakerSeparators) {
		names := []string{part}
		if len(d.findIDs(part)) == 0 {
			// With one known name among the parts, the error for an unknown one names only that part.
			subparts := cell.SplitList(weakSeparatorPattern.ReplaceAllString(part, "\n"), "\n")
			if slices.ContainsFunc(subparts, func(name string) bool { return isPlaceholder(name) || len(d.findIDs(name)) > 0 }) {
				names = subparts
			}
		}
		references = append(references, slices.DeleteFunc(names, isPlaceholder)...)
	}
	return references
}

// isPlaceholder reports whether name means "nobody yet": TBA, TBC or a dash.
func isPlaceholder(name string) bool {
	keyword := cell.ToKeyword(name)
	return (keyword == "" || slices.Contains(placeholderKeywords, keyword)) && !idSuffixPattern.MatchString(name)
}

// isAllHalls reports whether a Hall cell means every hall. A hall with that name takes precedence.
func (d *directory) isAllHalls(reference string) bool {
	return slices.Contains(allHallsKeywords, cell.ToKeyword(reference)) && len(d.findIDs(reference)) == 0
}
