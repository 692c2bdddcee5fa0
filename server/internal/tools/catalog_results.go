package tools

import (
	"context"
	"maps"

	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/locale"
)

const (
	// tableRowCount is the default length of a result table, which fits a phone's screen.
	tableRowCount = 8
	// maxDataItemCount limits each list of annotations that is sent to the model.
	maxDataItemCount = 6
)

// MissingEvidence is the output of a tool for which the catalog has no evidence.
type MissingEvidence struct {
	Statement string `json:"missingEvidence"`
}

// ProteinSummary identifies a catalog entry.
type ProteinSummary struct {
	Accession string `json:"accession"`
	Name      string `json:"name"`
	Organism  string `json:"organism"`
}

func summarizeEntry(entry *uniprot.Entry) ProteinSummary {
	return ProteinSummary{Accession: entry.Accession, Name: entry.Name, Organism: entry.Species()}
}

// formatCell returns one table cell, which leaves a phone's width to the figures beside it.
func (p ProteinSummary) formatCell() string {
	if p.Organism == "" {
		return p.Name + " · " + p.Accession
	}
	return p.Name + " · " + p.Organism + " · " + p.Accession
}

// reportMissingEvidence returns the message messageID, which may use {{.CatalogSize}}, as a result.
func (c *Call) reportMissingEvidence(ctx context.Context, messageID string, data locale.Data, steps ...api.NextStep) (Result, error) {
	entryCount, err := c.Catalog.CountEntries(ctx)
	if err != nil {
		return Result{}, err
	}
	if entryCount == 0 {
		messageID, steps = "tools.catalog.empty", nil
	}
	values := locale.Data{"CatalogSize": formatCount(entryCount)}
	maps.Copy(values, data)
	statement := c.Translate(messageID, values)
	return Result{Summary: statement, NextSteps: steps, Data: MissingEvidence{Statement: statement}}, nil
}

func takeFirstItems[Item any](items []Item, maxCount int) []Item {
	return items[:min(len(items), maxCount)]
}
