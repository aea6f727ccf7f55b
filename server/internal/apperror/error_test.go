package apperror_test

import (
	"fmt"
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
)

func TestWrappedCopyMatchesSentinelAndCause(t *testing.T) {
	sentinel := apperror.New(apperror.KindConflict, "conflict", "Conflict.")

	err := fmt.Errorf("publish: %w", sentinel.WithCause(io.EOF))

	require.ErrorIs(t, err, sentinel)
	require.ErrorIs(t, err, io.EOF)
	require.NotErrorIs(t, err, apperror.New(apperror.KindConflict, "other", "Other."))
	assert.NoError(t, sentinel.Cause, "the sentinel must stay unmodified")
}

func TestCollectorKeepsTheFirstDetails(t *testing.T) {
	var collector apperror.Collector
	for index := range 2 * apperror.MaxDetailCount {
		collector.Addf("path", "error %d", index)
	}

	actual, ok := apperror.As(collector.Err("invalid", "Invalid."))

	require.True(t, ok)
	require.Len(t, actual.Details, apperror.MaxDetailCount)
	assert.Equal(t, "error 99", actual.Details[99].Message)
}

func TestEmptyCollectorHasNoError(t *testing.T) {
	var collector apperror.Collector

	assert.NoError(t, collector.Err("invalid", "Invalid."))
}

func TestFormatLocationOmitsAbsentParts(t *testing.T) {
	for expected, detail := range map[string]apperror.Detail{
		"Sessions, row 14, Start": {Sheet: "Sessions", Row: 14, Column: "Start"},
		"Sessions, row 14":        {Sheet: "Sessions", Row: 14},
		"row 14, Start":           {Row: 14, Column: "Start"},
		"Sessions":                {Sheet: "Sessions"},
		"":                        {Path: "sessions[3].endsAt"},
	} {
		assert.Equal(t, expected, detail.FormatLocation())
	}
}
