package normalize

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer maps the letters that NFD does not decompose, and removes the Arabic tatweel.
var letterReplacer = strings.NewReplacer(
	"ø", "o", "ł", "l", "ß", "ss", "ı", "i", "đ", "d", "æ", "ae", "œ", "oe", "ى", "ي", "ة", "ه", "ـ", "",
)

// honorifics holds the search keys of the words that may precede a person's name.
var honorifics = map[string]bool{
	"dr": true, "doctor": true, "prof": true, "professor": true, "assoc": true, "associate": true,
	"asst": true, "ass": true, "assist": true, "assistant": true, "mr": true, "mrs": true, "ms": true, "miss": true,
	"د": true, "دكتور": true, "دكتوره": true, "الدكتور": true, "الدكتوره": true,
	"ا": true, "استاذ": true, "استاذه": true, "الاستاذ": true, "الاستاذه": true,
}

// SearchKey returns text in lower case, without accents, with ASCII digits and single spaces.
func SearchKey(text string) string {
	unmarked := strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.M, unicode.Cf) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
	return strings.Join(strings.Fields(Digits(letterReplacer.Replace(unmarked))), " ")
}

// IsHonorific reports whether word, a SearchKey with or without trailing punctuation, may precede a person's name.
func IsHonorific(word string) bool {
	return honorifics[strings.TrimRightFunc(word, unicode.IsPunct)]
}

// PersonNameKey returns the SearchKey of name without punctuation and leading honorifics.
// The last word is always kept.
func PersonNameKey(name string) string {
	words := strings.FieldsFunc(SearchKey(name), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsPunct(character)
	})
	for len(words) > 1 && honorifics[words[0]] {
		words = words[1:]
	}
	return strings.Join(words, " ")
}
