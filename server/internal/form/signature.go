package form

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/png"
	"math"
	"slices"

	"github.com/samber/lo"
	"golang.org/x/image/vector"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/contact"
)

// Lengths are in pixels of the signature image.
const (
	signatureWidth   = 720
	signatureHeight  = 240
	signaturePadding = 12
	penRadius        = 2.2
	// capSideCount is how many straight sides approximate the round end of a line segment.
	capSideCount = 4
)

var errSignatureMissing = apperror.NewFieldError("signature", "signature_required", nil)

// renderedSignature has either a PNG image or a typed name.
type renderedSignature struct {
	image     []byte
	typedName string
}

// renderSignature prefers the drawing to the typed name. A lone dot is not a drawing.
func renderSignature(signature api.Signature) (renderedSignature, error) {
	strokes := lo.FromPtr(signature.Strokes)
	if len(lo.Uniq(lo.Flatten(strokes))) > 1 {
		var content bytes.Buffer
		if err := png.Encode(&content, drawStrokes(strokes)); err != nil {
			return renderedSignature{}, fmt.Errorf("encode signature: %w", err)
		}
		return renderedSignature{image: content.Bytes()}, nil
	}
	if typedName := contact.CleanText(lo.FromPtr(signature.TypedName)); typedName != "" {
		return renderedSignature{typedName: typedName}, nil
	}
	return renderedSignature{}, errSignatureMissing
}

func drawStrokes(strokes []api.SignatureStroke) image.Image {
	toImagePoint := newFitTransform(lo.Flatten(strokes))
	rasterizer := vector.NewRasterizer(signatureWidth, signatureHeight)
	for _, stroke := range strokes {
		for index, point := range stroke {
			addSegment(rasterizer, toImagePoint(stroke[max(index-1, 0)]), toImagePoint(point))
		}
	}
	canvas := image.NewGray(rasterizer.Bounds())
	draw.Draw(canvas, canvas.Bounds(), image.White, image.Point{}, draw.Src)
	rasterizer.Draw(canvas, canvas.Bounds(), image.Black, image.Point{})
	return canvas
}

// newFitTransform returns the function that centers points in the image, as large as they fit.
func newFitTransform(points []api.SignaturePoint) func(api.SignaturePoint) api.SignaturePoint {
	xValues, yValues := lo.UnzipBy2(points, func(point api.SignaturePoint) (float32, float32) { return point.X, point.Y })
	minX, maxX, minY, maxY := slices.Min(xValues), slices.Max(xValues), slices.Min(yValues), slices.Max(yValues)
	const minExtent = 0.001
	scale := min((signatureWidth-2*signaturePadding)/max(maxX-minX, minExtent), (signatureHeight-2*signaturePadding)/max(maxY-minY, minExtent))
	return func(point api.SignaturePoint) api.SignaturePoint {
		return api.SignaturePoint{X: signatureWidth/2 + (point.X-(minX+maxX)/2)*scale, Y: signatureHeight/2 + (point.Y-(minY+maxY)/2)*scale}
	}
}

// addSegment adds the outline of a line with round ends.
func addSegment(rasterizer *vector.Rasterizer, start, end api.SignaturePoint) {
	angle := math.Atan2(float64(end.Y-start.Y), float64(end.X-start.X)) + math.Pi/2
	addVertex := rasterizer.MoveTo
	for _, center := range []api.SignaturePoint{start, end} {
		for index := range capSideCount + 1 {
			sine, cosine := math.Sincos(angle + math.Pi*float64(index)/capSideCount)
			addVertex(center.X+float32(penRadius*cosine), center.Y+float32(penRadius*sine))
			addVertex = rasterizer.LineTo
		}
		angle += math.Pi
	}
	rasterizer.ClosePath()
}
