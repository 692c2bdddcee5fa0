package fakemodel

import (
	"encoding/json"
	"slices"
	"strings"

	"foldwell/server/internal/api"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

var (
	meaningPattern = compileKeywords(`\b(does|do)\b.*\bmean\b|meaning|interpret|\bread (th|it)|stands? for|tell (me|us)\W*$`,
		`意思|含义|意味|(说明|代表|表示)了?什么|(怎么|如何)(看|理解|解读)|解读`)
	reliabilityPattern = compileKeywords(`reliab|trust|believ|confiden|accura|\bsure\b|how .*\b(comput|calculat|deriv)|(what|which) method`,
		`可靠|可信|把握|靠谱|置信|准确|准吗|准不准|(怎么|如何)(计?算|得[出到]|来的)|什么方法`)
	// dockingDetailPattern matches what a docking result has already answered, or cannot answer.
	dockingDetailPattern = compileKeywords(`score|kcal|\bKd\b|affinity|strong|tight|touch|contact|hydrogen bond|which residues|\bit (\w+ )?binds?\b`, `[得打]分|亲和力|接触|氢键|哪些残基|(到底|所以).*结合`)
	reasonPattern        = compileKeywords(`\b(why|explain|good|bad|scores?|results?)\b`, `为什么|为何|解释|[得打]分|结果|算[好高低]`)
	whatIsPattern        = compileKeywords(`\bwhat('s|’s| is)\b`, `是什么|什么是`)

	confidenceTexts = map[api.Confidence]Text{
		api.ConfidenceHigh:   {"The tool reports **high confidence** in this result.", "该结果**可信度高**。"},
		api.ConfidenceMedium: {"The tool reports **medium confidence**, so confirm this result by experiment.", "该结果**可信度中等**，请用实验验证。"},
		api.ConfidenceLow:    {"The tool reports **low confidence**, so run a pilot or ask an expert first.", "该结果**可信度低**，建议先做小试或咨询专家。"},
	}
)

// explanationIntent takes precedence over the tool whose keywords the question repeats.
var explanationIntent = Intent{
	Matches: func(question Question) bool {
		_, smiles := findLigand(question.Text)
		if question.HasNewInput() || smiles != "" && !question.HasKeyword(meaningPattern) || question.HasKeyword(variantPattern) {
			return false
		}
		result, isTermDefined := findExplainedResult(question), findDefinitionIndex(question) >= 0
		isDocking := result.Tool == ligandDockingToolName || result.Tool == proteinDockingToolName
		return question.HasKeyword(meaningPattern) && (isTermDefined || result.Tool != "") ||
			question.HasKeyword(reliabilityPattern) && result.Tool != "" ||
			question.HasKeyword(dockingDetailPattern) && isDocking && !isMutationQuestion(question)
	},
	WriteDirectAnswer: writeExplanation,
}

// reasonIntent has keywords that are too general to take precedence over a tool.
var reasonIntent = Intent{
	Matches: func(question Question) bool {
		return !question.HasNewInput() && (question.HasKeyword(whatIsPattern) && findDefinitionIndex(question) >= 0 ||
			question.HasKeyword(reasonPattern) && findExplainedResult(question).Tool != "")
	},
	WriteDirectAnswer: writeExplanation,
}

func findDefinitionIndex(question Question) int {
	return slices.IndexFunc(definitions, func(entry definition) bool { return question.HasKeyword(entry.term) })
}

// findExplainedResult returns the latest result, or the zero value. A defined term restricts it to
// that term's tool.
func findExplainedResult(question Question) prompt.ToolResult {
	index := findDefinitionIndex(question)
	for _, result := range question.ListEarlierResults() {
		if index < 0 || result.Tool == definitions[index].tool {
			return result
		}
	}
	return prompt.ToolResult{}
}

func writeExplanation(question Question) string {
	result, index := findExplainedResult(question), findDefinitionIndex(question)
	if index < 0 && result.Tool != tools.AnalyzeSequenceToolName {
		index = slices.IndexFunc(definitions, func(entry definition) bool { return entry.tool == result.Tool })
	}
	sections := []string{question.Localize(Text{"## How to read it", "## 如何解读"})}
	var docking tools.LigandDocking
	if result.Tool == ligandDockingToolName && json.Unmarshal(result.Output, &docking) == nil {
		sections = append(sections, describeBestPose(question, docking))
	}
	if index >= 0 {
		sections = append(sections, question.Localize(definitions[index].text))
	}
	if result.Method != "" {
		sections = append(sections, question.Localize(Text{"**Method.** %s", "**方法**：%s"}, result.Method))
	}
	if result.Confidence != nil {
		sections = append(sections, question.Localize(confidenceTexts[*result.Confidence]))
	}
	return strings.Join(sections, "\n\n")
}
