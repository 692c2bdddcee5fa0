package orders

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/requesters"
)

// nextStatuses has no entry for the final statuses, completed and cancelled.
var nextStatuses = map[api.OrderStatus]api.OrderStatus{
	api.OrderStatusSubmitted:  api.OrderStatusAccepted,
	api.OrderStatusAccepted:   api.OrderStatusInProgress,
	api.OrderStatusInProgress: api.OrderStatusShipped,
	api.OrderStatusShipped:    api.OrderStatusCompleted,
}

// CancelOrder cancels the owner's order while its status is submitted.
func (s *Service) CancelOrder(ctx context.Context, owner api.User, orderID uuid.UUID) (api.Order, error) {
	return s.changeOrder(ctx, owner, orderID, func(tx *gorm.DB, row orderRow) error {
		if row.Status != api.OrderStatusSubmitted {
			return errNotCancellable
		}
		return appendTimelineEntry(tx, row, timelineRow{OrderID: row.ID, Status: api.OrderStatusCancelled})
	})
}

// UpdateTimeline advances an order by one status, cancels it before shipping, or adds a note.
func (s *Service) UpdateTimeline(
	ctx context.Context, staff api.User, orderID uuid.UUID, update api.TimelineUpdate,
) (api.Order, error) {
	return s.changeOrder(ctx, staff, orderID, func(tx *gorm.DB, row orderRow) error {
		repeated := tx.Find(&timelineRow{}, "order_id = ? AND idempotency_key = ?", row.ID, update.IdempotencyKey)
		if repeated.Error != nil || repeated.RowsAffected > 0 {
			return repeated.Error
		}
		note := trimOptionalText(update.Note)
		if err := validateTransition(row.Status, update.Status, note); err != nil {
			return err
		}
		entry := timelineRow{OrderID: row.ID, IdempotencyKey: update.IdempotencyKey, Status: row.Status, Note: note}
		if update.Status != nil {
			entry.Status = *update.Status
		}
		return appendTimelineEntry(tx, row, entry)
	})
}

// validateTransition applies the staff rules. A nil requested status means a note alone.
func validateTransition(current api.OrderStatus, requested *api.OrderStatus, note string) error {
	next, isOpen := nextStatuses[current]
	switch {
	case !isOpen:
		return errStatusConflict
	case requested == nil && note == "":
		return apperror.ErrFieldRequired.WithField("note")
	case requested == nil || *requested == next:
		return nil
	case *requested != api.OrderStatusCancelled || current == api.OrderStatusShipped:
		return errStatusConflict
	case note == "":
		return errReasonRequired
	default:
		return nil
	}
}

// changeOrder runs applyChange in a transaction and returns the updated order.
func (s *Service) changeOrder(
	ctx context.Context, viewer api.User, orderID uuid.UUID, applyChange func(*gorm.DB, orderRow) error,
) (api.Order, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := requesters.LockRecord[orderRow](tx, viewer, orderID)
		if err != nil {
			return err
		}
		return applyChange(tx, row)
	})
	if err != nil {
		return api.Order{}, fmt.Errorf("change order %s: %w", orderID, err)
	}
	return s.GetOrder(ctx, viewer, orderID)
}

// appendTimelineEntry stores entry, provided that the order still has row.Status, and notifies.
func appendTimelineEntry(tx *gorm.DB, row orderRow, entry timelineRow) error {
	result := tx.Model(&orderRow{}).Where("id = ? AND status = ?", row.ID, row.Status).Update("status", entry.Status)
	if result.Error != nil {
		return fmt.Errorf("set status to %s: %w", entry.Status, result.Error)
	}
	if result.RowsAffected == 0 {
		return errStatusConflict
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("insert timeline entry: %w", err)
	}
	if row.OwnerID == nil {
		return nil
	}
	return notifyOwner(tx, row, entry)
}

func notifyOwner(tx *gorm.DB, row orderRow, entry timelineRow) error {
	bodyMessageID := "orders.push." + string(entry.Status)
	if entry.Status == row.Status {
		bodyMessageID = "orders.push.note"
	}
	return notifications.QueuePush(tx, *row.OwnerID, notifications.Target{OrderID: &row.ID},
		func(language api.Language) (title, body string) {
			title = locale.Translate(language, "orders.push.title", locale.Data{"OrderNumber": row.formatOrderNumber()})
			return title, locale.Translate(language, bodyMessageID, nil)
		})
}
