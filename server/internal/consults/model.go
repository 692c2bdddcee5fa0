package consults

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/requesters"
)

type consultationRow struct {
	ID                uuid.UUID
	OwnerID           uuid.UUID
	IdempotencyKey    *uuid.UUID
	Topic             api.ConsultTopic
	Mode              api.ConsultMode
	Status            api.ConsultStatus
	QuestionExcerpt   string
	SearchText        string
	NeedsReply        bool
	PreferredSlots    []time.Time `gorm:"serializer:json"`
	MeetingAt         *time.Time
	MeetingLink       *string
	AttachmentFileIDs []uuid.UUID `gorm:"serializer:json"`
	CreatedAt         time.Time
	UpdatedAt         time.Time
}

func (consultationRow) TableName() string { return "consultations" }

type messageRow struct {
	ID             uuid.UUID
	ConsultationID uuid.UUID
	IdempotencyKey *uuid.UUID
	AuthorRole     api.AuthorRole
	Text           string
	CreatedAt      time.Time
}

func (messageRow) TableName() string { return "consult_messages" }

func (row consultationRow) buildSummary() api.ConsultationSummary {
	return api.ConsultationSummary{
		ID:         row.ID,
		Topic:      row.Topic,
		Mode:       row.Mode,
		Status:     row.Status,
		Question:   row.QuestionExcerpt,
		MeetingAt:  row.MeetingAt,
		NeedsReply: row.NeedsReply,
		UpdatedAt:  row.UpdatedAt,
		CreatedAt:  row.CreatedAt,
	}
}

// loadDetails adds the messages, the attachments and, when viewer is staff, the requester to row.
func loadDetails(db *gorm.DB, row consultationRow, viewer api.User) (api.Consultation, error) {
	consultation := api.Consultation{
		ID:                row.ID,
		OwnerID:           row.OwnerID,
		Topic:             row.Topic,
		Mode:              row.Mode,
		Status:            row.Status,
		PreferredSlots:    row.PreferredSlots,
		MeetingAt:         row.MeetingAt,
		MeetingLink:       row.MeetingLink,
		AttachmentFileIDs: row.AttachmentFileIDs,
		CreatedAt:         row.CreatedAt,
	}
	err := db.Model(&messageRow{}).Where("consultation_id = ?", row.ID).Order("serial_number").
		Find(&consultation.Messages).Error
	if err != nil {
		return api.Consultation{}, fmt.Errorf("load messages of consultation %s: %w", row.ID, err)
	}
	if consultation.Attachments, err = drive.ListAttachments(db, row.AttachmentFileIDs); err != nil {
		return api.Consultation{}, err
	}
	if viewer.Role == api.RoleStaff {
		consultation.Requester, err = requesters.GetRequester(db, row.OwnerID)
	}
	return consultation, err
}
