package pagination_test

import (
	"encoding/base64"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/database/databasetest"
	"foldwell/server/internal/pagination"
)

type item struct {
	ID   uuid.UUID
	Name string
}

var byName = pagination.Order[item, string]{
	Column:   "name",
	IDColumn: "id",
	GetKey:   func(row item) (string, uuid.UUID) { return row.Name, row.ID },
}

// selectItems selects rows that share three names, so that pages end between equal values.
func selectItems(t *testing.T, rowCount int) *gorm.DB {
	t.Helper()
	const items = "(SELECT md5(number::text)::uuid AS id, (number % 3)::text AS name FROM generate_series(1, ?) number) items"
	return databasetest.Open(t).Table(items, rowCount).Session(&gorm.Session{})
}

func TestPagesReturnEachRowOnceInOrder(t *testing.T) {
	t.Parallel()
	const pageCount, pageSize = 4, 5
	db := selectItems(t, pageCount*pageSize)

	for ordering, isDescending := range map[string]bool{"name, id": false, "name DESC, id DESC": true} {
		var expected, actual []item
		require.NoError(t, db.Order(ordering).Find(&expected).Error)
		order := byName
		order.IsDescending = isDescending

		var cursor *string
		for range pageCount {
			rows, nextCursor, err := order.FindPage(db, cursor, new(pageSize))
			require.NoError(t, err)
			actual, cursor = append(actual, rows...), nextCursor
		}

		assert.Equal(t, expected, actual)
		assert.Nil(t, cursor)
	}
}

func TestPageWithoutLimitHasDefaultSize(t *testing.T) {
	t.Parallel()

	rows, nextCursor, err := byName.FindPage(selectItems(t, pagination.DefaultLimit+1), nil, nil)

	require.NoError(t, err)
	assert.Len(t, rows, pagination.DefaultLimit)
	assert.NotNil(t, nextCursor)
}

func TestEmptyPageIsNotNil(t *testing.T) {
	t.Parallel()

	rows, _, err := byName.FindPage(selectItems(t, 0), nil, nil)

	require.NoError(t, err)
	assert.Equal(t, []item{}, rows)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	db := selectItems(t, 0)

	for _, key := range []string{`{`, `{"value": 1}`, `{"id": "1"}`, `{"value": "\u0000"}`} {
		_, _, err := byName.FindPage(db, new(base64.RawURLEncoding.EncodeToString([]byte(key))), nil)

		assert.ErrorIs(t, err, apperror.ErrFieldInvalid, key)
	}
}
