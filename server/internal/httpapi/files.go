package httpapi

import (
	"github.com/gofiber/fiber/v2"

	"congressagenda/internal/files"
)

var staticFilesConfig = fiber.Static{
	// Any other name in the directory, such as a temporary file, is not served.
	Next: func(c *fiber.Ctx) bool { return !files.IsFileURL(c.Path()) },
	ModifyResponse: func(c *fiber.Ctx) error {
		c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
		c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
		return nil
	},
}

func (a *api) uploadFile(c *fiber.Ctx) error {
	_, upload, err := ReadUpload(c)
	if err != nil {
		return err
	}
	url, err := a.Files.StoreImage(c.UserContext(), upload)
	if err != nil {
		return err
	}
	return c.JSON(fiber.Map{"url": url})
}
