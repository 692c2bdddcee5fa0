package migrations_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/tools"
)

func TestStoredSequencesGetTheirSource(t *testing.T) {
	t.Parallel()
	db, migrateToLatest := openBaselineDatabase(t)
	require.NoError(t, db.Exec("UPDATE catalog_entries SET annotations = ?",
		`{"isAnnotated": true, "features": [{"kind": "SIGNAL", "start": 1, "end": 18}]}`).Error)
	const storedSequences = `[{"label": "seq1", "name": "Lysozyme C precursor P00698", "residues": "MRSLLILVLCFLPLAALGKVFGRCELAAAM", "origin": "catalog"},
		{"label": "seq2", "name": "Lysozyme C precursor P00698 V20I", "residues": "MRSLLILVLCFLPLAALGKIFGRCELAAAM", "origin": "design"},
		{"label": "seq3", "name": "my_model_A", "residues": "MXK", "origin": "user", "residueIds": ["1", "", "3"]},
		{"label": "seq4", "name": "P00698", "residues": "MKV", "origin": "user"}]`
	require.NoError(t, db.Exec("UPDATE turns SET labeled_sequences = ? WHERE status = 'done'", storedSequences).Error)
	require.NoError(t, db.Exec("UPDATE turns SET labeled_sequences = ? WHERE status <> 'done'", `[{"name": "not valid in jsonb: \u0000"}]`).Error)
	var expected, actual []tools.Sequence
	require.NoError(t, json.Unmarshal([]byte(storedSequences), &expected))
	precursorSource := tools.SequenceSource{
		Accession:    "P00698",
		Processing:   uniprot.ProcessingOneChain,
		MatureChains: []uniprot.Feature{{Kind: uniprot.MatureChain, Start: 19, End: 30}},
	}
	expected[0].SequenceSource, expected[1].SequenceSource = precursorSource, precursorSource
	expected[1].MutatedPositions = []int{20}
	expected[2].StructureFileName = "my_model"

	migrateToLatest()

	migrated := queryStrings(t, db, "SELECT labeled_sequences::text FROM turns WHERE status = 'done'")[0]
	require.NoError(t, json.Unmarshal([]byte(migrated), &actual))
	assert.Equal(t, expected, actual)
}
