package business

import (
	"regexp"
	"strings"
)

var (
	hebrewWordPattern  = regexp.MustCompile(`[א-ת]+`)
	hebrewMarksPattern = regexp.MustCompile(`[\x{0591}-\x{05BD}\x{05BF}-\x{05C7}׳״']`)

	// wordsByHebrew spells the usual words of a salon's name, and first names that the letter rules get wrong.
	wordsByHebrew = map[string]string{
		"מספרה": "salon", "המספרה": "salon", "מספרת": "salon", "סלון": "salon", "הסלון": "salon",
		"סטודיו": "studio", "הסטודיו": "studio", "מכון": "studio", "קליניקה": "clinic", "קליניק": "clinic",
		"בוטיק": "boutique", "ספא": "spa", "ברבר": "barber", "ברברשופ": "barbershop", "שופ": "shop",
		"שיער": "hair", "יופי": "beauty", "ביוטי": "beauty", "קוסמטיקה": "cosmetics", "איפור": "makeup",
		"ציפורניים": "nails", "ניילס": "nails", "גבות": "brows", "ריסים": "lashes", "וריסים": "lashes",
		"של": "", "עיצוב": "", "לעיצוב": "",
		"מיכל": "michal", "רחל": "rachel", "יעל": "yael", "מאיה": "maya", "שרה": "sara", "מרים": "miriam",
		"אסתר": "ester", "קרן": "keren", "עדן": "eden", "חן": "chen", "רותם": "rotem", "אפרת": "efrat",
		"משה": "moshe", "דוד": "david", "יוסי": "yossi", "יוסף": "yosef", "איתן": "eitan", "עומר": "omer",
		"אלי": "eli", "בן": "ben", "דניאל": "daniel", "כהן": "cohen", "לוי": "levi", "פרץ": "peretz",
	}

	consonants = map[rune]string{
		'ב': "v", 'ג': "g", 'ד': "d", 'ה': "h", 'ז': "z", 'ח': "ch", 'ט': "t", 'כ': "ch", 'ך': "ch", 'ל': "l",
		'מ': "m", 'ם': "m", 'נ': "n", 'ן': "n", 'ס': "s", 'פ': "f", 'ף': "f", 'צ': "tz", 'ץ': "tz", 'ק': "k",
		'ר': "r", 'ש': "sh", 'ת': "t",
	}
	initialConsonants = map[rune]string{'ב': "b", 'ו': "v", 'י': "y", 'כ': "k", 'פ': "p"}
	vowels            = map[rune]string{'א': "a", 'ע': "a", 'ו': "o", 'י': "i"}
)

// transliterateHebrew spells the Hebrew words of text in Latin letters. Hebrew omits most vowels, so
// the result is a pronounceable guess that the owner can edit.
func transliterateHebrew(text string) string {
	return hebrewWordPattern.ReplaceAllStringFunc(hebrewMarksPattern.ReplaceAllString(text, ""), transliterateWord)
}

func transliterateWord(word string) string {
	if latinWord, isKnown := wordsByHebrew[word]; isKnown {
		return latinWord
	}
	var result strings.Builder
	letters := []rune(word)
	followsConsonant := false
	for index := range letters {
		spelling, isConsonant := spellLetter(letters, index)
		if isConsonant && followsConsonant {
			result.WriteString("a") // The most common unwritten vowel.
		}
		result.WriteString(spelling)
		followsConsonant = isConsonant
	}
	return strings.ReplaceAll(result.String(), "aa", "a")
}

func spellLetter(letters []rune, index int) (spelling string, isConsonant bool) {
	letter, isLast := letters[index], index == len(letters)-1
	switch {
	case index == 0 && initialConsonants[letter] != "":
		return initialConsonants[letter], true
	case letter == 'ה' && isLast:
		return "a", false
	case vowels[letter] == "a" && !isLast && strings.ContainsRune("וי", letters[index+1]):
		return "", false // The letter only carries the vowel that follows it.
	case vowels[letter] != "":
		return vowels[letter], false
	default:
		return consonants[letter], true
	}
}
