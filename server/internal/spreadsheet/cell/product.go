package cell

import (
	"regexp"
	"strings"

	"congressagenda/internal/content"
)

// congressQualifierPattern matches the words that date another product. They must not grant entry to the congress.
var congressQualifierPattern = regexp.MustCompile(`(?i)\b(pre|post)\PL*congress`)

// productWords is ordered, so that "Congress cadaveric course" is the course.
var productWords = []struct {
	word string
	kind content.ProductKind
}{
	{"cadaveric", content.ProductKindCadavericCourse},
	{"masterclass", content.ProductKindMasterclass},
	{"congress", content.ProductKindCongress},
}

// FindProductKind returns the product that a word of text names, and whether there is one.
func FindProductKind(text string) (content.ProductKind, bool) {
	keyword := ToKeyword(congressQualifierPattern.ReplaceAllString(text, ""))
	for _, product := range productWords {
		if strings.Contains(keyword, product.word) {
			return product.kind, true
		}
	}
	return "", false
}
