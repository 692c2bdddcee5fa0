package database

import (
	"errors"

	"gorm.io/gorm"

	"foldwell/server/internal/apperror"
)

// TranslateNotFound returns apperror.ErrNotFound for a missing row, and otherwise err.
func TranslateNotFound(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.ErrNotFound
	}
	return err
}
