// Package sampleaccount gives the test researcher files, chats, orders and consultations.
// The expression trial, the staff notes and the expert replies are fictional.
package sampleaccount

import (
	"context"
	"embed"
	"fmt"

	"github.com/google/uuid"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/wiring"
)

//go:embed *.fasta *.csv
var sampleFiles embed.FS

var sampleChats = []struct {
	title, fileName string
	questions       []string
}{
	{"Serotonin receptors", "", []string{"Which receptors bind serotonin?"}},
	{"HIV protease pockets", "hiv-protease.pdb", []string{"Where are the pockets in this structure?"}},
	{"A more stable flavodoxin", "", []string{"Which mutations would stabilise flavodoxin P0A3E0?"}},
	{"Lysozyme properties", "lysozyme.fasta", []string{"Analyse this sequence", "Draft an experiment plan for it"}},
}

type seeder struct {
	*wiring.Application
	researcher, staff api.User
	fileIDsByName     map[string]uuid.UUID
}

// SeedRecords does nothing once the researcher has an order. It only queues the chat questions:
// the workers answer them, with the real tools, when the server starts.
func SeedRecords(ctx context.Context, application *wiring.Application, researcher, staff api.User) error {
	existingOrders, err := application.Orders.ListOrders(ctx, researcher.ID, api.ListOrdersParams{})
	if err != nil || len(existingOrders.Items) > 0 {
		return err
	}
	s := seeder{Application: application, researcher: researcher, staff: staff, fileIDsByName: map[string]uuid.UUID{}}
	for _, runStep := range []func(context.Context) error{s.seedFiles, s.seedChats, s.seedOrders, s.seedConsultations} {
		if err := runStep(ctx); err != nil {
			return fmt.Errorf("seed records of %s: %w", researcher.Email, err)
		}
	}
	return nil
}

func (s seeder) seedFiles(ctx context.Context) error {
	folder, err := s.Drive.CreateFolder(ctx, s.researcher.ID, api.NewFolder{Name: "Docking inputs"})
	if err != nil {
		return err
	}
	for structure, folderID := range map[samplestructures.Sample]*uuid.UUID{
		samplestructures.Trypsin: &folder.ID, samplestructures.BPTI: &folder.ID, samplestructures.HIVProtease: nil,
	} {
		if err := s.uploadFile(ctx, string(structure), structure.MustRead(), folderID); err != nil {
			return err
		}
	}
	for _, name := range []string{"example_expression_trial.csv", "gfp_gene.fasta", "lysozyme.fasta"} {
		content, err := sampleFiles.ReadFile(name)
		if err != nil {
			return err
		}
		if err := s.uploadFile(ctx, name, content, nil); err != nil {
			return err
		}
	}
	return nil
}

func (s seeder) uploadFile(ctx context.Context, name string, content []byte, folderID *uuid.UUID) error {
	upload, err := s.Drive.CreateUpload(ctx, s.researcher.ID, api.NewUpload{Name: name, SizeBytes: int64(len(content)), FolderID: folderID})
	if err != nil {
		return err
	}
	if upload, err = s.Drive.AppendChunk(ctx, s.researcher.ID, upload.ID, 0, content); err != nil {
		return err
	}
	s.fileIDsByName[name] = upload.File.ID
	return nil
}

func (s seeder) listAttachmentIDs(fileName string) []uuid.UUID {
	if fileName == "" {
		return nil
	}
	return []uuid.UUID{s.fileIDsByName[fileName]}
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
