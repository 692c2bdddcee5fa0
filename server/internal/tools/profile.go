package tools

import (
	"context"
	"errors"
	"regexp"
	"slices"

	"foldwell/server/internal/apperror"
	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/homology"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/locale"
)

// Annotated sites are carried over from the closest homologs, where the alignment is dependable.
const (
	maxSiteSourceCount     = 10
	minSiteIdentityPercent = 30
)

// Errors about an attached multiple alignment.
var (
	ErrNotAnAlignment     = apperror.New(apperror.KindInvalid, "not_an_alignment")
	ErrUnrelatedAlignment = apperror.New(apperror.KindInvalid, "unrelated_alignment")
)

// constructPattern matches the start methionine and a His tag.
var constructPattern = regexp.MustCompile(`^M|H{6,}`)

// sequenceProfile is a profile with the 1-based positions that a design must keep.
type sequenceProfile struct {
	*mutation.Profile
	// LockedPositions holds sitePositions, disulfides, cleaved peptides, matches of constructPattern
	// and the MutatedPositions of a variant, where the profile would favor a reversion.
	LockedPositions []int
	// sitePositions holds the active and binding sites.
	sitePositions []int
	// catalogSize is the formatted number of catalog entries, or "" for an attached alignment.
	catalogSize string
}

// buildProfile builds the profile of sequence from the alignment in alignmentFileID or, if that is
// empty, from the catalog's homologs. The locked sites always come from the catalog.
func buildProfile(ctx context.Context, call *Call, sequence Sequence, alignmentFileID string) (profile sequenceProfile, err error) {
	var rows []string
	if alignmentFileID != "" {
		if rows, err = readAlignmentRows(ctx, call, sequence.Residues, alignmentFileID); err != nil {
			return sequenceProfile{}, err
		}
	}
	hits, err := call.Catalog.SearchHomologs(ctx, sequence.Residues)
	if err != nil {
		return sequenceProfile{}, err
	}
	homologs, err := call.Catalog.AnnotateHits(ctx, takeFirstItems(hits, maxSiteSourceCount))
	if err != nil {
		return sequenceProfile{}, err
	}
	if alignmentFileID == "" {
		entryCount, err := call.Catalog.CountEntries(ctx)
		if err != nil {
			return sequenceProfile{}, err
		}
		rows, profile.catalogSize = projectHits(sequence.Residues, hits), formatCount(entryCount)
	}
	profile.Profile = mutation.NewProfile(sequence.Residues, rows)
	profile.sitePositions = transferFeatures(homologs, uniprot.ActiveSite, uniprot.BindingSite, uniprot.CrossLink)
	profile.LockedPositions = slices.Concat(profile.sitePositions, sequence.listConstructPositions(), sequence.MutatedPositions,
		transferFeatures(homologs, uniprot.Disulfide), transferFeatures(homologs, uniprot.CleavedPeptideKinds...))
	return profile, nil
}

// listConstructPositions returns the matches of constructPattern and the positions that cleavage removes.
func (s Sequence) listConstructPositions() []int {
	var positions []int
	for _, match := range constructPattern.FindAllStringIndex(s.Residues, -1) {
		positions = append(positions, uniprot.Feature{Start: match[0] + 1, End: match[1]}.Positions()...)
	}
	for position := 1; position <= len(s.Residues); position++ {
		if s.isCleavedPosition(position) {
			positions = append(positions, position)
		}
	}
	return positions
}

// projectHits omits hits that are identical to the query: they show no variation.
func projectHits(residues string, hits []homology.Hit) []string {
	var rows []string
	for _, hit := range hits {
		if hit.Identity() < 1 {
			rows = append(rows, hit.ProjectSubject(len(residues)))
		}
	}
	return rows
}

// transferFeatures returns the sorted query positions that align to features of close homologs.
func transferFeatures(homologs []catalog.Homolog, kinds ...uniprot.FeatureKind) []int {
	var positions []int
	for _, homolog := range homologs {
		if convertToPercent(homolog.Identity()) < minSiteIdentityPercent {
			continue
		}
		queryPositions := homolog.MapSubjectPositions()
		for _, feature := range homolog.Entry.FilterFeatures(kinds...) {
			for _, subjectPosition := range feature.Positions() {
				if position, isAligned := queryPositions[subjectPosition]; isAligned {
					positions = append(positions, position)
				}
			}
		}
	}
	slices.Sort(positions)
	return slices.Compact(positions)
}

func readAlignmentRows(ctx context.Context, call *Call, residues, fileID string) ([]string, error) {
	content, err := call.OpenFile(ctx, fileID)
	if err != nil {
		return nil, err
	}
	defer content.Close()
	call.addInputRows(propertyRow{"alignment", content.File.Name})
	errorData := locale.Data{"FileName": content.File.Name}
	records, err := bio.ReadMultipleAlignment(content.NewReader(), mutation.MaxAlignmentRowCount)
	if errors.Is(err, bio.ErrNotAligned) || len(records) == 1 {
		return nil, ErrNotAnAlignment.WithData(errorData)
	}
	if err != nil {
		return nil, call.NewUnreadableFileError(content, err)
	}
	rows, err := mutation.ProjectAlignment(residues, records)
	if err != nil {
		return nil, ErrUnrelatedAlignment.WithData(errorData)
	}
	return rows, nil
}
