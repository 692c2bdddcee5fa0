package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/database"
	"foldwell/server/internal/database/databasetest"
)

func TestJSONColumnRoundTrips(t *testing.T) {
	t.Parallel()
	expected := database.JSON[[]string]{Data: []string{"溶菌酶", `"quoted"`}}

	var actual struct{ Tags, Absent database.JSON[[]string] }
	err := databasetest.Open(t).Raw("SELECT ?::jsonb AS tags, NULL::jsonb AS absent", expected).Scan(&actual).Error

	require.NoError(t, err)
	assert.Equal(t, expected, actual.Tags)
	assert.Zero(t, actual.Absent)
}
