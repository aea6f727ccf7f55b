package httpapi

import (
	"errors"
	"fmt"
	"io"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/apperror"
)

const uploadFieldName = "file"

func newParameterError(name, requirement string) error {
	return errMalformed.WithDetails(apperror.Detail{Path: name, Message: fmt.Sprintf("%s must be %s.", name, requirement)})
}

func hasQuery(c *fiber.Ctx, name string) bool {
	return c.Context().QueryArgs().Has(name)
}

// parseBooleanQuery returns false for an absent parameter. Unlike Ctx.QueryBool it rejects a malformed value,
// so a mistyped dryRun cannot store anything.
func parseBooleanQuery(c *fiber.Ctx, name string) (bool, error) {
	if !hasQuery(c, name) {
		return false, nil
	}
	value, err := strconv.ParseBool(c.Query(name))
	if err != nil {
		return false, newParameterError(name, "true or false")
	}
	return value, nil
}

func parseNonNegativeInteger(name, text string) (int64, error) {
	value, err := strconv.ParseInt(text, 10, 64)
	if err != nil || value < 0 {
		return 0, newParameterError(name, "a non-negative integer")
	}
	return value, nil
}

// ReadUpload returns the name and the bytes of the multipart field "file".
func ReadUpload(c *fiber.Ctx) (fileName string, data []byte, err error) {
	header, err := c.FormFile(uploadFieldName)
	if err != nil {
		return "", nil, newParameterError(uploadFieldName, "a file field of a multipart/form-data body")
	}
	if header.Size > MaxUploadSize {
		return "", nil, fiber.ErrRequestEntityTooLarge
	}
	file, err := header.Open()
	if err != nil {
		return "", nil, fmt.Errorf("open upload: %w", err)
	}
	data, err = io.ReadAll(file)
	return header.Filename, data, errors.Join(err, file.Close())
}
