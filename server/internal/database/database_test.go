package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"foldwell/server/internal/database"
	"foldwell/server/internal/database/databasetest"
)

func TestConcurrentStartsMigrateOneDatabase(t *testing.T) {
	t.Parallel()
	settings := databasetest.CreateEmpty(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			db, err := database.Open(t.Context(), settings, time.Now)
			if err != nil {
				return err
			}
			defer database.Close(db)
			return db.Exec("SELECT FROM users, feedback").Error
		})
	}

	assert.NoError(t, group.Wait())
}

func TestJSONColumnRoundTrips(t *testing.T) {
	t.Parallel()
	expected := database.JSON[[]string]{Data: []string{"溶菌酶", `"quoted"`}}

	var actual struct{ Tags, Absent database.JSON[[]string] }
	err := databasetest.Open(t).Raw("SELECT ?::jsonb AS tags, NULL::jsonb AS absent", expected).Scan(&actual).Error

	require.NoError(t, err)
	assert.Equal(t, expected, actual.Tags)
	assert.Zero(t, actual.Absent)
}

func TestTruncateTextCountsCodePoints(t *testing.T) {
	for maxRuneCount, expected := range map[int]string{0: "", 2: "a酶", 3: "a酶🧬", 4: "a酶🧬"} {
		assert.Equal(t, expected, database.TruncateText("a酶🧬", maxRuneCount))
	}
}

func TestSanitizeTextRemovesWhatPostgreSQLRejects(t *testing.T) {
	assert.Equal(t, "ab\uFFFD酶", database.SanitizeText("a\x00b\xff酶"))
}
