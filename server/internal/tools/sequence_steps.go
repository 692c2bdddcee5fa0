package tools

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

// followUp names the locale messages "tools.follow_ups.NAME.label" and ".question".
type followUp string

const (
	followUpAnalysis            followUp = "analysis"
	followUpEntry               followUp = "entry"
	followUpHomologs            followUp = "homologs"
	followUpKinetics            followUp = "kinetics"
	followUpLigands             followUp = "ligands"
	followUpPathway             followUp = "pathway"
	followUpPlan                followUp = "plan"
	followUpSolubility          followUp = "solubility"
	followUpActivityMutations   followUp = "activity_mutations"
	followUpSolubilityMutations followUp = "solubility_mutations"
	followUpStabilityMutations  followUp = "stability_mutations"
)

// newFollowUpStep returns a chip that asks about the sequence, entry or pathway called subjectName.
func (c *Call) newFollowUpStep(kind followUp, subjectName string) api.NextStep {
	prefix, data := "tools.follow_ups."+string(kind), locale.Data{"Name": subjectName}
	return blocks.NewQuestionStep(c.Translate(prefix+".label", data), c.Translate(prefix+".question", data))
}

func (c *Call) newExpressionOrderStep(sequence Sequence) api.NextStep {
	label := c.Translate("tools.follow_ups.order_expression", nil)
	return blocks.NewOrderStep(label, api.OrderServiceExpression, sequence.ToNamedSequence())
}

func (c *Call) newDesignReviewStep(sequence Sequence) api.NextStep {
	question := c.Translate("tools.follow_ups.design_review.question", locale.Data{"Name": sequence.Name})
	return blocks.NewConsultStep(c.Translate("tools.follow_ups.design_review.label", nil), api.ConsultTopicDesignEval, question)
}
