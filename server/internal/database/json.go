package database

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSON stores Data in a jsonb column.
type JSON[T any] struct {
	Data T
}

// GormDataType keeps GORM from treating the field as an association.
func (JSON[T]) GormDataType() string {
	return "jsonb"
}

// Value implements driver.Valuer.
func (j JSON[T]) Value() (driver.Value, error) {
	encoded, err := json.Marshal(j.Data)
	return string(encoded), err
}

// Scan implements sql.Scanner. NULL becomes the zero value.
func (j *JSON[T]) Scan(source any) error {
	*j = JSON[T]{}
	switch encoded := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, &j.Data)
	case string:
		return json.Unmarshal([]byte(encoded), &j.Data)
	default:
		return fmt.Errorf("scan %T into a JSON column", source)
	}
}
