package main

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"gorm.io/gorm"

	"foldwell/server/internal/feedback"
	"foldwell/server/internal/storage"
)

func listFeedback(ctx context.Context, db *gorm.DB, _ []string, output io.Writer) error {
	entries, err := feedback.Service{DB: db}.ListFeedback(ctx)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		// Quoting keeps each entry on one line, and escape sequences away from the terminal.
		columns := []string{entry.CreatedAt.Format(time.RFC3339), entry.Email, strconv.QuoteToGraphic(entry.Text)}
		if entry.ScreenshotFileID != nil {
			columns = append(columns, "screenshot="+storage.GetRelativePath(*entry.ScreenshotFileID))
		}
		if _, err := fmt.Fprintln(output, strings.Join(columns, "\t")); err != nil {
			return err
		}
	}
	return nil
}
