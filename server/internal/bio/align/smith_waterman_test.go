package align_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"foldwell/server/internal/bio/align"
)

// The expected score is that of Bio.Align.PairwiseAligner in Biopython 1.80.
func TestAlignLocalScoresHemoglobinChains(t *testing.T) {
	alignment := align.AlignLocal(
		"MVLSPADKTNVKAAWGKVGAHAGEYGAEALERMFLSFPTTKTYFPHFDLSHGSAQVKGHGKKVADALTNAVAHVDDMPNALSALSDLHAHKLRVDPVNFKLLS",
		"MVHLTPEEKSAVTALWGKVNVDEVGGEALGRLLVVYPWTQRFFESFGDLSTPDAVMGNPKVKAHGKKVLGAFSDGLAHLDNLKGTFATLSELHCDKLHVDPENFRLLG",
	)

	assert.Equal(t, 211, alignment.Score)
}

func TestAlignmentMapsSubjectAcrossInsertion(t *testing.T) {
	const query = "PPWCHMYFWKDENRC"

	alignment := align.AlignLocal(query, "WCHMYFGGGWKDENRC")

	assert.Equal(t, "WCHMYF---WKDENRC", alignment.QueryRow)
	assert.Equal(t, "--WCHMYFWKDENRC", alignment.ProjectSubject(len(query)))
	assert.Equal(t, 9, alignment.MapSubjectPositions()[10])
	assert.NotContains(t, alignment.MapSubjectPositions(), 7)
	assert.InDelta(t, 13.0/16, alignment.Identity(), 1e-9)
	assert.InDelta(t, 13.0/15, alignment.Coverage(len(query)), 1e-9)
}

func TestUnmaskedScoreOmitsMaskedPairs(t *testing.T) {
	const query = "PPWCHMYFWKDENRC"
	alignment := align.AlignLocal(query, "WCHMYFGGGWKDENRC")
	mask := make([]bool, len(query))
	mask[strings.Index(query, "D")] = true

	assert.Equal(t, alignment.Score-align.ScorePair('D', 'D'), alignment.ComputeUnmaskedScore(mask))
}

func TestAlignLocalOfUnrelatedSequencesIsEmpty(t *testing.T) {
	assert.Equal(t, align.Alignment{}, align.AlignLocal("WWWW", "DDDD"))
}

func TestAlignmentRowsReproduceScoreAndRanges(t *testing.T) {
	sequences := rapid.StringMatching(`[ACWHX]{0,60}`)
	rapid.Check(t, func(t *rapid.T) {
		query, subject := sequences.Draw(t, "query"), sequences.Draw(t, "subject")
		band := align.Band{Diagonal: rapid.IntRange(-70, 70).Draw(t, "diagonal"), Radius: rapid.IntRange(0, 130).Draw(t, "radius")}

		alignment := band.AlignSequences(query, subject)

		mirroredBand := align.Band{Diagonal: -band.Diagonal, Radius: band.Radius}
		assert.Equal(t, alignment.Score, scoreRows(alignment.QueryRow, alignment.SubjectRow))
		assert.Equal(t, alignment.Score, mirroredBand.AlignSequences(subject, query).Score)
		assert.Equal(t, query[alignment.QueryStart:alignment.QueryEnd], strings.ReplaceAll(alignment.QueryRow, "-", ""))
		assert.Equal(t, subject[alignment.SubjectStart:alignment.SubjectEnd], strings.ReplaceAll(alignment.SubjectRow, "-", ""))
	})
}

func scoreRows(queryRow, subjectRow string) int {
	score := 0
	for column := range len(queryRow) {
		if queryRow[column] != align.Gap && subjectRow[column] != align.Gap {
			score += align.ScorePair(queryRow[column], subjectRow[column])
		}
	}
	for gap := range strings.FieldsFuncSeq(queryRow+" "+subjectRow, func(letter rune) bool { return letter != align.Gap }) {
		score -= 11 + len(gap)
	}
	return score
}
