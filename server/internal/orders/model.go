package orders

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/requesters"
)

type orderRow struct {
	ID                   uuid.UUID
	OwnerID              *uuid.UUID
	IdempotencyKey       *uuid.UUID
	SerialNumber         int64 `gorm:"autoIncrement"`
	Name                 string
	Service              api.OrderService
	Sequence             string
	SequenceLength       int `gorm:"->"`
	SeqType              api.SeqType
	Host                 string
	Vector               string
	Sites                []string `gorm:"serializer:json"`
	OptimizesCodons      bool
	KeepsCTerminalTag    bool
	ExpressionConditions *api.ExpressionConditions `gorm:"serializer:json"`
	Purification         *api.Purification         `gorm:"serializer:json"`
	Delivery             api.Delivery              `gorm:"serializer:json"`
	AttachmentFileIDs    []uuid.UUID               `gorm:"serializer:json"`
	Status               api.OrderStatus
	CreatedAt            time.Time
}

func (orderRow) TableName() string { return "orders" }

type timelineRow struct {
	ID             int64
	OrderID        uuid.UUID
	IdempotencyKey *uuid.UUID
	Status         api.OrderStatus
	Note           string
	CreatedAt      time.Time
}

func (timelineRow) TableName() string { return "order_timeline_entries" }

func (row orderRow) formatOrderNumber() string {
	return fmt.Sprintf("FW-%d", row.SerialNumber)
}

func (row orderRow) buildSummary() api.OrderSummary {
	return api.OrderSummary{
		ID:             row.ID,
		OrderNumber:    row.formatOrderNumber(),
		Name:           row.Name,
		Service:        row.Service,
		SeqType:        row.SeqType,
		SequenceLength: row.SequenceLength,
		Status:         row.Status,
		Deadline:       row.Delivery.Deadline,
		CreatedAt:      row.CreatedAt,
	}
}

// loadDetails adds the timeline, the attachments and, when viewer is staff, the requester to row.
func loadDetails(db *gorm.DB, row orderRow, viewer api.User) (api.Order, error) {
	order := api.Order{
		ID:                   row.ID,
		OwnerID:              row.OwnerID,
		OrderNumber:          row.formatOrderNumber(),
		Name:                 row.Name,
		Service:              row.Service,
		Sequence:             row.Sequence,
		SeqType:              row.SeqType,
		Host:                 row.Host,
		Vector:               row.Vector,
		Sites:                row.Sites,
		OptimizesCodons:      row.OptimizesCodons,
		KeepsCTerminalTag:    row.KeepsCTerminalTag,
		ExpressionConditions: row.ExpressionConditions,
		Purification:         row.Purification,
		Delivery:             row.Delivery,
		AttachmentFileIDs:    row.AttachmentFileIDs,
		Status:               row.Status,
		CreatedAt:            row.CreatedAt,
	}
	err := db.Model(&timelineRow{}).Select("status, note, created_at AS at").
		Where("order_id = ?", row.ID).Order("id").Scan(&order.Timeline).Error
	if err != nil {
		return api.Order{}, fmt.Errorf("load timeline of order %s: %w", row.ID, err)
	}
	if order.Attachments, err = drive.ListAttachments(db, row.AttachmentFileIDs); err != nil {
		return api.Order{}, err
	}
	if viewer.Role == api.RoleStaff && row.OwnerID != nil {
		order.Requester, err = requesters.GetRequester(db, *row.OwnerID)
	}
	return order, err
}
