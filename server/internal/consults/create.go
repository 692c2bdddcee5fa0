package consults

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/database"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/points"
	"foldwell/server/internal/requesters"
)

const maxExcerptLength = 160

// CreateConsultation opens a consultation and charges its cost. A repeated idempotency key
// returns the first consultation without a second charge.
func (s *Service) CreateConsultation(ctx context.Context, owner api.User, request api.NewConsultation) (api.Consultation, error) {
	var row consultationRow
	request.Question = strings.TrimSpace(request.Question)
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		isRepeated, err := requesters.FindRepeatedRequest(tx, &row, owner.ID, request.IdempotencyKey)
		if err != nil || isRepeated {
			return err
		}
		if row, err = buildConsultation(owner.ID, request, tx.NowFunc()); err != nil {
			return err
		}
		if err := points.ChargePoints(tx, owner.ID, api.PointsReasonConsult, row.ID, s.costPoints); err != nil {
			return err
		}
		return insertConsultation(tx, &row, request.Question)
	})
	if err != nil {
		return api.Consultation{}, fmt.Errorf("create consultation for user %s: %w", owner.ID, err)
	}
	return loadDetails(db, row, owner)
}

func buildConsultation(ownerID uuid.UUID, request api.NewConsultation, now time.Time) (consultationRow, error) {
	if request.Question == "" {
		return consultationRow{}, apperror.ErrFieldRequired.WithField("question")
	}
	if err := validateSlots(request.Mode, request.PreferredSlots, now); err != nil {
		return consultationRow{}, err
	}
	slotsInUTC := make([]time.Time, len(request.PreferredSlots))
	for index, slot := range request.PreferredSlots {
		slotsInUTC[index] = slot.UTC()
	}
	return consultationRow{
		ID:                uuid.New(),
		OwnerID:           ownerID,
		IdempotencyKey:    request.IdempotencyKey,
		Topic:             request.Topic,
		Mode:              request.Mode,
		Status:            api.ConsultStatusOpen,
		QuestionExcerpt:   database.TruncateText(strings.Join(strings.Fields(request.Question), " "), maxExcerptLength),
		SearchText:        strings.ToLower(database.NormalizeText(request.Question)),
		NeedsReply:        true,
		PreferredSlots:    slotsInUTC,
		AttachmentFileIDs: drive.DeduplicateFileIDs(request.AttachmentFileIDs),
	}, nil
}

func insertConsultation(tx *gorm.DB, row *consultationRow, question string) error {
	if err := tx.Create(row).Error; err != nil {
		return fmt.Errorf("insert consultation: %w", err)
	}
	message := messageRow{ID: uuid.New(), ConsultationID: row.ID, AuthorRole: api.AuthorRoleUser, Text: question}
	if err := tx.Create(&message).Error; err != nil {
		return fmt.Errorf("insert question: %w", err)
	}
	link := drive.Link{Kind: drive.LinkKindConsultation, RecordID: row.ID, Topic: &row.Topic}
	return drive.LinkFiles(tx, row.OwnerID, row.AttachmentFileIDs, link)
}
