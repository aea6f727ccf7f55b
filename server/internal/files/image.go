package files

import (
	"bytes"
	"fmt"
	"image"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"congressagenda/internal/apperror"
)

const (
	maxPixelCount = 40_000_000
	// maxSideLength in pixels covers a full-width picture on a phone.
	maxSideLength = 1200
	jpegQuality   = 82
)

// The errors of Service.StoreImage.
var (
	ErrInvalidImage = apperror.New(apperror.KindInvalid, "invalid_image",
		"The file is not a JPEG, PNG or WebP picture, or it is damaged. Save the picture as JPEG and upload it again.")
	ErrAnimatedImage = apperror.New(apperror.KindInvalid, "animated_image",
		"The picture is animated. Upload a still picture.")
	ErrImageTooLarge = apperror.New(apperror.KindTooLarge, "image_too_large",
		"The picture has more than 40 megapixels. Save a smaller copy and upload that.")
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// checkImageHeader bounds the memory that decoding needs, without decoding any pixel.
func checkImageHeader(upload []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return ErrInvalidImage.WithCause(err)
	}
	if int64(header.Width)*int64(header.Height) > maxPixelCount {
		return ErrImageTooLarge
	}
	metadata, _, err := autometa.Load(bytes.NewReader(upload))
	if err != nil {
		return ErrInvalidImage.WithCause(err)
	}
	if metadata != nil && metadata.HasFrames {
		return ErrAnimatedImage
	}
	return nil
}

// convertImage orients, shrinks and re-encodes upload, which drops its metadata.
// The result is a JPEG, or a PNG if the image has transparency.
func convertImage(upload []byte) (encoded []byte, extension string, err error) {
	// Without the Backends option, imaging passes undecodable input to ImageMagick.
	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, "", ErrInvalidImage.WithCause(err)
	}
	format, extension := imaging.PNG, ".png"
	if imaging.IsOpaque(decoded) {
		format, extension = imaging.JPEG, ".jpg"
	}

	var output bytes.Buffer
	resized := imaging.Fit(decoded, maxSideLength, maxSideLength, imaging.Lanczos)
	if err := imaging.Encode(&output, resized, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, "", fmt.Errorf("encode image: %w", err)
	}
	return output.Bytes(), extension, nil
}
