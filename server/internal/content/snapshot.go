package content

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"fmt"
)

// MaxDocumentSize is the limit in bytes of a published document. Android cannot read a storage row above 2 MB.
const MaxDocumentSize = 1_500_000

// Snapshot is one published version with its encoded forms. It is shared between goroutines and must not be
// modified: edit Document.Clone().
type Snapshot struct {
	Version  int64
	Document Document
	JSON     []byte
	Gzip     []byte
}

func newSnapshot(encoded []byte) (*Snapshot, error) {
	document, err := decodeStoredDocument(encoded)
	if err != nil {
		return nil, err
	}

	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.BestCompression)
	if err != nil {
		return nil, fmt.Errorf("create gzip writer: %w", err)
	}
	if _, err := writer.Write(encoded); err != nil {
		return nil, fmt.Errorf("compress document: %w", err)
	}
	if err := writer.Close(); err != nil {
		return nil, fmt.Errorf("compress document: %w", err)
	}
	return &Snapshot{Version: document.Event.ContentVersion, Document: document, JSON: encoded, Gzip: compressed.Bytes()}, nil
}

func encodeDocument(document Document) ([]byte, error) {
	var encoded bytes.Buffer
	encoder := json.NewEncoder(&encoded)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(document); err != nil {
		return nil, fmt.Errorf("encode document: %w", err)
	}
	withoutNewline := bytes.TrimSpace(encoded.Bytes())
	if len(withoutNewline) > MaxDocumentSize {
		return nil, ErrTooLarge
	}
	return withoutNewline, nil
}

func decodeStoredDocument(encoded []byte) (Document, error) {
	var document Document
	if err := json.Unmarshal(encoded, &document); err != nil {
		return Document{}, fmt.Errorf("decode stored document: %w", err)
	}
	return document, nil
}
