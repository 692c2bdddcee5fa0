package bio_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio"
)

func TestReadMultipleAlignmentProjectsRowsOnTheQuery(t *testing.T) {
	for format, text := range map[string]string{
		"aligned FASTA": ">q\nMK--VL\n>h\nMRAA-L\n",
		"lower case":    ">q\nmk--vl\n>h\nmraa-l\n",
		"a2m":           ">q\nMK..VL\n>h\nMRaa-L\n",
		"a3m":           "#4\t1\n>ss_pred\nCHHC\n>q\nMKVL\n>h\nMRaa-L\n\x00",
	} {
		rows, err := bio.ReadMultipleAlignment(strings.NewReader(text), 10)

		require.NoError(t, err, format)
		require.Len(t, rows, 2, format)
		assert.Equal(t, []string{"MKVL", "MR-L"}, []string{rows[0].Sequence, rows[1].Sequence}, format)
	}
}

func TestReadMultipleAlignmentRejectsUnalignedRecords(t *testing.T) {
	_, err := bio.ReadMultipleAlignment(strings.NewReader(">a\nMKVL\n>b\nMKV\n"), 10)

	assert.ErrorIs(t, err, bio.ErrNotAligned)
}

func FuzzReadMultipleAlignment(f *testing.F) {
	f.Add(">q\nMK-VL*\n>h\nMRA-L*\n")
	f.Add(">q\nMKVL\n>h\nMRaa-L\n")
	f.Fuzz(func(t *testing.T, text string) {
		rows, _ := bio.ReadMultipleAlignment(strings.NewReader(text), 10)

		for _, row := range rows {
			assert.Len(t, row.Sequence, len(rows[0].Sequence))
		}
	})
}
