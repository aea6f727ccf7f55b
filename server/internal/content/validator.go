package content

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"congressagenda/internal/apperror"
)

const (
	maxLatitude  = 90
	maxLongitude = 180
)

var filePathPattern = regexp.MustCompile(`^/files/[\w-][\w.-]*$`)

// validator collects errors through the checks that several entities share.
// A label parameter is the field's name as an organiser reads it.
type validator struct {
	apperror.Collector
}

// checkRequired reports whether text is present.
func (v *validator) checkRequired(path, label, text string) bool {
	if text == "" {
		v.Addf(path, "The %s is missing.", label)
	}
	return text != ""
}

// checkID records the ID of the record at recordPath in pathsByID, and reports a missing or duplicate one.
func (v *validator) checkID(recordPath, id string, pathsByID map[string]string) {
	path := recordPath + ".id"
	if !v.checkRequired(path, "ID", id) {
		return
	}
	if firstPath, isDuplicate := pathsByID[id]; isDuplicate {
		v.Add(apperror.Detail{
			Path:        path,
			RelatedPath: firstPath,
			Message:     "The ID " + quoteText(id) + " is used more than once.",
		})
		return
	}
	pathsByID[id] = path
}

func (v *validator) checkLink(path, link string) {
	if link != "" && !isHTTPSURL(link) {
		v.Addf(path, "%s is not a web address that starts with https://.", quoteText(link))
	}
}

func (v *validator) checkImageURL(path, link string) {
	if link != "" && !isHTTPSURL(link) && !filePathPattern.MatchString(link) {
		v.Addf(path, "%s is neither a web address that starts with https:// nor an uploaded picture (/files/...).", quoteText(link))
	}
}

// checkCoordinates negates its range conditions so that NaN fails them.
func (v *validator) checkCoordinates(recordPath string, latitude, longitude float64) {
	if !(latitude >= -maxLatitude && latitude <= maxLatitude) {
		v.Addf(recordPath+".lat", "The latitude must be between -90 and 90, not %v.", latitude)
	}
	if !(longitude >= -maxLongitude && longitude <= maxLongitude) {
		v.Addf(recordPath+".lng", "The longitude must be between -180 and 180, not %v.", longitude)
	}
}

func checkEnum[T ~string](v *validator, path, label string, value T, allowedValues []T) {
	if !v.checkRequired(path, label, string(value)) || slices.Contains(allowedValues, value) {
		return
	}
	names := make([]string, len(allowedValues))
	for index, allowed := range allowedValues {
		names[index] = string(allowed)
	}
	v.Addf(path, "The %s %s is not one of: %s.", label, quoteText(string(value)), strings.Join(names, ", "))
}

func isHTTPSURL(link string) bool {
	if !strings.HasPrefix(link, "https://") || strings.ContainsFunc(link, unicode.IsSpace) {
		return false
	}
	parsed, err := url.Parse(link)
	return err == nil && parsed.Hostname() != ""
}

// quoteText returns text in quotation marks, truncated so that a message stays short.
func quoteText(text string) string {
	const maxCharacterCount = 80
	if characters := []rune(text); len(characters) > maxCharacterCount {
		text = string(characters[:maxCharacterCount]) + "…"
	}
	return `"` + text + `"`
}
