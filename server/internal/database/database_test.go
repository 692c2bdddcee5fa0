package database_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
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

func TestOpenRefusesAnEncodingOtherThanUTF8(t *testing.T) {
	t.Parallel()
	settings := databasetest.CreateEmptyWithOptions(t, "ENCODING 'LATIN1' LOCALE_PROVIDER libc LOCALE 'C'")

	_, err := database.Open(t.Context(), settings, time.Now)

	assert.ErrorContains(t, err, "must have the encoding UTF8, but has LATIN1")
}
