// Package pagination reads lists page by page with keyset cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
)

// DefaultLimit is the page size of a request without a limit.
const DefaultLimit = 50

var errInvalidCursor = apperror.ErrFieldInvalid.WithField("cursor")

// Order sorts rows by Column, whose Go type is Value, and then by the unique IDColumn.
// Both columns are SQL expressions and must not come from a request.
type Order[Row, Value any] struct {
	Column       string
	IDColumn     string
	IsDescending bool
	GetKey       func(row Row) (Value, uuid.UUID)
}

type rowKey[Value any] struct {
	Value Value     `json:"value"`
	ID    uuid.UUID `json:"id"`
}

// FindPage returns at most limit rows of query after cursor, and the next cursor if more exist.
func (o Order[Row, Value]) FindPage(query *gorm.DB, cursor *string, limit *int) ([]Row, *string, error) {
	pageSize := DefaultLimit
	if limit != nil {
		pageSize = *limit
	}
	direction, comparison := "ASC", ">"
	if o.IsDescending {
		direction, comparison = "DESC", "<"
	}
	if cursor != nil && *cursor != "" {
		key, err := decodeCursor[Value](*cursor)
		if err != nil {
			return nil, nil, err
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", o.Column, o.IDColumn, comparison), key.Value, key.ID)
	}

	rows := make([]Row, 0, pageSize+1)
	ordering := fmt.Sprintf("%s %s, %s %s", o.Column, direction, o.IDColumn, direction)
	if err := query.Order(ordering).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("find page ordered by %s: %w", ordering, err)
	}
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	value, id := o.GetKey(rows[pageSize-1])
	encodedKey, err := json.Marshal(rowKey[Value]{Value: value, ID: id})
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(encodedKey)), err
}

func decodeCursor[Value any](cursor string) (rowKey[Value], error) {
	var key rowKey[Value]
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil {
		return key, errInvalidCursor
	}
	if text, isText := any(key.Value).(string); isText && strings.ContainsRune(text, 0) {
		return key, errInvalidCursor
	}
	return key, nil
}
