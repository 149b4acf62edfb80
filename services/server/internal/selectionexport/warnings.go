package selectionexport

import (
	"index/suffixarray"
	"regexp"
	"sort"

	"duvak/server/internal/store"
)

// Reason is a value of the ExportWarningReason schema in the OpenAPI document.
type Reason string

// The reasons for a warning.
const (
	ReasonDuplicateName Reason = "duplicate_name"
	ReasonFilterSyntax  Reason = "filter_syntax"
	ReasonPartialMatch  Reason = "partial_match"
)

// filterSyntaxPattern matches what Lightroom's text filter does not search for literally: spaces and
// commas separate terms, a leading ! excludes a term, and a + at either end anchors it.
var filterSyntaxPattern = regexp.MustCompile(`[\pZ,]|^[!+]|\+$`)

// Warning says why a name can find other photos than the favourite.
type Warning struct {
	Reason Reason
	// OtherFilename is one photo that the name also matches. It is empty for ReasonFilterSyntax.
	OtherFilename string
}

// nameIndex searches the filenames of a couple's photos, ignoring case.
type nameIndex struct {
	photosByName map[string][]store.ExportPhoto
	// unselectedText holds unselectedFilenames, each starting at its element of unselectedOffsets.
	unselectedText      *suffixarray.Index
	unselectedFilenames []string
	unselectedOffsets   []int
}

func newNameIndex(photos []store.ExportPhoto) nameIndex {
	index := nameIndex{photosByName: make(map[string][]store.ExportPhoto, len(photos))}
	var text []byte
	for _, photo := range photos {
		name := foldCase(trimExtension(photo.Filename))
		index.photosByName[name] = append(index.photosByName[name], photo)
		if !photo.IsFavourite {
			index.unselectedFilenames = append(index.unselectedFilenames, photo.Filename)
			index.unselectedOffsets = append(index.unselectedOffsets, len(text))
			// No filename contains a control character, so no match spans two of them.
			text = append(text, foldCase(photo.Filename)+"\n"...)
		}
	}
	index.unselectedText = suffixarray.New(text)
	return index
}

// findWarning returns the first reason that applies to favourite, or nil. A name that is part of
// another favourite's filename has no warning, because the filter's result is still the selection.
func (index nameIndex) findWarning(favourite store.ExportPhoto) *Warning {
	name := foldCase(trimExtension(favourite.Filename))
	for _, other := range index.photosByName[name] {
		if other.ID != favourite.ID {
			return &Warning{Reason: ReasonDuplicateName, OtherFilename: other.Filename}
		}
	}
	if filterSyntaxPattern.MatchString(name) {
		return &Warning{Reason: ReasonFilterSyntax}
	}
	if offsets := index.unselectedText.Lookup([]byte(name), 1); len(offsets) > 0 {
		filenameIndex := sort.SearchInts(index.unselectedOffsets, offsets[0]+1) - 1
		return &Warning{Reason: ReasonPartialMatch, OtherFilename: index.unselectedFilenames[filenameIndex]}
	}
	return nil
}
