package content_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/content"
)

func TestIANATimeZoneNamesAreLoaded(t *testing.T) {
	for _, name := range []string{"Africa/Cairo", "Egypt", "UTC", "Etc/GMT+2", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		_, err := content.Event{TimeZone: name}.LoadLocation()

		assert.NoError(t, err, name)
	}
}

func TestHostSpecificTimeZoneNamesAreRefused(t *testing.T) {
	for _, name := range []string{"", "Africa//Cairo", "./Africa/Cairo", "posix/Africa/Cairo", "localtime", "posixrules", "Factory"} {
		_, err := content.Event{TimeZone: name}.LoadLocation()

		assert.Error(t, err, name)
	}
}
