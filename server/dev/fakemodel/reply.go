package fakemodel

import (
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"foldwell/server/internal/llm"
	"foldwell/server/internal/tools"
)

var (
	missingSequenceText = Text{
		"## Which protein?\n\nPaste its amino acid sequence, give its UniProt accession, or attach a FASTA or PDB file from your drive.",
		"## 请提供蛋白序列\n\n请粘贴氨基酸序列、给出 UniProt 登录号，或从云盘添加 FASTA 或 PDB 文件。",
	}
	sequenceSourceText    = Text{"The sequence is that of the catalogue entry %s.", "所用序列来自蛋白库条目 %s。"}
	automaticAnalysisText = Text{
		"## Also computed\n\nEach new protein sequence gets an analysis of its basic properties:",
		"## 附：序列理化性质\n\n每条新的蛋白序列都会自动计算以下性质：",
	}
)

// replyBuilder collects the tool calls that a question still needs and the sections of its answer.
type replyBuilder struct {
	canCallTools bool
	toolCalls    []llm.ToolCall
	// findings describe a tool's output or answer without one. failures say why a tool has no output.
	findings, failures []string
	// reportedTools are those whose output a section describes.
	reportedTools []string
}

// buildReply returns the tool calls that the question still needs or, without any, the answer.
func buildReply(question Question, canCallTools bool) (llm.Message, error) {
	builder := replyBuilder{canCallTools: canCallTools}
	intents, question := selectIntents(question)
	var err error
	switch {
	case !intents[0].TakesSequence:
		err = builder.addAnswers(intents, question, "")
	case namesNewProtein(question):
		err = builder.addAnswersAfterLookup(intents, question)
	default:
		err = builder.addAnswersForSequences(intents, question)
	}
	if len(builder.toolCalls) > 0 {
		return llm.Message{Role: llm.RoleAssistant, ToolCalls: builder.toolCalls}, err
	}
	return llm.Message{Role: llm.RoleAssistant, Content: builder.joinSections(question)}, err
}

func (b *replyBuilder) joinSections(question Question) string {
	sections := slices.Compact(slices.Concat(b.findings, b.failures))
	// The server ends such an answer with the blocks of its automatic analysis.
	if question.HasAutomaticAnalysis() && len(b.reportedTools) > 0 && !slices.Contains(b.reportedTools, tools.AnalyzeSequenceToolName) {
		sections = append(sections, question.Localize(automaticAnalysisText))
	}
	return strings.Join(sections, "\n\n")
}

// addAnswersAfterLookup first fetches the sequence of the protein that the question only names.
func (b *replyBuilder) addAnswersAfterLookup(intents []Intent, question Question) error {
	output, err := b.requestOutput(lookupIntent, question)
	if output == nil {
		return err
	}
	var entry tools.ProteinSummary
	if err := json.Unmarshal(output, &entry); err != nil {
		return fmt.Errorf("decode output of tool %s: %w", lookupIntent.Tool, err)
	}
	question.Subject = newEntrySequence(entry.Accession)
	err = b.addAnswers(intents, question, "")
	if len(b.failures) == 0 {
		b.findings = append(b.findings, question.Localize(sequenceSourceText, describeProtein(question, entry)))
	}
	return err
}

func (b *replyBuilder) addAnswersForSequences(intents []Intent, question Question) error {
	sequences := listSubjectSequences(question)
	if len(sequences) == 0 {
		b.failures = append(b.failures, question.Localize(missingSequenceText))
	}
	for _, sequence := range sequences {
		headingPrefix := ""
		if len(sequences) > 1 {
			headingPrefix = question.Localize(Text{"%s: ", "%s："}, sequence.Name)
		}
		question.Subject = sequence
		if err := b.addAnswers(intents, question, headingPrefix); err != nil {
			return err
		}
	}
	return nil
}

func (b *replyBuilder) addAnswers(intents []Intent, question Question, headingPrefix string) error {
	for _, intent := range intents {
		section, err := b.writeSection(intent, question)
		if err != nil {
			return fmt.Errorf("answer with tool %s: %w", intent.Tool, err)
		}
		if section != "" {
			b.findings = append(b.findings, strings.Replace(section, "## ", "## "+headingPrefix, 1))
		}
	}
	return nil
}

// writeSection returns "" if the tool has no output.
func (b *replyBuilder) writeSection(intent Intent, question Question) (string, error) {
	if intent.WriteDirectAnswer != nil {
		if answer := intent.WriteDirectAnswer(question); answer != "" {
			return answer, nil
		}
	}
	output, err := b.requestOutput(intent, question)
	if output == nil {
		return "", err
	}
	return intent.WriteAnswer(question, output)
}
