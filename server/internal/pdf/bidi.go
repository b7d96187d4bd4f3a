package pdf

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"github.com/go-text/typesetting/bidi"
	"github.com/signintech/gopdf"
	textbidi "golang.org/x/text/unicode/bidi"
)

const rightToLeftMark = "\u200f"

var (
	rightToLeftPattern      = regexp.MustCompile(`[\p{Hebrew}\p{Arabic}]`)
	rightToLeftStartPattern = regexp.MustCompile(`^\PL*[\p{Hebrew}\p{Arabic}]`)
	embeddedNumberPattern   = regexp.MustCompile(`[\p{Hebrew}\p{Arabic}]\PL*\d[%\p{Sc}]*`)
	arabicWordPattern       = regexp.MustCompile(`\p{Arabic}[\p{Arabic}\p{Mn}]*`)
)

type directionalRun struct {
	text  string
	level bidi.Level
}

// getDirection returns the base direction of a paragraph. One without right-to-left letters, such as an
// amount or a phone number, is left-to-right in any document.
func getDirection(paragraph string, isDocumentMirrored bool) bidi.Direction {
	if rightToLeftStartPattern.MatchString(paragraph) || (isDocumentMirrored && rightToLeftPattern.MatchString(paragraph)) {
		return bidi.RightToLeft
	}
	return bidi.LeftToRight
}

// toVisualOrder returns the characters of one line in the order in which they are drawn from the left.
func toVisualOrder(line string, direction bidi.Direction) string {
	runs := splitRuns(line, direction)
	reorderRuns(runs)
	var visualText strings.Builder
	for _, run := range runs {
		visualText.WriteString(strings.Map(dropFormatCharacter, run.text))
	}
	return visualText.String()
}

// splitRuns returns the runs in logical order, with the text of each already in visual order.
func splitRuns(line string, direction bidi.Direction) []directionalRun {
	if direction == bidi.LeftToRight {
		// The library merges a number that follows Hebrew with the Latin text after it. The mark separates them.
		line = embeddedNumberPattern.ReplaceAllString(line, "${0}"+rightToLeftMark)
	}
	characters := []rune(line)
	segments := new(bidi.Paragraph).Segment(characters, direction)
	runs := make([]directionalRun, segments.NumRuns())
	for index := range runs {
		segment := segments.Run(index)
		text := string(characters[segment.Start:segment.End])
		if !segment.IsLeftToRight() {
			text = textbidi.ReverseString(arabicWordPattern.ReplaceAllStringFunc(text, shapeArabicWord))
		}
		runs[index] = directionalRun{text: text, level: segment.Level}
	}
	return runs
}

// reorderRuns applies rule L2 of the Unicode bidirectional algorithm: from the highest level down to 1,
// it reverses each sequence of runs at that level or higher.
func reorderRuns(runs []directionalRun) {
	var maxLevel bidi.Level
	for _, run := range runs {
		maxLevel = max(maxLevel, run.level)
	}
	for level := maxLevel; level > 0; level-- {
		startIndex := 0
		for endIndex := range len(runs) + 1 {
			if endIndex == len(runs) || runs[endIndex].level < level {
				slices.Reverse(runs[startIndex:endIndex])
				startIndex = endIndex + 1
			}
		}
	}
}

// shapeArabicWord returns the joined letter forms in logical order; ToArabic returns them reversed.
func shapeArabicWord(word string) string {
	return textbidi.ReverseString(gopdf.ToArabic(word))
}

func dropFormatCharacter(character rune) rune {
	if unicode.In(character, unicode.Cf, unicode.Variation_Selector) {
		return -1
	}
	return character
}
