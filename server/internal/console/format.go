package console

import (
	"html/template"
	"slices"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"congressagenda/internal/content"
	"congressagenda/internal/files"
	"congressagenda/internal/httpapi"
	"congressagenda/internal/registration"
)

// tone selects the colour, the icon and, at the desk, the sound of a result.
type tone string

const (
	toneSuccess tone = "success"
	toneWarning tone = "warning"
	toneError   tone = "error"
	toneNeutral tone = "neutral"
)

// tag is a short coloured label.
type tag struct {
	Label string
	Tone  tone
}

var statusTags = map[registration.Status]tag{
	registration.StatusConfirmed:      {"Confirmed", toneSuccess},
	registration.StatusPendingPayment: {"Payment pending", toneWarning},
	registration.StatusCancelled:      {"Cancelled", toneError},
}

var productLabels = map[content.ProductKind]string{
	content.ProductKindCongress:        "Congress",
	content.ProductKindCadavericCourse: "Cadaveric course",
	content.ProductKindMasterclass:     "Advanced masterclass",
}

var numberPrinter = message.NewPrinter(language.BritishEnglish)

var templateFunctions = template.FuncMap{
	"createMap":        createMap,
	"formatClock":      formatClock,
	"formatCount":      formatCount,
	"formatDate":       formatDate,
	"formatDateTime":   formatDateTime,
	"formatNumber":     formatNumber,
	"formatProducts":   formatProducts,
	"getMaxUploadSize": func() int { return httpapi.MaxUploadSize },
	"getStaticURL":     getStaticURL,
	"getStatusTag":     func(status registration.Status) tag { return statusTags[status] },
	"isFileURL":        files.IsFileURL,
}

// createMap builds the named arguments of a partial from alternating keys and values.
func createMap(keysAndValues ...any) map[any]any {
	values := map[any]any{}
	for pair := range slices.Chunk(keysAndValues, 2) {
		values[pair[0]] = pair[1]
	}
	return values
}

func formatNumber(number int) string {
	return numberPrinter.Sprint(number)
}

// formatCount returns "1 session" or "1,200 sessions".
func formatCount(count int, singularNoun string) string {
	if count == 1 {
		return "1 " + singularNoun
	}
	return formatNumber(count) + " " + singularNoun + "s"
}

func formatClock(instant time.Time) string {
	return instant.Format("15:04")
}

func formatDateTime(instant time.Time) string {
	return instant.Format("2 Jan 2006, 15:04")
}

// formatDate formats a date of a published event, such as 2026-12-04, as "Friday 4 December 2026".
func formatDate(date string) (string, error) {
	parsed, err := time.Parse(time.DateOnly, date)
	return parsed.Format("Monday 2 January 2006"), err
}

func formatProducts(products registration.Products) string {
	labels := make([]string, len(products))
	for index, kind := range products {
		labels[index] = productLabels[kind]
	}
	return strings.Join(labels, ", ")
}
