package sampleaccount

import (
	"context"
	"time"

	"foldwell/server/internal/api"
)

type sampleConsultation struct {
	topic                     api.ConsultTopic
	mode                      api.ConsultMode
	fileName, question, reply string
}

var sampleConsultations = []sampleConsultation{
	{
		topic: api.ConsultTopicProtocol, mode: api.ConsultModeMessage,
		question: "Which assay would you use to compare the stability of 96 flavodoxin variants?",
		reply:    "A thermal shift assay in a qPCR plate. FMN fluoresces when it is released, so you need no dye.",
	},
	{
		topic: api.ConsultTopicTroubleshooting, mode: api.ConsultModeMeeting, fileName: "example_expression_trial.csv",
		question: "Above 25 °C most of my protein is in the pellet. Is 18 °C the best that I can do?",
		reply:    "Your 18 °C yield is already usable. Bring the gels and we can decide whether a fusion tag is worth it.",
	},
	{
		topic: api.ConsultTopicDesignEval, mode: api.ConsultModeMessage, fileName: "lysozyme.fasta",
		question: "Lysozyme has four disulfides. Is SHuffle a sound host, or should I secrete it from Pichia?",
	},
}

func (s seeder) seedConsultations(ctx context.Context) error {
	for _, sample := range sampleConsultations {
		if err := s.seedConsultation(ctx, sample); err != nil {
			return err
		}
	}
	return nil
}

func (s seeder) seedConsultation(ctx context.Context, sample sampleConsultation) error {
	request := api.NewConsultation{
		Topic: sample.topic, Mode: sample.mode, Question: sample.question, AttachmentFileIDs: s.listAttachmentIDs(sample.fileName),
	}
	if sample.mode == api.ConsultModeMeeting {
		request.PreferredSlots = []time.Time{time.Now().AddDate(0, 0, 3).Truncate(time.Hour)}
	}
	consultation, err := s.Consults.CreateConsultation(ctx, s.researcher, request)
	if err != nil || sample.reply == "" {
		return err
	}
	if sample.mode == api.ConsultModeMeeting {
		schedule := api.MeetingSchedule{MeetingAt: request.PreferredSlots[0], MeetingLink: "https://meet.example.org/foldwell"}
		if _, err := s.Consults.ScheduleMeeting(ctx, s.staff, consultation.ID, schedule); err != nil {
			return err
		}
	}
	_, err = s.Consults.AddReply(ctx, s.staff, consultation.ID, api.NewConsultMessage{Text: sample.reply})
	return err
}
