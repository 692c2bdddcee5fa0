package uniprot

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestListLigandEvidenceOmitsGenericTerms(t *testing.T) {
	entry := Entry{
		Name:     "Serotonin receptor 2A",
		Function: "G-protein coupled receptor for 5-hydroxytryptamine (serotonin). Activates phospholipase C.",
		GOFunctions: []string{
			"G protein-coupled serotonin receptor activity", "G protein-coupled receptor activity",
			"identical protein binding", "dopamine receptor binding", "serotonin binding",
		},
	}

	assert.Equal(t, []LigandEvidence{
		{"serotonin", EvidenceReceptorActivity, "G protein-coupled serotonin receptor activity"},
		{"5-hydroxytryptamine (serotonin)", EvidenceFunction, "G-protein coupled receptor for 5-hydroxytryptamine (serotonin)"},
		{"Serotonin", EvidenceName, "Serotonin receptor 2A"},
		{"serotonin", EvidenceBindingActivity, "serotonin binding"},
	}, entry.ListLigandEvidence())
}

func TestListLigandEvidenceOmitsNegatedFunction(t *testing.T) {
	entry := Entry{Keywords: []string{"Receptor"}, Function: "Does not act as a receptor for insulin."}

	assert.Empty(t, entry.ListLigandEvidence())
}

func TestLigandMatcherNeedsWholeName(t *testing.T) {
	namesInsulin := NewLigandMatcher("insulin")
	for text, expected := range map[string]bool{
		"Insulin":                    true,
		"IGF1 and insulin":           true,
		"a hormone (insulin)":        true,
		"proinsulin":                 false,
		"insulin-like growth factor": false,
		"insulin receptor substrate": false,
	} {
		assert.Equal(t, expected, namesInsulin(text), text)
	}
}
