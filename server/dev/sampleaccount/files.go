package sampleaccount

import (
	"context"
	"embed"

	"github.com/google/uuid"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
)

//go:embed *.fasta *.csv
var sampleFiles embed.FS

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
