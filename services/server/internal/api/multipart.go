package api

import (
	"errors"
	"io"
	"iter"
	"mime/multipart"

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
			if !yield(photos.File{Name: part.FileName(), Content: partReader{part}}, nil) {
				return
			}
		}
	}
}

// readFirstFile returns the first part named "files", with its content unread.
func readFirstFile(body *multipart.Reader) (photos.File, error) {
	for file, err := range iterateFiles(body) {
		return file, err
	}
	return photos.File{}, apperror.NewInvalid("files", "validation_failed", "request has no part named files")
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
