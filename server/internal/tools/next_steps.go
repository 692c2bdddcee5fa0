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
	followUpDesign              followUp = "design"
	followUpDocking             followUp = "docking"
	followUpEntry               followUp = "entry"
	followUpHomologs            followUp = "homologs"
	followUpKinetics            followUp = "kinetics"
	followUpLigands             followUp = "ligands"
	followUpPathway             followUp = "pathway"
	followUpPlan                followUp = "plan"
	followUpPockets             followUp = "pockets"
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

// newConsultStep returns a chip that opens a consultation about subjectName. Its label and question
// are the messages of "tools.consults.NAME".
func (c *Call) newConsultStep(messageName string, topic api.ConsultTopic, subjectName string) api.NextStep {
	prefix := "tools.consults." + messageName
	return blocks.NewConsultStep(c.Translate(prefix+".label", nil), topic, c.Translate(prefix+".question", locale.Data{"Name": subjectName}))
}
