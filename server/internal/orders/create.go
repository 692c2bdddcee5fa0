package orders

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/requesters"
)

// CreateOrder submits an order. A repeated idempotency key returns the first order.
func (s *Service) CreateOrder(ctx context.Context, owner api.User, request api.NewOrder) (api.Order, error) {
	var row orderRow
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		isRepeated, err := requesters.FindRepeatedRequest(tx, &row, owner.ID, request.IdempotencyKey)
		if err != nil || isRepeated {
			return err
		}
		if row, err = s.buildOrder(owner.ID, request); err != nil {
			return err
		}
		return insertOrder(tx, &row)
	})
	if err != nil {
		return api.Order{}, fmt.Errorf("create order for user %s: %w", owner.ID, err)
	}
	return loadDetails(db, row, owner)
}

func (s *Service) buildOrder(ownerID uuid.UUID, request api.NewOrder) (orderRow, error) {
	sequence, err := parseSequence(request.Sequence, request.Service, request.SeqType)
	if err != nil {
		return orderRow{}, err
	}
	if err := s.validateFields(request); err != nil {
		return orderRow{}, err
	}
	return orderRow{
		ID:                   uuid.New(),
		OwnerID:              &ownerID,
		IdempotencyKey:       request.IdempotencyKey,
		Name:                 trimOptionalText(request.Name),
		Service:              request.Service,
		Sequence:             sequence,
		SeqType:              request.SeqType,
		Host:                 request.Host,
		Vector:               request.Vector,
		Sites:                append([]string{}, request.Sites...),
		OptimizesCodons:      request.OptimizesCodons != nil && *request.OptimizesCodons,
		KeepsCTerminalTag:    request.KeepsCTerminalTag != nil && *request.KeepsCTerminalTag,
		ExpressionConditions: request.ExpressionConditions,
		Purification:         request.Purification,
		Delivery:             request.Delivery,
		AttachmentFileIDs:    drive.DeduplicateFileIDs(request.AttachmentFileIDs),
		Status:               api.OrderStatusSubmitted,
	}, nil
}

func insertOrder(tx *gorm.DB, row *orderRow) error {
	if err := tx.Create(row).Error; err != nil {
		return fmt.Errorf("insert order: %w", err)
	}
	if err := tx.Create(&timelineRow{OrderID: row.ID, Status: row.Status}).Error; err != nil {
		return fmt.Errorf("insert first timeline entry: %w", err)
	}
	return drive.LinkFiles(tx, *row.OwnerID, row.AttachmentFileIDs, drive.Link{
		Kind:        drive.LinkKindOrder,
		RecordID:    row.ID,
		OrderName:   &row.Name,
		OrderNumber: new(row.formatOrderNumber()),
		Service:     &row.Service,
	})
}

func trimOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return strings.TrimSpace(*text)
}
