package content_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/apperror"
	"congressagenda/internal/content"
	"congressagenda/internal/content/contenttest"
)

// decodeWithReplacements decodes the JSON of contenttest.NewDocument after replacing each old, new pair.
func decodeWithReplacements(t *testing.T, oldNewPairs ...string) (document, error) {
	t.Helper()
	encoded, err := json.Marshal(contenttest.NewDocument())
	require.NoError(t, err)
	return content.Decode([]byte(strings.NewReplacer(oldNewPairs...).Replace(string(encoded))))
}

func TestDecodeReportsTypeErrorsTogetherWithValidationErrors(t *testing.T) {
	_, err := decodeWithReplacements(t,
		`"order":2`, `"order":2.5`,
		`"2026-12-04T09:00:00+02:00"`, `"2026-12-04T09:00:00"`,
		`"title":"Lunch"`, `"title":7`,
		`"lat":30.008,`, ``,
		`"attractions":`, `"attraction":`,
		`"country":"Spain"`, `"country":""`,
	)

	require.ErrorIs(t, err, content.ErrInvalid)
	appError, _ := apperror.As(err)
	assert.Equal(t, []string{
		"halls[1].order", "sessions[0].startsAt", "sessions[2].title", "venue.lat", "attractions", "speakers[0].country",
	}, listPaths(appError.Details))
}

func TestDecodeIgnoresDerivedFieldsNullsAndAByteOrderMark(t *testing.T) {
	actual, err := decodeWithReplacements(t,
		`{"event"`, "\uFEFF"+`{"event"`, `"day":0`, `"day":"first"`, `"room":""`, `"room":null`)

	require.NoError(t, err)
	assert.Empty(t, content.Diff(contenttest.NewDocument(), actual))
}

func TestDecodeRejectsInputThatIsNotAJSONObject(t *testing.T) {
	for _, input := range []string{"", "null", "[]", `{"event":`, "{\"event\":\"\xff\"}"} {
		_, err := content.Decode([]byte(input))

		assert.ErrorIs(t, err, content.ErrMalformed, "input %q", input)
	}
}

func TestDecodeRejectsAListThatCannotFitTheSizeLimit(t *testing.T) {
	_, err := content.Decode([]byte(`{"sessions":[` + strings.Repeat("0,", 50_000) + `0]}`))

	assert.ErrorIs(t, err, content.ErrTooLarge)
}
