package drive

import (
	"compress/gzip"
	"io"
)

// boundedReader returns errReadLimit once it has read more than its limit.
type boundedReader struct {
	source         io.Reader
	remainingBytes int64
	err            error
}

// newBoundedReader returns up to maxBytes of the decompressed content.
func (c *Content) newBoundedReader(maxBytes int64) io.Reader {
	reader := &boundedReader{source: io.NewSectionReader(c.object, 0, c.File.SizeBytes), remainingBytes: maxBytes}
	if isGzipName(c.File.Name) {
		reader.source, reader.err = gzip.NewReader(reader.source)
	}
	return reader
}

func (r *boundedReader) Read(buffer []byte) (int, error) {
	if r.err != nil {
		return 0, r.err
	}
	byteCount, err := r.source.Read(buffer)
	if r.remainingBytes -= int64(byteCount); r.remainingBytes < 0 {
		r.err = errReadLimit
		return 0, r.err
	}
	return byteCount, err
}
