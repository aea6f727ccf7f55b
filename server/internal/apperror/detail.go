package apperror

import (
	"fmt"
	"slices"
	"strings"
)

// MaxDetailCount is the maximum number of details in one response.
const MaxDetailCount = 100

// Detail is one error or warning about an input, located by a JSON path or by a spreadsheet cell.
type Detail struct {
	Message string `json:"message"`
	// Path is a JSON path such as sessions[3].endsAt.
	Path string `json:"path,omitempty"`
	// RelatedPath locates the other record of a detail that concerns two records.
	RelatedPath string `json:"relatedPath,omitempty"`
	Sheet       string `json:"sheet,omitempty"`
	// Row is 1-based, as a spreadsheet application displays it.
	Row int `json:"row,omitempty"`
	// Column is the column's header text.
	Column string `json:"column,omitempty"`
}

// FormatLocation returns "Sessions, row 14, Start" without the parts that the detail lacks.
func (d Detail) FormatLocation() string {
	parts := []string{d.Sheet, "", d.Column}
	if d.Row != 0 {
		parts[1] = fmt.Sprintf("row %d", d.Row)
	}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

// Collector keeps the first MaxDetailCount details that are added to it. The zero value is ready to use.
type Collector struct {
	details []Detail
}

// Add appends details until the collector is full.
func (c *Collector) Add(details ...Detail) {
	freeCount := MaxDetailCount - len(c.details)
	c.details = append(c.details, details[:min(len(details), freeCount)]...)
}

// Addf appends a detail at path with a formatted message.
func (c *Collector) Addf(path, format string, arguments ...any) {
	if !c.IsFull() {
		c.Add(Detail{Path: path, Message: fmt.Sprintf(format, arguments...)})
	}
}

// IsEmpty reports whether no detail was added.
func (c *Collector) IsEmpty() bool {
	return len(c.details) == 0
}

// IsFull reports whether further details are discarded.
func (c *Collector) IsFull() bool {
	return len(c.details) == MaxDetailCount
}

// Details returns the collected details. The result is never nil, so it encodes as a JSON array.
func (c *Collector) Details() []Detail {
	return append([]Detail{}, c.details...)
}

// Err returns a KindInvalid Error with the collected details, or nil if the collector is empty.
func (c *Collector) Err(code, message string) error {
	if c.IsEmpty() {
		return nil
	}
	return New(KindInvalid, code, message).WithDetails(c.Details()...)
}
