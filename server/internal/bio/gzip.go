package bio

import (
	"bufio"
	"bytes"
	"compress/gzip"
	"errors"
	"fmt"
	"io"
)

var gzipMagic = []byte{0x1f, 0x8b}

// DecompressInput returns the content of a gzip stream, and any other input unchanged.
func DecompressInput(reader io.Reader) (io.Reader, error) {
	buffered := bufio.NewReader(reader)
	if prefix, _ := buffered.Peek(len(gzipMagic)); !bytes.Equal(prefix, gzipMagic) {
		return buffered, nil
	}
	content, err := gzip.NewReader(buffered)
	if err != nil {
		return nil, fmt.Errorf("read gzip header: %w", err)
	}
	return gzipContentReader{content}, nil
}

// gzipContentReader names the cause of io.ErrUnexpectedEOF.
type gzipContentReader struct {
	content io.Reader
}

func (r gzipContentReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.content.Read(buffer)
	if errors.Is(err, io.ErrUnexpectedEOF) {
		err = fmt.Errorf("gzip file is truncated: %w", err)
	}
	return byteCount, err
}
