package console

import (
	"crypto/sha256"
	"embed"
	"encoding/hex"
	"fmt"
	"io/fs"
	"path"

	"github.com/gofiber/fiber/v2"
)

//go:embed static
var staticFiles embed.FS

// staticVersion is a hash of all static files. It is a segment of their URLs, which can therefore be cached forever.
var staticVersion = hashStaticFiles()

func hashStaticFiles() string {
	const hashByteCount = 6
	hash := sha256.New()
	err := fs.WalkDir(staticFiles, ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := staticFiles.ReadFile(name)
		hash.Write(data)
		return err
	})
	if err != nil {
		panic(fmt.Errorf("hash embedded static files: %w", err))
	}
	return hex.EncodeToString(hash.Sum(nil)[:hashByteCount])
}

func getStaticURL(name string) string {
	return path.Join(rootPath, "static", staticVersion, name)
}

// getStaticFile also answers for another release's version, uncached, because instances are upgraded one at a time.
func getStaticFile(c *fiber.Ctx) error {
	name := "static/" + c.Params("*")
	data, err := staticFiles.ReadFile(name)
	if err != nil {
		return fiber.ErrNotFound
	}
	if c.Params("version") == staticVersion {
		c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	}
	return c.Type(path.Ext(name)).Send(data)
}
