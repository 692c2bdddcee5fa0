package fakemodel

import (
	"regexp"
	"strconv"

	"foldwell/server/internal/tools"
)

const (
	minThermostableCelsius = 55.0
	minAlkalinePH          = 8.0
	maxAcidicPH            = 6.0

	boundExpression = `((?:above|over|at least|below|under|at most|between|around|[<>≤≥]=?|[高大低小]于|在|为)?\s*` +
		`\d+(?:\.\d+)?(?:\s*(?:-|–|to|and|到|至)\s*\d+(?:\.\d+)?)?)`
)

var (
	ecNumberPattern     = compileKeywords(`\bEC[ :]*(\d(?:\.[\d-]+){0,3})`)
	membranePattern     = compileKeywords(`((?:trans)?membrane|膜蛋白|跨膜)`)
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

func newSearchIntent() Intent {
	return Intent{
		Tool: "search_proteins",
		Keywords: compileKeywords(`\b(find|search|list|screen|looking for|need an? (\S+ )?\w+ase|candidates?|sources?)\b|` +
			`\b(which|what|(show|give) me) (\S+ ){0,3}(\w+ases|enzymes|proteins|transporters|channels|GPCRs|organisms|species)\b|` +
			`找|搜索|检索|筛选|列出|来源|(哪些|有没有|推荐).*(酶|蛋白|物种)`),
		Applies: func(question Question) bool {
			isAboutOneProtein := question.Text != question.RawText || question.FindAccession() != "" || singleProteinPattern.MatchString(question.Text)
			return !isAboutOneProtein
		},
		Capability: Text{"Search for enzymes, source organisms and membrane proteins", "检索酶、来源物种和膜蛋白"},
		BuildArguments: func(question Question) (any, bool) {
			query := parseProteinQuery(question)
			return query, query != tools.ProteinQuery{}
		},
		MissingInput: Text{
			"## What should I search for?\n\nName an activity, an organism or a pathway, as in “Find amylases from bacteria”.",
			"## 请说明检索条件\n\n请给出酶活性、物种或通路，例如“查找细菌来源的淀粉酶”。",
		},
		WriteAnswer: decodeCatalogOutput(writeSearchAnswer),
	}
}

// singleProteinPattern matches a question about the properties or pathways of one protein.
var singleProteinPattern = compileKeywords(`\b(this|its|my)\b|interact|pathways|它|这[个条段]|该(蛋白|酶|序列)|互作|(的|哪些).{0,2}通路`)

func parseProteinQuery(question Question) tools.ProteinQuery {
	text := newSubjectText(question)
	query := tools.ProteinQuery{ECNumber: text.cutPhrase(ecNumberPattern), Organism: text.cutPhrase(organismPattern)}
	if text.cutPhrase(pathwayPattern) != "" {
		query.Pathway = text.joinKeywords()
		return query
	}
	query.IsMembrane = text.cutPhrase(membranePattern) != ""
	query.MinPH, query.MaxPH = parseBounds(text.cutPhrase(phPattern), 0.5)
	query.MinCelsius, query.MaxCelsius = parseBounds(text.cutPhrase(temperaturePattern), 5)
	if text.cutPhrase(thermostablePattern) != "" && query.MinCelsius == nil {
		query.MinCelsius = new(minThermostableCelsius)
	}
	if text.cutPhrase(alkalinePattern) != "" {
		query.MinPH = new(minAlkalinePH)
	}
	if text.cutPhrase(acidicPattern) != "" {
		query.MaxPH = new(maxAcidicPH)
	}
	query.Keywords = text.joinKeywords()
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

func writeSearchAnswer(question Question, matches tools.ProteinMatches) string {
	best := describeProtein(question, matches.Proteins[0].ProteinSummary)
	switch {
	case matches.IsTooBroad:
		return question.Localize(Text{
			"## Over %d proteins match\n\nThese are examples, such as %s. Add an organism or a keyword to narrow the search.",
			"## 匹配的蛋白超过 %d 个\n\n以下只是示例，如 %s。请增加物种或关键词以缩小范围。",
		}, matches.MatchCount, best)
	case matches.MatchCount == 1:
		return question.Localize(Text{
			"## One protein matches\n\nIt is %s. A homolog search from it may find candidates that lack the annotation.",
			"## 找到 1 个蛋白\n\n它是 %s。以它为起点查找同源蛋白，可能发现尚未注释的候选。",
		}, best)
	default:
		return question.Localize(Text{
			"## %d proteins match\n\nThe closest names and the best annotated entries come first, starting with %s.",
			"## 找到 %d 个蛋白\n\n按名称和注释完整程度，%s排在首位。",
		}, matches.MatchCount, best)
	}
}
