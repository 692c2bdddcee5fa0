package sampleaccount

import (
	"context"

	"foldwell/server/internal/api"
)

var sampleChats = []struct {
	title, fileName string
	questions       []string
}{
	{"Serotonin receptors", "", []string{"Which receptors bind serotonin?"}},
	{"HIV protease pockets", "hiv-protease.pdb", []string{"Where are the pockets in this structure?"}},
	{"A more stable flavodoxin", "", []string{"Which mutations would stabilise flavodoxin P0A3E0?"}},
	{"Lysozyme properties", "lysozyme.fasta", []string{"Analyse this sequence", "Draft an experiment plan for it"}},
}

func (s seeder) seedChats(ctx context.Context) error {
	for _, chat := range sampleChats {
		conversation, err := s.Chat.CreateConversation(ctx, s.researcher.ID, api.LanguageEn, api.NewConversation{Title: &chat.title})
		if err != nil {
			return err
		}
		for index, question := range chat.questions {
			message := api.NewMessage{Text: question}
			if index == 0 {
				message.AttachmentFileIDs = s.listAttachmentIDs(chat.fileName)
			}
			if _, err := s.Chat.SendMessage(ctx, s.researcher.ID, conversation.ID, api.LanguageEn, message); err != nil {
				return err
			}
		}
	}
	return nil
}
