package blocks

import "foldwell/server/internal/api"

// NewSteps returns the row of next-step chips that ends an answer.
func NewSteps(steps []api.NextStep) api.Block {
	return encodeBlock((*api.Block).FromStepsBlock, api.StepsBlock{Content: steps})
}

// NewQuestionStep returns a chip that sends question.
func NewQuestionStep(label, question string) api.NextStep {
	return api.NextStep{Kind: api.NextStepKindQuestion, Label: label, Question: &question}
}

// NewOrderStep returns a chip that opens an order form pre-filled with sequence.
func NewOrderStep(label string, service api.OrderService, sequence api.NamedSequence) api.NextStep {
	return api.NextStep{Kind: api.NextStepKindOrder, Label: label, Service: &service, Sequence: &sequence}
}

// NewConsultStep returns a chip that opens a consultation form pre-filled with topic and question.
func NewConsultStep(label string, topic api.ConsultTopic, question string) api.NextStep {
	return api.NextStep{Kind: api.NextStepKindConsult, Label: label, Topic: &topic, Question: &question}
}
