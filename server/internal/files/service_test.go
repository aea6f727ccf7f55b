package files_test

import (
	"bytes"
	"encoding/base64"
	"image"
	"image/color"
	"os"
	"path"
	"path/filepath"
	"slices"
	"testing"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/apng"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"congressagenda/internal/files"
)

// rotatedExifSegment is a JPEG APP1 segment whose only tag is Orientation = 6 (rotate 90° clockwise).
const rotatedExifSegment = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

const onePixelWebPBase64 = "UklGRiIAAABXRUJQVlA4IBYAAAAwAQCdASoBAAEADsD+JaQAA3AAAAAA"

func newService(t *testing.T) *files.Service {
	t.Helper()
	service, err := files.NewService(filepath.Join(t.TempDir(), "files"))
	require.NoError(t, err)
	return service
}

func encodeImage(t *testing.T, source image.Image, format imaging.Format) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, source, format))
	return encoded.Bytes()
}

func storeAndRead(t *testing.T, upload []byte) (stored []byte, header image.Config, format string) {
	t.Helper()
	service := newService(t)
	url, err := service.StoreImage(t.Context(), upload)
	require.NoError(t, err)
	require.True(t, files.IsFileURL(url), "url: %s", url)
	stored, err = os.ReadFile(filepath.Join(service.Directory(), path.Base(url)))
	require.NoError(t, err)
	header, format, err = image.DecodeConfig(bytes.NewReader(stored))
	require.NoError(t, err)
	return stored, header, format
}

func TestLargeOpaqueImageBecomesASmallerJPEG(t *testing.T) {
	_, header, format := storeAndRead(t, encodeImage(t, imaging.New(1600, 400, color.White), imaging.PNG))

	assert.Equal(t, "jpeg", format)
	assert.Equal(t, []int{1200, 300}, []int{header.Width, header.Height})
}

func TestTransparentImageStaysAPNG(t *testing.T) {
	_, header, format := storeAndRead(t, encodeImage(t, imaging.New(40, 20, color.Transparent), imaging.PNG))

	assert.Equal(t, "png", format)
	assert.Equal(t, 40, header.Width)
}

func TestWebPIsAccepted(t *testing.T) {
	upload, err := base64.StdEncoding.DecodeString(onePixelWebPBase64)
	require.NoError(t, err)

	_, _, format := storeAndRead(t, upload)

	assert.Equal(t, "jpeg", format)
}

func TestExifOrientationIsAppliedAndRemoved(t *testing.T) {
	plain := encodeImage(t, imaging.New(40, 20, color.White), imaging.JPEG)

	stored, header, _ := storeAndRead(t, slices.Insert(plain, 2, []byte(rotatedExifSegment)...))

	assert.Equal(t, []int{20, 40}, []int{header.Width, header.Height})
	assert.NotContains(t, string(stored), "Exif")
}

func TestURLDependsOnlyOnTheImage(t *testing.T) {
	service := newService(t)
	var urls []string
	for _, fill := range []color.Color{color.White, color.White, color.Black} {
		url, err := service.StoreImage(t.Context(), encodeImage(t, imaging.New(8, 8, fill), imaging.PNG))
		require.NoError(t, err)
		urls = append(urls, url)
	}

	assert.Equal(t, urls[0], urls[1])
	assert.NotEqual(t, urls[0], urls[2])
}

func TestRefusedUploadStoresNothing(t *testing.T) {
	white := imaging.New(40, 20, color.White)
	validPNG := encodeImage(t, white, imaging.PNG)
	var animation bytes.Buffer
	require.NoError(t, apng.Encode(&animation, apng.APNG{Frames: []apng.Frame{{Image: white}, {Image: white}}}))

	// The SOF0 segment has the height and the width at offsets 5 and 7. 0x2000 squared is 67 megapixels.
	oversizedJPEG := encodeImage(t, white, imaging.JPEG)
	copy(oversizedJPEG[bytes.Index(oversizedJPEG, []byte{0xff, 0xc0})+5:], []byte{0x20, 0x00, 0x20, 0x00})

	for name, scenario := range map[string]struct {
		upload   []byte
		expected error
	}{
		"empty":           {nil, files.ErrInvalidImage},
		"SVG":             {[]byte("<svg/>"), files.ErrInvalidImage},
		"GIF":             {encodeImage(t, white, imaging.GIF), files.ErrInvalidImage},
		"truncated":       {validPNG[:len(validPNG)-30], files.ErrInvalidImage},
		"animated":        {animation.Bytes(), files.ErrAnimatedImage},
		"too many pixels": {oversizedJPEG, files.ErrImageTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			service := newService(t)

			_, err := service.StoreImage(t.Context(), scenario.upload)

			require.ErrorIs(t, err, scenario.expected)
			entries, err := os.ReadDir(service.Directory())
			require.NoError(t, err)
			assert.Empty(t, entries)
		})
	}
}
