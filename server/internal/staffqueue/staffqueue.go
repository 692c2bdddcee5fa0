// Package staffqueue lists the open orders and consultations of all users.
package staffqueue

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/consults"
	"foldwell/server/internal/database"
	"foldwell/server/internal/orders"
	"foldwell/server/internal/pagination"
	"foldwell/server/internal/requesters"
)

type queueRow struct {
	ID        uuid.UUID
	Kind      api.RequestKind
	OwnerID   uuid.UUID // uuid.Nil for an anonymized order.
	CreatedAt time.Time
}

var oldestFirst = pagination.Order[queueRow, time.Time]{
	Column: "created_at", IDColumn: "id",
	GetKey: func(row queueRow) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// Service implements the staff queue.
type Service struct {
	db *gorm.DB
}

// NewService returns a service that reads from db.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// GetQueue returns one page of the queue, oldest first, and how many requests of each kind match
// params.Query.
func (s *Service) GetQueue(ctx context.Context, params api.GetStaffQueueParams) (api.StaffQueuePage, error) {
	db := s.db.WithContext(ctx)
	terms := database.SplitSearchTerms(params.Query)
	query := selectQueue(db, terms)
	if params.Kind != nil {
		query = query.Where("kind = ?", *params.Kind)
	}
	if params.Status != nil {
		query = query.Where("order_status = ?", *params.Status)
	}
	rows, nextCursor, err := oldestFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.StaffQueuePage{}, fmt.Errorf("list staff queue: %w", err)
	}
	page := api.StaffQueuePage{NextCursor: nextCursor}
	err = selectQueue(db, terms).
		Select("count(*) FILTER (WHERE kind = 'order'), count(*) FILTER (WHERE kind = 'consultation')").
		Row().Scan(&page.OrderCount, &page.ConsultationCount)
	if err != nil {
		return api.StaffQueuePage{}, fmt.Errorf("count staff queue: %w", err)
	}
	page.Items, err = loadItems(db, rows)
	return page, err
}

// selectQueue builds the query for the open requests whose text or requester contains each of terms.
func selectQueue(db *gorm.DB, terms []string) *gorm.DB {
	openOrders := orders.SelectOpenOrders(db).
		Select("id, 'order' AS kind, owner_id, created_at, status AS order_status, " + orders.SearchTextExpression + " AS request_text")
	openConsultations := consults.SelectOpenConsultations(db).
		Select("id, 'consultation', owner_id, created_at, NULL, search_text")
	requests := db.Table("(? UNION ALL ?) AS requests", openOrders, openConsultations).
		Joins("LEFT JOIN users ON users.id = owner_id").
		Select("requests.*, request_text || ' ' || lower(concat_ws(' ', display_name, org, email)) AS search_text")
	// Without OFFSET 0, PostgreSQL inlines the subquery and computes search_text again for each term.
	queue := db.Table("(? OFFSET 0) AS queue", requests).Select("id, kind, owner_id, created_at")
	return database.FilterByTerms(queue, "search_text", terms)
}

func loadItems(db *gorm.DB, rows []queueRow) ([]api.StaffQueueItem, error) {
	idsByKind := map[api.RequestKind][]uuid.UUID{}
	ownerIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		idsByKind[row.Kind] = append(idsByKind[row.Kind], row.ID)
		ownerIDs[index] = row.OwnerID
	}
	ordersByID, err := orders.ListSummaries(db, idsByKind[api.RequestKindOrder])
	if err != nil {
		return nil, err
	}
	consultationsByID, err := consults.ListSummaries(db, idsByKind[api.RequestKindConsultation])
	if err != nil {
		return nil, err
	}
	requestersByID, err := requesters.ListRequesters(db, ownerIDs)
	if err != nil {
		return nil, err
	}
	items := make([]api.StaffQueueItem, len(rows))
	for index, row := range rows {
		items[index] = api.StaffQueueItem{
			ID:           row.ID,
			Kind:         row.Kind,
			Requester:    requestersByID[row.OwnerID],
			Order:        ordersByID[row.ID],
			Consultation: consultationsByID[row.ID],
			CreatedAt:    row.CreatedAt,
		}
	}
	return items, nil
}
