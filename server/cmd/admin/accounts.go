package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"
	"time"

	"gorm.io/gorm"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/feedback"
	"foldwell/server/internal/points"
)

var accountCommands = []command{
	{name: "set-role", argumentNames: []string{"EMAIL", "ROLE"}, description: "Set an account's role to researcher or staff", run: setRole},
	{name: "add-points", argumentNames: []string{"EMAIL", "AMOUNT"}, description: "Add points, or remove them with a negative amount", run: addPoints},
	{name: "list-feedback", description: "Print all feedback, oldest first", run: listFeedback},
}

func setRole(_ context.Context, db *gorm.DB, arguments []string, output io.Writer) error {
	role := api.Role(arguments[1])
	if !role.Valid() {
		return fmt.Errorf("ROLE must be researcher or staff, but is %q", role)
	}
	user, err := findUser(db, arguments[0])
	if err != nil {
		return err
	}
	if _, err := accounts.SetRole(db, user.ID, role); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%s has the role %s\n", user.Email, role)
	return err
}

func addPoints(_ context.Context, db *gorm.DB, arguments []string, output io.Writer) error {
	amount, err := strconv.ParseInt(arguments[1], 10, 32)
	if err != nil || amount == 0 {
		return fmt.Errorf("AMOUNT must be a non-zero 32-bit integer, but is %q", arguments[1])
	}
	user, err := findUser(db, arguments[0])
	if err != nil {
		return err
	}
	var balance int
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := points.AddPoints(tx, user.ID, api.PointsReasonAdmin, int(amount)); err != nil {
			return err
		}
		balance, err = points.GetBalance(tx, user.ID)
		return err
	})
	if errors.Is(err, points.ErrInsufficientPoints) {
		return fmt.Errorf("AMOUNT %d would make the balance of %d negative", amount, user.PointsBalance)
	}
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%s has a balance of %d\n", user.Email, balance)
	return err
}

func listFeedback(ctx context.Context, db *gorm.DB, _ []string, output io.Writer) error {
	entries, err := feedback.Service{DB: db}.ListFeedback(ctx)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		// Quoting keeps each entry on one line, and escape sequences away from the terminal.
		line := fmt.Sprintf("%s\t%s\t%q", entry.CreatedAt.Format(time.RFC3339), entry.Email, entry.Text)
		if entry.ScreenshotFileID != nil {
			line += "\tscreenshot=" + entry.ScreenshotFileID.String()
		}
		if _, err := fmt.Fprintln(output, line); err != nil {
			return err
		}
	}
	return nil
}

func findUser(db *gorm.DB, email string) (api.User, error) {
	user, err := accounts.GetUserByEmail(db, email)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return user, fmt.Errorf("no account has the EMAIL %q; its owner must sign up in the app first", email)
	}
	return user, err
}
