package apitest

import (
	"bytes"
	"fmt"
	"image/color"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
	"duvak/server/internal/media/mediatest"
)

// File is one file of an upload.
type File struct {
	Name    string
	Content []byte
}

// NewJPEG returns a file with the image that options describe. Equal options give equal content.
func (s *Server) NewJPEG(name string, options mediatest.Options) File {
	s.t.Helper()
	return File{Name: name, Content: mediatest.EncodeJPEG(s.t, options)}
}

// NewJPEGs returns landscape files, in gallery order, that differ from all that it returned before.
func (s *Server) NewJPEGs(fileCount int) []File {
	s.t.Helper()
	files := make([]File, fileCount)
	for index := range files {
		number := int(s.fileCount.Add(1))
		files[index] = s.NewJPEG(fmt.Sprintf("DSC_%04d.jpg", number), mediatest.Options{
			Width: mediatest.DefaultWidth + number, Color: color.RGBA{R: 200, G: 160, B: 120},
		})
	}
	return files
}

// EncodeFiles returns the headers and the multipart body of an upload.
func (s *Server) EncodeFiles(files ...File) (http.Header, []byte) {
	s.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, file := range files {
		part, err := writer.CreateFormFile("files", file.Name)
		require.NoError(s.t, err)
		_, err = part.Write(file.Content)
		require.NoError(s.t, err)
	}
	require.NoError(s.t, writer.Close())
	return http.Header{"Content-Type": {writer.FormDataContentType()}}, body.Bytes()
}

// PostFiles sends files as multipart parts named "files".
func (c *Client) PostFiles(path string, files ...File) *Response {
	c.server.t.Helper()
	header, body := c.server.EncodeFiles(files...)
	return c.Send(http.MethodPost, path, header, bytes.NewReader(body))
}

// Batch is a photo batch as it was when it was opened.
type Batch struct {
	openapi.PhotoBatch
	// Path is /photo-batches/{batchId}.
	Path string
}

// OpenBatch returns the couple's open batch, creating it if there is none.
func (s *Server) OpenBatch(couple Couple) Batch {
	s.t.Helper()
	batch := Decode[openapi.PhotoBatch](s.Staff.Post(couple.Path+"/photo-batches", nil), http.StatusCreated)
	return Batch{PhotoBatch: batch, Path: "/photo-batches/" + batch.ID.String()}
}

// UploadPhotos adds files to the couple's open batch in one request.
func (s *Server) UploadPhotos(couple Couple, files ...File) []openapi.UploadResult {
	s.t.Helper()
	response := s.Staff.PostFiles(s.OpenBatch(couple).Path+"/photos", files...)
	return Decode[openapi.UploadResults](response, http.StatusOK).Results
}

// PublishBatch publishes the couple's open batch, and returns the couple's gallery.
func (s *Server) PublishBatch(couple Couple) []openapi.Photo {
	s.t.Helper()
	s.Staff.Post(s.OpenBatch(couple).Path+"/publish", nil).RequireStatus(http.StatusOK)
	return couple.ListPhotos(couple, "limit=1000")
}

// PublishPhotos uploads and publishes photoCount new photos, and returns the couple's gallery.
func (s *Server) PublishPhotos(couple Couple, photoCount int) []openapi.Photo {
	s.t.Helper()
	s.UploadPhotos(couple, s.NewJPEGs(photoCount)...)
	return s.PublishBatch(couple)
}

// ListPhotos returns the items of every page of the couple's photos that match query.
func (c *Client) ListPhotos(couple Couple, query string) []openapi.Photo {
	c.server.t.Helper()
	var photos []openapi.Photo
	for cursorQuery := ""; ; {
		page := Decode[openapi.PhotoPage](c.Get(couple.Path+"/photos?"+query+cursorQuery), http.StatusOK)
		photos = append(photos, page.Items...)
		if page.NextCursor == nil {
			return photos
		}
		cursorQuery = "&cursor=" + *page.NextCursor
	}
}

// PutFavourite returns the response to one change of a favourite.
func (c *Client) PutFavourite(photo openapi.Photo, isFavourite bool) *Response {
	c.server.t.Helper()
	return c.Put("/photos/"+photo.ID.String()+"/favourite", JSON{"isFavourite": isFavourite})
}

// ListNotificationTypes returns the types of the caller's notifications, newest first.
func (c *Client) ListNotificationTypes() []string {
	c.server.t.Helper()
	var types []string
	for _, notification := range Decode[openapi.NotificationPage](c.Get("/notifications"), http.StatusOK).Items {
		types = append(types, string(notification.Type))
	}
	return types
}

// CountMediaFiles returns the number of files in the media directory, including temporary ones.
func (s *Server) CountMediaFiles() int {
	s.t.Helper()
	fileCount := 0
	require.NoError(s.t, filepath.WalkDir(s.Settings.MediaDir, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}
