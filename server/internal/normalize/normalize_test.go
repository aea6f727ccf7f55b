package normalize_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"congressagenda/internal/normalize"
)

func TestEmailTrimsAndLowercases(t *testing.T) {
	assert.Equal(t, "mona@example.com", normalize.Email("\u200f Mona@Example.COM\u00a0\n"))
}

func TestIsValidEmail(t *testing.T) {
	for address, expected := range map[string]bool{
		"mona@example.com":                true,
		"o'neil+congress@mail.example.eg": true,
		"":                                false,
		"mona":                            false,
		"mona@example":                    false,
		"mona@example.":                   false,
		"mona@[127.0.0.1]":                false,
		"Mona <mona@example.com>":         false,
		"a@example.com,b@example.com":     false,
		"mona@example.com\r\nSubject: x":  false,
		"mo\u200bna@example.com":          false,
		strings.Repeat("a", 250) + "@example.com": false,
	} {
		assert.Equal(t, expected, normalize.IsValidEmail(address), "address %q", address)
	}
}

func TestDigitsConvertsArabicIndicDigits(t *testing.T) {
	assert.Equal(t, "R-0123456789 09", normalize.Digits("R-٠١٢٣٤٥٦٧٨٩ ۰۹"))
}

func TestSearchKey(t *testing.T) {
	for text, expected := range map[string]string{
		" Lucía  DÍAZ ": "lucia diaz",
		"Łukasz":        "lukasz",
		"Søren Weiß":    "soren weiss",
		"İpek Yıldız":   "ipek yildiz",
		"أحمـد":         "احمد",
		"فاطمة مصطفى":   "فاطمه مصطفي",
	} {
		assert.Equal(t, expected, normalize.SearchKey(text))
	}
}

func TestPersonNameKey(t *testing.T) {
	for name, expected := range map[string]string{
		"Prof. Dr. Lucía Díaz": "lucia diaz",
		"Dr.Mona El-Sayed":     "mona el sayed",
		"أ.د. أحمد منصور":      "احمد منصور",
		"د/ أحمد منصور":        "احمد منصور",
		"Drew Doctor":          "drew doctor",
		"Dr":                   "dr",
	} {
		assert.Equal(t, expected, normalize.PersonNameKey(name))
	}
}

func TestHasControlCharacter(t *testing.T) {
	for text, expected := range map[string]bool{"a\tb\r\nc": false, "a\x00": true, "a\x1bb": true, "a\u0085b": true} {
		assert.Equal(t, expected, normalize.HasControlCharacter(text), "text %q", text)
	}
}
