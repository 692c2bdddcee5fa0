package uniprot

import "slices"

// Processing tells how an entry's sequence relates to the mature protein.
type Processing string

// The values of Processing.
const (
	// ProcessingNone means that the whole sequence is the protein.
	ProcessingNone     Processing = ""
	ProcessingOneChain Processing = "one_chain"
	// ProcessingSeveralChains includes nested products, such as EGF within pro-EGF.
	ProcessingSeveralChains Processing = "several_chains"
	ProcessingUnknownSite   Processing = "unknown_site"
	ProcessingUnannotated   Processing = "unannotated"
	ProcessingFragment      Processing = "fragment"
)

// ClassifyProcessing also returns the mature chains for ProcessingOneChain and ProcessingSeveralChains.
func (e *Entry) ClassifyProcessing() (Processing, []Feature) {
	chains := e.FilterFeatures(MatureChain)
	if len(chains) == 0 {
		chains = e.listUncleavedRanges()
	}
	// The expression host decides whether a start methionine stays, so its removal does not count.
	isWholeSequence := func(chain Feature) bool { return chain.Start <= 2 && chain.End == len(e.Sequence) }
	switch {
	case !e.IsAnnotated:
		return ProcessingUnannotated, nil
	case e.IsFragment:
		return ProcessingFragment, nil
	case e.HasUnknownCleavageSite:
		return ProcessingUnknownSite, nil
	case slices.ContainsFunc(chains, isWholeSequence):
		return ProcessingNone, nil
	case len(chains) == 1:
		return ProcessingOneChain, chains
	default:
		return ProcessingSeveralChains, chains
	}
}

func (e *Entry) listUncleavedRanges() []Feature {
	peptides := e.FilterFeatures(CleavedPeptideKinds...)
	slices.SortFunc(peptides, func(a, b Feature) int { return a.Start - b.Start })
	var ranges []Feature
	start := 1
	for _, peptide := range append(peptides, Feature{Start: len(e.Sequence) + 1}) {
		if start < peptide.Start {
			ranges = append(ranges, Feature{Kind: MatureChain, Start: start, End: peptide.Start - 1})
		}
		start = max(start, peptide.End+1)
	}
	return ranges
}
