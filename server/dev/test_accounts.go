package main

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"

	"foldwell/server/dev/fakemail"
	"foldwell/server/internal/accounts"
	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/wiring"
)

const testAccountsPath = "../dev/testAccounts.json"

type testAccount struct {
	Email    string   `json:"email"`
	Password string   `json:"password"`
	Role     api.Role `json:"role"`
}

var sampleProfiles = map[api.Role]api.AccountUpdate{
	api.RoleResearcher: {DisplayName: new("Lin Wei"), Org: new("Institute of Enzyme Engineering"), JobTitle: new("Postdoctoral researcher")},
	api.RoleStaff:      {DisplayName: new("Maya Okafor"), Org: new("Foldwell Lab"), JobTitle: new("Lab operator")},
}

// seedTestAccounts signs up each account of testAccountsPath that does not exist.
func seedTestAccounts(ctx context.Context, application *wiring.Application, mailer *fakemail.Mailer) error {
	content, err := os.ReadFile(testAccountsPath)
	if err != nil {
		return err
	}
	var testAccounts []testAccount
	if err := json.Unmarshal(content, &testAccounts); err != nil {
		return fmt.Errorf("parse %s: %w", testAccountsPath, err)
	}
	for _, account := range testAccounts {
		_, err := accounts.GetUserByEmail(application.DB, account.Email)
		if errors.Is(err, apperror.ErrNotFound) {
			err = createTestAccount(ctx, application, mailer, account)
		}
		if err != nil {
			return fmt.Errorf("create %s: %w", account.Email, err)
		}
	}
	return nil
}

func createTestAccount(ctx context.Context, application *wiring.Application, mailer *fakemail.Mailer, account testAccount) error {
	service := application.Accounts
	if err := service.RequestCode(ctx, account.Email, api.LanguageEn); err != nil {
		return err
	}
	verification := api.CodeVerification{Email: account.Email, Code: mailer.GetLastCode(account.Email), Password: &account.Password}
	session, err := service.VerifyCode(ctx, verification, api.LanguageEn)
	if err != nil {
		return err
	}
	if _, err := accounts.SetRole(application.DB, session.User.ID, account.Role); err != nil {
		return err
	}
	if _, err := service.UpdateProfile(ctx, session.User.ID, sampleProfiles[account.Role]); err != nil {
		return err
	}
	_, err = service.AcceptAgreement(ctx, session.User.ID)
	return err
}
