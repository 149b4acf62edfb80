package api

import (
	"errors"
	"io"
	"iter"
	"mime/multipart"
	"net/url"
	"unicode/utf8"

	"duvak/server/internal/apperror"
	"duvak/server/internal/photos"
)

// iterateFiles streams the parts named "files". A body that is malformed or ends early produces
// malformed_request, from the iterator or from a file's Content.
func iterateFiles(body *multipart.Reader) iter.Seq2[photos.File, error] {
	return func(yield func(photos.File, error) bool) {
		for {
			part, err := body.NextPart()
			// NextPart wraps io.EOF when the body ends before its closing boundary.
			if err == io.EOF { //nolint:errorlint
				return
			}
			if err != nil {
				yield(photos.File{}, newMultipartError(err))
				return
			}
			if part.FormName() != "files" {
				continue
			}
			if !yield(photos.File{Name: decodeFilename(part.FileName()), Content: partReader{part}}, nil) {
				return
			}
		}
	}
}

// decodeFilename reverses the percent-encoding that RFC 7578 allows and React Native applies.
func decodeFilename(name string) string {
	decodedName, err := url.PathUnescape(name)
	if err != nil || !utf8.ValidString(decodedName) {
		return name
	}
	return decodedName
}

// partReader distinguishes a failure to read the request from a failure to write the file.
type partReader struct {
	part *multipart.Part
}

func (r partReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		return byteCount, newMultipartError(err)
	}
	return byteCount, err
}

func newMultipartError(err error) error {
	return apperror.New(apperror.KindMalformed, "malformed_request", "multipart body is malformed or incomplete: %v", err)
}
