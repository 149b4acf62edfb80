package photos

import (
	"cmp"
	"fmt"
	"path"
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	maxFilenameLength = 255
	// maxSortKeyBytes keeps a page cursor, which contains the key, within its limit.
	maxSortKeyBytes = 512
	defaultFilename = "untitled"
)

var numberPattern = regexp.MustCompile(`[0-9]+`)

// CleanFilename returns name in NFC, without directories or control characters.
func CleanFilename(name string) string {
	baseName := name[strings.LastIndexAny(name, `/\`)+1:]
	// strings.Map also replaces invalid UTF-8.
	printableName := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) {
			return -1
		}
		return character
	}, baseName)
	characters := []rune(norm.NFC.String(strings.TrimSpace(printableName)))
	return cmp.Or(string(characters[:min(len(characters), maxFilenameLength)]), defaultFilename)
}

// buildFilenameSortKey returns a key whose byte order is the natural order of filenames: case is
// ignored and numbers compare by value. The extension is omitted so that IMG_1.jpg precedes
// IMG_1-2.jpg.
func buildFilenameSortKey(filename string) []byte {
	stem := strings.ToLower(norm.NFD.String(strings.TrimSuffix(filename, path.Ext(filename))))
	key := numberPattern.ReplaceAllStringFunc(stem, func(number string) string {
		digits := strings.TrimLeft(number, "0")
		return fmt.Sprintf("%03d%s", len(digits), digits)
	})
	return []byte(key[:min(len(key), maxSortKeyBytes)])
}
