// Package files stores uploaded images under content-hashed names.
package files

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"regexp"

	"golang.org/x/sync/semaphore"
)

// URLPrefix is the path under which stored files are served.
const URLPrefix = "/files/"

const (
	// maxConcurrentConversionCount bounds memory: a decoded image of the maximum size takes 160 MB or more.
	maxConcurrentConversionCount = 2
	hashByteCount                = 16
	directoryMode                = 0o750
)

var urlPattern = regexp.MustCompile(`^` + URLPrefix + `[0-9a-f]{32}\.(jpg|png)$`)

// Service stores images in a directory that all instances share.
type Service struct {
	directory   string
	conversions *semaphore.Weighted
}

// NewService returns a Service for directory, which it creates if necessary.
func NewService(directory string) (*Service, error) {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return nil, fmt.Errorf("create files directory: %w", err)
	}
	return &Service{directory: directory, conversions: semaphore.NewWeighted(maxConcurrentConversionCount)}, nil
}

// Directory returns the directory that holds the stored files.
func (s *Service) Directory() string {
	return s.directory
}

// IsFileURL reports whether path has the form of a URL that StoreImage returns.
func IsFileURL(path string) bool {
	return urlPattern.MatchString(path)
}

// StoreImage converts and stores a JPEG, PNG or WebP upload and returns its URL path.
// The same upload always gives the same URL.
func (s *Service) StoreImage(ctx context.Context, upload []byte) (string, error) {
	if err := checkImageHeader(upload); err != nil {
		return "", err
	}
	if err := s.conversions.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for image conversion: %w", err)
	}
	defer s.conversions.Release(1)

	encoded, extension, err := convertImage(upload)
	if err != nil {
		return "", err
	}
	hash := sha256.Sum256(encoded)
	name := hex.EncodeToString(hash[:hashByteCount]) + extension
	if err := s.writeFile(name, encoded); err != nil {
		return "", fmt.Errorf("store %s: %w", name, err)
	}
	return URLPrefix + name, nil
}

// writeFile renames a complete temporary file, so that no client caches a partial image as immutable.
func (s *Service) writeFile(name string, data []byte) error {
	file, err := os.CreateTemp(s.directory, ".upload-*")
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	if err = errors.Join(err, file.Sync(), file.Close()); err == nil {
		err = os.Rename(file.Name(), filepath.Join(s.directory, name))
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}
