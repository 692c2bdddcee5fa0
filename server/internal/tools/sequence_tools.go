package tools

func listSequenceTools() []Tool {
	return []Tool{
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
	}
}
