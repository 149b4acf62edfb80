// Package selectionexport formats a couple's favourites for Lightroom and Excel.
package selectionexport

import (
	"regexp"
	"strings"

	"duvak/server/internal/store"
)

// imageExtensionPattern lists extensions, so that a name such as CD.v2_0345 keeps its last part.
var imageExtensionPattern = regexp.MustCompile(`(?i)^\.(jpe?g|jpe|jfif|png|webp|tiff?|hei[cf]|hif)$`)

// Entry is one favourite.
type Entry struct {
	store.ExportPhoto
	// Warning is nil if Lightroom finds exactly this photo by its name.
	Warning *Warning
}

// Export is the favourites in gallery order.
type Export []Entry

// Build returns the export of the favourites among photos, which are all of one couple's photos.
func Build(photos []store.ExportPhoto) Export {
	names := newNameIndex(photos)
	var export Export
	for _, photo := range photos {
		if photo.IsFavourite {
			export = append(export, Entry{ExportPhoto: photo, Warning: names.findWarning(photo)})
		}
	}
	return export
}

// FormatLine returns each distinct name once, for Lightroom's Contains filter. Names have no
// extension, so that they also match the RAW files.
func (export Export) FormatLine() string {
	var names []string
	isListed := map[string]bool{}
	for _, entry := range export {
		name := trimExtension(entry.Filename)
		if key := foldCase(name); !isListed[key] {
			isListed[key] = true
			names = append(names, name)
		}
	}
	return strings.Join(names, ", ")
}

func trimExtension(filename string) string {
	dotIndex := strings.LastIndex(filename, ".")
	if dotIndex > 0 && imageExtensionPattern.MatchString(filename[dotIndex:]) {
		return filename[:dotIndex]
	}
	return filename
}

// foldCase maps I, İ, ı and i to one letter, because the case rules of Lightroom's locale are unknown.
func foldCase(text string) string {
	return strings.ReplaceAll(strings.ToLower(text), "ı", "i")
}
