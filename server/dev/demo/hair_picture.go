package demo

import (
	"image"
	"image/color"
	"math"
	"sync"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/media"
)

const (
	pictureWidth  = 480
	pictureHeight = 600
	// The head's circle, in picture widths from the top center.
	headCenterY = 0.4
	headRadius  = 0.25
)

// rgb has components from 0 to 255.
type rgb [3]float64

var (
	wallColor     = rgb{236, 226, 216}
	capeColor     = rgb{14, 88, 70}
	grayRootColor = rgb{172, 168, 164}
	fadedColor    = rgb{158, 116, 76}
	freshColor    = rgb{92, 48, 30}
	shineColor    = rgb{226, 160, 110}
)

var getHairPictures = sync.OnceValue(func() map[api.PhotoKind][]byte {
	return map[api.PhotoKind][]byte{api.PhotoKindBefore: drawHairPicture(false), api.PhotoKindAfter: drawHairPicture(true)}
})

// drawHairPicture returns a JPEG of long hair from behind: faded with gray roots, or freshly colored.
func drawHairPicture(isColored bool) []byte {
	picture := image.NewRGBA(image.Rect(0, 0, pictureWidth, pictureHeight))
	for row := range pictureHeight {
		for column := range pictureWidth {
			x, y := float64(column)/pictureWidth-0.5, float64(row)/pictureWidth
			pixel := mixColors(wallColor, rgb{}, 0.16*math.Hypot(x, y-headCenterY))
			pixel = mixColors(pixel, mixColors(capeColor, rgb{}, math.Abs(x)*0.6), (1-math.Hypot(x/0.56, (y-1.32)/0.5))*pictureWidth/2)
			hairColor, coverage := shadeHair(x, y, isColored)
			pixel = mixColors(pixel, hairColor, coverage)
			picture.SetRGBA(column, row, color.RGBA{R: uint8(pixel[0]), G: uint8(pixel[1]), B: uint8(pixel[2]), A: 255})
		}
	}
	return lo.Must(media.EncodeJPEG(picture))
}

// shadeHair returns the hair's color at a point, and its coverage: 0 or less outside the hair.
func shadeHair(x, y float64, isColored bool) (hairColor rgb, coverage float64) {
	drop := max(y-headCenterY, 0)
	rise := max(headCenterY-y, 0)
	if rise >= headRadius {
		return rgb{}, 0
	}
	x += lo.Ternary(isColored, 0.035, 0.008) * drop * math.Sin(y*22+x*9)
	halfWidth := math.Sqrt(headRadius*headRadius-rise*rise) + 0.1*drop
	// strand identifies one hair along its whole length: -1 at the left edge and 1 at the right.
	strand := x / halfWidth
	if math.Abs(strand) >= 1 {
		return rgb{}, 0
	}
	texture := (math.Sin(strand*23) + math.Sin(strand*61+1) + math.Sin(strand*137+2)) / 3
	tipY := 1.08 - 0.12*strand*strand + lo.Ternary(isColored, 0.01, 0.035)*texture

	if isColored {
		shine := math.Pow(max(math.Sin(y*22+x*9+texture*0.7+1.6), 0), 3)
		hairColor = mixColors(freshColor, shineColor, 0.4*shine)
	} else {
		rootDistance := math.Hypot(x*1.3, y-headCenterY+headRadius)
		hairColor = mixColors(grayRootColor, fadedColor, (rootDistance-0.16+0.04*texture)/0.08)
	}
	hairColor = mixColors(hairColor, rgb{}, 0.12+0.14*texture+0.3*math.Pow(strand, 4))
	return hairColor, min(halfWidth-math.Abs(x), (tipY-y)/6) * pictureWidth
}

// mixColors interpolates from base to overlay. ratio is clamped to the range 0 to 1.
func mixColors(base, overlay rgb, ratio float64) rgb {
	ratio = min(max(ratio, 0), 1)
	for index := range base {
		base[index] += (overlay[index] - base[index]) * ratio
	}
	return base
}
