package accounts

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/orders"
)

// DeleteAccount anonymizes the user's orders and deletes all other rows of the user.
// A background job removes the stored objects, and a running turn stops at its next heartbeat.
func (s *Service) DeleteAccount(ctx context.Context, user api.User) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The order of locks is that of VerifyCode: the code, then the user.
		emailHash := s.computeHash(user.Email)
		if err := deleteCode(tx, emailHash); err != nil {
			return err
		}
		// FOR UPDATE also blocks new rows that reference the user, so no order escapes anonymization.
		if err := tx.Exec("SELECT FROM users WHERE id = ? FOR UPDATE", user.ID).Error; err != nil {
			return err
		}
		if err := orders.AnonymizeOwnerOrders(tx, user.ID, tx.NowFunc()); err != nil {
			return err
		}
		if err := drive.ScheduleOwnerFileRemoval(tx, user.ID); err != nil {
			return err
		}
		if err := tx.Where("email_hash = ?", emailHash).Delete(&attemptCounter{}).Error; err != nil {
			return err
		}
		return tx.Delete(&user).Error
	})
	if err != nil {
		return fmt.Errorf("delete account of user %s: %w", user.ID, err)
	}
	return nil
}
