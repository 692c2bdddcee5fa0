package tools

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	maxAnnotationTextBytes     = 400
	maxOverviewPathwayRowCount = 3
	maxPathwayRowCount         = 15
	maxListedItemCount         = 12
	maxListedReactionCount     = 2
)

var siteLabelNames = map[uniprot.FeatureKind]string{
	uniprot.ActiveSite:     "active_site",
	uniprot.BindingSite:    "binding_site",
	uniprot.Disulfide:      "disulfides",
	uniprot.SignalPeptide:  "signal_peptide",
	uniprot.TransitPeptide: "transit_peptide",
	uniprot.Propeptide:     "propeptide",
}

// Site lists the annotated residues of one kind, numbered as in the entry's sequence.
type Site struct {
	Kind     string   `json:"kind"`
	Ligand   string   `json:"ligand,omitempty"`
	Residues []string `json:"residues"`
}

func listSites(entry *uniprot.Entry) []Site {
	var sites []Site
	for _, feature := range entry.Features {
		site := Site{Kind: siteLabelNames[feature.Kind], Ligand: feature.Ligand}
		if site.Kind == "" {
			continue
		}
		index := slices.IndexFunc(sites, func(other Site) bool { return other.Kind == site.Kind && other.Ligand == site.Ligand })
		if index < 0 {
			index, sites = len(sites), append(sites, site)
		}
		residues := formatResidueRange(feature.Start, feature.End)
		if feature.Start == feature.End {
			residues = fmt.Sprintf("%c%d", entry.Sequence[feature.Start-1], feature.Start)
		}
		sites[index].Residues = append(sites[index].Residues, residues)
	}
	return sites
}

func buildOverviewBlocks(call *Call, entry *uniprot.Entry) []api.Block {
	membraneSegmentCount := ""
	if count := len(entry.FilterFeatures(uniprot.Transmembrane)); count > 0 {
		membraneSegmentCount = formatCount(count)
	}
	properties := []propertyRow{
		{"accession", entry.Accession},
		{"gene", entry.PrimaryGene()},
		{"organism", entry.Species()},
		{"length", formatCount(len(entry.Sequence)) + " aa"},
		{"family", entry.Family},
		{"location", truncateSentences(entry.Location)},
		{"membrane_segments", membraneSegmentCount},
		{"ec_number", joinFirstItems(entry.ECNumbers, maxListedItemCount)},
		{"optimum_ph", formatOptionalPH(entry.OptimumPH)},
		{"optimum_temperature", formatOptionalValue(entry.OptimumCelsius, " °C")},
		{"kcat", formatOptionalValue(entry.KcatPerSecond, "")},
	}
	for _, reaction := range takeFirstItems(entry.Reactions, maxListedReactionCount) {
		properties = append(properties, propertyRow{"reaction", reaction})
	}
	result := []api.Block{call.newPropertyTable(call.translateLabel("entry"), properties)}
	var siteRows [][]string
	for _, site := range takeFirstItems(listSites(entry), maxListedItemCount) {
		label := call.Translate("tools.labels."+site.Kind, locale.Data{"Ligand": site.Ligand})
		siteRows = append(siteRows, []string{label, joinFirstItems(site.Residues, maxListedItemCount)})
	}
	if len(siteRows) > 0 {
		title := call.Translate("tools.get_protein.sites", locale.Data{"Accession": entry.Accession})
		result = append(result, blocks.NewTable(title, call.translateLabels("site", "residues"), siteRows))
	}
	return append(result, buildPathwayBlocks(call, entry, maxOverviewPathwayRowCount)...)
}

// buildEntrySequenceBlocks shows the first mature chains of a precursor above the precursor itself.
func buildEntrySequenceBlocks(call *Call, sequence Sequence) []api.Block {
	wholeSequence := blocks.NewSequence(sequence.ToNamedSequence())
	if _, isFound := sequence.findMatureChain(); isFound {
		return []api.Block{call.newSequenceBlock(sequence), wholeSequence}
	}
	var result []api.Block
	for _, chain := range takeFirstItems(sequence.MatureChains, maxShownSequenceCount) {
		name := strings.TrimSpace(fmt.Sprintf("%.*s %s %s", maxSequenceNameLength, chain.Name, sequence.Accession, formatResidueRange(chain.Start, chain.End)))
		result = append(result, blocks.NewSequence(sequence.extractChain(chain, name)))
	}
	return append(result, wholeSequence)
}

func buildPathwayBlocks(call *Call, entry *uniprot.Entry, maxRowCount int) []api.Block {
	var result []api.Block
	if rows := slices.Collect(slices.Chunk(takeFirstItems(entry.Pathways, maxRowCount), 1)); len(rows) > 0 {
		title := call.formatExcerptTitle(len(rows), len(entry.Pathways))
		result = append(result, blocks.NewTable(title, call.translateLabels("pathway"), rows))
	}
	if len(entry.Partners) > 0 {
		data := locale.Data{"Count": len(entry.Partners), "Names": joinFirstItems(listPartnerNames(entry), maxListedItemCount)}
		result = append(result, blocks.NewParagraph(call.Translate("tools.get_protein.partners", data)))
	}
	return result
}

func listPartnerNames(entry *uniprot.Entry) []string {
	names := make([]string, len(entry.Partners))
	for index, partner := range entry.Partners {
		names[index] = cmp.Or(partner.Gene, partner.Accession)
	}
	return names
}

// truncateSentences keeps the first sentence, and further ones within maxAnnotationTextBytes.
func truncateSentences(text string) string {
	byteCount := 0
	for sentence := range strings.SplitAfterSeq(text, ". ") {
		if byteCount > 0 && byteCount+len(sentence) > maxAnnotationTextBytes {
			break
		}
		byteCount += len(sentence)
	}
	return strings.TrimSpace(text[:byteCount])
}
