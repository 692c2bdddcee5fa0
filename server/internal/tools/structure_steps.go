package tools

import (
	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/locale"
)

const (
	followUpDesign  followUp = "design"
	followUpDocking followUp = "docking"
	followUpPockets followUp = "pockets"
)

// newConsultStep returns a chip that opens a consultation about subjectName. Its label and question
// are the messages of "tools.consults.NAME".
func (c *Call) newConsultStep(messageName string, topic api.ConsultTopic, subjectName string) api.NextStep {
	prefix := "tools.consults." + messageName
	return blocks.NewConsultStep(c.Translate(prefix+".label", nil), topic, c.Translate(prefix+".question", locale.Data{"Name": subjectName}))
}
