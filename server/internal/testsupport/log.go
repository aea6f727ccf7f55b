package testsupport

import (
	"strings"
	"sync"
)

// LogBuffer is an io.Writer that may be read while a logger or a process writes to it.
type LogBuffer struct {
	mutex   sync.Mutex
	builder strings.Builder
}

// Write implements io.Writer.
func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.Write(data)
}

// String returns everything that was written.
func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.builder.String()
}
