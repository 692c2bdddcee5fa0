package points

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

// ReservePoints moves amount from the user's balance to the reservation of the turn messageID.
// It returns ErrInsufficientPoints, and leaves tx usable, when the balance is below amount.
func ReservePoints(tx *gorm.DB, userID, messageID uuid.UUID, amount int) error {
	result := tx.Exec(`
		WITH debited_user AS (
			UPDATE users SET points_balance = points_balance - @amount WHERE id = @userID AND points_balance >= @amount RETURNING id)
		INSERT INTO points_reservations (message_id, user_id, amount) SELECT @messageID, id, @amount FROM debited_user
		ON CONFLICT (message_id) DO UPDATE SET amount = points_reservations.amount + excluded.amount`,
		map[string]any{"userID": userID, "messageID": messageID, "amount": amount})
	if result.Error != nil {
		return fmt.Errorf("reserve %d points for message %s: %w", amount, messageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrInsufficientPoints
	}
	return nil
}

// ReleasePoints moves amount, a part of the reservation of messageID, back to the balance.
// Without a reservation it does nothing.
func ReleasePoints(tx *gorm.DB, userID, messageID uuid.UUID, amount int) error {
	if _, err := LockBalance(tx, userID); err != nil {
		return err
	}
	result := tx.Exec("UPDATE points_reservations SET amount = amount - ? WHERE message_id = ? AND user_id = ?", amount, messageID, userID)
	if result.Error != nil {
		return fmt.Errorf("release %d points of message %s: %w", amount, messageID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return changeBalance(tx, userID, amount)
}

// SettlePoints turns the reservation of messageID into one ledger entry and returns its amount.
// Without a reservation it does nothing and returns 0.
func SettlePoints(tx *gorm.DB, userID, messageID, conversationID uuid.UUID) (int, error) {
	amount, err := deleteReservation(tx, userID, messageID)
	if err != nil || amount == 0 {
		return 0, err
	}
	return amount, insertEntry(tx, entryRow{
		UserID:         userID,
		Delta:          -amount,
		Reason:         api.PointsReasonChat,
		RefID:          messageID.String(),
		ConversationID: &conversationID,
		ToolCallCount:  new((amount - TurnCost) / ToolCost),
	})
}

// RefundPoints returns the reservation of messageID, if any, to the balance without a ledger entry.
func RefundPoints(tx *gorm.DB, userID, messageID uuid.UUID) error {
	amount, err := deleteReservation(tx, userID, messageID)
	if err != nil || amount == 0 {
		return err
	}
	return changeBalance(tx, userID, amount)
}

func deleteReservation(tx *gorm.DB, userID, messageID uuid.UUID) (int, error) {
	if _, err := LockBalance(tx, userID); err != nil {
		return 0, err
	}
	var amount int
	err := tx.Raw("DELETE FROM points_reservations WHERE message_id = ? AND user_id = ? RETURNING amount",
		messageID, userID).Scan(&amount).Error
	if err != nil {
		return 0, fmt.Errorf("delete reservation of message %s: %w", messageID, err)
	}
	return amount, nil
}
