// Package consults stores expert consultations and enforces their status and meeting rules.
package consults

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

var latestActivityFirst = pagination.Order[consultationRow, time.Time]{
	Column: "updated_at", IDColumn: "id", IsDescending: true,
	GetKey: func(row consultationRow) (time.Time, uuid.UUID) { return row.UpdatedAt, row.ID },
}

// Service implements the consultation operations.
type Service struct {
	db         *gorm.DB
	costPoints int
}

// NewService returns a service that charges costPoints for each new consultation.
func NewService(db *gorm.DB, costPoints int) *Service {
	return &Service{db: db, costPoints: costPoints}
}

// GetConsultation returns a consultation to its owner or to staff.
func (s *Service) GetConsultation(ctx context.Context, viewer api.User, consultationID uuid.UUID) (api.Consultation, error) {
	db := s.db.WithContext(ctx)
	row, err := requesters.FindRecord[consultationRow](db, viewer, consultationID)
	if err != nil {
		return api.Consultation{}, err
	}
	return loadDetails(db, row, viewer)
}

// ListConsultations returns one page of the owner's consultations, latest activity first.
func (s *Service) ListConsultations(
	ctx context.Context, ownerID uuid.UUID, params api.ListConsultationsParams,
) (api.ConsultationPage, error) {
	query := s.db.WithContext(ctx).Where("owner_id = ?", ownerID)
	rows, nextCursor, err := latestActivityFirst.FindPage(query, params.Cursor, params.Limit)
	if err != nil {
		return api.ConsultationPage{}, fmt.Errorf("list consultations of user %s: %w", ownerID, err)
	}
	summaries := make([]api.ConsultationSummary, len(rows))
	for index, row := range rows {
		summaries[index] = row.buildSummary()
	}
	return api.ConsultationPage{Items: summaries, NextCursor: nextCursor}, nil
}

// SelectOpenConsultations builds the query for consultations that are not closed.
func SelectOpenConsultations(db *gorm.DB) *gorm.DB {
	return db.Model(&consultationRow{}).Where("status <> 'closed'")
}

// ListSummaries returns the summaries of the consultations in consultationIDs, keyed by id.
func ListSummaries(db *gorm.DB, consultationIDs []uuid.UUID) (map[uuid.UUID]*api.ConsultationSummary, error) {
	var rows []consultationRow
	if err := db.Where("id IN ?", consultationIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list %d consultation summaries: %w", len(consultationIDs), err)
	}
	summariesByID := make(map[uuid.UUID]*api.ConsultationSummary, len(rows))
	for _, row := range rows {
		summariesByID[row.ID] = new(row.buildSummary())
	}
	return summariesByID, nil
}
