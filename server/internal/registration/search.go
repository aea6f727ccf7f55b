package registration

import (
	"context"
	"slices"
	"strings"

	"congressagenda/internal/normalize"
)

// maxSearchWordCount bounds the size of the generated condition. Further words are ignored.
const maxSearchWordCount = 10

// SearchResult is one page of matching registrations.
type SearchResult struct {
	Registrations []Registration
	// TotalCount is the number of matches on all pages.
	TotalCount int
}

// Search returns at most limit registrations, sorted by name, after skipping offset. A registration matches if its
// name, email or ID contains each word of query, ignoring case and accents. An empty query matches all.
func (s *Service) Search(ctx context.Context, query string, offset, limit int) (SearchResult, error) {
	condition, arguments := buildSearchCondition(query)
	var totalCount int64
	if err := s.db.WithContext(ctx).Model(&registrationRow{}).Where(condition, arguments...).Count(&totalCount).Error; err != nil {
		return SearchResult{}, err
	}
	registrations, err := s.queryWithPersonAttendance(ctx,
		"WHERE "+condition+" ORDER BY search_text, sequence OFFSET ? LIMIT ?", append(arguments, offset, limit)...)
	return SearchResult{Registrations: registrations, TotalCount: int(totalCount)}, err
}

// SearchPeople returns the first limit people, sorted by name, of whom any registration matches query as in Search.
func (s *Service) SearchPeople(ctx context.Context, query string, limit int) ([]Person, error) {
	condition, arguments := buildSearchCondition(query)
	registrations, err := s.queryRegistrations(ctx, "WHERE person_key IN (SELECT person_key FROM registrations WHERE "+
		condition+" GROUP BY person_key ORDER BY min(search_text) LIMIT ?) ORDER BY sequence", append(arguments, limit)...)
	people := combinePeople(registrations)
	sortPeopleByName(people)
	return people, err
}

// buildSearchCondition uses strpos, for which no character of query is a wildcard.
func buildSearchCondition(query string) (condition string, arguments []any) {
	words := strings.Fields(normalize.SearchKey(query))
	if slices.ContainsFunc(words, func(word string) bool { return !IsPlainText(word) }) {
		return "FALSE", nil
	}
	for len(words) > 1 && normalize.IsHonorific(words[0]) {
		words = words[1:]
	}

	conditions := []string{"TRUE"}
	for _, word := range words[:min(len(words), maxSearchWordCount)] {
		conditions = append(conditions, "strpos(search_text, ?) > 0")
		arguments = append(arguments, word)
	}
	return strings.Join(conditions, " AND "), arguments
}
