package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
)

// anonymizedRetention is how long the orders of a deleted account are kept for service obligations.
const anonymizedRetention = 30 * 24 * time.Hour

// AnonymizeOwnerOrders cancels the owner's submitted orders and removes the owner, name, address,
// notes and attachments from all of them. The caller holds the lock on the user row.
func AnonymizeOwnerOrders(tx *gorm.DB, ownerID uuid.UUID, now time.Time) error {
	err := tx.Exec(`
		WITH cancelled AS (UPDATE orders SET status = ? WHERE owner_id = ? AND status = ? RETURNING id, status)
		INSERT INTO order_timeline_entries (order_id, status, note, created_at)
		SELECT id, status, '', ? FROM cancelled`,
		api.OrderStatusCancelled, ownerID, api.OrderStatusSubmitted, now).Error
	if err != nil {
		return fmt.Errorf("cancel submitted orders of user %s: %w", ownerID, err)
	}
	// Staff notes can contain the owner's name or address.
	err = tx.Model(&timelineRow{}).Where("order_id IN (SELECT id FROM orders WHERE owner_id = ?)", ownerID).
		Update("note", "").Error
	if err != nil {
		return fmt.Errorf("clear timeline notes of user %s: %w", ownerID, err)
	}
	err = tx.Exec(`
		UPDATE orders SET owner_id = NULL, idempotency_key = NULL, name = '', attachment_file_ids = '[]',
			delivery = delivery - 'address' - 'notes', anonymized_at = ?
		WHERE owner_id = ?`, now, ownerID).Error
	if err != nil {
		return fmt.Errorf("anonymize orders of user %s: %w", ownerID, err)
	}
	return nil
}

// PurgeAnonymizedOrders deletes the orders that were anonymized at least 30 days ago.
func (s *Service) PurgeAnonymizedOrders(ctx context.Context) error {
	cutoff := s.db.NowFunc().Add(-anonymizedRetention)
	if err := s.db.WithContext(ctx).Delete(&orderRow{}, "anonymized_at <= ?", cutoff).Error; err != nil {
		return fmt.Errorf("purge orders anonymized before %s: %w", cutoff, err)
	}
	return nil
}
