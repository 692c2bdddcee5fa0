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

// seedTestAccounts signs up each account of testAccountsPath that does not exist,
// and returns the last user of each role.
func seedTestAccounts(ctx context.Context, application *wiring.Application, mailer *fakemail.Mailer) (map[api.Role]api.User, error) {
	content, err := os.ReadFile(testAccountsPath)
	if err != nil {
		return nil, err
	}
	var testAccounts []testAccount
	if err := json.Unmarshal(content, &testAccounts); err != nil {
		return nil, fmt.Errorf("parse %s: %w", testAccountsPath, err)
	}
	usersByRole := map[api.Role]api.User{}
	for _, account := range testAccounts {
		user, err := accounts.GetUserByEmail(application.DB, account.Email)
		if errors.Is(err, apperror.ErrNotFound) {
			user, err = createTestAccount(ctx, application, mailer, account)
		}
		if err != nil {
			return nil, fmt.Errorf("create %s: %w", account.Email, err)
		}
		usersByRole[account.Role] = user
	}
	return usersByRole, nil
}

func createTestAccount(ctx context.Context, application *wiring.Application, mailer *fakemail.Mailer, account testAccount) (api.User, error) {
	service := application.Accounts
	if err := service.RequestCode(ctx, account.Email, api.LanguageEn); err != nil {
		return api.User{}, err
	}
	verification := api.CodeVerification{Email: account.Email, Code: mailer.GetLastCode(account.Email), Password: &account.Password}
	session, err := service.VerifyCode(ctx, verification, api.LanguageEn)
	if err != nil {
		return api.User{}, err
	}
	if _, err := accounts.SetRole(application.DB, session.User.ID, account.Role); err != nil {
		return api.User{}, err
	}
	if _, err := service.UpdateProfile(ctx, session.User.ID, sampleProfiles[account.Role]); err != nil {
		return api.User{}, err
	}
	return service.AcceptAgreement(ctx, session.User.ID)
}
