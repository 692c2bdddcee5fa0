package tools

import "context"

// Environment holds the services that tools use.
type Environment struct {
	Files FileStore
}

func listSequenceTools() []Tool {
	return []Tool{newAnalyzeSequenceTool(), newPredictSolubilityTool()}
}

// findCatalogSequence returns the sequence of a catalog entry and whether accession names one.
func (Environment) findCatalogSequence(context.Context, string) (Sequence, bool, error) {
	return Sequence{}, false, nil
}
