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

// cleavedPeptideKinds are the parts of a precursor that the mature protein lacks.
var cleavedPeptideKinds = []uniprot.FeatureKind{uniprot.SignalPeptide, uniprot.TransitPeptide, uniprot.Propeptide}

// constructPattern matches the start methionine and a His tag.
var constructPattern = regexp.MustCompile(`^M|H{6,}`)

// sequenceProfile is a profile with the 1-based positions that a design must keep.
type sequenceProfile struct {
	*mutation.Profile
	// LockedPositions holds sitePositions, disulfides, cleaved peptides and matches of constructPattern.
	LockedPositions []int
	// sitePositions holds the active and binding sites.
	sitePositions []int
	// catalogSize is the formatted number of catalog entries, or "" for an attached alignment.
	catalogSize string
}

// buildProfile builds the profile of residues from the alignment in alignmentFileID or, if that is
// empty, from the catalog's homologs. The locked sites always come from the catalog.
func buildProfile(ctx context.Context, call *Call, residues, alignmentFileID string) (sequenceProfile, error) {
	hits, err := call.Catalog.SearchHomologs(ctx, residues)
	if err != nil {
		return sequenceProfile{}, err
	}
	homologs, err := call.Catalog.AnnotateHits(ctx, takeFirstItems(hits, maxSiteSourceCount))
	if err != nil {
		return sequenceProfile{}, err
	}
	entryCount, err := call.Catalog.CountEntries(ctx)
	if err != nil {
		return sequenceProfile{}, err
	}
	rows, catalogSize := projectHits(residues, hits), formatCount(entryCount)
	if alignmentFileID != "" {
		catalogSize = ""
		if rows, err = readAlignmentRows(ctx, call, residues, alignmentFileID); err != nil {
			return sequenceProfile{}, err
		}
	}
	profile := sequenceProfile{Profile: mutation.NewProfile(residues, rows), catalogSize: catalogSize}
	profile.sitePositions = transferFeatures(homologs, uniprot.ActiveSite, uniprot.BindingSite, uniprot.CrossLink)
	profile.LockedPositions = slices.Concat(profile.sitePositions,
		transferFeatures(homologs, uniprot.Disulfide), transferFeatures(homologs, cleavedPeptideKinds...))
	for _, match := range constructPattern.FindAllStringIndex(residues, -1) {
		profile.LockedPositions = append(profile.LockedPositions, uniprot.Feature{Start: match[0] + 1, End: match[1]}.Positions()...)
	}
	return profile, nil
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
