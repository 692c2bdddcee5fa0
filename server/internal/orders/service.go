// Package orders validates and stores wet-lab orders and enforces their status rules.
package orders

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/pagination"
	"foldwell/server/internal/requesters"
)

var newestFirst = pagination.Order[orderRow, time.Time]{
	Column: "created_at", IDColumn: "id", IsDescending: true,
	GetKey: func(row orderRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// Service implements the order operations.
type Service struct {
	db      *gorm.DB
	options api.OrderOptions
}

// NewService returns an error when options.json does not match the OrderOptions schema.
func NewService(db *gorm.DB) (*Service, error) {
	options, err := loadOptions()
	if err != nil {
		return nil, err
	}
	return &Service{db: db, options: options}, nil
}

// GetOrder returns an order to its owner or to staff.
func (s *Service) GetOrder(ctx context.Context, viewer api.User, orderID uuid.UUID) (api.Order, error) {
	db := s.db.WithContext(ctx)
	row, err := requesters.FindRecord[orderRow](db, viewer, orderID)
	if err != nil {
		return api.Order{}, err
	}
	return loadDetails(db, row, viewer)
}

// ListOrders returns one page of the owner's orders, newest first.
func (s *Service) ListOrders(ctx context.Context, ownerID uuid.UUID, params api.ListOrdersParams) (api.OrderPage, error) {
	query := s.db.WithContext(ctx).Omit("sequence").Where("owner_id = ?", ownerID)
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	rows, nextCursor, err := newestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.OrderPage{}, fmt.Errorf("list orders of user %s: %w", ownerID, err)
	}
	summaries := make([]api.OrderSummary, len(rows))
	for index, row := range rows {
		summaries[index] = row.buildSummary()
	}
	return api.OrderPage{Items: summaries, NextCursor: nextCursor}, nil
}

// SearchTextExpression is the SQL for an order's number, with and without its hyphen, and its name,
// in lower case.
const SearchTextExpression = "concat('fw-', serial_number, ' fw', serial_number, ' ', lower(name))"

// SelectOpenOrders builds the query for orders that are neither completed nor cancelled.
func SelectOpenOrders(db *gorm.DB) *gorm.DB {
	return db.Model(&orderRow{}).Where("status NOT IN ('completed', 'cancelled')")
}

// ListSummaries returns the summaries of the orders in orderIDs, keyed by order id.
func ListSummaries(db *gorm.DB, orderIDs []uuid.UUID) (map[uuid.UUID]*api.OrderSummary, error) {
	var rows []orderRow
	if err := db.Omit("sequence").Where("id IN ?", orderIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list %d order summaries: %w", len(orderIDs), err)
	}
	summariesByID := make(map[uuid.UUID]*api.OrderSummary, len(rows))
	for _, row := range rows {
		summariesByID[row.ID] = new(row.buildSummary())
	}
	return summariesByID, nil
}
