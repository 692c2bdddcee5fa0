package fakemodel

import (
	"regexp"
	"strconv"
	"strings"

	"foldwell/server/internal/tools"
)

const (
	minThermostableCelsius = 55.0
	minAlkalinePH          = 8.0
	maxAcidicPH            = 6.0
	phTolerance            = 0.5
	celsiusTolerance       = 5.0

	boundExpression = `((?:above|over|at least|below|under|at most|between|around|[<>≤≥]=?|[高大低小]于|在|为)?\s*` +
		`\d+(?:\.\d+)?(?:\s*(?:-|–|to|and|到|至)\s*\d+(?:\.\d+)?)?)`
)

var (
	ecNumberPattern     = compileKeywords(`\bEC[ :]*(\d(?:\.[\d-]+){0,3})`)
	membranePattern     = compileKeywords(`((?:\w+-pass |integral )?(?:trans)?membrane|膜蛋白|跨膜)`)
	pathwayPattern      = compileKeywords(`(pathways?|通路|途径)`)
	thermostablePattern = compileKeywords(`(thermostable|thermophilic|heat.stable|耐热|耐高温|嗜热)`)
	alkalinePattern     = compileKeywords(`(alkaline pH|high pH|alkaliphilic|耐碱|碱性)`)
	acidicPattern       = compileKeywords(`(acidic pH|low pH|acidophilic|耐酸|酸性)`)
	phPattern           = compileKeywords(`pH\s*(?:optimum\s*)?(?:of\s*)?` + boundExpression + `\s*(以[上下])?`)
	temperaturePattern  = compileKeywords(`(?:temperature\s*)?(?:of\s*)?` + boundExpression + `\s*(?:°\s?C|℃|degrees|度)\s*(以[上下])?`)
	numberPattern       = regexp.MustCompile(`\d+(\.\d+)?`)
	lowerBoundPattern   = compileKeywords(`above|over|least|[>≥]|[高大]于|以上`)
	upperBoundPattern   = compileKeywords(`below|under|most|[<≤]|[低小]于|以下`)
)

func parseProteinQuery(questionText string) tools.ProteinQuery {
	if quotation := quotationPattern.FindString(questionText); quotation != "" && pathwayPattern.MatchString(questionText) {
		return tools.ProteinQuery{Pathway: strings.Trim(quotation, "“”")}
	}
	text := newSubjectText(questionText)
	query := tools.ProteinQuery{ECNumber: text.cutPhrase(ecNumberPattern), Organism: text.cutPhrase(organismPattern)}
	if text.cutPhrase(pathwayPattern) != "" {
		query.Pathway = strings.Join(text.listPhrases(), " ")
		return query
	}
	query.IsMembrane = text.cutPhrase(membranePattern) != ""
	query.MinPH, query.MaxPH = parseBounds(text.cutPhrase(phPattern), phTolerance)
	query.MinCelsius, query.MaxCelsius = parseBounds(text.cutPhrase(temperaturePattern), celsiusTolerance)
	if text.cutPhrase(thermostablePattern) != "" && query.MinCelsius == nil {
		query.MinCelsius = new(minThermostableCelsius)
	}
	if text.cutPhrase(alkalinePattern) != "" {
		query.MinPH = new(minAlkalinePH)
	}
	if text.cutPhrase(acidicPattern) != "" {
		query.MaxPH = new(maxAcidicPH)
	}
	query.Keywords = strings.Join(text.listPhrases(), " ")
	return query
}

// parseBounds reads "above 8", "below 6" or "7 to 9". A bare number stands for itself ± tolerance.
func parseBounds(phrase string, tolerance float64) (lowerBound, upperBound *float64) {
	var numbers []float64
	for _, text := range numberPattern.FindAllString(phrase, 2) {
		if number, err := strconv.ParseFloat(text, 64); err == nil {
			numbers = append(numbers, number)
		}
	}
	switch {
	case len(numbers) == 0:
		return nil, nil
	case len(numbers) == 2:
		return &numbers[0], &numbers[1]
	case lowerBoundPattern.MatchString(phrase):
		return &numbers[0], nil
	case upperBoundPattern.MatchString(phrase):
		return nil, &numbers[0]
	default:
		return new(numbers[0] - tolerance), new(numbers[0] + tolerance)
	}
}
