package tools

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"foldwell/server/internal/llm"
)

// AnalyzeSequenceToolName names the tool that a turn runs first when its question brings a new
// protein sequence. Its only required argument is "sequence".
const AnalyzeSequenceToolName = "analyze_sequence"

// Registry is the set of tools of one server.
type Registry []Tool

// NewRegistry returns every research tool.
func NewRegistry() Registry {
	jobs := newLongJobs()
	return Registry{
		newAnalyzeSequenceTool(),
		newGetProteinTool(),
		newSearchProteinsTool(),
		newMatchReceptorsTool(),
		newFindHomologsTool(),
		newRankMutationsTool(),
		newPredictActivityTool(),
		newPredictSolubilityTool(),
		newPredictOptimumPHTool(),
		newPredictKcatTool(),
		newAnalyzeStructureTool(),
		newDockLigandTool(jobs),
		newDockProteinsTool(jobs),
		newPredictStructureTool(jobs),
		newGenerateBackboneTool(),
		newDesignSequenceTool(),
	}
}

// ListDefinitions returns the available tools as they are offered to the model.
func (r Registry) ListDefinitions() []llm.ToolDefinition {
	var definitions []llm.ToolDefinition
	for _, tool := range r {
		if tool.unavailableReason == "" {
			definitions = append(definitions, tool.definition)
		}
	}
	return definitions
}

// ListUnavailableReasons returns the reason of each unavailable tool by its name.
func (r Registry) ListUnavailableReasons() map[string]string {
	reasons := map[string]string{}
	for _, tool := range r {
		if tool.unavailableReason != "" {
			reasons[tool.definition.Name] = tool.unavailableReason
		}
	}
	return reasons
}

// PrepareCall validates request without running it. The error text is written for the model.
func (r Registry) PrepareCall(workspace *Workspace, request llm.ToolCall) (*Call, error) {
	index := slices.IndexFunc(r, func(tool Tool) bool { return tool.definition.Name == request.Name })
	if index < 0 {
		return nil, fmt.Errorf("tool %q does not exist", request.Name)
	}
	tool := r[index]
	if tool.unavailableReason != "" {
		return nil, fmt.Errorf("tool %s is unavailable: %s", request.Name, tool.unavailableReason)
	}
	if strings.Contains(request.Arguments, `\u0000`) {
		return nil, fmt.Errorf("arguments of %s contain a NUL character", request.Name)
	}
	var decoded map[string]any
	if err := json.Unmarshal([]byte(request.Arguments), &decoded); err != nil {
		return nil, fmt.Errorf("arguments of %s are not a JSON object: %w", request.Name, err)
	}
	// Models pass null or "" for an optional argument that they mean to omit.
	arguments := map[string]any{}
	maps.Copy(arguments, decoded)
	maps.DeleteFunc(arguments, func(_ string, value any) bool { return value == nil || value == "" })
	run, err := tool.bindArguments(arguments)
	if err != nil {
		return nil, fmt.Errorf("arguments of %s are invalid: %w", request.Name, err)
	}
	return newCall(workspace, request.Name, arguments, run), nil
}
