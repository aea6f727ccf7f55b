package registrationlist

import (
	"fmt"
	"regexp"

	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
	"congressagenda/internal/registration"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

// Each pattern matches a separator or a whole parenthesis, such as that of "Congress (early bird, 2 days)".
var (
	commaTokenPattern       = regexp.MustCompile(`\([^()]*\)|[,،]`)
	conjunctionTokenPattern = regexp.MustCompile(`(?i)\([^()]*\)|[+&/]|\band\b`)
)

// productParser reads Products cells. A list repeats a few distinct cells, so each is parsed, and warned about, once.
type productParser struct {
	kindsByTitleKey map[string]content.ProductKind
	productsByText  map[string]registration.Products
}

func newProductParser(publishedProducts []content.Product) *productParser {
	parser := &productParser{
		kindsByTitleKey: map[string]content.ProductKind{}, productsByText: map[string]registration.Products{},
	}
	for _, product := range publishedProducts {
		parser.kindsByTitleKey[getTitleKey(product.Title)] = product.Kind
	}
	return parser
}

// readProducts returns the kinds that the row's cell names. An unknown product is returned as its text.
func (parser *productParser) readProducts(row *table.Row) registration.Products {
	text := row.GetText(columnProducts)
	products, isParsed := parser.productsByText[text]
	if isParsed {
		return products
	}
	for _, part := range cell.SplitList(text, ";؛|\n") {
		for _, name := range parser.splitUnlessTitle(part, commaTokenPattern) {
			products = append(products, parser.parseProductName(name, row)...)
		}
	}
	parser.productsByText[text] = products
	return products
}

// parseProductName returns several kinds for a bundle such as "Congress + Masterclass".
func (parser *productParser) parseProductName(name string, row *table.Row) registration.Products {
	var kinds registration.Products
	var unknownPart string
	for _, part := range parser.splitUnlessTitle(name, conjunctionTokenPattern) {
		kind, isKnown := parser.kindsByTitleKey[getTitleKey(part)]
		if !isKnown {
			kind, isKnown = cell.FindProductKind(part)
		}
		if isKnown {
			kinds = append(kinds, kind)
		} else {
			unknownPart = part
		}
	}
	if len(kinds) == 0 {
		return registration.Products{content.ProductKind(name)}
	}
	if unknownPart != "" {
		row.AddWarning(columnProducts, fmt.Sprintf("%s was read as %s, here and in every such row. %s is not a product.",
			cell.Quote(name), formatProducts(kinds), cell.Quote(unknownPart)))
	}
	return kinds
}

// splitUnlessTitle splits text at the tokens of pattern outside parentheses, unless it is a published product's title.
func (parser *productParser) splitUnlessTitle(text string, pattern *regexp.Regexp) []string {
	if _, isTitle := parser.kindsByTitleKey[getTitleKey(text)]; isTitle {
		return []string{text}
	}
	return cell.SplitList(pattern.ReplaceAllStringFunc(text, func(token string) string {
		if token[0] == '(' {
			return token
		}
		return "\n"
	}), "\n")
}

func getTitleKey(title string) string {
	return cell.ToKeyword(normalize.SearchKey(title))
}
