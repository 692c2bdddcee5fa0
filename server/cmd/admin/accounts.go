package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strconv"

	"gorm.io/gorm"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/points"
)

// maxPointsAmount keeps a balance far below the limit of its 32-bit column.
const maxPointsAmount = 1_000_000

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
	amount, err := strconv.Atoi(arguments[1])
	if err != nil || amount == 0 || amount < -maxPointsAmount || amount > maxPointsAmount {
		return fmt.Errorf("AMOUNT must be a non-zero integer from %d to %d, but is %q", -maxPointsAmount, maxPointsAmount, arguments[1])
	}
	user, err := findUser(db, arguments[0])
	if err != nil {
		return err
	}
	var balance int
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := points.AddPoints(tx, user.ID, api.PointsReasonAdmin, amount); err != nil {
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

func findUser(db *gorm.DB, email string) (api.User, error) {
	user, err := accounts.GetUserByEmail(db, email)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return user, fmt.Errorf("no account has the EMAIL %q; its owner must sign up in the app first", email)
	}
	return user, err
}
