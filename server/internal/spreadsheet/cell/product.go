package cell

import (
	"strings"

	"congressagenda/internal/content"
)

// productWords is ordered, so that "Pre-congress cadaveric course" is the course.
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
	keyword := ToKeyword(text)
	for _, product := range productWords {
		if strings.Contains(keyword, product.word) {
			return product.kind, true
		}
	}
	return "", false
}
