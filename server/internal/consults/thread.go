package consults

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"foldwell/server/internal/api"
	"foldwell/server/internal/apperror"
	"foldwell/server/internal/locale"
	"foldwell/server/internal/notifications"
	"foldwell/server/internal/requesters"
)

var errClosed = apperror.New(apperror.KindConflict, "consultation_closed")

// AddReply appends a message by the owner or by staff. A staff reply notifies the owner and moves
// an open consultation to answered.
func (s *Service) AddReply(
	ctx context.Context, author api.User, consultationID uuid.UUID, reply api.NewConsultMessage,
) (api.Consultation, error) {
	message := messageRow{
		ID:             uuid.New(),
		ConsultationID: consultationID,
		IdempotencyKey: reply.IdempotencyKey,
		AuthorRole:     api.AuthorRoleUser,
		Text:           strings.TrimSpace(reply.Text),
	}
	if author.Role == api.RoleStaff {
		message.AuthorRole = api.AuthorRoleStaff
	}
	if message.Text == "" {
		return api.Consultation{}, apperror.ErrFieldRequired.WithField("text")
	}
	return s.changeConsultation(ctx, author, consultationID, func(tx *gorm.DB, row *consultationRow) error {
		repeated := tx.Find(&messageRow{}, "consultation_id = ? AND idempotency_key = ?", row.ID, reply.IdempotencyKey)
		if repeated.Error != nil || repeated.RowsAffected > 0 {
			return repeated.Error
		}
		return appendMessage(tx, row, message)
	})
}

func appendMessage(tx *gorm.DB, row *consultationRow, message messageRow) error {
	if row.Status == api.ConsultStatusClosed {
		return errClosed
	}
	if err := tx.Create(&message).Error; err != nil {
		return fmt.Errorf("insert message: %w", err)
	}
	row.NeedsReply = message.AuthorRole == api.AuthorRoleUser
	if message.AuthorRole == api.AuthorRoleUser {
		return nil
	}
	if row.Status == api.ConsultStatusOpen {
		row.Status = api.ConsultStatusAnswered
	}
	return notifyOwner(tx, row, "consults.push.replied")
}

// ScheduleMeeting sets or replaces the meeting's time and link, and notifies the owner.
func (s *Service) ScheduleMeeting(
	ctx context.Context, staff api.User, consultationID uuid.UUID, schedule api.MeetingSchedule,
) (api.Consultation, error) {
	link, err := parseMeetingLink(schedule.MeetingLink)
	if err != nil {
		return api.Consultation{}, err
	}
	if schedule.MeetingAt.Before(s.db.NowFunc()) {
		return api.Consultation{}, errMeetingInPast
	}
	return s.changeConsultation(ctx, staff, consultationID, func(tx *gorm.DB, row *consultationRow) error {
		if row.Status == api.ConsultStatusClosed {
			return errClosed
		}
		bodyMessageID := "consults.push.scheduled"
		if row.MeetingAt != nil {
			bodyMessageID = "consults.push.rescheduled"
		}
		row.Status = api.ConsultStatusScheduled
		row.MeetingAt = new(schedule.MeetingAt.UTC())
		row.MeetingLink = &link
		return notifyOwner(tx, row, bodyMessageID)
	})
}

// CloseConsultation makes a consultation read-only. Closing by staff notifies the owner.
func (s *Service) CloseConsultation(ctx context.Context, viewer api.User, consultationID uuid.UUID) (api.Consultation, error) {
	return s.changeConsultation(ctx, viewer, consultationID, func(tx *gorm.DB, row *consultationRow) error {
		wasClosed := row.Status == api.ConsultStatusClosed
		row.Status = api.ConsultStatusClosed
		row.NeedsReply = false
		if wasClosed || viewer.Role != api.RoleStaff {
			return nil
		}
		return notifyOwner(tx, row, "consults.push.closed")
	})
}

// changeConsultation saves the changes that applyChange makes to the locked row.
func (s *Service) changeConsultation(
	ctx context.Context, viewer api.User, consultationID uuid.UUID, applyChange func(*gorm.DB, *consultationRow) error,
) (api.Consultation, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		row, err := requesters.LockRecord[consultationRow](tx, viewer, consultationID)
		if err != nil {
			return err
		}
		if err := applyChange(tx, &row); err != nil {
			return err
		}
		return tx.Save(&row).Error
	})
	if err != nil {
		return api.Consultation{}, fmt.Errorf("change consultation %s: %w", consultationID, err)
	}
	return s.GetConsultation(ctx, viewer, consultationID)
}

func notifyOwner(tx *gorm.DB, row *consultationRow, bodyMessageID string) error {
	return notifications.QueuePush(tx, row.OwnerID, notifications.Target{ConsultationID: &row.ID},
		func(language api.Language) (title, body string) {
			title = locale.Translate(language, "consults.topics."+string(row.Topic), nil)
			return title, locale.Translate(language, bodyMessageID, nil)
		})
}
