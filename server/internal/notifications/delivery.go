package notifications

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/jobs"
	"foldwell/server/internal/push"
)

// Expo advises reading a receipt after 15 minutes, and keeps it for a day.
const (
	receiptDelay    = 15 * time.Minute
	receiptLifetime = 24 * time.Hour
)

var sendPushesTask = jobs.Task[[]uuid.UUID]{Name: "send_pushes", Queue: jobs.QueueBackground}

type pushTicket struct {
	ID        string
	DeviceID  uuid.UUID
	CreatedAt time.Time
}

func (s *Service) sendPushes(ctx context.Context, pushIDs []uuid.UUID) error {
	// The attempt ends before the next one is due.
	ctx, cancel := context.WithTimeout(ctx, firstRetryDelay/2)
	defer cancel()
	db := s.db.WithContext(ctx)
	var pushes []pendingPush
	err := db.InnerJoins("Device").Where("pending_pushes.id IN ?", pushIDs).Order("created_at").Find(&pushes).Error
	if err != nil || len(pushes) == 0 {
		return err
	}
	messages := make([]push.Message, len(pushes))
	for index, pending := range pushes {
		messages[index] = push.Message{Token: pending.Device.Token, Title: pending.Title, Body: pending.Body, Target: pending.Target}
	}
	tickets, err := s.sender.SendMessages(ctx, messages)
	if err != nil {
		return err
	}
	for index, ticket := range tickets {
		if err := recordTicket(db, pushes[index], ticket); err != nil {
			return fmt.Errorf("record ticket of push %s: %w", pushes[index].ID, err)
		}
	}
	return nil
}

func recordTicket(db *gorm.DB, sentPush pendingPush, ticket push.Result) error {
	switch ticket.ErrorCode {
	case push.ErrorCodeRateExceeded:
		return nil // The row stays and becomes due again.
	case push.ErrorCodeDeviceNotRegistered:
		return db.Delete(&sentPush.Device).Error
	case "":
		// The SELECT inserts nothing if the device has signed out since the request.
		err := db.Exec("INSERT INTO push_tickets (id, device_id, created_at) SELECT ?, id, ? FROM devices WHERE id = ?",
			ticket.TicketID, db.NowFunc(), sentPush.DeviceID).Error
		if err != nil {
			return err
		}
	default:
		slog.Error("push rejected", "pushId", sentPush.ID, "errorCode", ticket.ErrorCode)
	}
	return db.Delete(&sentPush).Error
}

// checkReceipts removes each device that a receipt reports as no longer registered.
func (s *Service) checkReceipts(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	if err := db.Where("created_at < ?", db.NowFunc().Add(-receiptLifetime)).Delete(&pushTicket{}).Error; err != nil {
		return fmt.Errorf("delete expired push tickets: %w", err)
	}
	var ticketIDs []string
	err := db.Model(&pushTicket{}).Where("created_at <= ?", db.NowFunc().Add(-receiptDelay)).
		Order("created_at").Limit(push.MaxReceiptCount).Pluck("id", &ticketIDs).Error
	if err != nil || len(ticketIDs) == 0 {
		return err
	}
	receipts, err := s.sender.GetReceipts(ctx, ticketIDs)
	if err != nil {
		return err
	}
	for _, receipt := range receipts {
		if err := recordReceipt(db, receipt); err != nil {
			return fmt.Errorf("record receipt %s: %w", receipt.TicketID, err)
		}
	}
	return nil
}

func recordReceipt(db *gorm.DB, receipt push.Result) error {
	if receipt.ErrorCode == push.ErrorCodeDeviceNotRegistered {
		return db.Where("id = (SELECT device_id FROM push_tickets WHERE id = ?)", receipt.TicketID).Delete(&device{}).Error
	}
	if receipt.ErrorCode != "" {
		slog.Error("push not delivered", "ticketId", receipt.TicketID, "errorCode", receipt.ErrorCode)
	}
	return db.Where("id = ?", receipt.TicketID).Delete(&pushTicket{}).Error
}
