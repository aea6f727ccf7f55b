package programme

import (
	"congressagenda/internal/content"
	"congressagenda/internal/normalize"
	"congressagenda/internal/spreadsheet/cell"
	"congressagenda/internal/spreadsheet/table"
)

func getProductID(product *content.Product) *string { return &product.ID }

func (state *importer) readProducts(rows []*table.Row) {
	products := make([]content.Product, len(rows))
	for index, row := range rows {
		kind, isKnown := cell.FindProductKind(row.GetText(columnKind))
		if !isKnown {
			kind = content.ProductKind(row.GetText(columnKind)) // Validation reports it.
		}
		products[index] = content.Product{
			Kind:            kind,
			Title:           row.GetText(columnTitle),
			DateText:        cell.FormatDateText(row.GetValue(columnDate)),
			Description:     row.GetText(columnDescription),
			RegistrationURL: row.GetText(columnRegistrationURL),
		}
	}

	getKind := func(product content.Product) string { return string(product.Kind) }
	records := newMatcher(products, state.published.Products, getProductID)
	records.matchInOrder(func(product content.Product) string {
		return joinKey(getKind(product), normalize.SearchKey(table.ToStoredText(product.Title)))
	})
	records.matchInOrder(getKind)
	records.assignNewIDs(func(product content.Product) string { return deriveNameID(getKind(product)) })
	state.document.Products = products
}
