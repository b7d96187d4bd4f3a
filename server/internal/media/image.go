package media

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
	"golang.org/x/sync/semaphore"

	"kavua/server/internal/apperror"
)

const (
	maxMegapixels = 50
	maxPixelCount = maxMegapixels * 1_000_000
	jpegQuality   = 85
)

var (
	ErrInvalidImage  = apperror.New(apperror.KindInvalid, "invalid_image")
	ErrImageTooLarge = apperror.New(apperror.KindInvalid, "image_too_large").WithData(apperror.Data{"Limit": maxMegapixels})

	acceptedFormats = []imaging.Format{imaging.JPEG, imaging.PNG, imaging.WEBP}
	// decodedPixels bounds the memory that concurrent uploads take.
	decodedPixels = semaphore.NewWeighted(2 * maxPixelCount)
)

// DecodeImage identifies a still JPEG, PNG or WebP image by its content, and returns it upright, in sRGB,
// on white, and with no side longer than maxSide pixels.
func DecodeImage(ctx context.Context, content []byte, maxSide int) (image.Image, error) {
	metadata, _, err := autometa.Load(bytes.NewReader(content))
	if err != nil || metadata == nil || metadata.HasFrames || !slices.Contains(acceptedFormats, metadata.Format) {
		return nil, ErrInvalidImage
	}
	pixelCount := uint64(metadata.PixelWidth) * uint64(metadata.PixelHeight)
	if pixelCount > maxPixelCount {
		return nil, ErrImageTooLarge
	}
	if err := decodedPixels.Acquire(ctx, int64(pixelCount)); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer decodedPixels.Release(int64(pixelCount))
	decoded, err := imaging.Decode(bytes.NewReader(content), imaging.Backends(imaging.GO_IMAGE), imaging.Background(color.White))
	if err != nil {
		return nil, ErrInvalidImage
	}
	return ShrinkImage(decoded, maxSide), nil
}

// ShrinkImage scales source down, if needed, so that no side is longer than maxSide pixels.
func ShrinkImage(source image.Image, maxSide int) image.Image {
	return imaging.Fit(source, maxSide, maxSide, imaging.CatmullRom)
}

// EncodeJPEG writes pixels only, so the result has no location or other metadata.
func EncodeJPEG(source image.Image) ([]byte, error) {
	var content bytes.Buffer
	if err := imaging.Encode(&content, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return content.Bytes(), nil
}
