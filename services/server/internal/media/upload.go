package media

import (
	"bufio"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"os"
)

// copyBufferSize is the number of bytes written per system call while a file is received.
const copyBufferSize = 32 << 10

// Upload is a received file that is not stored yet.
type Upload struct {
	SHA256    []byte
	ByteCount int64

	// directory holds the original and its renditions until Store renames it.
	directory string
}

// Discard removes the upload's temporary files. It has no effect after Store.
func (u *Upload) Discard() error {
	return os.RemoveAll(u.directory)
}

// Receive streams reader to a temporary file. It rejects a file with an unsupported signature or
// more than MaxByteCount bytes without reading the rest. The caller must call Discard.
func (l *Library) Receive(ctx context.Context, reader io.Reader) (*Upload, error) {
	buffered := bufio.NewReader(contextReader{ctx, reader})
	signature, err := buffered.Peek(signatureLength)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, fmt.Errorf("read file signature: %w", err)
	}
	if _, err := detectFormat(signature); err != nil {
		return nil, err
	}

	directory, err := os.MkdirTemp(l.stagingDirectory, "upload-")
	if err != nil {
		return nil, fmt.Errorf("create upload directory: %w", err)
	}
	upload := &Upload{directory: directory}
	if err := upload.writeOriginal(buffered); err != nil {
		return nil, errors.Join(err, upload.Discard())
	}
	return upload, nil
}

func (u *Upload) writeOriginal(reader io.Reader) error {
	path := VariantOriginal.getPath(u.directory)
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return fmt.Errorf("create original: %w", err)
	}
	hash := sha256.New()
	writer := bufio.NewWriterSize(io.MultiWriter(file, hash), copyBufferSize)
	u.ByteCount, err = writer.ReadFrom(io.LimitReader(reader, MaxByteCount+1))
	if err := errors.Join(err, writer.Flush(), file.Close()); err != nil {
		return fmt.Errorf("receive file: byte_count=%d: %w", u.ByteCount, err)
	}
	if u.ByteCount > MaxByteCount {
		return errTooLarge
	}
	u.SHA256 = hash.Sum(nil)
	return nil
}

// contextReader fails reads once its context is done.
type contextReader struct {
	ctx    context.Context
	reader io.Reader
}

func (r contextReader) Read(buffer []byte) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	return r.reader.Read(buffer)
}
